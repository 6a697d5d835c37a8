import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { getStartIndex } from '../../music/edits';
import { countLayers, getPartCell, type Composition, type MatraRange } from '../../music/model';
import { getNotationKind } from '../../music/text';
import { getItemAt } from '../../utils/arrays';
import { clampNumber } from '../../utils/numbers';
import type { DialogRequest } from '../dialog';
import { createDispatcher, takeSnapshot } from './dispatcher';
import {
  clampSelection,
  getCursorCell,
  getSectionEntry,
  locateCursor,
  resolveCursor,
  type CursorTarget,
  type EditorState,
} from './editorState';

export const MIN_ZOOM = 0.5;
export const MAX_ZOOM = 2;

/** The state that a tap or an undo resets. */
const PLACED_CURSOR_STATE = {
  isCursorPlaced: true,
  isDivisionChosen: false,
  isKanPending: false,
  isPastePanelOpen: false,
  selection: null,
};

/** The state that may change without a command, because it is not part of the composition. */
type ViewState = Pick<
  EditorState,
  | 'isKeypadOpen'
  | 'keypadKind'
  | 'octave'
  | 'isToolRowOpen'
  | 'isSecondBolPage'
  | 'isKanPending'
  | 'isPastePanelOpen'
>;

function createInitialState(composition: Composition): EditorState {
  const layerCount = countLayers(composition.sections);
  return {
    ...PLACED_CURSOR_STATE,
    composition,
    cursor: resolveCursor(composition, { layerIndex: 0, matraIndex: getStartIndex(composition) }),
    layerIds: Array.from({ length: layerCount }, (_, layerIndex) => layerIndex),
    nextLayerId: layerCount,
    mutedLayerIds: [],
    undoStack: [],
    redoStack: [],
    mergeKey: null,
    isKeypadOpen: composition.type !== 'palta',
    keypadKind: getNotationKind(composition.sections),
    octave: 'madhya',
    division: 1,
    isToolRowOpen: false,
    isSecondBolPage: false,
    zoom: 1,
  };
}

/** A composition being edited. `showDialog` presents the dispatcher's refusals and questions. */
export function createEditor(initial: Composition, showDialog: (request: DialogRequest) => void) {
  const store = createStore(() => createInitialState(initial));
  const { getState, getInitialState, subscribe, setState } = store;

  function restoreSnapshot(
    source: 'undoStack' | 'redoStack',
    destination: 'undoStack' | 'redoStack',
  ): void {
    const state = getState();
    const snapshot = state[source].at(-1);
    if (!snapshot) return;
    setState({
      ...snapshot,
      ...PLACED_CURSOR_STATE,
      // A matra that the undo blanked keeps the division it was being keyed in.
      isCursorPlaced: getPartCell(snapshot.composition.sections, snapshot.cursor) !== null,
      [source]: state[source].slice(0, -1),
      [destination]: [...state[destination], takeSnapshot(state)],
      mergeKey: null,
    });
  }

  function moveCursor(target: CursorTarget): void {
    const state = getState();
    const cursor = resolveCursor(state.composition, target);
    const isSameBlankMatra = shallow(cursor, state.cursor) && !getCursorCell(state);
    setState({
      ...PLACED_CURSOR_STATE,
      cursor,
      isKeypadOpen: true,
      isDivisionChosen: state.isDivisionChosen && isSameBlankMatra,
    });
  }

  /** Leaves the cursor where it is if it is already in the section. */
  function moveCursorToSection(sectionIndex: number): void {
    const state = getState();
    if (locateCursor(state).sectionIndex === sectionIndex) return;
    moveCursor(getSectionEntry(state.composition, sectionIndex, state.cursor.layerIndex));
  }

  function selectRange(range: MatraRange | null): void {
    const { composition } = getState();
    const selection = clampSelection(composition, range);
    if (shallow(selection, getState().selection)) return;
    if (!selection) return setState({ selection });
    const cursor = resolveCursor(composition, {
      layerIndex: selection.layerIndex,
      matraIndex: selection.startIndex,
    });
    setState({ ...PLACED_CURSOR_STATE, selection, cursor });
  }

  function toggleMute(layerIndex: number): void {
    const { layerIds, mutedLayerIds } = getState();
    const layerId = getItemAt(layerIds, layerIndex);
    setState({
      mutedLayerIds: mutedLayerIds.includes(layerId)
        ? mutedLayerIds.filter((id) => id !== layerId)
        : [...mutedLayerIds, layerId],
    });
  }

  return {
    /** Read-only, so that `dispatch` is the only way to change the composition. */
    store: { getState, getInitialState, subscribe },
    dispatch: createDispatcher(store, showDialog),
    undo: () => restoreSnapshot('undoStack', 'redoStack'),
    redo: () => restoreSnapshot('redoStack', 'undoStack'),
    moveCursor,
    moveCursorToSection,
    selectRange,
    toggleMute,
    updateView: (changes: Partial<ViewState>) => setState(changes),
    setZoom: (zoom: number) => setState({ zoom: clampNumber(zoom, MIN_ZOOM, MAX_ZOOM) }),
    getComposition: () => getState().composition,
  };
}

export type Editor = ReturnType<typeof createEditor>;
