import { TICKS_PER_MATRA, type Stroke } from '../../model';
import type { TihaiReading } from './reading';
import { countGapStrokes } from './segments';
import type { StrokeSequence } from './sequence';

function listIntervals(strokes: readonly Stroke[]): number[] {
  return strokes.slice(1).map(({ tick }, index) => tick - (strokes[index]?.tick ?? NaN));
}

/** Whether the first phrase's closing stroke is followed by a silence, or outlasts all its others. */
export function hasPause({ phrases, gapTicks }: TihaiReading): boolean {
  if (countGapStrokes(phrases)[0] > 0) return false;
  const { strokes } = phrases[0];
  const intervals = strokes.length > 1 ? listIntervals(strokes) : [TICKS_PER_MATRA];
  const linkTicks = phrases[1].startTick - (strokes.at(-1)?.tick ?? NaN);
  return gapTicks > 0 || intervals.every((interval) => interval < linkTicks);
}

/** One stroke at an even pulse, which can be cut into three anywhere. */
export function isTremolo(
  { strokes, values }: StrokeSequence,
  firstIndex: number,
  endIndex: number,
) {
  return (
    values.slice(firstIndex, endIndex).every((value) => value === values[firstIndex]) &&
    new Set(listIntervals(strokes.slice(firstIndex, endIndex))).size === 1
  );
}
