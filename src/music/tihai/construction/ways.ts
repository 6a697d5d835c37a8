// Chooses the few ways to land that the builder shows.
import { getItemAt } from '../../../utils/arrays';
import {
  addTicks,
  getLaterTick,
  locateGridTick,
  measureSpans,
  TICKS_PER_MATRA,
  type Division,
  type GridTick,
  type Ticks,
} from '../../model';
import { createChakradarClassifier, type ChakradarForm } from './chakradar';
import type { MaterialLengths, Placement } from './design';
import { changePhrase, listRuleRequests, type BuildRequest } from './request';
import { ratePlacement, solveStarts } from './solver';
import { createUsabilityTest } from './usability';
import { createWholeCandidate, listCandidates, listOtherSpeeds } from './variants';
import { createWay, findWayFrom, rateSeparation, type Way } from './way';

const LEADING_WAY_COUNT = 3;
const MAX_OWN_WAY_COUNT = 6;
const MAX_WAYS_PER_FORM = 3;
const OTHER_SPEED_COUNT = 2;
const OTHER_RULE_WAY_COUNT = 2;
const WAIT_COST_PER_MATRA = 0.5;
const CURSOR_BONUS = 20;

function getMaxGapTicks(phraseTicks: Ticks): Ticks {
  return Math.max(phraseTicks, 2 * TICKS_PER_MATRA);
}

/** Lower is better. After notes or a moved cursor, a start exactly there beats any other. */
function rateWay(request: BuildRequest, lengths: MaterialLengths, placement: Placement): number {
  const { phraseTicks } = lengths;
  const { startTick, gapTicks, outerGapTicks } = placement;
  const cost =
    ratePlacement(request.target.sections, phraseTicks, placement) +
    rateSeparation(lengths, placement);
  if (request.cursorTick === 0) return cost;
  const waitTicks = Math.abs(startTick - request.cursorTick);
  return waitTicks === 0 && Math.max(gapTicks, outerGapTicks) <= phraseTicks
    ? cost - CURSOR_BONUS
    : cost + (WAIT_COST_PER_MATRA * waitTicks) / TICKS_PER_MATRA;
}

/** Ways start after the notes, and no earlier than the cursor's avartan. */
function getMinStartTick({ target, cursorTick, notesEndTick }: BuildRequest): GridTick {
  const { matraNumber, offsetTicks } = locateGridTick(target.sections, cursorTick);
  const samTick = addTicks(cursorTick, -(matraNumber - 1) * TICKS_PER_MATRA - offsetTicks);
  return getLaterTick(samTick, notesEndTick);
}

/** The best `maxCount` ways for the whole phrase. For a chakradar, kamali and farmaishi ways precede them. */
function listWholePhraseWays(
  request: BuildRequest,
  maxCount: number,
  division: Division | null = null,
): Way[] {
  const { target } = request;
  const { lengths, stepTicks, createVariant } = createWholeCandidate(request, division);
  const variant = createVariant();
  const isUsable = createUsabilityTest(changePhrase(request, variant.phrase));
  const placements = solveStarts(lengths, target, getMinStartTick(request), stepTicks);

  /** Only a few of hundreds are needed, so repeatedly taking the minimum is quicker than sorting. */
  function takeBestWays(options: readonly Placement[], count: number, form?: Way['form']): Way[] {
    const costs = options.map((option) => rateWay(request, lengths, option));
    const ways: Way[] = [];
    for (let triedCount = 0; triedCount < options.length && ways.length < count; triedCount++) {
      const index = costs.indexOf(Math.min(...costs));
      costs[index] = Infinity;
      const placement = getItemAt(options, index);
      if (isUsable(placement)) ways.push(createWay(placement, variant, target.rule, form));
    }
    return ways;
  }

  if (!request.material.chakradar) return takeBestWays(placements, maxCount);
  const classify = createChakradarClassifier(variant.phrase, lengths, target.sections);
  const maxOuterGapTicks = getMaxGapTicks(lengths.phraseTicks) + lengths.minGaps.outerGapTicks;
  const byForm: Record<ChakradarForm, Placement[]> = { kamali: [], farmaishi: [], chakradar: [] };
  for (const placement of placements) {
    const form = classify(placement);
    if (form !== 'chakradar' || placement.outerGapTicks <= maxOuterGapTicks) {
      byForm[form].push(placement);
    }
  }
  return [
    ...takeBestWays(byForm.kamali, MAX_WAYS_PER_FORM, 'kamali'),
    ...takeBestWays(byForm.farmaishi, MAX_WAYS_PER_FORM, 'farmaishi'),
    ...takeBestWays(byForm.chakradar, maxCount, 'chakradar'),
  ];
}

/** False for a gap far longer than the phrase, or for over half an avartan of silence after the notes. */
function isWorthOffering({ target, notesEndTick, cursorTick }: BuildRequest, way: Way): boolean {
  const maxWaitTicks =
    (locateGridTick(target.sections, cursorTick).taal.matras * TICKS_PER_MATRA) / 2;
  return (
    way.gapTicks <= getMaxGapTicks(measureSpans(way.phrase)) &&
    (notesEndTick === 0 || way.startTick - cursorTick <= maxWaitTicks)
  );
}

export function areWaysEqual(left: Way, right: Way): boolean {
  return (['startTick', 'gapTicks', 'outerGapTicks', 'addedCount', 'division'] as const).every(
    (field) => left[field] === right[field],
  );
}

/**
 * The ways on offer. The first keeps the phrase as entered if any does. One from `preferredTick`
 * may change the phrase's head or speed to start there.
 */
export function listWays(request: BuildRequest, preferredTick: GridTick | null): Way[] {
  const ownWays = listWholePhraseWays(request, MAX_OWN_WAY_COUNT);
  if (request.material.chakradar && ownWays.length > 0) return ownWays;

  const otherRuleWays = listRuleRequests(request)
    .slice(1)
    .flatMap((other) =>
      listWholePhraseWays(other, ownWays.length > 0 ? OTHER_RULE_WAY_COUNT : MAX_OWN_WAY_COUNT),
    );
  const unchangedWays = [...ownWays, ...otherRuleWays];
  const startsWell = ownWays.some(
    (way) => way.startTick === preferredTick && 2 * way.gapTicks <= measureSpans(way.phrase),
  );
  const fittedWay =
    preferredTick === null || startsWell
      ? null
      : findWayFrom(request, listCandidates(request), preferredTick);
  const speedWays = listOtherSpeeds(request)
    .slice(0, OTHER_SPEED_COUNT)
    .flatMap(({ division }) => listWholePhraseWays(request, 1, division));
  return [
    ...unchangedWays.slice(0, 1),
    ...(fittedWay ? [fittedWay] : []),
    ...unchangedWays.slice(1, LEADING_WAY_COUNT),
    ...speedWays,
    ...unchangedWays.slice(LEADING_WAY_COUNT),
  ]
    .filter((way, index) => index === 0 || isWorthOffering(request, way))
    .filter((way, index, ways) => ways.findIndex((other) => areWaysEqual(way, other)) === index);
}
