import {
  downloadChunks,
  MANIFEST_PATH,
  timetableManifestSchema,
  type TimetableManifest,
} from '@gleisfunk/timetable';
import { doc, getDocFromServer, type Firestore } from 'firebase/firestore';

/** Resolves to `null` if no timetable has been published. */
export async function fetchTimetableManifest(
  firestore: Firestore,
): Promise<TimetableManifest | null> {
  const snapshot = await getDocFromServer(doc(firestore, MANIFEST_PATH));
  return snapshot.exists() ? timetableManifestSchema.parse(snapshot.data()) : null;
}

export function fetchTimetableChunks(
  firestore: Firestore,
  manifest: TimetableManifest,
): Promise<string[]> {
  return downloadChunks(manifest, async (path) =>
    (await getDocFromServer(doc(firestore, path))).data(),
  );
}
