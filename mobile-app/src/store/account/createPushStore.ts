import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createPersistedValue } from '../../services/createPersistedValue';
import { logUnlessConnectionError } from '../../services/firebase/errors';
import { deletePushToken, savePushToken } from '../../services/firebase/pushTokens';
import { subscribeToResume } from '../core/createConnectivityStore';
import { runForEachUser } from '../core/createSessionStore';
import type { BaseStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';

interface PushState {
  hasToken: boolean;
  /** Deletes this device's token on the server. Rejects if the server cannot be reached. */
  removeToken(): Promise<void>;
}

export type PushStore = StoreApi<PushState>;

const registrationSchema = z.object({ uid: z.string(), token: z.string() });
type Registration = z.infer<typeof registrationSchema>;

/**
 * Keeps this device's push token on the server while a registered rider is signed in. The stored
 * registration outlives a session that ends without a sign-out, so the next user can delete it.
 */
export async function createPushStore(
  context: StoreContext,
  { connectivity, session }: BaseStores,
): Promise<PushStore> {
  const { firestore, functions } = context.firebase;
  const persistedRegistration = createPersistedValue(context.storage, {
    key: 'pushToken',
    version: 1,
    schema: registrationSchema,
  });
  let registration = await persistedRegistration.load();
  // Synchronizations run in sequence, and `removeToken` waits for them.
  let synchronization: Promise<void> = Promise.resolve();
  const store = createStore<PushState>(() => ({
    hasToken: registration !== null,
    removeToken: () => synchronization.then(deleteRegistration),
  }));

  function saveRegistration(value: Registration | null): Promise<void> {
    registration = value;
    store.setState({ hasToken: value !== null });
    return value === null ? persistedRegistration.remove() : persistedRegistration.save(value);
  }

  async function deleteRegistration(): Promise<void> {
    if (registration !== null) {
      await deletePushToken(functions, registration.token);
      await saveRegistration(null);
    }
  }

  async function synchronizeToken(): Promise<void> {
    const { user } = session.getState();
    if (user === null) {
      return;
    }
    if (registration?.uid !== user.uid) {
      await deleteRegistration();
    }
    const token = user.isRegistered ? await context.pushGateway.register() : null;
    if (registration?.token !== token) {
      await deleteRegistration();
    }
    if (token !== null && session.getState().user === user) {
      // Stored first: if the acknowledgment is lost, sign-out must still delete the token.
      await saveRegistration({ uid: user.uid, token });
      await savePushToken(firestore, user.uid, token);
    }
  }

  function scheduleSynchronization(): undefined {
    synchronization = synchronization.then(synchronizeToken).catch((error: unknown) => {
      logUnlessConnectionError('Synchronizing the push token', error);
    });
  }

  context.addCleanup(runForEachUser(session, scheduleSynchronization));
  context.addCleanup(subscribeToResume(connectivity, scheduleSynchronization));
  // Account deletion removes the tokens on the server.
  context.addDataEraser(() => saveRegistration(null));
  return store;
}
