import type { Line, TimetableIndex } from '@gleisfunk/timetable';

import { getSameRideDirections } from '../map/platforms';
import { getRailLines } from '../map/railLines';
import { getReportPoint, MAX_STATION_DISTANCE_METERS, type ReportLocationFields } from './location';

/** Covers half the distance between two rail stations, for a report from between them. */
const LINE_SEARCH_RADIUS_METERS = 1000;

/**
 * Returns the lines of the tagged station. For a map point, returns the lines of the stations that
 * it can count for, and those that can pass it between two stops.
 */
export function getReportableLines(location: ReportLocationFields, index: TimetableIndex): Line[] {
  const point = getReportPoint(location);
  if (point === null) {
    return location.stationId === null ? [] : index.getStationLines(location.stationId);
  }
  const nearby = index.findNearbyStations(point, LINE_SEARCH_RADIUS_METERS);
  const stops = nearby.filter(
    ({ distanceMeters }) => distanceMeters <= MAX_STATION_DISTANCE_METERS,
  );
  const lineIds = new Set([
    ...(stops.length > 0 ? stops : nearby).flatMap(({ station }) => station.lineIds),
    ...nearby.flatMap(({ station }) => getRailLines(station, index).map(({ id }) => id)),
  ]);
  return index.timetable.lines.filter((line) => lineIds.has(line.id));
}

/**
 * Returns the directions of `lineId` that serve `stationId`, or all of them if none does. Branches
 * that have merged there are listed once, as `preferredDirection` if that is one of them.
 */
export function getReportableDirections(
  lineId: string,
  stationId: string | null,
  index: TimetableIndex,
  preferredDirection?: string,
): string[] {
  const sequences = index.getStopSequences(lineId);
  const servingDirections = sequences.flatMap((sequence) => {
    const stopIndex = sequence.stationIds.findIndex((id) => id === stationId);
    const directions = stopIndex === -1 ? [] : getSameRideDirections(sequence, stopIndex, index);
    return directions.find((direction) => direction === preferredDirection) ?? directions[0] ?? [];
  });
  return servingDirections.length > 0
    ? [...new Set(servingDirections)]
    : sequences.map(({ direction }) => direction);
}
