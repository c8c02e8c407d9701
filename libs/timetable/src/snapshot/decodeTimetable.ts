import * as z from 'zod/mini';

import { getElement } from '../collections';
import { linkTimetable, type TimetableDraft } from '../linkTimetable';
import type { Platform, Timetable } from '../model';
import {
  COORDINATE_SCALE,
  SNAPSHOT_FORMAT_VERSION,
  snapshotSchema,
  type TimetableSnapshot,
} from './snapshotSchema';

export class InvalidSnapshotError extends Error {
  override name = 'InvalidSnapshotError';

  constructor(reason: string, options?: ErrorOptions) {
    super(`Invalid timetable snapshot: ${reason}`, options);
  }
}

function parseSnapshot(snapshot: unknown): TimetableSnapshot {
  const result = snapshotSchema.safeParse(snapshot, { reportInput: true });
  if (result.success) {
    return result.data;
  }
  const { path, message, input } = getElement(result.error.issues, 0);
  throw new InvalidSnapshotError(
    path[0] === 'formatVersion'
      ? `formatVersion is ${String(input)}, expected ${SNAPSHOT_FORMAT_VERSION}`
      : `${path.join('.') || 'root'}: ${message}`,
  );
}

function decodeStations({ stations }: TimetableSnapshot): TimetableDraft['stations'] {
  return stations.ids.map((id, index) => ({
    id,
    name: getElement(stations.names, index),
    lat: getElement(stations.lats, index) / COORDINATE_SCALE,
    lon: getElement(stations.lons, index) / COORDINATE_SCALE,
  }));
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

function decodeStopSequences(
  { lines, stopSequences }: TimetableSnapshot,
  platforms: Platform[],
): TimetableDraft['stopSequences'] {
  const getPlatform = (platformIndex: number) => getElement(platforms, platformIndex);
  return stopSequences.directions.map((direction, index) => {
    const lineId = getElement(lines, getElement(stopSequences.lineIndexes, index)).id;
    const isLoop = getElement(stopSequences.loopFlags, index);
    const runTimesSeconds = getElement(stopSequences.runTimesSeconds, index);
    const stops = getElement(stopSequences.platformIndexes, index).map(getPlatform);
    if (stops.length < 2 || runTimesSeconds.length !== (isLoop ? stops.length : stops.length - 1)) {
      throw new RangeError(
        `line ${lineId}, direction ${direction} has ${stops.length} stops and ${runTimesSeconds.length} run times`,
      );
    }
    const stationIds = stops.map(({ stationId }) => stationId);
    const platformIds = stops.map(({ id }) => id);
    return { lineId, direction, stationIds, platformIds, runTimesSeconds, isLoop };
  });
}

function decodeDraft(snapshot: TimetableSnapshot): TimetableDraft {
  const { metadata, stations, walkingTransfers, lines } = snapshot;
  const platforms = decodePlatforms(snapshot);
  return {
    metadata,
    stations: decodeStations(snapshot),
    platforms,
    lines,
    stopSequences: decodeStopSequences(snapshot, platforms),
    walkingTransfers: walkingTransfers.firstStationIndexes.map((firstIndex, index) => [
      getElement(stations.ids, firstIndex),
      getElement(stations.ids, getElement(walkingTransfers.secondStationIndexes, index)),
    ]),
  };
}

/** Returns the data date without the cost of decoding `snapshot`. */
export function getSnapshotDataDate(snapshot: unknown): string {
  return z.pick(snapshotSchema, { metadata: true }).parse(snapshot).metadata.dataDate;
}

/** Throws an `InvalidSnapshotError` if `snapshot` is malformed or has another format version. */
export function decodeTimetable(snapshot: unknown): Timetable {
  const parsedSnapshot = parseSnapshot(snapshot);
  try {
    return linkTimetable(decodeDraft(parsedSnapshot));
  } catch (error) {
    if (error instanceof RangeError) {
      throw new InvalidSnapshotError(error.message, { cause: error });
    }
    throw error;
  }
}
