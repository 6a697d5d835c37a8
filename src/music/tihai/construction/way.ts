import isDeepEqual from 'fast-deep-equal';
import {
  getMatraIndex,
  isDivision,
  isSoundSpan,
  listOnsets,
  locateMatra,
  measureSpans,
  sliceSpans,
  findGreatestCommonDivisor,
  TICKS_PER_MATRA,
  type GridTick,
  type LandingRule,
  type Span,
  type Ticks,
} from '../../model';
import { findCompoundStrokes, getBolStroke } from '../../units';
import { measurePulse } from '../writing';
import type { ChakradarForm } from './chakradar';
import {
  composeRepeat,
  fitsDivisions,
  getOuterShape,
  listMaterialSpans,
  measureToLanding,
  type Gaps,
  type MaterialLengths,
  type Placement,
  type TihaiMaterial,
} from './design';
import { listMovedRepeats, moveSpans } from './movement';
import type { BuildRequest } from './request';
import { rateFraction, solveGaps } from './solver';
import type { Candidate, PhraseVariant } from './variants';

/** One way to write the tihai. */
export interface Way extends Placement, PhraseVariant {
  /** The rule that it was solved for. */
  readonly rule: LandingRule;
  /** True if the written tihai is held to `rule`. Otherwise either rule passes. */
  readonly isRuleHeld?: boolean;
  readonly form?: ChakradarForm;
}

const OUTGROWN_GAP_COST = 100;
const OFF_PULSE_COST = 0.8;
const EXTRA_AVARTAN_COST = 3.5;

export function getWayMaterial(
  { material }: BuildRequest,
  { phrase }: PhraseVariant,
): TihaiMaterial {
  return { ...material, phrase };
}

function isWritable(material: TihaiMaterial, placement: Placement): boolean {
  const { startTick, gapTicks, outerGapTicks } = placement;
  const pulseTicks = [startTick, gapTicks, outerGapTicks].reduce<number>(
    findGreatestCommonDivisor,
    measurePulse(listMaterialSpans(material)),
  );
  return isDivision(TICKS_PER_MATRA / pulseTicks) || fitsDivisions(material, placement);
}

/** Ignores ornaments and spellings, as the checker does. */
function listStrokeKeys(spans: readonly Span[]): string[] {
  const onsets = listOnsets(spans);
  return spans
    .filter(isSoundSpan)
    .flatMap(({ unit }) => (unit ? (findCompoundStrokes(unit) ?? unit) : []))
    .map(({ value, octave }, index) => `${onsets[index]} ${getBolStroke(value)} ${octave}`);
}

/** Whether the notes before the tihai would be heard as one more repeat of it. */
function makesFourRepeats(request: BuildRequest, way: Way, repeat: readonly Span[]): boolean {
  const periodTicks =
    measureSpans(repeat) + (request.material.chakradar ? way.outerGapTicks : way.gapTicks);
  const offsetTicks = way.startTick - periodTicks;
  if (offsetTicks < 0 || offsetTicks >= request.notesEndTick) return false;
  const earlierRepeat = moveSpans(repeat, request.movement, -1, request.raag);
  const preceding = sliceSpans(
    request.precedingSpans,
    offsetTicks,
    offsetTicks + measureSpans(repeat),
  );
  return (
    earlierRepeat !== null && isDeepEqual(listStrokeKeys(preceding), listStrokeKeys(earlierRepeat))
  );
}

/** Whether `way` can be written, and is heard as exactly three repeats. */
export function isUsableWay(request: BuildRequest, way: Way): boolean {
  const material = getWayMaterial(request, way);
  const repeat = composeRepeat(material, way);
  return (
    isWritable(material, way) &&
    listMovedRepeats(repeat, request.movement, request.raag).ok &&
    !makesFourRepeats(request, way, repeat)
  );
}

/** The three repeats of a chakradar are told apart by their opening, or else by a longer gap. */
export function rateSeparation({ openingTicks }: MaterialLengths, gaps: Gaps): number {
  if (openingTicks === null || gaps.outerGapTicks > gaps.gapTicks) return 0;
  return openingTicks > 0 && gaps.outerGapTicks === gaps.gapTicks ? 0 : 3;
}

function rateGapShare(phraseTicks: Ticks, gapTicks: Ticks): number {
  const share = gapTicks / phraseTicks;
  return (
    (share > 1 ? OUTGROWN_GAP_COST : 0) +
    2.5 * share ** 2 +
    (0.25 * gapTicks) / TICKS_PER_MATRA +
    0.4 * rateFraction(phraseTicks + gapTicks)
  );
}

/** Lower is more musical: gaps that are short beside the phrase, and repeats that enter on a beat. */
function rateGaps(lengths: MaterialLengths, placement: Placement): number {
  const gaps = [placement.gapTicks, getOuterShape(lengths, placement).gapTicks];
  const costs = gaps.map((gapTicks) => rateGapShare(lengths.phraseTicks, gapTicks));
  return Math.max(...costs) + rateSeparation(lengths, placement);
}

/** The most musical way to land from `startTick`. `candidates` must be in ascending cost. */
export function findWayFrom(
  request: BuildRequest,
  candidates: readonly Candidate[],
  startTick: GridTick,
): Way | null {
  const { target } = request;
  const cycleTicks =
    locateMatra(target.sections, getMatraIndex(startTick)).taal.matras * TICKS_PER_MATRA;
  const closest = candidates[0]?.lengths;
  const neededCycleCount = closest
    ? Math.ceil(measureToLanding(closest, closest.minGaps) / cycleTicks)
    : 1;

  let best: Way | null = null;
  let bestCost = Infinity;
  for (const { lengths, pulseTicks, stepTicks, cost, createVariant } of candidates) {
    if (cost >= bestCost) break;
    for (const placement of solveGaps(lengths, target, startTick, stepTicks)) {
      if (placement.gapTicks % stepTicks !== 0 || placement.outerGapTicks % stepTicks !== 0) {
        continue;
      }
      const cycleCount = Math.ceil(measureToLanding(lengths, placement) / cycleTicks);
      const totalCost =
        cost +
        rateGaps(lengths, placement) +
        (placement.gapTicks % pulseTicks === 0 ? 0 : OFF_PULSE_COST) +
        EXTRA_AVARTAN_COST * Math.max(0, cycleCount - neededCycleCount);
      if (totalCost >= bestCost) continue;
      const way = { ...placement, ...createVariant(), rule: target.rule };
      if (isUsableWay(request, way)) [best, bestCost] = [way, totalCost];
    }
  }
  return best;
}
