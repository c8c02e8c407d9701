import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createPersistedValue } from '../../services/createPersistedValue';
import { logUnlessConnectionError } from '../../services/firebase/errors';
import { fetchServerTime } from '../../services/firebase/serverTime';
import type { StoreContext } from '../StoreContext';
import type { ClockReading } from './clockReading';
import { subscribeToResume, type ConnectivityStore } from './createConnectivityStore';

const TICK_INTERVAL_MS = 10_000;

/** A larger shift of the device time against the uptime makes the offset outdated. */
const MAX_CLOCK_SHIFT_MS = 1000;

interface ClockState {
  /** The corrected time at the last tick. Subscribe to it to update ages and estimates. */
  now: number;
  /** Server time minus device time. */
  offsetMs: number;
  /** Returns the current corrected time. */
  getNow(): number;
  readClocks(): ClockReading;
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
  let bootTimeAtSynchronization = getBootTime();

  const store = createStore<ClockState>((set, get) => ({
    now: deviceClock.getNow() + initialOffsetMs,
    offsetMs: initialOffsetMs,
    getNow: () => deviceClock.getNow() + get().offsetMs,
    readClocks() {
      const deviceTime = deviceClock.getNow();
      return {
        deviceTime,
        serverTime: deviceTime + get().offsetMs,
        uptimeMs: deviceClock.getUptimeMs(),
      };
    },
    tick: () => set({ now: get().getNow() }),
    waitForSynchronization,
    synchronizeOffset,
  }));

  function getBootTime(): number {
    return deviceClock.getNow() - deviceClock.getUptimeMs();
  }

  function waitForSynchronization(): Promise<void> {
    const shiftMs = Math.abs(getBootTime() - bootTimeAtSynchronization);
    if (synchronization === null || shiftMs > MAX_CLOCK_SHIFT_MS) {
      synchronization = attemptSynchronization();
    }
    return synchronization;
  }

  async function synchronizeOffset(): Promise<void> {
    const now = await fetchServerTime(firebase.functions);
    // Ignoring the response's transit time keeps the corrected clock from running ahead of the
    // server, which would refuse a `createdAt` in the future.
    const offsetMs = now - deviceClock.getNow();
    store.setState({ now, offsetMs });
    persistedOffset.saveInBackground(offsetMs);
  }

  async function attemptSynchronization(): Promise<void> {
    bootTimeAtSynchronization = getBootTime();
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
      void waitForSynchronization();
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
