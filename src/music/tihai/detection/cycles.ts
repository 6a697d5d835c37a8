// Lines that come round again without being a tihai: a theka, a kaida's theme, the line of a gat.
import { getItemAt } from '../../../utils/arrays';
import { memoizeByIdentity } from '../../../utils/memoize';
import { clampNumber, wrapIndex } from '../../../utils/numbers';
import { TAALS, type Taal } from '../../catalog';
import {
  buildTimeline,
  createBlankSection,
  listStrokes,
  TICKS_PER_MATRA,
  type Stroke,
} from '../../model';
import { getBolStroke } from '../../units';
import type { DetectionContext } from './context';
import { hasPause } from './rhythm';
import {
  containsRun,
  getEndIndex,
  getStrokeRun,
  isEvenlySpaced,
  type StrokeRun,
  type TihaiReading,
} from './reading';
import { countPairMatches, mapRepeats, type Direction, type StrokeSequence } from './sequence';

const THEKA_SPEEDS = [1, 2, 4];

// Gharanas differ in a few bols of a theka. A short theka is too like a phrase to allow for that,
// or to be recognised outside its own taal.
const MAX_THEKA_MISMATCH_SHARE = 0.2;
const MIN_LONG_THEKA_STROKE_COUNT = 10;

const getThekaStrokes = memoizeByIdentity((taal: Taal): ReadonlyMap<number, string> => {
  const section = { ...createBlankSection(taal.id, 1, 1), layers: [taal.theka] };
  const strokes = listStrokes(buildTimeline([section]), 0);
  return new Map(strokes.map(({ tick, unit }) => [tick, getBolStroke(unit.value)]));
});

/** Whether the repeats lie in at least one whole cycle of the taal's theka, from any matra. */
function isTheka(
  { strokes }: StrokeSequence,
  { phrases }: TihaiReading,
  taal: Taal,
  mismatchShare: number,
): boolean {
  const theka = getThekaStrokes(taal);
  const { firstIndex } = phrases[0];
  const firstStroke = getItemAt(strokes, firstIndex);
  if (strokes.length < theka.size) return false;
  const endIndex = getEndIndex(phrases[2]);
  const repeats = strokes.slice(firstIndex, endIndex);
  const cycles = [firstIndex, endIndex - theka.size].map((index) => {
    const startIndex = clampNumber(index, 0, strokes.length - theka.size);
    return strokes.slice(startIndex, startIndex + theka.size);
  });

  function matchesTheka(played: readonly Stroke[], speed: number, thekaTick: number): boolean {
    let allowedMismatchCount = played.length * mismatchShare;
    return played.every(({ tick, unit }) => {
      const position = thekaTick + (tick - firstStroke.tick) * speed;
      const expected = theka.get(wrapIndex(position, taal.matras * TICKS_PER_MATRA));
      return expected === getBolStroke(unit.value) || --allowedMismatchCount >= 0;
    });
  }

  /** A cycle with silences in it matches stroke by stroke, but takes longer than an avartan. */
  const fitsAvartan = (cycle: readonly Stroke[], speed: number) =>
    (getItemAt(cycle, -1).tick - getItemAt(cycle, 0).tick) * speed < taal.matras * TICKS_PER_MATRA;

  return THEKA_SPEEDS.some((speed) =>
    [...theka.keys()].some(
      (thekaTick) =>
        cycles.some(
          (cycle) => fitsAvartan(cycle, speed) && matchesTheka(cycle, speed, thekaTick),
        ) && matchesTheka(repeats, speed, thekaTick),
    ),
  );
}

const getThekaBols = memoizeByIdentity((taal: Taal) => new Set(getThekaStrokes(taal).values()));

function isAnyTheka(sequence: StrokeSequence, reading: TihaiReading, ownTaal: Taal): boolean {
  if (reading.lastStroke.unit.kind !== 'bol') return false;
  const bols = reading.phrases[1].strokes.map(({ unit }) => getBolStroke(unit.value));
  return TAALS.some((taal) => {
    const isLong = getThekaStrokes(taal).size >= MIN_LONG_THEKA_STROKE_COUNT;
    if (taal === ownTaal) {
      return isTheka(sequence, reading, taal, isLong ? MAX_THEKA_MISMATCH_SHARE : 0);
    }
    return (
      isLong &&
      bols.every((bol) => getThekaBols(taal).has(bol)) &&
      isTheka(sequence, reading, taal, 0)
    );
  });
}

/** How far the strokes go on repeating, around the phrases, at the distance of repeat `laterIndex`. */
function measureCycle(sequence: StrokeSequence, { phrases }: TihaiReading, laterIndex: 1 | 2) {
  const starts = mapRepeats((repeatIndex) => phrases[repeatIndex].firstIndex);
  const countMatchesFrom = (direction: Direction) =>
    countPairMatches(sequence, starts, [0, laterIndex], direction, Infinity);
  const firstIndex = starts[0] - countMatchesFrom(-1);
  const lastIndex = starts[laterIndex] + countMatchesFrom(1);
  const cycleCount = (lastIndex - firstIndex + 1) / (starts[laterIndex] - starts[0]);
  return { firstIndex, lastIndex, cycleCount };
}

/** The strokes of the cyclic line that `reading` lies in; null if it lies in none. */
export function findCyclicLine(
  sequence: StrokeSequence,
  reading: TihaiReading,
  { locateTick }: DetectionContext,
): StrokeRun | null {
  const { phrases, slips, variation } = reading;
  const { taal } = locateTick(phrases[0].startTick);
  const run = getStrokeRun(reading);
  if (isAnyTheka(sequence, reading, taal)) return run;
  if (variation || !isEvenlySpaced(reading)) return null;

  if (slips.length > 0) {
    // A line of two halves that differ, as bhari and khali do, played twice.
    const cycle = measureCycle(sequence, reading, 2);
    return cycle.cycleCount >= 2 && containsRun(cycle, run) ? cycle : null;
  }

  // A line of whole avartans from sam comes back to sam however often it is played.
  const periodTicks = phrases[1].startTick - phrases[0].startTick;
  if (hasPause(reading) || periodTicks % (taal.matras * TICKS_PER_MATRA) !== 0) return null;
  const cycle = measureCycle(sequence, reading, 1);
  const { matraNumber, offsetTicks } = locateTick(
    getItemAt(sequence.strokes, cycle.firstIndex).tick,
  );
  return cycle.cycleCount > 3 && matraNumber === 1 && offsetTicks === 0 ? cycle : null;
}
