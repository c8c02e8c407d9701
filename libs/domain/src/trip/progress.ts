import { SECOND_MS } from '../time';
import { getRunTimeSeconds, roundToMinutes } from './leg';
import type { Trip } from './trip';

/** How long a fix or a tap is shown as the position before the estimate takes over. */
export const ESTIMATE_DELAY_MS = 45 * SECOND_MS;

/** The position to display. Matching, alerts and arrival use `trip.position` instead. */
export interface TripProgress {
  /** Between the confirmed stop and the exit. */
  stopIndex: number;
  isEstimated: boolean;
  /** Run time already covered since `stopIndex`. */
  elapsedSeconds: number;
}

/** Derived from timestamps only, so it is right after any time without a timer or a fix. */
export function getTripProgress({ leg, position }: Trip, now: number): TripProgress {
  const { ride, confirmedAt, stopIndex: confirmedIndex } = position;
  if (position.deviation === 'pastExit') {
    return { stopIndex: leg.exitIndex, isEstimated: false, elapsedSeconds: 0 };
  }
  if (ride === null || confirmedIndex === leg.exitIndex) {
    return { stopIndex: confirmedIndex, isEstimated: false, elapsedSeconds: 0 };
  }

  const isEstimated = now - confirmedAt >= ESTIMATE_DELAY_MS;
  const rideSeconds = Math.max(0, now - ride.departedAt) / SECOND_MS;
  let stopIndex = confirmedIndex;
  while (
    isEstimated &&
    stopIndex < leg.exitIndex &&
    getRunTimeSeconds(leg, confirmedIndex, stopIndex + 1) <= rideSeconds
  ) {
    stopIndex += 1;
  }

  const segmentSeconds = getRunTimeSeconds(leg, stopIndex, Math.min(stopIndex + 1, leg.exitIndex));
  const elapsedSeconds = rideSeconds - getRunTimeSeconds(leg, confirmedIndex, stopIndex);
  return { stopIndex, isEstimated, elapsedSeconds: Math.min(elapsedSeconds, segmentSeconds) };
}

/** Returns at least 1 for a stop ahead, and 0 for any other. */
export function getMinutesToStop(trip: Trip, progress: TripProgress, stopIndex: number): number {
  if (stopIndex <= progress.stopIndex) {
    return 0;
  }
  const runTimeSeconds = getRunTimeSeconds(trip.leg, progress.stopIndex, stopIndex);
  return roundToMinutes(runTimeSeconds - progress.elapsedSeconds);
}

/**
 * Returns the time at which the displayed position reaches the stop before the chosen exit, unless
 * a fix or a tap corrects it first. Returns `null` if no reminder applies.
 */
export function getReminderTime({ leg, position }: Trip): number | null {
  const { ride, confirmedAt, deviation, stopIndex } = position;
  const hasReachedExit = stopIndex === leg.exitIndex || deviation === 'pastExit';
  if (!leg.isExitChosen || ride === null || hasReachedExit) {
    return null;
  }
  const reminderIndex = leg.exitIndex - 1;
  if (stopIndex === reminderIndex) {
    return confirmedAt;
  }
  const estimatedAt =
    ride.departedAt + getRunTimeSeconds(leg, stopIndex, reminderIndex) * SECOND_MS;
  return Math.max(estimatedAt, confirmedAt + ESTIMATE_DELAY_MS);
}
