import { getItemAt, subtractItems } from '../../../utils/arrays';
import { getStartIndex, setPartAim } from '../../edits';
import {
  TICKS_PER_MATRA,
  type Aim,
  type Composition,
  type LandingRule,
  type Stroke,
} from '../../model';
import { createBol, isSoundUnit, setOrnaments } from '../../units';
import {
  analyzeComposition,
  describeAim,
  describeMatra,
  getMukhdaMatra,
  judgeReading,
  measureLanding,
  nameUnits,
  type Tihai,
} from '../analysis';
import { isDha, isEvenlySpaced } from '../detection';
import { createDraft } from './draft';
import { listLandingShifts, proposeGaps, proposePhrases, proposeStarts } from './landingRepairs';
import { insertsSilentAvartan } from './neighbours';
import { describeOutcome, tryProposal, type Proposal, type Repair } from './proposal';
import { holdLandingRule } from './savedReading';
import { listSlipRepairs } from './slipRepairs';

const NO_NOTE_CHANGES = { range: null, removedUnits: [], undoesSlip: false };

function offerOtherRule(composition: Composition, tihai: Tihai): Repair[] {
  if (!tihai.heldRule || !isEvenlySpaced(tihai.reading)) return [];
  const otherRule = tihai.heldRule === 'phraseEnd' ? 'lastStroke' : 'phraseEnd';
  if (measureLanding(tihai, tihai.reading, otherRule).missTicks !== 0) return [];
  const subject = otherRule === 'lastStroke' ? 'last stroke is on' : 'third phrase ends at';
  return [
    {
      ...NO_NOTE_CHANGES,
      title: `Its ${subject} ${describeAim(tihai)}: count it that way`,
      detail: 'No note changes',
      composition: holdLandingRule(composition, tihai, null),
    },
  ];
}

function offerOtherAims(composition: Composition, tihai: Tihai): Repair[] {
  const mukhdaMatra = getMukhdaMatra(composition);
  // A tihai that opens the piece has no mukhda but itself to return to.
  const hasMukhda = tihai.start.matraIndex > getStartIndex(composition) && mukhdaMatra !== 1;
  const aims: Aim[] = hasMukhda ? ['mukhda', 1] : [1];
  return aims.flatMap((aim) => {
    const aimMatra = aim === 'mukhda' ? mukhdaMatra : aim;
    const setting = { ...tihai, aim, aimMatra, aimsAtMukhda: aim === 'mukhda' };
    const outcome = judgeReading(setting, tihai.reading);
    if (outcome.verdict.tone === 'fail') return [];
    const position = aim === 'mukhda' ? `, on ${describeMatra(aimMatra)}` : '';
    return {
      ...NO_NOTE_CHANGES,
      title: 'Aim there',
      detail: `It ${describeOutcome(outcome)}${position}. No note changes`,
      composition: setPartAim(composition, tihai.partIndex, aim),
    };
  });
}

/** Dha after bols; after swaras, the note on which a fourth repeat would begin. */
function getDefaultLandingUnit({ reading }: Tihai): Stroke['unit'] {
  const opening = getItemAt(reading.phrases[2].strokes, 0).unit;
  return opening.kind === 'swara' ? setOrnaments(opening, { meend: false }) : createBol('dha');
}

function proposeLandingStroke(tihai: Tihai, unit: Stroke['unit']): Proposal {
  return {
    title: `Add ${nameUnits([unit])} on ${describeAim(tihai)}`,
    detail: 'A landing stroke after the third phrase',
    draft: { ...createDraft(tihai), ending: [{ unit, ticks: TICKS_PER_MATRA }], landingRule: null },
  };
}

function countGreenTihais(composition: Composition, partIndex: number): number {
  const { tihais } = getItemAt(analyzeComposition(composition).parts, partIndex);
  return tihais.filter(({ verdict }) => verdict.tone === 'pass').length;
}

/** The first of `proposals` that lands among the part's other notes, and spoils no other tihai. */
function findLandingRepair(
  composition: Composition,
  tihai: Tihai,
  proposals: readonly Proposal[],
): Repair[] {
  const greenCount = countGreenTihais(composition, tihai.partIndex);
  for (const proposal of proposals) {
    const attempt = tryProposal(composition, tihai, proposal);
    if (!attempt || attempt.outcome.verdict.tone === 'fail') continue;
    const { repair, outcome } = attempt;
    const expectedCount = greenCount + (outcome.verdict.tone === 'pass' ? 1 : 0);
    if (countGreenTihais(repair.composition, tihai.partIndex) >= expectedCount) return [repair];
  }
  return [];
}

function listMissRepairs(composition: Composition, tihai: Tihai): Repair[] {
  // Only the mukhda can take over from a phrase end. Anywhere else a stroke must land.
  const freeRules: LandingRule[] = tihai.aimsAtMukhda
    ? ['phraseEnd', 'lastStroke']
    : ['lastStroke'];
  const shifts = listLandingShifts(tihai, tihai.heldRule ? [tihai.heldRule] : freeRules);
  const repairs = [
    shifts.flatMap((shift) => proposeStarts(composition, tihai, shift)),
    shifts.flatMap((shift) => proposeGaps(tihai, shift)),
    shifts.flatMap((shift) => proposePhrases(tihai, shift)),
  ].flatMap((proposals) => findLandingRepair(composition, tihai, proposals));
  const delayed = repairs.filter((repair) =>
    insertsSilentAvartan(composition, repair.composition, tihai.partIndex),
  );
  return [
    ...subtractItems(repairs, delayed),
    ...delayed.map((repair) => ({
      ...repair,
      detail: `${repair.detail}. It then waits an avartan after the part before it`,
    })),
  ];
}

function listStrokeRepairs(composition: Composition, tihai: Tihai): Repair[] {
  const moves = listLandingShifts(tihai, ['lastStroke'])
    .flatMap((shift) => proposeStarts(composition, tihai, shift))
    .map((proposal) => ({
      ...proposal,
      title: `Put the last stroke on ${describeAim(tihai)}`,
      draft: { ...proposal.draft, landingRule: null },
    }));
  // A stroke that follows the first two phrases is the likeliest thing to be missing.
  const gapUnit = createDraft(tihai).gaps[0]?.[0]?.unit;
  const groups =
    gapUnit && isSoundUnit(gapUnit) && !isDha(tihai.reading.lastStroke)
      ? [[proposeLandingStroke(tihai, gapUnit)], moves]
      : [moves, [proposeLandingStroke(tihai, getDefaultLandingUnit(tihai))]];
  return groups.flatMap((proposals) => findLandingRepair(composition, tihai, proposals));
}

/** The ways to make `tihai` green, best first. Each has been written and checked. */
export function listRepairs(composition: Composition, tihai: Tihai): Repair[] {
  const slipRepairs = listSlipRepairs(composition, tihai);
  if (tihai.status === 'noLandingStroke') return listStrokeRepairs(composition, tihai);
  // Moving a tihai that has dropped or doubled a stroke would only hide the cause of its miss.
  if (tihai.status !== 'misses' || !isEvenlySpaced(tihai.reading)) return slipRepairs;
  return [
    ...slipRepairs,
    ...offerOtherRule(composition, tihai),
    ...offerOtherAims(composition, tihai),
    ...listMissRepairs(composition, tihai),
  ];
}
