// Lists every way to read three repeats in a layer, working back from its last stroke.
import { countFreeStrokes, countSharedStrokes, listAlignments, type Alignment } from './alignment';
import type { DetectionContext } from './context';
import { readAlignment } from './measure';
import { countGapStrokes } from './segments';
import { countFaults, type TihaiReading } from './reading';
import {
  getPeriodRatio,
  isPromisingSeed,
  linkOccurrences,
  listIdenticalSeeds,
  listMovingSeeds,
  type Seed,
} from './seeds';
import { countMatches, findStrokeIndex, type StrokeSequence } from './sequence';
import { listYatis, MAX_YATI_STROKE_COUNT } from './yati';

// Highly repetitive music has a cubic number of seeds, so the search stops after a fixed amount of
// work. The unit is the cost of rejecting one seed.
const WORK_LIMIT = 30_000;
const ALIGNMENT_WORK = 25;
const READING_WORK = 50;
const STROKES_PER_WORK_UNIT = 2;

// The share of a period over which two repeats must agree at a likely end. Elsewhere it is all of it.
const EVEN_PAIR_SHARE = 1 / 3;
const UNEVEN_PAIR_SHARE = 2 / 3;

const MIN_COVERING_STROKE_COUNT = 3;

// Larger than the range of stroke values, so that two values combine into one key.
const PAIR_KEY_FACTOR = 2 ** 24;

interface SearchResult {
  readonly readings: readonly TihaiReading[];
  /** False when the work limit ended the search before the first stroke. */
  readonly isComplete: boolean;
}

/** Where a tihai is likely to end: on or just before the last stroke and each aimed matra. */
function listLikelyEnds(sequence: StrokeSequence, { aimTicks }: DetectionContext): Set<number> {
  const lastIndex = sequence.ticks.length - 1;
  const indices = new Set([lastIndex, lastIndex - 1]);
  for (const aimTick of aimTicks) {
    const index = findStrokeIndex(sequence, aimTick);
    if (sequence.ticks[index] === aimTick) indices.add(index);
    indices.add(index - 1);
  }
  return indices;
}

/** A cheap test that spares reading alignments that are mostly gap or mostly slip. */
function isWorthReading(alignment: Alignment): boolean {
  const { sequence, blocks, slipCost, firstIndices } = alignment;
  const sharedCount = countSharedStrokes(blocks);
  const [firstGapCount, secondGapCount, laterCount] = countFreeStrokes(sequence, alignment, 1);
  if (Math.min(firstGapCount, secondGapCount) > sharedCount + 1 || slipCost > sharedCount) {
    return false;
  }
  const isNearEnd = laterCount <= 1;
  if (isNearEnd && firstIndices[0] <= 1) return true;
  const doubtCount = slipCost + Math.max(firstGapCount, secondGapCount);
  return doubtCount === 0 || 2 * sharedCount - doubtCount >= (isNearEnd ? 2 : 3);
}

/** Whether `reading` is convincing enough that shorter repeats inside it need no search. */
function canCover(reading: TihaiReading): boolean {
  const doubtCount = countFaults(reading) + Math.max(...countGapStrokes(reading.phrases));
  return !reading.variation && reading.sharedCount >= MIN_COVERING_STROKE_COUNT * (1 + doubtCount);
}

/** Whether no reading from `seed`, whose last stroke is inside `covering`, can be as strong. */
function isOutmatched(seed: Seed, covering: TihaiReading): boolean {
  const periodCount = (seed.indices[2] - seed.indices[0]) / 2;
  const isFlawless = countFaults(covering) === 0;
  // Uneven periods need a slip, which takes a longer phrase to make up for.
  return isFlawless && getPeriodRatio(seed) > 1
    ? periodCount <= covering.sharedCount
    : periodCount < covering.sharedCount - 1;
}

/** Nothing can be stronger than flawless repeats that take in every stroke. */
function coversAllStrokes({ strokes }: StrokeSequence, reading: TihaiReading): boolean {
  return 3 * reading.sharedCount === strokes.length && countFaults(reading) === 0;
}

