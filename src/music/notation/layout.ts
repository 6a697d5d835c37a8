// Positions rows and columns. The screen and the PDF only draw the result.
import { getItemAt } from '../../utils/arrays';
import { clampNumber } from '../../utils/numbers';
import { getTaal, type Taal } from '../catalog';
import type { Cell, MatraInterval, Section } from '../model';
import { isSoundUnit } from '../units';
import { measureCell, measureCellHeight, type CellStyle } from './cellLayout';
import { breakRows, distributeWidths } from './rowBreaks';

export interface LayoutOptions extends CellStyle {
  readonly width: number;
  readonly minColumnWidth: number;
  /** Shrinks the notes, down to `minFontSize`, if that fits an avartan in one row. */
  readonly prefersSingleRow?: boolean;
  /** The space reserved above each section. */
  readonly headingHeight: number;
  /** Lays out only from the vibhag of `startIndex` to `endIndex`. */
  readonly window?: MatraInterval;
}

export interface Column {
  readonly matraIndex: number;
  readonly matraNumber: number;
  readonly marker: string | null;
  readonly x: number;
  readonly width: number;
  /** One per layer. */
  readonly cells: readonly Cell[];
  /** Per layer, the last stroke before this matra if it is a bol. */
  readonly previousBols: readonly (string | null)[];
}

export interface Row {
  readonly taal: Taal;
  readonly startIndex: number;
  readonly endIndex: number;
  readonly columns: readonly Column[];
  /** The matra numbers are above `cellsTop` and the markers below `cellsBottom`. */
  readonly cellsTop: number;
  readonly cellsBottom: number;
  readonly layerHeight: number;
  readonly height: number;
}

export interface PlacedRow {
  readonly row: Row;
  readonly top: number;
  readonly sectionIndex: number;
  /** The section's heading is directly above such a row. */
  readonly isSectionStart: boolean;
}

export interface NotationLayout {
  readonly options: LayoutOptions;
  readonly rows: readonly PlacedRow[];
  readonly height: number;
}

interface Avartan {
  readonly taal: Taal;
  readonly startIndex: number;
  readonly layers: readonly (readonly Cell[])[];
  readonly previousBols: readonly (string | null)[];
}

interface AvartanLayout {
  readonly avartan: Avartan;
  readonly rows: readonly Row[];
  readonly lastBols: readonly (string | null)[];
}

export const MIN_NOTATION_FONT_SIZE = 12;
const NUMBER_STRIP_HEIGHT = 15;
const MARKER_STRIP_HEIGHT = 18;
const ROW_GAP = 7;

function advanceBolContext(
  previousBols: readonly (string | null)[],
  cells: readonly Cell[],
): (string | null)[] {
  return cells.map((cell, layerIndex) => {
    const lastStroke = cell?.findLast(isSoundUnit);
    if (!lastStroke) return previousBols[layerIndex] ?? null;
    return lastStroke.kind === 'bol' ? lastStroke.value : null;
  });
}

function measureColumn(cells: readonly Cell[], options: LayoutOptions) {
  const widths = cells.map((cell) => measureCell(cell, options));
  const minWidth = Math.max(...widths.map((range) => range.minWidth));
  const preferredWidth = Math.max(...widths.map((range) => range.preferredWidth));
  const wrappedCells = minWidth > options.width ? cells : [null];
  return {
    minWidth: clampNumber(minWidth, options.minColumnWidth, options.width),
    preferredWidth: clampNumber(preferredWidth, options.minColumnWidth, options.width),
    layerHeight: Math.max(
      ...wrappedCells.map((cell) => measureCellHeight(cell, options.width, options)),
    ),
  };
}

type MeasuredColumn = Omit<Column, 'x' | 'width'> & ReturnType<typeof measureColumn>;

