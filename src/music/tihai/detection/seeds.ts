// A seed is three strokes that could be the same stroke of three repeats.
import { getItemAt } from '../../../utils/arrays';
import { TAAR_SA_PITCH } from '../../units';
import {
  countPairMatches,
  listOtherRepeats,
  measureInterval,
  REPEAT_INDICES,
  type StrokeSequence,
  type Triple,
} from './sequence';
import { MAX_SLIP_STROKE_COUNT } from './skips';

export interface Seed {
  readonly sequence: StrokeSequence;
  readonly indices: Triple<number>;
}

const MAX_MOVING_PERIOD_COUNT = 64;
const MAX_STEP_COUNT = 4;
const CONVINCING_RUN_COUNT = 6;
const MAX_PERIOD_RATIO = 2.5;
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

/** Two earlier occurrences of the stroke at `third`, about equally many strokes apart. */
export function listIdenticalSeeds(
  sequence: StrokeSequence,
  previousIndices: readonly number[],
  third: number,
): Seed[] {
  const seeds: Seed[] = [];
  let latestFirst = third;
  let second = getItemAt(previousIndices, third);
  for (; second >= 0 && latestFirst >= 0; second = previousIndices[second] ?? -1) {
    const evenFirst = 2 * second - third;
    const maxFirst = Math.min(second - 1, evenFirst + MAX_SLIP_STROKE_COUNT);
    const minFirst = Math.max(0, evenFirst - MAX_SLIP_STROKE_COUNT);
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
  for (let second = third - 2; second >= minSecond; second--) {
    const shift = (values[third] ?? NaN) - (values[second] ?? NaN);
    if (!isAllowedShift(sequence, shift)) continue;
    const evenFirst = 2 * second - third;
    for (let first = evenFirst - 1; first <= evenFirst + 1; first++) {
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

/**
 * One slip leaves two repeats alike. So around the seed, some pair must agree over a long run, or
 * over `minShare` of the shorter period.
 */
export function isPromisingSeed(seed: Seed, minShare: number): boolean {
  const { sequence, indices } = seed;
  const periodCount = Math.min(indices[1] - indices[0], indices[2] - indices[1]);
  const unevenCount = indices[2] - indices[0] - 2 * periodCount;
  if (unevenCount > periodCount) return false;
  const requiredCount = Math.min(CONVINCING_RUN_COUNT, Math.ceil(periodCount * minShare)) - 1;
  for (const pair of REPEAT_PAIRS) {
    const matchCount =
      countPairMatches(sequence, indices, pair, -1, requiredCount) +
      countPairMatches(sequence, indices, pair, 1, requiredCount);
    if (matchCount >= requiredCount) return getPeriodRatio(seed) <= MAX_PERIOD_RATIO;
  }
  return false;
}
