// The commands of the keypad's tools row.
import { insertUnitAt, removeUnitAt, restyleCells } from '../../../music/edits';
import { getPartCell, type Composition } from '../../../music/model';
import {
  MAX_KAN_LENGTH,
  setOrnaments,
  type Ornaments,
  type SwaraUnit,
  type Unit,
} from '../../../music/units';
import { replaceItem } from '../../../utils/arrays';
import { createFailure } from '../../../utils/result';
import { createEdit, type Command } from '../command';
import { getCursorCell, type Cursor, type EditorState } from '../editorState';
import { findPreviousUnit } from './keys';

interface LocatedUnit<Value extends Unit = Unit> {
  readonly address: Cursor;
  readonly unit: Value;
}

function findUnitAt({ sections }: Composition, address: Cursor | null): LocatedUnit | null {
  const unit = address && getPartCell(sections, address)?.[address.unitIndex];
  return address && unit ? { address, unit } : null;
}

/** The swara that sounds at `address`, which is an earlier one if `address` holds a sustain. */
function findSoundingSwara(
  composition: Composition,
  address: Cursor | null,
): LocatedUnit<SwaraUnit> | null {
  let located = findUnitAt(composition, address);
  while (located?.unit.kind === 'sustain') {
    located = findUnitAt(composition, findPreviousUnit(composition, located.address));
  }
  return located?.unit.kind === 'swara' ? { address: located.address, unit: located.unit } : null;
}

/** The swara that an ornament key changes: the tapped one, or else the one just keyed. */
export function findOrnamentTarget(state: EditorState): LocatedUnit<SwaraUnit> | null {
  const { composition, cursor } = state;
  const isTapped = state.isCursorPlaced && getCursorCell(state) !== null;
  return findSoundingSwara(composition, isTapped ? cursor : findPreviousUnit(composition, cursor));
}

/** The swara whose meend arrives at the ornament target. */
export function findMeendSource(state: EditorState): SwaraUnit | null {
  const { composition } = state;
  const target = findOrnamentTarget(state);
  const previous =
    target && findSoundingSwara(composition, findPreviousUnit(composition, target.address));
  return previous?.unit.meend ? previous.unit : null;
}

function changeOrnaments(getChanges: (swara: SwaraUnit) => Ornaments): Command {
  return (state) => {
    const { composition } = state;
    const target = findOrnamentTarget(state);
    if (!target) return createFailure('Key or tap a swara first. Ornaments belong to a swara.');
    const { address, unit } = target;
    const ornamented = setOrnaments(unit, getChanges(unit));
    if ((ornamented.kan?.length ?? 0) > MAX_KAN_LENGTH) {
      return createFailure(`A kan has up to ${MAX_KAN_LENGTH} swaras.`);
    }
    const cell = replaceItem(
      getPartCell(composition.sections, address) ?? [],
      address.unitIndex,
      ornamented,
    );
    return createEdit(restyleCells(composition, address, [cell]), { targetUnits: [unit] });
  };
}

export function toggleOrnament(ornament: 'meend' | 'khatka'): Command {
  return changeOrnaments((swara) => ({ [ornament]: !swara[ornament] }));
}

export function addKanSwara(grace: SwaraUnit): Command {
  return changeOrnaments(({ kan = [] }) => ({ kan: [...kan, grace] }));
}

export const removeKan = changeOrnaments(() => ({ kan: [] }));

/** The highlighted unit, or the one just keyed while the cursor is on an empty slot. */
export function findReflowTarget({
  composition,
  cursor,
  isCursorPlaced,
}: EditorState): LocatedUnit | null {
  const highlighted = findUnitAt(composition, cursor);
  const isEmptySlot = !highlighted || (!isCursorPlaced && highlighted.unit.kind === 'sustain');
  return isEmptySlot ? findUnitAt(composition, findPreviousUnit(composition, cursor)) : highlighted;
}

const NO_NOTE_REASON = 'Tap a note first.';

export const insertNote: Command = (state) => {
  const target = findReflowTarget(state);
  if (!target) return createFailure(NO_NOTE_REASON);
  return createEdit(insertUnitAt(state.composition, target.address), {
    cursor: target.address,
    movesNotes: true,
  });
};

export const removeNote: Command = (state) => {
  const target = findReflowTarget(state);
  if (!target) return createFailure(NO_NOTE_REASON);
  return createEdit(removeUnitAt(state.composition, target.address), {
    cursor: target.address,
    movesNotes: true,
    targetUnits: [target.unit],
  });
};
