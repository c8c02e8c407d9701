import * as z from 'zod/mini';

import { USAGE_EVENT_NAMES, USAGE_PROPERTY_NAMES } from './counters';

export const MIN_SHOWN_USAGE_COUNT = 5;

/** The dashboard's periods, in days up to and including today. */
export const USAGE_PERIODS = [7, 30] as const;
export type UsagePeriod = (typeof USAGE_PERIODS)[number];

/** `null` stands for a count under `MIN_SHOWN_USAGE_COUNT`, zero included. */
const maskedCountSchema = z.nullable(z.int().check(z.minimum(MIN_SHOWN_USAGE_COUNT)));
export type MaskedCount = z.infer<typeof maskedCountSchema>;

const seriesSchema = z.object({
  /** Oldest first. The last entry is today, which is incomplete. */
  days: z.array(z.object({ day: z.iso.date(), count: maskedCountSchema })),
  total: maskedCountSchema,
  /** Of the complete days. */
  dailyAverage: maskedCountSchema,
  /** The complete days against the same days one period earlier; 0.1 is 10% more. */
  change: z.nullable(z.number()),
});
export type UsageSeries = z.infer<typeof seriesSchema>;

/** A count and its ratio to a reference count. The ratio is `null` if either one is masked. */
const rateSchema = z.object({
  count: maskedCountSchema,
  total: maskedCountSchema,
  ratio: z.nullable(z.number()),
});
export type UsageRate = z.infer<typeof rateSchema>;

const breakdownSchema = z.object({
  name: z.enum(USAGE_EVENT_NAMES),
  property: z.enum(USAGE_PROPERTY_NAMES),
  /** Largest first. `share` is relative to the unmasked entries, so it reveals no masked one. */
  entries: z.array(
    z.object({ value: z.string(), count: maskedCountSchema, share: z.nullable(z.number()) }),
  ),
});
export type UsageBreakdown = z.infer<typeof breakdownSchema>;

/** Everything that the dashboard shows for one period. */
const summarySchema = z.object({
  firstDay: z.iso.date(),
  lastDay: z.iso.date(),
  hasCounts: z.boolean(),
  series: z.record(z.enum(['activeDevices', 'trips', 'reports']), seriesSchema),
  /** In both funnels, each step is relative to the first. */
  tripFunnel: z.record(z.enum(['started', 'boarded', 'arrived']), rateSchema),
  reportFunnel: z.record(z.enum(['started', 'submitted', 'published']), rateSchema),
  alertOpenRates: z.record(z.enum(['all', 'trip', 'follow']), rateSchema),
  successRates: z.record(z.enum(['search', 'location', 'notifications']), rateSchema),
  breakdowns: z.record(
    z.enum(['tripEndings', 'reportRefusals', 'languages', 'platforms', 'screens']),
    breakdownSchema,
  ),
});
export type UsageSummary = z.infer<typeof summarySchema>;

/** The response of `getUsageSummaries`, by `UsagePeriod`. */
export const usageSummariesSchema = z.object({ 7: summarySchema, 30: summarySchema });
export type UsageSummaries = z.infer<typeof usageSummariesSchema>;
