import {
  USAGE_EVENT_CATALOG,
  type UsageEvent,
  type UsageEventName,
  type UsagePropertyName,
} from './catalog';

type PropertyValues = Record<string, string>;

/** One combination of an event's property values, which is the unit of counting. */
export interface UsageCounter {
  /** The event name and its values in catalog order, for example `deviceActive:de:ios`. */
  key: string;
  event: UsageEvent;
}

const CATALOG: Record<UsageEventName, Record<string, readonly string[]>> = USAGE_EVENT_CATALOG;

export const USAGE_EVENT_NAMES = Object.keys(CATALOG) as UsageEventName[];

export interface UsageProperty {
  property: UsagePropertyName;
  values: readonly string[];
}

export function listUsageProperties(name: UsageEventName): UsageProperty[] {
  return Object.entries(CATALOG[name] ?? {}).map(([property, values]) => ({
    property: property as UsagePropertyName,
    values,
  }));
}

export const USAGE_PROPERTY_NAMES = USAGE_EVENT_NAMES.flatMap((name) =>
  listUsageProperties(name).map(({ property }) => property),
);

export function getUsageValue(event: UsageEvent, property: UsagePropertyName): string | undefined {
  const values: PropertyValues = event;
  return values[property];
}

function listValueCombinations(name: UsageEventName): PropertyValues[] {
  return listUsageProperties(name).reduce<PropertyValues[]>(
    (combinations, { property, values }) =>
      combinations.flatMap((combination) =>
        values.map((value) => ({ ...combination, [property]: value })),
      ),
    [{}],
  );
}

function formatCounterKey(event: UsageEvent): string {
  const values = listUsageProperties(event.name).map(({ property }) =>
    getUsageValue(event, property),
  );
  return [event.name, ...values].join(':');
}

/** Every counter that exists, in catalog order. */
export const USAGE_COUNTERS: readonly UsageCounter[] = USAGE_EVENT_NAMES.flatMap((name) =>
  listValueCombinations(name).map((values) => {
    const event = { name, ...values } as UsageEvent;
    return { key: formatCounterKey(event), event };
  }),
);

const COUNTER_KEYS = new Set(USAGE_COUNTERS.map(({ key }) => key));

export function isUsageCounterKey(key: string): boolean {
  return COUNTER_KEYS.has(key);
}

/** Reads only the properties that the catalog lists, so no other property can be counted. */
export function getUsageCounterKey(event: UsageEvent): string {
  const key = formatCounterKey(event);
  if (!isUsageCounterKey(key)) {
    throw new RangeError(`event ${event.name} has a name or value outside USAGE_EVENT_CATALOG`);
  }
  return key;
}
