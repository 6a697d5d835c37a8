// The commands of the selection panel.
import {
  changeSpeed,
  insertMatras,
  saveReading,
  shiftOctave,
  transformRange,
  writeCells,
  type Speed,
} from '../../../music/edits';
import {
  convertToTickRange,
  getPart,
  getRangeCells,
  listReadings,
  moveReading,
  TICKS_PER_MATRA,
  type Cell,
  type Composition,
  type MatraRange,
  type PlacedReading,
} from '../../../music/model';
import type { Unit } from '../../../music/units';
import { createSuccess, mapResult } from '../../../utils/result';
import { createEdit, type Command } from '../command';

/** Copied matras. The readings are positioned from the first of them. */
export interface Clipping {
  readonly cells: readonly Cell[];
  readonly readings: readonly PlacedReading[];
}

export function copyRange({ sections }: Composition, range: MatraRange): Clipping {
  const { startTick, endTick } = convertToTickRange(range);
  const readings = listReadings(sections)
    .filter(
      (reading) =>
        reading.layerIndex === range.layerIndex &&
        reading.startTick >= startTick &&
        reading.endTick <= endTick,
    )
    .map((reading) => moveReading(reading, -startTick));
  return { cells: getRangeCells(sections, range), readings };
}

export function listRangeUnits({ sections }: Composition, range: MatraRange): Unit[] {
  return getRangeCells(sections, range).flatMap((cell) => cell ?? []);
}

/** Overwrites from the cursor, which is at the start of any selection, and selects the result. */
export function pasteClipping({ cells, readings }: Clipping): Command {
  return ({ composition, cursor }) => {
    const { layerIndex, matraIndex } = cursor;
    const written = writeCells(composition, cursor, cells);
    if (!written.ok) return written;
    const pastedReadings = readings.map((reading) => ({
      ...moveReading(reading, matraIndex * TICKS_PER_MATRA),
      layerIndex,
    }));
    const endIndex = Math.min(
      matraIndex + cells.length,
      getPart(written.value.sections, cursor.partIndex).endIndex,
    );
    return createSuccess({
      composition: pastedReadings.reduce(saveReading, written.value),
      selection: { layerIndex, startIndex: matraIndex, endIndex },
    });
  };
}

export function clearRange(range: MatraRange): Command {
  return ({ composition }) =>
    mapResult(
      transformRange(composition, range, (cells) => createSuccess(cells.map(() => null))),
      (cleared) => ({
        composition: cleared.composition,
        targetUnits: listRangeUnits(composition, range),
      }),
    );
}

/** Removes the matras and closes the gap. */
export function deleteRange(range: MatraRange): Command {
  return ({ composition }) =>
    mapResult(
      transformRange(composition, range, () => createSuccess([])),
      (deleted) => ({
        composition: deleted.composition,
        selection: null,
        movesNotes: true,
        targetUnits: listRangeUnits(composition, range),
      }),
    );
}

export function insertBlanks(range: MatraRange): Command {
  return ({ composition }) => createEdit(insertMatras(composition, range), { movesNotes: true });
}

export function setRangeSpeed(range: MatraRange, speed: Speed): Command {
  return ({ composition }) =>
    mapResult(
      transformRange(composition, range, (cells) => changeSpeed(cells, speed)),
      (changed) => ({
        composition: changed.composition,
        selection: changed.range,
        movesNotes: true,
      }),
    );
}

export function shiftRangeOctave(range: MatraRange, direction: 1 | -1): Command {
  return ({ composition }) =>
    createEdit(shiftOctave(composition, range, direction), {
      targetUnits: listRangeUnits(composition, range),
    });
}
