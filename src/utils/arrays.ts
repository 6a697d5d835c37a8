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
