import {
  COLLECTIONS,
  DOCUMENT_SCHEMA_VERSION,
  instantSchema,
  MAX_SIGN_IN_ATTEMPT_COUNT,
  MINUTE_MS,
  SIGN_IN_ATTEMPT_WINDOW_MINUTES,
  type CallableRequest,
  type CallableResponse,
} from '@gleisfunk/domain';
import type { Auth } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import type { CallerContext } from '../shared/context';
import { createRefusal } from '../shared/refusal';
import { assertAccountExists } from '../shared/tombstone';
import { getSignInCodeReference } from './signInCodeReference';

// The TTL policy deletes with a delay, so `deleteAt` is also compared on every read.
const signInCodeSchema = z.object({ userId: z.string(), deleteAt: instantSchema });
const attemptWindowSchema = z.object({ attemptCount: z.int(), deleteAt: instantSchema });

export async function redeemSignInCode(
  context: CallerContext,
  auth: Auth,
  { code }: CallableRequest<'redeemSignInCode'>,
): Promise<CallableResponse<'redeemSignInCode'>> {
  await recordAttempt(context);
  const accountId = await consumeCode(context, code);
  // Signing in with a custom token would recreate an account that was deleted meanwhile.
  const { users } = await auth.getUsers([{ uid: accountId }]);
  if (users.length === 0) {
    throw createRefusal('invalidCode', 'The account of code no longer exists');
  }
  return { customToken: await auth.createCustomToken(accountId) };
}

function recordAttempt({ firestore, now, userId }: CallerContext): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    await assertAccountExists(firestore, transaction, userId);
    const stored = await transaction.get(
      firestore.collection(COLLECTIONS.signInAttempts).doc(userId),
    );
    const storedWindow = stored.exists ? attemptWindowSchema.parse(stored.data()) : null;
    const { attemptCount, deleteAt } =
      storedWindow !== null && now < storedWindow.deleteAt
        ? storedWindow
        : { attemptCount: 0, deleteAt: now + SIGN_IN_ATTEMPT_WINDOW_MINUTES * MINUTE_MS };
    if (attemptCount >= MAX_SIGN_IN_ATTEMPT_COUNT) {
      throw createRefusal('tooManyAttempts', `attemptCount has reached ${attemptCount}`);
    }
    transaction.set(stored.ref, {
      schemaVersion: DOCUMENT_SCHEMA_VERSION,
      attemptCount: attemptCount + 1,
      deleteAt: Timestamp.fromMillis(deleteAt),
    });
  });
}

/** Deletes the code and returns the uid of its account. */
function consumeCode({ firestore, now }: CallerContext, code: string): Promise<string> {
  return firestore.runTransaction(async (transaction) => {
    const stored = await transaction.get(getSignInCodeReference(firestore, code));
    const signInCode = stored.exists ? signInCodeSchema.parse(stored.data()) : null;
    if (signInCode === null || now >= signInCode.deleteAt) {
      throw createRefusal('invalidCode', 'code is unknown, already redeemed or expired');
    }
    transaction.delete(stored.ref);
    return signInCode.userId;
  });
}
