import {
  METERS_PER_DEGREE_LATITUDE,
  createTimetableIndex,
  decodeTimetable,
  getMetersPerDegreeLongitude,
  type Coordinates,
  type TimetableIndex,
} from '@gleisfunk/timetable';
import snapshot from '@gleisfunk/timetable/data/berlin.json';
import { createTestTimetable } from '@gleisfunk/timetable/src/testing/createTestTimetable';

import { findLeg, findStopCoordinates, getStop, type LegPlan, type TripLeg } from '../leg';
import { createTrip } from '../transitions';
import type { Trip } from '../trip';

export const START_TIME = Date.UTC(2026, 6, 6, 6);

export const berlin = createTimetableIndex(decodeTimetable(snapshot));

/** L1 runs from A to G and forks after C to Y. Every run time is 120 s, every stop 1.1 km on. */
export const testNetwork = createTimetableIndex(
  createTestTimetable({
    lines: [
      {
        id: 'L1',
        directions: {
          toG: ['A', 'B', 'C', 'D', 'E', 'F', 'G'],
          toY: ['A', 'B', 'C', 'X', 'Y'],
          fromG: ['G', 'F', 'E', 'D', 'C', 'B', 'A'],
          fromY: ['Y', 'X', 'C', 'B', 'A'],
        },
      },
      { id: 'L2', directions: { toS: ['P', 'E', 'R', 'S'], toP: ['S', 'R', 'E', 'P'] } },
      { id: 'L3', mode: 'bus', directions: { toV: ['W', 'V'] } },
      { id: 'L4', mode: 'bus', directions: { toN: ['K', 'L', 'M', 'L', 'N'] } },
    ],
    walkingTransfers: [['D', 'W']],
  }),
);

export function getLeg(plan: LegPlan, timetable: TimetableIndex = testNetwork): TripLeg {
  const leg = findLeg(plan, timetable);
  if (leg === null) {
    throw new RangeError(`The timetable has no leg for the plan ${JSON.stringify(plan)}`);
  }
  return leg;
}

/** Boards L1 at B (index 1) and gets off at E (index 4), unless `plan` says otherwise. */
export function createTestTrip(plan: Partial<LegPlan> = {}, nextPlan?: LegPlan): Trip {
  const leg = getLeg({
    lineId: 'L1',
    direction: 'toG',
    stationId: 'B',
    exitStationId: 'E',
    ...plan,
  });
  return createTrip({ leg, nextLeg: nextPlan ? getLeg(nextPlan) : null }, START_TIME);
}

/** Uses the line's first sequence that serves `originName` before `exitName`. */
export function createBerlinTrip(lineId: string, originName: string, exitName?: string): Trip {
  for (const { direction, stationIds } of berlin.getStopSequences(lineId)) {
    const findId = (name?: string) => stationIds.find((id) => berlin.getStation(id)?.name === name);
    const plan = { lineId, direction, stationId: findId(originName) ?? '' };
    const leg = findLeg({ ...plan, exitStationId: exitName && (findId(exitName) ?? '') }, berlin);
    if (leg !== null) {
      return createTrip({ leg, nextLeg: null }, START_TIME);
    }
  }
  throw new RangeError(`Line ${lineId} does not run from ${originName} to ${exitName}`);
}

/** `position` is a stop index; its fractional part lies on the way to the next stop. */
export function getRoutePoint(
  leg: TripLeg,
  position: number,
  timetable: TimetableIndex,
): Coordinates {
  const start = findStopCoordinates(getStop(leg, Math.floor(position)), timetable);
  const end = findStopCoordinates(getStop(leg, Math.ceil(position)), timetable);
  if (start === undefined || end === undefined) {
    throw new RangeError(`position ${position} has no coordinates`);
  }
  const fraction = position % 1;
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: start.lon + (end.lon - start.lon) * fraction,
  };
}

export function movePoint(
  point: Coordinates,
  northMeters: number,
  eastMeters: number,
): Coordinates {
  return {
    lat: point.lat + northMeters / METERS_PER_DEGREE_LATITUDE,
    lon: point.lon + eastMeters / getMetersPerDegreeLongitude(point.lat),
  };
}
