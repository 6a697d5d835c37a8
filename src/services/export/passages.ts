// Selects the matras that the handout prints, whatever their size on the page.
import {
  getMatraIndex,
  getMatraTick,
  listParts,
  TICKS_PER_MATRA,
  type GridRange,
  type GridTick,
  type Part,
  type Timeline,
} from '../../music/model';
import { getContextsAfter, listMatras, type Matra } from '../../music/notation';
import type { CompositionAnalysis, Tihai, TihaiMarks } from '../../music/tihai';
import { isSoundUnit } from '../../music/units';
import { getItemAt, splitItems } from '../../utils/arrays';
import { findRepeatedPalla, listSamStrokes, type RepeatedPalla, type SamStroke } from './chakradar';

export interface PrintedTihai extends Tihai {
  readonly samStrokes: readonly SamStroke[];
}

/** Consecutive matras in one taal, which begin a row of their own. */
export interface Passage {
  readonly matras: readonly Matra[];
  /** The blank matras since the passage before in the same part. */
  readonly blankCountBefore: number;
  /** The chakradar whose palla this is, if the passage is played three times. */
  readonly repeatedTihai: PrintedTihai | null;
}

export interface PrintedPart {
  readonly part: Part;
  readonly tihais: readonly PrintedTihai[];
  /** Includes those of the part before, whose last tihai may run on into this one. */
  readonly allMarks: readonly TihaiMarks[];
  /** At least one. */
  readonly passages: readonly Passage[];
}

/** The performed matras of each part. Their `offset` is the matra index in the piece. */
function listMatrasByPart({ sections, segments }: Timeline): Matra[][] {
  const parts = listParts(sections);
  const matrasByPart = parts.map((): Matra[] => []);
  let partIndex = 0;
  let lastMatra: Matra | undefined;
  for (const { section, startMatraIndex, sectionOffset, matraCount } of segments) {
    while (startMatraIndex >= getItemAt(parts, partIndex).endIndex) partIndex++;
    const interval = { startIndex: sectionOffset, endIndex: sectionOffset + matraCount };
    const matras = listMatras(
      section,
      interval,
      getContextsAfter(lastMatra, section.layers.length),
    );
    getItemAt(matrasByPart, partIndex).push(
      ...matras.map((matra, index) => ({ ...matra, offset: startMatraIndex + index })),
    );
    lastMatra = matras.at(-1);
  }
  return matrasByPart;
}

/** Drops the outer blanks, and splits where the taal changes or a whole avartan is blank. */
function splitIntoPassages(matras: readonly Matra[]): Passage[] {
  const writtenIndices = matras.flatMap(({ cells }, index) => (cells.some(Boolean) ? index : []));
  const runs = splitItems(writtenIndices, (index, previousIndex) => {
    const { taal } = getItemAt(matras, index);
    const hasTaalChange = matras.slice(previousIndex, index).some((matra) => matra.taal !== taal);
    return hasTaalChange || index - previousIndex > taal.matras;
  }).map((run) => ({ startIndex: getItemAt(run, 0), endIndex: getItemAt(run, -1) + 1 }));
  return runs.map(({ startIndex, endIndex }, runIndex) => ({
    matras: matras.slice(startIndex, endIndex),
    blankCountBefore: startIndex - (runs[runIndex - 1]?.endIndex ?? startIndex),
    repeatedTihai: null,
  }));
}

function hasStroke({ cells }: Matra): boolean {
  return cells.some((cell) => cell?.some(isSoundUnit));
}

/** Whether `tick` falls between two units in every layer of `matras`. */
function isUnitBoundary(matras: readonly Matra[], tick: GridTick): boolean {
  const cells = matras.find(({ offset }) => offset === getMatraIndex(tick))?.cells ?? [];
  return cells.every((cell) => !cell || (tick * cell.length) % TICKS_PER_MATRA === 0);
}

/** The units of `matras` in `range`, whose edges are unit boundaries. */
function sliceMatras(matras: readonly Matra[], range: GridRange): Matra[] {
  return matras.flatMap((matra) => {
    const matraTick = getMatraTick(matra.offset);
    const offsetTicks = Math.max(0, range.startTick - matraTick);
    const endTicks = Math.min(TICKS_PER_MATRA, range.endTick - matraTick);
    const lengthTicks = endTicks - offsetTicks;
    if (lengthTicks <= 0) return [];
    if (lengthTicks === TICKS_PER_MATRA) return matra;
    const cells = matra.cells.map(
      (cell) =>
        cell &&
        cell.slice(
          (offsetTicks * cell.length) / TICKS_PER_MATRA,
          (endTicks * cell.length) / TICKS_PER_MATRA,
        ),
    );
    return { ...matra, cells, portion: { offsetTicks, lengthTicks } };
  });
}

/** Splits `passage` into its lead-in, the first palla, and the rest from the next stroke after the third. */
function extractPalla(passage: Passage, tihai: PrintedTihai, palla: RepeatedPalla): Passage[] {
  const { range, lastStrokeIndex } = palla;
  const startTick = getMatraTick(getItemAt(passage.matras, 0).offset);
  const canExtract =
    startTick <= range.startTick &&
    lastStrokeIndex <= getItemAt(passage.matras, -1).offset &&
    !passage.repeatedTihai &&
    [range.startTick, range.endTick].every((tick) => isUnitBoundary(passage.matras, tick));
  if (!canExtract) return [passage];

  const restIndex = passage.matras.findIndex(
    (matra) => matra.offset > lastStrokeIndex && hasStroke(matra),
  );
  return [
    {
      matras: sliceMatras(passage.matras, { startTick, endTick: range.startTick }),
      repeatedTihai: null,
    },
    { matras: sliceMatras(passage.matras, range), repeatedTihai: tihai },
    { matras: restIndex < 0 ? [] : passage.matras.slice(restIndex), repeatedTihai: null },
  ]
    .filter(({ matras }) => matras.some(hasStroke))
    .map((slice, index) => ({
      ...slice,
      blankCountBefore: index === 0 ? passage.blankCountBefore : 0,
    }));
}

/** Drops the layers after the last one that `passage` uses. */
function trimLayers(passage: Passage): Passage {
  const layerCount = Math.max(
    1,
    ...passage.matras.map(({ cells }) => cells.findLastIndex(Boolean) + 1),
  );
  const matras = passage.matras.map((matra) => ({
    ...matra,
    cells: matra.cells.slice(0, layerCount),
  }));
  return { ...passage, matras };
}

/** The parts that have anything written in them. */
export function listPrintedParts(timeline: Timeline, analysis: CompositionAnalysis): PrintedPart[] {
  const matrasByPart = listMatrasByPart(timeline);
  return listParts(timeline.sections).flatMap((part) => {
    const tihais = getItemAt(analysis.parts, part.partIndex).tihais.map((tihai) => ({
      ...tihai,
      samStrokes: listSamStrokes(timeline, tihai),
    }));
    let passages = splitIntoPassages(getItemAt(matrasByPart, part.partIndex));
    for (const tihai of tihais) {
      const palla = findRepeatedPalla(timeline, tihai);
      if (palla) passages = passages.flatMap((passage) => extractPalla(passage, tihai, palla));
    }
    if (passages.length === 0) return [];
    const previousTihais = analysis.parts[part.partIndex - 1]?.tihais ?? [];
    const allMarks = [...previousTihais, ...tihais].map(({ marks }) => marks);
    return { part, tihais, allMarks, passages: passages.map(trimLayers) };
  });
}
