import type { TimetableIndex } from '@gleisfunk/timetable';

import { getSameRideDirections } from '../map/platforms';
import type { LocatedReport } from './location';
import type { ReportContent } from './report';

type ReportSubject = Omit<ReportContent, 'delayMin' | 'comment'> &
  Pick<LocatedReport, 'resolvedStationId'>;

/**
 * Returns a report of the same type, location and line as `draft`. An unspecified direction equals
 * any direction, and branches that have merged at the station equal each other.
 */
export function findEqualReport<T extends ReportSubject>(
  draft: ReportSubject,
  reports: readonly T[],
  index: TimetableIndex,
): T | undefined {
  return reports.find(
    (report) =>
      report.type === draft.type &&
      report.lineId === draft.lineId &&
      hasEqualLocation(report, draft) &&
      hasEqualDirection(report, draft, index),
  );
}

function hasEqualDirection(a: ReportSubject, b: ReportSubject, index: TimetableIndex): boolean {
  if (
    a.lineId === null ||
    a.direction === null ||
    b.direction === null ||
    a.direction === b.direction
  ) {
    return true;
  }
  const sequence = index.getStopSequence(a.lineId, a.direction);
  const stopIndex = sequence?.stationIds.findIndex((id) => id === a.resolvedStationId) ?? -1;
  return (
    sequence !== undefined &&
    stopIndex !== -1 &&
    getSameRideDirections(sequence, stopIndex, index).includes(b.direction)
  );
}

function hasEqualLocation(a: ReportSubject, b: ReportSubject): boolean {
  return a.resolvedStationId === null
    ? b.resolvedStationId === null && a.pointLat === b.pointLat && a.pointLon === b.pointLon
    : a.resolvedStationId === b.resolvedStationId;
}
