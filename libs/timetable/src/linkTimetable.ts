import { getMapValue, indexById } from './collections';
import { getDistanceMeters } from './distance';
import type { Line, Platform, Station, StopSequence, Timetable, TimetableMetadata } from './model';

/** A timetable without the fields that follow from other fields. */
export interface TimetableDraft {
  metadata: TimetableMetadata;
  stations: Pick<Station, 'id' | 'name' | 'lat' | 'lon'>[];
  platforms: Platform[];
  /** In display order. */
  lines: Omit<Line, 'directions'>[];
  /** In the order of `lines`. */
  stopSequences: Omit<StopSequence, 'transferStationIds'>[];
  /** Pairs of station ids, each pair once. */
  walkingTransfers: [string, string][];
}

/** Adds the derived fields. Throws a `RangeError` if `draft` refers to an unknown id. */
export function linkTimetable(draft: TimetableDraft): Timetable {
  const stations = draft.stations.map(({ id, name, lat, lon }): Station => {
    return { id, name, lat, lon, platformIds: [], lineIds: [], walkingTransfers: [] };
  });
  const stationsById = indexById(stations);
  const lines = draft.lines.map((line): Line => ({ ...line, directions: [] }));
  const linesById = indexById(lines);

  for (const platform of draft.platforms) {
    getMapValue(stationsById, platform.stationId).platformIds.push(platform.id);
  }

  for (const { lineId, direction, stationIds } of draft.stopSequences) {
    getMapValue(linesById, lineId).directions.push(direction);
    for (const stationId of stationIds) {
      const { lineIds } = getMapValue(stationsById, stationId);
      if (!lineIds.includes(lineId)) {
        lineIds.push(lineId);
      }
    }
  }

  for (const [firstId, secondId] of draft.walkingTransfers) {
    const first = getMapValue(stationsById, firstId);
    const second = getMapValue(stationsById, secondId);
    const distanceMeters = Math.round(getDistanceMeters(first, second));
    first.walkingTransfers.push({ stationId: secondId, distanceMeters });
    second.walkingTransfers.push({ stationId: firstId, distanceMeters });
  }

  const transferStationIds = new Set<string>();
  for (const { id, lineIds, walkingTransfers } of stations) {
    walkingTransfers.sort((first, second) => first.distanceMeters - second.distanceMeters);
    if (lineIds.length > 1 || walkingTransfers.length > 0) {
      transferStationIds.add(id);
    }
  }

  const stopSequences = draft.stopSequences.map((sequence) => ({
    ...sequence,
    transferStationIds: [...new Set(sequence.stationIds)].filter((id) =>
      transferStationIds.has(id),
    ),
  }));

  return { metadata: draft.metadata, stations, platforms: draft.platforms, lines, stopSequences };
}
