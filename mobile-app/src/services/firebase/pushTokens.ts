import { COLLECTIONS, DOCUMENT_SCHEMA_VERSION, getPushTokenId } from '@gleisfunk/domain';
import { doc, runTransaction, type Firestore, type Transaction } from 'firebase/firestore';

import { withTimeout } from '../withTimeout';

const TIMEOUT_MS = 10_000;

function getTokenPath(uid: string, token: string): string {
  return [COLLECTIONS.profiles, uid, COLLECTIONS.pushTokens, getPushTokenId(token)].join('/');
}

/** Unlike a plain write, a transaction fails when offline and the SDK never resends it. */
function commitOnce(
  firestore: Firestore,
  write: (transaction: Transaction) => void,
): Promise<void> {
  const result = runTransaction(firestore, async (transaction) => write(transaction), {
    maxAttempts: 1,
  });
  return withTimeout(result, TIMEOUT_MS);
}

export function savePushToken(firestore: Firestore, uid: string, token: string): Promise<void> {
  const data = { userId: uid, token, schemaVersion: DOCUMENT_SCHEMA_VERSION };
  return commitOnce(firestore, (transaction) => {
    transaction.set(doc(firestore, getTokenPath(uid, token)), data);
  });
}

export function deletePushToken(firestore: Firestore, uid: string, token: string): Promise<void> {
  return commitOnce(firestore, (transaction) => {
    transaction.delete(doc(firestore, getTokenPath(uid, token)));
  });
}
