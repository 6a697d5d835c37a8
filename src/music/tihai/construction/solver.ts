// Solves R = 3P + 2G on the grid.
import { getAccent } from '../../catalog';
import {
  addTicks,
  countMatras,
  getMatraIndex,
  getMatraTick,
  locateMatra,
  MAX_MATRA_COUNT,
  TICKS_PER_MATRA,
  type GridTick,
  type LandingRule,
  type Section,
  type Ticks,
} from '../../model';
import { measureToLanding, type MaterialLengths, type Placement } from './design';

export interface LandingTarget {
  readonly sections: readonly Section[];
  readonly landingMatra: number;
  readonly rule: LandingRule;
}

const MAX_INNER_GAP_TICKS = 2 * TICKS_PER_MATRA;

/** The first landing matra at or after `minTick`, or null if the grid cannot have one. */
export function findLandingTick(
  { sections, landingMatra }: LandingTarget,
  minTick: GridTick,
): GridTick | null {
  let matraIndex = Math.ceil(minTick / TICKS_PER_MATRA);
  while (matraIndex < MAX_MATRA_COUNT) {
    const { matraNumber, taal } = locateMatra(sections, matraIndex);
    const hasLandingMatra = landingMatra <= taal.matras;
    if (hasLandingMatra && matraNumber <= landingMatra) {
      return getMatraTick(matraIndex + landingMatra - matraNumber);
    }
    if (!hasLandingMatra && matraIndex >= countMatras(sections)) break;
    matraIndex += taal.matras - matraNumber + 1;
  }
  return null;
}

/** From `minTicks` to `minTicks + rangeTicks` inclusive. */
function listSteps(minTicks: Ticks, stepTicks: Ticks, rangeTicks: Ticks): Ticks[] {
  const steps: Ticks[] = [];
  for (let ticks = 0; ticks <= rangeTicks; ticks += stepTicks) steps.push(minTicks + ticks);
  return steps;
}

/** 0 for a whole matra, 1 for a half and 2 for a finer fraction. */
export function rateFraction(ticks: Ticks): number {
  if (ticks % TICKS_PER_MATRA === 0) return 0;
  return ticks % (TICKS_PER_MATRA / 2) === 0 ? 1 : 2;
}

function rateGap(gapTicks: Ticks, phraseTicks: Ticks): number {
  const excessTicks = Math.max(0, gapTicks - phraseTicks / 2);
  return 0.4 * rateFraction(gapTicks) + (0.5 * gapTicks + excessTicks) / TICKS_PER_MATRA;
}

/** Lower is more musical: a start on the beat, and short, simple gaps. */
export function ratePlacement(
  sections: readonly Section[],
  phraseTicks: Ticks,
  { startTick, gapTicks, outerGapTicks }: Placement,
): number {
  const { taal, matraNumber } = locateMatra(sections, getMatraIndex(startTick));
  const startCost =
    2 * rateFraction(startTick % TICKS_PER_MATRA) + (getAccent(taal, matraNumber) ? 0 : 0.8);
  return startCost + rateGap(gapTicks, phraseTicks) + rateGap(outerGapTicks, phraseTicks);
}

/** Each gap, or pair of gaps, with its earliest start from `minStartTick` that lands. */
export function solveStarts(
  lengths: MaterialLengths,
  target: LandingTarget,
  minStartTick: GridTick,
  stepTicks: Ticks,
): Placement[] {
  const { taal } = locateMatra(target.sections, getMatraIndex(minStartTick));
  // Gaps longer than half an avartan repeat the same starting matras.
  const gapRangeTicks = (taal.matras * TICKS_PER_MATRA) / 2;
  const [innerRangeTicks, outerRangeTicks] =
    lengths.openingTicks === null ? [gapRangeTicks, 0] : [MAX_INNER_GAP_TICKS, gapRangeTicks];
  const outerGaps = listSteps(lengths.minGaps.outerGapTicks, stepTicks, outerRangeTicks);

  const placements: Placement[] = [];
  for (const gapTicks of listSteps(lengths.minGaps.gapTicks, stepTicks, innerRangeTicks)) {
    let landingTick: GridTick | null = null;
    for (const outerGapTicks of outerGaps) {
      const totalTicks = measureToLanding(lengths, { gapTicks, outerGapTicks });
      // Gaps ascend, so a landing stays the earliest until the tihai outgrows it.
      if (landingTick === null || landingTick - totalTicks < minStartTick) {
        landingTick = findLandingTick(target, addTicks(minStartTick, totalTicks));
      }
      if (landingTick === null) break;
      placements.push({ startTick: addTicks(landingTick, -totalTicks), gapTicks, outerGapTicks });
    }
  }
  return placements;
}

/** The outermost gap that reaches the first possible landing from `startTick`, for each inner gap. */
export function solveGaps(
  lengths: MaterialLengths,
  target: LandingTarget,
  startTick: GridTick,
  stepTicks: Ticks,
): Placement[] {
  const isChakradar = lengths.openingTicks !== null;
  const { gapTicks: minGapTicks, outerGapTicks } = lengths.minGaps;
  const innerGaps = listSteps(minGapTicks, stepTicks, isChakradar ? MAX_INNER_GAP_TICKS : 0);
  return innerGaps.flatMap((gapTicks) => {
    const minTick = addTicks(startTick, measureToLanding(lengths, { gapTicks, outerGapTicks }));
    const landingTick = findLandingTick(target, minTick);
    if (landingTick === null || (landingTick - minTick) % 2 !== 0) return [];
    const addedTicks = (landingTick - minTick) / 2;
    return isChakradar
      ? { startTick, gapTicks, outerGapTicks: outerGapTicks + addedTicks }
      : { startTick, gapTicks: gapTicks + addedTicks, outerGapTicks };
  });
}

export interface PhraseFit {
  readonly phraseTicks: Ticks;
  readonly gapTicks: Ticks;
}

/**
 * Lists the P and G, with G at most P, that reach one of the next two landings from `startTick`,
 * for a phrase whose notes each last `slotTicks`.
 */
export function listPhraseFits(
  target: LandingTarget,
  startTick: GridTick,
  slotTicks: Ticks,
): PhraseFit[] {
  const overhangTicks = target.rule === 'lastStroke' ? slotTicks : 0;
  const firstLanding = findLandingTick(
    target,
    addTicks(startTick, 3 * TICKS_PER_MATRA - overhangTicks),
  );
  const secondLanding =
    firstLanding === null ? null : findLandingTick(target, addTicks(firstLanding, 1));
  return [firstLanding, secondLanding].flatMap((landingTick) => {
    if (landingTick === null) return [];
    const totalTicks = landingTick - startTick + overhangTicks;
    return listSteps(0, Math.min(slotTicks, TICKS_PER_MATRA / 2), totalTicks / 5)
      .map((gapTicks) => ({ phraseTicks: (totalTicks - 2 * gapTicks) / 3, gapTicks }))
      .filter(({ phraseTicks }) => phraseTicks >= TICKS_PER_MATRA && phraseTicks % slotTicks === 0);
  });
}
