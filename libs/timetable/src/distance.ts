import type { Coordinates } from './model';

export const METERS_PER_DEGREE_LATITUDE = 111_195;

export function getMetersPerDegreeLongitude(lat: number): number {
  return METERS_PER_DEGREE_LATITUDE * Math.cos((lat * Math.PI) / 180);
}

/** Uses the equirectangular approximation, which is accurate at the scale of a city. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const northMeters = (to.lat - from.lat) * METERS_PER_DEGREE_LATITUDE;
  const eastMeters = (to.lon - from.lon) * getMetersPerDegreeLongitude((from.lat + to.lat) / 2);
  return Math.sqrt(northMeters ** 2 + eastMeters ** 2);
}

export interface OffsetMeters {
  east: number;
  north: number;
}

/** Returns the vector from `from` to `to`, on a plane that touches the earth at `from`. */
export function getOffsetMeters(from: Coordinates, to: Coordinates): OffsetMeters {
  return {
    east: (to.lon - from.lon) * getMetersPerDegreeLongitude(from.lat),
    north: (to.lat - from.lat) * METERS_PER_DEGREE_LATITUDE,
  };
}
