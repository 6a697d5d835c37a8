import { getItemAt } from '../../../utils/arrays';
import type { Stroke, Ticks } from '../../model';
import { isTremolo } from './rhythm';
import type { Passage } from './reading';
import {
  countMatches,
  createSequence,
  measureInterval,
  type StrokeSequence,
  type Triple,
} from './sequence';

/** The tihai that ends each phrase of a chakradar. */
export interface InnerTihai {
  /** From the start of the outer phrase. */
  readonly offsetTicks: Ticks;
  readonly phraseTicks: Ticks;
  readonly gapTicks: Ticks;
  /** The strokes of its third phrase. */
  readonly strokes: readonly Stroke[];
}

/** The longest three identical repeats, of two strokes or more, that end at `lastIndex`. */
export function findExactRepeats(sequence: StrokeSequence, lastIndex: number) {
  const { values } = sequence;
  let best = { strokeCount: 1, periodCount: 0 };
  for (let periodCount = Math.floor(lastIndex / 2); periodCount > best.strokeCount; periodCount--) {
    if (values[lastIndex - periodCount] !== values[lastIndex]) continue;
    const ends: Triple<number> = [lastIndex - 2 * periodCount, lastIndex - periodCount, lastIndex];
    const isSeed =
      values[ends[0]] === values[lastIndex] &&
      measureInterval(sequence, ends[0], ends[1]) === measureInterval(sequence, ends[1], ends[2]);
    const strokeCount = isSeed ? 1 + countMatches(sequence, ends, -1, periodCount - 1) : 0;
    if (strokeCount > best.strokeCount && strokeCount > periodCount / 2) {
      best = { strokeCount, periodCount };
    }
  }
  const firstIndex = lastIndex + 1 - 2 * best.periodCount - best.strokeCount;
  if (best.periodCount === 0 || isTremolo(sequence, firstIndex, lastIndex + 1)) return null;
  return { ...best, firstIndex };
}

export function findInnerTihai(phrase: Passage): InnerTihai | null {
  const { strokes } = phrase;
  const sequence = createSequence(strokes);
  const repeats = findExactRepeats(sequence, strokes.length - 1);
  if (!repeats) return null;
  const { firstIndex, periodCount, strokeCount } = repeats;
  const startTick = getItemAt(strokes, firstIndex).tick;
  const periodTicks = measureInterval(sequence, firstIndex, firstIndex + periodCount);
  const phraseTicks = Math.min(periodTicks, phrase.endTick - startTick - 2 * periodTicks);
  return {
    offsetTicks: startTick - phrase.startTick,
    phraseTicks,
    gapTicks: periodTicks - phraseTicks,
    strokes: strokes.slice(-strokeCount),
  };
}
