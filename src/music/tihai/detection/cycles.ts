// Lines that come round again without being a tihai: a theka, a laggi, a lehra, the line of a gat.
import { getItemAt } from '../../../utils/arrays';
import { TICKS_PER_MATRA } from '../../model';
import type { DetectionContext } from './context';
import { findInnerTihai } from './inner';
import { isDha } from './landingStroke';
import {
  containsRun,
  getClosingStroke,
  getPeriodTicks,
  getStrokeRun,
  isEvenlySpaced,
  type StrokeRun,
  type TihaiReading,
} from './reading';
import { hasPause } from './rhythm';
import {
  countPairMatches,
  mapRepeats,
  measureInterval,
  type Direction,
  type StrokeSequence,
} from './sequence';
import { isAnyTheka } from './thekas';

// A shorter period often equals an avartan by coincidence.
const MIN_LINE_TICKS = 10 * TICKS_PER_MATRA;

interface Cycle extends StrokeRun {
  /** The length of the run, in periods. */
  readonly cycleCount: number;
}

/** How far the strokes go on repeating, around the phrases, at the distance of repeat `laterIndex`. */
function measureCycle(
  sequence: StrokeSequence,
  { phrases }: TihaiReading,
  laterIndex: 1 | 2,
): Cycle {
  const starts = mapRepeats((repeatIndex) => phrases[repeatIndex].firstIndex);
  const countMatchesFrom = (direction: Direction) =>
    countPairMatches(sequence, starts, [0, laterIndex], direction, Infinity);
  const firstIndex = starts[0] - countMatchesFrom(-1);
  const lastIndex = starts[laterIndex] + countMatchesFrom(1);
  const cycleCount = (lastIndex - firstIndex + 1) / (starts[laterIndex] - starts[0]);
  return { firstIndex, lastIndex, cycleCount };
}

/** A line of two halves that differ, played twice, looks like three repeats with a slip. */
function findAlternatingLine(sequence: StrokeSequence, reading: TihaiReading): StrokeRun | null {
  if (reading.slips.length === 0 || !isEvenlySpaced(reading)) return null;
  const cycle = measureCycle(sequence, reading, 2);
  return cycle.cycleCount >= 2 && containsRun(cycle, getStrokeRun(reading)) ? cycle : null;
}

/** Tells a tihai whose period is whole avartans from a line of that length. */
function hasTihaiShape(
  reading: TihaiReading,
  cycle: Cycle,
  { aimTicks }: DetectionContext,
): boolean {
  const { phrases, gapTicks, lastStroke } = reading;
  return (
    (cycle.cycleCount === 3 && (gapTicks > 0 || aimTicks.has(lastStroke.tick))) ||
    isDha(getClosingStroke(reading)) ||
    findInnerTihai(phrases[0]) !== null
  );
}

/** The strokes of the cyclic line that `reading` lies in; null if it lies in none. */
export function findCyclicLine(
  sequence: StrokeSequence,
  reading: TihaiReading,
  context: DetectionContext,
): StrokeRun | null {
  const run = getStrokeRun(reading);
  const cycle = measureCycle(sequence, reading, 1);
  const isPeriodic = !reading.variation && containsRun(cycle, run);
  const { taal, matraNumber, offsetTicks } = context.locateTick(
    getItemAt(sequence.strokes, cycle.firstIndex).tick,
  );
  const startsOnSam = matraNumber === 1 && offsetTicks === 0;
  const cyclesFromSam = isPeriodic && startsOnSam && !hasPause(reading);
  if (isAnyTheka(sequence, reading, taal, cyclesFromSam)) return run;
  if (reading.variation) return null;
  if (!isPeriodic) return findAlternatingLine(sequence, reading);

  const periodTicks = getPeriodTicks(reading);
  const avartanTicks = taal.matras * TICKS_PER_MATRA;
  if (periodTicks % avartanTicks === 0) {
    const isLine =
      periodTicks >= MIN_LINE_TICKS &&
      (startsOnSam || cycle.firstIndex === 0) &&
      !hasTihaiShape(reading, cycle, context);
    return (cyclesFromSam && cycle.cycleCount > 3) || isLine ? cycle : null;
  }
  const isOstinato =
    cyclesFromSam &&
    cycle.cycleCount >= 4 &&
    avartanTicks % periodTicks === 0 &&
    measureInterval(sequence, cycle.firstIndex, cycle.lastIndex) >= avartanTicks;
  return isOstinato ? cycle : null;
}
