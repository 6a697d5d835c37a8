import { useEffect, useEffectEvent, useState } from 'react';
import { useEditor } from '../contexts/EditorContext';
import { listMutedLayers } from '../services/editor/editorState';
import { usePlayback } from './usePlayback';

interface TransportOptions {
  readonly isLooping: boolean;

  /** Null plays the selection, or else the whole piece. */
  readonly entryMatraIndex: number | null;
}

/** Plays the editor's composition with its loop, mute and start options. */
export function useEditorPlayback() {
  const editor = useEditor();
  const playback = usePlayback();
  const [options, setOptions] = useState<TransportOptions>({
    isLooping: false,

    entryMatraIndex: null,
  });

  function start(changes: Partial<TransportOptions> = {}): void {
    const nextOptions = { ...options, ...changes };
    const { isLooping, entryMatraIndex } = nextOptions;
    const { composition, selection } = editor.store.getState();
    const position =
      entryMatraIndex === null ? { range: selection ?? undefined } : { entryMatraIndex };
    setOptions(nextOptions);
    void playback.play({
      composition,
      mutedLayers: listMutedLayers(editor.store.getState()),
      passCount: isLooping ? Infinity : 1,
      ...position,
    });
  }

  /** Restarts the sound if it is playing, so that the change is heard. */
  function updateOptions(changes: Partial<TransportOptions>): void {
    if (playback.isPlaying) start(changes);
    else setOptions({ ...options, ...changes });
  }

  const applyMutes = useEffectEvent(() => {
    if (playback.isPlaying) start();
  });
  useEffect(
    () =>
      editor.store.subscribe((state, previous) => {
        if (state.mutedLayerIds !== previous.mutedLayerIds) applyMutes();
      }),
    [editor],
  );

  return {
    ...options,
    isPlaying: playback.isPlaying,
    playhead: playback.playhead,
    updateOptions,
    restart: () => start(),
    togglePlayback: () => (playback.isPlaying ? playback.stop() : start({ entryMatraIndex: null })),
    playFromCursor: () => start({ entryMatraIndex: editor.store.getState().cursor.matraIndex }),
  };
}

export type EditorPlayback = ReturnType<typeof useEditorPlayback>;
