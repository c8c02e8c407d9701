import {
  getDistanceMeters,
  getElement,
  getMapValue,
  groupByKey,
  MODES,
  type Coordinates,
  type TimetableDraft,
} from '@gleisfunk/timetable';

import type { CityConfig } from '../cityConfig';
import { findComponents, sumBy } from './aggregates';
import { compareIds, createIdPart, getNationalId } from './ids';
import { hasPosition, type SourceNetwork, type SourceStop } from './sourceNetwork';

const MAX_MERGE_DISTANCE_METERS = 400;
const MAX_STATION_RADIUS_METERS = 2000;

/** Planning systems add a counter, as in "Barmbek(2)", where a line visits a station twice. */
const COUNTER_SUFFIX_PATTERN = /(?<=\S)\(\d\)$/;

export type DraftStation = TimetableDraft['stations'][number];

/** The stops that share a parent or a national id. */
interface StopGroup {
  station: DraftStation;
  stops: SourceStop[];
  /** Index in `MODES` of the most prominent mode that stops here. */
  modeRank: number;
}

function applyNameRules(name: string, { nameRules = [] }: CityConfig): string {
  const cleanedName = nameRules.reduce(
    (text, { pattern, replacement }) => text.replace(pattern, replacement),
    name.normalize().replace(COUNTER_SUFFIX_PATTERN, ''),
  );
  return cleanedName.replace(/\s+/g, ' ').trim() || name;
}

function getCentroid(points: Coordinates[]): Coordinates {
  return {
    lat: sumBy(points, ({ lat }) => lat) / points.length,
    lon: sumBy(points, ({ lon }) => lon) / points.length,
  };
}

function getParent({ parentId }: SourceStop, network: SourceNetwork): SourceStop | undefined {
  return parentId === null ? undefined : network.stops.get(parentId);
}

function getModeRanksByStopId({ routes }: SourceNetwork): Map<string, number> {
  const modeRanks = new Map<string, number>();
  for (const { mode, patterns } of routes) {
    const modeRank = MODES.indexOf(mode);
    for (const stopId of patterns.flatMap(({ stopIds }) => stopIds)) {
      modeRanks.set(stopId, Math.min(modeRank, modeRanks.get(stopId) ?? modeRank));
    }
  }
  return modeRanks;
}

/**
 * Returns the stops by parent or national id. If that joins distant stops, as a `parent_station` of
 * "NULL" does, only the parents that have a row count.
 */
function groupStops(stops: SourceStop[], network: SourceNetwork): [string, SourceStop[]][] {
  const groups = groupByKey(stops, ({ id, parentId }) => getNationalId(parentId ?? id));
  return [...groups].flatMap(([groupId, members]): [string, SourceStop[]][] => {
    const mainStop = getElement(members, 0);
    if (members.every((stop) => getDistanceMeters(mainStop, stop) <= MAX_STATION_RADIUS_METERS)) {
      return [[groupId, members]];
    }
    return [...groupByKey(members, (stop) => (getParent(stop, network) ?? stop).id)];
  });
}

function createStopGroups(network: SourceNetwork, city: CityConfig): StopGroup[] {
  const modeRanks = getModeRanksByStopId(network);
  const getModeRank = ({ id }: SourceStop) => getMapValue(modeRanks, id);
  const servedStops = [...modeRanks.keys()]
    .map((stopId) => getMapValue(network.stops, stopId))
    .sort((a, b) => getModeRank(a) - getModeRank(b) || compareIds(a.id, b.id));

  return groupStops(servedStops, network).map(([groupId, stops]) => {
    const mainStop = getElement(stops, 0);
    const parent = getParent(mainStop, network);
    const { lat, lon } = parent && hasPosition(parent) ? parent : getCentroid(stops);
    const name = applyNameRules((parent ?? mainStop).name, city);
    const station = { id: createIdPart(groupId), name, lat, lon };
    return { station, stops, modeRank: getModeRank(mainStop) };
  });
}

/**
 * Returns the station of every served stop and of its parent, by source id. Nearby groups with the
 * same name merge. The group with the most prominent mode, then the lowest id, gives the station
 * its id and position, so that neither depends on trip counts.
 */
export function groupStations(network: SourceNetwork, city: CityConfig): Map<string, DraftStation> {
  const groups = createStopGroups(network, city).sort(
    (a, b) => a.modeRank - b.modeRank || compareIds(a.station.id, b.station.id),
  );
  const groupsByName = groupByKey(groups, ({ station }) => station.name.toLowerCase());
  const mergedGroups = [...groupsByName.values()].flatMap((sameNameGroups) =>
    findComponents(
      sameNameGroups,
      (a, b) => getDistanceMeters(a.station, b.station) <= MAX_MERGE_DISTANCE_METERS,
    ),
  );

  const stationsByStopId = new Map<string, DraftStation>();
  for (const members of mergedGroups) {
    const { station } = getElement(members, 0);
    for (const { id, parentId } of members.flatMap(({ stops }) => stops)) {
      stationsByStopId.set(id, station);
      if (parentId !== null && !stationsByStopId.has(parentId)) {
        stationsByStopId.set(parentId, station);
      }
    }
  }
  return stationsByStopId;
}
