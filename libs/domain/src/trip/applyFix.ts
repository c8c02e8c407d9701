import { getDistanceMeters, type TimetableIndex } from '@gleisfunk/timetable';

import { SECOND_MS } from '../time';
import { findStopCoordinates, getRunTimeSeconds, getStop, type TripLeg } from './leg';
import { locateOnLeg, type LegLocation, type TripFix } from './locateOnLeg';
import { ESTIMATE_DELAY_MS } from './progress';
import type { Trip, TripPosition } from './trip';

export const MAX_FIX_AGE_MS = 30 * SECOND_MS;
export const MAX_FIX_ACCURACY_METERS = 100;

/** Within this distance of the current stop, a fix neither boards the rider nor moves them back. */
const NOISE_RADIUS_METERS = 150;

/** A fix must be this much nearer to the exit than to the current stop, plus twice its accuracy. */
const EXIT_MARGIN_METERS = 50;

/** No vehicle needs less than this part of its run time. */
const MIN_RUN_TIME_FRACTION = 0.5;

export interface AgedTripFix extends TripFix {
  ageMs: number;
}

/** Returns `Infinity` for a stop that a timetable refresh has removed. */
function getStopDistanceMeters(
  leg: TripLeg,
  stopIndex: number,
  fix: TripFix,
  timetable: TimetableIndex,
): number {
  const point = findStopCoordinates(getStop(leg, stopIndex), timetable);
  return point === undefined ? Infinity : getDistanceMeters(point, fix);
}

function isNearCurrentStop(trip: Trip, fix: TripFix, timetable: TimetableIndex): boolean {
  const distanceMeters = getStopDistanceMeters(trip.leg, trip.position.stopIndex, fix, timetable);
  return distanceMeters <= NOISE_RADIUS_METERS + fix.accuracyMeters;
}

/** Lets a one-stop trip end although its exit lies within `NOISE_RADIUS_METERS`. */
function isClearlyAtExit(
  { leg, position }: Trip,
  fix: TripFix,
  timetable: TimetableIndex,
): boolean {
  const currentMeters = getStopDistanceMeters(leg, position.stopIndex, fix, timetable);
  const exitMeters = getStopDistanceMeters(leg, leg.exitIndex, fix, timetable);
  const marginMeters = EXIT_MARGIN_METERS + 2 * fix.accuracyMeters;
  return position.stopIndex === leg.exitIndex - 1 && currentMeters - exitMeters > marginMeters;
}

/** On a loop, a location just behind the rider also lies almost one lap ahead. */
function isBehindOnLoop({ leg, position }: Trip, stopIndex: number, now: number): boolean {
  if (leg.directionLabel.kind !== 'loop' || stopIndex - position.stopIndex < leg.stops.length / 2) {
    return false;
  }
  const runTimeMs = getRunTimeSeconds(leg, position.stopIndex, stopIndex) * SECOND_MS;
  return now - position.confirmedAt < runTimeMs * MIN_RUN_TIME_FRACTION;
}

function moveToLocation(trip: Trip, { stopIndex, fraction }: LegLocation, now: number): Trip {
  const { leg, position } = trip;
  const boardedBy = position.ride?.boardedBy ?? 'location';
  // Fixes that lead to the boarding stop came from a rider on the way to the station.
  if (stopIndex === leg.boardingIndex && fraction === 0 && boardedBy === 'location') {
    return { ...trip, position: { stopIndex, confirmedAt: now, ride: null } };
  }
  const coveredSeconds =
    fraction === 0 ? 0 : fraction * getRunTimeSeconds(leg, stopIndex, stopIndex + 1);
  const ride = { boardedBy, departedAt: Math.round(now - coveredSeconds * SECOND_MS) };
  return { ...trip, position: { stopIndex, confirmedAt: now, ride } };
}

function setDeviation(trip: Trip, deviation: TripPosition['deviation']): Trip {
  const { position } = trip;
  return position.deviation === deviation
    ? trip
    : { ...trip, position: { ...position, deviation } };
}

/** A single outlier is no deviation, and a replacement bus does not follow the tracks. */
function applyOffRouteFix(trip: Trip, now: number): Trip {
  const { ride, confirmedAt, deviation } = trip.position;
  const isOffRoute =
    ride !== null && !trip.leg.isReplacementBus && now - confirmedAt >= ESTIMATE_DELAY_MS;
  return isOffRoute ? setDeviation(trip, deviation ?? 'offRoute') : trip;
}

/** Returns `trip` itself if `fix` changes nothing, as when it is stale or inaccurate. */
export function applyFix(
  trip: Trip,
  fix: AgedTripFix,
  timetable: TimetableIndex,
  now: number,
): Trip {
  const { leg, position } = trip;
  if (fix.ageMs > MAX_FIX_AGE_MS || fix.accuracyMeters > MAX_FIX_ACCURACY_METERS) {
    return trip;
  }
  const location = locateOnLeg(leg, fix, position.stopIndex, timetable);
  if (location === null || isBehindOnLoop(trip, location.stopIndex, now)) {
    return applyOffRouteFix(trip, now);
  }

  const isWaiting = position.ride === null;
  const isBehind = location.stopIndex < position.stopIndex;
  const canBeNoise = isWaiting ? !isClearlyAtExit(trip, fix, timetable) : isBehind;
  if (canBeNoise && isNearCurrentStop(trip, fix, timetable)) {
    return isWaiting
      ? { ...trip, position: { stopIndex: position.stopIndex, confirmedAt: now, ride: null } }
      : moveToLocation(trip, { stopIndex: position.stopIndex, fraction: 0 }, now);
  }
  if (location.stopIndex < leg.exitIndex) {
    return moveToLocation(trip, location, now);
  }

  // A rider who plans a trip from near its exit has not arrived.
  const runTimeMs = getRunTimeSeconds(leg, position.stopIndex, leg.exitIndex) * SECOND_MS;
  if (isWaiting && now - position.confirmedAt < runTimeMs * MIN_RUN_TIME_FRACTION) {
    return trip;
  }
  // After a planned change, a fix beyond the exit can come from the next line on the same tracks.
  if (location.stopIndex > leg.exitIndex && trip.nextLeg === null) {
    return setDeviation(trip, 'pastExit');
  }
  return moveToLocation(trip, { stopIndex: leg.exitIndex, fraction: 0 }, now);
}
