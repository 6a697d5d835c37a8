// The commands of the note, delete and division keys.
import {
  changeCellDivision,
  deleteCellUnit,
  resampleUnits,
  restyleCells,
  writeCells,
} from '../../../music/edits';
import {
  getPart,
  getPartCell,
  isDivision,
  type Cell,
  type Composition,
  type Division,
  type UnitAddress,
} from '../../../music/model';
import { describeUnit } from '../../../music/notation';
import { SUSTAIN, type SwaraUnit, type Unit } from '../../../music/units';
import { getItemAt, repeatItem, replaceItem } from '../../../utils/arrays';
import { createSuccess } from '../../../utils/result';
import { createEdit, type Command, type Edit } from '../command';
import {
  getCursorCell,
  getCursorDivision,
  resolveCursor,
  type Cursor,
  type EditorState,
} from '../editorState';

/** Moves to `unitIndex`, or to the next matra if that is past the end of the cell. */
function advanceCursor(cursor: Cursor, unitIndex: number, division: Division): Cursor {
  return unitIndex < division
    ? { ...cursor, unitIndex }
    : { ...cursor, matraIndex: cursor.matraIndex + 1, unitIndex: 0 };
}

function describeDivisionLoss(division: Division): Edit['describeLoss'] {
  return (lostStrokes) => ({
    title: 'Remove notes?',
    message: `A division of ${division} leaves no room for ${lostStrokes.map(describeUnit).join(', ')}.`,
    confirmLabel: 'Remove',
  });
}

/** The matra at the cursor, in the division that the next key uses. */
export function getCursorUnits(state: EditorState): Cell {
  const cell = getCursorCell(state);
  const division = getCursorDivision(state);
  return cell && cell.length !== division ? changeCellDivision(cell, division) : cell;
}

/** Writes `unit` at the cursor and advances the cursor. */
export function enterUnit(unit: Unit): Command {
  return (state) => {
    const { composition, cursor, isDivisionChosen } = state;
    const division = getCursorDivision(state);
    const units = getCursorUnits(state) ?? repeatItem<Unit>(SUSTAIN, division);
    const unitIndex = Math.min(cursor.unitIndex, division - 1);
    return createEdit(writeCells(composition, cursor, [replaceItem(units, unitIndex, unit)]), {
      cursor: advanceCursor(cursor, unitIndex + 1, division),
      selection: null,
      keypad: { division, isDivisionChosen, isCursorPlaced: false },
      movesNotes: getCursorCell(state) !== null && getCursorCell(state) !== units,
      targetUnits: [getItemAt(units, unitIndex)],
      describeLoss: describeDivisionLoss(division),
    });
  };
}

/** The unit before `cursor` in its part, or null at the start of the part. */
export function findPreviousUnit({ sections }: Composition, cursor: Cursor): Cursor | null {
  if (cursor.unitIndex > 0) return { ...cursor, unitIndex: cursor.unitIndex - 1 };
  if (cursor.matraIndex === getPart(sections, cursor.partIndex).startIndex) return null;
  const address = { ...cursor, matraIndex: cursor.matraIndex - 1 };
  return { ...address, unitIndex: (getPartCell(sections, address)?.length ?? 1) - 1 };
}

/** Deletes the tapped unit, or otherwise the unit before the cursor, like a backspace. */
export const deleteUnit: Command = (state) => {
  const { composition } = state;
  const unit = getCursorCell(state)?.[state.cursor.unitIndex];
  const isEmptySlot = !unit || (unit.kind === 'sustain' && state.cursor.unitIndex > 0);
  const cursor =
    state.isCursorPlaced && !isEmptySlot
      ? state.cursor
      : findPreviousUnit(composition, state.cursor);
  if (!cursor) return createSuccess({ composition });

  const cell = getPartCell(composition.sections, cursor);
  if (!cell) return createSuccess({ composition, cursor, keypad: { isCursorPlaced: false } });
  return createEdit(writeCells(composition, cursor, [deleteCellUnit(cell, cursor.unitIndex)]), {
    cursor,
    keypad: {
      isCursorPlaced: false,
      division: isDivision(cell.length) ? cell.length : state.division,
    },
    targetUnits: [getItemAt(cell, cursor.unitIndex)],
  });
};

/** Where the cursor goes when `cell` becomes `units`. */
function findRedividedCursor(
  state: EditorState,
  cell: readonly Unit[],
  division: Division,
): Cursor {
  const { cursor, isCursorPlaced } = state;
  if (!isCursorPlaced) {
    // Keying continues after the last unit entered, so the next key does not overwrite it.
    const lastIndex = changeCellDivision(cell, division).findLastIndex(
      (unit) => unit.kind !== 'sustain',
    );
    return advanceCursor(cursor, Math.max(0, lastIndex) + 1, division);
  }
  const unitIndex = resampleUnits(cell, division)
    ? Math.floor((cursor.unitIndex * division) / cell.length)
    : cursor.unitIndex;
  return { ...cursor, unitIndex };
}

export function setDivision(division: Division): Command {
  return (state) => {
    const { composition, cursor, isCursorPlaced } = state;
    const cell = getCursorCell(state);
    const keypad = { division, isDivisionChosen: true, isCursorPlaced };
    // A matra that keying has only just reached is not the user's target until a note is keyed in it.
    const isUntouched = !isCursorPlaced && cursor.unitIndex === 0;
    if (!cell || cell.length === division || isUntouched) {
      return createSuccess({ composition, keypad });
    }

    const write = resampleUnits(cell, division) ? restyleCells : writeCells;
    return createEdit(write(composition, cursor, [changeCellDivision(cell, division)]), {
      cursor: findRedividedCursor(state, cell, division),
      keypad,
      movesNotes: true,
      describeLoss: describeDivisionLoss(division),
    });
  };
}

/** Replaces the swara at `address`, keeping its ornaments. */
export function replaceSwara(address: UnitAddress, swara: SwaraUnit): Command {
  return ({ composition }) => {
    const target = resolveCursor(composition, address);
    const cell = getPartCell(composition.sections, target) ?? [];
    const unit = getItemAt(cell, address.unitIndex);
    return createEdit(
      writeCells(composition, target, [
        replaceItem(cell, address.unitIndex, { ...unit, ...swara }),
      ]),
      { targetUnits: [unit] },
    );
  };
}
