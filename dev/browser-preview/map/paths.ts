import type { Coordinates, Mode, TimetableIndex } from '@gleisfunk/timetable';

import { projectCoordinates, type Point } from './projection';

const STREET_MODES: readonly Mode[] = ['bus', 'tram'];
/** Longer hops belong to express buses and would cut straight across the city. */
const MAX_STREET_SEGMENT_LENGTH = 2_200;

/** Subtracts `origin`, because SVG's single-precision numbers are too coarse for absolute points. */
function formatPoint([x, y]: Point, origin: Point): string {
  return `${(x - origin[0]).toFixed(1)} ${(y - origin[1]).toFixed(1)}`;
}

export function createLinePath(points: readonly Coordinates[], origin: Point): string {
  return `M${points.map((point) => formatPoint(projectCoordinates(point), origin)).join('L')}`;
}

/** The preview has no map tiles, so the hops of buses and trams stand in for the streets. */
export function createStreetPath(index: TimetableIndex, origin: Point): string {
  const segments = new Set<string>();
  const sequences = index.timetable.lines
    .filter((line) => STREET_MODES.includes(line.mode))
    .flatMap((line) => index.getStopSequences(line.id));

  for (const { stationIds } of sequences) {
    const points = stationIds.flatMap((id) => index.getStation(id) ?? []).map(projectCoordinates);
    points.forEach((start, stopIndex) => {
      const end = points[stopIndex + 1];
      if (end && Math.hypot(end[0] - start[0], end[1] - start[1]) <= MAX_STREET_SEGMENT_LENGTH) {
        // Sorted, so that both directions give the same segment.
        segments.add(`M${[formatPoint(start, origin), formatPoint(end, origin)].sort().join('L')}`);
      }
    });
  }
  return [...segments].join('');
}
