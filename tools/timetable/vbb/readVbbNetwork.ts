import { indexById, MODES } from '@gleisfunk/timetable';
import * as z from 'zod/mini';

import type { SourceNetwork, SourceStop } from '../builder/sourceNetwork';
import { readJsonFile } from '../jsonFile';

/** The packages carry no date. Update this month together with their pinned versions. */
const DATA_DATE = '2025-10-01';

const stopSchema = z.object({
  id: z.string(),
  name: z.string(),
  location: z.object({ latitude: z.number(), longitude: z.number() }),
});

const stationsSchema = z.record(z.string(), z.extend(stopSchema, { stops: z.array(stopSchema) }));

const linesSchema = z.array(
  z.object({
    name: z.string(),
    operator: z.string(),
    product: z.enum(MODES),
    variants: z.array(z.object({ stops: z.array(z.string()), trips: z.number() })),
  }),
);

function readPackageFile(specifier: string): Promise<unknown> {
  return readJsonFile(require.resolve(specifier));
}

/** The suffix of a VBB stop id is an internal number, so no stop has a platform code. */
function createSourceStop(
  { id, name, location }: z.infer<typeof stopSchema>,
  parentId: string | null,
): SourceStop {
  return { id, name, lat: location.latitude, lon: location.longitude, parentId, platformCode: '' };
}

/** Reads the npm packages `vbb-stations` and `vbb-lines`, which have trip counts but no times. */
export async function readVbbNetwork(): Promise<SourceNetwork> {
  const stations = stationsSchema.parse(await readPackageFile('vbb-stations/full.json'));
  const lines = linesSchema.parse(await readPackageFile('vbb-lines/data.json'));

  const stops = Object.values(stations).flatMap((station) => [
    createSourceStop(station, null),
    ...station.stops.map((stop) => createSourceStop(stop, station.id)),
  ]);

  return {
    stops: indexById(stops),
    routes: lines.map(({ name, operator, product, variants }) => ({
      name,
      mode: product,
      agencyId: operator,
      color: null,
      patterns: variants.map(({ stops: stopIds, trips }) => ({
        stopIds,
        weight: trips,
        offsetsSeconds: null,
      })),
    })),
    transfers: [],
    dataDate: DATA_DATE,
  };
}
