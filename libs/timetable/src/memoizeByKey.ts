import { getOrCreateValue } from './collections';

/** Returns a function that calls `createValue` once per key. The set of keys must be small. */
export function memoizeByKey<Key extends string, Value>(
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => getOrCreateValue(values, key, () => createValue(key));
}
