import { repeatItem } from '../arrays';
import type { Composition } from '../composition';
import { countLayers, findWrittenRange, locateMatra } from '../grid';
import { createSuccess, type Result } from '../result';
import { spliceCells } from './range';

/** The matra number of the first written matra, or the stored start while the grid is blank. */
export function getStartMatra({ sections, startMatra }: Composition): number {
  const written = findWrittenRange(sections);
  return written ? locateMatra(sections, written.startIndex).matraNumber : startMatra;
}

/** Moves all layers together so that the piece begins on `startMatra` of the same avartan. */
export function moveStart(composition: Composition, startMatra: number): Result<Composition> {
  const shiftCount = startMatra - getStartMatra(composition);
  const insertedBlanks = repeatItem(null, Math.max(0, shiftCount));
  let result = createSuccess<Composition>({ ...composition, startMatra });
  for (
    let layerIndex = 0;
    result.ok && layerIndex < countLayers(composition.sections);
    layerIndex++
  ) {
    result = spliceCells(
      result.value,
      { layerIndex, startIndex: 0, endIndex: Math.max(0, -shiftCount) },
      insertedBlanks,
    );
  }
  return result;
}
