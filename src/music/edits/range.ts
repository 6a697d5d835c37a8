// Edits on a range of matras in one layer.
import { repeatItem } from '../../utils/arrays';
import { createFailure, createSuccess, type Result } from '../../utils/result';
import {
  convertCellsToSpans,
  getLayerCells,
  getRangeCells,
  NO_DIVISION_REASON,
  packSpans,
  TICKS_PER_MATRA,
  type Cell,
  type Composition,
  type MatraRange,
} from '../model';
import { describeSwara, findSwaraAtPitch, getPitch, SWARAS, type Unit } from '../units';
import { writeCells } from './write';

const SPEED_FACTORS = { half: 0.5, dugun: 2, tigun: 3, chaugun: 4 } as const;
export type Speed = keyof typeof SPEED_FACTORS;

/** Replaces `range` with `cells` and moves the rest of the layer to follow them. */
export function spliceCells(
  composition: Composition,
  range: MatraRange,
  cells: readonly Cell[],
): Result<Composition> {
  const { layerIndex, startIndex, endIndex } = range;
  const shiftCount = cells.length - (endIndex - startIndex);
  const following = getLayerCells(composition.sections, layerIndex).slice(endIndex);
  const vacated = repeatItem(null, Math.max(0, -shiftCount));
  const written = writeCells(composition, { layerIndex, matraIndex: startIndex }, [
    ...cells,
    ...following,
    ...vacated,
  ]);

  const saved = composition.savedReading;
  const isReadingMoved =
    saved?.layerIndex === layerIndex && saved.startTick >= endIndex * TICKS_PER_MATRA;
  if (!written.ok || !isReadingMoved) return written;
  return createSuccess({
    ...written.value,
    savedReading: { ...saved, startTick: saved.startTick + shiftCount * TICKS_PER_MATRA },
  });
}

export function clearMatras(composition: Composition, range: MatraRange): Result<Composition> {
  return spliceCells(composition, range, repeatItem(null, range.endIndex - range.startIndex));
}

export function deleteMatras(composition: Composition, range: MatraRange): Result<Composition> {
  return spliceCells(composition, range, []);
}

/** Inserts as many blank matras as `range` has, before it. */
export function insertMatras(composition: Composition, range: MatraRange): Result<Composition> {
  const blanks = repeatItem(null, range.endIndex - range.startIndex);
  return spliceCells(composition, { ...range, endIndex: range.startIndex }, blanks);
}

export function shiftOctave(
  composition: Composition,
  range: MatraRange,
  direction: 1 | -1,
): Result<Composition> {
  const shiftUnit = (unit: Unit) =>
    unit.kind === 'swara' ? findSwaraAtPitch(getPitch(unit) + direction * SWARAS.length) : unit;
  const cells = getRangeCells(composition.sections, range);
  const blocked = cells.flat().find((unit) => unit && !shiftUnit(unit));
  if (blocked?.kind === 'swara') {
    return createFailure(
      `The selection has ${describeSwara(blocked)}, which cannot go ${direction > 0 ? 'higher' : 'lower'}.`,
    );
  }
  return spliceCells(
    composition,
    range,
    cells.map((cell) => cell && cell.map((unit) => shiftUnit(unit) ?? unit)),
  );
}

/** Rewrites `cells` at another speed. A last matra that is not filled holds its final unit. */
export function changeSpeed(cells: readonly Cell[], speed: Speed): Result<Cell[]> {
  // Repacking first removes sustains that would not divide evenly by the factor.
  const simplified = packSpans(convertCellsToSpans(cells));
  if (!simplified.ok) return simplified;
  const spans = convertCellsToSpans(simplified.value).map(({ unit, ticks }) => ({
    unit,
    ticks: ticks / SPEED_FACTORS[speed],
  }));
  if (spans.some(({ ticks }) => !Number.isInteger(ticks))) return createFailure(NO_DIVISION_REASON);
  return packSpans(spans);
}
