import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { getStartIndex } from '../../music/edits';
import {
  countLayers,
  countMatras,
  getCell,
  isDivision,
  locateMatra,
  type CellAddress,
  type Composition,
  type Division,
  type MatraRange,
  type UnitAddress,
} from '../../music/model';
import { getNotationKind, type NotationKind } from '../../music/text';
import { checkTihai, isDeliberateTihai, type TihaiCheck } from '../../music/tihai';
import { clampNumber } from '../../utils/numbers';

const MAX_UNDO_STEP_COUNT = 100;
export const MIN_ZOOM = 0.5;
export const MAX_ZOOM = 2;

interface Snapshot {
  readonly composition: Composition;
  /** May be one matra past the end, where the next unit would add an avartan. */
  readonly cursor: UnitAddress;
}

export interface EditorState extends Snapshot {
  readonly undoStack: readonly Snapshot[];
  readonly redoStack: readonly Snapshot[];
  /** Consecutive edits with the same key, such as a slider drag, share one undo step. */
  readonly mergeKey: string | null;
  /** True when a tap put the cursor here, false when a key advanced it. */
  readonly isCursorPlaced: boolean;
  /** The division that a blank matra inherits. */
  readonly division: Division;
  readonly selection: MatraRange | null;
  readonly isKeypadOpen: boolean;
  readonly keypadKind: NotationKind;
  readonly zoom: number;
}

type EditOptions = Partial<
  Pick<EditorState, 'cursor' | 'mergeKey' | 'isCursorPlaced' | 'division' | 'selection'>
>;

function clampCursor({ sections }: Composition, cursor: UnitAddress): UnitAddress {
  const address = {
    layerIndex: Math.min(cursor.layerIndex, countLayers(sections) - 1),
    matraIndex: clampNumber(cursor.matraIndex, 0, countMatras(sections)),
  };
  const unitCount = getCell(sections, address)?.length ?? 1;
  return { ...address, unitIndex: Math.min(cursor.unitIndex, unitCount - 1) };
}

function clampSelection(
  { sections }: Composition,
  selection: MatraRange | null,
): MatraRange | null {
  if (!selection || selection.layerIndex >= countLayers(sections)) return null;
  const endIndex = Math.min(selection.endIndex, countMatras(sections));
  return endIndex > selection.startIndex ? { ...selection, endIndex } : null;
}

/** The division at the cursor: the cell's own, or the inherited one for a blank. */
export function getCursorDivision({ composition, cursor, division }: EditorState): Division {
  const unitCount = getCell(composition.sections, cursor)?.length ?? division;
  return isDivision(unitCount) ? unitCount : division;
}

/** The checker reads the selection if there is one, else the cursor's layer. */
export function checkEditorTihai({
  composition,
  selection,
  cursor,
}: EditorState): TihaiCheck | null {
  const check = checkTihai(composition, selection ?? { layerIndex: cursor.layerIndex });
  return check && (composition.type === 'tihai' || isDeliberateTihai(check)) ? check : null;
}

/** A composition being edited, with its cursor, selection and undo history. */
export function createEditor(initial: Composition) {
  const firstMatraIndex = getStartIndex(initial);
  const store = createStore<EditorState>(() => ({
    composition: initial,
    cursor: clampCursor(initial, { layerIndex: 0, matraIndex: firstMatraIndex, unitIndex: 0 }),
    undoStack: [],
    redoStack: [],
    mergeKey: null,
    isCursorPlaced: true,
    division: 1,
    selection: null,
    isKeypadOpen: initial.type !== 'palta',
    keypadKind: getNotationKind(initial.sections),
    zoom: 1,
  }));

  function applyEdit(composition: Composition, options: EditOptions = {}): void {
    const state = store.getState();
    const { cursor = state.cursor, selection = state.selection, mergeKey = null } = options;
    const snapshot = { composition: state.composition, cursor: state.cursor };
    const isMerged = mergeKey !== null && mergeKey === state.mergeKey;
    store.setState({
      ...options,
      composition,
      mergeKey,
      cursor: clampCursor(composition, cursor),
      selection: clampSelection(composition, selection),
      undoStack: isMerged
        ? state.undoStack
        : [...state.undoStack, snapshot].slice(-MAX_UNDO_STEP_COUNT),
      redoStack: [],
    });
  }

  /** Changes the composition without adding an undo step. */
  function amendComposition(composition: Composition): void {
    store.setState({ composition });
  }

  function restoreSnapshot(
    source: 'undoStack' | 'redoStack',
    destination: 'undoStack' | 'redoStack',
  ): void {
    const state = store.getState();
    const snapshot = state[source].at(-1);
    if (!snapshot) return;
    store.setState({
      ...snapshot,
      [source]: state[source].slice(0, -1),
      [destination]: [
        ...state[destination],
        { composition: state.composition, cursor: state.cursor },
      ],
      mergeKey: null,
      selection: null,
    });
  }

  function moveCursor(address: CellAddress & { readonly unitIndex?: number }): void {
    const cursor = clampCursor(store.getState().composition, { unitIndex: 0, ...address });
    store.setState({ cursor, isCursorPlaced: true, isKeypadOpen: true, selection: null });
  }

  /** Leaves the cursor where it is if it is already in the section. */
  function moveCursorToSection(sectionIndex: number): void {
    const { composition, cursor } = store.getState();
    if (locateMatra(composition.sections, cursor.matraIndex).sectionIndex === sectionIndex) return;
    moveCursor({
      layerIndex: cursor.layerIndex,
      matraIndex: countMatras(composition.sections.slice(0, sectionIndex)),
    });
  }

  function selectRange(range: MatraRange | null): void {
    const selection = clampSelection(store.getState().composition, range);
    if (shallow(selection, store.getState().selection)) return;
    if (!selection) return store.setState({ selection });
    store.setState({
      selection,
      cursor: { layerIndex: selection.layerIndex, matraIndex: selection.startIndex, unitIndex: 0 },
    });
  }

  return {
    store,
    applyEdit,
    amendComposition,
    moveCursor,
    moveCursorToSection,
    selectRange,
    getComposition: () => store.getState().composition,
    setZoom: (zoom: number) => store.setState({ zoom: clampNumber(zoom, MIN_ZOOM, MAX_ZOOM) }),
    setKeypadOpen: (isKeypadOpen: boolean) => store.setState({ isKeypadOpen }),
    setKeypadKind: (keypadKind: NotationKind) => store.setState({ keypadKind }),
    undo: () => restoreSnapshot('undoStack', 'redoStack'),
    redo: () => restoreSnapshot('redoStack', 'undoStack'),
  };
}

export type Editor = ReturnType<typeof createEditor>;