/** `degreeSequences` are `sequence` in steps, in which repeats that move are found. */
export function searchReadings(
  sequence: StrokeSequence,
  degreeSequences: readonly StrokeSequence[],
  context: DetectionContext,
): SearchResult {
  const { values } = sequence;
  const likelyEnds = listLikelyEnds(sequence, context);
  const sameStrokeLinks = linkOccurrences(values);
  const samePairLinks = linkOccurrences(
    values.map((value, index) => value + PAIR_KEY_FACTOR * (values[index - 1] ?? NaN)),
  );
  const readings: TihaiReading[] = [];
  const readKeys = new Set<string>();
  let work = 0;
  let covering: TihaiReading | undefined;

  const isFinished = () =>
    work >= WORK_LIMIT || (covering !== undefined && coversAllStrokes(sequence, covering));

  function readSeed(seed: Seed): void {
    for (const alignment of listAlignments(seed.sequence, seed.indices)) {
      const { firstIndices, lastIndices, slipCost, blocks } = alignment;
      work += ALIGNMENT_WORK + countSharedStrokes(blocks) / STROKES_PER_WORK_UNIT;
      if (!isWorthReading(alignment)) continue;
      const key = [...firstIndices, ...lastIndices, slipCost, seed.sequence.shift].join();
      const reading = readKeys.has(key) ? null : readAlignment(alignment, context);
      readKeys.add(key);
      if (!reading) continue;
      work += READING_WORK + (reading.sharedCount * reading.repeatCount) / STROKES_PER_WORK_UNIT;
      readings.push(reading);
      if (canCover(reading) && reading.sharedCount > (covering?.sharedCount ?? 0)) {
        covering = reading;
      }
    }
  }

  function readSeeds(seeds: readonly Seed[], isIncluded: (seed: Seed) => boolean): void {
    work += seeds.length;
    for (const seed of seeds) {
      if (!isFinished() && !(covering && isOutmatched(seed, covering)) && isIncluded(seed)) {
        readSeed(seed);
      }
    }
  }

  /** Beside a convincing reading, a seed needs a pair of repeats that agree for longer than it does. */
  function isContender(seed: Seed, minShare: number): boolean {
    const periodCount = (seed.indices[2] - seed.indices[0]) / 2;
    const coveringShare = covering ? Math.min(1, (covering.sharedCount + 1) / periodCount) : 0;
    return isPromisingSeed(seed, Math.max(minShare, coveringShare));
  }

  function searchLikelyEnd(index: number): void {
    const seeds = listIdenticalSeeds(sequence, sameStrokeLinks, index).reverse();
    const evenSeeds = seeds.filter((seed) => getPeriodRatio(seed) === 1);
    // Long, even periods go first, so the work limit never leaves an inner tihai to stand alone.
    readSeeds(evenSeeds, (seed) => isPromisingSeed(seed, 1));
    readSeeds(evenSeeds, (seed) => !isPromisingSeed(seed, 1) && isContender(seed, EVEN_PAIR_SHARE));
    readSeeds(seeds, (seed) => getPeriodRatio(seed) > 1 && isContender(seed, UNEVEN_PAIR_SHARE));
    if (sequence.strokes[index]?.unit.kind === 'swara') {
      for (const movingSequence of [sequence, ...degreeSequences]) {
        readSeeds(listMovingSeeds(movingSequence, index), (seed) => isPromisingSeed(seed, 1));
      }
    }
    const yatis = listYatis(sequence, index, context);
    work += MAX_YATI_STROKE_COUNT + yatis.length * READING_WORK;
    readings.push(...yatis);
  }

  /** Elsewhere only long identical repeats count, and those that go on were found from their end. */
  function searchOtherEnd(index: number): void {
    readSeeds(
      listIdenticalSeeds(sequence, samePairLinks, index),
      (seed) => countMatches(sequence, seed.indices, 1, 1) === 0 && isPromisingSeed(seed, 1),
    );
  }

  for (let index = values.length - 1; index >= 2 && !isFinished(); index--) {
    if (covering && index <= covering.phrases[0].firstIndex) covering = undefined;
    // What ends inside the first two repeats of a tihai is part of that tihai.
    if (covering && index < covering.phrases[2].firstIndex - 1) continue;
    if (likelyEnds.has(index)) searchLikelyEnd(index);
    else searchOtherEnd(index);
  }
  return { readings, isComplete: work < WORK_LIMIT || covering?.phrases[0].firstIndex === 0 };
}
