// Selects the matras that the handout prints, whatever their size on the page.
import { listParts, type Part, type Timeline } from '../../music/model';
import { getContextsAfter, listMatras, type Matra } from '../../music/notation';
import type { CompositionAnalysis, Tihai } from '../../music/tihai';
import { getItemAt, splitItems } from '../../utils/arrays';
import { findRepeatedPalla, listSamStrokes, type SamStroke } from './chakradar';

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

/** Splits `passage` into its lead-in, the palla of `tihai` and the rest, if the palla repeats exactly. */
function extractPalla(passage: Passage, tihai: PrintedTihai): Passage[] {
  const palla = passage.repeatedTihai ? null : findRepeatedPalla(passage.matras, tihai);
  if (!palla) return [passage];
  return [
    { matras: passage.matras.slice(0, palla.startIndex), repeatedTihai: null },
    { matras: passage.matras.slice(palla.startIndex, palla.repeatIndex), repeatedTihai: tihai },
    { matras: passage.matras.slice(palla.endIndex), repeatedTihai: null },
  ]
    .filter(({ matras }) => matras.length > 0)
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
      passages = passages.flatMap((passage) => extractPalla(passage, tihai));
    }
    return passages.length > 0 ? { part, tihais, passages: passages.map(trimLayers) } : [];
  });
}
