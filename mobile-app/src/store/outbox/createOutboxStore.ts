import { roundReportPoint, type ReportContent, type VoteKind } from '@gleisfunk/domain';
import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createPersistedValue } from '../../services/createPersistedValue';
import { createRetryTimer } from '../../services/createRetryTimer';
import { logError } from '../../services/logError';
import { withTimeout } from '../../services/withTimeout';
import type { ActivityStore } from '../core/createActivityStore';
import { subscribeToResume } from '../core/createConnectivityStore';
import type { FeedStore } from '../core/createFeedStore';
import { runForEachUser, subscribeToSignOut } from '../core/createSessionStore';
import type { ToastStore } from '../core/createToastStore';
import type { StoreContext } from '../StoreContext';
import type { UsageStore } from '../usage/createUsageStore';
import { deliverEntry, type DeliverySources } from './deliverEntry';
import { getRefusalMessageKey } from './getRefusalMessageKey';
import {
  migrateEntriesFromVersion1,
  outboxEntrySchema,
  type DeliveryOutcome,
  type OutboxEntry,
} from './outboxEntry';
import { persistRefusalToasts } from './persistRefusalToasts';
import { trackOutcome } from './trackOutcome';

/** How long the report form waits for the server before it leaves the report as pending. */
const RESPONSE_WAIT_MS = 3000;
const MAX_RETRY_DELAY_MS = 8000;

export type SubmitResult = DeliveryOutcome | 'queued' | 'notSaved';

interface OutboxState {
  /** Oldest first. */
  entries: OutboxEntry[];
  /**
   * Queues a report and briefly waits for the outcome. A refusal after `queued` is shown as a
   * toast. Repeating the call with the same `reportId` publishes one report.
   */
  submitReport(reportId: string, content: ReportContent): Promise<SubmitResult>;
  /** Queues a vote. A refusal is shown as a toast. */
  submitVote(reportId: string, voteKind: VoteKind): Promise<void>;
  /** Stops sending a report. If an attempt has published it, `watchWithdrawals` ends it. */
  withdrawQueuedReport(reportId: string): void;
}

export type OutboxStore = StoreApi<OutboxState>;

interface OutboxSources extends Omit<DeliverySources, 'isQueued'> {
  activity: ActivityStore;
  feed: FeedStore;
  toasts: ToastStore;
  usage: UsageStore;
}

