import { getItemAt } from '../../../utils/arrays';
import {
  addTicks,
  getMatraIndex,
  isSoundSpan,
  listOnsets,
  locateMatra,
  TICKS_PER_MATRA,
  type GridTick,
  type Section,
  type Span,
  type Ticks,
} from '../../model';
import { getBolStroke } from '../../units';
import type { TihaiForm } from '../analysis';
import { getOuterShape, type MaterialLengths, type Placement } from './design';

export type ChakradarForm = Extract<TihaiForm, 'chakradar' | 'farmaishi' | 'kamali'>;

function endsInThreeDhas(phrase: readonly Span[]): boolean {
  const lastStrokes = phrase.filter(isSoundSpan).slice(-3);
  return lastStrokes.filter(({ unit }) => unit && getBolStroke(unit.value) === 'dha').length === 3;
}

function isOnSam(sections: readonly Section[], tick: GridTick): boolean {
  return (
    tick % TICKS_PER_MATRA === 0 && locateMatra(sections, getMatraIndex(tick)).matraNumber === 1
  );
}

/** Returns a function that names a placement by arithmetic, so that hundreds need not be written. */
export function createChakradarClassifier(
  phrase: readonly Span[],
  lengths: MaterialLengths,
  sections: readonly Section[],
) {
  const onsets = listOnsets(phrase).map((onset) => onset + (lengths.openingTicks ?? 0));
  const closingOnset = getItemAt(onsets, -1);
  const farmaishiOnsets = [closingOnset, closingOnset, closingOnset];
  const kamaliOnsets = endsInThreeDhas(phrase) ? onsets.slice(-3) : null;

  return function classifyChakradar(placement: Placement): ChakradarForm {
    // One stroke played three times is not an inner tihai.
    if (onsets.length === 1) return 'chakradar';
    if (!kamaliOnsets && !isOnSam(sections, addTicks(placement.startTick, closingOnset))) {
      return 'chakradar';
    }
    const outer = getOuterShape(lengths, placement);
    // From the nth inner phrase of one repeat to the (n + 1)th of the next.
    const strideTicks =
      outer.phraseTicks + outer.gapTicks + lengths.phraseTicks + placement.gapTicks;
    const fallsOnSam = (onset: Ticks, index: number) =>
      isOnSam(sections, addTicks(placement.startTick, index * strideTicks + onset));
    if (kamaliOnsets?.every(fallsOnSam)) return 'kamali';
    return farmaishiOnsets.every(fallsOnSam) ? 'farmaishi' : 'chakradar';
  };
}
