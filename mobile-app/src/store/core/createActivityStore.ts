import {
  MAX_LIFETIME_MINUTES,
  MAX_QUEUE_AGE_MINUTES,
  MINUTE_MS,
  VOTE_KINDS,
} from '@gleisfunk/domain';
import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '../../ports';
import { createPersistedValue } from '../../services/createPersistedValue';
import {
  requestReportWithdrawal,
  subscribeToOwnReportIds,
  subscribeToOwnVotes,
} from '../../services/firebase/riderActivity';
import type { SessionUser } from '../../services/firebase/session';
import type { StoreContext } from '../StoreContext';
import type { UsageStore } from '../usage/createUsageStore';
import type { ClockStore } from './createClockStore';
import { runForEachUser, subscribeToSignOut, type SessionStore } from './createSessionStore';

/** No report is active for longer than this after an action on it. */
const RETENTION_MS = (MAX_LIFETIME_MINUTES + MAX_QUEUE_AGE_MINUTES) * MINUTE_MS;

const RIDER_ACTIONS = ['author', 'withdraw', ...VOTE_KINDS] as const;

/** What the rider did with a report. The rules allow one of these per report. */
export type RiderAction = (typeof RIDER_ACTIONS)[number];

const activitySchema = z.object({
  uid: z.nullable(z.string()),
  actionsByReportId: z.record(
    z.string(),
    z.object({ action: z.enum(RIDER_ACTIONS), recordedAt: z.number() }),
  ),
});
type Activity = z.infer<typeof activitySchema>;

interface ActivityState extends Activity {
  /** Includes actions that are still in the outbox. */
  getAction(reportId: string): RiderAction | null;
  recordAction(reportId: string, action: RiderAction): void;
  removeAction(reportId: string): void;
  /** Rejects if the server cannot be reached or refuses. */
  withdrawReport(reportId: string): Promise<void>;
}

export type ActivityStore = StoreApi<ActivityState>;

interface ActivitySources {
  clock: ClockStore;
  session: SessionStore;
  usage: UsageStore;
}

const EMPTY_ACTIVITY: Activity = { uid: null, actionsByReportId: {} };

/** Remembers the rider's own reports and votes, since a report document names no author. */
export async function createActivityStore(
  context: StoreContext,
  { clock, session, usage }: ActivitySources,
): Promise<ActivityStore> {
  const { firestore, functions } = context.firebase;
  const persistedActivity = createPersistedValue(context.storage, {
    key: 'activity',
    version: 1,
    schema: activitySchema,
  });
  const initialActivity = (await persistedActivity.load()) ?? EMPTY_ACTIVITY;

  const store = createStore<ActivityState>((set, get) => ({
    ...initialActivity,
    getAction: (reportId) => get().actionsByReportId[reportId]?.action ?? null,
    recordAction(reportId, action) {
      const record = { action, recordedAt: clock.getState().getNow() };
      set({ actionsByReportId: { ...get().actionsByReportId, [reportId]: record } });
    },
    removeAction(reportId) {
      const actionsByReportId = { ...get().actionsByReportId };
      delete actionsByReportId[reportId];
      set({ actionsByReportId });
    },
    async withdrawReport(reportId) {
      await requestReportWithdrawal(functions, reportId);
      get().recordAction(reportId, 'withdraw');
      usage.getState().track({ name: 'reportWithdrawn' });
    },
  }));

  function recordRemoteAction(reportId: string, action: RiderAction): void {
    if (store.getState().getAction(reportId) === null) {
      store.getState().recordAction(reportId, action);
    }
  }

  function attachToUser({ uid, isRegistered }: SessionUser): Unsubscribe | undefined {
    const previousUid = store.getState().uid;
    const isAnotherRider = previousUid !== null && previousUid !== uid;
    store.setState(isAnotherRider ? { ...EMPTY_ACTIVITY, uid } : { uid });
    if (!isRegistered) {
      return undefined;
    }

    // Only a registered rider can act from another device.
    const createdAfter = clock.getState().getNow() - RETENTION_MS;
    const unsubscribeFromReports = subscribeToOwnReportIds(firestore, uid, (reportIds) => {
      reportIds.forEach((reportId) => recordRemoteAction(reportId, 'author'));
    });
    const unsubscribeFromVotes = subscribeToOwnVotes(firestore, { uid, createdAfter }, (votes) => {
      votes.forEach(({ reportId, kind }) => recordRemoteAction(reportId, kind));
    });
    return () => {
      unsubscribeFromReports();
      unsubscribeFromVotes();
    };
  }

  store.subscribe((state) => persistedActivity.saveInBackground(activitySchema.parse(state)));
  context.addCleanup(runForEachUser(session, attachToUser));
  subscribeToSignOut(session, () => store.setState(EMPTY_ACTIVITY));
  clock.subscribe(({ now }) => {
    for (const [reportId, { recordedAt }] of Object.entries(store.getState().actionsByReportId)) {
      if (now - recordedAt > RETENTION_MS) {
        store.getState().removeAction(reportId);
      }
    }
  });
  return store;
}
