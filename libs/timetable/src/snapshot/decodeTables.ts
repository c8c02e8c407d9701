import { getElement } from '../collections';
import type { Line, Platform, Station, StopSequence, Timetable } from '../model';
import { COORDINATE_SCALE, type TimetableSnapshot } from './snapshotSchema';

function decodeStations({ ids, names, lats, lons }: TimetableSnapshot['stations']): Station[] {
  return ids.map((id, index) => ({
    id,
    name: getElement(names, index),
    lat: getElement(lats, index) / COORDINATE_SCALE,
    lon: getElement(lons, index) / COORDINATE_SCALE,
    platformIds: [],
    lineIds: [],
    walkingTransfers: [],
  }));
}

/** Also fills `platformIds` of `stations`. */
function decodePlatforms(
  { ids, stationIndexes, codes, lats, lons }: TimetableSnapshot['platforms'],
  stations: Station[],
): Platform[] {
  return ids.map((id, index) => {
    const station = getElement(stations, getElement(stationIndexes, index));
    station.platformIds.push(id);
    return {
      id,
      stationId: station.id,
      code: getElement(codes, index),
      lat: getElement(lats, index) / COORDINATE_SCALE,
      lon: getElement(lons, index) / COORDINATE_SCALE,
    };
  });
}

function decodeLines({ ids, shortNames, modes, colors }: TimetableSnapshot['lines']): Line[] {
  return ids.map((id, index) => ({
    id,
    shortName: getElement(shortNames, index),
    mode: getElement(modes, index),
    color: getElement(colors, index),
    directions: [],
  }));
}

function addWalkingTransfers(
  {
    firstStationIndexes,
    secondStationIndexes,
    distancesMeters,
  }: TimetableSnapshot['walkingTransfers'],
  stations: Station[],
): void {
  firstStationIndexes.forEach((firstIndex, index) => {
    const first = getElement(stations, firstIndex);
    const second = getElement(stations, getElement(secondStationIndexes, index));
    const distanceMeters = getElement(distancesMeters, index);
    first.walkingTransfers.push({ stationId: second.id, distanceMeters });
    second.walkingTransfers.push({ stationId: first.id, distanceMeters });
  });
}

function getTransferStationIds(stations: Station[]): string[] {
  return [...new Set(stations)]
    .filter(({ lineIds, walkingTransfers }) => lineIds.length > 1 || walkingTransfers.length > 0)
    .map(({ id }) => id);
}

/** Also fills `lineIds` of `stations` and `directions` of `lines`. */
function decodeStopSequences(
  { stopSequences, platforms }: TimetableSnapshot,
  stations: Station[],
  lines: Line[],
): StopSequence[] {
  return stopSequences.directions.map((direction, index) => {
    const { id: lineId, directions } = getElement(
      lines,
      getElement(stopSequences.lineIndexes, index),
    );
    const isLoop = getElement(stopSequences.loopFlags, index);
    const runTimesSeconds = getElement(stopSequences.runTimesSeconds, index);
    const platformIndexes = getElement(stopSequences.platformIndexes, index);
    const stopCount = platformIndexes.length;
    if (stopCount < 2 || runTimesSeconds.length !== (isLoop ? stopCount : stopCount - 1)) {
      throw new RangeError(
        `line ${lineId}, direction ${direction} has ${stopCount} stops and ${runTimesSeconds.length} run times`,
      );
    }

    directions.push(direction);
    const getStation = (platformIndex: number) =>
      getElement(stations, getElement(platforms.stationIndexes, platformIndex));
    const stationIds = platformIndexes.map((platformIndex) => {
      const { id, lineIds } = getStation(platformIndex);
      if (!lineIds.includes(lineId)) {
        lineIds.push(lineId);
      }
      return id;
    });
    return {
      lineId,
      direction,
      stationIds,
      platformIds: platformIndexes.map((platformIndex) => getElement(platforms.ids, platformIndex)),
      runTimesSeconds,
      isLoop,
      // A getter, because `lineIds` are complete only after the last sequence.
      get transferStationIds() {
        return getTransferStationIds(platformIndexes.map(getStation));
      },
    };
  });
}

/**
 * Converts columns to objects and adds the derived fields. It runs at every app start, so it
 * resolves references by row index, never by id. Throws a `RangeError` for an invalid reference.
 */
export function decodeTables(snapshot: TimetableSnapshot): Timetable {
  const stations = decodeStations(snapshot.stations);
  const platforms = decodePlatforms(snapshot.platforms, stations);
  const lines = decodeLines(snapshot.lines);
  addWalkingTransfers(snapshot.walkingTransfers, stations);
  const stopSequences = decodeStopSequences(snapshot, stations, lines);
  return { metadata: snapshot.metadata, stations, platforms, lines, stopSequences };
}
