import { randomInt } from 'node:crypto';

import {
  COLLECTIONS,
  DOCUMENT_SCHEMA_VERSION,
  formatSignInCode,
  MINUTE_MS,
  SIGN_IN_CODE_ALPHABET,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type CallableResponse,
} from '@gleisfunk/domain';
import { Timestamp } from 'firebase-admin/firestore';

import type { CallerContext } from '../shared/context';
import { assertAccountExists } from '../shared/tombstone';
import { getSignInCodeReference } from './signInCodeReference';

/** Replaces the caller's previous code, so an account has at most one. */
export async function createSignInCode({
  firestore,
  now,
  userId,
}: CallerContext): Promise<CallableResponse<'createSignInCode'>> {
  const code = generateCode();
  const expiresAt = now + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS;
  await firestore.runTransaction(async (transaction) => {
    await assertAccountExists(firestore, transaction, userId);
    const previousCodes = await transaction.get(
      firestore.collection(COLLECTIONS.signInCodes).where('userId', '==', userId),
    );
    previousCodes.forEach((previousCode) => transaction.delete(previousCode.ref));
    transaction.create(getSignInCodeReference(firestore, code), {
      schemaVersion: DOCUMENT_SCHEMA_VERSION,
      userId,
      deleteAt: Timestamp.fromMillis(expiresAt),
    });
  });
  return { code: formatSignInCode(code), expiresAt };
}

function generateCode(): string {
  return Array.from({ length: SIGN_IN_CODE_LENGTH }, () =>
    SIGN_IN_CODE_ALPHABET.charAt(randomInt(SIGN_IN_CODE_ALPHABET.length)),
  ).join('');
}
