// Finds the tihais of one layer: list the readings, weigh each, and keep the strongest of those
// that share notes.
import type { Stroke } from '../../model';
import type { DetectionContext } from './context';
import { findContourRepeats } from './contour';
import { findCyclicLine } from './cycles';
import { weighBuilderReading, weighContourReading, weighReading, type Candidate } from './evidence';
import { isKaidaFigure } from './kaidas';
import { isScaleOrPalta } from './paltas';
import {
  containsRun,
  countFaults,
  doReadingsOverlap,
  doRepeatsAgree,
  getClosingStroke,
  getStrokeRun,
  isMelodic,
  type StrokeRun,
  type TihaiReading,
} from './reading';
import { applyShape, isBuilderReadingValid, verifyUserReading, type PlacedShape } from './saved';
import { searchReadings } from './search';
import { createSequence, listDegreeSequences } from './sequence';

export interface Detection {
  /** Those that close the strokes, land or were saved, in time order. */
  readonly readings: readonly TihaiReading[];
  /** The strongest one that misses and has notes after it. */
  readonly fallback: TihaiReading | null;
  /** False when the search stopped before the first stroke. */
  readonly isComplete: boolean;
  /** The cost of the search, in the units of collector.ts. */
  readonly work: number;
}

/** Whether `kept`, which ranks higher, accounts for the notes of `candidate`. */
function hidesCandidate(kept: Candidate, candidate: Candidate): boolean {
  if (!doReadingsOverlap(kept.reading, candidate.reading)) return false;
  const keptEndTick = getClosingStroke(kept.reading).tick;
  const [, second, third] = candidate.reading.phrases;
  // A closing tihai often takes its phrase from the end of the line before it.
  if (candidate.closesOnLanding && (kept.role !== 'tihai' || keptEndTick < second.startTick)) {
    return false;
  }
  if (kept.role === 'tihai' || candidate.role !== 'tihai') return true;

  // A tihai that misses in mid-line still hides the weaker ones whose repeats all begin inside it.
  const [inner, outer] = [getStrokeRun(kept.reading), getStrokeRun(candidate.reading)];
  const isSurrounded = outer.firstIndex < inner.firstIndex && containsRun(outer, inner);
  return (
    (kept.strength > candidate.strength || !doRepeatsAgree(candidate.reading)) &&
    countFaults(kept.reading) <= Math.max(1, countFaults(candidate.reading)) &&
    third.startTick <= keptEndTick &&
    !isSurrounded
  );
}

/** `findExercise` gives the strokes of the theka, kaida, scale or palta that a reading lies in. */
function keepStrongest(
  candidates: readonly Candidate[],
  findExercise: (reading: TihaiReading) => StrokeRun | null,
): Candidate[] {
  const kept: Candidate[] = [];
  const exercises: StrokeRun[] = [];
  for (const candidate of [...candidates].sort((left, right) => right.rank - left.rank)) {
    const { reading } = candidate;
    if (kept.some((other) => hidesCandidate(other, candidate))) continue;
    const isAutomatic = reading.source === 'automatic';
    if (isAutomatic && exercises.some((run) => containsRun(run, getStrokeRun(reading)))) continue;
    const exercise = isAutomatic && findExercise(reading);
    if (exercise) exercises.push(exercise);
    else kept.push(candidate);
  }
  return kept;
}

export function detectTihais(
  strokes: readonly Stroke[],
  shapes: readonly PlacedShape[],
  context: DetectionContext,
): Detection {
  const sequence = createSequence(strokes);
  const degreeSequences = listDegreeSequences(sequence, context.raag);
  const search = searchReadings(sequence, degreeSequences, context);
  const saved = shapes.flatMap((shape) => {
    const reading = applyShape(sequence, degreeSequences, shape, context);
    return reading ? { shape, reading } : [];
  });

  const contourReading =
    search.isComplete && findContourRepeats(sequence, degreeSequences, context);
  const isExerciseFigure = (reading: TihaiReading) =>
    isMelodic(reading)
      ? isScaleOrPalta(sequence, degreeSequences, reading)
      : isKaidaFigure(sequence, reading, context);

  const kept = keepStrongest(
    [
      ...saved
        .filter(
          ({ shape, reading }) =>
            shape.source === 'builder' && isBuilderReadingValid(sequence, reading),
        )
        .map(({ reading }) => weighBuilderReading(reading)),
      ...search.readings.flatMap((reading) => weighReading(sequence, reading, context) ?? []),
      ...(contourReading ? [weighContourReading(contourReading)] : []),
    ],
    (reading) =>
      findCyclicLine(sequence, reading, context) ??
      (isExerciseFigure(reading) ? getStrokeRun(reading) : null),
  );
  const detected = kept.map(({ reading }) => reading);
  const userReadings = saved
    .filter(({ shape }) => shape.source === 'user')
    .flatMap(({ shape, reading }) => verifyUserReading(sequence, reading, shape, detected) ?? []);
  const remaining = kept.filter(
    ({ reading }) => !userReadings.some((userReading) => doReadingsOverlap(userReading, reading)),
  );
  return {
    readings: [
      ...userReadings,
      ...remaining.filter(({ role }) => role === 'tihai').map(({ reading }) => reading),
    ].sort((left, right) => left.lastStroke.tick - right.lastStroke.tick),
    fallback: context.isSurmalika
      ? null
      : (remaining.find(({ role }) => role === 'fallback')?.reading ?? null),
    isComplete: search.isComplete,
    work: search.work,
  };
}
