// Solves R = 3P + 2G on the grid.
import { getAccent } from '../../catalog';
import {
  addTicks,
  countMatras,
  getMatraTick,
  locateMatra,
  MAX_MATRA_COUNT,
  packSpans,
  TICKS_PER_MATRA,
  type GridTick,
  type LandingRule,
  type Section,
  type Ticks,
} from '../../model';
import { measureTihai } from '../analysis';
import { getStepTicks, measurePulse } from '../writing';
import {
  composeTihaiSpans,
  getOuterShape,
  measureMaterial,
  type Placement,
  type TihaiMaterial,
} from './design';

export interface LandingTarget {
  readonly sections: readonly Section[];
  readonly landingMatra: number;
  readonly rule: LandingRule;
}

const MAX_INNER_GAP_TICKS = 2 * TICKS_PER_MATRA;

/** The first landing matra at or after `minTick`, or null if the grid cannot have one. */
function findLandingTick(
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

function listMultiples(stepTicks: Ticks, maxTicks: Ticks): Ticks[] {
  return Array.from(
    { length: Math.floor(maxTicks / stepTicks) + 1 },
    (_, index) => index * stepTicks,
  );
}

/** 0 for a whole matra, 1 for a half and 2 for a finer fraction. */
function rateFraction(ticks: Ticks): number {
  if (ticks % TICKS_PER_MATRA === 0) return 0;
  return ticks % (TICKS_PER_MATRA / 2) === 0 ? 1 : 2;
}

/** Lower is more musical: a start on the beat, and short, simple gaps. */
export function ratePlacement(
  sections: readonly Section[],
  phraseTicks: Ticks,
  placement: Placement,
): number {
  const rateGap = (gapTicks: Ticks) =>
    0.4 * rateFraction(gapTicks) +
    (0.5 * gapTicks + Math.max(0, gapTicks - phraseTicks / 2)) / TICKS_PER_MATRA;
  const { taal, matraNumber } = locateMatra(
    sections,
    Math.floor(placement.startTick / TICKS_PER_MATRA),
  );
  const startCost =
    2 * rateFraction(placement.startTick % TICKS_PER_MATRA) +
    (getAccent(taal, matraNumber) ? 0 : 0.8);
  return startCost + rateGap(placement.gapTicks) + rateGap(placement.outerGapTicks);
}

/**
 * Lists each gap with its earliest start from `minStartTick` that lands, most musical first.
 * By default gaps run up to half an avartan, because longer ones repeat the same starting matras.
 */
export function listPlacements(
  material: TihaiMaterial,
  target: LandingTarget,
  minStartTick: GridTick,
  gapLimits?: { readonly stepTicks: Ticks; readonly maxGapTicks: Ticks },
): Placement[] {
  const lengths = measureMaterial(material, target.rule);
  const notes = [...(material.chakradar?.opening ?? []), ...material.phrase];
  const stepTicks = gapLimits?.stepTicks ?? getStepTicks(notes);
  const { taal } = locateMatra(target.sections, Math.floor(minStartTick / TICKS_PER_MATRA));
  const gaps = listMultiples(
    stepTicks,
    gapLimits?.maxGapTicks ?? (taal.matras * TICKS_PER_MATRA) / 2,
  );
  const gapPairs = material.chakradar
    ? listMultiples(stepTicks, MAX_INNER_GAP_TICKS).flatMap((gapTicks) =>
        gaps.map((outerGapTicks) => ({ gapTicks, outerGapTicks })),
      )
    : gaps.map((gapTicks) => ({ gapTicks, outerGapTicks: 0 }));

  // Notes on the step's own pulse always fit a division; mixed rhythms must be packed to find out.
  const isAlwaysWritable = measurePulse(notes) % stepTicks === 0;
  const isWritable = (placement: Placement) =>
    isAlwaysWritable ||
    packSpans([
      { unit: null, ticks: placement.startTick % TICKS_PER_MATRA },
      ...composeTihaiSpans(material, placement),
    ]).ok;

  return gapPairs
    .flatMap((gapPair) => {
      const shape = getOuterShape(lengths, gapPair);
      const totalTicks = measureTihai(shape.phraseTicks, shape.gapTicks) - lengths.overhangTicks;
      const landingTick = findLandingTick(target, addTicks(minStartTick, totalTicks));
      const isValid =
        landingTick !== null && lengths.phraseTicks > 0 && shape.phraseTicks >= TICKS_PER_MATRA;
      return isValid ? { ...gapPair, startTick: addTicks(landingTick, -totalTicks) } : [];
    })
    .filter(isWritable)
    .map((placement) => ({
      placement,
      cost: ratePlacement(target.sections, lengths.phraseTicks, placement),
    }))
    .sort((left, right) => left.cost - right.cost)
    .map(({ placement }) => placement);
}

export interface PhraseFit {
  readonly phraseTicks: Ticks;
  readonly gapTicks: Ticks;
}

/**
 * Lists the P and G, in multiples of `stepTicks` and with G at most P, that reach one of the next
 * two landings from `startTick`. `overhangTicks` is the part of the last phrase after the landing.
 */
export function listPhraseFits(
  target: LandingTarget,
  startTick: GridTick,
  stepTicks: Ticks,
  overhangTicks: Ticks,
): PhraseFit[] {
  const firstLanding = findLandingTick(
    target,
    addTicks(startTick, 3 * TICKS_PER_MATRA - overhangTicks),
  );
  const secondLanding =
    firstLanding === null ? null : findLandingTick(target, addTicks(firstLanding, 1));
  return [firstLanding, secondLanding].flatMap((landingTick) => {
    if (landingTick === null) return [];
    const totalTicks = landingTick - startTick + overhangTicks;
    return listMultiples(stepTicks, totalTicks / 5)
      .map((gapTicks) => ({ phraseTicks: (totalTicks - 2 * gapTicks) / 3, gapTicks }))
      .filter(({ phraseTicks }) => phraseTicks >= TICKS_PER_MATRA && phraseTicks % stepTicks === 0);
  });
}
