import { repeatItem } from '../../utils/arrays';
import { createFailure, createSuccess, type Failure, type Result } from '../../utils/result';
import {
  containsBol,
  convertCellsToSpans,
  convertToMatraInterval,
  countSectionMatras,
  getCell,
  getRangeCells,
  measureSpans,
  packSpans,
  replaceSections,
  sliceSpans,
  TICKS_PER_MATRA,
  type Cell,
  type CellAddress,
  type Composition,
  type Division,
  type Section,
  type Span,
  type TickRange,
  type Ticks,
  type UnitAddress,
} from '../model';
import { SUSTAIN, type Unit } from '../units';
import { growComposition } from './grow';

/** Only a tihai may contain bols. */
export function findBolViolation({ type }: Composition, cells: readonly Cell[]): Failure | null {
  return type !== 'tihai' && cells.some(containsBol)
    ? createFailure(`A ${type} uses swaras only.`)
    : null;
}

/** `startOffset` is the section offset of cells[0], and is negative when it is in an earlier section. */
function overwriteSection(
  section: Section,
  layerIndex: number,
  startOffset: number,
  cells: readonly Cell[],
): Section {
  const firstOffset = Math.max(0, startOffset);
  const endOffset = Math.min(countSectionMatras(section), startOffset + cells.length);
  if (firstOffset >= endOffset) return section;
  const written = cells.slice(firstOffset - startOffset, endOffset - startOffset);
  const layers = section.layers.map((layer, index) =>
    index === layerIndex
      ? layer.slice(0, firstOffset).concat(written, layer.slice(endOffset))
      : layer,
  );
  return { ...section, layers };
}

/** Overwrites cells from `start`, growing the grid for non-blank cells. Other data is shared. */
export function writeCells(
  composition: Composition,
  start: CellAddress,
  cells: readonly Cell[],
): Result<Composition> {
  const violation = findBolViolation(composition, cells);
  if (violation) return violation;
  const writtenCount = cells.findLastIndex((cell) => cell !== null) + 1;
  const grown = growComposition(
    composition,
    writtenCount > 0 ? start.matraIndex + writtenCount : 0,
  );
  if (!grown.ok) return grown;

  const sections: Section[] = [];
  let startOffset = start.matraIndex;
  for (const section of grown.value.sections) {
    sections.push(overwriteSection(section, start.layerIndex, startOffset, cells));
    startOffset -= countSectionMatras(section);
  }
  return createSuccess(replaceSections(composition, sections));
}

/** Overwrites from `gridTick`, which may be mid-matra. The rest of a partly written matra is kept. */
export function writeSpans(
  composition: Composition,
  layerIndex: number,
  gridTick: Ticks,
  spans: readonly Span[],
): Result<Composition> {
  const readMatraAt = (tick: Ticks) =>
    convertCellsToSpans([
      getCell(composition.sections, { layerIndex, matraIndex: Math.floor(tick / TICKS_PER_MATRA) }),
    ]);

  const endTick = gridTick + measureSpans(spans);
  const endOffset = endTick % TICKS_PER_MATRA;
  const prefix = sliceSpans(readMatraAt(gridTick), 0, gridTick % TICKS_PER_MATRA);
  const suffix = endOffset > 0 ? sliceSpans(readMatraAt(endTick), endOffset, TICKS_PER_MATRA) : [];
  const packed = packSpans([...prefix, ...spans, ...suffix]);
  if (!packed.ok) return packed;
  return writeCells(
    composition,
    { layerIndex, matraIndex: Math.floor(gridTick / TICKS_PER_MATRA) },
    packed.value,
  );
}

/** Clears `range`, in grid ticks. A partly cleared matra becomes blank if only rests remain. */
export function clearTickRange(
  composition: Composition,
  layerIndex: number,
  range: TickRange,
): Result<Composition> {
  const { startIndex, endIndex } = convertToMatraInterval(range);
  const cleared = writeSpans(composition, layerIndex, range.startTick, [
    { unit: null, ticks: range.endTick - range.startTick },
  ]);
  if (!cleared.ok) return cleared;
  const cells = getRangeCells(cleared.value.sections, { layerIndex, startIndex, endIndex }).map(
    (cell) => (cell?.every((unit) => unit.kind === 'rest') ? null : cell),
  );
  return writeCells(cleared.value, { layerIndex, matraIndex: startIndex }, cells);
}

/** A blank cell takes `division`, with sustains in its other units. */
export function replaceUnit(
  composition: Composition,
  address: UnitAddress,
  unit: Unit,
  division: Division = 1,
): Result<Composition> {
  const units = getCell(composition.sections, address) ?? repeatItem<Unit>(SUSTAIN, division);
  return writeCells(composition, address, [
    units.map((existing, index) => (index === address.unitIndex ? unit : existing)),
  ]);
}
