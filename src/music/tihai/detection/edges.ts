// A slip in a phrase's first or last stroke has no shared stroke beyond it, so the alignment stops
// short. These rules decide whether the strokes next to it are phrase, gap, lead-in or what follows.
import { getItemAt } from '../../../utils/arrays';
import { countFreeStrokes, getEdges, type Alignment, type Block } from './alignment';
import type { DetectionContext } from './context';
import { isDha } from './landingStroke';
import {
  countPairMatches,
  listOtherRepeats,
  mapRepeats,
  measureInterval,
  type Direction,
  type RepeatIndex,
  type StrokeSequence,
  type Triple,
} from './sequence';
import { MAX_SLIP_STROKE_COUNT } from './skips';

/** One end of the three repeats. Two of them face a gap there, and the outer one faces outwards. */
interface Boundary {
  readonly sequence: StrokeSequence;
  readonly direction: Direction;
  readonly edges: Triple<number>;
  readonly freeCounts: Triple<number>;
  readonly outerIndex: RepeatIndex;
  readonly hasOtherSlip: boolean;
  /** Whether the third repeat's last stroke would be on the aim if it moved by `shiftTicks`. */
  readonly landsAfter: (shiftTicks: number) => boolean;
}

/** The strokes that both gaps have next to a boundary. */
interface PlayedGap {
  readonly strokeCount: number;
  /** From the boundary to the nearest of them. */
  readonly distance: number;
  /** Positive when they are nearer to this boundary than to the phrase across the gap. */
  readonly attachment: number;
  readonly isSwara: boolean;
  /** Whether the outer repeat has a stroke at `distance` too. */
  readonly hasOuterStroke: boolean;
}

/** The time from a repeat's edge to its `count`th free stroke; NaN if it has fewer. */
function measureReach(boundary: Boundary, repeatIndex: RepeatIndex, count: number): number {
  const { sequence, edges, direction, freeCounts } = boundary;
  if (count > freeCounts[repeatIndex]) return NaN;
  return measureInterval(sequence, edges[repeatIndex], edges[repeatIndex] + direction * count);
}

function countStrokesWithin(boundary: Boundary, distance: number): Triple<number> {
  return mapRepeats((repeatIndex) => {
    let count = 0;
    while (measureReach(boundary, repeatIndex, count + 1) <= distance) count++;
    return count;
  });
}

/** Strokes that the outer repeat shares with another cannot be a gap. */
function findMajorityStrokes(boundary: Boundary): Triple<number> | null {
  const { sequence, edges, direction, freeCounts, outerIndex } = boundary;
  for (const innerIndex of listOtherRepeats(outerIndex)) {
    const limit = Math.min(freeCounts[outerIndex], freeCounts[innerIndex], MAX_SLIP_STROKE_COUNT);
    const count = countPairMatches(sequence, edges, [outerIndex, innerIndex], direction, limit);
    if (count > 0) return countStrokesWithin(boundary, measureReach(boundary, outerIndex, count));
  }
  return null;
}

function findPlayedGap(boundary: Boundary): PlayedGap | null {
  const { sequence, edges, direction, freeCounts, outerIndex } = boundary;
  const [left, right] = listOtherRepeats(outerIndex);
  const distance = measureReach(boundary, left, 1);
  if (distance !== measureReach(boundary, right, 1)) return null;
  const farIndex = edges[left] + direction * freeCounts[left];
  return {
    strokeCount: Math.max(freeCounts[left], freeCounts[right]),
    distance,
    attachment: measureInterval(sequence, farIndex, farIndex + direction) - distance,
    isSwara: sequence.strokes[edges[left] + direction]?.unit.kind === 'swara',
    hasOuterStroke: measureReach(boundary, outerIndex, 1) === distance,
  };
}

/** The third repeat ends on another stroke, or stops before the others do. */
function findEndingSlip(boundary: Boundary, gap: PlayedGap): Triple<number> | null {
  const { sequence, edges, freeCounts, landsAfter } = boundary;
  const isAttached = gap.attachment > 0;
  if (gap.hasOuterStroke) {
    const isFinalStroke = freeCounts[2] === 1;
    const isPhraseEnding = landsAfter(0)
      ? isAttached && isFinalStroke
      : landsAfter(gap.distance) || isFinalStroke || isAttached;
    return isPhraseEnding ? [1, 1, 1] : null;
  }
  if (freeCounts[2] > 0) return null;
  const isSingle = gap.strokeCount === 1;
  // Bols in the gap are common after Dha, and so is one bol after a phrase that leads up to it.
  const isUnfinished = gap.isSwara
    ? isAttached || (isSingle && gap.attachment === 0 && landsAfter(gap.distance))
    : isAttached && (!isSingle || landsAfter(0)) && !isDha(getItemAt(sequence.strokes, edges[2]));
  return isUnfinished ? freeCounts : null;
}

