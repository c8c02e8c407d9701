import type { Coordinates, NearbyStation, TimetableIndex } from '@gleisfunk/timetable';

import { getRailLines } from '../map/railLines';
import type { Report, ReportContent } from './report';

const POINT_ROUNDING_FACTOR = 1000;
export const MAX_STATION_DISTANCE_METERS = 300;
/** Half the length of a rail platform. A rail station extends this far from its position. */
const RAIL_STATION_RADIUS_METERS = 75;

export type ReportLocationFields = Pick<ReportContent, 'stationId' | 'pointLat' | 'pointLon'>;

/** A report with the station that it counts for, as returned by `resolveStationId`. */
export interface LocatedReport extends Report {
  resolvedStationId: string | null;
}

/** Rounds to 3 decimals, about 100 m. */
export function roundPoint(point: Coordinates): Coordinates {
  return {
    lat: Math.round(point.lat * POINT_ROUNDING_FACTOR) / POINT_ROUNDING_FACTOR,
    lon: Math.round(point.lon * POINT_ROUNDING_FACTOR) / POINT_ROUNDING_FACTOR,
  };
}

export function roundReportPoint(content: ReportContent): ReportContent {
  const point = getReportPoint(content);
  if (point === null) {
    return content;
  }
  const { lat, lon } = roundPoint(point);
  return { ...content, pointLat: lat, pointLon: lon };
}

export function getReportPoint({ pointLat, pointLon }: ReportLocationFields): Coordinates | null {
  return pointLat === null || pointLon === null ? null : { lat: pointLat, lon: pointLon };
}

/**
 * Returns the tagged station, or for a map point the nearest station within 300 m. A station of
 * `location.lineId` takes precedence over nearer ones.
 */
export function resolveStationId(
  location: ReportLocationFields & Pick<ReportContent, 'lineId'>,
  index: TimetableIndex,
): string | null {
  const point = getReportPoint(location);
  if (point === null) {
    return location.stationId;
  }
  const getEdgeDistance = ({ station, distanceMeters }: NearbyStation): number =>
    distanceMeters - (getRailLines(station, index).length > 0 ? RAIL_STATION_RADIUS_METERS : 0);
  const stations = index
    .findNearbyStations(point, MAX_STATION_DISTANCE_METERS)
    .sort((first, second) => getEdgeDistance(first) - getEdgeDistance(second))
    .map(({ station }) => station);
  const lineStation = stations.find(({ lineIds }) => lineIds.some((id) => id === location.lineId));
  return (lineStation ?? stations[0])?.id ?? null;
}

export function locateReport(report: Report, index: TimetableIndex): LocatedReport {
  return { ...report, resolvedStationId: resolveStationId(report, index) };
}
