import type { UsageEventName } from './catalog';
import { USAGE_COUNTERS, type UsageCounter } from './counters';
import type { DailyUsageCounts, UsageCounts } from './counts';
import { MIN_SHOWN_USAGE_COUNT } from './summarySchema';

/** No figure splits these events by a property, so each is one cell and less of it is suppressed. */
const UNSPLIT_EVENT_NAMES: readonly UsageEventName[] = [
  'reportStarted',
  'reportSubmitted',
  'tripBoarded',
  'tripStarted',
];

function getCellKey({ key, event }: UsageCounter): string {
  if (event.name === 'outboxEntrySent') {
    return `${event.name}:${event.entry}`;
  }
  return UNSPLIT_EVENT_NAMES.includes(event.name) ? event.name : key;
}

function suppressSmallCells(counts: UsageCounts): UsageCounts {
  const cellCounts = new Map<string, number>();
  for (const counter of USAGE_COUNTERS) {
    const cellKey = getCellKey(counter);
    cellCounts.set(cellKey, (cellCounts.get(cellKey) ?? 0) + (counts[counter.key] ?? 0));
  }
  const shownCounters = USAGE_COUNTERS.filter(
    (counter) => (cellCounts.get(getCellKey(counter)) ?? 0) >= MIN_SHOWN_USAGE_COUNT,
  );
  return Object.fromEntries(shownCounters.map(({ key }) => [key, counts[key] ?? 0]));
}

/**
 * Removes each day's cells under `MIN_SHOWN_USAGE_COUNT`. A cell is the smallest set of counters that
 * a figure shows. No sum of the result holds a masked cell, so no difference of sums reveals one.
 */
export function suppressSmallCounts(totals: DailyUsageCounts): DailyUsageCounts {
  return Object.fromEntries(
    Object.entries(totals).map(([day, counts]) => [day, suppressSmallCells(counts)]),
  );
}
