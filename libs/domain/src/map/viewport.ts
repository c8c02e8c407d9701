import {
  getMetersPerDegreeLongitude,
  METERS_PER_DEGREE_LATITUDE,
  type Bounds,
  type Coordinates,
} from '@gleisfunk/timetable';

/** The visible area of a map, and its size on the screen in points. */
export interface Viewport {
  bounds: Bounds;
  width: number;
  height: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

export function getCenter({ south, west, north, east }: Bounds): Coordinates {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function getMetersPerPoint({ bounds, width }: Viewport): number {
  return ((bounds.east - bounds.west) * getMetersPerDegreeLongitude(getCenter(bounds).lat)) / width;
}

/** Returns the bounds of `points` plus a margin on each side. `points` must not be empty. */
export function getEnclosingBounds(points: readonly Coordinates[], marginMeters: number): Bounds {
  const lats = points.map(({ lat }) => lat);
  const lons = points.map(({ lon }) => lon);
  const latMargin = marginMeters / METERS_PER_DEGREE_LATITUDE;
  const lonMargin = marginMeters / getMetersPerDegreeLongitude(Math.min(...lats));
  return {
    south: Math.min(...lats) - latMargin,
    west: Math.min(...lons) - lonMargin,
    north: Math.max(...lats) + latMargin,
    east: Math.max(...lons) + lonMargin,
  };
}

/** Returns the viewport's bounds, extended by `margin` points on each side. */
export function getPaddedBounds({ bounds, width, height }: Viewport, margin: number): Bounds {
  const latMargin = ((bounds.north - bounds.south) * margin) / height;
  const lonMargin = ((bounds.east - bounds.west) * margin) / width;
  return {
    south: bounds.south - latMargin,
    west: bounds.west - lonMargin,
    north: bounds.north + latMargin,
    east: bounds.east + lonMargin,
  };
}

/** Is linear in latitude, which differs from the map's projection by under 1% across a city. */
export function projectPosition(
  { lat, lon }: Coordinates,
  { bounds, width, height }: Viewport,
): ScreenPoint {
  return {
    x: ((lon - bounds.west) / (bounds.east - bounds.west)) * width,
    y: ((bounds.north - lat) / (bounds.north - bounds.south)) * height,
  };
}
