import { colorSchema, metadataSchema, MODES } from '@gleisfunk/timetable';
import * as z from 'zod/mini';

import { InputError } from '../shared/InputError';
import { readJsonFile } from './jsonFile';

const regExpSchema = z.pipe(
  z.string(),
  z.transform((source, context) => {
    try {
      return new RegExp(source, 'gu');
    } catch (error) {
      context.issues.push({ code: 'custom', message: String(error), input: source });
      return z.NEVER;
    }
  }),
);

export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const { bounds, center, attribution, searchRules } = metadataSchema.shape;

const cityConfigSchema = z.strictObject({
  cityName: z.string(),
  timeZone: z.string().check(z.refine(isTimeZone, 'Expected an IANA time zone')),
  attribution: z.omit(attribution, { isModified: true }),
  /** Only lines with a stop inside are kept. Default: the extent of all stations. */
  bounds: z.optional(
    bounds.check(
      z.refine(
        ({ south, west, north, east }) => south < north && west < east,
        'Expected south < north and west < east',
      ),
    ),
  ),
  /** Default: the station at which the most directions stop. */
  center: z.optional(center),
  /** Selects lines more exactly than `bounds` if the stop ids encode the municipality. */
  stopIdPrefix: z.optional(z.string()),
  /** Applied in order to every stop name. */
  nameRules: z.optional(z.array(z.object({ pattern: regExpSchema, replacement: z.string() }))),
  /** Matches the names of timing points that the source lists as stops. */
  excludedStopPattern: z.optional(regExpSchema),
  searchRules: z.optional(searchRules),
  modeColors: z.optional(z.partialRecord(z.enum(MODES), colorSchema)),
  /** By line id. */
  lineColors: z.optional(z.record(z.string(), colorSchema)),
});

export type CityConfig = z.output<typeof cityConfigSchema>;

export async function readCityConfig(path: string): Promise<CityConfig> {
  const result = cityConfigSchema.safeParse(await readJsonFile(path), {
    error: z.locales.en().localeError,
  });
  if (!result.success) {
    throw new InputError(`${path} is not a valid city config:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
