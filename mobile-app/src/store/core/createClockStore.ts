import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createPersistedValue } from '../../services/createPersistedValue';
import { logUnlessConnectionError } from '../../services/firebase/errors';
import { fetchServerTime } from '../../services/firebase/serverTime';
import type { StoreContext } from '../StoreContext';
import { subscribeToResume, type ConnectivityStore } from './createConnectivityStore';

const TICK_INTERVAL_MS = 10_000;

interface ClockState {
  /** The corrected time at the last tick. Subscribe to it to update ages and estimates. */
  now: number;
  /** Server time minus device time. */
  offsetMs: number;
  /** Returns the current corrected time. */
  getNow(): number;
  /** Updates `now`. Background callbacks call it, because Android pauses timers. */
  tick(): void;
  /** Resolves when `offsetMs` is current, or when an attempt to update it has failed. */
  waitForSynchronization(): Promise<void>;
  /** Updates `offsetMs` now. Rejects if the server cannot be reached. */
  synchronizeOffset(): Promise<void>;
}

export type ClockStore = StoreApi<ClockState>;

export async function createClockStore(
  context: StoreContext,
  connectivity: ConnectivityStore,
): Promise<ClockStore> {
  const { deviceClock, firebase, storage, addCleanup } = context;
  const persistedOffset = createPersistedValue(storage, {
    key: 'clockOffset',
    version: 1,
    schema: z.number(),
  });
  const initialOffsetMs = (await persistedOffset.load()) ?? 0;
  // `null` while a synchronization is due.
  let synchronization: Promise<void> | null = null;

  const store = createStore<ClockState>((set, get) => ({
    now: deviceClock.getNow() + initialOffsetMs,
    offsetMs: initialOffsetMs,
    getNow: () => deviceClock.getNow() + get().offsetMs,
    tick: () => set({ now: get().getNow() }),
    waitForSynchronization: () => (synchronization ??= attemptSynchronization()),
    synchronizeOffset,
  }));

  async function synchronizeOffset(): Promise<void> {
    const now = await fetchServerTime(firebase.functions);
    // Ignoring the response's transit time keeps the corrected clock from running ahead of the
    // server, which would refuse a `createdAt` in the future.
    const offsetMs = now - deviceClock.getNow();
    store.setState({ now, offsetMs });
    persistedOffset.saveInBackground(offsetMs);
  }

  async function attemptSynchronization(): Promise<void> {
    try {
      await synchronizeOffset();
    } catch (error) {
      synchronization = null;
      logUnlessConnectionError('Synchronizing the clock', error);
    }
  }

  const timer = setInterval(() => {
    store.getState().tick();
    const { isConnected, isForeground } = connectivity.getState();
    if (isConnected && isForeground) {
      synchronization ??= attemptSynchronization();
    }
  }, TICK_INTERVAL_MS);
  addCleanup(() => clearInterval(timer));
  addCleanup(connectivity.subscribe(store.getState().tick));
  addCleanup(
    subscribeToResume(connectivity, () => {
      synchronization = attemptSynchronization();
    }),
  );
  synchronization = attemptSynchronization();
  return store;
}
