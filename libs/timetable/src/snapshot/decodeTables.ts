import { getElement } from '../collections';
import { memoizeValue } from '../memoizeValue';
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

/** Also checks the column lengths, so that `decodePlatforms` cannot fail later. */
function addPlatformIds(platforms: TimetableSnapshot['platforms'], stations: Station[]): void {
  const { ids, stationIndexes } = platforms;
  if (Object.values(platforms).some((column) => column.length !== ids.length)) {
    throw new RangeError(`each column of platforms must have ${ids.length} rows`);
  }
  stationIndexes.forEach((stationIndex, index) => {
    getElement(stations, stationIndex).platformIds.push(getElement(ids, index));
  });
}

function decodePlatforms({ stations, platforms }: TimetableSnapshot): Platform[] {
  return platforms.ids.map((id, index) => ({
    id,
    stationId: getElement(stations.ids, getElement(platforms.stationIndexes, index)),
    code: getElement(platforms.codes, index),
    lat: getElement(platforms.lats, index) / COORDINATE_SCALE,
    lon: getElement(platforms.lons, index) / COORDINATE_SCALE,
  }));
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
  const lines = decodeLines(snapshot.lines);
  addPlatformIds(snapshot.platforms, stations);
  addWalkingTransfers(snapshot.walkingTransfers, stations);
  const stopSequences = decodeStopSequences(snapshot, stations, lines);
  const getPlatforms = memoizeValue(() => decodePlatforms(snapshot));
  return {
    metadata: snapshot.metadata,
    stations,
    lines,
    stopSequences,
    // The largest table, which the first screen does not need.
    get platforms() {
      return getPlatforms();
    },
  };
}
