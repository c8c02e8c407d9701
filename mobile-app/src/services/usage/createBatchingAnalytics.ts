import { addUsageEvent, getRefusalReason, MINUTE_MS, type UsageBatch } from '@gleisfunk/domain';
import { createStore } from 'zustand/vanilla';

import type {
  Analytics,
  AnalyticsSettings,
  AppLifecycle,
  KeyValueStorage,
  Unsubscribe,
} from '../../ports';
import { createPersistedValue } from '../createPersistedValue';
import { logUnlessConnectionError } from '../firebase/errors';
import { logError, runInBackground } from '../logError';
import {
  dropExpiredCounts,
  EMPTY_USAGE_QUEUE,
  getPendingCounts,
  hasPendingCounts,
  prepareBatch,
  usageQueueSchema,
  type UsageQueue,
} from './usageQueue';

const DEFAULT_SEND_INTERVAL_MS = 5 * MINUTE_MS;

export interface BatchingAnalyticsOptions {
  appLifecycle: AppLifecycle;
  storage: KeyValueStorage;
  /** Resolves to whether the server has the batch. It starts no request once `signal` aborts. */
  sendBatch(batch: UsageBatch, signal: AbortSignal): Promise<boolean>;
  sendIntervalMs?: number;
}

/** Lasts from `start` to `stop`. A send that outlives its session changes nothing. */
interface Session extends AnalyticsSettings {
  abortController: AbortController;
  isSending: boolean;
  timer?: ReturnType<typeof setTimeout>;
  unsubscribeFromLifecycle: Unsubscribe;
}

/** Keeps counts per day in `storage`, and sends them on a timer and on entering the background. */
export function createBatchingAnalytics({
  appLifecycle,
  storage,
  sendBatch,
  sendIntervalMs = DEFAULT_SEND_INTERVAL_MS,
}: BatchingAnalyticsOptions): Analytics {
  const persistedQueue = createPersistedValue(storage, {
    key: 'usageQueue',
    version: 1,
    schema: usageQueueSchema,
  });
  const queueStore = createStore<UsageQueue>(() => EMPTY_USAGE_QUEUE);
  let activeSession: Session | null = null;

  function saveQueue(queue: UsageQueue): Promise<void> {
    queueStore.setState(queue);
    return persistedQueue.save(queue);
  }

  function getUnexpiredQueue(session: Session): UsageQueue {
    return dropExpiredCounts(queueStore.getState(), session.getToday());
  }

  /** Returns whether the batch can be deleted: the server has it, or will never accept it. */
  async function deliverBatch(batch: UsageBatch, signal: AbortSignal): Promise<boolean> {
    try {
      return await sendBatch(batch, signal);
    } catch (error) {
      logUnlessConnectionError('Sending a usage batch', error);
      return getRefusalReason(error) === 'invalidRequest';
    }
  }

  async function sendNextBatch(session: Session): Promise<void> {
    const { consentVersion, abortController } = session;
    const { signal } = abortController;
    const queue = prepareBatch(getUnexpiredQueue(session));
    // The batch id is stored before the request, so that a retry after a crash repeats it.
    await saveQueue(queue);
    if (queue.batch === null || signal.aborted) {
      return;
    }
    const isFinished = await deliverBatch({ ...queue.batch, consentVersion }, signal);
    if (isFinished && !signal.aborted) {
      await saveQueue({ ...queueStore.getState(), batch: null });
    }
  }

  async function sendPendingCounts(session: Session): Promise<void> {
    clearTimeout(session.timer);
    session.timer = undefined;
    if (session.isSending || !hasPendingCounts(queueStore.getState())) {
      return;
    }
    session.isSending = true;
    try {
      await sendNextBatch(session);
    } catch (error) {
      logError('Saving a usage batch', error);
    }
    session.isSending = false;
    scheduleSend(session);
  }

  function scheduleSend(session: Session): void {
    if (session === activeSession && hasPendingCounts(queueStore.getState())) {
      session.timer ??= setTimeout(() => void sendPendingCounts(session), sendIntervalMs);
    }
  }

  function stop(): void {
    activeSession?.abortController.abort();
    activeSession?.unsubscribeFromLifecycle();
    clearTimeout(activeSession?.timer);
    activeSession = null;
  }

  return {
    async restorePendingCounts() {
      queueStore.setState((await persistedQueue.load()) ?? EMPTY_USAGE_QUEUE);
    },
    start(settings) {
      stop();
      const session: Session = {
        ...settings,
        abortController: new AbortController(),
        isSending: false,
        unsubscribeFromLifecycle: appLifecycle.subscribe((isForeground) => {
          if (!isForeground) {
            void sendPendingCounts(session);
          }
        }),
      };
      activeSession = session;
      scheduleSend(session);
    },
    record(event) {
      if (activeSession === null) {
        throw new Error('record requires start, but activeSession is null');
      }
      const queue = getUnexpiredQueue(activeSession);
      const unbatchedDays = addUsageEvent(queue.unbatchedDays, activeSession.getToday(), event);
      runInBackground('Saving usage counts', saveQueue({ ...queue, unbatchedDays }));
      scheduleSend(activeSession);
    },
    stop,
    erasePendingCounts() {
      queueStore.setState(EMPTY_USAGE_QUEUE);
      return persistedQueue.remove();
    },
    subscribe: (listener) => queueStore.subscribe((queue) => listener(getPendingCounts(queue))),
  };
}
