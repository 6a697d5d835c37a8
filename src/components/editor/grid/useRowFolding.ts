import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { useEditor } from '../../../contexts/EditorContext';
import {
  ALL_MATRAS,
  updateRetainedRanges,
  type FoldInput,
  type RetainedRanges,
} from '../../../music/notation';
import type { EditorState } from '../../../services/editor/editorState';

interface RowFolding {
  readonly retainedRanges: RetainedRanges;
  readonly setPartFolded: (partIndex: number, isFolded: boolean) => void;
}

function createFoldingStore() {
  return createStore<RowFolding>((setState, getState) => ({
    retainedRanges: new Map(),
    setPartFolded(partIndex, isFolded) {
      const retainedRanges = new Map(getState().retainedRanges);
      if (isFolded) retainedRanges.delete(partIndex);
      else retainedRanges.set(partIndex, ALL_MATRAS);
      setState({ retainedRanges });
    },
  }));
}

function getFoldInput({ composition, cursor }: EditorState): FoldInput {
  return { sections: composition.sections, cursor };
}

/** Tracks which blank rows stay shown. A store, so that it changes in the same render as the editor. */
export function useRowFolding(): RowFolding {
  const editor = useEditor();
  const [store] = useState(createFoldingStore);

  useEffect(
    () =>
      editor.store.subscribe((state, previous) => {
        if (state.composition === previous.composition && state.cursor === previous.cursor) return;
        store.setState(({ retainedRanges }) => ({
          retainedRanges: updateRetainedRanges(
            retainedRanges,
            getFoldInput(previous),
            getFoldInput(state),
          ),
        }));
      }),
    [editor, store],
  );

  return useStore(store);
}
