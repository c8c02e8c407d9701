/** Returns `items[index]`, and throws instead of returning `undefined`. */
export function getElement<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is outside an array of length ${items.length}`);
  }
  return item;
}

/** Returns `map.get(key)`, and throws instead of returning `undefined`. */
export function getMapValue<Value>(map: ReadonlyMap<string, Value>, key: string): Value {
  const value = map.get(key);
  if (value === undefined) {
    throw new RangeError(`key "${key}" is not in the map`);
  }
  return value;
}

/** Returns the value of `key` in a `Map` or `WeakMap`, after storing `createValue()` if it has none. */
export function getOrCreateValue<Key, Value>(
  map: { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown },
  key: Key,
  createValue: () => Value,
): Value {
  const value = map.get(key) ?? createValue();
  map.set(key, value);
  return value;
}

export function indexById<Item extends { id: string }>(items: Iterable<Item>): Map<string, Item> {
  const itemsById = new Map<string, Item>();
  for (const item of items) {
    itemsById.set(item.id, item);
  }
  return itemsById;
}

/** Equivalent of `Map.groupBy`, which Hermes lacks. */
export function groupByKey<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Returns the items that satisfy `isPreferred`, then the others. Both groups keep their order. */
export function sortPreferredFirst<Item>(
  items: readonly Item[],
  isPreferred: (item: Item) => boolean,
): Item[] {
  return [...items.filter(isPreferred), ...items.filter((item) => !isPreferred(item))];
}
