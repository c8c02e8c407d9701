import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import * as z from 'zod/mini';

import { mergeUsageCounts, type DailyUsageCounts, type UsageCounts } from './counts';

/** Firestore sustains a limited write rate on one document, so a day has several. */
export const USAGE_SHARD_COUNT = 8;

export const USAGE_RETENTION_MONTHS = 13;

/** The document `usageTotals/{day}_{shardIndex}`, without `schemaVersion`. */
export const usageShardSchema = z.object({
  day: z.iso.date(),
  counts: z.record(z.string(), z.int()),
});
export type UsageShard = z.infer<typeof usageShardSchema>;

export function getUsageShardId(day: string, shardIndex: number): string {
  return `${day}_${shardIndex}`;
}

export function sumUsageShards(shards: readonly UsageShard[]): DailyUsageCounts {
  const days: Record<string, UsageCounts> = {};
  for (const { day, counts } of shards) {
    days[day] = mergeUsageCounts([days[day] ?? {}, counts]);
  }
  return days;
}

/** Returns the latest day whose totals are due for deletion on `today`. */
export function getLastExpiredUsageDay(today: string): string {
  return lightFormat(subMonths(parseISO(today), USAGE_RETENTION_MONTHS), 'yyyy-MM-dd');
}
