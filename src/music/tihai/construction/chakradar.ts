import { getItemAt } from '../../../utils/arrays';
import {
  addTicks,
  isSoundSpan,
  listOnsets,
  locateGridTick,
  TICKS_PER_MATRA,
  type GridTick,
  type Section,
  type Span,
  type Ticks,
} from '../../model';
import { getBolStroke } from '../../units';
import type { TihaiForm } from '../analysis';
import { getOuterShape, measureMaterial, type Placement, type TihaiMaterial } from './design';

export type ChakradarForm = Extract<TihaiForm, 'chakradar' | 'farmaishi' | 'kamali'>;

function endsInThreeDhas(phrase: readonly Span[]): boolean {
  const lastStrokes = phrase.filter(isSoundSpan).slice(-3);
  return lastStrokes.filter(({ unit }) => unit && getBolStroke(unit.value) === 'dha').length === 3;
}

function isOnSam(sections: readonly Section[], tick: GridTick): boolean {
  return tick % TICKS_PER_MATRA === 0 && locateGridTick(sections, tick).matraNumber === 1;
}

/** Returns a function that names a placement by arithmetic, so that hundreds need not be written. */
export function createChakradarClassifier(material: TihaiMaterial, sections: readonly Section[]) {
  const lengths = measureMaterial(material, 'lastStroke');
  const onsets = listOnsets(material.phrase).map((onset) => onset + (lengths.openingTicks ?? 0));
  const closingOnset = getItemAt(onsets, -1);
  const farmaishiOnsets = [closingOnset, closingOnset, closingOnset];
  const kamaliOnsets = endsInThreeDhas(material.phrase) ? onsets.slice(-3) : null;

  return function classifyChakradar(placement: Placement): ChakradarForm {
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
