import { readFile, stat } from 'node:fs/promises';

import { encodeTimetable } from '@gleisfunk/timetable';

import { buildBerlinTimetable, BUNDLED_SNAPSHOT_PATH } from './buildBerlinTimetable';

it('reproduces the committed snapshot byte for byte', async () => {
  const { timetable } = await buildBerlinTimetable();
  const committedText = await readFile(BUNDLED_SNAPSHOT_PATH, 'utf8');

  // Compared as a boolean, because a diff of two such strings is unreadable.
  expect(`${JSON.stringify(encodeTimetable(timetable))}\n` === committedText).toBe(true);
});

it('keeps the snapshot within 1 MB', async () => {
  expect((await stat(BUNDLED_SNAPSHOT_PATH)).size).toBeLessThanOrEqual(1_000_000);
});
