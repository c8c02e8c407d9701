import {
  dailyUsageCountsSchema,
  dropExpiredUsageDays,
  mergeUsageCounts,
  type DailyUsageCounts,
  type UsageCounts,
} from '@gleisfunk/domain';
import { v4 as createUuid } from 'uuid';
import * as z from 'zod/mini';

export const usageQueueSchema = z.object({
  /** Counts that are in no batch yet. */
  unbatchedDays: dailyUsageCountsSchema,
  /** The server may already have this batch, so nothing is ever added to it. */
  batch: z.nullable(z.object({ batchId: z.string(), days: dailyUsageCountsSchema })),
});
export type UsageQueue = z.infer<typeof usageQueueSchema>;

export const EMPTY_USAGE_QUEUE: UsageQueue = { unbatchedDays: {}, batch: null };

function hasDays(days: DailyUsageCounts): boolean {
  return Object.keys(days).length > 0;
}

export function hasPendingCounts(queue: UsageQueue): boolean {
  return queue.batch !== null || hasDays(queue.unbatchedDays);
}

export function getPendingCounts({ unbatchedDays, batch }: UsageQueue): UsageCounts {
  return mergeUsageCounts([...Object.values(unbatchedDays), ...Object.values(batch?.days ?? {})]);
}

export function dropExpiredCounts({ unbatchedDays, batch }: UsageQueue, today: string): UsageQueue {
  const batchDays = dropExpiredUsageDays(batch?.days ?? {}, today);
  return {
    unbatchedDays: dropExpiredUsageDays(unbatchedDays, today),
    batch: batch !== null && hasDays(batchDays) ? { ...batch, days: batchDays } : null,
  };
}

/** Moves the unbatched counts into a new batch, unless an earlier batch is still unconfirmed. */
export function prepareBatch(queue: UsageQueue): UsageQueue {
  if (queue.batch !== null || !hasDays(queue.unbatchedDays)) {
    return queue;
  }
  return { unbatchedDays: {}, batch: { batchId: createUuid(), days: queue.unbatchedDays } };
}
