import type { UnitAddress } from '../grid';
import type { TickRange } from '../time';
import { convertToGridRange, locateTick } from '../timeline';
import type { TihaiCheck } from './check';
import { listPhraseRanges } from './reading';

/** What the grid and the PDF highlight for a tihai. Ticks are grid ticks. */
export interface TihaiMarks {
  readonly layerIndex: number;
  readonly phraseRanges: readonly TickRange[];
  /** Set when the last stroke is on the landing matra. */
  readonly landingUnit: UnitAddress | null;
  readonly differingMatraIndices: readonly number[];
}

export function getTihaiMarks(check: TihaiCheck | null): TihaiMarks | null {
  if (!check?.reading) return null;
  const { reading, timeline } = check;
  const { layerIndex } = check.scope;
  const { matraIndex, unitIndex } = reading.lastStroke;
  const hasLandingStroke = check.status === 'pass' && check.landing.rule === 'lastStroke';
  return {
    layerIndex,
    phraseRanges: listPhraseRanges(reading).map((range) => convertToGridRange(timeline, range)),
    landingUnit: hasLandingStroke ? { layerIndex, matraIndex, unitIndex } : null,
    differingMatraIndices: [
      ...new Set(reading.differences.map(({ tick }) => locateTick(timeline, tick).matraIndex)),
    ],
  };
}
