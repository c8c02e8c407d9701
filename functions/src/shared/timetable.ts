import {
  assembleTimetable,
  createTimetableIndex,
  decodeTimetable,
  downloadChunks,
  MANIFEST_PATH,
  supersedesBundled,
  timetableManifestSchema,
  type TimetableIndex,
  type TimetableManifest,
} from '@gleisfunk/timetable';
import bundledSnapshot from '@gleisfunk/timetable/data/berlin.json';
import type { Firestore } from 'firebase-admin/firestore';

import type { HandlerContext } from './context';

// Decoded once per instance and version.
let bundledIndex: TimetableIndex | undefined;
let publishedIndex: { version: string; index: TimetableIndex } | undefined;

/** Returns the timetable that a refreshed app uses: the published one, or else the bundled one. */
export async function loadTimetableIndex({ firestore }: HandlerContext): Promise<TimetableIndex> {
  const stored = await firestore.doc(MANIFEST_PATH).get();
  const manifest = stored.exists ? timetableManifestSchema.parse(stored.data()) : null;
  if (manifest === null || !supersedesBundled(manifest, bundledSnapshot.metadata.dataDate)) {
    bundledIndex ??= createTimetableIndex(decodeTimetable(bundledSnapshot));
    return bundledIndex;
  }
  if (publishedIndex?.version !== manifest.version) {
    publishedIndex = { version: manifest.version, index: await downloadIndex(firestore, manifest) };
  }
  return publishedIndex.index;
}

export async function loadTimeZone(context: HandlerContext): Promise<string> {
  return (await loadTimetableIndex(context)).timetable.metadata.timeZone;
}

async function downloadIndex(
  firestore: Firestore,
  manifest: TimetableManifest,
): Promise<TimetableIndex> {
  const chunks = await downloadChunks(manifest, async (path) =>
    (await firestore.doc(path).get()).data(),
  );
  return createTimetableIndex(assembleTimetable(manifest, chunks));
}
