import { getMapValue } from '../collections';
import type { Bounds, Coordinates, Mode, Station, Timetable } from '../model';

const LINE_WEIGHTS: Record<Mode, number> = {
  subway: 6,
  suburban: 5,
  regional: 1.5,
  tram: 1,
  ferry: 1,
  bus: 0.4,
};
const OUTSIDE_CITY_FACTOR = 0.3;

export function isInBounds({ lat, lon }: Coordinates, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

export interface RankedStation {
  station: Station;
  /** The sum of the station's line weights: 0.4 for one bus, about 50 for a hub. */
  importance: number;
}

/** Returns all stations, the most important first. */
export function rankStations({ stations, lines, metadata }: Timetable): RankedStation[] {
  const weightsByLineId = new Map(lines.map(({ id, mode }) => [id, LINE_WEIGHTS[mode]]));
  return stations
    .map((station) => {
      const weight = station.lineIds.reduce((sum, id) => sum + getMapValue(weightsByLineId, id), 0);
      const factor = isInBounds(station, metadata.bounds) ? 1 : OUTSIDE_CITY_FACTOR;
      return { station, importance: weight * factor };
    })
    .sort((first, second) => second.importance - first.importance);
}
