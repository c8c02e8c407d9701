import * as z from 'zod/mini';

import { addCalendarDays } from '../time';
import type { UsageEvent } from './catalog';
import { getUsageCounterKey, isUsageCounterKey } from './counters';

/** The largest count of one counter on one day, on a device and in a batch. */
export const MAX_USAGE_COUNT = 1000;

/** A device drops the counts of a day that lies further back. */
export const MAX_PENDING_USAGE_AGE_DAYS = 6;

/** Counts by counter key. A counter that is absent is zero. */
export type UsageCounts = Readonly<Record<string, number>>;

/** Counts by the city's calendar day, `YYYY-MM-DD`. */
export type DailyUsageCounts = Readonly<Record<string, UsageCounts>>;

export const dailyUsageCountsSchema = z.record(
  z.iso.date(),
  z.record(
    z.string().check(z.refine(isUsageCounterKey)),
    z.int().check(z.minimum(1), z.maximum(MAX_USAGE_COUNT)),
  ),
);

/** Returns `days` with `event` counted once more on `day`, up to `MAX_USAGE_COUNT`. */
export function addUsageEvent(
  days: DailyUsageCounts,
  day: string,
  event: UsageEvent,
): DailyUsageCounts {
  const key = getUsageCounterKey(event);
  const count = Math.min((days[day]?.[key] ?? 0) + 1, MAX_USAGE_COUNT);
  return { ...days, [day]: { ...days[day], [key]: count } };
}

export function mergeUsageCounts(countsList: readonly UsageCounts[]): UsageCounts {
  const totals: Record<string, number> = {};
  for (const [key, count] of countsList.flatMap((counts) => Object.entries(counts))) {
    totals[key] = (totals[key] ?? 0) + count;
  }
  return totals;
}

/** Accepts tomorrow as well, since two clocks can disagree about midnight. */
export function isRecentUsageDay(day: string, today: string, maxAgeDays: number): boolean {
  return day >= addCalendarDays(today, -maxAgeDays) && day <= addCalendarDays(today, 1);
}

/** Returns the days that a device may still keep and send. */
export function dropExpiredUsageDays(days: DailyUsageCounts, today: string): DailyUsageCounts {
  return Object.fromEntries(
    Object.entries(days).filter(([day]) =>
      isRecentUsageDay(day, today, MAX_PENDING_USAGE_AGE_DAYS),
    ),
  );
}
