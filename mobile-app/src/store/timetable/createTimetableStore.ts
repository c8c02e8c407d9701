import { DAY_MS, MINUTE_MS } from '@gleisfunk/domain';
import {
  assembleTimetable,
  createTimetableIndex,
  decodeTimetable,
  getSnapshotDataDate,
  SNAPSHOT_FORMAT_VERSION,
  supersedesBundled,
  type TimetableIndex,
  type TimetableManifest,
} from '@gleisfunk/timetable';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRetryTimer } from '../../services/createRetryTimer';
import { isConnectionError } from '../../services/firebase/errors';
import { fetchTimetableChunks, fetchTimetableManifest } from '../../services/firebase/timetable';
import { logError } from '../../services/logError';
import type { ClockStore } from '../core/createClockStore';
import { subscribeToResume, type ConnectivityStore } from '../core/createConnectivityStore';
import type { StoreContext } from '../StoreContext';
import { createTimetableCache, type CacheRecord } from './createTimetableCache';

const MAX_CACHE_AGE_MS = 7 * DAY_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

interface TimetableState {
  index: TimetableIndex;
  /** Resolves when the refresh has ended or was not due. A failure keeps the current timetable. */
  refreshIfDue(): Promise<void>;
}

export type TimetableStore = StoreApi<TimetableState>;

/** Starts with the cached or bundled timetable, whichever is newer, and refreshes in the background. */
export async function createTimetableStore(
  context: StoreContext,
  { clock, connectivity }: { clock: ClockStore; connectivity: ConnectivityStore },
): Promise<TimetableStore> {
  const { bundledTimetableSnapshot, firebase, storage, addCleanup } = context;
  const bundledDataDate = getSnapshotDataDate(bundledTimetableSnapshot);
  const cache = createTimetableCache(storage);
  const cached = await cache.load(bundledDataDate);
  let record: CacheRecord = cached?.record ?? { manifest: null, checkedAt: 0 };
  let runningRefresh: Promise<void> | null = null;
  let isDisposed = false;
  const retryTimer = createRetryTimer(() => void refreshIfDue(), MAX_RETRY_DELAY_MS);

  const store = createStore<TimetableState>(() => ({
    index: createTimetableIndex(cached?.timetable ?? decodeTimetable(bundledTimetableSnapshot)),
    refreshIfDue,
  }));

  async function commitRecord(manifest: TimetableManifest | null): Promise<void> {
    const nextRecord = { manifest, checkedAt: clock.getState().getNow() };
    await cache.commit(nextRecord);
    record = nextRecord;
  }

  async function installVersion(manifest: TimetableManifest): Promise<void> {
    const chunks = await fetchTimetableChunks(firebase.firestore, manifest);
    const timetable = assembleTimetable(manifest, chunks);
    await cache.writeChunks({ manifest, chunks });
    await commitRecord(manifest);
    store.setState({ index: createTimetableIndex(timetable) });
  }

  async function restoreBundledVersion(): Promise<void> {
    await commitRecord(null);
    store.setState({ index: createTimetableIndex(decodeTimetable(bundledTimetableSnapshot)) });
  }

  function applyManifest(manifest: TimetableManifest | null): Promise<void> {
    if (
      manifest?.formatVersion !== SNAPSHOT_FORMAT_VERSION ||
      manifest.version === record.manifest?.version
    ) {
      return commitRecord(record.manifest);
    }
    if (supersedesBundled(manifest, bundledDataDate)) {
      return installVersion(manifest);
    }
    // A rollback to a version older than the bundled one withdraws the cached version too.
    return record.manifest ? restoreBundledVersion() : commitRecord(null);
  }

  async function refreshTimetable(): Promise<void> {
    const manifest = await fetchTimetableManifest(firebase.firestore);
    try {
      await applyManifest(manifest);
    } finally {
      await cache.removeOtherChunks(record.manifest);
    }
  }

  /** Only a connection error is retried soon: after a reconnect, Firestore needs a moment. */
  function handleFailure(error: unknown): void {
    if (isDisposed) {
      return;
    }
    if (!isConnectionError(error)) {
      logError('Refreshing the timetable', error);
    } else if (connectivity.getState().isConnected) {
      retryTimer.schedule();
    }
  }

  async function refreshIfDue(): Promise<void> {
    // The absolute value covers a check that was recorded while the clock was ahead.
    if (Math.abs(clock.getState().getNow() - record.checkedAt) <= MAX_CACHE_AGE_MS) {
      return;
    }
    runningRefresh ??= refreshTimetable()
      .catch(handleFailure)
      .finally(() => {
        runningRefresh = null;
      });
    await runningRefresh;
  }

  addCleanup(() => {
    isDisposed = true;
    retryTimer.reset();
  });
  addCleanup(
    subscribeToResume(connectivity, () => {
      retryTimer.reset();
      void refreshIfDue();
    }),
  );
  void refreshIfDue();
  return store;
}
