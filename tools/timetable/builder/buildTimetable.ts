import { getMapValue, linkTimetable, type Timetable } from '@gleisfunk/timetable';

import { InputError } from '../../shared/InputError';
import type { CityConfig } from '../cityConfig';
import { createMetadata } from './createMetadata';
import { createStopSequences } from './createStopSequences';
import { findWalkingTransfers } from './findWalkingTransfers';
import { groupLines, type GroupedLine } from './groupLines';
import { groupStations, type DraftStation } from './groupStations';
import { compareIds, createIdPart } from './ids';
import { addSoleServices, selectPatterns } from './selectPatterns';
import type { SourceNetwork } from './sourceNetwork';
import { createStationPatterns, type StationPattern } from './stationPatterns';

export interface BuildResult {
  timetable: Timetable;
  /** What the timetable leaves out: counts by description. */
  omissions: Record<string, number>;
}

interface LinePatterns {
  line: GroupedLine['line'];
  patterns: StationPattern[];
  selectedPatterns: StationPattern[];
}

function selectLinePatterns(
  groupedLines: GroupedLine[],
  stationsByStopId: Map<string, DraftStation>,
  isExcludedStop: (stopId: string) => boolean,
): LinePatterns[] {
  const lines = groupedLines.map(({ line, routes }) => {
    const sourcePatterns = routes.flatMap(({ patterns }) => patterns);
    const patterns = createStationPatterns(sourcePatterns, stationsByStopId, isExcludedStop);
    return { line, patterns, mainPatterns: selectPatterns(patterns) };
  });
  const mainStops = lines.flatMap(({ mainPatterns }) => mainPatterns.flatMap(({ stops }) => stops));
  const mainStations = new Set(mainStops.map(({ station }) => station));
  return lines
    .filter(({ mainPatterns }) => mainPatterns.length > 0)
    .map(({ line, patterns, mainPatterns }) => ({
      line,
      patterns,
      selectedPatterns: addSoleServices(patterns, mainPatterns, mainStations),
    }));
}

export function buildTimetable(network: SourceNetwork, city: CityConfig): BuildResult {
  const stationsByStopId = groupStations(network, city);
  const groupedLines = groupLines(network, stationsByStopId, city);
  const isExcludedStop = (stopId: string) =>
    city.excludedStopPattern !== undefined &&
    getMapValue(network.stops, stopId).name.search(city.excludedStopPattern) >= 0;
  const lines = selectLinePatterns(groupedLines, stationsByStopId, isExcludedStop);
  if (lines.length === 0) {
    throw new InputError(
      `None of the ${network.routes.length} routes with trips connects two stations and stops in ${city.cityName}. Check stopIdPrefix and bounds if you passed a city config.`,
    );
  }

  const stopSequences = lines.flatMap(({ line, selectedPatterns }) =>
    createStopSequences(line, selectedPatterns),
  );
  const servedStops = lines
    .flatMap(({ selectedPatterns }) => selectedPatterns)
    .flatMap(({ stops, isLoop }) => (isLoop ? stops.slice(0, -1) : stops));
  const servedStations = new Set(servedStops.map(({ station }) => station));
  const stations = [...servedStations].sort((a, b) => compareIds(a.id, b.id));
  const platforms = [...new Set(servedStops.map(({ stopId }) => stopId))]
    .sort(compareIds)
    .map((stopId) => {
      const { platformCode: code, lat, lon } = getMapValue(network.stops, stopId);
      const stationId = getMapValue(stationsByStopId, stopId).id;
      return { id: createIdPart(stopId), stationId, code, lat, lon };
    });

  const declaredTransfers = network.transfers.flatMap((stopIds): [DraftStation, DraftStation][] => {
    const [from, to] = stopIds.map((stopId) => stationsByStopId.get(stopId));
    return from && to && servedStations.has(from) && servedStations.has(to) ? [[from, to]] : [];
  });

  return {
    timetable: linkTimetable({
      metadata: createMetadata(city, { stations, stopSequences }, network.dataDate),
      stations,
      platforms,
      lines: lines.map(({ line }) => line),
      stopSequences,
      walkingTransfers: findWalkingTransfers(stations, declaredTransfers),
    }),
    omissions: {
      'routes outside the city':
        network.routes.length - groupedLines.flatMap(({ routes }) => routes).length,
      'lines that serve only one station': groupedLines.length - lines.length,
      'patterns that are short workings, depot runs or diversions':
        lines.flatMap(({ patterns }) => patterns).length - stopSequences.length,
      'stations that only omitted routes and patterns serve':
        new Set(stationsByStopId.values()).size - stations.length,
      'lineColors of the city config that match no line id': Object.keys(
        city.lineColors ?? {},
      ).filter((lineId) => !lines.some(({ line }) => line.id === lineId)).length,
    },
  };
}
