import { COLLECTIONS, DOCUMENT_SCHEMA_VERSION } from '@gleisfunk/domain';
import { arrayUnion, doc, runTransaction, type Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

import { withTimeout } from '../withTimeout';
import { callFunction } from './callFunction';

const TIMEOUT_MS = 10_000;

/** Unlike a plain write, a transaction fails when offline and the SDK never resends it. */
export function savePushToken(firestore: Firestore, uid: string, token: string): Promise<void> {
  const reference = doc(firestore, COLLECTIONS.pushTokens, uid);
  const data = { tokens: arrayUnion(token), schemaVersion: DOCUMENT_SCHEMA_VERSION };
  const result = runTransaction(
    firestore,
    async (transaction) => {
      transaction.set(reference, data, { merge: true });
    },
    { maxAttempts: 1 },
  );
  return withTimeout(result, TIMEOUT_MS);
}

/** Works for any current user, also after the session that saved `token` has ended. */
export async function deletePushToken(functions: Functions, token: string): Promise<void> {
  await callFunction(functions, 'deletePushToken', { token });
}
