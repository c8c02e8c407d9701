import { getRefusalReason } from '@gleisfunk/domain';
import { signOut, updateCurrentUser } from 'firebase/auth';

import type { FirebaseClients } from '../../ports';
import { callFunction } from './callFunction';
import { getErrorCode } from './errors';

/** What a token refresh reports for a deleted, disabled or revoked user. */
const INVALID_CREDENTIAL_CODES = new Set([
  'auth/invalid-refresh-token',
  'auth/user-disabled',
  'auth/user-token-expired',
]);

/** Persists the current user, if anonymous, so that it can be deleted after a sign-in has replaced it. */
export async function retainAnonymousUser({
  auth,
  replacedUserAuth,
}: FirebaseClients): Promise<void> {
  if (auth.currentUser?.email === null) {
    await updateCurrentUser(replacedUserAuth, auth.currentUser);
  }
}

/** Whether the user's credential is no longer valid, or the user has registered and must stay. */
function isDeletionObsolete(error: unknown): boolean {
  return (
    INVALID_CREDENTIAL_CODES.has(getErrorCode(error) ?? '') ||
    getRefusalReason(error) === 'invalidRequest'
  );
}

export function removeRetainedCredential({ replacedUserAuth }: FirebaseClients): Promise<void> {
  return signOut(replacedUserAuth);
}

/** Deletes the retained user unless it is still the current one. Repeating the call is safe. */
export async function deleteReplacedUser({
  auth,
  replacedUserAuth,
  functions,
}: FirebaseClients): Promise<void> {
  await replacedUserAuth.authStateReady();
  const retainedUser = replacedUserAuth.currentUser;
  const { currentUser } = auth;
  if (retainedUser === null || currentUser === null) {
    return;
  }
  if (retainedUser.uid !== currentUser.uid) {
    try {
      const idToken = await retainedUser.getIdToken(true);
      await callFunction(functions, 'deleteAnonymousUser', { idToken });
    } catch (error) {
      if (!isDeletionObsolete(error)) {
        throw error;
      }
    }
  } else if (currentUser.email === null) {
    // The sign-in has failed or is still running.
    return;
  }
  // Another sign-in can have retained the next user meanwhile.
  if (replacedUserAuth.currentUser === retainedUser) {
    await signOut(replacedUserAuth);
  }
}
