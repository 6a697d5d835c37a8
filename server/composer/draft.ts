import type { Raag, Taal } from '../../src/music/catalog';
import type { Laya } from '../../src/music/model';
import type { Candidate } from '../../src/music/suggestion';
import type { Tihai } from '../../src/music/tihai';
import type { RaagModel } from './melody/raagModel';
import type { Preferences, Rated } from './preferences';
import type { Random } from './random';

export const DRAFTING_WORK = 75_000;
const WORK_PER_ATTEMPT = 600;

export interface ComposerContext {
  readonly raag: Raag;
  readonly model: RaagModel;
  readonly taal: Taal;
  readonly laya: Laya;
  readonly preferences: Preferences;
  readonly random: Random;
  /** Bounds the time of a request. Weighing one node of the graph for one slot is a work of 1. */
  readonly budget: { remainingWork: number };
}

/** A generated piece. Only the best few are written out, checked and explained. */
export interface Draft extends Rated {
  /** Each key shared with an already chosen draft counts against this one. */
  readonly similarityKeys: readonly string[];
  readonly writeCandidate: () => Candidate;
  /** Whether the checker found the tihai that the explanation describes. */
  readonly matchesTihai?: (tihai: Tihai) => boolean;
}

/** Makes attempts until the budget is spent, so a longer piece gets fewer. */
export function collectDrafts(
  { budget }: ComposerContext,
  attemptDraft: (attemptIndex: number) => Draft | null,
): Draft[] {
  const drafts: Draft[] = [];
  for (let attemptIndex = 0; budget.remainingWork > 0; attemptIndex++) {
    budget.remainingWork -= WORK_PER_ATTEMPT;
    const draft = attemptDraft(attemptIndex);
    if (draft) drafts.push(draft);
  }
  return drafts;
}
