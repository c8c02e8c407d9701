import * as z from 'zod/mini';

import { SECOND_MS } from '../time';
import { getStop, roundToMinutes, tripLineSchema } from './leg';
import { getTripProgress } from './progress';
import { MAX_TRIP_DURATION_MS, type Trip } from './trip';

export const tripSummarySchema = z.object({
  reason: z.enum(['manual', 'arrived', 'timeout']),
  originName: z.string(),
  /** The last displayed stop, which can be an estimate. */
  destinationName: z.string(),
  lines: z.array(tripLineSchema),
  durationMinutes: z.int(),
  stopCount: z.int(),
  alertedReportCount: z.int(),
});
export type TripSummary = z.infer<typeof tripSummarySchema>;

export function summarizeTrip(trip: Trip, reason: TripSummary['reason'], now: number): TripSummary {
  const { leg, completedLegs, originName, alertedReportCount } = trip;
  const { stopIndex } = getTripProgress(trip, now);
  const legs = [...completedLegs, { line: leg.line, stopCount: stopIndex - leg.boardingIndex }];
  const durationMs = Math.min(now - trip.startedAt, MAX_TRIP_DURATION_MS);
  return {
    reason,
    originName,
    destinationName: getStop(leg, stopIndex).name,
    lines: legs.map(({ line }) => line),
    durationMinutes: roundToMinutes(durationMs / SECOND_MS),
    stopCount: legs.reduce((sum, { stopCount }) => sum + stopCount, 0),
    alertedReportCount,
  };
}
