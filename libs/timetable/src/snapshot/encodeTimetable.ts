import { getElement, getMapValue } from '../collections';
import { getDistanceMeters } from '../distance';
import type { Timetable, TimetableDraft } from '../model';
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

function encodeWalkingTransfers(
  { stations, walkingTransfers }: TimetableDraft,
  stationIndexes: Map<string, number>,
): TimetableSnapshot['walkingTransfers'] {
  // From the stored coordinates, so that encoding a decoded timetable gives the same snapshot.
  const getPosition = (index: number) => {
    const { lat, lon } = getElement(stations, index);
    return {
      lat: scaleCoordinate(lat) / COORDINATE_SCALE,
      lon: scaleCoordinate(lon) / COORDINATE_SCALE,
    };
  };
  const rows = walkingTransfers
    .map((stationIds) => {
      const indexes = stationIds.map((id) => getMapValue(stationIndexes, id));
      const [first, second] = [Math.min(...indexes), Math.max(...indexes)];
      const meters = getDistanceMeters(getPosition(first), getPosition(second));
      return { first, second, meters: Math.round(meters) };
    })
    .sort((a, b) => a.meters - b.meters || a.first - b.first || a.second - b.second);
  return {
    firstStationIndexes: rows.map(({ first }) => first),
    secondStationIndexes: rows.map(({ second }) => second),
    distancesMeters: rows.map(({ meters }) => meters),
  };
}

export function encodeDraft(draft: TimetableDraft): TimetableSnapshot {
  const { metadata, stations, platforms, lines, stopSequences } = draft;
  const stationIndexes = mapIdsToIndexes(stations);
  const platformIndexes = mapIdsToIndexes(platforms);
  const lineIndexes = mapIdsToIndexes(lines);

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
    walkingTransfers: encodeWalkingTransfers(draft, stationIndexes),
    lines: {
      ids: lines.map(({ id }) => id),
      shortNames: lines.map(({ shortName }) => shortName),
      modes: lines.map(({ mode }) => mode),
      colors: lines.map(({ color }) => color),
    },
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

/** Returns the JSON value that `decodeTimetable` reads. Coordinates keep five decimals. */
export function encodeTimetable(timetable: Timetable): TimetableSnapshot {
  const walkingTransfers = timetable.stations.flatMap(({ id, walkingTransfers: transfers }) =>
    transfers
      .filter(({ stationId }) => id < stationId)
      .map(({ stationId }): [string, string] => [id, stationId]),
  );
  return encodeDraft({ ...timetable, walkingTransfers });
}
