import { COLLECTIONS } from '@gleisfunk/domain';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { createRefusal } from './refusal';

export function getTombstoneReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection(COLLECTIONS.deletionTombstones).doc(userId);
}

/**
 * Every transaction that writes the caller's uid starts with this. It then commits either before
 * the tombstone, so that the cleanup finds the write, or not at all.
 */
export async function assertAccountExists(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  if ((await transaction.get(getTombstoneReference(firestore, userId))).exists) {
    throw createRefusal('accountDeleted', "The caller's account has a deletion tombstone");
  }
}
