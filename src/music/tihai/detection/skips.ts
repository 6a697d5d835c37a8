// Where three repeats stop agreeing: the ways to step over the difference so that they agree again.
import {
  countPairMatches,
  getValue,
  listOtherRepeats,
  mapRepeats,
  measureInterval,
  REPEAT_INDICES,
  type Direction,
  type RepeatIndex,
  type StrokeSequence,
  type Triple,
} from './sequence';

/** The most strokes that one slip can involve: a whole matra in the finest division. */
export const MAX_SLIP_STROKE_COUNT = 8;

const COMPOUND_STROKE_COUNT = 4;

interface Skip {
  /** How many strokes each repeat steps over. */
  readonly counts: Triple<number>;
  readonly cost: number;
  readonly keepsTime: boolean;
}

/** What a slip takes from the evidence for a tihai, where a stroke shared by all repeats adds 2. */
export function getSlipCost(
  expectedCount: number,
  actualCount: number,
  keepsTime: boolean,
): number {
  const countDifference = Math.abs(expectedCount - actualCount);
  const replacementCost = Math.max(1, Math.min(expectedCount, actualCount));
  if (keepsTime && expectedCount === 0) return actualCount + 1;
  const isDropped = actualCount < expectedCount;
  const isOneUnit = keepsTime || (isDropped && countDifference <= COMPOUND_STROKE_COUNT);
  if (isOneUnit) return replacementCost + (countDifference > 1 ? 1 : 0);
  // Dropped strokes are still shared by two repeats, so they cost less than added ones.
  return replacementCost + Math.floor(countDifference / 2) + (isDropped ? 0 : 1);
}

function doValuesAgree(sequence: StrokeSequence, indices: Triple<number>): boolean {
  const value = getValue(sequence, 0, indices[0]);
  return value === getValue(sequence, 1, indices[1]) && value === getValue(sequence, 2, indices[2]);
}

/** Wrong or silent strokes: the next agreement is equally far from `edges` in every repeat. */
function findTimeKeepingSkip(
  sequence: StrokeSequence,
  edges: Triple<number>,
  direction: Direction,
): Skip[] {
  const counts: [number, number, number] = [0, 0, 0];
  const getIndex = (index: RepeatIndex) => edges[index] + direction * (counts[index] + 1);
  const getDistance = (index: RepeatIndex) =>
    measureInterval(sequence, edges[index], getIndex(index));
  const distances: [number, number, number] = [getDistance(0), getDistance(1), getDistance(2)];
  for (;;) {
    const isSimultaneous = distances[0] === distances[1] && distances[1] === distances[2];
    if (isSimultaneous && doValuesAgree(sequence, mapRepeats(getIndex))) {
      return [
        {
          counts,
          cost: getSlipCost(Math.max(...counts), Math.min(...counts), true),
          keepsTime: true,
        },
      ];
    }
    const nearerIndex = distances[0] <= distances[1] ? 0 : 1;
    const nearestIndex = distances[nearerIndex] <= distances[2] ? nearerIndex : 2;
    if (++counts[nearestIndex] > MAX_SLIP_STROKE_COUNT) return [];
    distances[nearestIndex] = getDistance(nearestIndex);
  }
}

/** The repeat at `oddIndex` drops strokes, adds strokes or changes a hold, and the other two agree. */
function listTimeChangingSkips(
  sequence: StrokeSequence,
  edges: Triple<number>,
  direction: Direction,
  oddIndex: RepeatIndex,
): Skip[] {
  const pair = listOtherRepeats(oddIndex);
  const pairCount = countPairMatches(sequence, edges, pair, direction, MAX_SLIP_STROKE_COUNT + 1);
  if (pairCount === 0) return [];
  const skips: Skip[] = [];
  const getValueAfter = (index: RepeatIndex, count: number) =>
    getValue(sequence, index, edges[index] + direction * (count + 1));

  function addSkip(expectedCount: number, actualCount: number): void {
    if (getValueAfter(pair[0], expectedCount) !== getValueAfter(oddIndex, actualCount)) return;
    skips.push({
      counts: mapRepeats((index) => (index === oddIndex ? actualCount : expectedCount)),
      cost: getSlipCost(expectedCount, actualCount, false),
      keepsTime: false,
    });
  }

  for (let count = 0; count < pairCount; count++) addSkip(count, 0);
  for (let count = 1; count <= MAX_SLIP_STROKE_COUNT; count++) addSkip(0, count);
  return skips;
}

/** Each skip ends on a stroke that the repeats share, within their `freeCounts` strokes. */
export function listSkips(
  sequence: StrokeSequence,
  edges: Triple<number>,
  direction: Direction,
  freeCounts: Triple<number>,
): Skip[] {
  return [
    ...findTimeKeepingSkip(sequence, edges, direction),
    ...REPEAT_INDICES.flatMap((index) => listTimeChangingSkips(sequence, edges, direction, index)),
  ].filter(({ counts }) => REPEAT_INDICES.every((index) => counts[index] < freeCounts[index]));
}
