import {
  getUsageValue,
  listUsageProperties,
  USAGE_COUNTERS,
  USAGE_EVENT_NAMES,
  type UsageCounts,
  type UsageEvent,
  type UsageEventName,
  type UsagePropertyName,
} from '@gleisfunk/domain';

import type { MessageKey, Translate } from '../../i18n/translator';

interface EventCountRow {
  name: UsageEventName;
  title: string;
  /** Each combination of values with its count; empty for an event without properties. */
  details: string;
  count: number;
}

export function formatEventTitle(name: UsageEventName, t: Translate): string {
  return t(`usage.events.${name}.title`);
}

/** `UsageEventLabels` guarantees a label for each value that the catalog lists for `property`. */
export function formatEventValue(
  { name, property, value }: { name: UsageEventName; property: UsagePropertyName; value: string },
  t: Translate,
): string {
  return t(`usage.events.${name}.${property}.${value}` as MessageKey);
}

function formatEventValues(event: UsageEvent, t: Translate): string {
  const { name } = event;
  return listUsageProperties(name)
    .flatMap(({ property }) => {
      const value = getUsageValue(event, property);
      return value === undefined ? [] : formatEventValue({ name, property, value }, t);
    })
    .join(', ');
}

/** A single counter has no multiplier, since its count is the row's. */
function formatDetails(counters: { event: UsageEvent; count: number }[], t: Translate): string {
  return counters
    .map(({ event, count }) => {
      const values = formatEventValues(event, t);
      return count > 1 && counters.length > 1 ? `${values}\u00a0×${count}` : values;
    })
    .join(' · ');
}

/** Returns one row for each event that has a count, in catalog order. */
export function formatEventCounts(counts: UsageCounts, t: Translate): EventCountRow[] {
  const counters = USAGE_COUNTERS.map(({ key, event }) => ({ event, count: counts[key] ?? 0 }));
  return USAGE_EVENT_NAMES.map((name) => {
    const eventCounters = counters.filter(({ event, count }) => event.name === name && count > 0);
    return {
      name,
      title: formatEventTitle(name, t),
      details: formatDetails(eventCounters, t),
      count: eventCounters.reduce((sum, { count }) => sum + count, 0),
    };
  }).filter(({ count }) => count > 0);
}
