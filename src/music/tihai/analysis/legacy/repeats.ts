// Finds three repeats at the end of a stroke list by comparing onsets, independently of cells.
import { getItemAt } from '../../../../utils/arrays';
import {
  addTicks,
  FIRST_PERFORMED_TICK,
  type PerformedTick,
  type Stroke,
  type Ticks,
} from '../../../model';
import { areUnitsEqual, getBolStroke } from '../../../units';

export interface Repeats {
  readonly startTick: PerformedTick;
  readonly periodTicks: Ticks;
  /** Index of the third phrase's last stroke. */
  readonly lastIndex: number;
}

interface ScoredRepeats extends Repeats {
  readonly score: number;
}

interface PeriodCandidate {
  readonly periodTicks: Ticks;
  /** Index of the last stroke at or before the end of each repeat. */
  readonly endIndices: readonly [number, number, number];
  readonly maxScore: number;
}

const MIN_SCORE = 1;

// A scan this far below zero is abandoned, which keeps non-repeating music near linear time.
const ABANDON_SCORE = -16;

export function areStrokesAlike(left: Stroke | undefined, right: Stroke | undefined): boolean {
  if (!left || !right) return left === right;
  return left.unit.kind === 'bol'
    ? getBolStroke(left.unit.value) === getBolStroke(right.unit.value)
    : areUnitsEqual(left.unit, right.unit);
}

/** Binary search for the last stroke with an onset at or before `tick`; -1 if there is none. */
export function findStrokeIndex(strokes: readonly Stroke[], tick: PerformedTick): number {
  let low = 0;
  let high = strokes.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (getItemAt(strokes, middle).tick <= tick) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/** Periods that align the last stroke with a stroke of an earlier repeat, best bound first. */
function listPeriodCandidates(strokes: readonly Stroke[], lastIndex: number): PeriodCandidate[] {
  const lastTick = getItemAt(strokes, lastIndex).tick;
  const maxPeriodTicks = (lastTick - getItemAt(strokes, 0).tick) / 2;
  const periods = new Set<Ticks>();
  for (const stroke of strokes.slice(0, lastIndex)) {
    const distance = lastTick - stroke.tick;
    if (distance <= maxPeriodTicks) periods.add(distance);
    if (distance % 2 === 0) periods.add(distance / 2);
  }
  return [...periods]
    .map((periodTicks): PeriodCandidate => {
      const firstEnd = findStrokeIndex(strokes, addTicks(lastTick, -2 * periodTicks));
      const secondEnd = findStrokeIndex(strokes, addTicks(lastTick, -periodTicks));
      const maxScore = Math.min(firstEnd + 1, secondEnd - firstEnd, lastIndex - secondEnd);
      return { periodTicks, endIndices: [firstEnd, secondEnd, lastIndex], maxScore };
    })
    .sort((left, right) => right.maxScore - left.maxScore);
}

/**
 * Scans one period backwards through all three repeats and returns its best start. In the phrase,
 * a position scores +1 if the repeats agree and -1 if not. In the gap, it scores -1 if the two
 * gaps differ. A tie takes the earlier start, so a wrong stroke stays inside the phrase.
 */
function scorePeriod(strokes: readonly Stroke[], candidate: PeriodCandidate): ScoredRepeats {
  const { periodTicks, endIndices } = candidate;
  let [firstIndex, secondIndex, thirdIndex] = endIndices;
  const scanLimitTick = getItemAt(strokes, thirdIndex).tick - 3 * periodTicks;
  let runningScore = 0;
  let score = -Infinity;
  let startTick = FIRST_PERFORMED_TICK;

  while (runningScore > ABANDON_SCORE || score >= MIN_SCORE) {
    const firstTick = strokes[firstIndex]?.tick ?? -Infinity;
    const secondTick = (strokes[secondIndex]?.tick ?? -Infinity) - periodTicks;
    const thirdTick = (strokes[thirdIndex]?.tick ?? -Infinity) - 2 * periodTicks;
    const tick = Math.max(firstTick, secondTick, thirdTick);
    if (tick <= scanLimitTick) break;

    const first = firstTick === tick ? strokes[firstIndex--] : undefined;
    const second = secondTick === tick ? strokes[secondIndex--] : undefined;
    const third = thirdTick === tick ? strokes[thirdIndex--] : undefined;
    const doLaterRepeatsAgree = areStrokesAlike(second, third);
    const isFirstRepeated =
      first !== undefined && (areStrokesAlike(first, second) || areStrokesAlike(first, third));
    // A differing stroke with nothing before it is a wrong first stroke rather than a lead-in.
    const isOpeningStroke = first === strokes[0] && second !== undefined && doLaterRepeatsAgree;

    if (isFirstRepeated && doLaterRepeatsAgree) runningScore++;
    else if (!isOpeningStroke) runningScore--;
    if (!doLaterRepeatsAgree) score--;
    if ((isFirstRepeated || isOpeningStroke) && runningScore >= score) {
      score = runningScore;
      startTick = addTicks(FIRST_PERFORMED_TICK, tick);
    }
  }
  return { startTick, periodTicks, lastIndex: endIndices[2], score };
}

function findBestRepeats(
  strokes: readonly Stroke[],
  lastIndex: number,
  minScore: number,
): ScoredRepeats | null {
  if (lastIndex + 1 < 3 * minScore) return null;
  let best: ScoredRepeats | null = null;
  for (const candidate of listPeriodCandidates(strokes, lastIndex)) {
    const requiredScore: number = best?.score ?? minScore;
    if (candidate.maxScore < requiredScore) break;
    const scored = scorePeriod(strokes, candidate);
    if (scored.score < requiredScore) continue;
    if (!best || scored.score > best.score || scored.startTick < best.startTick) best = scored;
  }
  return best;
}

/** The third phrase ends on the last stroke, or on the one before an added landing stroke. */
export function findRepeats(strokes: readonly Stroke[]): Repeats | null {
  const lastIndex = strokes.length - 1;
  const endingOnLast = findBestRepeats(strokes, lastIndex, MIN_SCORE);
  const endingBeforeLast = findBestRepeats(
    strokes,
    lastIndex - 1,
    endingOnLast ? endingOnLast.score + 1 : MIN_SCORE,
  );
  if (!endingBeforeLast) return endingOnLast;

  // If the earlier repeats have a stroke at that position too, it is a varied phrase ending.
  const { startTick, periodTicks } = endingBeforeLast;
  const firstRepeatTick = addTicks(getItemAt(strokes, lastIndex).tick, -2 * periodTicks);
  const isVariedEnding =
    firstRepeatTick < startTick + periodTicks &&
    [firstRepeatTick, addTicks(firstRepeatTick, periodTicks)].some(
      (tick) => strokes[findStrokeIndex(strokes, tick)]?.tick === tick,
    );
  return isVariedEnding ? { ...endingBeforeLast, lastIndex } : endingBeforeLast;
}
