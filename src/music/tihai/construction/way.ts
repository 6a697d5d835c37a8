import {
  getMatraIndex,
  locateMatra,
  TICKS_PER_MATRA,
  type GridTick,
  type LandingRule,
  type Ticks,
} from '../../model';
import type { ChakradarForm } from './chakradar';
import { measureToLanding, type Gaps, type MaterialLengths, type Placement } from './design';
import { changePhrase, type BuildRequest } from './request';
import { rateFraction, solveGaps } from './solver';
import { createUsabilityTest } from './usability';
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

export function createWay(
  { startTick, gapTicks, outerGapTicks }: Placement,
  { phrase, addedCount, division }: PhraseVariant,
  rule: LandingRule,
  form?: ChakradarForm,
): Way {
  return { startTick, gapTicks, outerGapTicks, phrase, addedCount, division, rule, form };
}

export function isUsableWay(request: BuildRequest, way: Way): boolean {
  return createUsabilityTest(changePhrase(request, way.phrase))(way);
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
  const { phraseTicks, openingTicks } = lengths;
  const outerCost = openingTicks === null ? 0 : rateGapShare(phraseTicks, placement.outerGapTicks);
  return (
    Math.max(rateGapShare(phraseTicks, placement.gapTicks), outerCost) +
    rateSeparation(lengths, placement)
  );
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
      const way = createWay(placement, createVariant(), target.rule);
      if (isUsableWay(request, way)) [best, bestCost] = [way, totalCost];
    }
  }
  return best;
}
