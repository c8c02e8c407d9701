import {
  decodeTimetable,
  getChunkPaths,
  MANIFEST_PATH,
  splitTimetable,
} from '@gleisfunk/timetable';
import snapshot from '@gleisfunk/timetable/data/berlin.json';
import type { Firestore } from 'firebase-admin/firestore';

import { createPrivateProject } from '../../../tests/support/projects';
import { NOW } from '../../testing/fixtures';
import { loadTimeZone } from './timetable';

let firestore: Firestore;

beforeEach(async () => {
  ({ firestore } = await createPrivateProject());
});

async function publishTimetable(dataDate: string, timeZone: string) {
  const timetable = decodeTimetable(snapshot);
  const metadata = { ...timetable.metadata, dataDate, timeZone };
  const { manifest, chunks } = splitTimetable({ ...timetable, metadata });
  for (const [index, path] of getChunkPaths(manifest).entries()) {
    await firestore.doc(path).set({ schemaVersion: 1, content: chunks[index] });
  }
  await firestore.doc(MANIFEST_PATH).set(manifest);
}

const getTimeZone = () => loadTimeZone({ firestore, now: NOW });

it('uses the bundled timetable when none is published', async () => {
  expect(await getTimeZone()).toBe('Europe/Berlin');
});

it('uses the bundled timetable when the published one is older', async () => {
  await publishTimetable('2020-01-01', 'Europe/Madrid');
  expect(await getTimeZone()).toBe('Europe/Berlin');
});

it('switches to each newly published version', async () => {
  await publishTimetable('2099-01-01', 'Europe/Madrid');
  expect(await getTimeZone()).toBe('Europe/Madrid');
  await publishTimetable('2099-02-01', 'Europe/Istanbul');
  expect(await getTimeZone()).toBe('Europe/Istanbul');
});
