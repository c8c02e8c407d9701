import * as z from 'zod/mini';

import { MODES } from '../model';

export const SNAPSHOT_FORMAT_VERSION = 1;

/** Coordinates are stored as integers in units of 0.00001 degrees, which is about one meter. */
export const COORDINATE_SCALE = 100_000;

const latitudeSchema = z.number().check(z.gte(-90), z.lte(90));
const longitudeSchema = z.number().check(z.gte(-180), z.lte(180));

export const colorSchema = z.string().check(z.regex(/^#[0-9a-f]{6}$/));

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

// One check per column: a schema call per element would take most of the decoding time.
const stringColumnSchema = z.custom<string[]>(
  (column) => Array.isArray(column) && column.every((value) => typeof value === 'string'),
  'Expected an array of strings',
);
const integerColumnSchema = z.custom<number[]>(
  (column) => Array.isArray(column) && column.every(Number.isInteger),
  'Expected an array of integers',
);

/** Stations, platforms and transfers are tables stored by column. References are row indexes. */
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
    /** Relative to the station. */
    latOffsets: integerColumnSchema,
    lonOffsets: integerColumnSchema,
  }),
  walkingTransfers: z.object({
    firstStationIndexes: integerColumnSchema,
    secondStationIndexes: integerColumnSchema,
  }),
  lines: z.array(
    z.object({
      id: z.string(),
      shortName: z.string(),
      mode: z.enum(MODES),
      color: colorSchema,
      sequences: z.array(
        z.object({
          direction: z.string(),
          isLoop: z.boolean(),
          platformIndexes: integerColumnSchema,
          runTimesSeconds: integerColumnSchema,
        }),
      ),
    }),
  ),
});

export type TimetableSnapshot = z.infer<typeof snapshotSchema>;
