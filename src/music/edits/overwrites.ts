import { countLayers, getLayerCells, type Cell, type Composition } from '../model';
import { areUnitsEqual, isSoundUnit } from '../units';

/** Whether every stroke of `before` is at the same time in `after`, in whatever division. */
function keepsStrokes(before: Cell, after: Cell): boolean {
  if (before === null || before === after) return true;
  return before.every((unit, index) => {
    const counterpart = after?.[(index * after.length) / before.length];
    return !isSoundUnit(unit) || (counterpart !== undefined && areUnitsEqual(unit, counterpart));
  });
}

/** Counts the cells of `before` that lose a stroke in `after`. Callers confirm when this is not 0. */
export function countOverwrittenCells(before: Composition, after: Composition): number {
  let count = 0;
  for (let layerIndex = 0; layerIndex < countLayers(before.sections); layerIndex++) {
    const afterCells = getLayerCells(after.sections, layerIndex);
    count += getLayerCells(before.sections, layerIndex).filter(
      (cell, index) => !keepsStrokes(cell, afterCells[index] ?? null),
    ).length;
  }
  return count;
}
