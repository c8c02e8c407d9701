import type { Line, Mode, Station, TimetableIndex } from '@gleisfunk/timetable';

const RAIL_MODES = new Set<Mode>(['subway', 'suburban', 'regional']);

/** Returns the lines of `station` that run on their own track, so no trams. */
export function getRailLines(station: Station, index: TimetableIndex): Line[] {
  return station.lineIds
    .map((lineId) => index.getLine(lineId))
    .filter((line): line is Line => line !== undefined && RAIL_MODES.has(line.mode));
}

export function getRailStations({ timetable }: TimetableIndex): Station[] {
  const railLineIds = new Set(
    timetable.lines.filter(({ mode }) => RAIL_MODES.has(mode)).map(({ id }) => id),
  );
  const isRailLineId = (lineId: string): boolean => railLineIds.has(lineId);
  return timetable.stations.filter(({ lineIds }) => lineIds.some(isRailLineId));
}
