// Edits on a range of matras in one layer.
import { repeatItem } from '../../utils/arrays';
import { createFailure, createSuccess, type Result } from '../../utils/result';
import {
  convertCellsToSpans,
  countMatras,
  getPart,
  getRangeCells,
  NO_DIVISION_REASON,
  packSpans,
  splitRangeByPart,
  type Cell,
  type Composition,
  type MatraRange,
} from '../model';
import { describeSwara, SWARAS, transposeSwara, type Unit } from '../units';
import { restyleCells, spliceCells } from './write';

const SPEED_FACTORS = { half: 0.5, dugun: 2, tigun: 3, chaugun: 4 } as const;
export type Speed = keyof typeof SPEED_FACTORS;

interface RangeEdit {
  readonly composition: Composition;
  /** Where the rewritten cells are. */
  readonly range: MatraRange;
}

/** Replaces the cells of `range` with `transform` of them, separately in each part that it touches. */
export function transformRange(
  composition: Composition,
  range: MatraRange,
  transform: (cells: readonly Cell[]) => Result<readonly Cell[]>,
): Result<RangeEdit> {
  let edit = { composition, range };
  for (const share of splitRangeByPart(composition.sections, range)) {
    const cells = transform(getRangeCells(composition.sections, share));
    if (!cells.ok) return cells;
    // Earlier parts may have grown.
    const addedCount = countMatras(edit.composition.sections) - countMatras(composition.sections);
    const startIndex = share.startIndex + addedCount;
    const spliced = spliceCells(
      edit.composition,
      { ...share, startIndex, endIndex: share.endIndex + addedCount },
      cells.value,
    );
    if (!spliced.ok) return spliced;
    const partEndIndex = getPart(spliced.value.sections, share.partIndex).endIndex;
    const endIndex = Math.min(startIndex + cells.value.length, partEndIndex);
    edit = { composition: spliced.value, range: { ...range, endIndex } };
  }
  return createSuccess(edit);
}

/** Inserts as many blank matras as `range` has, before it, in each part that it touches. */
export function insertMatras(composition: Composition, range: MatraRange): Result<Composition> {
  let updated = composition;
  // Later parts go first, so a part that grows does not move a share that is still to be edited.
  for (const share of splitRangeByPart(composition.sections, range).reverse()) {
    const blanks = repeatItem(null, share.endIndex - share.startIndex);
    const spliced = spliceCells(updated, { ...share, endIndex: share.startIndex }, blanks);
    if (!spliced.ok) return spliced;
    updated = spliced.value;
  }
  return createSuccess(updated);
}

export function shiftOctave(
  composition: Composition,
  range: MatraRange,
  direction: 1 | -1,
): Result<Composition> {
  const shiftUnit = (unit: Unit) =>
    unit.kind === 'swara'
      ? transposeSwara(unit, (pitch) => pitch + direction * SWARAS.length)
      : unit;
  const blocked = getRangeCells(composition.sections, range)
    .flat()
    .flatMap((unit) => (unit?.kind === 'swara' ? [...(unit.kan ?? []), unit] : []))
    .find((swara) => !shiftUnit(swara));
  if (blocked) {
    return createFailure(
      `The selection has ${describeSwara(blocked)}, which cannot go ${direction > 0 ? 'higher' : 'lower'}.`,
    );
  }
  let shifted = composition;
  for (const share of splitRangeByPart(composition.sections, range)) {
    const cells = getRangeCells(composition.sections, share).map(
      (cell) => cell && cell.map((unit) => shiftUnit(unit) ?? unit),
    );
    const written = restyleCells(shifted, { ...share, matraIndex: share.startIndex }, cells);
    if (!written.ok) return written;
    shifted = written.value;
  }
  return createSuccess(shifted);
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
