import { isCompleteSignInCode, normalizeSignInCode, type UsageEvent } from '@gleisfunk/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createEmailAccount,
  deleteCurrentUser,
  redeemSignInCode,
  requestPasswordReset,
  requestSignInCode,
  signInWithEmail,
  signOutUser,
  type Credentials,
  type SignInCode,
} from '../../services/firebase/account';
import { deleteReplacedUser } from '../../services/firebase/replacedUser';
import { logError } from '../../services/logError';
import type { CoreStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';
import { getAccountFailure, type AccountFailure } from './accountFailure';
import type { PushStore } from './createPushStore';
import {
  normalizeEmail,
  validateCurrentPassword,
  validateEmail,
  validateNewPassword,
} from './credentials';
import { replaceAnonymousUser } from './replaceAnonymousUser';
import { waitForSession } from './waitForSession';

/** Resolves to `null` on success and never rejects. */
export type AccountResult = Promise<AccountFailure | null>;

export type SignInCodeResult = SignInCode | AccountFailure;

type AccountChange = Extract<UsageEvent, { name: 'accountChanged' }>['action'];

interface AccountState {
  /** Until the session is restored, this comes from the stored profile. */
  isRegistered: boolean;
  createAccount(credentials: Credentials): AccountResult;
  signIn(credentials: Credentials): AccountResult;
  signInWithCode(code: string): AccountResult;
  resetPassword(email: string): AccountResult;
  createSignInCode(): Promise<SignInCodeResult>;
  /** Fails and changes nothing if this device's push token cannot be deleted on the server. */
  signOut(): AccountResult;
  /** `password` is ignored for an anonymous rider. */
  deleteAccount(password: string): AccountResult;
}

export type AccountStore = StoreApi<AccountState>;

async function runAction<Result>(
  operation: string,
  action: () => Promise<Result>,
): Promise<Result | AccountFailure> {
  try {
    return await action();
  } catch (error) {
    const failure = getAccountFailure(error);
    if (failure === 'unknown') {
      logError(operation, error);
    }
    return failure;
  }
}

export function createAccountStore(
  context: StoreContext,
  { profile, push, session, settings, toasts, usage }: CoreStores & { push: PushStore },
): AccountStore {
  const { auth, functions } = context.firebase;
  let isEndingSession = false;

  function getIsRegistered(): boolean {
    return session.getState().user?.isRegistered ?? !profile.getState().profile.isAnonymous;
  }

  function changeAccount(action: AccountChange, applyChange: () => Promise<void>): AccountResult {
    return runAction(`Account change ${action}`, async () => {
      await waitForSession(session);
      await applyChange();
      usage.getState().track({ name: 'accountChanged', action });
      toasts.getState().showToast({ messageKey: `account.results.${action}`, tone: 'success' });
      return null;
    });
  }

  async function endSession(terminateSession: () => Promise<void>): Promise<void> {
    isEndingSession = true;
    await terminateSession().finally(() => (isEndingSession = false));
  }

  async function deleteAccount(password: string): Promise<null> {
    await waitForSession(session);
    await deleteReplacedUser(context.firebase);
    await endSession(() => deleteCurrentUser(auth, password));
    await context.eraseLocalData();
    toasts.getState().showToast({ messageKey: 'account.results.deleted', tone: 'success' });
    return null;
  }

  const store = createStore<AccountState>(() => ({
    isRegistered: getIsRegistered(),
    createAccount: async ({ email, password }) =>
      validateEmail(email) ??
      validateNewPassword(password) ??
      changeAccount('created', () =>
        createEmailAccount(auth, { email: normalizeEmail(email), password }),
      ),
    signIn: async ({ email, password }) =>
      validateEmail(email) ??
      validateCurrentPassword(password) ??
      changeAccount('signedIn', () =>
        replaceAnonymousUser(context, () =>
          signInWithEmail(auth, { email: normalizeEmail(email), password }),
        ),
      ),
    signInWithCode: async (code) =>
      isCompleteSignInCode(code)
        ? changeAccount('signedInWithCode', () =>
            replaceAnonymousUser(context, () =>
              redeemSignInCode(context.firebase, normalizeSignInCode(code)),
            ),
          )
        : 'codeIncomplete',
    resetPassword: async (email) =>
      validateEmail(email) ??
      runAction('Requesting a password reset', async () => {
        await requestPasswordReset(auth, normalizeEmail(email), settings.getState().locale);
        return null;
      }),
    createSignInCode: () =>
      runAction('Creating a sign-in code', () => requestSignInCode(functions)),
    async signOut() {
      const failure = await changeAccount('signedOut', async () => {
        await push.getState().removeToken();
        await endSession(() => signOutUser(auth));
      });
      return failure === 'offline' ? 'signOutOffline' : failure;
    },
    async deleteAccount(password) {
      const failure =
        (getIsRegistered() ? validateCurrentPassword(password) : null) ??
        (await runAction('Deleting the account', () => deleteAccount(password)));
      return failure === 'credentialsWrong' ? 'passwordWrong' : failure;
    },
  }));

  const updateIsRegistered = (): void => store.setState({ isRegistered: getIsRegistered() });
  session.subscribe(updateIsRegistered);
  profile.subscribe(updateIsRegistered);
  // A password reset or a deletion on another device ends the session without the rider's action.
  store.subscribe(({ isRegistered }, previous) => {
    if (previous.isRegistered && !isRegistered && !isEndingSession) {
      const messageKey = 'account.failures.sessionExpired';
      toasts.getState().showToast({ messageKey, tone: 'error', isPersistent: true });
    }
  });
  return store;
}
