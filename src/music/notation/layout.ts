// Stacks the rows of a piece for the screen.
import { getItemAt } from '../../utils/arrays';
import { memoizeByIdentity } from '../../utils/memoize';
import {
  countLayers,
  countSectionMatras,
  listParts,
  type MatraInterval,
  type Part,
  type Section,
} from '../model';
import { CELL_HEIGHT } from './cellLayout';
import { ALL_MATRAS, doIntervalsOverlap } from './folding';
import type { HoldContext } from './holdContext';
import { getContextsAfter, type Row, type RowStyle } from './rowLayout';
import { layOutSectionRows, type SectionLayout } from './sectionLayout';

export interface LayoutOptions extends RowStyle {
  /** The space reserved above each section. */
  readonly headingHeight: number;
}

/** Which rows are laid out. By default, all. */
export interface LayoutFilter {
  /** Keeps the rows that overlap it, and cuts the last at `endIndex`. */
  readonly window?: MatraInterval;
  /**
   * For each part, the matras whose rows are shown, counted from the part's start.
   * A range that passes the part's end also reserves a cell for its next sam.
   */
  readonly shownRanges?: readonly MatraInterval[];
}

export interface PlacedRow extends MatraInterval {
  readonly row: Row;
  readonly top: number;
  readonly sectionIndex: number;
  /** The matra index of the section's sam, from which `Matra.offset` is counted. */
  readonly sectionStartIndex: number;
  /** The section's heading is directly above such a row. */
  readonly isSectionStart: boolean;
}

export interface PlacedPart {
  readonly part: Part;
  readonly rows: readonly PlacedRow[];
  readonly nextSamTop: number | null;
}

export interface NotationLayout {
  readonly parts: readonly PlacedPart[];
  readonly rows: readonly PlacedRow[];
  readonly height: number;
}

export const MIN_NOTATION_FONT_SIZE = 12;
const ROW_GAP = 7;

/** The latest layout of each section, by section index. */
const getSectionCache = memoizeByIdentity<LayoutOptions, SectionLayout[]>(() => []);

function truncateRow(row: Row, columnCount: number): Row {
  return columnCount < row.columns.length
    ? { ...row, columns: row.columns.slice(0, columnCount) }
    : row;
}

/** While `options` keeps its identity, so does every row that an edit leaves unchanged. */
export function layOutNotation(
  sections: readonly Section[],
  options: LayoutOptions,
  { window = ALL_MATRAS, shownRanges }: LayoutFilter = {},
): NotationLayout {
  const cache = getSectionCache(options);
  let contexts: readonly HoldContext[] = getContextsAfter(undefined, countLayers(sections));
  let top = 0;

  function placeSection(sectionIndex: number, sectionStartIndex: number, shown: MatraInterval) {
    const request = {
      section: getItemAt(sections, sectionIndex),
      firstContexts: contexts,
      endOffset: window.endIndex - sectionStartIndex,
    };
    const layout = layOutSectionRows(request, options, cache[sectionIndex]);
    cache[sectionIndex] = layout;
    contexts = layout.lastContexts;

    const rows: PlacedRow[] = [];
    for (const wholeRow of layout.rows) {
      const startIndex = sectionStartIndex + getItemAt(wholeRow.columns, 0).matra.offset;
      if (startIndex >= shown.endIndex) break;
      const row = truncateRow(wholeRow, window.endIndex - startIndex);
      const endIndex = startIndex + row.columns.length;
      if (endIndex <= shown.startIndex) continue;
      const isSectionStart = rows.length === 0;
      if (isSectionStart) top += options.headingHeight;
      rows.push({
        row,
        top,
        startIndex,
        endIndex,
        sectionIndex,
        sectionStartIndex,
        isSectionStart,
      });
      top += row.height + ROW_GAP * options.scale;
    }
    return rows;
  }

  function placePart(part: Part): PlacedPart {
    const matraCount = part.endIndex - part.startIndex;
    const range = shownRanges?.[part.partIndex] ?? { startIndex: 0, endIndex: matraCount };
    const shown = {
      startIndex: Math.max(part.startIndex + range.startIndex, window.startIndex),
      endIndex: Math.min(part.startIndex + range.endIndex, window.endIndex),
    };
    let endIndex = part.startIndex;
    const rows = part.sections.flatMap((section, index) => {
      const startIndex = endIndex;
      endIndex += countSectionMatras(section);
      const isShown = doIntervalsOverlap({ startIndex, endIndex }, shown);
      return isShown ? placeSection(part.sectionIndex + index, startIndex, shown) : [];
    });

    const nextSamTop = range.endIndex > matraCount ? top : null;
    if (nextSamTop !== null) top += CELL_HEIGHT + ROW_GAP;
    return { part, rows, nextSamTop };
  }

  const parts = listParts(sections).map(placePart);
  return { parts, rows: parts.flatMap((part) => part.rows), height: top };
}
