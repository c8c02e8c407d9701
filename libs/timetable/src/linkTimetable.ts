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

function isTransferStation({ lineIds, walkingTransfers }: Station): boolean {
  return lineIds.length > 1 || walkingTransfers.length > 0;
}

function addWalkingTransfer(station: Station, stationId: string, distanceMeters: number): void {
  const { walkingTransfers } = station;
  const index = walkingTransfers.findIndex((other) => other.distanceMeters > distanceMeters);
  walkingTransfers.splice(index < 0 ? walkingTransfers.length : index, 0, {
    stationId,
    distanceMeters,
  });
}

/** Adds the derived fields. Throws a `RangeError` if `draft` refers to an unknown id. */
export function linkTimetable(draft: TimetableDraft): Timetable {
  const stations = draft.stations.map(({ id, name, lat, lon }): Station => {
    return { id, name, lat, lon, platformIds: [], lineIds: [], walkingTransfers: [] };
  });
  const stationsById = indexById(stations);
  const getStation = (stationId: string) => getMapValue(stationsById, stationId);
  const lines = draft.lines.map(({ id, shortName, mode, color }): Line => {
    return { id, shortName, mode, color, directions: [] };
  });
  const linesById = indexById(lines);

  draft.platforms.forEach(({ id, stationId }) => getStation(stationId).platformIds.push(id));

  draft.walkingTransfers.forEach((pair) => {
    const first = getStation(pair[0]);
    const second = getStation(pair[1]);
    const distanceMeters = Math.round(getDistanceMeters(first, second));
    addWalkingTransfer(first, second.id, distanceMeters);
    addWalkingTransfer(second, first.id, distanceMeters);
  });

  const linkedSequences = draft.stopSequences.map((sequence) => {
    const { lineId, direction, stationIds } = sequence;
    const sequenceStations = stationIds.map(getStation);
    getMapValue(linesById, lineId).directions.push(direction);
    sequenceStations.forEach(({ lineIds }) => {
      // The sequences of a line are adjacent, so only the last element can be equal.
      if (lineIds.at(-1) !== lineId) {
        lineIds.push(lineId);
      }
    });
    return { sequence, sequenceStations };
  });

  const stopSequences = linkedSequences.map(({ sequence, sequenceStations }): StopSequence => {
    const { lineId, direction, stationIds, platformIds, runTimesSeconds, isLoop } = sequence;
    const transferStationIds = sequenceStations
      .filter(
        (station, index) =>
          isTransferStation(station) && sequenceStations.indexOf(station) === index,
      )
      .map(({ id }) => id);
    return {
      lineId,
      direction,
      stationIds,
      platformIds,
      runTimesSeconds,
      transferStationIds,
      isLoop,
    };
  });

  return { metadata: draft.metadata, stations, platforms: draft.platforms, lines, stopSequences };
}
