import type { CallableRequest, CallableResponse } from '@gleisfunk/domain';
import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';

import { createRefusal } from '../shared/refusal';

const INVALID_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
];

/**
 * Deletes the anonymous user that a sign-in has replaced on the caller's device, which starts
 * `deleteAccountData`. The client SDK cannot: its `deleteUser` also signs out the current user.
 */
export async function deleteAnonymousUser(
  auth: Auth,
  { idToken }: CallableRequest<'deleteAnonymousUser'>,
): Promise<CallableResponse<'deleteAnonymousUser'>> {
  try {
    const { uid } = await auth.verifyIdToken(idToken);
    // The user record decides, because a token stays anonymous after an account is linked.
    if ((await auth.getUser(uid)).providerData.length > 0) {
      throw createRefusal('invalidRequest', 'idToken belongs to a registered user');
    }
    await auth.deleteUser(uid);
  } catch (error) {
    const code = error instanceof FirebaseAuthError ? error.code : '';
    if (INVALID_TOKEN_CODES.includes(code)) {
      throw createRefusal('invalidRequest', `idToken failed verification with ${code}`);
    }
    // A repeated call finds no user.
    if (code !== 'auth/user-not-found') {
      throw error;
    }
  }
  return {};
}
