import { CALLABLES, type CallableResponse, type Locale } from '@gleisfunk/domain';
import {
  EmailAuthProvider,
  deleteUser,
  linkWithCredential,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInAnonymously,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User,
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

/** Resolves when the SDK has loaded the stored user, or has found none. */
export function waitForSessionRestore(auth: Auth): Promise<void> {
  return auth.authStateReady();
}

/** There is no user yet if the app has been offline since its first start or since a sign-out. */
async function ensureUser(auth: Auth): Promise<User> {
  await waitForSessionRestore(auth);
  return auth.currentUser ?? (await signInAnonymously(auth)).user;
}

/** Keeps the uid, so the rider's reports and points carry over. */
export async function linkEmailAccount(
  auth: Auth,
  { email, password }: Credentials,
): Promise<void> {
  await linkWithCredential(await ensureUser(auth), EmailAuthProvider.credential(email, password));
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

export async function requestSignInCode(functions: Functions): Promise<SignInCode> {
  const response = await callFunction(functions, 'createSignInCode', {});
  return CALLABLES.createSignInCode.response.parse(response);
}

export async function redeemSignInCode(
  { auth, functions }: FirebaseClients,
  code: string,
): Promise<void> {
  await ensureUser(auth);
  const response = await callFunction(functions, 'redeemSignInCode', { code });
  const { customToken } = CALLABLES.redeemSignInCode.response.parse(response);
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
  await waitForSessionRestore(auth);
  const user = auth.currentUser;
  if (user === null) {
    return;
  }
  if (user.email !== null) {
    await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password));
  }
  await deleteUser(user);
}
