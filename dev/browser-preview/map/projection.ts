import type { Bounds, Coordinates } from '@gleisfunk/timetable';
import { zoomIdentity, type ZoomTransform } from 'd3-zoom';

/** Planar units per radian, so a unit is a meter at the equator. */
const EARTH_RADIUS_METERS = 6_378_137;
const RADIANS_PER_DEGREE = Math.PI / 180;

export type Point = [x: number, y: number];

export interface Size {
  width: number;
  height: number;
}

/** Web Mercator, with y increasing southward. */
export function projectCoordinates({ lat, lon }: Coordinates): Point {
  const y = -Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return [lon * RADIANS_PER_DEGREE * EARTH_RADIUS_METERS, y * EARTH_RADIUS_METERS];
}

function unprojectPoint([x, y]: Point): Coordinates {
  return {
    lat: Math.atan(Math.sinh(-y / EARTH_RADIUS_METERS)) / RADIANS_PER_DEGREE,
    lon: x / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE,
  };
}

/** Returns the largest transform that shows all of `bounds`, centered in `size`. */
export function getFittingTransform(bounds: Bounds, size: Size): ZoomTransform {
  const [left, top] = projectCoordinates({ lat: bounds.north, lon: bounds.west });
  const [right, bottom] = projectCoordinates({ lat: bounds.south, lon: bounds.east });
  return zoomIdentity
    .translate(size.width / 2, size.height / 2)
    .scale(Math.min(size.width / (right - left), size.height / (bottom - top)))
    .translate(-(left + right) / 2, -(top + bottom) / 2);
}

export function getVisibleBounds(transform: ZoomTransform, size: Size): Bounds {
  const northWest = unprojectPoint(transform.invert([0, 0]));
  const southEast = unprojectPoint(transform.invert([size.width, size.height]));
  return { north: northWest.lat, west: northWest.lon, south: southEast.lat, east: southEast.lon };
}
