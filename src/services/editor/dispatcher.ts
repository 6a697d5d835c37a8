import type { StoreApi } from 'zustand/vanilla';
import { countLayers, getPart, listParts, type Composition } from '../../music/model';
import type { SoundUnit } from '../../music/units';
import { formatCount } from '../../utils/numbers';
import type { Failure } from '../../utils/result';
import type { DialogRequest } from '../dialog';
import { findLimitViolation } from '../storage/storageLimits';
import type { Command, Edit, LossQuestion } from './command';
import {
  clampSelection,
  getCursorPart,
  resolveCursor,
  type CursorTarget,
  type EditorState,
  type Snapshot,
} from './editorState';
import { listLostStrokes } from './loss';

const MAX_UNDO_STEP_COUNT = 100;

export function takeSnapshot({ composition, cursor, layerIds }: EditorState): Snapshot {
  return { composition, cursor, layerIds };
}

function describeReplacement(lostStrokes: readonly SoundUnit[]): LossQuestion {
  return {
    title: 'Replace notes?',
    message: `This replaces ${formatCount(lostStrokes.length, 'note')} that you have written.`,
    confirmLabel: 'Replace',
  };
}

/** Keeps the cursor on the same matra of its part when an earlier part changes length. */
function carryCursor(state: EditorState, { sections }: Composition): CursorTarget {
  const { cursor } = state;
  if (listParts(sections).length !== listParts(state.composition.sections).length) {
    const matraIndex = Math.min(cursor.matraIndex, getCursorPart(state).endIndex - 1);
    return { ...cursor, matraIndex, partIndex: undefined };
  }
  const shiftCount =
    getPart(sections, cursor.partIndex).startIndex - getCursorPart(state).startIndex;
  return { ...cursor, matraIndex: cursor.matraIndex + shiftCount };
}

function assignLayerIds(state: EditorState, { composition, layerIds = state.layerIds }: Edit) {
  const addedCount = countLayers(composition.sections) - layerIds.length;
  if (addedCount === 0) return { layerIds };
  return {
    layerIds: Array.from(
      { length: layerIds.length + addedCount },
      (_, layerIndex) => layerIds[layerIndex] ?? state.nextLayerId + layerIndex - layerIds.length,
    ),
    nextLayerId: state.nextLayerId + Math.max(0, addedCount),
  };
}

function recordUndoStep(state: EditorState, edit: Edit): Partial<EditorState> {
  if (edit.composition === state.composition) return {};
  const isMerged = edit.mergeKey === state.mergeKey;
  return {
    mergeKey: edit.mergeKey ?? null,
    undoStack: isMerged
      ? state.undoStack
      : [...state.undoStack, takeSnapshot(state)].slice(-MAX_UNDO_STEP_COUNT),
    redoStack: [],
  };
}

function applyEdit(state: EditorState, edit: Edit): Partial<EditorState> {
  const { composition, selection = state.selection } = edit;
  return {
    composition,
    cursor: resolveCursor(composition, edit.cursor ?? carryCursor(state, composition)),
    selection: clampSelection(composition, selection),
    isPastePanelOpen: false,
    isKanPending: false,
    ...(edit.cursor && { isCursorPlaced: true, isDivisionChosen: false }),
    ...edit.keypad,
    ...assignLayerIds(state, edit),
    ...recordUndoStep(state, edit),
  };
}

/** Returns the only function that changes a composition. `onApplied` runs once the edit is made. */
export function createDispatcher(
  store: StoreApi<EditorState>,
  showDialog: (request: DialogRequest) => void,
) {
  return function dispatch(command: Command, onApplied?: () => void): void {
    const state = store.getState();
    const result = command(state);
    const alternatives = (result.alternatives ?? []).map((alternative) => ({
      label: alternative.label,
      onPress: () => dispatch(alternative.command, onApplied),
    }));
    const showRefusal = ({ reason }: Failure) =>
      showDialog({ title: 'Nothing was changed', message: reason, actions: alternatives });

    if (!result.ok) return showRefusal(result);
    const edit = result.value;
    const violation = findLimitViolation(edit.composition);
    if (violation) return showRefusal(violation);

    function commitEdit(): void {
      // A confirmation covers only the composition that it was asked about.
      if (store.getState().composition !== state.composition) return;
      store.setState(applyEdit(store.getState(), edit));
      onApplied?.();
    }

    const lostStrokes = listLostStrokes(state, edit);
    if (lostStrokes.length === 0) return commitEdit();
    const { title, message, confirmLabel } = (edit.describeLoss ?? describeReplacement)(
      lostStrokes,
    );
    showDialog({
      title,
      message,
      actions: [...alternatives, { label: confirmLabel, isDestructive: true, onPress: commitEdit }],
    });
  };
}
