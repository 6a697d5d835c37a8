// The results that every view shares. All positions are on the composition's grid.
import type {
  Aim,
  GridRange,
  LandingRule,
  PartLayer,
  SavedShape,
  TickLocation,
  Ticks,
} from '../../model';
import type { TihaiCheck } from './check';
import type { TihaiMarks } from './marks';

/** Raise this whenever a verdict can change for the same notes, so that stored verdicts are redone. */
export const CHECKER_VERSION = 2;

/** Green, amber, red, and no tihai. */
export type VerdictTone = 'pass' | 'warning' | 'fail' | 'neutral';

export interface Verdict {
  readonly tone: VerdictTone;
  readonly label: string;
}

export type TihaiForm = 'bedam' | 'damdar' | 'chakradar' | 'farmaishi' | 'kamali';

/** How each repeat differs from the one before. A negative count moves down. */
export type TihaiVariation =
  | { readonly kind: 'step' | 'octave'; readonly count: number }
  | { readonly kind: 'gopuchha' | 'srotovaha'; readonly phraseLengths: readonly Ticks[] };

/** The tihai that ends each phrase of a chakradar. */
export interface InnerTihai {
  /** From the start of the outer phrase. */
  readonly offsetTicks: Ticks;
  readonly phraseTicks: Ticks;
  readonly gapTicks: Ticks;
}

export interface Landing {
  readonly rule: LandingRule;
  readonly location: TickLocation;
  /** Signed distance from the nearest aimed matra; positive is late. */
  readonly missTicks: Ticks;
}

export interface Tihai extends PartLayer {
  readonly verdict: Verdict;
  /** From the first stroke to the end of the last, which may be an added landing stroke. */
  readonly range: GridRange;
  readonly marks: TihaiMarks;
  readonly start: TickLocation;
  readonly landing: Landing;
  readonly aim: Aim;
  /** The matra number that `aim` stands for. */
  readonly aimMatra: number;
  readonly phraseTicks: Ticks;
  readonly gapTicks: Ticks;
  readonly source: SavedShape['source'] | 'automatic';
  readonly form: TihaiForm;
  readonly variation: TihaiVariation | null;
  readonly inner: InnerTihai | null;
  /** False when a repeat has a slip or the gaps are unequal. A variation is not a slip. */
  readonly doRepeatsAgree: boolean;
  readonly hasAddedLanding: boolean;
  /** The third phrase ends where the mukhda takes over. */
  readonly meetsMukhda: boolean;
  readonly check: TihaiCheck;
}

export interface PartAnalysis {
  /** By layer, then by start. */
  readonly tihais: readonly Tihai[];
  /** The part's badge; null when it has none. */
  readonly verdict: Verdict | null;
}

export interface CompositionAnalysis {
  /** Indexed by partIndex. */
  readonly parts: readonly PartAnalysis[];
  readonly tihais: readonly Tihai[];
  readonly marks: readonly TihaiMarks[];
  readonly verdict: Verdict;
}
