import type { Raag, Taal } from '../../catalog';
import type { PerformedTick } from '../../model';

/** What the detector needs to know about the part, beside its strokes. */
export interface DetectionContext {
  readonly raag: Raag;
  /** The performed ticks on which a tihai would land. */
  readonly aimTicks: ReadonlySet<number>;
  readonly getTaalAt: (tick: PerformedTick) => Taal;
  /** Chance repeats are common in a surmalika, so fewer are reported. */
  readonly isSurmalika: boolean;
}
