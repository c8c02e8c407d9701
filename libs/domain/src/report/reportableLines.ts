import type { Line, TimetableIndex } from '@gleisfunk/timetable';

import { getReportPoint, resolveStationId, type ReportLocationFields } from './location';

/** Covers half the distance between two rail stations, for a report from between them. */
const LINE_SEARCH_RADIUS_METERS = 1000;

/** Returns the lines of the station, or for a point away from stations those of the nearby ones. */
export function getReportableLines(location: ReportLocationFields, index: TimetableIndex): Line[] {
  const stationId = resolveStationId(location, index);
  if (stationId !== null) {
    return index.getStationLines(stationId);
  }
  const point = getReportPoint(location);
  const nearby = point === null ? [] : index.findNearbyStations(point, LINE_SEARCH_RADIUS_METERS);
  const lineIds = new Set(nearby.flatMap(({ station }) => station.lineIds));
  return index.timetable.lines.filter((line) => lineIds.has(line.id));
}

/** Returns the directions of `lineId` that serve `stationId`, or all of them if none does. */
export function getReportableDirections(
  lineId: string,
  stationId: string | null,
  index: TimetableIndex,
): string[] {
  const sequences = index.getStopSequences(lineId);
  const serving = sequences.filter(({ stationIds }) => stationIds.some((id) => id === stationId));
  return (serving.length > 0 ? serving : sequences).map((sequence) => sequence.direction);
}
