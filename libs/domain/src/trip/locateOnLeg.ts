import {
  getOffsetMeters,
  type Coordinates,
  type Mode,
  type TimetableIndex,
} from '@gleisfunk/timetable';

import { findStopCoordinates, getStop, type TripLeg } from './leg';

/** A position this close to a stop, measured along the route, is at the stop. */
const STOP_RADIUS_METERS: Record<Mode, number> = {
  subway: 120,
  suburban: 150,
  regional: 200,
  tram: 60,
  bus: 60,
  ferry: 60,
};

/** The timetable has no track geometry: the corridor around a segment widens toward its middle. */
const CORRIDOR_BASE_METERS = 120;
const CORRIDOR_WIDENING = 0.5;
const MAX_CORRIDOR_METERS = 1000;

/**
 * A penalty for each stop away from the current one decides between the visits of a route that
 * passes a location twice. It grows with the fix's inaccuracy, so that noise cannot outweigh it.
 */
const MIN_STOP_PENALTY_METERS = 20;
const STOP_PENALTY_ACCURACY_FACTOR = 2;

export interface TripFix extends Coordinates {
  accuracyMeters: number;
}

export interface LegLocation {
  /** The last stop reached. */
  stopIndex: number;
  /** The part of the way to the next stop that is covered. It is 0 at a stop. */
  fraction: number;
}

interface Projection {
  lengthMeters: number;
  /** From the segment's start to its point that is nearest to the fix. */
  alongMeters: number;
  /** From that point to the fix. */
  offsetMeters: number;
}

function projectOntoSegment(point: Coordinates, start: Coordinates, end: Coordinates): Projection {
  const { east: segmentX, north: segmentY } = getOffsetMeters(start, end);
  const { east: pointX, north: pointY } = getOffsetMeters(start, point);
  const lengthMeters = Math.max(1, Math.hypot(segmentX, segmentY));
  const dotProduct = pointX * segmentX + pointY * segmentY;
  const fraction = Math.min(1, Math.max(0, dotProduct / lengthMeters ** 2));
  const offsetMeters = Math.hypot(pointX - fraction * segmentX, pointY - fraction * segmentY);
  return { lengthMeters, alongMeters: fraction * lengthMeters, offsetMeters };
}

function isInCorridor(projection: Projection, accuracyMeters: number): boolean {
  const { lengthMeters, alongMeters, offsetMeters } = projection;
  const stopDistanceMeters = Math.min(alongMeters, lengthMeters - alongMeters);
  const corridorMeters = CORRIDOR_BASE_METERS + CORRIDOR_WIDENING * stopDistanceMeters;
  return offsetMeters <= Math.min(corridorMeters, MAX_CORRIDOR_METERS) + accuracyMeters;
}

function getLegLocation(segmentIndex: number, projection: Projection, mode: Mode): LegLocation {
  const { lengthMeters, alongMeters } = projection;
  const radiusMeters = Math.min(STOP_RADIUS_METERS[mode], lengthMeters / 3);
  if (lengthMeters - alongMeters <= radiusMeters) {
    return { stopIndex: segmentIndex + 1, fraction: 0 };
  }
  const fraction = alongMeters <= radiusMeters ? 0 : alongMeters / lengthMeters;
  return { stopIndex: segmentIndex, fraction };
}

/** Returns where `fix` lies from the boarding stop on, or `null` if it is off the route. */
export function locateOnLeg(
  leg: TripLeg,
  fix: TripFix,
  currentIndex: number,
  timetable: TimetableIndex,
): LegLocation | null {
  const stopPenaltyMeters = Math.max(
    MIN_STOP_PENALTY_METERS,
    STOP_PENALTY_ACCURACY_FACTOR * fix.accuracyMeters,
  );
  let bestLocation: LegLocation | null = null;
  let bestCost = Infinity;
  for (let index = leg.boardingIndex; index < leg.stops.length - 1; index += 1) {
    const start = findStopCoordinates(getStop(leg, index), timetable);
    const end = findStopCoordinates(getStop(leg, index + 1), timetable);
    if (start === undefined || end === undefined) {
      continue;
    }
    const projection = projectOntoSegment(fix, start, end);
    // A step back costs more, so a route that returns the way it came is read forward.
    const stepCount = index >= currentIndex ? index - currentIndex : 3 * (currentIndex - index);
    const cost = projection.offsetMeters + stopPenaltyMeters * stepCount;
    if (cost < bestCost && isInCorridor(projection, fix.accuracyMeters)) {
      bestCost = cost;
      bestLocation = getLegLocation(index, projection, leg.line.mode);
    }
  }
  return bestLocation;
}
