/** Bounds-checked array access. A negative `index` counts from the end. */
export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items[index < 0 ? items.length + index : index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is out of bounds for length ${items.length}`);
  }
  return item;
}

export function repeatItem<Item>(item: Item, count: number): Item[] {
  return new Array<Item>(count).fill(item);
}

/** Splits into arrays of `size` items; the last may be shorter. */
export function chunkItems<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** Multiset difference: each item of `removed` cancels one item of `items` with the same key. */
export function subtractItems<Item>(
  items: readonly Item[],
  removed: readonly Item[],
  getKey: (item: Item) => unknown = (item) => item,
): Item[] {
  const removedCounts = new Map<unknown, number>();
  for (const key of removed.map(getKey)) removedCounts.set(key, (removedCounts.get(key) ?? 0) + 1);
  return items.filter((item) => {
    const key = getKey(item);
    const count = removedCounts.get(key) ?? 0;
    removedCounts.set(key, count - 1);
    return count <= 0;
  });
}

export function replaceItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return items.map((existing, existingIndex) => (existingIndex === index ? item : existing));
}

/** Splits into consecutive groups. The first item, and each that `startsGroup`, begins one. */
export function splitItems<Item>(
  items: readonly Item[],
  startsGroup: (item: Item, previous: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    if (index === 0 || startsGroup(item, getItemAt(items, index - 1))) groups.push([]);
    getItemAt(groups, -1).push(item);
  });
  return groups;
}

/** Compares by identity, in order. */
export function haveSameItems(left: readonly unknown[], right: readonly unknown[]): boolean {
  return left.length === right.length && left.every((item, index) => item === right[index]);
}
