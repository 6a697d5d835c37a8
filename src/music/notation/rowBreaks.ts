import { getItemAt, splitItems } from '../../utils/arrays';
import { sumNumbers } from '../../utils/numbers';
import type { WidthRange } from './cellLayout';

export function packGreedily<Item>(
  items: readonly Item[],
  measure: (item: Item) => number,
  maxWidth: number,
): Item[][] {
  const groups: Item[][] = [];
  let usedWidth = Infinity;
  for (const item of items) {
    const itemWidth = measure(item);
    if (usedWidth + itemWidth > maxWidth) {
      groups.push([]);
      usedWidth = 0;
    }
    getItemAt(groups, -1).push(item);
    usedWidth += itemWidth;
  }
  return groups;
}

/** Packs into the fewest groups, as evenly as possible: jhaptaal breaks 5 + 5, not 7 + 3. */
export function packEvenly<Item>(
  items: readonly Item[],
  measure: (item: Item) => number,
  maxWidth: number,
): Item[][] {
  const groups = packGreedily(items, measure, maxWidth);
  const groupCount = groups.length;
  if (groupCount === 1 || groupCount === items.length) return groups;
  let low = 0;
  let high = maxWidth;
  while (high - low > 1) {
    const middle = (low + high) / 2;
    if (packGreedily(items, measure, middle).length > groupCount) low = middle;
    else high = middle;
  }
  return packGreedily(items, measure, high);
}

export function sumWidths(columns: readonly WidthRange[], field: keyof WidthRange): number {
  return sumNumbers(columns.map((column) => column[field]));
}

/** Breaks columns into rows at vibhags, and inside a vibhag only if it cannot fit. */
export function breakRows<Column extends WidthRange & { readonly marker: string | null }>(
  allColumns: readonly Column[],
  rowWidth: number,
): Column[][] {
  const blocks = splitItems(allColumns, (column) => column.marker !== null)
    .flatMap((vibhag) => packEvenly(vibhag, (column) => column.minWidth, rowWidth))
    .map((columns) => ({ columns, width: sumWidths(columns, 'preferredWidth') }));
  return packEvenly(blocks, (block) => block.width, rowWidth).map((row) =>
    row.flatMap((block) => block.columns),
  );
}

/** Widths that fill `rowWidth`: equal where possible, and wider only for dense matras. */
export function distributeWidths(columns: readonly WidthRange[], rowWidth: number): number[] {
  const preferredTotal = sumWidths(columns, 'preferredWidth');
  if (preferredTotal > rowWidth) {
    const minTotal = sumWidths(columns, 'minWidth');
    const share = (rowWidth - minTotal) / (preferredTotal - minTotal);
    return columns.map(
      ({ minWidth, preferredWidth }) => minWidth + share * (preferredWidth - minWidth),
    );
  }

  const widestFirst = columns
    .map((column) => column.preferredWidth)
    .sort((left, right) => right - left);
  let remainingWidth = rowWidth;
  let remainingCount = columns.length;
  for (const width of widestFirst.slice(0, -1)) {
    if (width <= remainingWidth / remainingCount) break;
    remainingWidth -= width;
    remainingCount--;
  }
  return columns.map((column) => Math.max(column.preferredWidth, remainingWidth / remainingCount));
}
