import * as z from 'zod/mini';

import { HOUR_MS } from '../time';
import { tripLegSchema, tripLineSchema, type TripLeg } from './leg';

export const MAX_TRIP_DURATION_MS = 3 * HOUR_MS;

/** What a good fix or a tap has established. An estimate never changes it. */
const tripPositionSchema = z.object({
  /** Index into `leg.stops` of the last stop reached: the current stop. */
  stopIndex: z.int(),
  confirmedAt: z.number(),
  /** `null` while the rider waits at the stop. */
  ride: z.nullable(
    z.object({
      boardedBy: z.enum(['location', 'tap']),
      /** When a vehicle that keeps its run times left the current stop. */
      departedAt: z.number(),
    }),
  ),
  /** Set by a good fix that contradicts the plan. The next fix on the route or tap removes it. */
  deviation: z.optional(z.enum(['offRoute', 'pastExit'])),
});
export type TripPosition = z.infer<typeof tripPositionSchema>;

/** Exists on the device only. Times are epoch milliseconds on the corrected clock. */
export const tripSchema = z
  .object({
    startedAt: z.number(),
    originName: z.string(),
    leg: tripLegSchema,
    /** The planned change at the exit of `leg`. */
    nextLeg: z.nullable(tripLegSchema),
    position: tripPositionSchema,
    completedLegs: z.array(z.object({ line: tripLineSchema, stopCount: z.int() })),
    /** `confirmCount` by id of the reports that were listed when the route was last chosen. */
    listedConfirmCounts: z.record(z.string(), z.int()),
    /** Reports for which the rider has closed the "Still true?" question. */
    dismissedReportIds: z.array(z.string()),
    alertedReportCount: z.int(),
  })
  .check(
    z.refine(
      ({ leg, position }) =>
        position.stopIndex >= leg.boardingIndex && position.stopIndex <= leg.exitIndex,
      'position.stopIndex must lie between leg.boardingIndex and leg.exitIndex',
    ),
  );
export type Trip = z.infer<typeof tripSchema>;

export type TripRoute = Pick<Trip, 'leg' | 'nextLeg'>;
export type LegName = keyof TripRoute;

export function hasTimedOut(trip: Trip, now: number): boolean {
  return now - trip.startedAt >= MAX_TRIP_DURATION_MS;
}

/** The exit of a leg with a planned change is not an arrival. */
export function hasArrived({ leg, nextLeg, position }: Trip): boolean {
  return nextLeg === null && position.stopIndex === leg.exitIndex;
}

export function canUseReplacementBus({ line, isReplacementBus }: TripLeg): boolean {
  return !isReplacementBus && line.mode !== 'bus' && line.mode !== 'ferry';
}
