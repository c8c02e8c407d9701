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

function decodePlatforms({ stations, platforms }: TimetableSnapshot): Platform[] {
  return platforms.ids.map((id, index) => {
    const stationIndex = getElement(platforms.stationIndexes, index);
    const lat = getElement(stations.lats, stationIndex) + getElement(platforms.latOffsets, index);
    const lon = getElement(stations.lons, stationIndex) + getElement(platforms.lonOffsets, index);
    return {
      id,
      stationId: getElement(stations.ids, stationIndex),
      code: getElement(platforms.codes, index),
      lat: lat / COORDINATE_SCALE,
      lon: lon / COORDINATE_SCALE,
    };
  });
}

function decodeStopSequences(
  { lines }: TimetableSnapshot,
  platforms: Platform[],
): TimetableDraft['stopSequences'] {
  return lines.flatMap(({ id: lineId, sequences }) =>
    sequences.map(({ direction, isLoop, platformIndexes, runTimesSeconds }) => {
      const stopCount = platformIndexes.length;
      if (stopCount < 2 || runTimesSeconds.length !== (isLoop ? stopCount : stopCount - 1)) {
        throw new RangeError(
          `line ${lineId}, direction ${direction} has ${stopCount} stops and ${runTimesSeconds.length} run times`,
        );
      }
      const stops = platformIndexes.map((index) => getElement(platforms, index));
      const stationIds = stops.map(({ stationId }) => stationId);
      const platformIds = stops.map(({ id }) => id);
      return { lineId, direction, stationIds, platformIds, runTimesSeconds, isLoop };
    }),
  );
}

function decodeDraft(snapshot: TimetableSnapshot): TimetableDraft {
  const { metadata, stations, walkingTransfers, lines } = snapshot;
  const platforms = decodePlatforms(snapshot);
  return {
    metadata,
    stations: stations.ids.map((id, index) => ({
      id,
      name: getElement(stations.names, index),
      lat: getElement(stations.lats, index) / COORDINATE_SCALE,
      lon: getElement(stations.lons, index) / COORDINATE_SCALE,
    })),
    platforms,
    lines: lines.map(({ id, shortName, mode, color }) => ({ id, shortName, mode, color })),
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
