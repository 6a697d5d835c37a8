// How well a reading's notes repeat. The unit is one coincidence, so a stroke that all three
// repeats share counts 2, and each irregularity costs about the freedom that it gives the search.
import { sumNumbers } from '../../../utils/numbers';
import {
  countFaults,
  doRepeatsAgree,
  hasUnequalGaps,
  isMelodic,
  listGapRanges,
  measureSlips,
  type TihaiReading,
} from './reading';
import { hasPause } from './rhythm';
import { countGapStrokes, isCopyOfPassage, readPassage } from './segments';
import type { StrokeSequence } from './sequence';
import { getSlipCost } from './skips';

const UNEQUAL_GAPS_COST = 2;
const LEAD_IN_COST = 2;

// With enough slips, any stepwise melody can be lined up with itself.
export const EXTRA_FAULT_COST = 3;

// How much of a phrase may differ, by the number of slips. With many, it is a kaida's variations.
const MAX_SLIPPED_SHARES = [0, 2, 2 / 3];
const MAX_SLIPPED_SHARE = 1 / 5;

// Lets a doubled stroke, but not a dropped one, explain the same notes better than a yati does.
const YATI_COST = 2.25;
const YATI_PAIR_STROKE_VALUE = 1.5;

function getPlayedGapCost(sequence: StrokeSequence, reading: TihaiReading): number {
  const [firstCount, secondCount] = countGapStrokes(reading.phrases);
  if (firstCount + secondCount === 0) return 0;
  const [first, second] = listGapRanges(reading);
  const areAlike =
    firstCount === secondCount &&
    isCopyOfPassage(sequence, readPassage(sequence, first), readPassage(sequence, second), 0);
  // A lead-in often resembles the end of a played gap, which would look like a slip in repeat 1.
  const hasDoubtfulSlip = reading.slips.length > 0 && reading.phrases[0].firstIndex > 0;
  return 1 + (areAlike ? 0 : firstCount + secondCount) + (hasDoubtfulSlip ? LEAD_IN_COST : 0);
}

function sumSlipCosts({ slips }: TihaiReading): number {
  return sumNumbers(
    slips.map((slip) =>
      getSlipCost(slip.expected.strokes.length, slip.actual.strokes.length, !measureSlips([slip])),
    ),
  );
}

/** A move costs its free choice of interval. In a yati, two phrases share more than all three. */
function getVariationCost({ variation, phrases, sharedCount }: TihaiReading): number {
  if (!variation) return 0;
  return 'count' in variation
    ? 1
    : YATI_COST - YATI_PAIR_STROKE_VALUE * (phrases[1].strokes.length - sharedCount);
}

/** A lead-in that ends on the phrase's last stroke looks like a first repeat that fills its pause. */
function mayTakeInLeadIn({ phrases, slips: [slip] }: TihaiReading): boolean {
  return (
    slip?.repeatIndex === 0 &&
    phrases[0].firstIndex > 0 &&
    slip.expected.strokes.length === 0 &&
    measureSlips([slip]) <= 0
  );
}

export function measureStrength(sequence: StrokeSequence, reading: TihaiReading): number {
  return (
    2 * reading.sharedCount -
    sumSlipCosts(reading) -
    EXTRA_FAULT_COST * Math.max(0, countFaults(reading) - 1) -
    getPlayedGapCost(sequence, reading) -
    getVariationCost(reading) -
    (mayTakeInLeadIn(reading) ? LEAD_IN_COST : 0) -
    (hasUnequalGaps(reading) ? UNEQUAL_GAPS_COST : 0)
  );
}

function countSlippedStrokes({ slips }: TihaiReading): number {
  return sumNumbers(
    slips.map(({ actual, expected }) =>
      Math.max(1, actual.strokes.length, expected.strokes.length),
    ),
  );
}

/** Rules out readings that are mostly gap or mostly slip, and lines that cycle with variations. */
export function isWellFormed(reading: TihaiReading): boolean {
  const { phrases, slips, sharedCount, repeatCount, variation } = reading;
  return (
    Math.max(...countGapStrokes(phrases)) <= (isMelodic(reading) ? sharedCount / 2 : sharedCount) &&
    sumSlipCosts(reading) <= sharedCount &&
    slips.every((slip) => measureSlips([slip]) < reading.phraseTicks) &&
    (repeatCount === 3 || doRepeatsAgree(reading)) &&
    countSlippedStrokes(reading) <=
      sharedCount * (MAX_SLIPPED_SHARES[slips.length] ?? MAX_SLIPPED_SHARE) &&
    (sharedCount > 1 || !variation || (variation.kind !== 'step' && hasPause(reading)))
  );
}
