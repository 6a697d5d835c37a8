// The results that every view shares. Positions are on the composition's grid unless noted.
import type {
  Aim,
  GridRange,
  LandingRule,
  PartLayer,
  TickLocation,
  Ticks,
  UnitAddress,
} from '../../model';
import type { InnerTihai, TihaiReading, TihaiVariation } from '../detection';
import type { PartClock } from './partClock';

/** Raise this whenever a verdict can change for the same notes, so that stored verdicts are redone. */
export const CHECKER_VERSION = 3;

/** Green, amber, red, and no tihai. */
export type VerdictTone = 'pass' | 'warning' | 'fail' | 'neutral';

export interface Verdict {
  readonly tone: VerdictTone;
  readonly label: string;
}

/** The main finding about a tihai, which decides its tone and label. */
export type TihaiStatus =
  | 'lands'
  | 'meetsMukhda'
  | 'noLandingStroke'
  | 'repeatsDiffer'
  | 'extraRepeat'
  | 'misses'
  | 'unequalGaps'
  | 'phraseTooShort';

export type TihaiForm = 'bedam' | 'damdar' | 'chakradar' | 'farmaishi' | 'kamali';

export interface Landing {
  readonly rule: LandingRule;
  readonly location: TickLocation;
  /** Signed distance from the nearest aimed matra; positive is late. */
  readonly missTicks: Ticks;
}

/** What the grid and the PDF highlight for a tihai. */
export interface TihaiMarks {
  readonly layerIndex: number;
  readonly phraseRanges: readonly GridRange[];
  /** Set when the last stroke is on the aimed matra. */
  readonly landingUnit: UnitAddress | null;
  readonly differingMatraIndices: readonly number[];
}

export interface Tihai extends PartLayer {
  readonly status: TihaiStatus;
  readonly verdict: Verdict;
  /** From the first stroke to the end of the last, which may be an added landing stroke. */
  readonly range: GridRange;
  readonly marks: TihaiMarks;
  readonly start: TickLocation;
  readonly landing: Landing;
  /** The one way that the tihai is held to. While null, either passes. */
  readonly heldRule: LandingRule | null;
  readonly aim: Aim;
  /** The matra number that `aim` stands for. */
  readonly aimMatra: number;
  /** Whether the mukhda takes over on the aimed matra, so that no stroke is needed there. */
  readonly aimsAtMukhda: boolean;
  readonly raagId: string;
  readonly phraseTicks: Ticks;
  readonly gapTicks: Ticks;
  readonly source: TihaiReading['source'];
  readonly form: TihaiForm;
  readonly variation: TihaiVariation | null;
  readonly inner: InnerTihai | null;
  /** False when a repeat has a slip or the gaps are unequal. A variation is not a slip. */
  readonly doRepeatsAgree: boolean;
  readonly hasAddedLanding: boolean;
  /** The third phrase ends where the mukhda takes over. */
  readonly meetsMukhda: boolean;
  /** For analysis and repair only. Its ticks are on `clock`. */
  readonly reading: TihaiReading;
  readonly clock: PartClock;
}

/** Whether a part of a surmalika is whole in its taal. */
export interface TaalCheck extends Verdict {
  readonly description: string;
}

export interface PartAnalysis {
  /** By layer, then by time. */
  readonly tihais: readonly Tihai[];
  /** Those of `tihais` that end in the next part. */
  readonly runOns: readonly Tihai[];
  /** The part's badge; null when it has none. */
  readonly verdict: Verdict | null;
  readonly taalCheck: TaalCheck | null;
  /** False when a layer is so long or repetitive that it was not read in full. */
  readonly isComplete: boolean;
  /** The cost of searching its layers, which counts towards the limit for the piece. */
  readonly work: number;
}

export interface CompositionAnalysis {
  /** Indexed by partIndex. */
  readonly parts: readonly PartAnalysis[];
  readonly tihais: readonly Tihai[];
  readonly marks: readonly TihaiMarks[];
  readonly verdict: Verdict;
}
