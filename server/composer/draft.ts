import type { Raag, Taal } from '../../src/music/catalog';
import type { Laya } from '../../src/music/model';
import type { Candidate } from '../../src/music/suggestion';
import type { RaagModel } from './melody/raagModel';
import type { Preferences, Rated } from './preferences';
import type { Random } from './random';

/** Bounds the time of a request. A work of 1 is weighing one node of the graph for one slot. */
export const DRAFTING_WORK = 100_000;
/** For drawing, moving or rating one unit. */
export const WORK_PER_UNIT = 40;
const WORK_PER_ATTEMPT = 600;

export interface ComposerContext {
  readonly raag: Raag;
  readonly model: RaagModel;
  readonly taal: Taal;
  readonly laya: Laya;
  readonly preferences: Preferences;
  readonly random: Random;
  readonly budget: { remainingWork: number };
}

/** A generated piece. Only the best few are written out and explained. */
export interface Draft extends Rated {
  /** Equal for drafts with the same notes and rhythm. */
  readonly id: string;
  /** Each key shared with an already chosen draft counts against this one. */
  readonly similarityKeys: readonly string[];
  readonly writeCandidate: () => Candidate;
}

/** The different drafts made before the budget is spent. A longer piece gets fewer attempts. */
export function collectDrafts(
  { budget }: ComposerContext,
  attemptDraft: (attemptIndex: number) => Draft | null,
): Draft[] {
  const drafts = new Map<string, Draft>();
  for (let attemptIndex = 0; budget.remainingWork > 0; attemptIndex++) {
    budget.remainingWork -= WORK_PER_ATTEMPT;
    const draft = attemptDraft(attemptIndex);
    if (draft) drafts.set(draft.id, draft);
  }
  return [...drafts.values()];
}
