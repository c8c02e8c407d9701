import type { BoardingOption, Line, Station, TimetableIndex } from '@gleisfunk/timetable';

import { findLegToStation, getStop, type TripLeg } from './leg';
import type { TripRoute } from './trip';

export interface ChangeOptionGroup {
  station: Station;
  /** 0 for the station itself. */
  distanceMeters: number;
  options: BoardingOption[];
}

export interface UnavailableLine {
  line: Line;
  reason: 'endsHere' | 'doesNotServe';
}

/**
 * Returns the departures of `stationId`, then those of its walking transfers, nearest first. A line
 * and direction is listed at the nearest station only, and that of `excludedLeg` not at all.
 * Branches that have merged count as one direction.
 */
export function getChangeOptions(
  stationId: string,
  excludedLeg: TripLeg | null,
  timetable: TimetableIndex,
): ChangeOptionGroup[] {
  const getKeys = ({ sequence, stopIndex }: BoardingOption) =>
    timetable
      .getSameRideSequences(sequence, stopIndex)
      .map(({ lineId, direction }) => `${lineId} ${direction}`);
  const listedKeys = new Set(excludedLeg && [`${excludedLeg.line.id} ${excludedLeg.direction}`]);
  const walkingTransfers = timetable.getStation(stationId)?.walkingTransfers ?? [];

  return [{ stationId, distanceMeters: 0 }, ...walkingTransfers].flatMap((transfer) => {
    const station = timetable.getStation(transfer.stationId);
    const options = timetable
      .getDistinctBoardingOptions(transfer.stationId)
      .filter((option) => !getKeys(option).some((key) => listedKeys.has(key)));
    options.flatMap(getKeys).forEach((key) => listedKeys.add(key));
    const { distanceMeters } = transfer;
    return station && options.length > 0 ? [{ station, distanceMeters, options }] : [];
  });
}

/** Returns those of `lines` that depart neither from `stationId` nor from its walking transfers. */
export function getUnavailableLines(
  lines: readonly Line[],
  stationId: string,
  timetable: TimetableIndex,
): UnavailableLine[] {
  const groups = getChangeOptions(stationId, null, timetable);
  const availableIds = new Set(groups.flatMap(({ options }) => options.map(({ line }) => line.id)));
  const stationLineIds = timetable.getStation(stationId)?.lineIds ?? [];
  return lines
    .filter(({ id }) => !availableIds.has(id))
    .map((line) => ({
      line,
      reason: stationLineIds.includes(line.id) ? 'endsHere' : 'doesNotServe',
    }));
}

/**
 * Returns the route after an unplanned change to `newLeg`. It keeps the chosen exit and the change
 * planned there if `newLeg` leads to that exit, as after a diversion or a ride the wrong way.
 * Otherwise it keeps the exit chosen for the planned line if `newLeg` leads there.
 */
export function getRouteAfterChange(
  { leg, nextLeg }: TripRoute,
  newLeg: TripLeg,
  timetable: TimetableIndex,
): TripRoute {
  const exitStationId = getStop(leg, leg.exitIndex).stationId;
  const boardingStationId = getStop(newLeg, newLeg.boardingIndex).stationId;
  const walkingTransfers = timetable.getStation(exitStationId)?.walkingTransfers ?? [];
  const isChangeAtExit =
    boardingStationId === exitStationId ||
    walkingTransfers.some(({ stationId }) => stationId === boardingStationId);
  const isPlannedLine = newLeg.line.id === nextLeg?.line.id;
  const keepsExit = leg.isExitChosen && !isChangeAtExit && !isPlannedLine;
  const legToExit = keepsExit ? findLegToStation(newLeg, exitStationId) : null;
  if (legToExit !== null) {
    return { leg: legToExit, nextLeg };
  }
  const legToDestination = nextLeg?.isExitChosen
    ? findLegToStation(newLeg, getStop(nextLeg, nextLeg.exitIndex).stationId)
    : null;
  return { leg: legToDestination ?? newLeg, nextLeg: null };
}
