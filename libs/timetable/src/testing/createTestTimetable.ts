import { getElement } from '../collections';
import { linkTimetable } from '../linkTimetable';
import type { Coordinates, Mode, Timetable, TimetableMetadata } from '../model';

const RUN_TIME_SECONDS = 120;

/** About 1.1 km, so no station is near another unless a test positions it. */
const STATION_SPACING_DEGREES = 0.01;

export const TEST_METADATA: TimetableMetadata = {
  cityName: 'Testville',
  timeZone: 'Europe/Berlin',
  bounds: { south: 49, west: 9, north: 51, east: 11 },
  center: { lat: 50, lon: 10 },
  attribution: {
    publisher: 'Testville Transit',
    publisherUrl: null,
    license: null,
    licenseUrl: null,
    isModified: true,
  },
  searchRules: { abbreviations: {}, ignoredWords: [] },
  dataDate: '2026-01-01',
};

export interface TestLine {
  /** Also the short name. */
  id: string;
  mode?: Mode;
  /** Station ids by direction key. A list that ends at its first station is a loop. */
  directions: Record<string, string[]>;
}

export interface TestTimetableOptions {
  lines: TestLine[];
  walkingTransfers?: [string, string][];
  positions?: Record<string, Coordinates>;
  metadata?: Partial<TimetableMetadata>;
}

/** Each station is named by its id and has one platform, `<stationId>:1`. */
export function createTestTimetable(options: TestTimetableOptions): Timetable {
  const { lines, walkingTransfers = [], positions = {}, metadata } = options;
  const stationIds = new Set(lines.flatMap(({ directions }) => Object.values(directions).flat()));
  const stations = [...stationIds].map((id, index) => ({
    id,
    name: id,
    ...(positions[id] ?? {
      lat: Number((50 + index * STATION_SPACING_DEGREES).toFixed(2)),
      lon: 10,
    }),
  }));

  return linkTimetable({
    metadata: { ...TEST_METADATA, ...metadata },
    stations,
    platforms: stations.map(({ id, lat, lon }) => ({
      id: `${id}:1`,
      stationId: id,
      code: '',
      lat,
      lon,
    })),
    lines: lines.map(({ id, mode = 'subway' }) => ({ id, shortName: id, mode, color: '#224f86' })),
    stopSequences: lines.flatMap(({ id: lineId, directions }) =>
      Object.entries(directions).map(([direction, path]) => {
        const isLoop = getElement(path, 0) === path.at(-1);
        const stops = isLoop ? path.slice(0, -1) : path;
        return {
          lineId,
          direction,
          stationIds: stops,
          platformIds: stops.map((id) => `${id}:1`),
          runTimesSeconds: path.slice(1).map(() => RUN_TIME_SECONDS),
          isLoop,
        };
      }),
    ),
    walkingTransfers,
  });
}
