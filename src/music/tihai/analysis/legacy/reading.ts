import { getItemAt } from '../../../../utils/arrays';
import {
  addTicks,
  type PerformedRange,
  type PerformedTick,
  type SavedShape,
  type Stroke,
  type Ticks,
} from '../../../model';
import { areStrokesAlike, findRepeats, findStrokeIndex } from './repeats';

/** Start, P and G. */
export interface TihaiShape {
  readonly startTick: PerformedTick;
  readonly phraseTicks: Ticks;
  readonly gapTicks: Ticks;
}

/** A position where one repeat differs from the others. An undefined stroke is a missing one. */
export interface RepeatDifference {
  readonly repeatIndex: number;
  readonly tick: PerformedTick;
  readonly actual: Stroke | undefined;
  readonly expected: Stroke | undefined;
}

/** A tihai found in the notes.  */
export interface TihaiReading extends TihaiShape {
  readonly source: SavedShape['source'] | 'automatic';
  /** The strokes of each of the three phrases. */
  readonly phrases: readonly (readonly Stroke[])[];
  /** The third phrase's last stroke, or a landing stroke added after it. */
  readonly lastStroke: Stroke;
  readonly differences: readonly RepeatDifference[];
}

export function listPhraseRanges({
  startTick,
  phraseTicks,
  gapTicks,
}: TihaiShape): PerformedRange[] {
  return [0, 1, 2].map((repeatIndex) => {
    const phraseStartTick = addTicks(startTick, repeatIndex * (phraseTicks + gapTicks));
    return { startTick: phraseStartTick, endTick: addTicks(phraseStartTick, phraseTicks) };
  });
}

/** The tihai formula, R = 3P + 2G. */
export function measureTihai(phraseTicks: Ticks, gapTicks: Ticks): Ticks {
  return 3 * phraseTicks + 2 * gapTicks;
}

export function getTihaiEndTick(shape: TihaiShape): PerformedTick {
  return addTicks(shape.startTick, measureTihai(shape.phraseTicks, shape.gapTicks));
}

function listDifferences(
  phrases: readonly (readonly Stroke[])[],
  periodTicks: Ticks,
): RepeatDifference[] {
  const strokesByPosition = new Map<PerformedTick, (Stroke | undefined)[]>();
  phrases.forEach((phrase, repeatIndex) => {
    for (const stroke of phrase) {
      const position = addTicks(stroke.tick, -repeatIndex * periodTicks);
      const aligned = strokesByPosition.get(position) ?? [undefined, undefined, undefined];
      aligned[repeatIndex] = stroke;
      strokesByPosition.set(position, aligned);
    }
  });

  const differences: RepeatDifference[] = [];
  for (const [position, aligned] of strokesByPosition) {
    const [first, second, third] = aligned;
    const expected = areStrokesAlike(second, third) ? second : first;
    aligned.forEach((actual, repeatIndex) => {
      if (areStrokesAlike(actual, expected)) return;
      differences.push({
        repeatIndex,
        tick: addTicks(position, repeatIndex * periodTicks),
        actual,
        expected,
      });
    });
  }
  return differences.sort((left, right) => left.tick - right.tick);
}

/** Returns null when one of the three phrases has no stroke. */
function applyShape(
  strokes: readonly Stroke[],
  shape: TihaiShape,
  source: TihaiReading['source'],
): TihaiReading | null {
  const { startTick, phraseTicks, gapTicks } = shape;
  const phrases = listPhraseRanges(shape).map((range) =>
    strokes.slice(
      findStrokeIndex(strokes, addTicks(range.startTick, -1)) + 1,
      findStrokeIndex(strokes, addTicks(range.endTick, -1)) + 1,
    ),
  );
  if (phrases.some((phrase) => phrase.length === 0)) return null;
  const lastStroke = getItemAt(getItemAt(phrases, 2), -1);
  const differences = listDifferences(phrases, phraseTicks + gapTicks);
  return { source, startTick, phraseTicks, gapTicks, phrases, lastStroke, differences };
}

/** Reads the tihai that ends `strokes`, without any markup. */
export function detectTihai(strokes: readonly Stroke[]): TihaiReading | null {
  const repeats = findRepeats(strokes);
  if (!repeats) return null;
  const { startTick, periodTicks, lastIndex } = repeats;
  const writtenTicks = getItemAt(strokes, lastIndex).endTick - startTick - 2 * periodTicks;
  const phraseTicks = Math.min(writtenTicks, periodTicks);
  const shape = { startTick, phraseTicks, gapTicks: periodTicks - phraseTicks };
  const reading = applyShape(strokes, shape, 'automatic');
  return reading && { ...reading, lastStroke: getItemAt(strokes, -1) };
}

/** Whether `strokes` end with exactly the three identical phrases of `reading`. */
function isExactMatch(strokes: readonly Stroke[], reading: TihaiReading): boolean {
  const firstStroke = strokes.at(-3 * getItemAt(reading.phrases, 0).length);
  return reading.differences.length === 0 && firstStroke?.tick === reading.startTick;
}

function haveSamePhrases(left: TihaiReading, right: TihaiReading): boolean {
  return left.phrases.every((phrase, index) => {
    const otherPhrase = getItemAt(right.phrases, index);
    return phrase[0] === otherPhrase[0] && phrase.length === otherPhrase.length;
  });
}

/**
 * A user's reading always applies. The builder's applies while the notes still match it.
 */
export function readTihai(
  strokes: readonly Stroke[],
  saved: (SavedShape & TihaiShape) | null,
): TihaiReading | null {
  const reading = saved && applyShape(strokes, saved, saved.source);
  if (reading?.source === 'user') {
    const finalStroke = getItemAt(strokes, -1);
    const hasAddedLanding = finalStroke.tick === getTihaiEndTick(reading);
    return hasAddedLanding ? { ...reading, lastStroke: finalStroke } : reading;
  }
  if (!reading || reading.lastStroke.endTick < getTihaiEndTick(reading)) {
    return detectTihai(strokes);
  }
  if (isExactMatch(strokes, reading)) return reading;

  const detected = detectTihai(strokes);
  const isSameTihai =
    detected?.startTick === reading.startTick && haveSamePhrases(detected, reading);
  return isSameTihai ? { ...reading, lastStroke: detected.lastStroke } : detected;
}
