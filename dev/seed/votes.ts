import { COLLECTIONS, DOCUMENT_SCHEMA_VERSION, getVoteId, type VoteKind } from '@gleisfunk/domain';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

/** Writes the uncounted vote of a new rider. In the shared project, the trigger then counts it. */
export async function seedVote(
  firestore: Firestore,
  reportId: string,
  kind: VoteKind,
): Promise<void> {
  const userId = `seed-${randomUUID()}`;
  await firestore.collection(COLLECTIONS.votes).doc(getVoteId(reportId, userId)).set({
    reportId,
    userId,
    kind,
    createdAt: Timestamp.now(),
    isCounted: false,
    schemaVersion: DOCUMENT_SCHEMA_VERSION,
  });
}
