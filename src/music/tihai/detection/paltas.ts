// Melodies that repeat a figure without being a tihai: a plain scale and a palta.
import { MAX_SEED_LENGTH } from '../../model';
import { TAAR_SA_PITCH } from '../../units';
import { getEndIndex, type Passage, type StrokeRun, type TihaiReading } from './reading';
import { measureInterval, type StrokeSequence } from './sequence';

const MIN_PALTA_GROUP_COUNT = 4;
const MIN_LONG_SEED_LENGTH = 5;

/** The run around `index` in which each group of `groupSize` is the one before, moved equally. */
function findMovingRun(
  degrees: StrokeSequence,
  index: number,
  groupSize: number,
): StrokeRun | null {
  const { values } = degrees;
  const getMove = (from: number) => (values[from + groupSize] ?? NaN) - (values[from] ?? NaN);
  const move = getMove(index);
  if (!move) return null;
  const periodTicks = measureInterval(degrees, index, index + groupSize);
  const continuesAt = (from: number) =>
    getMove(from) === move && measureInterval(degrees, from, from + groupSize) === periodTicks;
  let firstIndex = index;
  let lastIndex = index;
  while (continuesAt(firstIndex - 1)) firstIndex--;
  while (continuesAt(lastIndex + 1)) lastIndex++;
  return { firstIndex, lastIndex: lastIndex + groupSize };
}

/** A wide seed reaches taar Sa in two or three groups, which then make a whole palta. */
function walksOctaveEvenly(
  sequence: StrokeSequence,
  { firstIndex, lastIndex }: StrokeRun,
): boolean {
  const pitches = sequence.values.slice(firstIndex, lastIndex + 1);
  const pulseTicks = measureInterval(sequence, firstIndex, firstIndex + 1);
  return (
    Math.min(...pitches) <= 0 &&
    Math.max(...pitches) === TAAR_SA_PITCH &&
    Math.min(...pitches) > -TAAR_SA_PITCH / 2 &&
    measureInterval(sequence, firstIndex, lastIndex) === pulseTicks * (lastIndex - firstIndex)
  );
}

/** The extent of the scales and paltas that include the stroke at `index`. */
function findPaltaExtent(
  sequence: StrokeSequence,
  degreeSequences: readonly StrokeSequence[],
  index: number,
): StrokeRun | null {
  const runs: StrokeRun[] = [];
  for (const degrees of degreeSequences) {
    const maxGroupSize = Math.min(MAX_SEED_LENGTH, degrees.values.length / 2);
    for (let groupSize = 1; groupSize <= maxGroupSize; groupSize++) {
      for (const from of [index, index - groupSize]) {
        const run = findMovingRun(degrees, from, groupSize);
        if (!run) continue;
        const groupCount = (run.lastIndex - run.firstIndex + 1) / groupSize;
        const isPalta =
          groupCount >= MIN_PALTA_GROUP_COUNT ||
          (groupCount >= (groupSize < MIN_LONG_SEED_LENGTH ? 3 : 2) &&
            walksOctaveEvenly(sequence, run));
        if (isPalta) runs.push(run);
      }
    }
  }
  if (runs.length === 0) return null;
  return {
    firstIndex: Math.min(...runs.map((run) => run.firstIndex)),
    lastIndex: Math.max(...runs.map((run) => run.lastIndex)),
  };
}

/** S R S, S R G R S, S R G m G R S: each group turns back one step later than the one before. */
function isWideningPalta(
  { values }: StrokeSequence,
  { phrases, variation }: TihaiReading,
): boolean {
  const isPalindrome = (phrase: Passage) => {
    const pitches = values.slice(phrase.firstIndex, getEndIndex(phrase));
    return pitches.every((pitch, index) => pitch === pitches.at(-index - 1));
  };
  // Three groups with nothing before them are a srotovaha or gopuchha.
  return (
    variation !== null &&
    'phraseLengths' in variation &&
    phrases[0].firstIndex > 0 &&
    phrases.every(isPalindrome)
  );
}

/** Whether the repeats lie in a scale or palta, or across the turn from its ascent to its descent. */
export function isScaleOrPalta(
  sequence: StrokeSequence,
  degreeSequences: readonly StrokeSequence[],
  reading: TihaiReading,
): boolean {
  const { phrases } = reading;
  if (isWideningPalta(sequence, reading)) return true;
  const opening = findPaltaExtent(sequence, degreeSequences, phrases[0].firstIndex);
  if (!opening) return false;
  const ending = findPaltaExtent(sequence, degreeSequences, getEndIndex(phrases[2]) - 1);
  return ending !== null && ending.firstIndex <= opening.lastIndex + 1;
}
