import type { StopSequence, TimetableIndex } from '@gleisfunk/timetable';

import { getStop, type TripLeg } from './leg';
import type { LegName, Trip } from './trip';

export interface RouteStation {
  /** The first stop from the current one on that is this station or has a walking transfer to it. */
  stopIndex: number;
  stopStationId: string;
  relation: 'currentStop' | 'stopAhead' | 'walkingTransfer';
}

export interface LegScope {
  legName: LegName;
  lineId: string;
  direction: string;
  routeStationsById: ReadonlyMap<string, RouteStation>;
  /** By the key of each branch with the leg's heading: the stations that both serve. */
  sharedStationIdsByDirection: ReadonlyMap<string, ReadonlySet<string>>;
  /** Stations of the line that neither the leg's sequence nor one with the same ride serves. */
  otherBranchStationIds: ReadonlySet<string>;
}

/** A trip's remaining route as lookup tables, so that matching a report takes constant time. */
export type MatchScope = readonly LegScope[];

/** Compares how many consecutive stations of `branch` follow or oppose the order of `stationIds`. */
function hasSameHeading(stationIds: readonly string[], branch: readonly string[]): boolean {
  const indexes = branch.map((id) => stationIds.indexOf(id)).filter((index) => index !== -1);
  const stepSignSum = indexes.reduce(
    (sum, index, position) => sum + Math.sign(index - (indexes[position - 1] ?? index)),
    0,
  );
  return stepSignSum > 0;
}

function getRouteStations(
  leg: TripLeg,
  currentIndex: number | null,
  timetable: TimetableIndex,
): Map<string, RouteStation> {
  const routeStations = new Map<string, RouteStation>();
  const walkingStations = new Map<string, RouteStation>();
  // Descending, so that the nearest visit of a station overwrites the later ones.
  for (let index = leg.exitIndex; index >= (currentIndex ?? leg.boardingIndex); index -= 1) {
    const stopStationId = getStop(leg, index).stationId;
    const stop = { stopIndex: index, stopStationId };
    const relation = index === currentIndex ? 'currentStop' : 'stopAhead';
    routeStations.set(stopStationId, { ...stop, relation });
    for (const { stationId } of timetable.getStation(stopStationId)?.walkingTransfers ?? []) {
      walkingStations.set(stationId, { ...stop, relation: 'walkingTransfer' });
    }
  }
  return new Map([...walkingStations, ...routeStations]);
}

/** A vehicle of any of these sequences can be the rider's, since the rider is offered them as one. */
function getBoardedSequences(leg: TripLeg, timetable: TimetableIndex): StopSequence[] {
  const sequence = timetable.getStopSequence(leg.line.id, leg.direction);
  const { stationId } = getStop(leg, leg.boardingIndex);
  // A timetable refresh can have changed or removed the sequence.
  return sequence?.stationIds[leg.boardingIndex] === stationId
    ? timetable.getSameRideSequences(sequence, leg.boardingIndex)
    : [];
}

function createLegScope(
  legName: LegName,
  leg: TripLeg,
  currentIndex: number | null,
  timetable: TimetableIndex,
): LegScope {
  const stationIds = leg.stops.map(({ stationId }) => stationId);
  const ownStationIds = new Set([
    ...stationIds,
    ...getBoardedSequences(leg, timetable).flatMap((sequence) => sequence.stationIds),
  ]);
  const otherSequences = timetable
    .getStopSequences(leg.line.id)
    .filter(({ direction }) => direction !== leg.direction);
  const branches = otherSequences.filter((other) => hasSameHeading(stationIds, other.stationIds));
  return {
    legName,
    lineId: leg.line.id,
    direction: leg.direction,
    routeStationsById: getRouteStations(leg, currentIndex, timetable),
    sharedStationIdsByDirection: new Map(
      branches.map((branch) => [
        branch.direction,
        new Set(branch.stationIds.filter((id) => ownStationIds.has(id))),
      ]),
    ),
    otherBranchStationIds: new Set(
      otherSequences.flatMap((other) => other.stationIds).filter((id) => !ownStationIds.has(id)),
    ),
  };
}

/** Uses the confirmed position, so a stop that only the estimate has passed is still ahead. */
export function createMatchScope(
  { leg, nextLeg, position }: Trip,
  timetable: TimetableIndex,
): MatchScope {
  const legScope = createLegScope('leg', leg, position.stopIndex, timetable);
  return nextLeg === null
    ? [legScope]
    : [legScope, createLegScope('nextLeg', nextLeg, null, timetable)];
}
