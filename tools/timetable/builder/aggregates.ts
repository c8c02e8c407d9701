export function sumBy<Item>(items: Iterable<Item>, getValue: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) {
    sum += getValue(item);
  }
  return sum;
}

/** Returns the first item with the highest value. Throws if `items` is empty. */
export function findMaxBy<Item>(items: Item[], getValue: (item: Item) => number): Item {
  return items
    .map((item) => ({ item, value: getValue(item) }))
    .reduce((best, entry) => (entry.value > best.value ? entry : best)).item;
}

export function addToTotal<Key>(totals: Map<Key, number>, key: Key, amount: number): void {
  totals.set(key, (totals.get(key) ?? 0) + amount);
}

/** Returns the connected components of the graph in which `areLinked` defines the edges. */
export function findComponents<Item>(
  items: Item[],
  areLinked: (first: Item, second: Item) => boolean,
): Item[][] {
  const remainingItems = new Set(items);
  const components: Item[][] = [];
  for (const seed of remainingItems) {
    remainingItems.delete(seed);
    const component = [seed];
    for (const member of component) {
      for (const candidate of remainingItems) {
        if (areLinked(member, candidate)) {
          remainingItems.delete(candidate);
          component.push(candidate);
        }
      }
    }
    components.push(component);
  }
  return components;
}
