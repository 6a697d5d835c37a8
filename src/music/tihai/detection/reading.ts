// A tihai as it is read from the notes of one layer, before it is judged.
import { getItemAt } from '../../../utils/arrays';
import { sumNumbers } from '../../../utils/numbers';
import type { Scale } from '../../melody';
import type { PerformedRange, SavedShape, Stroke, Ticks } from '../../model';
import type { RepeatIndex, Triple } from './sequence';

/** How each repeat differs from the one before. A negative count moves down. */
export type TihaiVariation =
  | { readonly kind: 'step' | 'octave'; readonly count: number }
  | { readonly kind: 'gopuchha' | 'srotovaha'; readonly phraseLengths: readonly Ticks[] };

/** A stretch of time in one repeat, with the strokes that begin in it. */
export interface Passage extends PerformedRange {
  /** The index of its first stroke among those that were read. */
  readonly firstIndex: number;
  readonly strokes: readonly Stroke[];
}

/** Corresponding passages of the three repeats. */
export type Segment = Triple<Passage>;

/** A passage in which one repeat differs from the repeat at `modelIndex`. */
export interface Slip {
  readonly repeatIndex: RepeatIndex;
  readonly modelIndex: RepeatIndex;
  readonly actual: Passage;
  readonly expected: Passage;
}

export interface TihaiReading {
  readonly source: SavedShape['source'] | 'automatic';
  /** P as it would be without slips; the middle length of phrases that shrink or grow. */
  readonly phraseTicks: Ticks;
  /** The first gap. */
  readonly gapTicks: Ticks;
  readonly phrases: Segment;
  /** The phrases, cut wherever they begin or cease to agree. */
  readonly segments: readonly Segment[];
  readonly slips: readonly Slip[];
  /** How many strokes of a phrase all three repeats share. */
  readonly sharedCount: number;
  readonly variation: TihaiVariation | null;
  /** The scale in which the repeats move by steps, if they do. */
  readonly scale?: Scale;
  /** The third phrase's last stroke, or a landing stroke added after it. */
  readonly lastStroke: Stroke;
  /** More than 3 when the phrase is also played just before or after. */
  readonly repeatCount: number;
}

/** The tihai formula, R = 3P + 2G. */
export function measureTihai(phraseTicks: Ticks, gapTicks: Ticks): Ticks {
  return 3 * phraseTicks + 2 * gapTicks;
}

export function measureRange({ startTick, endTick }: PerformedRange): Ticks {
  return endTick - startTick;
}

/** From the start of the first phrase to the start of the second. */
export function getPeriodTicks({ phrases }: Pick<TihaiReading, 'phrases'>): Ticks {
  return phrases[1].startTick - phrases[0].startTick;
}

export function listGapRanges({ phrases }: TihaiReading): [PerformedRange, PerformedRange] {
  return [
    { startTick: phrases[0].endTick, endTick: phrases[1].startTick },
    { startTick: phrases[1].endTick, endTick: phrases[2].startTick },
  ];
}

export function hasUnequalGaps(reading: TihaiReading): boolean {
  return measureRange(listGapRanges(reading)[1]) !== reading.gapTicks;
}

/** The time that `slips` add; negative if they take time away. */
export function measureSlips(slips: readonly Slip[]): Ticks {
  return sumNumbers(
    slips.map(({ actual, expected }) => measureRange(actual) - measureRange(expected)),
  );
}

/** Whether the phrases and gaps have the lengths that P and G state. */
export function isEvenlySpaced(reading: TihaiReading): boolean {
  return !hasUnequalGaps(reading) && reading.slips.every((slip) => measureSlips([slip]) === 0);
}

export function countFaults(reading: TihaiReading): number {
  return reading.slips.length + (hasUnequalGaps(reading) ? 1 : 0);
}

export function doRepeatsAgree(reading: TihaiReading): boolean {
  return countFaults(reading) === 0;
}

export function getClosingStroke({ phrases }: Pick<TihaiReading, 'phrases'>): Stroke {
  return getItemAt(phrases[2].strokes, -1);
}

export function isMelodic(reading: TihaiReading): boolean {
  return getClosingStroke(reading).unit.kind === 'swara';
}

export function hasAddedLanding(reading: TihaiReading): boolean {
  return reading.lastStroke !== getClosingStroke(reading);
}

/** The index after a passage's last stroke. */
export function getEndIndex({ firstIndex, strokes }: Passage): number {
  return firstIndex + strokes.length;
}

/** Two tihais may share one stroke, where the landing of one begins the next. */
export function doReadingsOverlap(left: TihaiReading, right: TihaiReading): boolean {
  return (
    left.phrases[0].startTick < getClosingStroke(right).tick &&
    right.phrases[0].startTick < getClosingStroke(left).tick
  );
}

/** Inclusive stroke indices. */
export interface StrokeRun {
  readonly firstIndex: number;
  readonly lastIndex: number;
}

export function getStrokeRun({ phrases }: TihaiReading): StrokeRun {
  return { firstIndex: phrases[0].firstIndex, lastIndex: getEndIndex(phrases[2]) - 1 };
}

export function containsRun(outer: StrokeRun, inner: StrokeRun): boolean {
  return outer.firstIndex <= inner.firstIndex && inner.lastIndex <= outer.lastIndex;
}
