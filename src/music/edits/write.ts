// Every change to notes goes through `replacePartLayer`, so no edit can reach another part.
import { getItemAt, replaceItem } from '../../utils/arrays';
import { wrapIndex } from '../../utils/numbers';
import { createFailure, type Failure, type Result } from '../../utils/result';
import {
  addTicks,
  containsBol,
  convertCellsToSpans,
  convertToMatraInterval,
  convertToTickRange,
  getLayerCells,
  getMatraIndex,
  getPart,
  getPartCell,
  listReadings,
  measureSpans,
  moveReading,
  packSpans,
  sliceSpans,
  TICKS_PER_MATRA,
  type Cell,
  type Composition,
  type GridRange,
  type GridTick,
  type MatraRange,
  type PartAddress,
  type PartLayer,
  type PlacedReading,
  type Section,
  type Span,
} from '../model';
import { growSections, replacePart } from './grow';
import { overlapsReading, storeReadings } from './readings';

/** Only a tihai may contain bols. */
export function findBolViolation({ type }: Composition, cells: readonly Cell[]): Failure | null {
  return type !== 'tihai' && cells.some(containsBol)
    ? createFailure(`A ${type} uses swaras only.`)
    : null;
}

/** Distributes `cells` over `sections`, padding with blanks. Unchanged sections keep their identity. */
function storeLayer(
  sections: readonly Section[],
  layerIndex: number,
  cells: readonly Cell[],
): Section[] {
  let startOffset = 0;
  return sections.map((section) => {
    const current = getItemAt(section.layers, layerIndex);
    const updated = current.map((_, offset) => cells[startOffset + offset] ?? null);
    startOffset += current.length;
    if (updated.every((cell, offset) => cell === current[offset])) return section;
    return { ...section, layers: replaceItem(section.layers, layerIndex, updated) };
  });
}

/** `cells` and `readings` are relative to the part, which grows by whole avartans to hold them. */
function replacePartLayer(
  composition: Composition,
  { partIndex, layerIndex }: PartLayer,
  cells: readonly Cell[],
  readings: readonly PlacedReading[],
): Result<Composition> {
  const part = getPart(composition.sections, partIndex);
  const grown = growSections(part.sections, cells.findLastIndex((cell) => cell !== null) + 1);
  return replacePart(
    composition,
    part,
    storeReadings(storeLayer(grown, layerIndex, cells), readings),
  );
}

/**
 * Replaces `range` with `cells` and moves the rest of the part's layer to follow them.
 * Readings that overlap `range` end, and later ones move with their notes.
 */
export function spliceCells(
  composition: Composition,
  range: MatraRange & PartLayer,
  cells: readonly Cell[],
): Result<Composition> {
  const violation = findBolViolation(composition, cells);
  if (violation) return violation;

  const { layerIndex } = range;
  const part = getPart(composition.sections, range.partIndex);
  const startIndex = range.startIndex - part.startIndex;
  const endIndex = range.endIndex - part.startIndex;
  if (startIndex < 0) return createFailure('There is no room before the first matra of this part.');

  const current = getLayerCells(part.sections, layerIndex);
  const preceding = Array.from({ length: startIndex }, (_, offset) => current[offset] ?? null);
  const replacedRange = convertToTickRange({ startIndex, endIndex });
  const shiftTicks = (cells.length - (endIndex - startIndex)) * TICKS_PER_MATRA;
  const readings = listReadings(part.sections)
    .filter((reading) => !overlapsReading(reading, layerIndex, replacedRange))
    .map((reading) =>
      reading.layerIndex === layerIndex && reading.startTick >= replacedRange.endTick
        ? moveReading(reading, shiftTicks)
        : reading,
    );
  return replacePartLayer(
    composition,
    range,
    [...preceding, ...cells, ...current.slice(endIndex)],
    readings,
  );
}

/** Overwrites cells from `start`. */
export function writeCells(
  composition: Composition,
  start: PartAddress,
  cells: readonly Cell[],
): Result<Composition> {
  return spliceCells(
    composition,
    { ...start, startIndex: start.matraIndex, endIndex: start.matraIndex + cells.length },
    cells,
  );
}

/** Like `writeCells`, for cells that keep every onset, so the readings over them still apply. */
export function restyleCells(
  composition: Composition,
  start: PartAddress,
  cells: readonly Cell[],
): Result<Composition> {
  const written = writeCells(composition, start, cells);
  if (!written.ok) return written;
  const part = getPart(written.value.sections, start.partIndex);
  const readings = listReadings(getPart(composition.sections, start.partIndex).sections);
  return replacePart(written.value, part, storeReadings(part.sections, readings));
}

/** Overwrites from `gridTick`, which may be mid-matra. The rest of a partly written matra is kept. */
export function writeSpans(
  composition: Composition,
  target: PartLayer,
  gridTick: GridTick,
  spans: readonly Span[],
): Result<Composition> {
  const getAddress = (tick: GridTick) => ({ ...target, matraIndex: getMatraIndex(tick) });
  const readMatraAt = (tick: GridTick) =>
    convertCellsToSpans([getPartCell(composition.sections, getAddress(tick))]);

  const endTick = addTicks(gridTick, measureSpans(spans));
  const endOffset = wrapIndex(endTick, TICKS_PER_MATRA);
  const prefix = sliceSpans(readMatraAt(gridTick), 0, wrapIndex(gridTick, TICKS_PER_MATRA));
  const suffix = endOffset > 0 ? sliceSpans(readMatraAt(endTick), endOffset, TICKS_PER_MATRA) : [];
  const packed = packSpans([...prefix, ...spans, ...suffix]);
  if (!packed.ok) return packed;
  return writeCells(composition, getAddress(gridTick), packed.value);
}

/** Clears `range`. A partly cleared matra becomes blank if only rests remain. */
export function clearTickRange(
  composition: Composition,
  target: PartLayer,
  range: GridRange,
): Result<Composition> {
  const { startIndex, endIndex } = convertToMatraInterval(range);
  const cleared = writeSpans(composition, target, range.startTick, [
    { unit: null, ticks: range.endTick - range.startTick },
  ]);
  if (!cleared.ok) return cleared;
  const cells = Array.from({ length: endIndex - startIndex }, (_, offset) => {
    const cell = getPartCell(cleared.value.sections, {
      ...target,
      matraIndex: startIndex + offset,
    });
    return cell?.every((unit) => unit.kind === 'rest') ? null : cell;
  });
  return writeCells(cleared.value, { ...target, matraIndex: startIndex }, cells);
}
