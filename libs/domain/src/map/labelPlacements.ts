import {
  getMetersPerDegreeLongitude,
  METERS_PER_DEGREE_LATITUDE,
  type Station,
  type TimetableIndex,
} from '@gleisfunk/timetable';

import type { LabelPlacement } from './marker';

/** The only placements of a badge or a platform pin, whose width depends on its content. */
export const VERTICAL_PLACEMENTS: readonly LabelPlacement[] = ['below', 'above'];

/** Prefers the sides on which the label does not cover the station's first line. */
export function getDotLabelPlacements(station: Station, index: TimetableIndex): LabelPlacement[] {
  const stationIds =
    index
      .getStopSequences(station.lineIds[0] ?? '')
      .find((sequence) => sequence.stationIds.includes(station.id))?.stationIds ?? [];
  const stopIndex = stationIds.indexOf(station.id);
  const previous = index.getStation(stationIds[stopIndex - 1] ?? '') ?? station;
  const next = index.getStation(stationIds[stopIndex + 1] ?? '') ?? station;
  const eastMeters = Math.abs(next.lon - previous.lon) * getMetersPerDegreeLongitude(station.lat);
  const northMeters = Math.abs(next.lat - previous.lat) * METERS_PER_DEGREE_LATITUDE;

  // A label is wide, so a diagonal line crosses it less at the side.
  return northMeters > eastMeters / 2
    ? ['right', 'left', ...VERTICAL_PLACEMENTS]
    : [...VERTICAL_PLACEMENTS, 'right', 'left'];
}
