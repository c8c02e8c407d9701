import { createHash } from 'node:crypto';

import { COLLECTIONS, normalizeSignInCode } from '@gleisfunk/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

/** The document id is the hash of `code`; the code itself is never stored. */
export function getSignInCodeReference(firestore: Firestore, code: string): DocumentReference {
  const hash = createHash('sha256').update(normalizeSignInCode(code)).digest('hex');
  return firestore.collection(COLLECTIONS.signInCodes).doc(hash);
}
