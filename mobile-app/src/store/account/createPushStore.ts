import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isConnectionError } from '../../services/firebase/errors';
import { deletePushToken, savePushToken } from '../../services/firebase/pushTokens';
import { logError } from '../../services/logError';
import { subscribeToResume } from '../core/createConnectivityStore';
import { runForEachUser } from '../core/createSessionStore';
import type { BaseStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';
import { createAccountCache } from './createAccountCache';

interface PushState {
  hasToken: boolean;
  /** Deletes this device's token on the server. Rejects if the server cannot be reached. */
  removeToken(): Promise<void>;
}

export type PushStore = StoreApi<PushState>;

/** Keeps this device's push token in the profile of the registered rider. */
export async function createPushStore(
  context: StoreContext,
  { connectivity, session }: BaseStores,
): Promise<PushStore> {
  const { firestore } = context.firebase;
  const cache = await createAccountCache<{ token: string | null }>(context, session, {
    key: 'pushToken',
    version: 1,
    schema: z.object({ token: z.nullable(z.string()) }),
    emptyValue: { token: null },
  });
  const store = createStore<PushState>(() => ({
    hasToken: cache.getState().token !== null,
    removeToken: () => registration.then(deleteStoredToken),
  }));
  // Registrations run in sequence, and `removeToken` waits for them.
  let registration: Promise<void> = Promise.resolve();

  async function deleteStoredToken(): Promise<void> {
    const { user } = session.getState();
    const { token } = cache.getState();
    if (user !== null && token !== null) {
      await deletePushToken(firestore, user.uid, token);
      cache.setState({ token: null });
    }
  }

  async function registerToken(): Promise<void> {
    const { user } = session.getState();
    if (!user?.isRegistered) {
      return;
    }
    const token = await context.pushGateway.register();
    if (token !== cache.getState().token) {
      await deleteStoredToken();
    }
    if (token !== null && session.getState().user === user) {
      // Stored first: if the acknowledgment is lost, sign-out must still delete the token.
      cache.setState({ token });
      await savePushToken(firestore, user.uid, token);
    }
  }

  function scheduleRegistration(): undefined {
    registration = registration.then(registerToken).catch((error: unknown) => {
      if (!isConnectionError(error)) {
        logError('Registering for push messages', error);
      }
    });
  }

  cache.subscribe(({ token }) => store.setState({ hasToken: token !== null }));
  context.addCleanup(runForEachUser(session, scheduleRegistration));
  context.addCleanup(subscribeToResume(connectivity, scheduleRegistration));
  return store;
}
