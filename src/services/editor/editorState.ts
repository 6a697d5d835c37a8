import {
  countLayers,
  countMatras,
  findWrittenRange,
  getLayerCells,
  getPart,
  getPartAt,
  getPartCell,
  isDivision,
  listParts,
  locateInPart,
  type Cell,
  type CellAddress,
  type Composition,
  type Division,
  type MatraLocation,
  type MatraRange,
  type Part,
  type PartAddress,
  type UnitAddress,
} from '../../music/model';
import type { NotationKind } from '../../music/text';
import type { Octave } from '../../music/units';
import { getItemAt } from '../../utils/arrays';
import { clampNumber } from '../../utils/numbers';

/** May be one matra past the end of its part, where the next unit lengthens that part. */
export interface Cursor extends UnitAddress, PartAddress {}

/** The part defaults to the one that holds `matraIndex`, and the unit to the first. */
export type CursorTarget = CellAddress & Partial<Cursor>;

/** What an undo step restores. */
export interface Snapshot {
  readonly composition: Composition;
  readonly cursor: Cursor;
  /** One per layer. An id stays with its layer when another layer is removed. */
  readonly layerIds: readonly number[];
}

export interface KeypadState {
  readonly isKeypadOpen: boolean;
  readonly keypadKind: NotationKind;
  readonly octave: Octave;
  /** The division last used or chosen. */
  readonly division: Division;
  /** True from choosing a division until another matra is tapped. It then applies to written matras too. */
  readonly isDivisionChosen: boolean;
  /** True when a tap or an undo put the cursor here, false when a key moved it. */
  readonly isCursorPlaced: boolean;
  readonly isToolRowOpen: boolean;
  readonly isSecondBolPage: boolean;
  /** The next swara key adds a grace swara instead of a note. */
  readonly isKanPending: boolean;
}

export interface EditorState extends Snapshot, KeypadState {
  readonly undoStack: readonly Snapshot[];
  readonly redoStack: readonly Snapshot[];
  /** The `mergeKey` of the last edit. */
  readonly mergeKey: string | null;
  readonly selection: MatraRange | null;
  /** Takes the place of a selection past the end of a part, where there is no matra to select. */
  readonly isPastePanelOpen: boolean;
  readonly nextLayerId: number;
  readonly mutedLayerIds: readonly number[];
  readonly zoom: number;
}

export function resolveCursor({ sections }: Composition, target: CursorTarget): Cursor {
  const part =
    listParts(sections)[target.partIndex ?? -1] ?? getPartAt(sections, target.matraIndex);
  const address = {
    partIndex: part.partIndex,
    layerIndex: Math.min(target.layerIndex, countLayers(sections) - 1),
    matraIndex: clampNumber(target.matraIndex, part.startIndex, part.endIndex),
  };
  const unitCount = getPartCell(sections, address)?.length ?? 1;
  return { ...address, unitIndex: Math.min(target.unitIndex ?? 0, unitCount - 1) };
}

export function clampSelection(
  { sections }: Composition,
  selection: MatraRange | null,
): MatraRange | null {
  if (!selection || selection.layerIndex >= countLayers(sections)) return null;
  const { layerIndex, startIndex } = selection;
  const endIndex = Math.min(selection.endIndex, countMatras(sections));
  return endIndex > startIndex ? { layerIndex, startIndex, endIndex } : null;
}

export function getCursorPart({ composition, cursor }: EditorState): Part {
  return getPart(composition.sections, cursor.partIndex);
}

export function isCursorPastPart(state: EditorState): boolean {
  return state.cursor.matraIndex === getCursorPart(state).endIndex;
}

export function locateCursor({ composition, cursor }: EditorState): MatraLocation {
  return locateInPart(composition, cursor);
}

export function getCursorCell({ composition, cursor }: EditorState): Cell {
  return getPartCell(composition.sections, cursor);
}

function findPrecedingCell(state: EditorState): Cell {
  const { layerIndex, matraIndex } = state.cursor;
  const part = getCursorPart(state);
  return (
    getLayerCells(part.sections, layerIndex)
      .slice(0, matraIndex - part.startIndex)
      .findLast(Boolean) ?? null
  );
}

/** The division of the next key: the chosen one, else the matra's own, else that of the matra before. */
export function getCursorDivision(state: EditorState): Division {
  if (state.isDivisionChosen) return state.division;
  const cell = getCursorCell(state) ?? (state.isCursorPlaced ? findPrecedingCell(state) : null);
  return cell && isDivision(cell.length) ? cell.length : state.division;
}

export function listMutedLayers({ layerIds, mutedLayerIds }: EditorState): number[] {
  return layerIds.flatMap((id, layerIndex) => (mutedLayerIds.includes(id) ? layerIndex : []));
}

/** A section's first written matra, or its sam while it is blank. */
export function getSectionEntry(
  { sections }: Composition,
  sectionIndex: number,
  layerIndex: number,
): CursorTarget {
  const offset = findWrittenRange([getItemAt(sections, sectionIndex)])?.startIndex ?? 0;
  return { layerIndex, matraIndex: countMatras(sections.slice(0, sectionIndex)) + offset };
}

/** The matra after `range`, in the part where `range` ends. */
export function getCursorAfter(
  { sections }: Composition,
  { layerIndex, endIndex }: MatraRange,
): CursorTarget {
  return {
    layerIndex,
    matraIndex: endIndex,
    partIndex: getPartAt(sections, endIndex - 1).partIndex,
  };
}
