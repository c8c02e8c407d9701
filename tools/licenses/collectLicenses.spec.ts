import { readFileSync } from 'node:fs';

import { collectLicenses } from './collectLicenses';
import { APP_DIRECTORY, LICENSES_PATH } from './paths';

const licenses = collectLicenses(APP_DIRECTORY);
const packageNames = licenses.packages.map(({ name }) => name);

it('matches licenses.json, which `npm run licenses:generate` updates', () => {
  expect(JSON.parse(readFileSync(LICENSES_PATH, 'utf8'))).toEqual(licenses);
});

it('lists direct and transitive dependencies', () => {
  expect(packageNames).toEqual(expect.arrayContaining(['firebase', '@firebase/firestore']));
});

it.each(['@expo/cli', '@gleisfunk/domain', 'jest'])('omits %s', (packageName) => {
  expect(packageNames).not.toContain(packageName);
});

it('includes the license of the Inter font', () => {
  const font = licenses.packages.find(({ name }) => name === '@expo-google-fonts/inter');
  const text = font?.paragraphIndexes.map((index) => licenses.paragraphs[index]).join('\n');

  expect(text).toContain('SIL Open Font License');
});
