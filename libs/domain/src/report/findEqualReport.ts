import type { LocatedReport } from './location';
import type { ReportContent } from './report';

type ReportSubject = Omit<ReportContent, 'delayMin' | 'comment'> &
  Pick<LocatedReport, 'resolvedStationId'>;

/**
 * Returns a report of the same type, location and line as `draft`. An unspecified direction equals
 * any direction.
 */
export function findEqualReport<T extends ReportSubject>(
  draft: ReportSubject,
  reports: readonly T[],
): T | undefined {
  return reports.find(
    (report) =>
      report.type === draft.type &&
      report.lineId === draft.lineId &&
      hasEqualLocation(report, draft) &&
      (report.direction === draft.direction ||
        report.direction === null ||
        draft.direction === null),
  );
}

function hasEqualLocation(a: ReportSubject, b: ReportSubject): boolean {
  return a.resolvedStationId === null
    ? b.resolvedStationId === null && a.pointLat === b.pointLat && a.pointLon === b.pointLon
    : a.resolvedStationId === b.resolvedStationId;
}
