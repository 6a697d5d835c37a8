import { getItemAt } from '../../../utils/arrays';
import type { Stroke } from '../../model';
import type { DetectionContext } from './context';
import { detectTihais } from './detect';
import { findExactRepeats } from './inner';
import { doReadingsOverlap, doRepeatsAgree, getEndIndex, type TihaiReading } from './reading';
import { countMatches, createSequence, mapRepeats, type StrokeSequence } from './sequence';

/** How many strokes the third phrase lacks at its end. */
function countUnplayedStrokes({ phrases, slips }: TihaiReading): number {
  const slip = slips.find(({ actual }) => actual.startTick === phrases[2].endTick);
  return slip?.expected.strokes.length ?? 0;
}

/** Where a run-on could end, or -1. This test is linear, and spares most parts a second search. */
function findRunOnEnd(
  sequence: StrokeSequence,
  ownCount: number,
  lastOwn: TihaiReading | undefined,
  { aimTicks }: DetectionContext,
): number {
  const { strokes } = sequence;
  // Repeats that move are not exact, so only their unfinished reading shows where they end.
  const unplayedCount = lastOwn?.variation ? countUnplayedStrokes(lastOwn) : 0;
  if (unplayedCount > 0) return ownCount + unplayedCount - 1;
  return strokes.findLastIndex(({ tick }, index) => {
    if (index < ownCount || !(aimTicks.has(tick) || index === strokes.length - 1)) return false;
    const repeats = findExactRepeats(sequence, index);
    if (!repeats || repeats.firstIndex >= ownCount) return false;
    const overlapsOwn =
      lastOwn && lastOwn.lastStroke.tick > getItemAt(strokes, repeats.firstIndex).tick;
    return !overlapsOwn || repeats.strokeCount > lastOwn.sharedCount;
  });
}

/** A part often ends on the same strokes as the phrase of the next part's own tihai. */
function belongsToNextPart(
  sequence: StrokeSequence,
  ownCount: number,
  { phrases }: TihaiReading,
  lands: boolean,
): boolean {
  if (!lands) return getEndIndex(phrases[0]) > ownCount;
  const borrowedCount = ownCount - phrases[0].firstIndex;
  const lastIndices = mapRepeats((repeatIndex) => getEndIndex(phrases[repeatIndex]) - 1);
  return countMatches(sequence, lastIndices, 1, borrowedCount) === borrowedCount;
}

/**
 * A tihai that begins in the first `ownCount` of `strokes` and ends in the rest, which belong to the
 * next part. Its repeats must agree, and be longer than those of any of `ownReadings` it overlaps.
 */
export function findRunOn(
  strokes: readonly Stroke[],
  ownCount: number,
  ownReadings: readonly TihaiReading[],
  context: DetectionContext,
): TihaiReading | null {
  const sequence = createSequence(strokes);
  const lastIndex = findRunOnEnd(sequence, ownCount, ownReadings.at(-1), context);
  if (lastIndex < 0) return null;
  const reading = detectTihais(strokes.slice(0, lastIndex + 1), [], context).readings.at(-1);
  if (!reading || !doRepeatsAgree(reading) || reading.repeatCount > 3) return null;
  const [first, second, third] = reading.phrases;
  const lands = context.aimTicks.has(reading.lastStroke.tick);
  const outweighs = (own: TihaiReading) =>
    reading.sharedCount > own.sharedCount &&
    (lands || own.phrases[1].startTick === second.startTick);
  const isRunOn =
    first.firstIndex < ownCount &&
    getEndIndex(third) > ownCount &&
    !belongsToNextPart(sequence, ownCount, reading, lands) &&
    ownReadings.filter((own) => doReadingsOverlap(own, reading)).every(outweighs);
  return isRunOn ? reading : null;
}