/** The persisted queue that sends all reports and votes, one at a time and in order. */
export async function createOutboxStore(
  context: StoreContext,
  sources: OutboxSources,
): Promise<OutboxStore> {
  const { activity, clock, connectivity, feed, session, toasts, usage } = sources;
  const persistedEntries = createPersistedValue(context.storage, {
    key: 'outbox',
    version: 2,
    schema: z.array(outboxEntrySchema),
    migrations: { 1: (data) => migrateEntriesFromVersion1(data, clock.getState().readClocks()) },
  });
  await persistRefusalToasts(context, toasts);
  const initialEntries = (await persistedEntries.load()) ?? [];
  const store = createStore<OutboxState>(() => ({
    entries: initialEntries,
    submitReport,
    submitVote,
    withdrawQueuedReport,
  }));
  const retryTimer = createRetryTimer(flushInBackground, MAX_RETRY_DELAY_MS);
  const outcomeListeners = new Map<string, (outcome: DeliveryOutcome) => void>();
  // Holds the entries that are persisted but not yet attempted; all others count as delayed.
  const newEntries = new WeakSet<OutboxEntry>();
  let isFlushing = false;
  let isDisposed = false;

  function replaceEntries(entries: OutboxEntry[]): void {
    store.setState({ entries });
    persistedEntries.saveInBackground(entries);
  }

  function isQueued(reportId: string): boolean {
    return store.getState().entries.some((entry) => entry.reportId === reportId);
  }

  function removeEntry(reportId: string): void {
    replaceEntries(store.getState().entries.filter((entry) => entry.reportId !== reportId));
  }

  function createEntryFields(reportId: string): Omit<OutboxEntry, 'kind'> {
    const uid = session.getState().user?.uid ?? null;
    return { reportId, uid, queuedAt: clock.getState().readClocks() };
  }

  /** Resolves to `false`, with nothing queued, if the entry cannot be persisted. */
  async function enqueueEntry(entry: OutboxEntry): Promise<boolean> {
    const entries = [...store.getState().entries, entry];
    newEntries.add(entry);
    store.setState({ entries });
    const action = entry.kind === 'report' ? 'author' : entry.voteKind;
    activity.getState().recordAction(entry.reportId, action);
    try {
      await persistedEntries.save(entries);
      return true;
    } catch (error) {
      logError('Saving the outbox', error);
      removeEntry(entry.reportId);
      activity.getState().removeAction(entry.reportId);
      return false;
    }
  }

  async function submitReport(reportId: string, content: ReportContent): Promise<SubmitResult> {
    if (activity.getState().getAction(reportId) !== null) {
      return isQueued(reportId) ? 'queued' : 'sent';
    }
    // Listening starts first, because a running flush can send the entry while it is being saved.
    const outcome = new Promise<DeliveryOutcome>((resolve) =>
      outcomeListeners.set(reportId, resolve),
    );
    try {
      const fields = createEntryFields(reportId);
      if (
        !(await enqueueEntry({ ...fields, kind: 'report', content: roundReportPoint(content) }))
      ) {
        return 'notSaved';
      }
      usage.getState().track({ name: 'reportSubmitted', type: content.type });
      flushInBackground();
      const waitMs = feed.getState().status === 'offline' ? 0 : RESPONSE_WAIT_MS;
      return await withTimeout(outcome, waitMs).catch(() => 'queued' as const);
    } finally {
      outcomeListeners.delete(reportId);
    }
  }

  async function submitVote(reportId: string, voteKind: VoteKind): Promise<void> {
    if (activity.getState().getAction(reportId) !== null) {
      return;
    }
    if (await enqueueEntry({ ...createEntryFields(reportId), kind: 'vote', voteKind })) {
      usage.getState().track({ name: 'voteSubmitted', kind: voteKind });
      flushInBackground();
    } else {
      toasts.getState().showToast({ messageKey: 'report.refusals.notSaved', tone: 'error' });
    }
  }

  function withdrawQueuedReport(reportId: string): void {
    activity.getState().recordAction(reportId, 'withdraw');
    removeEntry(reportId);
    usage.getState().track({ name: 'reportWithdrawn' });
  }

  function completeEntry(entry: OutboxEntry, outcome: DeliveryOutcome): void {
    // A sign-out, a withdrawal or the feed can have removed the entry during its attempt.
    if (!isQueued(entry.reportId)) {
      return;
    }
    removeEntry(entry.reportId);
    trackOutcome(usage, entry, { outcome, isDelayed: !newEntries.has(entry) });
    if (outcome === 'ownReport') {
      activity.getState().recordAction(entry.reportId, 'author');
    } else if (outcome !== 'sent') {
      activity.getState().removeAction(entry.reportId);
    }

    const listener = outcomeListeners.get(entry.reportId);
    if (listener !== undefined) {
      listener(outcome);
    } else if (outcome !== 'sent') {
      const messageKey = getRefusalMessageKey(entry.kind, outcome);
      toasts.getState().showToast({ messageKey, tone: 'error', isPersistent: true });
    }
  }

  /** The feed can list a report whose acknowledgment is late or lost. */
  function completeListedReports(): void {
    const { serverReports } = feed.getState();
    for (const entry of store.getState().entries) {
      if (entry.kind === 'report' && serverReports.some(({ id }) => id === entry.reportId)) {
        completeEntry(entry, 'sent');
      }
    }
  }

  async function flushEntries(): Promise<void> {
    for (let [entry] = store.getState().entries; entry; [entry] = store.getState().entries) {
      const outcome = await deliverEntry(context, { ...sources, isQueued }, entry);
      if (isDisposed) {
        return;
      }
      if (outcome === null) {
        store.getState().entries.forEach((queuedEntry) => newEntries.delete(queuedEntry));
        retryTimer.schedule();
        return;
      }
      retryTimer.reset();
      completeEntry(entry, outcome);
    }
  }

  function flushInBackground(): void {
    if (!isFlushing) {
      isFlushing = true;
      void flushEntries().finally(() => (isFlushing = false));
    }
  }

  completeListedReports();
  runForEachUser(session, ({ uid }) => {
    const { entries } = store.getState();
    if (entries.some((entry) => entry.uid === null)) {
      replaceEntries(entries.map((entry) => (entry.uid === null ? { ...entry, uid } : entry)));
    }
    flushInBackground();
    return undefined;
  });
  subscribeToSignOut(session, () => {
    store.getState().entries.forEach((entry) => completeEntry(entry, 'accountChanged'));
  });
  subscribeToResume(connectivity, flushInBackground);
  clock.subscribe(flushInBackground);
  feed.subscribe(completeListedReports);
  feed.subscribe(flushInBackground);
  context.addDataEraser(() => replaceEntries([]));
  context.addCleanup(() => {
    isDisposed = true;
    retryTimer.reset();
  });
  return store;
}
