// Enumerates the rhythms of tihais that land on sam, before any notes are chosen.
import {
  addTicks,
  createBlankSection,
  getMatraTick,
  TICKS_PER_MATRA,
  type Division,
} from '../../src/music/model';
import {
  getOuterShape,
  listPlacements,
  measureMaterial,
  measureTihai,
  ratePlacement,
  type Placement,
} from '../../src/music/tihai';
import { createSwara } from '../../src/music/units';
import { repeatItem } from '../../src/utils/arrays';
import type { ComposerContext } from './draft';
import { sortByCost, type Traits } from './preferences';

export interface TihaiPlan {
  readonly division: Division;
  /** The phrase's length in units, including its landing stroke. */
  readonly unitCount: number;
  /** Units played before the tihai, when it must be short and also fill whole cycles. */
  readonly leadInUnitCount: number;
  readonly placement: Placement;
  readonly traits: Traits;
  readonly cost: number;
}

const MIN_UNIT_COUNT = 3;
const MAX_UNIT_COUNT = 26;
const MAX_CYCLE_COUNT = 6;

/** The cost of each division in each laya: denser when slow, sparser when fast. */
const DIVISION_COSTS = {
  vilambit: [
    [4, 0],
    [2, 0.2],
    [3, 0.9],
  ],
  madhya: [
    [2, 0],
    [1, 0.3],
    [3, 2.5],
    [4, 2.5],
  ],
  drut: [
    [1, 0],
    [2, 1],
  ],
} as const;

function classifyLength(phraseMatras: number): Traits['length'] {
  if (phraseMatras <= 3) return 'short';
  return phraseMatras >= 5 ? 'long' : undefined;
}

function classifyDifficulty(
  division: Division,
  unitCount: number,
  startTick: number,
  periodTicks: number,
): Traits['difficulty'] {
  const isOnBeat = startTick % TICKS_PER_MATRA === 0 && periodTicks % TICKS_PER_MATRA === 0;
  if (isOnBeat) return division <= 2 && unitCount <= 9 ? 'easy' : undefined;
  return unitCount >= 7 ? 'hard' : undefined;
}

function listPlansForPhrase(
  { taal, preferences }: ComposerContext,
  division: Division,
  unitCount: number,
): TihaiPlan[] {
  const unitTicks = TICKS_PER_MATRA / division;
  const cycleTicks = taal.matras * TICKS_PER_MATRA;
  const isChakradar = preferences.isChakradar ?? false;
  const sections = [createBlankSection(taal.id, 1, 1)];
  const phrase = repeatItem({ unit: createSwara('S'), ticks: unitTicks }, unitCount);
  const material = {
    phrase,
    gapStyle: 'held',
    chakradar: isChakradar ? { opening: [] } : null,
  } as const;
  const lengths = measureMaterial(material, 'lastStroke');
  const maxGapTicks = Math.min(
    4 * TICKS_PER_MATRA,
    Math.max(lengths.phraseTicks, 2 * TICKS_PER_MATRA),
  );

  return listPlacements(
    material,
    { sections, landingMatra: 1, rule: 'lastStroke' },
    getMatraTick(0),
    {
      stepTicks: unitTicks,
      maxGapTicks,
    },
  ).map((placement) => {
    const shape = getOuterShape(lengths, placement);
    const totalTicks = measureTihai(shape.phraseTicks, shape.gapTicks) - unitTicks;
    const traits: Traits = {
      division,
      isChakradar,
      landingMatra: 1,
      startMatra: placement.startTick / TICKS_PER_MATRA + 1,
      cycleCount: Math.ceil(totalTicks / cycleTicks),
      gap: classifyGap(shape.gapTicks),
      length: classifyLength(unitCount / division),
      difficulty: classifyDifficulty(
        division,
        unitCount,
        placement.startTick,
        shape.phraseTicks + shape.gapTicks,
      ),
    };
    // Unless asked otherwise, favour what a beginner can sing.
    const difficultyCost = !preferences.difficulty && traits.difficulty === 'hard' ? 0.8 : 0;
    const lengthCost =
      0.12 * Math.abs(unitCount - 6.5) + 1.2 * Math.max(0, totalTicks / cycleTicks - 1);
    return {
      division,
      unitCount,
      leadInUnitCount: 0,
      placement,
      traits,
      cost:
        lengthCost + difficultyCost + 0.7 * ratePlacement(sections, lengths.phraseTicks, placement),
    };
  });
}

/** The checker counts a hold within the landing stroke's own matra as phrase, so only whole gaps are sure. */
function classifyGap(gapTicks: number): Traits['gap'] {
  if (gapTicks === 0) return 'bedam';
  return gapTicks >= TICKS_PER_MATRA ? 'damdar' : undefined;
}

/** The plan preceded by a lead-in from the requested start, landing after the requested cycles. */
function addLeadIn(plan: TihaiPlan, { taal, preferences }: ComposerContext): TihaiPlan[] {
  const { cycleCount, startMatra = 1 } = preferences;
  if (!cycleCount || cycleCount > MAX_CYCLE_COUNT || startMatra < 1 || startMatra > taal.matras) {
    return [];
  }
  const addedCycleCount = cycleCount - (plan.traits.cycleCount ?? 0);
  if (addedCycleCount <= 0) return [];
  const startTick = addTicks(
    plan.placement.startTick,
    addedCycleCount * taal.matras * TICKS_PER_MATRA,
  );
  const leadInUnitCount =
    ((startTick - (startMatra - 1) * TICKS_PER_MATRA) * plan.division) / TICKS_PER_MATRA;
  const traits = { ...plan.traits, cycleCount, startMatra };
  return [
    {
      ...plan,
      leadInUnitCount,
      traits,
      placement: { ...plan.placement, startTick },
      cost: plan.cost + 2 + 0.03 * leadInUnitCount,
    },
  ];
}

/** The best `count` plans for the hint, with some randomness so that each request differs. */
export function selectTihaiPlans(context: ComposerContext, count: number): TihaiPlan[] {
  const { preferences, laya, random } = context;
  const divisionCosts = preferences.division
    ? ([[preferences.division, 0]] as const)
    : DIVISION_COSTS[laya];
  const minUnitCount = preferences.phrase?.length ?? MIN_UNIT_COUNT;
  const maxUnitCount = preferences.isChakradar ? minUnitCount + 6 : MAX_UNIT_COUNT;
  const plans: TihaiPlan[] = [];
  for (const [division, divisionCost] of divisionCosts) {
    for (let unitCount = minUnitCount; unitCount <= maxUnitCount; unitCount++) {
      // A requested phrase is best used as it is, without notes added before it.
      const paddingCost = preferences.phrase ? 0.6 * (unitCount - minUnitCount) : 0;
      for (const plan of listPlansForPhrase(context, division, unitCount)) {
        const jittered = {
          ...plan,
          cost: plan.cost + divisionCost + paddingCost + 1.2 * random.nextFloat(),
        };
        plans.push(jittered, ...addLeadIn(jittered, context));
      }
    }
  }
  return sortByCost(plans, preferences).slice(0, count);
}
