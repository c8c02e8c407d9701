import { onIdTokenChanged, reload, signInAnonymously, type Auth } from 'firebase/auth';

import type { Unsubscribe } from '../../ports';
import { getErrorCode } from './errors';

export interface SessionUser {
  uid: string;
  email: string | null;
  isRegistered: boolean;
}

/** Listens to token changes, because linking an account changes the token but not the uid. */
export function subscribeToUser(
  auth: Auth,
  listener: (user: SessionUser | null) => void,
): Unsubscribe {
  return onIdTokenChanged(auth, (user) => {
    listener(user && { uid: user.uid, email: user.email, isRegistered: user.email !== null });
  });
}

export async function signInAsAnonymous(auth: Auth): Promise<void> {
  await signInAnonymously(auth);
}

export async function fetchModeratorClaim(auth: Auth): Promise<boolean> {
  const token = await auth.currentUser?.getIdTokenResult();
  return token?.claims.isModerator === true;
}

export async function refreshIdToken(auth: Auth): Promise<void> {
  await auth.currentUser?.getIdToken(true);
}

/** Ends the session if the server no longer has the current user. */
export async function verifyCurrentUser(auth: Auth): Promise<void> {
  try {
    if (auth.currentUser !== null) {
      await reload(auth.currentUser);
    }
  } catch (error) {
    // The SDK signs out before it rejects with this code.
    if (getErrorCode(error) !== 'auth/user-token-expired') {
      throw error;
    }
  }
}
