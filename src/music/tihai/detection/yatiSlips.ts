// A gopuchha or srotovaha with one slip in the ending that its phrases share. Neither the lengths
// nor the strokes then agree, so it is read only where equal pauses mark the phrases out.
import type { Block } from './alignment';
import type { DetectionContext } from './context';
import { countFaults, getClosingStroke, type TihaiReading } from './reading';
import {
  countMatches,
  countPairMatches,
  mapRepeats,
  measureInterval,
  REPEAT_INDICES,
  type StrokeSequence,
  type Triple,
} from './sequence';
import { MAX_YATI_STROKE_COUNT, measureYati } from './yati';

/** The strokes that each repeat has at a wrong, a dropped or an added stroke. */
const SLIP_STROKE_COUNTS = REPEAT_INDICES.flatMap((slippedIndex) => [
  mapRepeats((index) => Number(index !== slippedIndex)),
  mapRepeats((index) => Number(index === slippedIndex)),
]).concat([[1, 1, 1]]);

/** The last strokes of three closing phrases, wherever two equal pauses outlast all that follow. */
function listPhraseEnds(sequence: StrokeSequence): Triple<number>[] {
  const lastIndex = sequence.strokes.length - 1;
  const minIndex = Math.max(0, lastIndex - 2 * MAX_YATI_STROKE_COUNT);
  const phraseEnds: Triple<number>[] = [];
  let longestTicks = 0;
  let pauseIndex: number | null = null;
  for (let index = lastIndex - 1; index >= minIndex; index--) {
    const ticks = measureInterval(sequence, index, index + 1);
    if (ticks < longestTicks) continue;
    if (ticks === longestTicks && pauseIndex !== null) {
      phraseEnds.push([index, pauseIndex, lastIndex]);
    }
    pauseIndex = ticks > longestTicks ? index : null;
    longestTicks = ticks;
  }
  return phraseEnds;
}

/** The strokes up to `lastIndices` that all three phrases share; null if they differ there. */
function findSharedBlock(
  sequence: StrokeSequence,
  lastIndices: Triple<number>,
  phraseEnds: Triple<number>,
): Block | null {
  const { values } = sequence;
  const earlierCount = Math.min(
    lastIndices[0],
    lastIndices[1] - phraseEnds[0] - 1,
    lastIndices[2] - phraseEnds[1] - 1,
  );
  if (earlierCount < 0 || lastIndices.some((index) => values[index] !== values[lastIndices[0]])) {
    return null;
  }
  const matchCount = countMatches(sequence, lastIndices, -1, earlierCount);
  return { firstIndices: mapRepeats((index) => lastIndices[index] - matchCount), lastIndices };
}

/** Where the phrases begin, if the openings before `sharedStarts` shrink or grow evenly. */
function findPhraseStarts(
  sequence: StrokeSequence,
  sharedStarts: Triple<number>,
  phraseEnds: Triple<number>,
): Triple<number> | null {
  const middleCount = sharedStarts[1] - phraseEnds[0] - 1;
  const longIndex = sharedStarts[2] === phraseEnds[1] + 1 ? 0 : 2;
  const firstIndex = sharedStarts[0] - (longIndex === 0 ? 2 * middleCount : 0);
  const starts = [firstIndex, phraseEnds[0] + 1, phraseEnds[1] + 1] as const;
  const openingTicks = mapRepeats((index) =>
    measureInterval(sequence, starts[index], sharedStarts[index]),
  );
  const isYati =
    middleCount > 0 &&
    openingTicks[longIndex] === 2 * openingTicks[1] &&
    countPairMatches(sequence, sharedStarts, [longIndex, 1], -1, middleCount) === middleCount;
  return isYati ? starts : null;
}

function readSlippedYati(
  sequence: StrokeSequence,
  phraseEnds: Triple<number>,
  slipCounts: Triple<number>,
  context: DetectionContext,
): TihaiReading | null {
  const after = findSharedBlock(sequence, phraseEnds, phraseEnds);
  const slipEnds = after ? mapRepeats((index) => after.firstIndices[index] - 1) : phraseEnds;
  const before = findSharedBlock(
    sequence,
    mapRepeats((index) => slipEnds[index] - slipCounts[index]),
    phraseEnds,
  );
  const firstIndices = before && findPhraseStarts(sequence, before.firstIndices, phraseEnds);
  if (!firstIndices) return null;
  const reading = measureYati(
    sequence,
    { firstIndices, lastIndices: phraseEnds },
    after ? [before, after] : [before],
    context,
    ({ actual, repeatIndex }) => actual.firstIndex > before.lastIndices[repeatIndex],
  );
  return reading?.slips.length === 1 ? reading : null;
}

/** A scale passage that moves by steps and drops a stroke also looks like a yati with a slip. */
function explainsAsWell(other: TihaiReading, yati: TihaiReading): boolean {
  return (
    getClosingStroke(other) === getClosingStroke(yati) &&
    countFaults(other) <= 1 &&
    other.sharedCount > yati.sharedCount
  );
}

/** Those that close the strokes, and that none of `otherReadings` explains as well. */
export function listSlippedYatis(
  sequence: StrokeSequence,
  otherReadings: readonly TihaiReading[],
  context: DetectionContext,
): TihaiReading[] {
  return listPhraseEnds(sequence)
    .flatMap((phraseEnds) =>
      SLIP_STROKE_COUNTS.flatMap(
        (slipCounts) => readSlippedYati(sequence, phraseEnds, slipCounts, context) ?? [],
      ),
    )
    .filter((yati) => !otherReadings.some((other) => explainsAsWell(other, yati)));
}
