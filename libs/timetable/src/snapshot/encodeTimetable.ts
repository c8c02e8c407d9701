import { getMapValue } from '../collections';
import type { Timetable } from '../model';
import {
  COORDINATE_SCALE,
  SNAPSHOT_FORMAT_VERSION,
  type TimetableSnapshot,
} from './snapshotSchema';

function scaleCoordinate(degrees: number): number {
  return Math.round(degrees * COORDINATE_SCALE);
}

function mapIdsToIndexes(items: { id: string }[]): Map<string, number> {
  return new Map(items.map(({ id }, index) => [id, index]));
}

/** Returns the JSON value that `decodeTimetable` reads. Coordinates keep five decimals. */
export function encodeTimetable(timetable: Timetable): TimetableSnapshot {
  const { metadata, stations, platforms, lines, stopSequences } = timetable;
  const stationIndexes = mapIdsToIndexes(stations);
  const platformIndexes = mapIdsToIndexes(platforms);
  const lineIndexes = mapIdsToIndexes(lines);

  const transferPairs = stations.flatMap(({ walkingTransfers }, firstIndex) =>
    walkingTransfers
      .map(({ stationId }) => ({ firstIndex, secondIndex: getMapValue(stationIndexes, stationId) }))
      .filter(({ secondIndex }) => firstIndex < secondIndex),
  );

  return {
    formatVersion: SNAPSHOT_FORMAT_VERSION,
    metadata,
    stations: {
      ids: stations.map(({ id }) => id),
      names: stations.map(({ name }) => name),
      lats: stations.map(({ lat }) => scaleCoordinate(lat)),
      lons: stations.map(({ lon }) => scaleCoordinate(lon)),
    },
    platforms: {
      ids: platforms.map(({ id }) => id),
      stationIndexes: platforms.map(({ stationId }) => getMapValue(stationIndexes, stationId)),
      codes: platforms.map(({ code }) => code),
      lats: platforms.map(({ lat }) => scaleCoordinate(lat)),
      lons: platforms.map(({ lon }) => scaleCoordinate(lon)),
    },
    walkingTransfers: {
      firstStationIndexes: transferPairs.map(({ firstIndex }) => firstIndex),
      secondStationIndexes: transferPairs.map(({ secondIndex }) => secondIndex),
    },
    lines: lines.map(({ id, shortName, mode, color }) => ({ id, shortName, mode, color })),
    stopSequences: {
      lineIndexes: stopSequences.map(({ lineId }) => getMapValue(lineIndexes, lineId)),
      directions: stopSequences.map(({ direction }) => direction),
      loopFlags: stopSequences.map(({ isLoop }) => isLoop),
      platformIndexes: stopSequences.map(({ platformIds }) =>
        platformIds.map((id) => getMapValue(platformIndexes, id)),
      ),
      runTimesSeconds: stopSequences.map(({ runTimesSeconds }) => runTimesSeconds),
    },
  };
}
