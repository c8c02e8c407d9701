import { getEnclosingBounds } from '@gleisfunk/domain';
import { getDistanceMeters, type Bounds, type Coordinates } from '@gleisfunk/timetable';

const OVERVIEW_RADIUS_METERS = 3000;
const NEIGHBORHOOD_RADIUS_METERS = 600;
const MIN_CLUSTER_MARGIN_METERS = 120;

export function getOverviewBounds(center: Coordinates): Bounds {
  return getEnclosingBounds([center], OVERVIEW_RADIUS_METERS);
}

export function getNeighborhoodBounds(center: Coordinates): Bounds {
  return getEnclosingBounds([center], NEIGHBORHOOD_RADIUS_METERS);
}

/** Returns bounds in which the members of a cluster are apart and clear of the map's controls. */
export function getClusterBounds(positions: readonly Coordinates[]): Bounds {
  const { south, west, north, east } = getEnclosingBounds(positions, 0);
  const diagonalMeters = getDistanceMeters({ lat: south, lon: west }, { lat: north, lon: east });
  return getEnclosingBounds(positions, Math.max(MIN_CLUSTER_MARGIN_METERS, diagonalMeters / 2));
}
