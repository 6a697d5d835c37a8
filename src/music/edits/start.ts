import { repeatItem } from '../../utils/arrays';
import { createSuccess, type Result } from '../../utils/result';
import { countLayers, findWrittenRange, locateMatra, type Composition } from '../model';
import { spliceCells } from './range';

/** The matraIndex of the first written matra, or of the stored start while the grid is blank. */
export function getStartIndex({ sections, startMatra }: Composition): number {
  return findWrittenRange(sections)?.startIndex ?? startMatra - 1;
}

export function getStartMatra(composition: Composition): number {
  return locateMatra(composition.sections, getStartIndex(composition)).matraNumber;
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
