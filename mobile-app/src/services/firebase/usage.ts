import type { UsageBatch, UsageSummaries } from '@gleisfunk/domain';
import type { Functions } from 'firebase/functions';

import type { FirebaseClients } from '../../ports';
import { callFunction } from './callFunction';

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

export function fetchUsageSummaries(functions: Functions): Promise<UsageSummaries> {
  return callFunction(functions, 'getUsageSummaries', {});
}
