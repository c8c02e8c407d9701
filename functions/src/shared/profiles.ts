import { COLLECTIONS, profileSchema, type Profile } from '@gleisfunk/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { readDocumentsById } from './readDocumentsById';

export function getProfileReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection(COLLECTIONS.profiles).doc(userId);
}

/** Returns the profiles that exist, by uid. */
export function readProfiles(
  firestore: Firestore,
  userIds: readonly string[],
): Promise<Map<string, Profile>> {
  return readDocumentsById(firestore.collection(COLLECTIONS.profiles), userIds, profileSchema);
}
