// Repairs that make the three repeats agree again.
import { getItemAt } from '../../../utils/arrays';
import { formatCount } from '../../../utils/numbers';
import {
  formatMatras,
  measureSpans,
  sliceSpans,
  type Composition,
  type PerformedRange,
  type Span,
  type Ticks,
} from '../../model';
import { describePosition, describeSlip, getExpectedUnit, type Tihai } from '../analysis';
import { doRepeatsAgree, hasUnequalGaps, type RepeatIndex } from '../detection';
import { measureClosingStroke } from '../writing';
import { createDraft, joinDraft, setDraftGap, type TihaiDraft } from './draft';
import { describeOutcome, tryProposal, type Proposal, type Repair } from './proposal';

type SlipProposal = Required<Omit<Proposal, 'detail'>>;

const TONE_RANKS = { pass: 0, warning: 1, fail: 2, neutral: 3 };

/** Replaces each slipped passage with the same passage of a repeat that has it right. */
function undoSlips(tihai: Tihai, draft: TihaiDraft): TihaiDraft {
  const { phrases, slips } = tihai.reading;
  const slicePhrase = (
    repeatIndex: RepeatIndex,
    spans: readonly Span[],
    range: Partial<PerformedRange>,
  ) =>
    sliceSpans(
      spans,
      (range.startTick ?? -Infinity) - phrases[repeatIndex].startTick,
      (range.endTick ?? Infinity) - phrases[repeatIndex].startTick,
    );
  const repaired = [...draft.phrases];
  // From the last slip back, so that the positions of the earlier ones stay true.
  for (const slip of [...slips].reverse()) {
    const { repeatIndex, modelIndex, actual, expected } = slip;
    const phrase = getItemAt(repaired, repeatIndex);
    repaired[repeatIndex] = [
      ...slicePhrase(repeatIndex, phrase, { endTick: actual.startTick }),
      ...slicePhrase(modelIndex, getItemAt(draft.phrases, modelIndex), expected).map(
        ({ unit, ticks }) => ({ unit: unit && getExpectedUnit(tihai, slip, unit), ticks }),
      ),
      ...slicePhrase(repeatIndex, phrase, { startTick: actual.endTick }),
    ];
  }
  return { ...draft, phrases: repaired };
}

/** Takes `ticks` from the end of the third phrase, so that they count as gap in the other two. */
function shortenClosingStroke(draft: TihaiDraft, ticks: Ticks): TihaiDraft {
  const { phrases, shape } = draft;
  const third = getItemAt(phrases, 2);
  return {
    ...draft,
    phrases: [...phrases.slice(0, 2), sliceSpans(third, 0, measureSpans(third) - ticks)],
    ending: [],
    shape: shape && {
      ...shape,
      phraseTicks: shape.phraseTicks - ticks,
      gapTicks: shape.gapTicks + ticks,
    },
  };
}

/** `draft` keeping its start, keeping its end and, where a held closing stroke allows, keeping both. */
function listPlacements(tihai: Tihai, draft: TihaiDraft, addedTicks: Ticks): TihaiDraft[] {
  if (addedTicks === 0) return [draft];
  const canKeepBoth =
    tihai.aimsAtMukhda &&
    !tihai.hasAddedLanding &&
    addedTicks > 0 &&
    addedTicks < measureClosingStroke(getItemAt(draft.phrases, 2));
  return [
    draft,
    ...(canKeepBoth ? [shortenClosingStroke(draft, addedTicks)] : []),
    { ...draft, shiftTicks: -addedTicks },
  ];
}

/** Returns the placement of `proposal` that is judged best. */
function tryPlacements(composition: Composition, tihai: Tihai, proposal: SlipProposal) {
  const addedTicks =
    measureSpans(joinDraft(proposal.draft)) - measureSpans(joinDraft(createDraft(tihai)));
  const [best] = listPlacements(tihai, proposal.draft, addedTicks)
    .flatMap((draft) => tryProposal(composition, tihai, { ...proposal, draft, detail: '' }) ?? [])
    .sort(
      (left, right) =>
        TONE_RANKS[left.outcome.verdict.tone] - TONE_RANKS[right.outcome.verdict.tone],
    );
  if (!best) return [];
  const { repair, outcome } = best;
  const movement =
    outcome.range.startTick === tihai.range.startTick
      ? `The rest moves ${addedTicks > 0 ? 'on' : 'back'}, and`
      : `It starts on ${describePosition(outcome.start)}, and`;
  const detail = `${addedTicks === 0 ? 'It' : movement} ${describeOutcome(outcome)}${repair.detail}`;
  return [
    { repair: { ...repair, detail, undoesSlip: true }, rank: TONE_RANKS[outcome.verdict.tone] },
  ];
}

function proposeMatchingRepeats(tihai: Tihai): SlipProposal {
  const { slips } = tihai.reading;
  return {
    title:
      slips.length === 1
        ? describeSlip(tihai, getItemAt(slips, 0)).repairTitle
        : `Make the repeats match in ${formatCount(slips.length, 'place')}`,
    draft: undoSlips(tihai, createDraft(tihai)),
    removedUnits: slips.flatMap(({ actual }) => actual.strokes.map(({ unit }) => unit)),
  };
}

function proposeEqualGaps(draft: TihaiDraft): SlipProposal[] {
  return draft.gaps.map((gap, gapIndex) => {
    const gapTicks = measureSpans(gap);
    return {
      title: gapTicks === 0 ? 'Remove the gap' : `Make both gaps ${formatMatras(gapTicks)}`,
      draft: setDraftGap({ ...draft, gaps: [gap, gap] }, gapTicks),
      removedUnits: getItemAt(draft.gaps, 1 - gapIndex).flatMap(({ unit }) => unit ?? []),
    };
  });
}

/** Each proposal undoes every fault, as a stroke is often dropped together with its pause. */
function listSlipProposals(tihai: Tihai): SlipProposal[] {
  const { reading } = tihai;
  if (doRepeatsAgree(reading)) return [];
  if (reading.slips.length === 0) return proposeEqualGaps(createDraft(tihai));
  const matching = proposeMatchingRepeats(tihai);
  if (!hasUnequalGaps(reading)) return [matching];
  return proposeEqualGaps(matching.draft).map(({ title, draft, removedUnits }) => ({
    title: `${matching.title}, and ${title.toLowerCase()}`,
    draft,
    removedUnits: [...matching.removedUnits, ...removedUnits],
  }));
}

export function listSlipRepairs(composition: Composition, tihai: Tihai): Repair[] {
  return listSlipProposals(tihai)
    .flatMap((proposal) => tryPlacements(composition, tihai, proposal))
    .sort((left, right) => left.rank - right.rank)
    .map(({ repair }) => repair);
}
