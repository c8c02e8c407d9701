import {
  MODES,
  getElement,
  type BoardingOption,
  type Coordinates,
  type TimetableIndex,
} from '@gleisfunk/timetable';
import * as z from 'zod/mini';

export const tripLineSchema = z.object({
  id: z.string(),
  shortName: z.string(),
  mode: z.enum(MODES),
  color: z.string(),
});
export type TripLine = z.infer<typeof tripLineSchema>;

const directionLabelSchema = z.union([
  z.object({
    kind: z.literal('terminus'),
    terminusName: z.string(),
    viaName: z.nullable(z.string()),
    originName: z.optional(z.string()),
  }),
  z.object({ kind: z.literal('loop'), rotation: z.enum(['clockwise', 'counterclockwise']) }),
]);

const tripStopSchema = z.object({
  stationId: z.string(),
  platformId: z.string(),
  name: z.string(),
  /** Run time from the first element of `stops`. */
  offsetSeconds: z.number(),
});
export type TripStop = z.infer<typeof tripStopSchema>;

/**
 * A ride on one line. It copies what it needs from the timetable, so that it outlives a timetable
 * refresh, except coordinates: a stored trip holds none.
 */
export const tripLegSchema = z
  .object({
    line: tripLineSchema,
    direction: z.string(),
    directionLabel: directionLabelSchema,
    /** The whole stop sequence. A loop runs one lap, from the boarding stop back to it. */
    stops: z.array(tripStopSchema),
    boardingIndex: z.int(),
    /** The last stop unless `isExitChosen`. */
    exitIndex: z.int(),
    isExitChosen: z.boolean(),
    isReplacementBus: z.boolean(),
  })
  .check(
    z.refine(
      ({ boardingIndex, exitIndex, stops }) =>
        boardingIndex >= 0 && boardingIndex < exitIndex && exitIndex < stops.length,
      'boardingIndex and exitIndex must be ascending indexes into stops',
    ),
  );
export type TripLeg = z.infer<typeof tripLegSchema>;

/** Describes a leg by ids only, so that it can be looked up in a later timetable. */
export const legPlanSchema = z.object({
  lineId: z.string(),
  direction: z.string(),
  stationId: z.string(),
  /** Selects the visit if the sequence visits `stationId` twice. Default: the first visit. */
  nextStationId: z.optional(z.string()),
  exitStationId: z.optional(z.string()),
});
export type LegPlan = z.infer<typeof legPlanSchema>;

/** Returns the leg from `option` to the end of its sequence. `option` must be from `timetable`. */
export function createLeg(option: BoardingOption, timetable: TimetableIndex): TripLeg {
  const { line, sequence, stopIndex } = option;
  const { direction, isLoop, platformIds, runTimesSeconds, stationIds } = sequence;
  const directionLabel = timetable.getDirectionLabel(line.id, direction, stationIds[stopIndex]);
  if (directionLabel === undefined) {
    throw new RangeError(`Line ${line.id} has no direction ${direction} in the timetable`);
  }

  const stopCount = isLoop ? stationIds.length + 1 : stationIds.length;
  const firstIndex = isLoop ? stopIndex : 0;
  const stops: TripStop[] = [];
  let offsetSeconds = 0;
  for (let index = 0; index < stopCount; index += 1) {
    const sequenceIndex = (firstIndex + index) % stationIds.length;
    const stationId = getElement(stationIds, sequenceIndex);
    const name = timetable.getStation(stationId)?.name ?? stationId;
    const platformId = getElement(platformIds, sequenceIndex);
    stops.push({ stationId, platformId, name, offsetSeconds });
    offsetSeconds += runTimesSeconds[sequenceIndex] ?? 0;
  }

  return {
    line: tripLineSchema.parse(line),
    direction,
    directionLabel,
    stops,
    boardingIndex: stopIndex - firstIndex,
    exitIndex: stopCount - 1,
    isExitChosen: false,
    isReplacementBus: false,
  };
}

/** An `exitIndex` of `null` rides to the last stop. */
export function setLegExit(leg: TripLeg, exitIndex: number | null): TripLeg {
  const lastIndex = leg.stops.length - 1;
  if (exitIndex !== null && (exitIndex <= leg.boardingIndex || exitIndex > lastIndex)) {
    throw new RangeError(
      `exitIndex ${exitIndex} is outside ${leg.boardingIndex + 1}..${lastIndex}`,
    );
  }
  return { ...leg, exitIndex: exitIndex ?? lastIndex, isExitChosen: exitIndex !== null };
}

/** Returns `null` if `timetable` does not have the planned line, direction or stops. */
export function findLeg(plan: LegPlan, timetable: TimetableIndex): TripLeg | null {
  const legs = timetable
    .getBoardingOptions(plan.stationId)
    .filter(
      ({ line, sequence }) => line.id === plan.lineId && sequence.direction === plan.direction,
    )
    .map((option) => createLeg(option, timetable));
  const leg =
    legs.find((candidate) => getLegPlan(candidate).nextStationId === plan.nextStationId) ?? legs[0];
  if (leg === undefined || plan.exitStationId === undefined) {
    return leg ?? null;
  }
  return findLegToStation(leg, plan.exitStationId);
}

/** Returns `leg` with its exit at the next visit of `exitStationId`, or `null` if none follows. */
export function findLegToStation(leg: TripLeg, exitStationId: string): TripLeg | null {
  const exitIndex = leg.stops.findIndex(
    ({ stationId }, index) => index > leg.boardingIndex && stationId === exitStationId,
  );
  return exitIndex === -1 ? null : setLegExit(leg, exitIndex);
}

export function getLegPlan(leg: TripLeg): LegPlan {
  return {
    lineId: leg.line.id,
    direction: leg.direction,
    stationId: getStop(leg, leg.boardingIndex).stationId,
    nextStationId: getStop(leg, leg.boardingIndex + 1).stationId,
    exitStationId: leg.isExitChosen ? getStop(leg, leg.exitIndex).stationId : undefined,
  };
}

export function getStop(leg: TripLeg, stopIndex: number): TripStop {
  return getElement(leg.stops, stopIndex);
}

export function getRunTimeSeconds(leg: TripLeg, fromIndex: number, toIndex: number): number {
  return getStop(leg, toIndex).offsetSeconds - getStop(leg, fromIndex).offsetSeconds;
}

/** Rounds to whole minutes, and returns at least 1. */
export function roundToMinutes(durationSeconds: number): number {
  return Math.max(1, Math.round(durationSeconds / 60));
}

/** Returns `undefined` if a timetable refresh has removed the stop. */
export function findStopCoordinates(
  stop: TripStop,
  timetable: TimetableIndex,
): Coordinates | undefined {
  return timetable.getPlatform(stop.platformId) ?? timetable.getStation(stop.stationId);
}
