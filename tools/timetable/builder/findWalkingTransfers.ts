import { createSpatialIndex, getDistanceMeters } from '@gleisfunk/timetable';

import type { DraftStation } from './groupStations';

const MAX_WALKING_DISTANCE_METERS = 400;

/** Feeds also declare connections between distant stops, which are not a walk. */
const MAX_DECLARED_DISTANCE_METERS = 800;

/** Returns each pair of station ids once: those within walking distance, and declared ones. */
export function findWalkingTransfers(
  stations: DraftStation[],
  declaredTransfers: [DraftStation, DraftStation][],
): [string, string][] {
  const spatialIndex = createSpatialIndex(stations);
  const nearbyPairs = stations.flatMap((station) =>
    spatialIndex
      .findNearby(station, MAX_WALKING_DISTANCE_METERS)
      .map(({ item }) => [station, item] as const),
  );
  const declaredPairs = declaredTransfers.filter(
    ([from, to]) => getDistanceMeters(from, to) <= MAX_DECLARED_DISTANCE_METERS,
  );

  const pairsByKey = new Map<string, [string, string]>();
  for (const [from, to] of [...nearbyPairs, ...declaredPairs]) {
    if (from !== to) {
      const pair: [string, string] = from.id < to.id ? [from.id, to.id] : [to.id, from.id];
      pairsByKey.set(pair.join(' '), pair);
    }
  }
  return [...pairsByKey.values()];
}
