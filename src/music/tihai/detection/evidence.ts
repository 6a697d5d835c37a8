// Decides whether a reading is a tihai or chance, and ranks it among readings of the same notes.
import { sumNumbers } from '../../../utils/numbers';
import { TICKS_PER_MATRA } from '../../model';
import type { DetectionContext } from './context';
import { isDha } from './landingStroke';
import {
  countFaults,
  doRepeatsAgree,
  getEndIndex,
  getPeriodTicks,
  getStrokeRun,
  hasAddedLanding,
  isMelodic,
  type TihaiReading,
} from './reading';
import { hasPause, isTremolo } from './rhythm';
import { countGapStrokes } from './segments';
import { measureInterval, type StrokeSequence } from './sequence';
import { getRankBonus, readSigns, type Signs } from './signs';
import { EXTRA_FAULT_COST, isWellFormed, measureStrength } from './strength';

export interface Candidate {
  readonly reading: TihaiReading;
  /** How well the notes repeat, wherever they are. */
  readonly strength: number;
  /** `strength`, with the preferences that decide between readings of the same notes. */
  readonly rank: number;
  /** A fallback is reported only when its part has no other tihai. A figure only hides weaker readings. */
  readonly role: 'tihai' | 'fallback' | 'figure';
  readonly closesOnLanding: boolean;
}

/** Three identical strokes played three times are just enough, with no other sign. */
const MIN_EVIDENCE = 6;
const SIGN_EVIDENCE = 2;
export const MIN_LONG_PHRASE_COUNT = 3;
const MAX_FIGURE_TICKS = 2 * TICKS_PER_MATRA;
const NEAR_MISS_TICKS = 2 * TICKS_PER_MATRA;

/** `strength`, less what ordinary melody produces by itself. */
function discountChance(sequence: StrokeSequence, reading: TihaiReading, strength: number): number {
  const { phrases, sharedCount, variation } = reading;
  if (sharedCount === 1 || isTremolo(sequence, phrases[0].firstIndex, getEndIndex(phrases[2]))) {
    return Math.min(strength, isMelodic(reading) ? 1 : 2);
  }
  const isSlight = sharedCount < MIN_LONG_PHRASE_COUNT;
  if (!variation) return strength - (isSlight && isMelodic(reading) && !hasPause(reading) ? 1 : 0);
  // Pauses mark long phrases out, so a fault gives the search no extra freedom.
  const irregularityCount =
    (hasPause(reading) && !isSlight ? 0 : countFaults(reading)) +
    sumNumbers(countGapStrokes(phrases));
  return strength - 1 - (isSlight ? 2 : 0) - EXTRA_FAULT_COST * irregularityCount;
}

/** A taan often varies a figure, or begins it a third time and moves on. That is not a slip. */
function isLooseRepetition(
  reading: TihaiReading,
  { opens, closes, lands, hasPause }: Signs,
): boolean {
  if (closes) return countFaults(reading) > 1 && !(opens || lands || hasPause);
  const { phrases, slips, variation } = reading;
  const hasPlayedGap = sumNumbers(countGapStrokes(phrases)) > 0;
  if (hasPlayedGap) return !lands || !doRepeatsAgree(reading) || isMelodic(reading);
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

function isNearAim({ lastStroke }: TihaiReading, { aimTicks }: DetectionContext): boolean {
  return [...aimTicks].some((aimTick) => Math.abs(aimTick - lastStroke.tick) <= NEAR_MISS_TICKS);
}

/** A taan or rela often plays a short figure three times, far from the aim, and runs straight on. */
function isPassingFigure(
  sequence: StrokeSequence,
  reading: TihaiReading,
  signs: Signs,
  context: DetectionContext,
): boolean {
  if (signs.closes || signs.lands || signs.hasPause) return false;
  const closingIndex = getStrokeRun(reading).lastIndex;
  const comesToRest =
    measureInterval(sequence, closingIndex, closingIndex + 1) >
    measureInterval(sequence, closingIndex - 1, closingIndex);
  const isSubstantial =
    reading.phraseTicks > MAX_FIGURE_TICKS &&
    (signs.opens || reading.sharedCount > MIN_LONG_PHRASE_COUNT);
  return !comesToRest && !isSubstantial && !isNearAim(reading, context);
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
    getPeriodTicks(reading) < TICKS_PER_MATRA && !(signs.closes && (signs.opens || isLong));
  if (isTrill || isLooseRepetition(reading, signs)) return null;

  const isSetOff = signs.opens || signs.hasPause;
  const isAnchored =
    (signs.closes || (signs.lands && (isSetOff || isPlainTihai(reading)))) &&
    (!context.isSurmalika || isReportedInSurmalika(reading, signs));
  const isRegular =
    countFaults(reading) <= 1 &&
    reading.repeatCount === 3 &&
    (signs.hasPause || !reading.variation);
  const standsOut = isLong && (signs.lands || isRegular);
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
  const midLineRole = isPassingFigure(sequence, reading, signs, context) ? 'figure' : 'fallback';
  return {
    reading,
    strength,
    rank: strength + getRankBonus(reading, signs, context),
    role: isAnchored ? 'tihai' : midLineRole,
    closesOnLanding: signs.closes && signs.lands,
  };
}

/** Repeats that share only a contour give way to any other reading. */
export function weighContourReading(reading: TihaiReading): Candidate {
  return { reading, strength: 0, rank: 0, role: 'tihai', closesOnLanding: true };
}

/** The builder's reading gives way only to one much stronger, such as a chakradar made from it. */
export function weighBuilderReading(reading: TihaiReading): Candidate {
  const periodCount = reading.phrases[1].firstIndex - reading.phrases[0].firstIndex;
  // Just above the strength of clean repeats twice as long.
  const strength = 4 * periodCount + 1;
  return { reading, strength, rank: strength, role: 'tihai', closesOnLanding: false };
}
