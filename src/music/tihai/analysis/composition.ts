import { getItemAt } from '../../../utils/arrays';
import { memoizeByIdentity } from '../../../utils/memoize';
import {
  convertToTickRange,
  getPart,
  getPartAt,
  listParts,
  type Composition,
  type MatraRange,
  type PartAddress,
} from '../../model';
import { findEntryMatra, getMukhdaMatra } from './aim';
import { judgeReading } from './judge';
import { readLayerRange } from './layer';
import { analyzePart, getPartSetting } from './part';
import { convertToClockRange, createPartClock } from './partClock';
import { getMelodyVerdict, getTihaiPieceVerdict } from './summary';
import type { CompositionAnalysis, PartAnalysis, Tihai, Verdict } from './tihai';

// The work of some 60 highly repetitive layers. Past it, only parts that are quick to read are judged.
const PIECE_WORK_LIMIT = 1_500_000;

const PALTA_PART: PartAnalysis = {
  tihais: [],
  runOns: [],
  verdict: null,
  taalCheck: null,
  isComplete: true,
  work: 0,
};

function opensWithGat(
  { type, sections }: Composition,
  firstPart: PartAnalysis | undefined,
): boolean {
  if (type === 'surmalika') return true;
  return firstPart?.tihais.length === 0 && findEntryMatra(getPart(sections, 0)) !== null;
}

/** Every tihai and verdict of a piece. After an edit, only the parts that it touched are read again. */
export const analyzeComposition = memoizeByIdentity(
  (composition: Composition): CompositionAnalysis => {
    const allParts = listParts(composition.sections);
    const mukhdaMatra = getMukhdaMatra(composition);
    const parts: PartAnalysis[] = [];
    const tihais: Tihai[] = [];
    let hasGat = opensWithGat(composition, undefined);
    let runOns: readonly Tihai[] = [];
    let work = 0;
    for (const part of allParts) {
      const isOverBudget = work > PIECE_WORK_LIMIT;
      const nextPart = allParts[part.partIndex + 1];
      const analysis: PartAnalysis =
        composition.type === 'palta'
          ? PALTA_PART
          : analyzePart(composition, part, { mukhdaMatra, hasGat, nextPart, runOns, isOverBudget });
      if (part.partIndex === 0) hasGat = opensWithGat(composition, analysis);
      runOns = analysis.runOns;
      work += analysis.work;
      parts.push(analysis);
      tihais.push(...analysis.tihais);
    }
    return {
      parts,
      tihais,
      marks: tihais.map(({ marks }) => marks),
      verdict:
        composition.type === 'tihai'
          ? getTihaiPieceVerdict(composition, tihais)
          : getMelodyVerdict(composition, parts),
    };
  },
);

/** The last tihai in `range`, read without the notes around it; null if there is none. */
export function checkRange(composition: Composition, range: MatraRange): Tihai | null {
  const { sections, type } = composition;
  if (type === 'palta') return null;
  const { layerIndex } = range;
  const part = getPartAt(sections, range.startIndex);
  const laterParts = listParts(sections).filter(
    ({ startIndex }) => startIndex >= part.endIndex && startIndex < range.endIndex,
  );
  const clock = createPartClock(
    part,
    laterParts.flatMap((later) => later.sections),
  );
  const firstPart = part.partIndex > 0 ? analyzeComposition(composition).parts[0] : undefined;
  const setting = getPartSetting(composition, part, {
    mukhdaMatra: getMukhdaMatra(composition),
    hasGat: opensWithGat(composition, firstPart),
  });
  // Selecting notes asks about them, so a surmalika's caution about chance repeats does not apply.
  const { readings, fallback } = readLayerRange(
    { ...setting, type: 'tihai', layerIndex, timeline: clock.timeline, isOverBudget: false },
    convertToClockRange(clock, convertToTickRange(range)),
  );
  const reading = readings.at(-1) ?? fallback;
  return reading && judgeReading({ ...setting, layerIndex, clock }, reading);
}

/** The tihai of the address's part that is at or before it, from its own layer if that has one. */
export function findTihaiAt(composition: Composition, address: PartAddress): Tihai | null {
  const { tihais } = getItemAt(analyzeComposition(composition).parts, address.partIndex);
  const inLayer = tihais.filter(({ layerIndex }) => layerIndex === address.layerIndex);
  const candidates = inLayer.length > 0 ? inLayer : tihais;
  return (
    candidates.findLast(({ start }) => start.matraIndex <= address.matraIndex) ??
    candidates[0] ??
    null
  );
}

/** The verdict for where the user is: the selection if there is one, or else the cursor's part. */
export function getVerdictAt(
  composition: Composition,
  cursor: PartAddress,
  selection: MatraRange | null,
): Verdict {
  const analysis = analyzeComposition(composition);
  const tihai = selection ? checkRange(composition, selection) : findTihaiAt(composition, cursor);
  if (composition.type !== 'tihai' && !(selection && tihai)) {
    return getMelodyVerdict(composition, [getItemAt(analysis.parts, cursor.partIndex)]);
  }
  if (tihai) return tihai.verdict;
  return analysis.tihais.length > 0
    ? { tone: 'neutral', label: 'No tihai here' }
    : analysis.verdict;
}
