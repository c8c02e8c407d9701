import type { CallableResponse, Locale } from '@gleisfunk/domain';
import {
  EmailAuthProvider,
  createUserWithEmailAndPassword,
  deleteUser,
  linkWithCredential,
  reauthenticateWithCredential,
  reload,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from 'firebase/auth';
import type { Functions } from 'firebase/functions';

import type { FirebaseClients } from '../../ports';
import { callFunction } from './callFunction';
import { getErrorCode } from './errors';

export interface Credentials {
  email: string;
  password: string;
}

export type SignInCode = CallableResponse<'createSignInCode'>;

/**
 * Links the anonymous user, so the uid and with it the rider's reports and points carry over. There
 * is none if the anonymous sign-in has failed.
 */
export async function createEmailAccount(
  auth: Auth,
  { email, password }: Credentials,
): Promise<void> {
  if (auth.currentUser === null) {
    await createUserWithEmailAndPassword(auth, email, password);
  } else {
    await linkWithCredential(auth.currentUser, EmailAuthProvider.credential(email, password));
  }
}

export async function signInWithEmail(auth: Auth, { email, password }: Credentials): Promise<void> {
  await signInWithEmailAndPassword(auth, email, password);
}

/** Also resolves for an unknown `email`, so the result does not reveal who has an account. */
export async function requestPasswordReset(
  auth: Auth,
  email: string,
  locale: Locale,
): Promise<void> {
  auth.languageCode = locale;
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (getErrorCode(error) !== 'auth/user-not-found') {
      throw error;
    }
  }
}

export function requestSignInCode(functions: Functions): Promise<SignInCode> {
  return callFunction(functions, 'createSignInCode', {});
}

export async function redeemSignInCode(
  { auth, functions }: FirebaseClients,
  code: string,
): Promise<void> {
  const { customToken } = await callFunction(functions, 'redeemSignInCode', { code });
  await signInWithCustomToken(auth, customToken);
}

export function signOutUser(auth: Auth): Promise<void> {
  return signOut(auth);
}

/**
 * Deletes the current user, which starts the server's cleanup and signs out. `password` is ignored
 * for an anonymous user. Without a user the server holds no data, so nothing is sent.
 */
export async function deleteCurrentUser(auth: Auth, password: string): Promise<void> {
  const user = auth.currentUser;
  if (user === null) {
    return;
  }
  if (user.email !== null) {
    // For an account that is already deleted, this signs out instead of reporting a wrong password.
    await reload(user);
    await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password));
  }
  await deleteUser(user);
}
