import type { Laya } from '../../src/music/model';
import type { Candidate } from '../../src/music/suggestion';
import type { TihaiCheck } from '../../src/music/tihai';
import type { Unit } from '../../src/music/units';
import type { HintContext } from './hintRules';
import type { Preferences, Traits } from './preferences';
import type { Random } from './random';

export interface ComposerContext extends HintContext {
  readonly laya: Laya;
  readonly preferences: Preferences;
  readonly random: Random;
}

export interface TihaiNotes {
  readonly leadIn: readonly Unit[];
  readonly phrase: readonly Unit[];
  readonly traits: Traits;
  readonly cost: number;
  readonly description: string;
}

/** A generated piece, before it is checked and explained. */
export interface Draft {
  readonly music: Omit<Candidate, 'explanation'>;
  readonly traits: Traits;
  /** Lower is more musical. Does not include missed preferences. */
  readonly cost: number;
  /** Each key shared with an already chosen draft counts against this one. */
  readonly similarityKeys: readonly string[];
  /** Returns null if the checker read something other than what was intended. */
  readonly explain: (check: TihaiCheck | null) => string[] | null;
}
