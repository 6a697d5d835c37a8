import { getItemAt } from '../../../utils/arrays';
import type { Stroke, Ticks } from '../../model';
import { getBolStroke } from '../../units';
import type { DetectionContext } from './context';
import { getClosingStroke, getEndIndex, type Segment } from './reading';
import type { StrokeSequence } from './sequence';

export function isDha({ unit }: Stroke): boolean {
  return unit.kind === 'bol' && getBolStroke(unit.value) === 'dha';
}

/** The third phrase's last stroke, or one added no later than a fourth repeat would begin. */
export function findLandingStroke(
  { strokes }: StrokeSequence,
  phrases: Segment,
  gapTicks: Ticks,
  { aimTicks }: DetectionContext,
): Stroke {
  const closingStroke = getClosingStroke({ phrases });
  const nextStroke = strokes[getEndIndex(phrases[2])];
  if (!nextStroke || nextStroke.tick > phrases[2].endTick + gapTicks) return closingStroke;
  const isFinalStroke = nextStroke === strokes.at(-1);
  // A Dha after phrases that end otherwise is meant as the landing, even when it is late. So is
  // one that completes phrases which only seem to open on Dha because the lead-in ends on it.
  const mayOpenOnLeadIn = phrases[0].firstIndex > 0 && isDha(getItemAt(phrases[0].strokes, 0));
  const isAdded = aimTicks.has(closingStroke.tick)
    ? (isFinalStroke || mayOpenOnLeadIn) && isDha(nextStroke) && !isDha(closingStroke)
    : isFinalStroke || aimTicks.has(nextStroke.tick);
  return isAdded ? nextStroke : closingStroke;
}
