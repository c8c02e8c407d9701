import KDBush from 'kdbush';

import { getElement } from './collections';
import {
  getDistanceMeters,
  getMetersPerDegreeLongitude,
  METERS_PER_DEGREE_LATITUDE,
} from './distance';
import type { Bounds, Coordinates } from './model';

export interface SpatialIndex<Item> {
  /** Nearest first. */
  findNearby(
    point: Coordinates,
    maxDistanceMeters: number,
  ): { item: Item; distanceMeters: number }[];
}

export function isInBounds({ lat, lon }: Coordinates, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

export function createSpatialIndex<Item extends Coordinates>(items: Item[]): SpatialIndex<Item> {
  const tree = new KDBush(items.length);
  for (const { lon, lat } of items) {
    tree.add(lon, lat);
  }
  tree.finish();

  function findInBounds({ west, south, east, north }: Bounds): Item[] {
    return tree.range(west, south, east, north).map((index) => getElement(items, index));
  }

  return {
    findNearby(point, maxDistanceMeters) {
      const latRadius = maxDistanceMeters / METERS_PER_DEGREE_LATITUDE;
      const lonRadius = maxDistanceMeters / getMetersPerDegreeLongitude(point.lat);
      return findInBounds({
        south: point.lat - latRadius,
        west: point.lon - lonRadius,
        north: point.lat + latRadius,
        east: point.lon + lonRadius,
      })
        .map((item) => ({ item, distanceMeters: getDistanceMeters(point, item) }))
        .filter(({ distanceMeters }) => distanceMeters <= maxDistanceMeters)
        .sort((first, second) => first.distanceMeters - second.distanceMeters);
    },
  };
}
