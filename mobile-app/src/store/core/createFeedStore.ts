import { reportSchema, type Report } from '@gleisfunk/domain';
import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '../../ports';
import { createPersistedValue } from '../../services/createPersistedValue';
import { restartConnection, subscribeToActiveReports } from '../../services/firebase/reportFeed';
import { logError, runInBackground } from '../../services/logError';
import type { StoreContext } from '../StoreContext';
import type { ClockStore } from './createClockStore';
import { subscribeToResume, type ConnectivityStore } from './createConnectivityStore';

const CACHE_WRITE_DELAY_MS = 1000;
const RECONNECT_INTERVAL_MS = 20_000;

const feedCacheSchema = z.object({
  /** The last list from the server. Screens read the filtered list of the reports store. */
  serverReports: z.array(reportSchema),
  /** The last time at which the list was known to be current. */
  lastUpdatedAt: z.nullable(z.number()),
});

export type FeedStatus = 'connecting' | 'live' | 'offline' | 'error';

interface FeedState extends z.infer<typeof feedCacheSchema> {
  status: FeedStatus;
  /** The listener is detached in the background unless this is set, as it is during a trip. */
  setKeepAliveInBackground(shouldKeepAlive: boolean): void;
  retry(): void;
}

export type FeedStore = StoreApi<FeedState>;

/** Owns the one listener on the city's active reports, and its offline cache. */
export async function createFeedStore(
  context: StoreContext,
  { clock, connectivity }: { clock: ClockStore; connectivity: ConnectivityStore },
): Promise<FeedStore> {
  const { firestore } = context.firebase;
  const cache = createPersistedValue(context.storage, {
    key: 'reportFeed',
    version: 1,
    schema: feedCacheSchema,
  });
  const cachedFeed = (await cache.load()) ?? { serverReports: [], lastUpdatedAt: null };
  const { getNow } = clock.getState();

  let detachListener: Unsubscribe | null = null;
  let shouldKeepAliveInBackground = false;
  let cacheWriteTimer: ReturnType<typeof setTimeout> | undefined;
  let lastConnectionAttemptAt = getNow();
  let isRestarting = false;

  const store = createStore<FeedState>(() => ({
    ...cachedFeed,
    status: connectivity.getState().isConnected ? 'connecting' : 'offline',
    setKeepAliveInBackground(shouldKeepAlive) {
      shouldKeepAliveInBackground = shouldKeepAlive;
      updateListener();
    },
    retry: reconnectListener,
  }));

  function writeCache(): void {
    clearTimeout(cacheWriteTimer);
    cacheWriteTimer = undefined;
    const { serverReports, lastUpdatedAt } = store.getState();
    cache.saveInBackground({ serverReports, lastUpdatedAt });
  }

  function handleServerSnapshot(serverReports: Report[]): void {
    store.setState({ serverReports, lastUpdatedAt: getNow(), status: 'live' });
    cacheWriteTimer ??= setTimeout(writeCache, CACHE_WRITE_DELAY_MS);
  }

  function setDisconnectedStatus(status: Exclude<FeedStatus, 'live'>): void {
    if (store.getState().status === 'live') {
      store.setState({ status, lastUpdatedAt: getNow() });
      writeCache();
    } else {
      store.setState({ status });
    }
  }

  function updateListener(): void {
    const { isConnected, isForeground } = connectivity.getState();
    const shouldListen = isForeground || shouldKeepAliveInBackground;

    if (isConnected && shouldListen) {
      detachListener ??= subscribeToActiveReports(firestore, store.getState().serverReports, {
        onValue: handleServerSnapshot,
        onDisconnect: () => setDisconnectedStatus('offline'),
        onError(error) {
          logError('Listening to active reports', error);
          detachListener = null;
          setDisconnectedStatus('error');
        },
      });
    } else {
      detachListener?.();
      detachListener = null;
      setDisconnectedStatus(isConnected ? 'connecting' : 'offline');
    }
  }

  function reconnectListener(): void {
    lastConnectionAttemptAt = getNow();
    // Overlapping restarts enable the network twice. The SDK then opens a second stream, and the
    // timeout of the first one reports a working connection as offline 10 seconds later.
    if (store.getState().status === 'offline' && !isRestarting) {
      isRestarting = true;
      const restart = restartConnection(firestore).finally(() => {
        isRestarting = false;
      });
      runInBackground('Restarting the Firestore connection', restart);
    }
    updateListener();
  }

  clock.subscribe(({ now }) => {
    const { status } = store.getState();
    const hasFailed = status === 'offline' || status === 'error';
    const isAttemptDue = Math.abs(now - lastConnectionAttemptAt) >= RECONNECT_INTERVAL_MS;
    if (hasFailed && isAttemptDue && connectivity.getState().isConnected) {
      reconnectListener();
    }
  });
  subscribeToResume(connectivity, reconnectListener);
  connectivity.subscribe(updateListener);
  context.addCleanup(() => {
    detachListener?.();
    clearTimeout(cacheWriteTimer);
  });
  updateListener();
  return store;
}
