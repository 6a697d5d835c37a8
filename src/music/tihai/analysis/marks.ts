import { clampNumber } from '../../../utils/numbers';
import {
  convertToGridRange,
  locateTick,
  TICKS_PER_MATRA,
  type TickRange,
  type UnitAddress,
} from '../../model';
import type { TihaiCheck } from './check';
import { getTihaiEndTick, listPhraseRanges } from './reading';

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
  // A last stroke that is held to the end of its matra is drawn there, so its band covers it.
  const phraseEndTick = getTihaiEndTick(reading);
  const matraEndTick = Math.ceil(phraseEndTick / TICKS_PER_MATRA) * TICKS_PER_MATRA;
  const finalEndTick = clampNumber(reading.lastStroke.endTick, phraseEndTick, matraEndTick);
  return {
    layerIndex,
    phraseRanges: listPhraseRanges(reading).map((range, index) =>
      convertToGridRange(timeline, index === 2 ? { ...range, endTick: finalEndTick } : range),
    ),
    landingUnit: hasLandingStroke ? { layerIndex, matraIndex, unitIndex } : null,
    differingMatraIndices: [
      ...new Set(reading.differences.map(({ tick }) => locateTick(timeline, tick).matraIndex)),
    ],
  };
}
