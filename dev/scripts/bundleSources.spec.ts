import { findNonProductionSources } from './bundleSources';

const ENTRY = '/mobile-app/src/main.tsx';

it.each([
  '/dev/fakePush.ts',
  '/dev/browser-preview/main.tsx',
  '/tests/support/rider.ts',
  '/libs/timetable/src/testing/createTestTimetable.ts',
])('finds %s', (source) => {
  expect(findNonProductionSources([ENTRY, source])).toEqual([source]);
});

it('accepts a dependency with a directory named dev', () => {
  expect(findNonProductionSources([ENTRY, '/node_modules/library/dev/index.js'])).toEqual([]);
});

it('refuses sources in an unknown path format', () => {
  expect(() => findNonProductionSources(['src/main.tsx', '../dev/fakePush.ts'])).toThrow(ENTRY);
});