/** The first repeat begins on another stroke, or lacks its first. */
function findOpeningSlip(boundary: Boundary, gap: PlayedGap): Triple<number> | null {
  const leadInCount = boundary.freeCounts[0];
  if (leadInCount > 0 && leadInCount <= MAX_SLIP_STROKE_COUNT / 2) {
    // One stroke in place of another, with nothing before it, is not a lead-in.
    const distance = measureReach(boundary, 0, leadInCount);
    const counts = countStrokesWithin(boundary, distance);
    if (measureReach(boundary, 1, counts[1]) === distance && counts.includes(1)) return counts;
  }
  if (gap.strokeCount > 1 || gap.attachment < 0) return null;
  const isAttached = gap.attachment > 0;
  const isDropped =
    boundary.landsAfter(gap.distance) &&
    (gap.isSwara || (isAttached && (leadInCount === 0 || gap.hasOuterStroke)));
  if (isDropped) return [0, 1, 1];
  if (gap.hasOuterStroke) return gap.isSwara || isAttached ? [1, 1, 1] : null;
  return gap.isSwara && isAttached ? [0, 1, 1] : null;
}

/** The repeat with one more stroke in its gap, which makes that gap the longer. */
function findLengthenedRepeat(boundary: Boundary): RepeatIndex | null {
  const { sequence, edges, direction, freeCounts, outerIndex } = boundary;
  const measureGap = (index: RepeatIndex) =>
    measureInterval(sequence, edges[index], edges[index] + direction * (freeCounts[index] + 1));
  const [left, right] = listOtherRepeats(outerIndex);
  const [longer, shorter] = measureGap(left) > measureGap(right) ? [left, right] : [right, left];
  const fillsExcess = measureReach(boundary, longer, 1) <= measureGap(longer) - measureGap(shorter);
  return freeCounts[longer] === freeCounts[shorter] + 1 && fillsExcess ? longer : null;
}

/** Whether one stroke adjoins the outer repeat at its pulse, after a pause or as the last of all. */
function hasLoneOuterStroke(boundary: Boundary): boolean {
  const { sequence, edges, direction, freeCounts, outerIndex } = boundary;
  const pulseTicks = measureInterval(sequence, edges[outerIndex], edges[outerIndex] - direction);
  const followsPause = direction < 0 && measureReach(boundary, outerIndex, 2) > 2 * pulseTicks;
  const isLone = freeCounts[outerIndex] === 1 || followsPause;
  return isLone && measureReach(boundary, outerIndex, 1) <= pulseTicks;
}

/** The next stroke of the repeat at `repeatIndex`, if it is that repeat's edge stroke again. */
function findDoubledStroke(
  { sequence, edges, direction }: Boundary,
  repeatIndex: RepeatIndex | null,
): Triple<number> | null {
  if (repeatIndex === null) return null;
  const edgeIndex = edges[repeatIndex];
  if (sequence.values[edgeIndex] !== sequence.values[edgeIndex + direction]) return null;
  return mapRepeats((index) => (index === repeatIndex ? 1 : 0));
}

/** A doubled stroke without which the tihai would land. */
function findStrayStroke(boundary: Boundary): Triple<number> | null {
  const { direction, outerIndex, hasOtherSlip, landsAfter } = boundary;
  if (hasOtherSlip) return null;
  const repeatIndex =
    findLengthenedRepeat(boundary) ?? (hasLoneOuterStroke(boundary) ? outerIndex : null);
  if (repeatIndex === null) return null;
  const followsLanding = repeatIndex === 2 && direction > 0;
  const delayTicks = followsLanding ? 0 : measureReach(boundary, repeatIndex, 1);
  return landsAfter(-delayTicks) ? findDoubledStroke(boundary, repeatIndex) : null;
}

function findMinoritySlip(boundary: Boundary): Triple<number> | null {
  const gap = findPlayedGap(boundary);
  const findOuterSlip = boundary.direction < 0 ? findOpeningSlip : findEndingSlip;
  return (
    findDoubledStroke(boundary, findLengthenedRepeat(boundary)) ??
    (gap && findOuterSlip(boundary, gap))
  );
}

/** The first and last stroke of each repeat, including those that differ. */
export function findPhraseExtent(alignment: Alignment, { aimTicks }: DetectionContext): Block {
  const { sequence } = alignment;
  let extent: Block = alignment;
  // Both ends compete for the strokes in the gaps, so the surer rule goes first at both.
  for (const findCounts of [findStrayStroke, findMajorityStrokes, findMinoritySlip]) {
    for (const direction of [1, -1] as const) {
      const edges = getEdges(extent, direction);
      if (edges !== getEdges(alignment, direction)) continue;
      const { firstIndices, lastIndices } = extent;
      const counts = findCounts({
        sequence,
        direction,
        edges,
        freeCounts: countFreeStrokes(sequence, extent, direction),
        outerIndex: direction < 0 ? 0 : 2,
        hasOtherSlip: extent !== alignment || alignment.blocks.length > 1,
        landsAfter: (shiftTicks) =>
          aimTicks.has((sequence.ticks[lastIndices[2]] ?? NaN) + shiftTicks),
      });
      if (!counts) continue;
      const moved = mapRepeats((index) => edges[index] + direction * counts[index]);
      extent =
        direction < 0 ? { firstIndices: moved, lastIndices } : { firstIndices, lastIndices: moved };
    }
  }
  return extent;
}
