// The builder's state, and the changes that the user can make to it.
import isDeepEqual from 'fast-deep-equal';
import { createFailure, createSuccess, type Result } from '../../../utils/result';
import {
  addTicks,
  getMatraTick,
  locateGridTick,
  NO_DIVISION_REASON,
  TICKS_PER_MATRA,
  type GridTick,
} from '../../model';
import { measureToLanding, type Gaps } from './design';
import { findRequestFailure } from './refusal';
import { changeRule, type BuildOptions, type BuildRequest } from './request';
import { findLandingTick } from './solver';
import { createWholeCandidate } from './variants';
import { findWayFrom, isUsableWay, type Way } from './way';
import { listWays } from './ways';

export interface BuilderDraft {
  readonly options: BuildOptions;
  /** The way that the user picked or adjusted for the present options. */
  readonly chosenWay: Way | null;
  /** The way chosen before the options last changed. Its start is kept. */
  readonly previousWay: Way | null;
}

/** These options change the distance to the landing too much for a start to be worth keeping. */
const START_RESETTING_OPTIONS = ['isChakradar', 'aim', 'sourceRange'] as const;

export function changeOptions(draft: BuilderDraft, changes: Partial<BuildOptions>): BuilderDraft {
  const isPhraseProposed = draft.options.isPhraseProposed && changes.phrase === undefined;
  const options = { ...draft.options, ...changes, isPhraseProposed };
  if (isDeepEqual(options, draft.options)) return draft;
  const keepsStart = START_RESETTING_OPTIONS.every((name) => options[name] === draft.options[name]);
  // A new line does not inherit the start of the tihai that the builder was opened on.
  const leavesSource = options.sourceRange && options.destination !== draft.options.destination;
  const previousWay = keepsStart && !leavesSource ? (draft.chosenWay ?? draft.previousWay) : null;
  return { options, chosenWay: null, previousWay };
}

/** Changes options that move no stroke, so the chosen way still applies. */
export function restyleDraft(
  draft: BuilderDraft,
  changes: Partial<Pick<BuildOptions, 'movement' | 'gapStyle'>>,
): BuilderDraft {
  return changes.gapStyle === 'played'
    ? changeOptions(draft, changes)
    : { ...draft, options: { ...draft.options, ...changes } };
}

/** Changing a gap of a tihai that lands by phrase end holds it to that rule. */
export function changeWayGaps(way: Way, gaps: Partial<Gaps>): Way {
  return { ...way, ...gaps, isRuleHeld: way.isRuleHeld || way.rule === 'phraseEnd' };
}

/** A moved way no longer lands by phrase end, so a later change of gap does not hold it to that. */
export function changeWayStart(way: Way, startTick: GridTick): Way {
  return { ...way, startTick, rule: way.isRuleHeld ? way.rule : 'lastStroke' };
}

/** A way with no notes, which holds a start until there is a phrase. */
export function createEmptyWay({ cursorTick, target }: BuildRequest): Way {
  const placement = { startTick: cursorTick, gapTicks: 0, outerGapTicks: 0 };
  return { ...placement, phrase: [], addedCount: 0, division: null, rule: target.rule };
}

/** The same matra as `startTick`: in the first avartan of a blank part, and never inside the notes. */
function carryStart(request: BuildRequest, startTick: GridTick): GridTick {
  const { taal, matraNumber, offsetTicks } = locateGridTick(request.target.sections, startTick);
  if (request.isNewPart) return addTicks(getMatraTick(matraNumber - 1), offsetTicks);
  const cycleTicks = taal.matras * TICKS_PER_MATRA;
  const cycleCount = Math.max(0, Math.ceil((request.notesEndTick - startTick) / cycleTicks));
  return addTicks(startTick, cycleCount * cycleTicks);
}

/** The whole phrase from the start of `previous`, with gaps that land if any do. */
function keepStart(request: BuildRequest, previous: Way): Way {
  const startTick = carryStart(request, previous.startTick);
  const solved = previous.rule === 'phraseEnd' ? changeRule(request, previous.rule) : request;
  const candidate = createWholeCandidate(solved, previous.division);
  const { lengths, stepTicks } = candidate;
  const withSameGaps = {
    ...candidate.createVariant(),
    startTick,
    gapTicks: Math.max(previous.gapTicks, lengths.minGaps.gapTicks),
    outerGapTicks: Math.max(previous.outerGapTicks, lengths.minGaps.outerGapTicks),
    rule: solved.target.rule,
  };
  const endTick = addTicks(startTick, measureToLanding(lengths, withSameGaps));
  if (findLandingTick(solved.target, endTick) === endTick && isUsableWay(solved, withSameGaps)) {
    return withSameGaps;
  }
  // An odd number of spare notes makes each gap end on half a note.
  const way = findWayFrom(solved, [{ ...candidate, stepTicks: stepTicks / 2 }], startTick);
  return way ?? changeWayStart(withSameGaps, startTick);
}

export interface WayOffer {
  readonly ways: readonly Way[];
  /** Applies until the user chooses another. It misses if no gap lands from a kept start. */
  readonly defaultWay: Way;
}

/** The ways for a request that has a phrase, or the reason that there are none. */
export function offerWays(request: BuildRequest, previousWay: Way | null): Result<WayOffer> {
  const failure = findRequestFailure(request);
  if (failure) return failure;
  const keptWay = previousWay && keepStart(request, previousWay);
  const cursorTick = keptWay?.startTick ?? request.cursorTick;
  const ways = listWays({ ...request, cursorTick }, keptWay || cursorTick > 0 ? cursorTick : null);
  // A proposed phrase changes its head or speed by default, to leave no silence after the notes.
  const continuousWay =
    request.isPhraseProposed && request.notesEndTick > 0
      ? ways.find(({ startTick }) => startTick === cursorTick)
      : undefined;
  return ways[0]
    ? createSuccess({ ways, defaultWay: keptWay ?? continuousWay ?? ways[0] })
    : createFailure(NO_DIVISION_REASON);
}
