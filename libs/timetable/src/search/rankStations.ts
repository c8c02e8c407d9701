import { getMapValue } from '../collections';
import type { Mode, Station, Timetable } from '../model';
import { isInBounds } from '../spatialIndex';

const LINE_WEIGHTS: Record<Mode, number> = {
  subway: 6,
  suburban: 5,
  regional: 1.5,
  tram: 1,
  ferry: 1,
  bus: 0.4,
};
const OUTSIDE_CITY_FACTOR = 0.3;

export interface RankedStation {
  station: Station;
  /** The sum of the station's line weights: 0.4 for one bus, about 50 for a hub. */
  importance: number;
}

/** Returns a function that computes `RankedStation.importance`. */
export function createImportanceCalculator({
  lines,
  metadata,
}: Timetable): (station: Station) => number {
  const weightsByLineId = new Map(lines.map(({ id, mode }) => [id, LINE_WEIGHTS[mode]]));
  return (station) => {
    const weight = station.lineIds.reduce((sum, id) => sum + getMapValue(weightsByLineId, id), 0);
    return weight * (isInBounds(station, metadata.bounds) ? 1 : OUTSIDE_CITY_FACTOR);
  };
}

/** Returns `stations`, the most important first. */
export function rankStations(timetable: Timetable, stations = timetable.stations): RankedStation[] {
  const computeImportance = createImportanceCalculator(timetable);
  return stations
    .map((station) => ({ station, importance: computeImportance(station) }))
    .sort((first, second) => second.importance - first.importance);
}
