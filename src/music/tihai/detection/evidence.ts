// Decides whether a reading is a tihai or chance, and ranks it among readings of the same notes.
import { sumNumbers } from '../../../utils/numbers';
import { TICKS_PER_MATRA } from '../../model';
import type { DetectionContext } from './context';
import { isDha } from './landingStroke';
import {
  countFaults,
  doRepeatsAgree,
  getClosingStroke,
  getEndIndex,
  hasAddedLanding,
  isEvenlySpaced,
  measureSlips,
  type TihaiReading,
} from './reading';
import { hasPause, isTremolo } from './rhythm';
import { countGapStrokes } from './segments';
import type { StrokeSequence } from './sequence';
import { EXTRA_FAULT_COST, isWellFormed, measureStrength } from './strength';

export interface Candidate {
  readonly reading: TihaiReading;
  /** How well the notes repeat, wherever they are. */
  readonly strength: number;
  /** `strength`, with the preferences that decide between readings of the same notes. */
  readonly rank: number;
  /** False for one that is reported only when its part has no other tihai. */
  readonly isAnchored: boolean;
  readonly closesOnLanding: boolean;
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

// Each outweighs all those after it, and only the first outweighs a coincidence.
const RANK_BONUSES = {
  isRepairable: 3 / 2,
  pause: 1 / 4,
  opensAndLands: 1 / 8,
  closes: 1 / 16,
  lands: 1 / 32,
  endsOnOwnStroke: 1 / 64,
};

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

/** `strength`, less what ordinary melody produces by itself. */
function discountChance(sequence: StrokeSequence, reading: TihaiReading, strength: number): number {
  const { phrases, sharedCount, variation } = reading;
  if (sharedCount === 1 || isTremolo(sequence, phrases[0].firstIndex, getEndIndex(phrases[2]))) {
    return Math.min(strength, getClosingStroke(reading).unit.kind === 'swara' ? 1 : 2);
  }
  if (!variation) return strength;
  const isSlight = sharedCount < MIN_LONG_PHRASE_COUNT;
  const irregularityCount = countFaults(reading) + sumNumbers(countGapStrokes(phrases));
  return strength - 1 - (isSlight ? 2 : 0) - EXTRA_FAULT_COST * irregularityCount;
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
  if (doRepeatsAgree(reading)) {
    return reading.sharedCount < (opens || isDha(reading.lastStroke) ? 2 : MIN_LONG_PHRASE_COUNT);
  }
  const endsDifferently = slips.some(({ actual }) => actual.endTick === phrases[2].endTick);
  return variation !== null || (endsDifferently && !(opens && lands));
}

function isPlainTihai(reading: TihaiReading): boolean {
  return (
    doRepeatsAgree(reading) &&
    reading.repeatCount === 3 &&
    !reading.variation &&
    !hasAddedLanding(reading)
  );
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
    (signs.closes || (signs.lands && (isSetOff || isPlainTihai(reading)))) &&
    (!context.isSurmalika || isReportedInSurmalika(reading, signs));
  const standsOut =
    isLong &&
    (signs.lands || countFaults(reading) <= 1) &&
    (signs.lands || (reading.repeatCount === 3 && (signs.hasPause || !reading.variation)));
  if (!isAnchored && !standsOut) return null;

  const strength = measureStrength(sequence, reading);
  const countedSigns = isAnchored
    ? Object.values(signs)
    : [signs.opens, signs.hasPause, signs.lands && doRepeatsAgree(reading)];
  const evidence =
    discountChance(sequence, reading, strength) +
    SIGN_EVIDENCE * countedSigns.filter(Boolean).length -
    (hasAddedLanding(reading) ? 1 : 0);
  if (evidence < MIN_EVIDENCE) return null;
  return {
    reading,
    strength,
    rank: strength + getRankBonus(reading, signs, context),
    isAnchored,
    closesOnLanding: signs.closes && signs.lands,
  };
}

/** The builder's reading gives way only to one much stronger, such as a chakradar made from it. */
export function weighBuilderReading(reading: TihaiReading): Candidate {
  const periodCount = reading.phrases[1].firstIndex - reading.phrases[0].firstIndex;
  // Just above the strength of clean repeats twice as long.
  const strength = 4 * periodCount + 1;
  return { reading, strength, rank: strength, isAnchored: true, closesOnLanding: false };
}
