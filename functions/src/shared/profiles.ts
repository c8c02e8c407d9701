import { COLLECTIONS, profileSchema, type Profile } from '@gleisfunk/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

export function getProfileReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection(COLLECTIONS.profiles).doc(userId);
}

/** Returns the profiles that exist, by uid. */
export async function readProfiles(
  firestore: Firestore,
  userIds: readonly string[],
): Promise<Map<string, Profile>> {
  if (userIds.length === 0) {
    return new Map();
  }
  const snapshots = await firestore.getAll(
    ...userIds.map((userId) => getProfileReference(firestore, userId)),
  );
  return new Map(
    snapshots
      .filter((snapshot) => snapshot.exists)
      .map((snapshot) => [snapshot.id, profileSchema.parse(snapshot.data())]),
  );
}
