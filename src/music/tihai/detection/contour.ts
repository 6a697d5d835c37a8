// A melodic tihai may move by unequal steps, and keep only its rhythm and its rises and falls.
import { getItemAt, haveSameItems } from '../../../utils/arrays';
import type { DetectionContext } from './context';
import type { TihaiReading } from './reading';
import { applyShape } from './saved';
import { getValue, measureInterval, type StrokeSequence } from './sequence';

const MIN_CONTOUR_STROKE_COUNT = 4;
const MAX_CONTOUR_STROKE_COUNT = 16;

/** The time and the direction from each stroke of a phrase to the next. */
function readContour(sequence: StrokeSequence, firstIndex: number, strokeCount: number) {
  const indices = Array.from({ length: strokeCount - 1 }, (_, offset) => firstIndex + offset);
  return {
    intervals: indices.map((index) => measureInterval(sequence, index, index + 1)),
    directions: indices.map((index) =>
      Math.sign(getValue(sequence, 0, index + 1) - getValue(sequence, 0, index)),
    ),
  };
}

/** How many phrases of `strokeCount` end the strokes, with one contour and equal pauses between. */
function countClosingPhrases(sequence: StrokeSequence, strokeCount: number): number {
  let firstIndex = sequence.strokes.length - strokeCount;
  const pauseTicks = measureInterval(sequence, firstIndex - 1, firstIndex);
  const { intervals, directions } = readContour(sequence, firstIndex, strokeCount);
  if (intervals.some((interval) => interval >= pauseTicks)) return 1;
  let phraseCount = 1;
  while (measureInterval(sequence, firstIndex - 1, firstIndex) === pauseTicks) {
    firstIndex -= strokeCount;
    const earlier = readContour(sequence, firstIndex, strokeCount);
    if (!haveSameItems(earlier.intervals, intervals)) break;
    if (!haveSameItems(earlier.directions, directions)) break;
    phraseCount++;
  }
  return phraseCount;
}

/** Three such phrases that close the strokes. They are common, so they count only if they land. */
export function findContourRepeats(
  sequence: StrokeSequence,
  degreeSequences: readonly StrokeSequence[],
  context: DetectionContext,
): TihaiReading | null {
  const { strokes } = sequence;
  const lastStroke = strokes.at(-1);
  if (context.isSurmalika || lastStroke?.unit.kind !== 'swara') return null;
  if (![lastStroke.tick, lastStroke.endTick].some((tick) => context.aimTicks.has(tick))) {
    return null;
  }

  const maxCount = Math.min(MAX_CONTOUR_STROKE_COUNT, strokes.length / 3);
  for (let strokeCount = MIN_CONTOUR_STROKE_COUNT; strokeCount <= maxCount; strokeCount++) {
    if (countClosingPhrases(sequence, strokeCount) !== 3) continue;
    const startTick = getItemAt(strokes, -3 * strokeCount).tick;
    const thirdTick = getItemAt(strokes, -strokeCount).tick;
    const periodTicks = (thirdTick - startTick) / 2;
    const phraseTicks = lastStroke.endTick - thirdTick;
    if (phraseTicks > periodTicks) return null;
    return applyShape(
      sequence,
      degreeSequences,
      { source: 'automatic', startTick, phraseTicks, gapTicks: periodTicks - phraseTicks },
      context,
    );
  }
  return null;
}
