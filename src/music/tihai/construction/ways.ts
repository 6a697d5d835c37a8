// Chooses the few ways to land that the builder shows.
import {
  addTicks,
  getLaterTick,
  locateGridTick,
  measureSpans,
  TICKS_PER_MATRA,
  type Division,
  type GridTick,
  type LandingRule,
} from '../../model';
import { createChakradarClassifier } from './chakradar';
import type { MaterialLengths, Placement } from './design';
import type { BuildRequest } from './request';
import { ratePlacement, solveStarts, sortByCost } from './solver';
import { createWholeCandidate, listCandidates, listOtherSpeeds } from './variants';
import { findWayFrom, getWayMaterial, isUsableWay, rateSeparation, type Way } from './way';

const LEADING_WAY_COUNT = 3;
const MAX_OWN_WAY_COUNT = 6;
const MAX_WAYS_PER_FORM = 3;
const OTHER_SPEED_COUNT = 2;
const OTHER_RULE_WAY_COUNT = 2;
const WAIT_COST_PER_MATRA = 0.5;
const CURSOR_BONUS = 20;

export function changeRule(request: BuildRequest, rule: LandingRule): BuildRequest {
  return { ...request, target: { ...request.target, rule } };
}

/** The request under each landing rule that applies to it, its own rule first. */
export function listRuleRequests(request: BuildRequest): BuildRequest[] {
  if (request.material.ending?.length) return [request];
  const otherRule = request.target.rule === 'lastStroke' ? 'phraseEnd' : 'lastStroke';
  return [request, changeRule(request, otherRule)];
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
  const variant = { ...createVariant(), rule: target.rule };
  const placements = solveStarts(lengths, target, getMinStartTick(request), { stepTicks });

  function takeBestWays(options: readonly Placement[], count: number, form?: Way['form']): Way[] {
    const ways: Way[] = [];
    for (const placement of sortByCost(options, (option) => rateWay(request, lengths, option))) {
      if (ways.length === count) break;
      const way = { ...placement, ...variant, form };
      if (isUsableWay(request, way)) ways.push(way);
    }
    return ways;
  }

  if (!request.material.chakradar) return takeBestWays(placements, maxCount);
  const forms = placements.map(
    createChakradarClassifier(getWayMaterial(request, variant), target.sections),
  );
  return (['kamali', 'farmaishi', 'chakradar'] as const).flatMap((form) =>
    takeBestWays(
      placements.filter((_, index) => forms[index] === form),
      form === 'chakradar' ? maxCount : Math.min(maxCount, MAX_WAYS_PER_FORM),
      form,
    ),
  );
}

/** False for a gap far longer than the phrase, or for over half an avartan of silence after the notes. */
function isWorthOffering({ target, notesEndTick, cursorTick }: BuildRequest, way: Way): boolean {
  const maxWaitTicks =
    (locateGridTick(target.sections, cursorTick).taal.matras * TICKS_PER_MATRA) / 2;
  return (
    way.gapTicks <= Math.max(measureSpans(way.phrase), 2 * TICKS_PER_MATRA) &&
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
  const fittedWay =
    preferredTick === null ? null : findWayFrom(request, listCandidates(request), preferredTick);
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
