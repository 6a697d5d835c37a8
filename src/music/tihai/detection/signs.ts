// What the position of a reading says about it, apart from how well its notes repeat.
import type { DetectionContext } from './context';
import { hasAddedLanding, isEvenlySpaced, measureSlips, type TihaiReading } from './reading';
import { hasPause } from './rhythm';
import type { StrokeSequence } from './sequence';

/** The signs, beside repetition, that the notes are meant as a tihai. */
export interface Signs {
  readonly opens: boolean;
  readonly closes: boolean;
  readonly lands: boolean;
  readonly hasPause: boolean;
}

// Each outweighs all those after it, and only the first outweighs a coincidence.
const RANK_BONUSES = {
  isRepairable: 3 / 2,
  pause: 1 / 4,
  opensAndLands: 1 / 8,
  closes: 1 / 16,
  lands: 1 / 32,
  endsOnOwnStroke: 1 / 64,
};

export function readSigns(
  sequence: StrokeSequence,
  reading: TihaiReading,
  context: DetectionContext,
): Signs {
  const { phrases, lastStroke } = reading;
  return {
    opens: phrases[0].firstIndex === 0,
    closes: lastStroke === sequence.strokes.at(-1),
    lands:
      context.aimTicks.has(lastStroke.tick) ||
      (isEvenlySpaced(reading) && context.aimTicks.has(phrases[2].endTick)),
    hasPause: hasPause(reading),
  };
}

/** Decides between readings of the same notes that are about equally strong. */
export function getRankBonus(
  reading: TihaiReading,
  signs: Signs,
  { aimTicks }: DetectionContext,
): number {
  // A variation that misses is more often a slip beside a lead-in.
  const needsNoRepair =
    reading.slips.length === 0 && (!reading.variation || (signs.opens && signs.lands));
  const slipTicks = measureSlips(reading.slips);
  const landsOnceRepaired =
    aimTicks.has(reading.lastStroke.tick - slipTicks) ||
    (slipTicks !== 0 && aimTicks.has(reading.phrases[2].endTick - slipTicks));
  return (
    (needsNoRepair || landsOnceRepaired ? RANK_BONUSES.isRepairable : 0) +
    (signs.hasPause ? RANK_BONUSES.pause : 0) +
    (signs.opens && signs.lands ? RANK_BONUSES.opensAndLands : 0) +
    (signs.closes ? RANK_BONUSES.closes : 0) +
    (signs.lands ? RANK_BONUSES.lands : 0) +
    (hasAddedLanding(reading) ? 0 : RANK_BONUSES.endsOnOwnStroke)
  );
}
