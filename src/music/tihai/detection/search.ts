// Lists the ways to read three repeats in a layer. Repeats that agree are found first, in a pass of
// their own, so the costlier search for slips can run out of work without losing them.
import { growAlignment, listAlignments } from './alignment';
import { createCollector, type Collector } from './collector';
import type { DetectionContext } from './context';
import { MIN_LONG_PHRASE_COUNT } from './evidence';
import type { TihaiReading } from './reading';
import { isTremolo } from './rhythm';
import {
  getPeriodRatio,
  linkOccurrences,
  listIdenticalSeeds,
  listMovingSeeds,
  measurePairShare,
  sharesHalfPeriod,
  type Seed,
} from './seeds';
import { countMatches, findStrokeIndex, type StrokeSequence } from './sequence';
import { MAX_SLIP_STROKE_COUNT } from './skips';
import { listYatis } from './yati';
import { listSlippedYatis } from './yatiSlips';

// The work allowed for one pass.
const WORK_LIMIT = 25_000;
const OVER_BUDGET_WORK_LIMIT = 2_000;
const VARIATION_SEARCH_WORK = 60;
const PAIR_SHARE_WORK = 3;
const MIN_TREMOLO_COUNT = 16;
const MAX_SLIP_COUNT = 11;
const MAX_MID_LINE_SLIP_COUNT = 1;

// The share of a period over which two repeats must agree for a seed to be followed. It is below 1
// where a tihai is likely to end, to allow for a played gap or a second slip.
const EVEN_PAIR_SHARE = 1 / 3;
const UNEVEN_PAIR_SHARE = 2 / 3;

// Larger than the range of stroke values, so that two values combine into one key.
const PAIR_KEY_FACTOR = 2 ** 24;

interface SearchResult {
  readonly readings: readonly TihaiReading[];
  /** False when the search for repeats that agree ran out of work before the first stroke. */
  readonly isComplete: boolean;
  readonly work: number;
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

/** The seeds that reach their `getMinShare`, the most promising and then the longest first. */
function rankSeeds(seeds: readonly Seed[], getMinShare: (seed: Seed) => number): Seed[] {
  return seeds
    .map((seed) => ({ seed, share: measurePairShare(seed) }))
    .filter(({ seed, share }) => share >= getMinShare(seed))
    .sort((left, right) => right.share - left.share || left.seed.indices[0] - right.seed.indices[0])
    .map(({ seed }) => seed);
}

function isEven(seed: Seed): boolean {
  return getPeriodRatio(seed) === 1;
}

function getMinShareAtLikelyEnd(seed: Seed): number {
  if (seed.sequence.shift !== 0) return 1;
  return isEven(seed) ? EVEN_PAIR_SHARE : UNEVEN_PAIR_SHARE;
}

/** Short phrases are not reported there, and repeats that go on agreeing end on a later stroke. */
function canEndInMidLine({ sequence, indices }: Seed): boolean {
  const periodCount = Math.min(indices[1] - indices[0], indices[2] - indices[1]);
  return periodCount >= MIN_LONG_PHRASE_COUNT && countMatches(sequence, indices, 1, 1) === 0;
}

/** `degreeSequences` are `sequence` in steps, in which repeats that move are found. */
export function searchReadings(
  sequence: StrokeSequence,
  degreeSequences: readonly StrokeSequence[],
  context: DetectionContext,
): SearchResult {
  const { values, strokes } = sequence;
  const likelyEnds = listLikelyEnds(sequence, context);
  const sameStrokeLinks = linkOccurrences(values);
  const samePairLinks = linkOccurrences(
    values.map((value, index) => value + PAIR_KEY_FACTOR * (values[index - 1] ?? NaN)),
  );

  const listAllMovingSeeds = (index: number) =>
    strokes[index]?.unit.kind === 'swara'
      ? [sequence, ...degreeSequences].flatMap((moving) => listMovingSeeds(moving, index))
      : [];

  function searchAgreeingRepeats(collector: Collector, index: number): void {
    if (!likelyEnds.has(index)) return;
    const seeds = [
      ...listIdenticalSeeds(sequence, sameStrokeLinks, index, 0),
      ...listAllMovingSeeds(index),
    ];
    collector.addSeeds(
      seeds.filter((seed) => isEven(seed) && sharesHalfPeriod(seed)).reverse(),
      (seed) => [growAlignment(seed.sequence, seed.indices)],
    );
    listYatis(sequence, index, context).forEach(collector.addReading);
    collector.addWork(seeds.length + VARIATION_SEARCH_WORK);
  }

  // In a long run of one stroke, every three strokes would be a seed, and no phrase ends.
  const isInTremolo = (index: number) =>
    index >= MIN_TREMOLO_COUNT &&
    samePairLinks[index] === index - 1 &&
    isTremolo(sequence, index - MIN_TREMOLO_COUNT, index + 1);

  function searchSlips(collector: Collector, index: number): void {
    const isLikelyEnd = likelyEnds.has(index);
    const links = isLikelyEnd ? sameStrokeLinks : samePairLinks;
    const identical = listIdenticalSeeds(sequence, links, index, MAX_SLIP_STROKE_COUNT);
    const seeds = isLikelyEnd
      ? rankSeeds([...identical, ...listAllMovingSeeds(index)], getMinShareAtLikelyEnd)
      : rankSeeds(identical.filter(canEndInMidLine), () => 1);
    const maxSlipCount = isLikelyEnd ? MAX_SLIP_COUNT : MAX_MID_LINE_SLIP_COUNT;
    collector.addSeeds(seeds, (seed) => listAlignments(seed.sequence, seed.indices, maxSlipCount));
    collector.addWork(identical.length * (isLikelyEnd ? PAIR_SHARE_WORK : 1));
  }

  function runPass(searchEnd: typeof searchSlips): Collector {
    const workLimit = context.isOverBudget ? OVER_BUDGET_WORK_LIMIT : WORK_LIMIT;
    const collector = createCollector(sequence, context, workLimit);
    for (let index = values.length - 1; index >= 2 && !collector.isFinished(); index--) {
      if (collector.advanceTo(index) && !isInTremolo(index)) searchEnd(collector, index);
    }
    return collector;
  }

  const agreeing = runPass(searchAgreeingRepeats);
  const slipped = runPass(searchSlips);
  const work = agreeing.getWork() + slipped.getWork();
  // So short a search can find a clean inner tihai and miss the slip around it.
  if (context.isOverBudget && !(agreeing.isComplete() && slipped.isComplete())) {
    return { readings: [], isComplete: false, work };
  }
  const readings = [...agreeing.readings, ...slipped.readings];
  return {
    readings: [...readings, ...listSlippedYatis(sequence, readings, context)],
    isComplete: agreeing.isComplete(),
    work,
  };
}
