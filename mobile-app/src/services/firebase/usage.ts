import {
  COLLECTIONS,
  sumUsageShards,
  usageShardSchema,
  type DailyUsageCounts,
  type UsageBatch,
} from '@gleisfunk/domain';
import { collection, getDocsFromServer, query, where, type Firestore } from 'firebase/firestore';

import type { FirebaseClients } from '../../ports';
import { withTimeout } from '../withTimeout';
import { callFunction } from './callFunction';

const TOTALS_TIMEOUT_MS = 20_000;

/** Returns whether the server has the batch: `false` without a user or once `signal` is aborted. */
export async function sendUsageBatch(
  { auth, functions }: FirebaseClients,
  batch: UsageBatch,
  signal: AbortSignal,
): Promise<boolean> {
  // A call cannot be cancelled, and it first waits for a token refresh, which can take long.
  // Refreshing beforehand lets a withdrawal during that wait stop the request.
  const idToken = await auth.currentUser?.getIdToken();
  if (idToken === undefined || signal.aborted) {
    return false;
  }
  await callFunction(functions, 'recordUsageBatch', batch);
  return true;
}

/** Returns the totals from `firstDay` on. The rules allow this only to a moderator. */
export async function fetchUsageTotals(
  firestore: Firestore,
  firstDay: string,
): Promise<DailyUsageCounts> {
  const shardQuery = query(
    collection(firestore, COLLECTIONS.usageTotals),
    where('day', '>=', firstDay),
  );
  const { docs } = await withTimeout(getDocsFromServer(shardQuery), TOTALS_TIMEOUT_MS);
  return sumUsageShards(docs.map((document) => usageShardSchema.parse(document.data())));
}
