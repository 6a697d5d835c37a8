// What each key of the cell editor does.
import { changeCellDivision, deleteCellUnit, replaceUnit, writeCells } from '../../music/edits';
import { getCell, type Cell, type Division, type UnitAddress } from '../../music/model';
import type { SoundUnit, Unit } from '../../music/units';
import type { Failure } from '../../utils/result';
import { getCursorDivision, type Editor, type EditorState } from './editorStore';

export function getCursorCell({ composition, cursor }: EditorState): Cell {
  return getCell(composition.sections, cursor);
}

/** Moves to `unitIndex`, or to the next matra if that is past the end of the cell. */
function advanceCursor(cursor: UnitAddress, unitIndex: number, division: Division): UnitAddress {
  return unitIndex < division
    ? { ...cursor, unitIndex }
    : { ...cursor, matraIndex: cursor.matraIndex + 1, unitIndex: 0 };
}

/** Writes `unit` at the cursor and advances the cursor. */
export function enterUnit(editor: Editor, unit: Unit): Failure | null {
  const state = editor.store.getState();
  const { composition, cursor } = state;
  const division = getCursorDivision(state);
  const written = replaceUnit(composition, cursor, unit, division);
  if (!written.ok) return written;

  const nextCursor = advanceCursor(cursor, cursor.unitIndex + 1, division);
  editor.applyEdit(written.value, {
    cursor: nextCursor,
    division,
    isCursorPlaced: false,
    selection: null,
  });
  return null;
}

function findPreviousUnit({ composition, cursor }: EditorState): UnitAddress {
  if (cursor.unitIndex > 0) return { ...cursor, unitIndex: cursor.unitIndex - 1 };
  if (cursor.matraIndex === 0) return cursor;
  const address = { ...cursor, matraIndex: cursor.matraIndex - 1 };
  return { ...address, unitIndex: (getCell(composition.sections, address)?.length ?? 1) - 1 };
}

/** Deletes the tapped unit, or otherwise the unit before the cursor, like a backspace. */
export function deleteUnit(editor: Editor): void {
  const state = editor.store.getState();
  const cursor =
    state.isCursorPlaced && getCursorCell(state) ? state.cursor : findPreviousUnit(state);
  const cell = getCell(state.composition.sections, cursor);
  const written =
    cell && writeCells(state.composition, cursor, [deleteCellUnit(cell, cursor.unitIndex)]);
  if (written?.ok) editor.applyEdit(written.value, { cursor, isCursorPlaced: false });
  else editor.store.setState({ cursor, isCursorPlaced: false });
}

/** The strokes that `setDivision` would remove from the cell at the cursor. */
export function listUnitsDroppedByDivision(
  editor: Editor,
  division: Division,
): readonly SoundUnit[] {
  const cell = getCursorCell(editor.store.getState());
  return cell ? changeCellDivision(cell, division).droppedUnits : [];
}

export function setDivision(editor: Editor, division: Division): void {
  const state = editor.store.getState();
  const cell = getCursorCell(state);
  if (cell?.length === division) return editor.store.setState({ division });
  if (!cell) return editor.store.setState({ division, cursor: { ...state.cursor, unitIndex: 0 } });

  const { units } = changeCellDivision(cell, division);
  const written = writeCells(state.composition, state.cursor, [units]);
  if (!written.ok) return;
  // While typing, continue after the last unit entered so that the next key does not overwrite it.
  const unitIndex =
    state.cursor.unitIndex === 0 ? 0 : units.findLastIndex((unit) => unit.kind !== 'sustain') + 1;
  editor.applyEdit(written.value, {
    division,
    cursor: advanceCursor(state.cursor, unitIndex, division),
  });
}
