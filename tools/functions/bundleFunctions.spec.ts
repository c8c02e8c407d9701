import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { CALLABLES } from '@gleisfunk/domain';

import firebaseConfig from '../../firebase.json';
import rootLockfile from '../../package-lock.json';
import { bundleFunctions, PRODUCTION_TARGET } from './bundleFunctions';
import { writeLockfile } from './lockfile';

const PRINT_ENDPOINTS = `
  const entries = Object.entries(require('.')).map(([name, value]) => [name, value.__endpoint]);
  console.log(JSON.stringify(Object.fromEntries(entries)));
`;

let outputDirectory: string;
let dependencies: Record<string, string>;
let lockedPackages: Record<string, { version: string }>;
let endpoints: Record<
  string,
  { region: string[]; maxInstances?: number; eventTrigger?: { retry: boolean } }
>;

// Loads the bundle outside the repository, where only its declared dependencies resolve.
beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'gleisfunk-functions-'));
  await bundleFunctions({ ...PRODUCTION_TARGET, outputDirectory });
  await writeLockfile(outputDirectory);
  ({ packages: lockedPackages } = JSON.parse(
    await readFile(path.join(outputDirectory, 'package-lock.json'), 'utf8'),
  ));
  ({ dependencies } = JSON.parse(
    await readFile(path.join(outputDirectory, 'package.json'), 'utf8'),
  ));
  await mkdir(path.join(outputDirectory, 'node_modules'));
  for (const name of Object.keys(dependencies)) {
    const installedDirectory = path.join(__dirname, '../../node_modules', name);
    await symlink(installedDirectory, path.join(outputDirectory, 'node_modules', name), 'junction');
  }
  const output = execFileSync(process.execPath, ['--eval', PRINT_ENDPOINTS], {
    cwd: outputDirectory,
    encoding: 'utf8',
    env: {
      FIREBASE_CONFIG: '{}',
      GCLOUD_PROJECT: 'demo-bundle',
      METADATA_SERVER_DETECTION: 'none',
    },
  });
  endpoints = JSON.parse(output);
}, 120_000);

afterAll(() => rm(outputDirectory, { recursive: true }));

it('declares only the Firebase packages, at exact versions', () => {
  const exactVersion = expect.stringMatching(/^\d+\.\d+\.\d+$/);
  expect(dependencies).toEqual({
    'firebase-admin': exactVersion,
    'firebase-functions': exactVersion,
  });
});

it('locks an indirect dependency to the tested version', () => {
  const location = 'node_modules/@google-cloud/firestore';
  expect(lockedPackages[location].version).toBe(rootLockfile.packages[location].version);
});

it('locks no workspace and no package of the app', () => {
  expect(Object.keys(lockedPackages).join()).not.toMatch(/gleisfunk|browser-preview|react/);
});

it('exports every callable', () => {
  expect(Object.keys(endpoints)).toEqual(expect.arrayContaining(Object.keys(CALLABLES)));
});

it('deploys every function to europe-west3', () => {
  const regions = Object.values(endpoints).flatMap(({ region }) => region ?? 'default');
  expect(new Set(regions)).toEqual(new Set(['europe-west3']));
});

it('limits every callable to 10 instances', () => {
  const limits = Object.keys(CALLABLES).map((name) => endpoints[name].maxInstances);
  expect(new Set(limits)).toEqual(new Set([10]));
});

it('creates a missing database in the same region, not in the default one of the Firebase CLI', () => {
  expect(firebaseConfig.firestore.location).toBe('europe-west3');
});

it.each(['countVotes', 'dispatchFollowAlerts', 'deleteAccountData'])('retries %s', (name) => {
  expect(endpoints[name].eventTrigger.retry).toBe(true);
});

it('contains no module from dev/', async () => {
  // esbuild starts each module with a comment that holds its path.
  const code = await readFile(path.join(outputDirectory, 'index.js'), 'utf8');
  expect(code).toContain('// functions/src/main.ts');
  expect(code).not.toMatch(/^\/\/ dev\//m);
});
