import { getItemAt } from '../../../utils/arrays';
import type { Stroke } from '../../model';
import type { DetectionContext } from './context';
import { detectTihais } from './detect';
import { findExactRepeats } from './inner';
import { doReadingsOverlap, doRepeatsAgree, getEndIndex, type TihaiReading } from './reading';
import { createSequence } from './sequence';

/**
 * A tihai that begins in the first `ownCount` of `strokes` and ends in the rest, which belong to the
 * next part. Its repeats must be identical and longer than those of any of `ownReadings` it overlaps.
 */
export function findRunOn(
  strokes: readonly Stroke[],
  ownCount: number,
  ownReadings: readonly TihaiReading[],
  context: DetectionContext,
): TihaiReading | null {
  const sequence = createSequence(strokes);
  const landsAt = (index: number) => context.aimTicks.has(sequence.ticks[index] ?? NaN);
  const lastOwn = ownReadings.at(-1);
  // This test is linear, and spares a second search of nearly every part.
  const lastIndex = strokes.findLastIndex((_, index) => {
    if (index < ownCount || !(landsAt(index) || index === strokes.length - 1)) return false;
    const repeats = findExactRepeats(sequence, index);
    if (!repeats || repeats.firstIndex >= ownCount) return false;
    const overlapsOwn =
      lastOwn && lastOwn.lastStroke.tick > getItemAt(strokes, repeats.firstIndex).tick;
    return !overlapsOwn || repeats.strokeCount > lastOwn.sharedCount;
  });
  if (lastIndex < 0) return null;
  const reading = detectTihais(strokes.slice(0, lastIndex + 1), [], context).readings.at(-1);
  if (!reading || !doRepeatsAgree(reading) || reading.repeatCount > 3) return null;
  const [first, , third] = reading.phrases;
  const outweighs = (own: TihaiReading) =>
    reading.sharedCount > own.sharedCount &&
    (landsAt(lastIndex) || own.phrases[1].startTick === reading.phrases[1].startTick);
  const isRunOn =
    first.firstIndex < ownCount &&
    getEndIndex(third) > ownCount &&
    ownReadings.filter((own) => doReadingsOverlap(own, reading)).every(outweighs);
  return isRunOn ? reading : null;
}
