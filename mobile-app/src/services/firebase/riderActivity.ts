import { COLLECTIONS, VOTE_KINDS, type VoteKind } from '@gleisfunk/domain';
import {
  Timestamp,
  collection,
  onSnapshot,
  query,
  where,
  type Firestore,
} from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import * as z from 'zod/mini';

import type { Unsubscribe } from '../../ports';
import { logError } from '../logError';
import { callFunction } from './callFunction';

const voteSchema = z.object({ reportId: z.string(), kind: z.enum(VOTE_KINDS) });

export function subscribeToOwnReportIds(
  firestore: Firestore,
  uid: string,
  listener: (reportIds: string[]) => void,
): Unsubscribe {
  return onSnapshot(
    query(collection(firestore, COLLECTIONS.reportOwners), where('authorId', '==', uid)),
    (snapshot) => listener(snapshot.docs.map((owner) => owner.id)),
    (error) => logError('Listening to own reports', error),
  );
}

export function subscribeToOwnVotes(
  firestore: Firestore,
  { uid, createdAfter }: { uid: string; createdAfter: number },
  listener: (votes: { reportId: string; kind: VoteKind }[]) => void,
): Unsubscribe {
  return onSnapshot(
    query(
      collection(firestore, COLLECTIONS.votes),
      where('userId', '==', uid),
      where('createdAt', '>', Timestamp.fromMillis(createdAfter)),
    ),
    (snapshot) => listener(snapshot.docs.map((vote) => voteSchema.parse(vote.data()))),
    (error) => logError('Listening to own votes', error),
  );
}

export async function requestReportWithdrawal(
  functions: Functions,
  reportId: string,
): Promise<void> {
  await callFunction(functions, 'withdrawReport', { reportId });
}
