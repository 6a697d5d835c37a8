// Weighs a reading. The unit is one coincidence: a stroke that all three repeats share counts 2.
import { sumNumbers } from '../../../utils/numbers';
import { TICKS_PER_MATRA, type Stroke } from '../../model';
import type { DetectionContext } from './context';
import {
  countFaults,
  doRepeatsAgree,
  getClosingStroke,
  getEndIndex,
  hasAddedLanding,
  hasUnequalGaps,
  isEvenlySpaced,
  listGapRanges,
  measureSlips,
  type TihaiReading,
} from './reading';
import { countGapStrokes, isCopyOfPassage, readPassage } from './segments';
import type { StrokeSequence } from './sequence';
import { getSlipCost } from './skips';

export interface Candidate {
  readonly reading: TihaiReading;
  /** How well the notes repeat, wherever they are. */
  readonly strength: number;
  /** `strength`, with the preferences that decide between readings of the same notes. */
  readonly rank: number;
  /** False for one that is reported only when its part has no other tihai. */
  readonly isAnchored: boolean;
}

/** The signs, beside repetition, that the notes are meant as a tihai. */
interface Signs {
  readonly opens: boolean;
  readonly closes: boolean;
  readonly lands: boolean;
  readonly hasPause: boolean;
}

/** Three identical strokes played three times are just enough, with no other sign. */
const MIN_EVIDENCE = 6;
const SIGN_EVIDENCE = 2;
const MIN_LONG_PHRASE_COUNT = 3;
const UNEQUAL_GAPS_COST = 2;
const LEAD_IN_COST = 2;
const EXTRA_FAULT_COST = 3;

// Lets a doubled stroke, but not a dropped one, explain the same notes better than a yati does.
const YATI_COST = 1.75;

// Each outweighs all those after it, and only the first outweighs a coincidence.
const RANK_BONUSES = {
  isRepairable: 3 / 2,
  pause: 1 / 4,
  opensAndLands: 1 / 8,
  closes: 1 / 16,
  lands: 1 / 32,
  endsOnOwnStroke: 1 / 64,
};

function listIntervals(strokes: readonly Stroke[]): number[] {
  return strokes.slice(1).map(({ tick }, index) => tick - (strokes[index]?.tick ?? NaN));
}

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
  return 'count' in variation ? 1 : YATI_COST - (phrases[1].strokes.length - sharedCount);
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

function measureStrength(sequence: StrokeSequence, reading: TihaiReading): number {
  return (
    2 * reading.sharedCount -
    sumSlipCosts(reading) -
    getPlayedGapCost(sequence, reading) -
    getVariationCost(reading) -
    (mayTakeInLeadIn(reading) ? LEAD_IN_COST : 0) -
    (hasUnequalGaps(reading) ? UNEQUAL_GAPS_COST : 0)
  );
}

/** Whether the first phrase's closing stroke is followed by a silence, or outlasts all its others. */
export function hasPause({ phrases, gapTicks }: TihaiReading): boolean {
  if (countGapStrokes(phrases)[0] > 0) return false;
  const { strokes } = phrases[0];
  const intervals = strokes.length > 1 ? listIntervals(strokes) : [TICKS_PER_MATRA];
  const linkTicks = phrases[1].startTick - (strokes.at(-1)?.tick ?? NaN);
  return gapTicks > 0 || intervals.every((interval) => interval < linkTicks);
}

