import type { LocatedReport, Report } from '../report';
import type { Trip } from './trip';

/** Marks `reports` as already listed, so that only a further confirmation makes them alert. */
export function markReportsAsListed(trip: Trip, reports: readonly Report[]): Trip {
  const entries = reports.map(({ id, confirmCount }) => [id, confirmCount] as const);
  return { ...trip, listedConfirmCounts: Object.fromEntries(entries) };
}

export function isNewOrNewlyConfirmed(report: Report, trip: Trip): boolean {
  const listedConfirmCount = trip.listedConfirmCounts[report.id];
  return listedConfirmCount === undefined || report.confirmCount > listedConfirmCount;
}

/** Whether to ask "Still true?" for `report` while the rider is at `stationId`. */
export function shouldAskAboutReport(
  report: LocatedReport,
  trip: Trip,
  stationId: string,
): boolean {
  return report.resolvedStationId === stationId && !trip.dismissedReportIds.includes(report.id);
}
