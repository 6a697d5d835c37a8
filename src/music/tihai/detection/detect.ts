// Finds the tihais of one layer: list the readings, weigh each, and keep the strongest of those
// that share notes.
import type { Stroke } from '../../model';
import type { DetectionContext } from './context';
import { weighBuilderReading, weighReading, type Candidate } from './evidence';
import { isScaleOrPalta, isTheka } from './exercises';
import { countFaults, doReadingsOverlap, getClosingStroke, type TihaiReading } from './reading';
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
}

function isInside(inner: TihaiReading, outer: TihaiReading): boolean {
  return (
    inner.phrases[0].startTick >= outer.phrases[0].startTick &&
    getClosingStroke(inner).tick <= getClosingStroke(outer).tick
  );
}

/** A tihai that misses in mid-line still hides the weaker ones whose repeats all begin inside it. */
function hidesCandidate(kept: Candidate, candidate: Candidate): boolean {
  if (!doReadingsOverlap(kept.reading, candidate.reading)) return false;
  if (kept.isAnchored || !candidate.isAnchored) return true;
  return (
    kept.strength > candidate.strength &&
    countFaults(kept.reading) <= Math.max(1, countFaults(candidate.reading)) &&
    candidate.reading.phrases[2].startTick <= getClosingStroke(kept.reading).tick
  );
}

function keepStrongest(
  candidates: readonly Candidate[],
  isExercise: (reading: TihaiReading) => boolean,
): Candidate[] {
  const kept: Candidate[] = [];
  const exercises: TihaiReading[] = [];
  for (const candidate of [...candidates].sort((left, right) => right.rank - left.rank)) {
    const { reading } = candidate;
    if (kept.some((other) => hidesCandidate(other, candidate))) continue;
    const isAutomatic = reading.source === 'automatic';
    if (isAutomatic && exercises.some((exercise) => isInside(reading, exercise))) continue;
    if (isAutomatic && isExercise(reading)) exercises.push(reading);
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

  const kept = keepStrongest(
    [
      ...saved
        .filter(
          ({ shape, reading }) =>
            shape.source === 'builder' && isBuilderReadingValid(sequence, reading),
        )
        .map(({ reading }) => weighBuilderReading(reading)),
      ...search.readings.flatMap((reading) => weighReading(sequence, reading, context) ?? []),
    ],
    (reading) =>
      isTheka(sequence, reading, context.getTaalAt(reading.phrases[0].startTick)) ||
      isScaleOrPalta(sequence, degreeSequences, reading),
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
      ...remaining.filter(({ isAnchored }) => isAnchored).map(({ reading }) => reading),
    ].sort((left, right) => left.lastStroke.tick - right.lastStroke.tick),
    fallback: context.isSurmalika
      ? null
      : (remaining.find(({ isAnchored }) => !isAnchored)?.reading ?? null),
    isComplete: search.isComplete,
  };
}
