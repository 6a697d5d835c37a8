// The rows of one section on screen. They hold no position in the piece, so they survive edits elsewhere.
import isDeepEqual from 'fast-deep-equal';
import { getItemAt } from '../../utils/arrays';
import { getTaal } from '../catalog';
import type { Section } from '../model';
import type { HoldContext } from './holdContext';
import { breakRows, distributeWidths } from './rowBreaks';
import {
  createRow,
  getContextsAfter,
  listMatras,
  measureMatra,
  type Matra,
  type Row,
  type RowStyle,
} from './rowLayout';

interface AvartanLayout {
  readonly matras: readonly Matra[];
  readonly rows: readonly Row[];
}

interface SectionRequest {
  readonly section: Section;
  readonly firstContexts: readonly HoldContext[];
  /** Avartans that begin at or after this matra offset are left out. */
  readonly endOffset: number;
}

export interface SectionLayout {
  readonly section: Section;
  readonly avartans: readonly AvartanLayout[];
  readonly rows: readonly Row[];
  readonly firstContexts: readonly HoldContext[];
  readonly lastContexts: readonly HoldContext[];
}

function areContextsEqual(left: readonly HoldContext[], right: readonly HoldContext[]): boolean {
  return left.length === right.length && left.every((context, index) => context === right[index]);
}

function isAvartanCurrent(
  { matras }: AvartanLayout,
  section: Section,
  contexts: readonly HoldContext[],
): boolean {
  const first = getItemAt(matras, 0);
  return (
    first.taal.id === section.taalId &&
    areContextsEqual(first.contexts, contexts) &&
    section.layers.every((layer, layerIndex) =>
      matras.every(({ offset, cells }) => cells[layerIndex] === layer[offset]),
    )
  );
}

/** A row that equals its predecessor in `previous` keeps that identity, and so is not drawn again. */
function layOutAvartan(
  matras: readonly Matra[],
  style: RowStyle,
  previous?: AvartanLayout,
): AvartanLayout {
  const measured = matras.map((matra) => measureMatra(matra, style));
  const rows = breakRows(measured, style.width).map((rowMatras, index) => {
    const row = createRow(rowMatras, distributeWidths(rowMatras, style.width), style);
    const previousRow = previous?.rows[index];
    return previousRow && isDeepEqual(row, previousRow) ? previousRow : row;
  });
  return { matras, rows };
}

/** Reuses each unchanged avartan of `previous`, which must have been laid out in the same `style`. */
export function layOutSectionRows(
  { section, firstContexts, endOffset }: SectionRequest,
  style: RowStyle,
  previous?: SectionLayout,
): SectionLayout {
  const matraCount = getTaal(section.taalId).matras;
  const avartanCount = Math.min(section.avartans, Math.ceil(endOffset / matraCount));
  const isCurrent =
    previous?.section === section &&
    previous.avartans.length === avartanCount &&
    areContextsEqual(previous.firstContexts, firstContexts);
  if (isCurrent) return previous;

  let contexts = firstContexts;
  const avartans = Array.from({ length: avartanCount }, (_, index) => {
    const interval = { startIndex: index * matraCount, endIndex: (index + 1) * matraCount };
    const cached = previous?.avartans[index];
    const avartan =
      cached && isAvartanCurrent(cached, section, contexts)
        ? cached
        : layOutAvartan(listMatras(section, interval, contexts), style, cached);
    contexts = getContextsAfter(avartan.matras.at(-1), contexts.length);
    return avartan;
  });
  const rows = avartans.flatMap((avartan) => avartan.rows);
  return { section, avartans, rows, firstContexts, lastContexts: contexts };
}
