import { measureSpans, type Composition, type MatraRange, type PartLayer } from '../../model';
import type { Unit } from '../../units';
import { checkRange, type Tihai } from '../analysis';
import { joinDraft, type TihaiDraft } from './draft';
import { findSequel, hasStrokesBefore } from './neighbours';
import { rewriteTihai } from './rewrite';

export interface Repair {
  readonly title: string;
  readonly detail: string;
  readonly composition: Composition;
  /** Where the tihai now is; null when no note changes. */
  readonly range: (MatraRange & PartLayer) | null;
  /** The strokes that the title says are removed. */
  readonly removedUnits: readonly Unit[];
  readonly undoesSlip: boolean;
}

export interface Proposal {
  readonly title: string;
  readonly detail: string;
  readonly draft: TihaiDraft;
  readonly removedUnits?: readonly Unit[];
}

/** The verdict after a repair, worded to follow "It". */
export function describeOutcome({ status, verdict }: Tihai): string {
  const label = verdict.label.toLowerCase();
  switch (status) {
    case 'lands':
    case 'meetsMukhda':
    case 'noLandingStroke':
      return label;
    case 'misses':
    case 'extraRepeat':
      return `is then ${label}`;
    case 'repeatsDiffer':
      return 'still has repeats that differ';
    case 'unequalGaps':
      return 'still has gaps that differ';
    case 'phraseTooShort':
      return 'then has a phrase under one matra';
  }
}

/** Writes a proposal and checks the result. Returns null if it cannot be written, or would cost a note. */
export function tryProposal(
  composition: Composition,
  tihai: Tihai,
  { title, detail, draft, removedUnits = [] }: Proposal,
): { repair: Repair; outcome: Tihai } | null {
  if (hasStrokesBefore(composition, tihai, draft)) return null;
  const written = rewriteTihai(composition, tihai, draft);
  const outcome = written.ok && checkRange(written.value.composition, written.value.range);
  if (!outcome) return null;
  const endShiftTicks =
    draft.shiftTicks +
    measureSpans(joinDraft(draft)) -
    (tihai.range.endTick - tihai.range.startTick);
  const movesSequel =
    endShiftTicks !== 0 && findSequel(composition, tihai, endShiftTicks).length > 0;
  return {
    outcome,
    repair: {
      ...written.value,
      title,
      detail: movesSequel ? `${detail}. The notes after it move too` : detail,
      removedUnits,
      undoesSlip: false,
    },
  };
}
