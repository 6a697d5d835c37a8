import { memoizeByIdentity } from '../../../utils/memoize';
import {
  addTicks,
  convertToGridRange,
  countLayers,
  formatMatras,
  getMatraTick,
  getPartAim,
  getPartAt,
  listParts,
  locateTick,
  readSpans,
  type Composition,
  type MatraRange,
  type PartAddress,
  type PerformedRange,
  type Span,
} from '../../model';
import { getAimMatra } from './aim';
import { checkTihai } from './check';
import { classifyTihai, findInnerTihai } from './form';
import { getTihaiMarks } from './marks';
import { getTihaiEndTick, listPhraseRanges, measureTihai } from './reading';
import type { CompositionAnalysis, Tihai, TihaiVariation } from './tihai';
import { formatVerdictLabel } from './verdict';

/** The tihai in `range`, read without the notes around it; null if there is none. */
export function checkRange(composition: Composition, range: MatraRange): Tihai | null {
  const part = getPartAt(composition.sections, range.startIndex);
  const aimMatra = getAimMatra(composition, part.partIndex);
  const check = checkTihai({ ...composition, landingMatra: aimMatra }, range);
  const marks = getTihaiMarks(check);
  if (!check?.reading || !marks) return null;
  const { reading, timeline } = check;
  const inner = findInnerTihai(reading);
  return {
    partIndex: part.partIndex,
    layerIndex: range.layerIndex,
    verdict: { tone: check.status === 'pass' ? 'pass' : 'fail', label: formatVerdictLabel(check) },
    range: convertToGridRange(timeline, { ...reading, endTick: reading.lastStroke.endTick }),
    marks,
    start: locateTick(timeline, reading.startTick),
    landing: check.landing,
    aim: getPartAim(composition, part),
    aimMatra,
    phraseTicks: reading.phraseTicks,
    gapTicks: reading.gapTicks,
    source: reading.source,
    form: classifyTihai(timeline, reading),
    variation: null,
    inner: inner && { ...inner, offsetTicks: inner.startTick - reading.startTick },
    doRepeatsAgree: reading.differences.length === 0,
    hasAddedLanding: reading.lastStroke.tick >= getTihaiEndTick(reading),
    meetsMukhda: false,
    check,
  };
}

export const analyzeComposition = memoizeByIdentity(
  (composition: Composition): CompositionAnalysis => {
    const parts = listParts(composition.sections).map((part) => {
      const tihais = Array.from({ length: countLayers(composition.sections) }, (_, layerIndex) =>
        composition.type === 'tihai' ? checkRange(composition, { ...part, layerIndex }) : null,
      ).filter((tihai) => tihai !== null);
      return { tihais, verdict: tihais[0]?.verdict ?? null };
    });
    const tihais = parts.flatMap((part) => part.tihais);
    return {
      parts,
      tihais,
      marks: tihais.map(({ marks }) => marks),
      verdict: tihais[0]?.verdict ?? { tone: 'neutral', label: 'No tihai yet' },
    };
  },
);

/** The tihai of the address's part that is at or nearest to it. */
export function findTihaiAt(composition: Composition, address: PartAddress): Tihai | null {
  const tihais = analyzeComposition(composition).parts[address.partIndex]?.tihais ?? [];
  const tick = getMatraTick(address.matraIndex);
  return tihais.findLast(({ range }) => range.startTick <= tick) ?? tihais[0] ?? null;
}

/** The three phrases, the two gaps, and whatever follows up to the end of an added landing stroke. */
export function readTihaiSpans({ check, layerIndex, gapTicks }: Tihai): {
  phrases: Span[][];
  gaps: Span[][];
  ending: Span[];
} {
  const { reading, timeline } = check;
  if (!reading) return { phrases: [], gaps: [], ending: [] };
  const readRange = (range: PerformedRange) => readSpans(timeline, layerIndex, range);
  const ranges = listPhraseRanges(reading);
  return {
    phrases: ranges.map(readRange),
    gaps: ranges
      .slice(0, 2)
      .map(({ endTick }) => readRange({ startTick: endTick, endTick: addTicks(endTick, gapTicks) })),
    ending: readRange({ startTick: getTihaiEndTick(reading), endTick: reading.lastStroke.endTick }),
  };
}

/** "3 × 5 + 2 × 1 = 17" and ": 16 matras, then the stroke on sam". Joined, they are one sentence. */
export function describeSum({ phraseTicks, gapTicks }: Tihai): { equation: string; remark: string } {
  const total = formatMatras(measureTihai(phraseTicks, gapTicks));
  return {
    equation: `3 × ${formatMatras(phraseTicks)} + 2 × ${formatMatras(gapTicks)} = ${total}`,
    remark: '',
  };
}

/** "a step lower each time" or "gopuchha: 5, 4, 3". */
export function describeVariation(variation: TihaiVariation): string {
  if ('phraseLengths' in variation) {
    return `${variation.kind}: ${variation.phraseLengths.map(formatMatras).join(', ')}`;
  }
  const stepCount = Math.abs(variation.count);
  const steps = stepCount === 1 ? 'a step' : `${stepCount} steps`;
  return `${variation.kind === 'octave' ? 'an octave' : steps} ${variation.count > 0 ? 'higher' : 'lower'} each time`;
}
