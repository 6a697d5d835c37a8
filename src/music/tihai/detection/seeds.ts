// A seed is three strokes that could be the same stroke of three repeats.
import { getItemAt } from '../../../utils/arrays';
import { TAAR_SA_PITCH } from '../../units';
import {
  countMatches,
  countPairMatches,
  listOtherRepeats,
  measureInterval,
  REPEAT_INDICES,
  type StrokeSequence,
  type Triple,
} from './sequence';

export interface Seed {
  readonly sequence: StrokeSequence;
  readonly indices: Triple<number>;
}

const MAX_MOVING_PERIOD_COUNT = 64;
const MAX_STEP_COUNT = 4;
const SAMPLED_STROKE_COUNT = 24;
const MAX_SEED_COUNT = 2048;
const MAX_PERIOD_RATIO = 3;
const REPEAT_PAIRS = REPEAT_INDICES.map(listOtherRepeats);

/** For each index, the nearest earlier index with the same key, or -1. */
export function linkOccurrences(keys: readonly number[]): number[] {
  const latestIndices = new Map<number, number>();
  return keys.map((key, index) => {
    const previousIndex = latestIndices.get(key) ?? -1;
    latestIndices.set(key, index);
    return previousIndex;
  });
}

/** Two earlier occurrences of the stroke at `third`, equally many strokes apart within `tolerance`. */
export function listIdenticalSeeds(
  sequence: StrokeSequence,
  previousIndices: readonly number[],
  third: number,
  tolerance: number,
): Seed[] {
  const seeds: Seed[] = [];
  let latestFirst = third;
  let second = getItemAt(previousIndices, third);
  for (
    ;
    second >= 0 && latestFirst >= 0 && seeds.length < MAX_SEED_COUNT;
    second = previousIndices[second] ?? -1
  ) {
    const evenFirst = 2 * second - third;
    const maxFirst = Math.min(second - 1, evenFirst + tolerance);
    const minFirst = Math.max(0, evenFirst - tolerance);
    while (latestFirst >= 0 && latestFirst > maxFirst) {
      latestFirst = previousIndices[latestFirst] ?? -1;
    }
    for (let first = latestFirst; first >= minFirst; first = previousIndices[first] ?? -1) {
      seeds.push({ sequence, indices: [first, second, third] });
    }
  }
  return seeds;
}

export function isAllowedShift({ valueKind }: StrokeSequence, shift: number): boolean {
  const distance = Math.abs(shift);
  return valueKind === 'pitch'
    ? distance === TAAR_SA_PITCH
    : distance > 0 && distance <= MAX_STEP_COUNT;
}

/** Two earlier swaras from which equal moves lead to the one at `third`. */
export function listMovingSeeds(sequence: StrokeSequence, third: number): Seed[] {
  const { values } = sequence;
  const seeds: Seed[] = [];
  const minSecond = Math.max(third - MAX_MOVING_PERIOD_COUNT, (third - 1) / 2);
  for (let second = third - 1; second >= minSecond; second--) {
    const shift = (values[third] ?? NaN) - (values[second] ?? NaN);
    if (!isAllowedShift(sequence, shift)) continue;
    const evenFirst = 2 * second - third;
    for (let first = evenFirst - 1; first <= evenFirst + 1 && first < second; first++) {
      if ((values[second] ?? NaN) - (values[first] ?? NaN) !== shift) continue;
      seeds.push({ sequence: { ...sequence, shift }, indices: [first, second, third] });
    }
  }
  return seeds;
}

/** The longer of a seed's two periods divided by the shorter. */
export function getPeriodRatio({ sequence, indices }: Seed): number {
  const ratio =
    measureInterval(sequence, indices[0], indices[1]) /
    measureInterval(sequence, indices[1], indices[2]);
  return Math.max(ratio, 1 / ratio);
}

/** A played gap has no more strokes than its phrase, so repeats that agree share half a period. */
export function sharesHalfPeriod({ sequence, indices }: Seed): boolean {
  const requiredCount =
    Math.min(SAMPLED_STROKE_COUNT, Math.ceil((indices[2] - indices[1]) / 2)) - 1;
  return countMatches(sequence, indices, -1, requiredCount) === requiredCount;
}

/**
 * One slip leaves two repeats alike. Returns the share of the shorter period, or of a long sample
 * of it, over which the best pair agrees around the seed; 0 if the periods are too unequal.
 */
export function measurePairShare(seed: Seed): number {
  const { sequence, indices } = seed;
  const periodCount = Math.min(indices[1] - indices[0], indices[2] - indices[1]);
  const surplusCount = indices[2] - indices[0] - 2 * periodCount;
  // A dropped compound bol takes more strokes from a short phrase than a dropped swara does.
  const allowance = sequence.strokes[indices[2]]?.unit.kind === 'bol' ? 2 : 1;
  if (surplusCount > periodCount + allowance || getPeriodRatio(seed) > MAX_PERIOD_RATIO) return 0;
  const limit = Math.min(SAMPLED_STROKE_COUNT, periodCount) - 1;
  let bestCount = 0;
  for (const pair of REPEAT_PAIRS) {
    const earlierCount = countPairMatches(sequence, indices, pair, -1, limit);
    const laterCount = countPairMatches(sequence, indices, pair, 1, limit - earlierCount);
    bestCount = Math.max(bestCount, earlierCount + laterCount);
    if (bestCount === limit) break;
  }
  return (bestCount + 1) / (limit + 1);
}
