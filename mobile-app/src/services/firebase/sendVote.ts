import { COLLECTIONS, DOCUMENT_SCHEMA_VERSION, getVoteId, type VoteKind } from '@gleisfunk/domain';
import { doc, runTransaction, serverTimestamp, type Firestore } from 'firebase/firestore';

import { isPermissionDenied } from './errors';
import { fetchReadableDocument } from './fetchReadableDocument';

export type VoteRefusal = 'alreadyVoted' | 'ownReport' | 'reportEnded';

interface VoteSubmission {
  uid: string;
  reportId: string;
  kind: VoteKind;
}

/** Casts a vote. Repeating the call is safe. Rejects if the outcome is unknown. */
export async function sendVote(
  firestore: Firestore,
  { uid, reportId, kind }: VoteSubmission,
): Promise<'sent' | VoteRefusal> {
  const voteReference = doc(firestore, COLLECTIONS.votes, getVoteId(reportId, uid));
  try {
    await runTransaction(
      firestore,
      (transaction) => {
        transaction.set(voteReference, {
          reportId,
          userId: uid,
          kind,
          createdAt: serverTimestamp(),
          isCounted: false,
          schemaVersion: DOCUMENT_SCHEMA_VERSION,
        });
        return Promise.resolve();
      },
      { maxAttempts: 1 },
    );
    return 'sent';
  } catch (error) {
    if (!isPermissionDenied(error)) {
      throw error;
    }
  }

  // The rules give no reason for a refusal; the rider's own documents do.
  const outcome = await fetchVoteOutcome(firestore, { uid, reportId, kind });
  if (outcome !== null) {
    return outcome;
  }
  const ownerReference = doc(firestore, COLLECTIONS.reportOwners, reportId);
  return (await fetchReadableDocument(ownerReference)) === null ? 'reportEnded' : 'ownReport';
}

/** Resolves to `null` if the server has no vote of `uid` on the report. */
export async function fetchVoteOutcome(
  firestore: Firestore,
  { uid, reportId, kind }: VoteSubmission,
): Promise<'sent' | 'alreadyVoted' | null> {
  const storedVote = await fetchReadableDocument(
    doc(firestore, COLLECTIONS.votes, getVoteId(reportId, uid)),
  );
  if (storedVote === null) {
    return null;
  }
  return storedVote.get('kind') === kind ? 'sent' : 'alreadyVoted';
}
