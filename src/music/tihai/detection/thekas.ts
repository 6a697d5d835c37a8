// Recognises a theka, at any of the speeds in which it is recited.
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
import { getEndIndex, isMelodic, type TihaiReading } from './reading';
import type { StrokeSequence } from './sequence';

const THEKA_SPEEDS = [1, 2, 4, 3, 3 / 2, 1 / 2, 6, 8];

// Gharanas differ in a few bols of a theka. A short theka is too like a phrase to allow for that,
// unless it cycles from sam, or to be recognised outside its own taal.
const MAX_LONG_MISMATCH_SHARE = 1 / 5;
const MAX_CYCLING_MISMATCH_SHARE = 1 / 3;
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

function hasLongTheka(taal: Taal): boolean {
  return getThekaStrokes(taal).size >= MIN_LONG_THEKA_STROKE_COUNT;
}

/** `cyclesFromSam` is true when identical repeats run from sam with no pause. */
export function isAnyTheka(
  sequence: StrokeSequence,
  reading: TihaiReading,
  ownTaal: Taal,
  cyclesFromSam: boolean,
): boolean {
  if (isMelodic(reading)) return false;
  const [first, second] = reading.phrases;
  const repeatsWholeTheka =
    cyclesFromSam && second.firstIndex - first.firstIndex >= getThekaStrokes(ownTaal).size;
  const mismatchShare = Math.max(
    hasLongTheka(ownTaal) ? MAX_LONG_MISMATCH_SHARE : 0,
    repeatsWholeTheka ? MAX_CYCLING_MISMATCH_SHARE : 0,
  );
  if (isTheka(sequence, reading, ownTaal, mismatchShare)) return true;
  const bols = second.strokes.map(({ unit }) => getBolStroke(unit.value));
  return TAALS.some(
    (taal) =>
      taal !== ownTaal &&
      hasLongTheka(taal) &&
      bols.every((bol) => getThekaBols(taal).has(bol)) &&
      isTheka(sequence, reading, taal, 0),
  );
}
