import { isReportActive, locateReport, type LocatedReport, type Report } from '@gleisfunk/domain';
import { getOrCreateValue } from '@gleisfunk/timetable';
import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { fetchReport } from '../../services/firebase/reportFeed';
import type { StoreContext } from '../StoreContext';
import type { TimetableStore } from '../timetable/createTimetableStore';
import type { ActivityStore } from './createActivityStore';
import type { ClockStore } from './createClockStore';
import type { FeedStore } from './createFeedStore';

interface ReportsState {
  /**
   * The active reports that the rider has neither flagged nor withdrawn, in no defined order. An
   * unchanged report keeps its object identity, and so does an unchanged list.
   */
  reports: LocatedReport[];
  /** Reads a report that is not in `reports`. Resolves to `null` if it is hidden or deleted. */
  fetchUnlistedReport(reportId: string): Promise<LocatedReport | null>;
}

export type ReportsStore = StoreApi<ReportsState>;

interface ReportsSources {
  activity: ActivityStore;
  clock: ClockStore;
  feed: FeedStore;
  timetable: TimetableStore;
}

export function createReportsStore(
  context: StoreContext,
  { activity, clock, feed, timetable }: ReportsSources,
): ReportsStore {
  const store = createStore<ReportsState>(() => ({
    reports: [],
    async fetchUnlistedReport(reportId) {
      const report = await fetchReport(context.firebase.firestore, reportId);
      return report && getLocatedReport(report);
    },
  }));
  let locatedReports = new WeakMap<Report, LocatedReport>();
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  function getLocatedReport(report: Report): LocatedReport {
    return getOrCreateValue(locatedReports, report, () =>
      locateReport(report, timetable.getState().index),
    );
  }

  function isDismissed(report: Report): boolean {
    const action = activity.getState().getAction(report.id);
    return action === 'flag' || action === 'withdraw';
  }

  function updateReports(): void {
    const now = clock.getState().getNow();
    const reports = feed
      .getState()
      .serverReports.filter((report) => isReportActive(report, now) && !isDismissed(report))
      .map(getLocatedReport);

    clearTimeout(expiryTimer);
    if (reports.length > 0) {
      const nextExpiresAt = Math.min(...reports.map((report) => report.expiresAt));
      expiryTimer = setTimeout(clock.getState().tick, nextExpiresAt - now);
    }
    if (!shallow(reports, store.getState().reports)) {
      store.setState({ reports });
    }
  }

  const unsubscribers = [
    feed.subscribe(updateReports),
    activity.subscribe(updateReports),
    clock.subscribe(updateReports),
    timetable.subscribe((state, previous) => {
      if (state.index !== previous.index) {
        locatedReports = new WeakMap();
        updateReports();
      }
    }),
  ];
  unsubscribers.forEach(context.addCleanup);
  context.addCleanup(() => clearTimeout(expiryTimer));
  updateReports();
  return store;
}
