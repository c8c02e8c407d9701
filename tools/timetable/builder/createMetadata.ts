import type { Bounds, Coordinates, TimetableDraft, TimetableMetadata } from '@gleisfunk/timetable';

import type { CityConfig } from '../cityConfig';
import { addToTotal, findMaxBy } from './aggregates';

type Network = Pick<TimetableDraft, 'stations' | 'stopSequences'>;

function getExtent(points: Coordinates[]): Bounds {
  return points.reduce(
    ({ south, west, north, east }, { lat, lon }) => ({
      south: Math.min(south, lat),
      west: Math.min(west, lon),
      north: Math.max(north, lat),
      east: Math.max(east, lon),
    }),
    { south: 90, west: 180, north: -90, east: -180 },
  );
}

function findMainInterchange({ stations, stopSequences }: Network): Coordinates {
  const stopCounts = new Map<string, number>();
  for (const stationId of stopSequences.flatMap(({ stationIds }) => stationIds)) {
    addToTotal(stopCounts, stationId, 1);
  }
  const { lat, lon } = findMaxBy(stations, ({ id }) => stopCounts.get(id) ?? 0);
  return { lat, lon };
}

export function createMetadata(
  city: CityConfig,
  network: Network,
  dataDate: string,
): TimetableMetadata {
  return {
    cityName: city.cityName,
    timeZone: city.timeZone,
    bounds: city.bounds ?? getExtent(network.stations),
    center: city.center ?? findMainInterchange(network),
    attribution: { ...city.attribution, isModified: true },
    searchRules: city.searchRules ?? { abbreviations: {}, ignoredWords: [] },
    dataDate,
  };
}
