import type { UsageEvent, UsageEventName, UsagePropertyName } from './catalog';
import { getUsageValue, listUsageProperties, USAGE_COUNTERS } from './counters';
import type { UsageCounts } from './counts';
import {
  MIN_SHOWN_USAGE_COUNT,
  type MaskedCount,
  type UsageBreakdown,
  type UsageRate,
} from './summarySchema';

type WithOptionalProperties<Event> = Event extends UsageEvent
  ? Pick<Event, 'name'> & Partial<Event>
  : never;

/** An event name with any of its properties, such as `{ name: 'alertOpened' }`. */
export type UsageEventFilter = WithOptionalProperties<UsageEvent>;

export function maskCount(count: number): MaskedCount {
  return count < MIN_SHOWN_USAGE_COUNT ? null : count;
}

function sumCounters(counts: UsageCounts, isIncluded: (event: UsageEvent) => boolean): number {
  return USAGE_COUNTERS.filter(({ event }) => isIncluded(event)).reduce(
    (sum, { key }) => sum + (counts[key] ?? 0),
    0,
  );
}

export function countUsageEvents(counts: UsageCounts, filter: UsageEventFilter): number {
  return sumCounters(counts, (event) =>
    Object.entries(event).every(
      ([field, value]) => !(field in filter) || Reflect.get(filter, field) === value,
    ),
  );
}

/** The ratio is capped at 1: the two events of one action can fall into different periods. */
export function getUsageRate(
  counts: UsageCounts,
  filter: UsageEventFilter,
  totalFilter: UsageEventFilter,
): UsageRate {
  const count = maskCount(countUsageEvents(counts, filter));
  const total = maskCount(countUsageEvents(counts, totalFilter));
  const ratio = count === null || total === null ? null : Math.min(1, count / total);
  return { count, total, ratio };
}

export function getUsageBreakdown(
  counts: UsageCounts,
  name: UsageEventName,
  property: UsagePropertyName,
): UsageBreakdown {
  const values = listUsageProperties(name).find((entry) => entry.property === property)?.values;
  if (values === undefined) {
    throw new RangeError(`property ${property} is not a property of event ${name}`);
  }
  const valueCounts = values.map((value) => ({
    value,
    count: maskCount(
      sumCounters(
        counts,
        (event) => event.name === name && getUsageValue(event, property) === value,
      ),
    ),
  }));
  const shownTotal = valueCounts.reduce((sum, { count }) => sum + (count ?? 0), 0);
  const entries = valueCounts
    .map(({ value, count }) => ({ value, count, share: count && count / shownTotal }))
    .sort((first, second) => (second.count ?? 0) - (first.count ?? 0));
  return { name, property, entries };
}
