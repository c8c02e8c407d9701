import {
  RELEVANCE,
  isNewOrNewlyConfirmed,
  rankReports,
  type LocatedReport,
  type Trip,
} from '@gleisfunk/domain';
import { getMapValue } from '@gleisfunk/timetable';

import { formatMatchLocation, formatMatchTitle } from '../../i18n/formatTripMatch';
import { createAlertTexts, type ReportAlert } from '../alerts/alert';
import type { CoreStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';
import type { TripStores } from './createTripStores';

/** Raises an alert for each new or newly confirmed report that matches the trip. */
export function watchTripAlerts(context: StoreContext, stores: CoreStores & TripStores): void {
  const { activity, alerts, clock, reports, timetable, tripPreferences } = stores;

  function shouldAlert(report: LocatedReport, trip: Trip): boolean {
    // A confirmation by others alerts only a rider who has not acted on the report or denied it.
    const action = activity.getState().getAction(report.id);
    return (
      stores.trip.getState().matchesByReportId.has(report.id) &&
      isNewOrNewlyConfirmed(report, trip) &&
      (action === null || action === 'deny') &&
      !tripPreferences.getState().mutedReportTypes.includes(report.type) &&
      alerts.getState().canRaiseAlert('trip', report.id)
    );
  }

  function createAlert(report: LocatedReport, trip: Trip): ReportAlert {
    const match = getMapValue(stores.trip.getState().matchesByReportId, report.id);
    const subject = { report, match, trip, timetable: timetable.getState().index };
    return {
      reportId: report.id,
      reportType: report.type,
      texts: createAlertTexts((t) => ({
        title: formatMatchTitle(subject, t),
        body: formatMatchLocation(subject, t),
      })),
    };
  }

  function raiseDueAlerts(): void {
    const { trip, countAlertedReports } = stores.trip.getState();
    if (trip === null) {
      return;
    }
    const dueReports = reports.getState().reports.filter((report) => shouldAlert(report, trip));
    if (dueReports.length > 0) {
      const rankedReports = rankReports(
        dueReports,
        () => RELEVANCE.trip,
        clock.getState().getNow(),
      );
      const dueAlerts = rankedReports.map((report) => createAlert(report, trip));
      alerts.getState().raiseAlerts('trip', dueAlerts);
      countAlertedReports(dueAlerts.length);
    }
  }

  context.addCleanup(reports.subscribe(raiseDueAlerts));
  context.addCleanup(stores.trip.subscribe(raiseDueAlerts));
}
