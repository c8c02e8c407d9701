import * as z from 'zod/mini';

import { KNOWN_USAGE_CONSENT_VERSIONS } from './consent';
import { dailyUsageCountsSchema, MAX_PENDING_USAGE_AGE_DAYS } from './counts';

/** One day more than a device keeps, for a batch that is in transit at midnight. */
export const MAX_USAGE_BATCH_AGE_DAYS = MAX_PENDING_USAGE_AGE_DAYS + 1;

/** The days that a device keeps: the past ones, today and tomorrow. */
export const MAX_USAGE_BATCH_DAY_COUNT = MAX_PENDING_USAGE_AGE_DAYS + 2;

export const MAX_DAILY_USAGE_BATCH_COUNT = 200;

/** The length of a batch as JSON. Every counter at its maximum on every day fits. */
export const MAX_USAGE_BATCH_LENGTH = 40_000;

const batchContentSchema = z.strictObject({
  /** Random, and repeated on a retry. Version 4 holds neither a time nor a device identifier. */
  batchId: z.uuidv4(),
  consentVersion: z.literal(KNOWN_USAGE_CONSENT_VERSIONS),
  days: dailyUsageCountsSchema.check(
    z.refine((days) => {
      const dayCount = Object.keys(days).length;
      return dayCount >= 1 && dayCount <= MAX_USAGE_BATCH_DAY_COUNT;
    }, `days must have 1 to ${MAX_USAGE_BATCH_DAY_COUNT} entries`),
    z.refine(
      (days) => Object.values(days).every((counts) => Object.keys(counts).length > 0),
      'days has an entry without a count',
    ),
  ),
});
export type UsageBatch = z.infer<typeof batchContentSchema>;

/** The request of `recordUsageBatch`. An oversized one is refused before its entries are parsed. */
export const usageBatchSchema = z.pipe(
  z
    .unknown()
    .check(
      z.refine(
        (request) => JSON.stringify(request ?? null).length <= MAX_USAGE_BATCH_LENGTH,
        `The request is longer than ${MAX_USAGE_BATCH_LENGTH} characters`,
      ),
    ),
  batchContentSchema,
);
