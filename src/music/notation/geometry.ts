// Queries on a layout, shared by hit testing, selection, phrase bands and the playhead.
import { getItemAt } from '../../utils/arrays';
import { clampNumber } from '../../utils/numbers';
import { TICKS_PER_MATRA, type CellAddress, type GridRange, type GridTick } from '../model';
import type { Box } from './glyphs';
import type { NotationLayout, PlacedRow, Row } from './layout';

export function findRow(layout: NotationLayout, matraIndex: number): PlacedRow | undefined {
  return layout.rows.find(({ row }) => matraIndex >= row.startIndex && matraIndex < row.endIndex);
}

/** The nearest cell to a point, which may be outside the layout. */
export function findCellAtPoint(layout: NotationLayout, x: number, y: number): CellAddress {
  const { row, top } =
    layout.rows.findLast((placed) => placed.top <= y) ?? getItemAt(layout.rows, 0);
  const column = row.columns.findLast((candidate) => candidate.x <= x) ?? getItemAt(row.columns, 0);
  const layerIndex = Math.floor((y - top - row.cellsTop) / row.layerHeight);
  return {
    matraIndex: column.matraIndex,
    layerIndex: clampNumber(layerIndex, 0, column.cells.length - 1),
  };
}

function getTickX(row: Row, gridTick: GridTick): number {
  const position = clampNumber(gridTick / TICKS_PER_MATRA, row.startIndex, row.endIndex);
  const column = getItemAt(
    row.columns,
    Math.min(Math.floor(position), row.endIndex - 1) - row.startIndex,
  );
  return column.x + (position - column.matraIndex) * column.width;
}

/** The part of `range` that is in `row`, relative to the row. */
export function findRangeBox(row: Row, layerIndex: number, range: GridRange): Box | null {
  const x = getTickX(row, range.startTick);
  const width = getTickX(row, range.endTick) - x;
  return width > 0
    ? { x, y: row.cellsTop + layerIndex * row.layerHeight, width, height: row.layerHeight }
    : null;
}

/** The box around all layers of a matra, or null if the matra is not laid out. */
export function findMatraBox(layout: NotationLayout, matraIndex: number): Box | null {
  const placed = findRow(layout, matraIndex);
  if (!placed) return null;
  const { row, top } = placed;
  const { x, width } = getItemAt(row.columns, matraIndex - row.startIndex);
  return { x, y: top + row.cellsTop, width, height: row.cellsBottom - row.cellsTop };
}
