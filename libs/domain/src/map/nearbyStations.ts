import type { Coordinates, NearbyStation, TimetableIndex } from '@gleisfunk/timetable';

const MAX_NETWORK_DISTANCE_METERS = 5000;
const NEAREST_STATION_COUNT = 4;

/** Nearest first. Empty if `point` is outside the network. */
export function findNearestStations(point: Coordinates, index: TimetableIndex): NearbyStation[] {
  return index
    .findNearbyStations(point, MAX_NETWORK_DISTANCE_METERS)
    .slice(0, NEAREST_STATION_COUNT);
}

export function isNearNetwork(point: Coordinates, index: TimetableIndex): boolean {
  return findNearestStations(point, index).length > 0;
}
