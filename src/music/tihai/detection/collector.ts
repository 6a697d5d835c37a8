// Turns seeds into readings. Highly repetitive music has a cubic number of seeds, so the work is
// counted, in units of the cost of rejecting one seed.
import { countFreeStrokes, countSharedStrokes, type Alignment } from './alignment';
import type { DetectionContext } from './context';
import { readAlignment } from './measure';
import { countFaults, type TihaiReading } from './reading';
import { getPeriodRatio, type Seed } from './seeds';
import { countGapStrokes } from './segments';
import type { StrokeSequence } from './sequence';

const ALIGNMENT_WORK = 25;
const READING_WORK = 50;
const STROKES_PER_WORK_UNIT = 2;
const MIN_COVERING_STROKE_COUNT = 3;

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

/** The state of one pass over the strokes, from the last to the first. */
export function createCollector(
  sequence: StrokeSequence,
  context: DetectionContext,
  workLimit: number,
) {
  const readings: TihaiReading[] = [];
  const readKeys = new Set<string>();
  let work = 0;
  /** The longest convincing reading that includes the stroke being searched. */
  let covering: TihaiReading | undefined;

  const isFinished = () =>
    work >= workLimit || (covering !== undefined && coversAllStrokes(sequence, covering));

  function addReading(reading: TihaiReading): void {
    work += READING_WORK + (reading.sharedCount * reading.repeatCount) / STROKES_PER_WORK_UNIT;
    readings.push(reading);
    if (canCover(reading) && reading.sharedCount > (covering?.sharedCount ?? 0)) covering = reading;
  }

  function addAlignment(alignment: Alignment): void {
    const { firstIndices, lastIndices, slipCost, blocks } = alignment;
    work += ALIGNMENT_WORK + countSharedStrokes(blocks) / STROKES_PER_WORK_UNIT;
    if (!isWorthReading(alignment)) return;
    const key = [...firstIndices, ...lastIndices, slipCost, alignment.sequence.shift].join();
    if (readKeys.has(key)) return;
    readKeys.add(key);
    const reading = readAlignment(alignment, context);
    if (reading) addReading(reading);
  }

  return {
    readings,
    isFinished,
    addReading,
    addWork(amount: number): void {
      work += amount;
    },
    addSeeds(seeds: readonly Seed[], alignSeed: (seed: Seed) => readonly Alignment[]): void {
      for (const seed of seeds) {
        if (isFinished()) return;
        if (!covering || !isOutmatched(seed, covering)) alignSeed(seed).forEach(addAlignment);
      }
    },
    /** Moves on to the stroke at `index`. Returns false inside the first two repeats of a tihai. */
    advanceTo(index: number): boolean {
      if (covering && index <= covering.phrases[0].firstIndex) covering = undefined;
      return !covering || index >= covering.phrases[2].firstIndex - 1;
    },
    getWork: () => work,
    isComplete: () => work < workLimit || covering?.phrases[0].firstIndex === 0,
  };
}

export type Collector = ReturnType<typeof createCollector>;
