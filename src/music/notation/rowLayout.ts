// Columns and rows, as shared by the screen's layout and the printed one.
import { getItemAt } from '../../utils/arrays';
import { getTaal, type Taal } from '../catalog';
import type { Cell, MatraInterval, Section, Ticks } from '../model';
import {
  CELL_HEIGHT,
  countCellLines,
  getLinePitch,
  getOrnamentHeadroom,
  measureCell,
  type CellStyle,
  type WidthRange,
} from './cellLayout';
import { advancePastCell, continuesMeend, type HoldContext } from './holdContext';

export interface RowStyle extends CellStyle {
  readonly width: number;
  readonly minColumnWidth: number;
}

/** All layers of one matra. */
export interface Matra {
  /** In matras from the start of its section on screen, and from the start of the piece in print. */
  readonly offset: number;
  readonly taal: Taal;
  readonly matraNumber: number;
  readonly marker: string | null;
  /** One per layer. */
  readonly cells: readonly Cell[];
  /** Per layer, the context before this matra. */
  readonly contexts: readonly HoldContext[];
  /** Set in print where `cells` hold only a fraction of the matra, at an edge of a palla. */
  readonly portion?: { readonly offsetTicks: Ticks; readonly lengthTicks: Ticks };
}

export interface MeasuredMatra extends WidthRange, Pick<Matra, 'marker'> {
  readonly matra: Matra;
  /** True if a cell is wider than a whole row. */
  readonly isWrapped: boolean;
}

export interface Column {
  readonly matra: Matra;
  readonly x: number;
  readonly width: number;
}

/** The vertical extent of one layer in a row. */
export interface LayerBand {
  readonly y: number;
  readonly height: number;
  readonly headroom: number;
}

export interface Row {
  readonly style: RowStyle;
  readonly columns: readonly Column[];
  readonly bands: readonly LayerBand[];
  /** The matra numbers are above `cellsTop` and the markers below `cellsBottom`. */
  readonly cellsTop: number;
  readonly cellsBottom: number;
  readonly width: number;
  readonly height: number;
}

const NUMBER_STRIP_HEIGHT = 15;
const MARKER_STRIP_HEIGHT = 18;

/** The context of each layer after `matra`. Without a matra, every context is plain. */
export function getContextsAfter(matra: Matra | undefined, layerCount: number): HoldContext[] {
  if (!matra) return new Array<HoldContext>(layerCount).fill('plain');
  return matra.contexts.map((context, index) =>
    advancePastCell(context, matra.cells[index] ?? null),
  );
}

/** The matras of `section` in `interval`. `firstContexts` apply before the first of them. */
export function listMatras(
  section: Section,
  interval: MatraInterval,
  firstContexts: readonly HoldContext[],
): Matra[] {
  const taal = getTaal(section.taalId);
  const matras: Matra[] = [];
  let contexts = firstContexts;
  for (let offset = interval.startIndex; offset < interval.endIndex; offset++) {
    const matraNumber = (offset % taal.matras) + 1;
    const marker = taal.matraMarkers[matraNumber - 1] ?? null;
    const cells = section.layers.map((layer) => layer[offset] ?? null);
    const matra = { offset, taal, matraNumber, marker, cells, contexts };
    matras.push(matra);
    contexts = getContextsAfter(matra, cells.length);
  }
  return matras;
}

export function measureMatra(matra: Matra, style: RowStyle): MeasuredMatra {
  let minWidth = style.minColumnWidth;
  let preferredWidth = style.minColumnWidth;
  for (const cell of matra.cells) {
    if (!cell) continue;
    const range = measureCell(cell, style);
    minWidth = Math.max(minWidth, range.minWidth);
    preferredWidth = Math.max(preferredWidth, range.preferredWidth);
  }
  return {
    matra,
    marker: matra.marker,
    minWidth: Math.min(minWidth, style.width),
    preferredWidth: Math.min(preferredWidth, style.width),
    isWrapped: minWidth > style.width,
  };
}

function needsHeadroom({ cells, contexts }: Matra, layerIndex: number): boolean {
  const cell = cells[layerIndex];
  if (!cell) return false;
  return (
    continuesMeend(getItemAt(contexts, layerIndex), cell[0]) ||
    cell.some((unit) => unit.kind === 'swara' && (unit.kan ?? unit.meend))
  );
}

/** `widths` has one entry for each of `measured`. A layer grows only where its notes need it. */
export function createRow(
  measured: readonly MeasuredMatra[],
  widths: readonly number[],
  style: RowStyle,
): Row {
  let width = 0;
  const columns = measured.map(({ matra }, index) => {
    const column = { matra, x: width, width: getItemAt(widths, index) };
    width += column.width;
    return column;
  });
  const wrappedColumns = columns.filter((_, index) => getItemAt(measured, index).isWrapped);

  const cellsTop = NUMBER_STRIP_HEIGHT * style.scale;
  let cellsBottom = cellsTop;
  const bands = getItemAt(columns, 0).matra.cells.map((_, layerIndex) => {
    const hasHeadroom = columns.some(({ matra }) => needsHeadroom(matra, layerIndex));
    const headroom = hasHeadroom ? getOrnamentHeadroom(style) : 0;
    const lineCounts = wrappedColumns.map((column) => {
      const cell = column.matra.cells[layerIndex];
      return cell ? countCellLines(cell, column.width, style) : 1;
    });
    const wrappedHeight = (Math.max(1, ...lineCounts) - 1) * getLinePitch(headroom, style);
    const height = headroom + CELL_HEIGHT * style.scale + wrappedHeight;
    const band = { y: cellsBottom, height, headroom };
    cellsBottom += height;
    return band;
  });
  const height = cellsBottom + MARKER_STRIP_HEIGHT * style.scale;
  return { style, columns, bands, cellsTop, cellsBottom, width, height };
}
