import { wrapIndex } from '../../../../utils/numbers';
import {
  addTicks,
  convertToGridRange,
  getEarlierTick,
  getLaterTick,
  locateTick,
  TICKS_PER_MATRA,
  type GridRange,
  type UnitAddress,
} from '../../../model';
import type { TihaiCheck } from './check';
import { getTihaiEndTick, listPhraseRanges } from './reading';

/** What the grid and the PDF highlight for a tihai.  */
export interface TihaiMarks {
  readonly layerIndex: number;
  readonly phraseRanges: readonly GridRange[];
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
  const matraEndTick = addTicks(phraseEndTick, wrapIndex(-phraseEndTick, TICKS_PER_MATRA));
  const finalEndTick = getEarlierTick(
    getLaterTick(reading.lastStroke.endTick, phraseEndTick),
    matraEndTick,
  );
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
