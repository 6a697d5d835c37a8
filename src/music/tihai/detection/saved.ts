// A saved start, P and G is only a claim about the notes, so each is compared with them again.
import { getItemAt } from '../../../utils/arrays';
import { addTicks, type PerformedRange, type SavedShape } from '../../model';
import { countSharedStrokes, type Block } from './alignment';
import type { DetectionContext } from './context';
import { findLandingStroke } from './landingStroke';
import {
  doReadingsOverlap,
  getClosingStroke,
  getEndIndex,
  type Segment,
  type TihaiReading,
} from './reading';
import { isAllowedShift } from './seeds';
import { comparePhrases, countGapStrokes, readPassage } from './segments';
import {
  countMatches,
  findStrokeIndex,
  getValue,
  mapRepeats,
  type StrokeSequence,
} from './sequence';

/** A saved shape, with the range of the notes that it covers. */
export type PlacedShape = SavedShape & PerformedRange;

type TihaiShape = Pick<TihaiReading, 'source' | 'phraseTicks' | 'gapTicks'> &
  Pick<PerformedRange, 'startTick'>;

/** The runs of strokes that are alike and equally far into each phrase. */
function listTimedBlocks(sequence: StrokeSequence, phrases: Segment): Block[] {
  const blocks: Block[] = [];
  for (let index = phrases[0].firstIndex; index < getEndIndex(phrases[0]); index++) {
    const offsetTicks = getItemAt(sequence.ticks, index) - phrases[0].startTick;
    const ticks = mapRepeats((repeatIndex) => phrases[repeatIndex].startTick + offsetTicks);
    const firstIndices = mapRepeats((repeatIndex) => findStrokeIndex(sequence, ticks[repeatIndex]));
    const isShared = firstIndices.every(
      (strokeIndex, repeatIndex) =>
        sequence.ticks[strokeIndex] === ticks[repeatIndex] &&
        getValue(sequence, repeatIndex, strokeIndex) === sequence.values[index],
    );
    if (!isShared) continue;
    const count = countMatches(sequence, firstIndices, 1, getEndIndex(phrases[0]) - index - 1);
    blocks.push({
      firstIndices,
      lastIndices: mapRepeats((repeatIndex) => firstIndices[repeatIndex] + count),
    });
    index += count;
  }
  return blocks;
}

/** Each of `sequences` with the moves that the phrases' first or last strokes suggest. */
function listMovedSequences(sequences: readonly StrokeSequence[], [first, second]: Segment) {
  return sequences.flatMap((sequence) => {
    const getShift = (from: number, to: number) =>
      getValue(sequence, 0, to) - getValue(sequence, 0, from);
    const shifts = new Set([
      getShift(first.firstIndex, second.firstIndex),
      getShift(getEndIndex(first) - 1, getEndIndex(second) - 1),
    ]);
    return [...shifts]
      .filter((shift) => isAllowedShift(sequence, shift))
      .map((shift) => ({ ...sequence, shift }));
  });
}

/** Reads the notes by `shape`. Returns null if that leaves a phrase with no stroke. */
export function applyShape(
  sequence: StrokeSequence,
  degreeSequences: readonly StrokeSequence[],
  { source, startTick, phraseTicks, gapTicks }: TihaiShape,
  context: DetectionContext,
): TihaiReading | null {
  const phrases = mapRepeats((repeatIndex) => {
    const phraseTick = addTicks(startTick, repeatIndex * (phraseTicks + gapTicks));
    return readPassage(sequence, {
      startTick: phraseTick,
      endTick: addTicks(phraseTick, phraseTicks),
    });
  });
  if (phrases.some(({ strokes }) => strokes.length === 0)) return null;
  const best = [sequence, ...listMovedSequences([sequence, ...degreeSequences], phrases)]
    .map((compared) => ({ compared, blocks: listTimedBlocks(compared, phrases) }))
    .reduce((left, right) =>
      countSharedStrokes(right.blocks) > countSharedStrokes(left.blocks) ? right : left,
    );
  return {
    ...comparePhrases(best.compared, phrases, best.blocks),
    source,
    phraseTicks,
    gapTicks,
    lastStroke: findLandingStroke(sequence, phrases, gapTicks, context),
  };
}

/** The builder's shape holds while it frames three whole, agreeing repeats. */
export function isBuilderReadingValid(sequence: StrokeSequence, reading: TihaiReading): boolean {
  const { phrases, slips } = reading;
  const lastIndices = mapRepeats((repeatIndex) => getEndIndex(phrases[repeatIndex]) - 1);
  const gapCount = Math.min(...countGapStrokes(phrases));
  return (
    slips.length === 0 &&
    phrases[0].strokes[0]?.tick === phrases[0].startTick &&
    countMatches(sequence, lastIndices, 1, gapCount) === 0
  );
}

/**
 * The user's shape cannot move the last stroke: that is the last of the notes it covers, or of a
 * `detected` tihai over the same notes. Returns null if the third phrase does not lead to it.
 */
export function verifyUserReading(
  sequence: StrokeSequence,
  reading: TihaiReading,
  shape: PlacedShape,
  detected: readonly TihaiReading[],
): TihaiReading | null {
  const lastCoveredStroke = sequence.strokes[findStrokeIndex(sequence, shape.endTick) - 1];
  const closingStroke = getClosingStroke(reading);
  if (!lastCoveredStroke || lastCoveredStroke.tick < closingStroke.tick) return null;
  const lastStroke = detected
    .filter((other) => doReadingsOverlap(other, reading))
    .map((other) => other.lastStroke)
    .reduce((left, right) => (right.tick > left.tick ? right : left), lastCoveredStroke);
  if (lastStroke === closingStroke) {
    // A landing stroke keyed after the shape was saved is outside the notes that it covers.
    const isFinalStroke = reading.lastStroke === sequence.strokes.at(-1);
    return isFinalStroke ? reading : { ...reading, lastStroke };
  }
  const isAddedLanding =
    lastStroke === sequence.strokes[getEndIndex(reading.phrases[2])] &&
    lastStroke.tick <= reading.phrases[2].endTick + reading.gapTicks;
  return isAddedLanding ? { ...reading, lastStroke } : null;
}