/** Returns no row when all of its columns are after the window. */
function placeRow(taal: Taal, measured: readonly MeasuredColumn[], options: LayoutOptions): Row[] {
  const widths = distributeWidths(measured, options.width);
  const columns: Column[] = [];
  let x = 0;
  for (const { matraIndex, matraNumber, marker, cells, previousBols } of measured) {
    if (options.window && matraIndex >= options.window.endIndex) break;
    const width = getItemAt(widths, columns.length);
    columns.push({ matraIndex, matraNumber, marker, cells, previousBols, x, width });
    x += width;
  }
  const firstColumn = columns[0];
  if (!firstColumn) return [];

  const layerHeight = Math.max(...measured.map((column) => column.layerHeight));
  const cellsTop = NUMBER_STRIP_HEIGHT * options.scale;
  const cellsBottom = cellsTop + layerHeight * firstColumn.cells.length;
  const height = cellsBottom + MARKER_STRIP_HEIGHT * options.scale;
  const startIndex = firstColumn.matraIndex;
  return [
    {
      taal,
      startIndex,
      endIndex: startIndex + columns.length,
      columns,
      cellsTop,
      cellsBottom,
      layerHeight,
      height,
    },
  ];
}

function layOutAvartan(avartan: Avartan, options: LayoutOptions): AvartanLayout {
  const { taal, startIndex, layers } = avartan;
  const vibhags: MeasuredColumn[][] = [];
  let { previousBols } = avartan;
  taal.matraMarkers.forEach((marker, offset) => {
    if (marker) vibhags.push([]);
    const cells = layers.map((layer) => layer[offset] ?? null);
    const column = {
      matraIndex: startIndex + offset,
      matraNumber: offset + 1,
      marker,
      cells,
      previousBols,
    };
    getItemAt(vibhags, -1).push({ ...column, ...measureColumn(cells, options) });
    previousBols = advanceBolContext(previousBols, cells);
  });
  const visibleVibhags = vibhags.filter(
    (vibhag) => getItemAt(vibhag, -1).matraIndex >= (options.window?.startIndex ?? 0),
  );
  const rows = breakRows(visibleVibhags, options.width, options.prefersSingleRow).flatMap(
    (columns) => placeRow(taal, columns, options),
  );
  return { avartan, rows, lastBols: previousBols };
}

function areAvartansEqual(left: Avartan, right: Avartan): boolean {
  return (
    left.taal === right.taal &&
    left.layers.length === right.layers.length &&
    left.layers.every((layer, layerIndex) => {
      const otherLayer = getItemAt(right.layers, layerIndex);
      return (
        left.previousBols[layerIndex] === right.previousBols[layerIndex] &&
        layer.every((cell, offset) => cell === otherLayer[offset])
      );
    })
  );
}

// Memoised per options object, so an edit keeps the identity of every row outside its avartan.
const avartanCaches = new WeakMap<LayoutOptions, Map<number, AvartanLayout>>();

function getAvartanLayout(avartan: Avartan, options: LayoutOptions): AvartanLayout {
  const cache = avartanCaches.get(options) ?? new Map<number, AvartanLayout>();
  const cached = cache.get(avartan.startIndex);
  if (cached && areAvartansEqual(cached.avartan, avartan)) return cached;
  const layout = layOutAvartan(avartan, options);
  avartanCaches.set(options, cache.set(avartan.startIndex, layout));
  return layout;
}

export function layOutNotation(
  sections: readonly Section[],
  options: LayoutOptions,
): NotationLayout {
  const window = options.window ?? { startIndex: 0, endIndex: Infinity };
  const rows: PlacedRow[] = [];
  let top = 0;
  let startIndex = 0;
  let previousBols: readonly (string | null)[] = [];
  sections.forEach((section, sectionIndex) => {
    const taal = getTaal(section.taalId);
    for (
      let avartanIndex = 0;
      avartanIndex < section.avartans;
      avartanIndex++, startIndex += taal.matras
    ) {
      if (startIndex + taal.matras <= window.startIndex || startIndex >= window.endIndex) continue;
      const offset = avartanIndex * taal.matras;
      const layers = section.layers.map((layer) => layer.slice(offset, offset + taal.matras));
      const layout = getAvartanLayout({ taal, startIndex, layers, previousBols }, options);
      for (const row of layout.rows) {
        const isSectionStart = rows.at(-1)?.sectionIndex !== sectionIndex;
        if (isSectionStart) top += options.headingHeight;
        rows.push({ row, top, sectionIndex, isSectionStart });
        top += row.height + ROW_GAP * options.scale;
      }
      previousBols = layout.lastBols;
    }
  });
  return { options, rows, height: top };
}
