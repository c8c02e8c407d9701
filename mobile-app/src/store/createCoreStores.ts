import { createActivityStore, type ActivityStore } from './core/createActivityStore';
import { createClockStore, type ClockStore } from './core/createClockStore';
import { createConnectivityStore, type ConnectivityStore } from './core/createConnectivityStore';
import { createFeedStore, type FeedStore } from './core/createFeedStore';
import { createProfileStore, type ProfileStore } from './core/createProfileStore';
import { createReportsStore, type ReportsStore } from './core/createReportsStore';
import { createSessionStore, type SessionStore } from './core/createSessionStore';
import { createSettingsStore, type SettingsStore } from './core/createSettingsStore';
import { createToastStore, type ToastStore } from './core/createToastStore';
import { createOutboxStore, type OutboxStore } from './outbox/createOutboxStore';
import { watchWithdrawals } from './outbox/watchWithdrawals';
import type { StoreContext } from './StoreContext';
import { createTimetableStore, type TimetableStore } from './timetable/createTimetableStore';
import { createUsageStore, type UsageStore } from './usage/createUsageStore';

/** The device and the rider's identity. These stores count no usage events. */
export interface BaseStores {
  clock: ClockStore;
  connectivity: ConnectivityStore;
  profile: ProfileStore;
  session: SessionStore;
  settings: SettingsStore;
  toasts: ToastStore;
}

/** The stores that every feature builds on. */
export interface CoreStores extends BaseStores {
  activity: ActivityStore;
  feed: FeedStore;
  outbox: OutboxStore;
  reports: ReportsStore;
  timetable: TimetableStore;
  usage: UsageStore;
}

async function createBaseStores(context: StoreContext): Promise<BaseStores> {
  const connectivity = createConnectivityStore(context);
  const session = createSessionStore(context, connectivity);
  const clock = await createClockStore(context, connectivity);
  const settings = await createSettingsStore(context);
  const profile = await createProfileStore(context, { connectivity, session, settings });
  return { clock, connectivity, profile, session, settings, toasts: createToastStore() };
}

export async function createCoreStores(context: StoreContext): Promise<CoreStores> {
  const base = await createBaseStores(context);
  const feed = await createFeedStore(context, base);
  const timetable = await createTimetableStore(context, base);
  const usage = await createUsageStore(context, { ...base, timetable });
  const activity = await createActivityStore(context, { ...base, usage });
  const reports = createReportsStore(context, { ...base, activity, feed, timetable });
  const outbox = await createOutboxStore(context, { ...base, activity, feed, usage });
  watchWithdrawals(context, { ...base, activity, feed });
  return { ...base, activity, feed, outbox, reports, timetable, usage };
}
