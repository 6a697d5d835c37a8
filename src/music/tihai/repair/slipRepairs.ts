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
} from '../../model';
import { describePosition, describeSlip, getExpectedUnit, type Tihai } from '../analysis';
import { hasUnequalGaps, type RepeatIndex } from '../detection';
import { createDraft, joinDraft, setDraftGap, type TihaiDraft } from './draft';
import { tryProposal, type Proposal, type Repair } from './proposal';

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

function describeOutcome({ status, verdict }: Tihai): string {
  const label = verdict.label.toLowerCase();
  return status === 'misses' ? `is then ${label}` : label;
}

/** Tries keeping the start and keeping the end, and returns whichever is judged better. */
function tryBothAnchors(
  composition: Composition,
  tihai: Tihai,
  proposal: Omit<Proposal, 'detail'>,
) {
  const addedTicks =
    measureSpans(joinDraft(proposal.draft)) - measureSpans(joinDraft(createDraft(tihai)));
  const [best] = [...new Set([0, -addedTicks])]
    .flatMap((shiftTicks) => {
      const draft = { ...proposal.draft, shiftTicks };
      return tryProposal(composition, tihai, { ...proposal, draft, detail: '' }) ?? [];
    })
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

function listGapProposals(draft: TihaiDraft): Omit<Proposal, 'detail'>[] {
  return draft.gaps.map((gap, gapIndex) => {
    const gapTicks = measureSpans(gap);
    return {
      title: gapTicks === 0 ? 'Remove the gap' : `Make both gaps ${formatMatras(gapTicks)}`,
      draft: setDraftGap({ ...draft, gaps: [gap, gap] }, gapTicks),
      removedUnits: getItemAt(draft.gaps, 1 - gapIndex).flatMap(({ unit }) => unit ?? []),
    };
  });
}

export function listSlipRepairs(composition: Composition, tihai: Tihai): Repair[] {
  const { slips } = tihai.reading;
  const draft = createDraft(tihai);
  const proposals = hasUnequalGaps(tihai.reading) ? listGapProposals(draft) : [];
  const [firstSlip] = slips;
  if (firstSlip) {
    proposals.unshift({
      title:
        slips.length === 1
          ? describeSlip(tihai, firstSlip).repairTitle
          : `Make the repeats match in ${formatCount(slips.length, 'place')}`,
      draft: undoSlips(tihai, draft),
      removedUnits: slips.flatMap(({ actual }) => actual.strokes.map(({ unit }) => unit)),
    });
  }
  return proposals
    .flatMap((proposal) => tryBothAnchors(composition, tihai, proposal))
    .sort((left, right) => left.rank - right.rank)
    .map(({ repair }) => repair);
}
