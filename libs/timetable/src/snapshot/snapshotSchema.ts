import * as z from 'zod/mini';

import { MODES, type Mode } from '../model';

export const SNAPSHOT_FORMAT_VERSION = 1;

/** Coordinates are stored as integers in units of 0.00001 degrees, which is about one meter. */
export const COORDINATE_SCALE = 100_000;

const latitudeSchema = z.number().check(z.gte(-90), z.lte(90));
const longitudeSchema = z.number().check(z.gte(-180), z.lte(180));

const COLOR_PATTERN = /^#[0-9a-f]{6}$/;

export const colorSchema = z.string().check(z.regex(COLOR_PATTERN));

export const metadataSchema = z.object({
  cityName: z.string(),
  timeZone: z.string(),
  bounds: z.object({
    south: latitudeSchema,
    west: longitudeSchema,
    north: latitudeSchema,
    east: longitudeSchema,
  }),
  center: z.object({ lat: latitudeSchema, lon: longitudeSchema }),
  attribution: z.object({
    publisher: z.string(),
    publisherUrl: z.nullable(z.string()),
    license: z.nullable(z.string()),
    licenseUrl: z.nullable(z.string()),
    isModified: z.boolean(),
  }),
  searchRules: z.object({
    abbreviations: z.record(z.string(), z.string()),
    ignoredWords: z.array(z.string()),
  }),
  dataDate: z.iso.date(),
});

/** Checks a column in one call: a schema call per element would take most of the decoding time. */
function createColumnSchema<Value>(isValid: (value: unknown) => boolean, description: string) {
  return z.custom<Value[]>(
    (column) => Array.isArray(column) && column.every(isValid),
    `Expected an array of ${description}`,
  );
}

const stringColumnSchema = createColumnSchema<string>(
  (value) => typeof value === 'string',
  'strings',
);
const booleanColumnSchema = createColumnSchema<boolean>(
  (value) => typeof value === 'boolean',
  'booleans',
);
const integerColumnSchema = createColumnSchema<number>(Number.isInteger, 'integers');
const integerListColumnSchema = createColumnSchema<number[]>(
  (list) => Array.isArray(list) && list.every(Number.isInteger),
  'integer arrays',
);
const modeColumnSchema = createColumnSchema<Mode>(
  (value) => MODES.some((mode) => mode === value),
  'modes',
);
const colorColumnSchema = createColumnSchema<string>(
  (value) => typeof value === 'string' && COLOR_PATTERN.test(value),
  'colors as #rrggbb',
);

/** Tables are stored by column. References are row indexes. */
export const snapshotSchema = z.object({
  formatVersion: z.literal(SNAPSHOT_FORMAT_VERSION),
  metadata: metadataSchema,
  stations: z.object({
    ids: stringColumnSchema,
    names: stringColumnSchema,
    lats: integerColumnSchema,
    lons: integerColumnSchema,
  }),
  platforms: z.object({
    ids: stringColumnSchema,
    stationIndexes: integerColumnSchema,
    codes: stringColumnSchema,
    lats: integerColumnSchema,
    lons: integerColumnSchema,
  }),
  /** Sorted by distance, so that decoding need not sort those of each station. */
  walkingTransfers: z.object({
    firstStationIndexes: integerColumnSchema,
    secondStationIndexes: integerColumnSchema,
    distancesMeters: integerColumnSchema,
  }),
  lines: z.object({
    ids: stringColumnSchema,
    shortNames: stringColumnSchema,
    modes: modeColumnSchema,
    colors: colorColumnSchema,
  }),
  stopSequences: z.object({
    lineIndexes: integerColumnSchema,
    directions: stringColumnSchema,
    loopFlags: booleanColumnSchema,
    platformIndexes: integerListColumnSchema,
    runTimesSeconds: integerListColumnSchema,
  }),
});

export type TimetableSnapshot = z.infer<typeof snapshotSchema>;
