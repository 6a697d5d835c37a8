import type { Raag } from '../../catalog';
import type { PerformedTick, TickLocation } from '../../model';

/** What the detector needs to know about the part, beside its strokes. */
export interface DetectionContext {
  readonly raag: Raag;
  /** The performed ticks on which a tihai would land. */
  readonly aimTicks: ReadonlySet<number>;
  readonly locateTick: (tick: PerformedTick) => TickLocation;
  /** Chance repeats are common in a surmalika, so fewer are reported. */
  readonly isSurmalika: boolean;
  /** Whether the parts before this one have used up the work allowed for the piece. */
  readonly isOverBudget: boolean;
}
