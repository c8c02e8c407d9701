import { indexById, type Timetable } from '@gleisfunk/timetable';
import { TEST_METADATA } from '@gleisfunk/timetable/src/testing/createTestTimetable';

import { buildTimetable } from '../builder/buildTimetable';
import type { SourceRoute, SourceStop } from '../builder/sourceNetwork';
import type { CityConfig } from '../cityConfig';

interface TestRoute extends Partial<Omit<SourceRoute, 'patterns'>> {
  /** Weights by space-separated stop ids, for example `{ 'A B C': 10 }`. */
  patterns: Record<string, number>;
}

interface TestNetwork {
  /** Overrides by stop id. By default a stop is named by its id and is kilometers from others. */
  stops?: Record<string, Partial<SourceStop>>;
  transfers?: [string, string][];
  city?: Partial<CityConfig>;
}

export function buildTestTimetable(testRoutes: TestRoute[], network: TestNetwork = {}): Timetable {
  const routes = testRoutes.map(({ patterns, ...route }): SourceRoute => ({
    name: 'U1',
    mode: 'subway',
    agencyId: 'agency',
    color: null,
    ...route,
    patterns: Object.entries(patterns).map(([path, weight]) => ({
      stopIds: path.split(' '),
      weight,
      offsetsSeconds: null,
    })),
  }));
  const stopIds = new Set(
    routes.flatMap(({ patterns }) => patterns.flatMap(({ stopIds }) => stopIds)),
  );
  const stops = [...stopIds].map((id, index) => ({
    id,
    name: id,
    lat: 50 + index / 10,
    lon: 10,
    parentId: null,
    platformCode: '',
    ...network.stops?.[id],
  }));
  const { cityName, timeZone, attribution, dataDate } = TEST_METADATA;

  return buildTimetable(
    { stops: indexById(stops), routes, transfers: network.transfers ?? [], dataDate },
    { cityName, timeZone, attribution, ...network.city },
  ).timetable;
}

/** Returns each stop sequence as space-separated station ids, sorted. */
export function getPaths({ stopSequences }: Timetable): string[] {
  return stopSequences.map(({ stationIds }) => stationIds.join(' ')).sort();
}
