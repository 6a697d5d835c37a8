import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useEditor, useEditorState } from '../contexts/EditorContext';
import type { MatraInterval } from '../music/model';
import type { EditorState } from '../services/editor/editorState';
import {
  buildPlayRequest,
  DEFAULT_TRANSPORT_OPTIONS,
  type TransportOptions,
} from '../services/playback/transport';
import { usePlayback } from './usePlayback';

/** Play shows the panel until the sound ends. Opening or touching it keeps it open. */
type PanelMode = 'closed' | 'whilePlaying' | 'open';

/** Whether the user tapped or selected in the grid. An edit also moves the cursor. */
function isGridTouch(state: EditorState, previous: EditorState): boolean {
  return state.cursor !== previous.cursor && state.composition === previous.composition;
}

/** Plays the editor's composition. The sound follows every edit and option while it plays. */
export function useEditorPlayback() {
  const editor = useEditor();
  const { isPlaying, playhead, playLive, stop } = usePlayback();
  const [optionsStore] = useState(() => createStore(() => DEFAULT_TRANSPORT_OPTIONS));
  const options = useStore(optionsStore);
  const [panelMode, setPanelMode] = useState<PanelMode>('closed');
  const isPanelOpen = panelMode === 'open' || (panelMode === 'whilePlaying' && isPlaying);
  const isEditing = useEditorState((state) => state.isKeypadOpen || state.selection !== null);

  useEffect(() => {
    if (panelMode === 'closed') return;
    return editor.store.subscribe((state, previous) => {
      if (isGridTouch(state, previous)) setPanelMode('closed');
    });
  }, [editor, panelMode]);

  function startPlayback(range: MatraInterval | null, entryMatraIndex?: number): void {
    optionsStore.setState({ range });
    const isAccepted = playLive(() => ({
      ...buildPlayRequest(editor.store.getState(), optionsStore.getState()),
      entryMatraIndex,
    }));
    // A refused request leaves the earlier one playing, with its own range.
    if (!isAccepted) optionsStore.setState({ range: options.range });
    if (panelMode === 'closed') setPanelMode('whilePlaying');
  }

  return {
    isPlaying,
    playhead,
    options,
    updateOptions: (changes: Partial<TransportOptions>) => optionsStore.setState(changes),
    togglePlayback: () => (isPlaying ? stop() : startPlayback(editor.store.getState().selection)),
    playFromCursor: () => startPlayback(null, editor.store.getState().cursor.matraIndex),
    /** The grid stays with the cursor while notes are being edited. */
    followsPlayhead: isPanelOpen || !isEditing,
    isPanelOpen,
    openPanel: () => setPanelMode('open'),
    closePanel: () => setPanelMode('closed'),
  };
}

export type EditorPlayback = ReturnType<typeof useEditorPlayback>;
