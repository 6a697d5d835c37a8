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
  // A lone Dha after phrases that end otherwise is meant as the landing, even when it is late.
  const isAdded = aimTicks.has(closingStroke.tick)
    ? isFinalStroke && isDha(nextStroke) && !isDha(closingStroke)
    : isFinalStroke || aimTicks.has(nextStroke.tick);
  return isAdded ? nextStroke : closingStroke;
}
