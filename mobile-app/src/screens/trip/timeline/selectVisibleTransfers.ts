import type { StopTransfers } from '@gleisfunk/domain';
import type { Line } from '@gleisfunk/timetable';

const MAX_WALKING_CONNECTION_COUNTS = { exit: 3, otherStop: 1 };

export interface VisibleTransfers extends StopTransfers {
  /** Bus lines of the stop that are counted instead of listed. */
  collapsedBusCount: number;
}

interface StopContext {
  isExit: boolean;
  isBusRide: boolean;
  impairedLineIds: readonly string[];
}

/**
 * Almost every stop has buses, whose badges would outnumber those of rail lines. They are listed where
 * the rider gets off, at the stops of a bus ride, and when they have a disruption or a delay.
 */
export function selectVisibleTransfers(
  transfers: StopTransfers,
  { isExit, isBusRide, impairedLineIds }: StopContext,
): VisibleTransfers {
  const isNotable = ({ id, mode }: Line) =>
    isExit || mode !== 'bus' || impairedLineIds.includes(id);
  const lines = transfers.lines.filter((line) => isBusRide || isNotable(line));
  return {
    lines,
    collapsedBusCount: transfers.lines.length - lines.length,
    walkingConnections: transfers.walkingConnections
      .map((connection) => ({ ...connection, lines: connection.lines.filter(isNotable) }))
      .filter((connection) => connection.lines.length > 0)
      .slice(0, MAX_WALKING_CONNECTION_COUNTS[isExit ? 'exit' : 'otherStop']),
  };
}
