import {
  addTicks,
  findLongestTaalLength,
  formatDuration,
  formatMatras,
  locateTick,
  TICKS_PER_MATRA,
  type LandingRule,
  type Ticks,
} from '../../model';
import {
  checkTihai,
  describeMatra,
  describePosition,
  type TihaiCheck,
  type TihaiShape,
} from '../analysis';
import { getStepTicks } from '../writing';
import { readFirstPhrase, rewriteTihai, type CheckedTihai, type Rewrite } from './rewrite';

export interface Repair {
  readonly title: string;
  readonly detail: string;
  readonly rewrite: Rewrite;
}

interface Proposal {
  readonly title: string;
  readonly detail: string;
  readonly changes: Partial<TihaiShape>;
}

/** Proposes a change that moves the landing by `shiftTicks`, or null if there is none. */
type ProposeRepair = (tihai: CheckedTihai, shiftTicks: Ticks) => Proposal | null;

/** Stretching a tihai by much more than its miss would make it a different tihai. */
function isProportionate({ landing }: TihaiCheck, shiftTicks: Ticks): boolean {
  return Math.abs(shiftTicks) <= Math.abs(landing.missTicks) + 4 * TICKS_PER_MATRA;
}

function proposeStart({ check, reading }: CheckedTihai, shiftTicks: Ticks): Proposal {
  const startTick = addTicks(reading.startTick, shiftTicks);
  return {
    title: `Start on ${describePosition(locateTick(check.timeline, startTick))}`,
    detail: `${formatDuration(Math.abs(shiftTicks))} ${shiftTicks < 0 ? 'earlier' : 'later'}, same notes`,
    changes: { startTick },
  };
}

function proposeGap({ check, reading }: CheckedTihai, shiftTicks: Ticks): Proposal | null {
  const gapTicks = reading.gapTicks + shiftTicks / 2;
  if (!isProportionate(check, shiftTicks) || gapTicks < 0 || !Number.isInteger(gapTicks)) {
    return null;
  }
  const verb = shiftTicks < 0 ? 'Shorten' : 'Lengthen';
  return {
    title: gapTicks === 0 ? 'Remove the gap' : `${verb} the gap to ${formatMatras(gapTicks)}`,
    detail: `Still starts on ${describePosition(locateTick(check.timeline, reading.startTick))}`,
    changes: { gapTicks },
  };
}

function proposePhrase(tihai: CheckedTihai, shiftTicks: Ticks): Proposal | null {
  const addedTicks = shiftTicks / 3;
  const phraseTicks = tihai.reading.phraseTicks + addedTicks;
  if (!isProportionate(tihai.check, shiftTicks) || phraseTicks < TICKS_PER_MATRA) return null;
  if (addedTicks % getStepTicks(readFirstPhrase(tihai)) !== 0) return null;
  const amount = formatDuration(Math.abs(addedTicks));
  return {
    title: addedTicks < 0 ? `Trim each phrase by ${amount}` : `Hold each phrase ${amount} longer`,
    detail: `P becomes ${formatMatras(phraseTicks)}, same start and gap`,
    changes: { phraseTicks },
  };
}

/** Returns the repair only if the checker passes its result. */
function verifyProposal(
  tihai: CheckedTihai,
  proposal: Proposal,
  landingRule: LandingRule | null,
): Repair | null {
  const result = rewriteTihai(tihai, { ...proposal.changes, landingRule });
  if (!result.ok) return null;
  const { composition } = result.value;
  const scope = 'startIndex' in tihai.check.scope ? result.value.range : tihai.check.scope;
  if (checkTihai(composition, scope)?.status !== 'pass') return null;
  return {
    title: proposal.title,
    detail: proposal.detail,
    rewrite: result.value,
  };
}

function findSmallestRepair(tihai: CheckedTihai, propose: ProposeRepair): Repair | null {
  const { timeline, landing, landingMatra } = tihai.check;
  const searchRadius = 2 * findLongestTaalLength(timeline.sections);
  const shifts = Array.from(
    { length: 2 * searchRadius },
    (_, index) => (index - searchRadius) * TICKS_PER_MATRA - landing.location.offsetTicks,
  )
    .filter(
      (shiftTicks) =>
        locateTick(timeline, addTicks(landing.tick, shiftTicks)).matraNumber === landingMatra,
    )
    .sort((left, right) => Math.abs(left) - Math.abs(right));

  for (const shiftTicks of shifts.slice(0, 2)) {
    const proposal = propose(tihai, shiftTicks);
    const repair = proposal && verifyProposal(tihai, proposal, tihai.check.landingRule);
    if (repair) return repair;
  }
  return null;
}

/** At most one verified repair of each kind for a miss. */
export function listRepairs(tihai: CheckedTihai): Repair[] {
  if (tihai.check.status !== 'miss') return [];
  return [proposeStart, proposeGap, proposePhrase].flatMap(
    (propose) => findSmallestRepair(tihai, propose) ?? [],
  );
}

/** For a pass by phrase end: the move that puts the last stroke on the landing matra. */
export function findLastStrokeMove(tihai: CheckedTihai): Repair | null {
  const { status, landing, landingMatra } = tihai.check;
  if (status !== 'pass' || landing.rule !== 'phraseEnd') return null;
  const proposal = proposeStart(tihai, landing.tick - tihai.reading.lastStroke.tick);
  return verifyProposal(
    tihai,
    { ...proposal, title: `Put the last stroke on ${describeMatra(landingMatra)}` },
    'lastStroke',
  );
}
