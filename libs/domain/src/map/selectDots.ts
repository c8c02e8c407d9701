import { isInBounds, type Bounds, type Station } from '@gleisfunk/timetable';

import { MAX_MARKER_COUNT, type DotSymbol, type SelectedMarker } from './marker';
import { getStationGroupId } from './reportGroups';
import { projectPosition, type Viewport } from './viewport';

const MIN_DOT_DISTANCE = 16;

/** Takes `stations` within `bounds` in their order, and skips one that is too close to a dot. */
export function selectDots(
  stations: readonly Station[],
  bounds: Bounds,
  viewport: Viewport,
  getSymbol: (station: Station) => DotSymbol,
): SelectedMarker[] {
  const dots: SelectedMarker[] = [];
  for (const station of stations) {
    if (dots.length === MAX_MARKER_COUNT) {
      break;
    }
    if (!isInBounds(station, bounds)) {
      continue;
    }
    const point = projectPosition(station, viewport);
    const isTooClose = dots.some(
      ({ point: { x, y } }) => (x - point.x) ** 2 + (y - point.y) ** 2 < MIN_DOT_DISTANCE ** 2,
    );
    if (!isTooClose) {
      const id = getStationGroupId(station.id);
      dots.push({ id, symbol: getSymbol(station), position: station, point, station, reports: [] });
    }
  }
  return dots;
}
