import {
  COLLECTIONS,
  getFirstSummarizedDay,
  summarizeUsage,
  sumUsageShards,
  usageShardSchema,
  type UsageSummaries,
} from '@gleisfunk/domain';

import type { HandlerContext } from '../shared/context';
import { loadToday } from './loadToday';

/** The only reader of `usageTotals`: counts under `MIN_SHOWN_USAGE_COUNT` are masked here. */
export async function getUsageSummaries(context: HandlerContext): Promise<UsageSummaries> {
  const today = await loadToday(context);
  const { docs } = await context.firestore
    .collection(COLLECTIONS.usageTotals)
    .where('day', '>=', getFirstSummarizedDay(today))
    .get();
  const totals = sumUsageShards(docs.map((document) => usageShardSchema.parse(document.data())));
  return { 7: summarizeUsage(totals, today, 7), 30: summarizeUsage(totals, today, 30) };
}
