import { repeatItem, replaceItem } from '../../utils/arrays';
import type { Cell, Division } from '../model';
import { SUSTAIN, type Unit } from '../units';

/** Replaces a unit with a sustain. Deleting the first unit of an otherwise empty cell blanks it. */
export function deleteCellUnit(units: readonly Unit[], unitIndex: number): Cell {
  const remaining = replaceItem(units, unitIndex, SUSTAIN);
  const isEmpty = remaining.every((unit) => unit.kind === 'sustain');
  return isEmpty && unitIndex === 0 ? null : remaining;
}

/** Returns null when some onset is between two units of `division`. */
export function resampleUnits(units: readonly Unit[], division: number): Unit[] | null {
  const resampled = repeatItem<Unit>(SUSTAIN, division);
  for (const [index, unit] of units.entries()) {
    const continuesRest = unit.kind === 'rest' && units[index - 1]?.kind === 'rest';
    if (unit.kind === 'sustain' || continuesRest) continue;
    if ((index * division) % units.length !== 0) return null;
    resampled[(index * division) / units.length] = unit;
  }
  return resampled;
}

/**
 * Keeps the onsets where `division` can ("SR" to "S-R-"). Otherwise each unit keeps its index
 * ("SR" to "SR-"), and units past the end are dropped.
 */
export function changeCellDivision(units: readonly Unit[], division: Division): Unit[] {
  return (
    resampleUnits(units, division) ??
    Array.from({ length: division }, (_, index) => units[index] ?? SUSTAIN)
  );
}
