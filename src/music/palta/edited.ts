import isDeepEqual from 'fast-deep-equal';
import { getItemAt } from '../../utils/arrays';
import { countLayers, getLayerCells, type Cell, type Composition } from '../model';
import { isSoundUnit } from '../units';
import { generatePalta } from './generate';

/** A format 1 palta in fives or sevens holds each group's last note, to fill a division of 6 or 8. */
function removeGroupPadding(cell: Cell, grouping: number): Cell {
  const isPadded =
    [5, 7].includes(grouping) && cell?.length === grouping + 1 && !isSoundUnit(getItemAt(cell, -1));
  return isPadded ? cell.slice(0, grouping) : cell;
}

/** Whether the grid differs from what its saved spec generates. */
export function hasPaltaEdits(composition: Composition): boolean {
  const { paltaSpec, sections } = composition;
  if (!paltaSpec || countLayers(sections) > 1) return true;
  const generated = generatePalta(composition, paltaSpec);
  if (!generated.ok) return true;
  const generatedCells = getLayerCells(generated.value.composition.sections, 0);
  const cells = getLayerCells(sections, 0).map((cell) =>
    removeGroupPadding(cell, paltaSpec.grouping),
  );
  return !isDeepEqual(cells, generatedCells);
}
