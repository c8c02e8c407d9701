import { MINUTE_MS } from '@gleisfunk/domain';
import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '../../ports';
import { createRetryTimer } from '../../services/createRetryTimer';
import { isConnectionError } from '../../services/firebase/errors';
import {
  fetchModeratorClaim,
  signInAsAnonymous,
  subscribeToUser,
  type SessionUser,
} from '../../services/firebase/session';
import { logError, runInBackground } from '../../services/logError';
import type { StoreContext } from '../StoreContext';
import { subscribeToResume, type ConnectivityStore } from './createConnectivityStore';

interface SessionState {
  /** `null` until an identity is restored or created. Reading reports needs none. */
  user: SessionUser | null;
  /** The custom claim of the current token. */
  isModerator: boolean;
  /** Why the last anonymous sign-in failed. */
  signInFailure: 'unreachable' | 'refused' | null;
  retrySignIn(): void;
}

export type SessionStore = StoreApi<SessionState>;

/** Keeps the rider signed in: whenever there is no user, it creates an anonymous one. */
export function createSessionStore(
  context: StoreContext,
  connectivity: ConnectivityStore,
): SessionStore {
  const { auth } = context.firebase;
  const store = createStore<SessionState>(() => ({
    user: null,
    isModerator: false,
    signInFailure: null,
    retrySignIn,
  }));
  const retryTimer = createRetryTimer(retrySignIn, MINUTE_MS);
  let isSigningIn = false;

  async function signIn(): Promise<void> {
    if (isSigningIn) {
      return;
    }
    isSigningIn = true;
    try {
      await signInAsAnonymous(auth);
    } catch (error) {
      if (isConnectionError(error)) {
        store.setState({ signInFailure: 'unreachable' });
        retryTimer.schedule();
      } else {
        logError('Anonymous sign-in', error);
        store.setState({ signInFailure: 'refused' });
      }
    } finally {
      isSigningIn = false;
    }
  }

  function retrySignIn(): void {
    if (store.getState().signInFailure !== null) {
      void signIn();
    }
  }

  async function updateModeratorClaim(user: SessionUser): Promise<void> {
    const isModerator = await fetchModeratorClaim(auth);
    if (store.getState().user?.uid === user.uid) {
      store.setState({ isModerator });
    }
  }

  function handleUser(user: SessionUser | null): void {
    if (!shallow(user, store.getState().user)) {
      retryTimer.reset();
      store.setState({ user, isModerator: false, signInFailure: null });
    }
    if (user === null) {
      void signIn();
    } else if (user.isRegistered) {
      runInBackground('Reading the moderator claim', updateModeratorClaim(user));
    }
  }

  context.addCleanup(subscribeToUser(auth, handleUser));
  context.addCleanup(subscribeToResume(connectivity, retrySignIn));
  context.addCleanup(retryTimer.reset);
  return store;
}

/**
 * Calls `start` for the current user and for every later one, linking included. The function that
 * `start` returns is called when that user is replaced or signed out.
 */
export function runForEachUser(
  session: SessionStore,
  start: (user: SessionUser) => Unsubscribe | undefined,
): Unsubscribe {
  const { user: initialUser } = session.getState();
  let stop = initialUser === null ? undefined : start(initialUser);
  const unsubscribe = session.subscribe(({ user }, previous) => {
    if (user !== previous.user) {
      stop?.();
      stop = user === null ? undefined : start(user);
    }
  });
  return () => {
    unsubscribe();
    stop?.();
  };
}

/** Calls `listener` when the user signs out or is deleted, before the next user exists. */
export function subscribeToSignOut(session: SessionStore, listener: () => void): Unsubscribe {
  return session.subscribe(({ user }, previous) => {
    if (user === null && previous.user !== null) {
      listener();
    }
  });
}
