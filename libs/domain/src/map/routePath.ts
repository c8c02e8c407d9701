import {
  getElement,
  getMetersPerDegreeLongitude,
  getOffsetMeters,
  METERS_PER_DEGREE_LATITUDE,
  type Coordinates,
  type OffsetMeters,
  type TimetableIndex,
} from '@gleisfunk/timetable';

import type { Route } from './routeNetwork';
import { smoothPath } from './smoothPath';
import { getCenter, getEnclosingBounds } from './viewport';

interface RoutePathOptions {
  laneWidthMeters: number;
  /** Runs through the line's own platforms instead of the centers of the stations. */
  followsPlatforms: boolean;
}

function getPlatformCenter({ line }: Route, stationId: string, index: TimetableIndex): Coordinates {
  const platforms = index.getStopSequences(line.id).flatMap(({ stationIds, platformIds }) => {
    const platformId = platformIds[stationIds.indexOf(stationId)];
    return (platformId !== undefined && index.getPlatform(platformId)) || [];
  });
  return getCenter(getEnclosingBounds(platforms, 0));
}

/** Returns the unit vector to the left of the segment from `start` to `end`. */
function getLeftNormal(start: Coordinates, end: Coordinates): OffsetMeters {
  const { east, north } = getOffsetMeters(start, end);
  const length = Math.max(1, Math.hypot(east, north));
  return { east: -north / length, north: east / length };
}

/** Returns the curve of `route`, shifted into its lanes. */
export function getRoutePath(
  route: Route,
  index: TimetableIndex,
  { laneWidthMeters, followsPlatforms }: RoutePathOptions,
): Coordinates[] {
  const positions = route.stationIds.flatMap(
    (id) => (followsPlatforms ? getPlatformCenter(route, id, index) : index.getStation(id)) ?? [],
  );
  const shifts = route.laneOffsets.map((laneOffset, segmentIndex): OffsetMeters => {
    const start = getElement(positions, segmentIndex);
    const { east, north } = getLeftNormal(start, getElement(positions, segmentIndex + 1));
    const distanceMeters = laneOffset * laneWidthMeters;
    return { east: east * distanceMeters, north: north * distanceMeters };
  });

  return smoothPath(
    positions.map(({ lat, lon }, stopIndex) => {
      const before = getElement(shifts, Math.max(0, stopIndex - 1));
      const after = shifts[stopIndex] ?? before;
      return {
        lat: lat + (before.north + after.north) / 2 / METERS_PER_DEGREE_LATITUDE,
        lon: lon + (before.east + after.east) / 2 / getMetersPerDegreeLongitude(lat),
      };
    }),
  );
}
