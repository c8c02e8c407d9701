import { MODES, type Line, type Station, type TimetableIndex } from '@gleisfunk/timetable';

export interface WalkingConnection {
  station: Station;
  distanceMeters: number;
  /** Only lines that the stop itself and the nearer walking transfers do not have. */
  lines: Line[];
}

export interface StopTransfers {
  lines: Line[];
  /** By their most prominent mode, then nearest first. */
  walkingConnections: WalkingConnection[];
}

function getProminence({ lines }: WalkingConnection): number {
  return Math.min(...lines.map(({ mode }) => MODES.indexOf(mode)));
}

/** Returns the lines other than `ownLineId` that a rider can change to at `stationId`. */
export function getStopTransfers(
  stationId: string,
  ownLineId: string,
  timetable: TimetableIndex,
): StopTransfers {
  const listedLineIds = new Set([ownLineId]);
  function collectUnlistedLines(id: string): Line[] {
    const lines = timetable.getStationLines(id).filter((line) => !listedLineIds.has(line.id));
    lines.forEach((line) => listedLineIds.add(line.id));
    return lines;
  }

  const lines = collectUnlistedLines(stationId);
  const walkingConnections = (timetable.getStation(stationId)?.walkingTransfers ?? [])
    .flatMap(({ stationId: id, distanceMeters }) => {
      const station = timetable.getStation(id);
      return station ? [{ station, distanceMeters, lines: collectUnlistedLines(id) }] : [];
    })
    .filter((connection) => connection.lines.length > 0)
    .sort((first, second) => getProminence(first) - getProminence(second));
  return { lines, walkingConnections };
}

/** Buses stop almost everywhere, so in a list of stops they would displace the other transfers. */
export function getNonBusTransferLines(
  stationId: string,
  ownLineId: string,
  timetable: TimetableIndex,
): Line[] {
  return timetable
    .getStationLines(stationId)
    .filter(({ id, mode }) => id !== ownLineId && mode !== 'bus');
}
