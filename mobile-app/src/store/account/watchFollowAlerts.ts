import {
  RELEVANCE,
  getCityTime,
  isFollowAlertAllowed,
  isReportActive,
  rankReports,
  type LocatedReport,
} from '@gleisfunk/domain';

import { formatReportHeadline, formatReportLocation } from '../../i18n/formatReport';
import type { PushMessage } from '../../ports';
import { runInBackground } from '../../services/logError';
import { createAlertTexts, type ReportAlert } from '../alerts/alert';
import { runForEachUser, subscribeToSignOut } from '../core/createSessionStore';
import type { CoreStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';
import type { TripStores } from '../trip/createTripStores';
import type { FollowsStore } from './createFollowsStore';
import { isReportForTarget } from './savedItems';

/** A report that the rider posted on another device can arrive just before its owner record. */
const EVALUATION_DELAY_MS = 250;

/** Raises an in-app alert for each report that is newer than a follow of its line or station. */
export function watchFollowAlerts(
  context: StoreContext,
  stores: CoreStores & TripStores & { follows: FollowsStore },
): void {
  const { activity, alerts, clock, connectivity, follows, profile, reports, session } = stores;
  let evaluationTimer: ReturnType<typeof setTimeout> | undefined;

  function isUnseenFollowedReport(report: LocatedReport): boolean {
    return (
      alerts.getState().canRaiseAlert('follow', report.id) &&
      activity.getState().getAction(report.id) === null &&
      follows
        .getState()
        .follows.some(
          (follow) => follow.createdAt <= report.createdAt && isReportForTarget(report, follow),
        )
    );
  }

  function createAlert(report: LocatedReport): ReportAlert {
    const { index } = stores.timetable.getState();
    return {
      reportId: report.id,
      reportType: report.type,
      texts: createAlertTexts((t) => ({
        title: formatReportHeadline(report, 'station', index, t),
        body: formatReportLocation(report, index, t),
      })),
    };
  }

  function raiseDueAlerts(candidates: readonly LocatedReport[]): void {
    const followedReports = candidates.filter(isUnseenFollowedReport);
    if (followedReports.length === 0) {
      return;
    }
    const now = clock.getState().getNow();
    const { timeZone } = stores.timetable.getState().index.timetable.metadata;
    const { hour } = getCityTime(now, timeZone);
    const { followAlerts } = profile.getState().profile;
    const dueReports = followedReports.filter(
      (report) =>
        isReportActive(report, now) && isFollowAlertAllowed(followAlerts, report.type, hour),
    );
    const rankedReports = rankReports(dueReports, () => RELEVANCE.followed, now);
    alerts.getState().raiseAlerts('follow', rankedReports.map(createAlert));
  }

  /** In the background nobody sees a banner, so the alert waits for the foreground. */
  function scheduleEvaluation(): void {
    evaluationTimer ??= setTimeout(() => {
      evaluationTimer = undefined;
      if (connectivity.getState().isForeground) {
        raiseDueAlerts(reports.getState().reports);
      }
    }, EVALUATION_DELAY_MS);
  }

  /** Records the alert in the background too, so the pushed report raises no banner on resume. */
  async function handlePushMessage({ reportId }: PushMessage): Promise<void> {
    const report = await reports.getState().fetchUnlistedReport(reportId);
    if (report !== null) {
      raiseDueAlerts([report]);
    }
  }

  /** The alerts reveal what the account follows. */
  function removeFollowAlerts(): undefined {
    alerts.getState().removeAlerts('follow');
  }

  const unsubscribers = [
    reports.subscribe(scheduleEvaluation),
    follows.subscribe(scheduleEvaluation),
    connectivity.subscribe(scheduleEvaluation),
    context.pushGateway.onMessage((message) => {
      runInBackground('Handling a push message', handlePushMessage(message));
    }),
    subscribeToSignOut(session, removeFollowAlerts),
    // A session can also end while the app is closed.
    runForEachUser(session, ({ isRegistered }) =>
      isRegistered ? undefined : removeFollowAlerts(),
    ),
  ];
  unsubscribers.forEach(context.addCleanup);
  context.addCleanup(() => clearTimeout(evaluationTimer));
}
