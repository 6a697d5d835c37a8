import type { Unit } from '../../../src/music/units';
import type { Rated } from '../preferences';

/** The notes that fill one rhythm. */
export interface TihaiNotes extends Rated {
  readonly leadIn: readonly Unit[];
  /** The three repeats. */
  readonly phrases: readonly (readonly Unit[])[];
  readonly similarityKeys: readonly string[];
  readonly describeNotes: () => string;
}
