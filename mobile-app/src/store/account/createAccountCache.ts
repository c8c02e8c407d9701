import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createPersistedValue } from '../../services/createPersistedValue';
import { runInBackground } from '../../services/logError';
import type { SessionUser } from '../../services/firebase/session';
import type { SessionStore } from '../core/createSessionStore';
import type { StoreContext } from '../StoreContext';

interface AccountCacheFormat<Value> {
  key: string;
  version: number;
  schema: z.ZodMiniType<Value>;
  emptyValue: Value;
}

/**
 * Persisted state that belongs to one account. It is readable before the session is restored, and
 * is erased when that account is signed out or replaced.
 */
export async function createAccountCache<Value>(
  context: StoreContext,
  session: SessionStore,
  { key, version, schema, emptyValue }: AccountCacheFormat<Value>,
): Promise<StoreApi<Value>> {
  const persistedValue = createPersistedValue(context.storage, {
    key,
    version,
    schema: z.object({ uid: z.string(), value: schema }),
  });
  const stored = await persistedValue.load();
  const cache = createStore<Value>(() => stored?.value ?? emptyValue);
  let ownerUid = stored?.uid ?? null;

  function assignOwner(user: SessionUser | null): void {
    if (ownerUid !== null && ownerUid !== user?.uid) {
      ownerUid = null;
      cache.setState(emptyValue, true);
      runInBackground(`Removing storage key ${key}`, persistedValue.remove());
    }
    ownerUid = user?.isRegistered ? user.uid : null;
  }

  cache.subscribe((value) => {
    if (ownerUid !== null) {
      persistedValue.saveInBackground({ uid: ownerUid, value });
    }
  });
  session.subscribe(({ user }, previous) => {
    if (user !== previous.user) {
      assignOwner(user);
    }
  });
  const { user } = session.getState();
  if (user !== null) {
    assignOwner(user);
  }
  return cache;
}
