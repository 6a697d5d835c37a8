// Strokes as numbers, so that the search compares them cheaply. An index out of range reads as
// NaN, which equals nothing.
import { memoizeByIdentity } from '../../../utils/memoize';
import type { Raag } from '../../catalog';
import { getScaleDegree, listScales, type Scale } from '../../melody';
import type { Stroke, Ticks } from '../../model';
import { getBolStroke, getPitch, OCTAVES, TAAR_SA_PITCH } from '../../units';

export const REPEAT_INDICES = [0, 1, 2] as const;
export type RepeatIndex = (typeof REPEAT_INDICES)[number];

/** One value for each of a tihai's three repeats. */
export type Triple<Value> = readonly [Value, Value, Value];

/** Backwards or forwards in time. */
export type Direction = -1 | 1;

export interface StrokeSequence {
  readonly strokes: readonly Stroke[];
  readonly ticks: readonly number[];
  /** Equal for strokes that sound alike, whatever their ornaments or spelling. */
  readonly values: readonly number[];
  /** Whether the values of swaras are semitones or steps of a scale. */
  readonly valueKind: 'pitch' | 'degree';
  /** The scale whose steps they are, unless it differs between octaves. */
  readonly scale?: Scale;
  /** How much the values rise from one repeat to the next. */
  readonly shift: number;
}

// Keeps the values of bols more than an octave from each other and from any pitch.
const BOL_VALUE_SPACING = 100;
const LOWEST_PITCH = -TAAR_SA_PITCH;

export function mapRepeats<Value>(getValue: (repeatIndex: RepeatIndex) => Value): Triple<Value> {
  return [getValue(0), getValue(1), getValue(2)];
}

export function listOtherRepeats(repeatIndex: RepeatIndex): readonly [RepeatIndex, RepeatIndex] {
  return [repeatIndex === 0 ? 1 : 0, repeatIndex === 2 ? 1 : 2];
}

export function createSequence(strokes: readonly Stroke[]): StrokeSequence {
  const bolValues = new Map<string, number>();
  const values = strokes.map(({ unit }) => {
    if (unit.kind === 'swara') return getPitch(unit);
    const stroke = getBolStroke(unit.value);
    const value = bolValues.get(stroke) ?? (bolValues.size + 1) * BOL_VALUE_SPACING;
    bolValues.set(stroke, value);
    return value;
  });
  return { strokes, ticks: strokes.map(({ tick }) => tick), values, valueKind: 'pitch', shift: 0 };
}

const listDegreeTables = memoizeByIdentity((raag: Raag) => {
  const pitches = Array.from(
    { length: OCTAVES.length * TAAR_SA_PITCH },
    (_, offset) => LOWEST_PITCH + offset,
  );
  const tables: { scale?: Scale; degrees: number[] }[] = listScales(raag).map((scale) => ({
    scale,
    degrees: pitches.map((pitch) => getScaleDegree(scale, pitch)),
  }));
  // An aroha such as Yaman's passes over madhya Sa and ends on taar Sa, so no octave repeats it.
  const ladder = new Map(raag.ladderUp?.map((swara, degree) => [getPitch(swara), degree]));
  if (ladder.size > 0 && !ladder.has(0)) {
    tables.push({ degrees: pitches.map((pitch) => ladder.get(pitch) ?? NaN) });
  }
  return tables;
});

/** `sequence` in steps, once for each scale of `raag`. Empty if it has no swaras. */
export function listDegreeSequences(sequence: StrokeSequence, raag: Raag): StrokeSequence[] {
  if (!sequence.strokes.some(({ unit }) => unit.kind === 'swara')) return [];
  return listDegreeTables(raag).map(({ scale, degrees }) => ({
    ...sequence,
    scale,
    valueKind: 'degree',
    values: sequence.values.map((pitch) => degrees[pitch - LOWEST_PITCH] ?? NaN),
  }));
}

/** The value that the stroke at `index` would have in the first repeat. */
export function getValue(sequence: StrokeSequence, repeatIndex: number, index: number): number {
  return (sequence.values[index] ?? NaN) - repeatIndex * sequence.shift;
}

/** The time between two onsets, in either order. */
export function measureInterval({ ticks }: StrokeSequence, from: number, to: number): Ticks {
  return Math.abs((ticks[to] ?? NaN) - (ticks[from] ?? NaN));
}

/** How many strokes beyond `edges` two repeats share in sound and timing, up to `limit`. */
export function countPairMatches(
  { values, ticks, shift }: StrokeSequence,
  edges: Triple<number>,
  pair: readonly [RepeatIndex, RepeatIndex],
  direction: Direction,
  limit: number,
): number {
  let left = edges[pair[0]];
  let right = edges[pair[1]];
  const valueOffset = (pair[1] - pair[0]) * shift;
  const tickOffset = (ticks[right] ?? NaN) - (ticks[left] ?? NaN);
  let count = 0;
  while (count < limit) {
    left += direction;
    right += direction;
    if ((values[right] ?? NaN) - (values[left] ?? NaN) !== valueOffset) break;
    if ((ticks[right] ?? NaN) - (ticks[left] ?? NaN) !== tickOffset) break;
    count++;
  }
  return count;
}

/** How many strokes beyond `edges` all three repeats share, up to `limit`. */
export function countMatches(
  sequence: StrokeSequence,
  edges: Triple<number>,
  direction: Direction,
  limit: number,
): number {
  const pairCount = countPairMatches(sequence, edges, [0, 1], direction, limit);
  return pairCount && countPairMatches(sequence, edges, [1, 2], direction, pairCount);
}

/** Binary search for the first stroke with an onset at or after `tick`. */
export function findStrokeIndex({ ticks }: StrokeSequence, tick: number): number {
  let low = 0;
  let high = ticks.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((ticks[middle] ?? NaN) < tick) low = middle + 1;
    else high = middle;
  }
  return low;
}
