import isDeepEqual from 'fast-deep-equal';
import { countLayers, getLayerCells, type Composition } from '../model';
import { generatePalta } from './generate';

/** Whether the grid differs from what its saved spec generates. */
export function hasPaltaEdits(composition: Composition): boolean {
  const { paltaSpec, sections } = composition;
  const generated = paltaSpec && generatePalta(composition, paltaSpec);
  if (!generated?.ok || countLayers(sections) > 1) return true;
  const generatedCells = getLayerCells(generated.value.composition.sections, 0);
  return !isDeepEqual(getLayerCells(sections, 0), generatedCells);
}