function readSigns(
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

/** One stroke at an even pulse, which can be cut into three anywhere. */
export function isTremolo(
  { strokes, values }: StrokeSequence,
  firstIndex: number,
  endIndex: number,
) {
  return (
    values.slice(firstIndex, endIndex).every((value) => value === values[firstIndex]) &&
    new Set(listIntervals(strokes.slice(firstIndex, endIndex))).size === 1
  );
}

/** `strength`, less what ordinary melody produces by itself. */
function discountChance(sequence: StrokeSequence, reading: TihaiReading, strength: number): number {
  const { phrases, sharedCount, variation } = reading;
  if (sharedCount === 1 || isTremolo(sequence, phrases[0].firstIndex, getEndIndex(phrases[2]))) {
    return Math.min(strength, getClosingStroke(reading).unit.kind === 'swara' ? 1 : 2);
  }
  // With enough slips, any stepwise melody can be lined up with itself.
  if (!variation) return strength - EXTRA_FAULT_COST * Math.max(0, countFaults(reading) - 1);
  const isSlight = sharedCount < MIN_LONG_PHRASE_COUNT;
  const irregularityCount = countFaults(reading) + sumNumbers(countGapStrokes(phrases));
  return strength - 1 - (isSlight ? 2 : 0) - EXTRA_FAULT_COST * irregularityCount;
}

/** Rules out readings that are mostly gap or mostly slip, and lines that cycle with variations. */
function isWellFormed(reading: TihaiReading): boolean {
  const { phrases, sharedCount, repeatCount, variation } = reading;
  const isMelody = getClosingStroke(reading).unit.kind === 'swara';
  return (
    Math.max(...countGapStrokes(phrases)) <= (isMelody ? sharedCount / 2 : sharedCount) &&
    sumSlipCosts(reading) <= sharedCount &&
    (repeatCount === 3 || doRepeatsAgree(reading)) &&
    (sharedCount > 1 || !variation)
  );
}

/** A taan often plays a figure twice, begins it again and moves on. That is not a tihai with a slip. */
function isPassingPattern(
  reading: TihaiReading,
  { opens, closes, lands, hasPause }: Signs,
): boolean {
  if (closes) return false;
  const { phrases, slips, variation } = reading;
  const hasPlayedGap = sumNumbers(countGapStrokes(phrases)) > 0;
  if (hasPlayedGap) {
    return !(lands && doRepeatsAgree(reading) && getClosingStroke(reading).unit.kind === 'bol');
  }
  if (hasPause) return false;
  if (doRepeatsAgree(reading)) return reading.sharedCount < (opens ? 2 : MIN_LONG_PHRASE_COUNT);
  const endsDifferently = slips.some(({ actual }) => actual.endTick === phrases[2].endTick);
  return variation !== null || (endsDifferently && !(opens && lands));
}

function isReportedInSurmalika(reading: TihaiReading, { lands, closes }: Signs): boolean {
  const isLong = reading.sharedCount >= MIN_LONG_PHRASE_COUNT;
  if (lands) return isLong || (reading.sharedCount > 1 && doRepeatsAgree(reading));
  return closes && isLong && reading.slips.length === 0 && !reading.variation;
}

function getRankBonus(reading: TihaiReading, signs: Signs, { aimTicks }: DetectionContext): number {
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

/** Returns null when the repetition could well be chance. */
export function weighReading(
  sequence: StrokeSequence,
  reading: TihaiReading,
  context: DetectionContext,
): Candidate | null {
  if (!isWellFormed(reading)) return null;
  const signs = readSigns(sequence, reading, context);
  const isLong = reading.sharedCount >= MIN_LONG_PHRASE_COUNT;
  const isTrill =
    reading.phraseTicks < TICKS_PER_MATRA && !(signs.closes && (signs.opens || isLong));
  if (isTrill || isPassingPattern(reading, signs)) return null;

  const isSetOff = signs.opens || signs.hasPause;
  const isAnchored =
    (signs.closes || (signs.lands && (isSetOff || doRepeatsAgree(reading)))) &&
    (!context.isSurmalika || isReportedInSurmalika(reading, signs));
  const standsOut = isLong && reading.repeatCount === 3 && (signs.hasPause || !reading.variation);
  if (!isAnchored && !standsOut) return null;

  const strength = measureStrength(sequence, reading);
  const countedSigns = isAnchored ? Object.values(signs) : [signs.opens, signs.hasPause];
  const evidence =
    discountChance(sequence, reading, strength) +
    SIGN_EVIDENCE * countedSigns.filter(Boolean).length -
    (hasAddedLanding(reading) ? 1 : 0);
  if (evidence < MIN_EVIDENCE) return null;
  return { reading, strength, rank: strength + getRankBonus(reading, signs, context), isAnchored };
}

/** The builder's reading gives way only to one much stronger, such as a chakradar made from it. */
export function weighBuilderReading(reading: TihaiReading): Candidate {
  const periodCount = reading.phrases[1].firstIndex - reading.phrases[0].firstIndex;
  // Just above the strength of clean repeats twice as long.
  const strength = 4 * periodCount + 1;
  return { reading, strength, rank: strength, isAnchored: true };
}
