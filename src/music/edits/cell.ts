import { repeatItem } from '../../utils/arrays';
import type { Cell, Division } from '../model';
import { isSoundUnit, SUSTAIN, type SoundUnit, type Unit } from '../units';

/** Replaces a unit with a sustain. Deleting the first unit of an otherwise empty cell blanks it. */
export function deleteCellUnit(units: readonly Unit[], unitIndex: number): Cell {
  const remaining = units.map((unit, index) => (index === unitIndex ? SUSTAIN : unit));
  const isEmpty = remaining.every((unit) => unit.kind === 'sustain');
  return isEmpty && unitIndex === 0 ? null : remaining;
}

interface DivisionChange {
  readonly units: readonly Unit[];
  /** Strokes that do not fit. Callers confirm before applying a change that drops any. */
  readonly droppedUnits: readonly SoundUnit[];
}

/** Returns null when some onset is between two units of `division`. */
function resampleUnits(units: readonly Unit[], division: Division): Unit[] | null {
  const resampled = repeatItem<Unit>(SUSTAIN, division);
  for (const [index, unit] of units.entries()) {
    if (unit.kind === 'sustain') continue;
    if ((index * division) % units.length !== 0) return null;
    resampled[(index * division) / units.length] = unit;
  }
  return resampled;
}

/** Keeps the onsets where `division` can ("SR" to "S-R-"), and otherwise the order ("SR-"). */
export function changeCellDivision(units: readonly Unit[], division: Division): DivisionChange {
  const resampled = resampleUnits(units, division);
  if (resampled) return { units: resampled, droppedUnits: [] };

  const ordered = units.slice(division).some(isSoundUnit) ? units.filter(isSoundUnit) : units;
  return {
    units: Array.from({ length: division }, (_, index) => ordered[index] ?? SUSTAIN),
    droppedUnits: ordered.slice(division).filter(isSoundUnit),
  };
}
