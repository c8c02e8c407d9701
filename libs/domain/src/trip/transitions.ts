import { getStop, setLegExit } from './leg';
import { getTripProgress } from './progress';
import type { Trip, TripPosition, TripRoute } from './trip';

/** A replacement bus takes about twice the train's time between the same stops. */
const REPLACEMENT_BUS_TIME_FACTOR = 2;

function createWaitingPosition(stopIndex: number, now: number): TripPosition {
  return { stopIndex, confirmedAt: now, ride: null };
}

export function createTrip({ leg, nextLeg }: TripRoute, now: number): Trip {
  return {
    startedAt: now,
    originName: getStop(leg, leg.boardingIndex).name,
    leg,
    nextLeg,
    position: createWaitingPosition(leg.boardingIndex, now),
    completedLegs: [],
    listedConfirmCounts: {},
    dismissedReportIds: [],
    alertedReportCount: 0,
  };
}

/** Starts the estimate from the current stop. */
export function boardVehicle(trip: Trip, now: number): Trip {
  const ride = { boardedBy: 'tap', departedAt: now } as const;
  return { ...trip, position: { stopIndex: trip.position.stopIndex, confirmedAt: now, ride } };
}

/** Sets the position by a tap. At the boarding stop the rider is waiting again. */
export function confirmStop(trip: Trip, stopIndex: number, now: number): Trip {
  const { boardingIndex, exitIndex } = trip.leg;
  if (stopIndex < boardingIndex || stopIndex > exitIndex) {
    throw new RangeError(`stopIndex ${stopIndex} is outside ${boardingIndex}..${exitIndex}`);
  }
  const waitingTrip = { ...trip, position: createWaitingPosition(stopIndex, now) };
  return stopIndex === boardingIndex ? waitingTrip : boardVehicle(waitingTrip, now);
}

/** Continues the trip from the boarding stop of `leg`. */
export function changeRoute(trip: Trip, { leg, nextLeg }: TripRoute, now: number): Trip {
  const stopCount = getTripProgress(trip, now).stopIndex - trip.leg.boardingIndex;
  const completedLeg = stopCount > 0 ? [{ line: trip.leg.line, stopCount }] : [];
  return {
    ...trip,
    leg,
    nextLeg,
    position: createWaitingPosition(leg.boardingIndex, now),
    completedLegs: [...trip.completedLegs, ...completedLeg],
  };
}

/** Moves the exit to a stop after the current one. A change planned at the old exit is dropped. */
export function changeExit(trip: Trip, exitIndex: number | null): Trip {
  const leg = setLegExit(trip.leg, exitIndex);
  const { stopIndex } = trip.position;
  if (leg.exitIndex < stopIndex) {
    throw new RangeError(`exitIndex ${leg.exitIndex} is before the current stop ${stopIndex}`);
  }
  const isSameExit = leg.isExitChosen && leg.exitIndex === trip.leg.exitIndex;
  const position = { ...trip.position, deviation: undefined };
  return { ...trip, leg, nextLeg: isSameExit ? trip.nextLeg : null, position };
}

/** Keeps the stops, the exit and a planned change. The rider waits for the bus at `stopIndex`. */
export function switchToReplacementBus(trip: Trip, stopIndex: number, now: number): Trip {
  const timeFactor = trip.leg.isReplacementBus ? 1 : REPLACEMENT_BUS_TIME_FACTOR;
  const stops = trip.leg.stops.map((stop) => ({
    ...stop,
    offsetSeconds: stop.offsetSeconds * timeFactor,
  }));
  return {
    ...trip,
    leg: { ...trip.leg, stops, isReplacementBus: true },
    position: createWaitingPosition(stopIndex, now),
  };
}
