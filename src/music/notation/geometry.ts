// Queries on a layout, shared by hit testing, the cursor, selection and the playhead.
import { getItemAt } from '../../utils/arrays';
import type { CellAddress, MatraRange } from '../model';
import type { Box } from './glyphs';
import type { NotationLayout, PlacedRow } from './layout';

export function findRow(layout: NotationLayout, matraIndex: number): PlacedRow | undefined {
  return layout.rows.find((row) => matraIndex >= row.startIndex && matraIndex < row.endIndex);
}

/** The nearest cell to a point, which may be outside the layout. */
export function findCellAtPoint(layout: NotationLayout, x: number, y: number): CellAddress {
  const { row, top, startIndex } =
    layout.rows.findLast((placed) => placed.top <= y) ?? getItemAt(layout.rows, 0);
  const columnIndex = row.columns.findLastIndex((column) => column.x <= x);
  const layerIndex = row.bands.findLastIndex((band) => top + band.y <= y);
  return { matraIndex: startIndex + Math.max(0, columnIndex), layerIndex: Math.max(0, layerIndex) };
}

/** The box around the cells of `range` that are in a row, or null if there are none. */
export function findRangeBox({ row, top, startIndex }: PlacedRow, range: MatraRange): Box | null {
  const first = row.columns[Math.max(0, range.startIndex - startIndex)];
  const last = row.columns[Math.min(row.columns.length, range.endIndex - startIndex) - 1];
  const band = row.bands[range.layerIndex];
  if (!first || !last || !band) return null;
  return { x: first.x, y: top + band.y, width: last.x + last.width - first.x, height: band.height };
}

/** The box around all layers of a matra, or null if the matra is not laid out. */
export function findMatraBox(layout: NotationLayout, matraIndex: number): Box | null {
  const placed = findRow(layout, matraIndex);
  if (!placed) return null;
  const { row, top, startIndex } = placed;
  const { x, width } = getItemAt(row.columns, matraIndex - startIndex);
  return { x, y: top + row.cellsTop, width, height: row.cellsBottom - row.cellsTop };
}
