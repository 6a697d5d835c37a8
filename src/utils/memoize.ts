import { haveSameItems } from './arrays';

/** Caches `compute` for each immutable `key` object, for as long as that object is reachable. */
export function memoizeByIdentity<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, { readonly value: Value }>();
  return (key) => {
    let entry = cache.get(key);
    if (!entry) {
      entry = { value: compute(key) };
      cache.set(key, entry);
    }
    return entry.value;
  };
}

/** Like `memoizeByIdentity`, and computes again when any of a key's `dependencies` changes. */
export function createDependencyCache<Value>() {
  const cache = new WeakMap<object, { dependencies: readonly unknown[]; value: Value }>();
  return (key: object, dependencies: readonly unknown[], compute: () => Value): Value => {
    const entry = cache.get(key);
    if (entry && haveSameItems(entry.dependencies, dependencies)) return entry.value;
    const value = compute();
    cache.set(key, { dependencies, value });
    return value;
  };
}
