import {
  getElement,
  groupByKey,
  type Coordinates,
  type Station,
  type TimetableIndex,
} from '@gleisfunk/timetable';

import { getReportPoint, type LocatedReport } from '../report';

/** The reports of one station, or of one map point that is near no station. */
export interface ReportGroup {
  id: string;
  station: Station | null;
  /** `null` for a station that the timetable does not contain. */
  position: Coordinates | null;
  reports: LocatedReport[];
}

export function getStationGroupId(stationId: string): string {
  return `station:${stationId}`;
}

export function getReportGroupId({ resolvedStationId, pointLat, pointLon }: LocatedReport): string {
  return resolvedStationId === null
    ? `point:${pointLat},${pointLon}`
    : getStationGroupId(resolvedStationId);
}

/** Keeps the order of `reports`, so ranked reports give groups ranked by their best report. */
export function groupReportsByLocation(
  reports: readonly LocatedReport[],
  index: TimetableIndex,
): ReportGroup[] {
  return [...groupByKey(reports, getReportGroupId)].map(([id, groupReports]) => {
    const report = getElement(groupReports, 0);
    const { resolvedStationId } = report;
    const station = (resolvedStationId !== null && index.getStation(resolvedStationId)) || null;
    return { id, station, position: station ?? getReportPoint(report), reports: groupReports };
  });
}
