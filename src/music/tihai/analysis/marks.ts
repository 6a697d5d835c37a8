import { wrapIndex } from '../../../utils/numbers';
import {
  addTicks,
  getEarlierTick,
  getLaterTick,
  TICKS_PER_MATRA,
  type PerformedTick,
} from '../../model';
import {
  getClosingStroke,
  hasUnequalGaps,
  listGapRanges,
  measureRange,
  type Slip,
  type TihaiReading,
} from '../detection';
import { findUnitAt, locateClockTick, placeRange, type PartClock } from './partClock';
import type { TihaiMarks } from './tihai';

/** The onset of the stroke that is wrong, or where the missing one belongs. */
export function getSlipTick({ actual }: Slip): PerformedTick {
  return actual.strokes[0]?.tick ?? actual.startTick;
}

/** Where the longer gap outlasts the shorter; null if they are equal. */
export function findGapExcessTick(reading: TihaiReading): PerformedTick | null {
  if (!hasUnequalGaps(reading)) return null;
  const [shorter, longer] = listGapRanges(reading).sort(
    (left, right) => measureRange(left) - measureRange(right),
  );
  return addTicks(longer.startTick, measureRange(shorter));
}

export function getMarks(
  clock: PartClock,
  layerIndex: number,
  reading: TihaiReading,
  hasLandingStroke: boolean,
): TihaiMarks {
  // A closing stroke that is held to the end of its matra is drawn there, so its band covers it.
  const { endTick } = reading.phrases[2];
  const finalEndTick = getEarlierTick(
    getLaterTick(getClosingStroke(reading).endTick, endTick),
    addTicks(endTick, wrapIndex(-endTick, TICKS_PER_MATRA)),
  );
  const differingTicks = [...reading.slips.map(getSlipTick), findGapExcessTick(reading)];
  return {
    layerIndex,
    phraseRanges: reading.phrases.map((phrase, repeatIndex) =>
      placeRange(clock, repeatIndex === 2 ? { ...phrase, endTick: finalEndTick } : phrase),
    ),
    landingUnit: hasLandingStroke ? findUnitAt(clock, layerIndex, reading.lastStroke.tick) : null,
    differingMatraIndices: [
      ...new Set(
        differingTicks.flatMap((tick) =>
          tick === null ? [] : locateClockTick(clock, tick).matraIndex,
        ),
      ),
    ],
  };
}
