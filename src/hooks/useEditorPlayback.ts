import { useState } from 'react';
import type { Editor } from '../services/editor/editorStore';
import { usePlayback } from './usePlayback';

interface TransportOptions {
  readonly isLooping: boolean;
  readonly mutedLayers: readonly number[];
  /** Null plays the selection, or else the whole piece. */
  readonly entryMatraIndex: number | null;
}

/** Plays the editor's composition with its loop, mute and start options. */
export function useEditorPlayback(editor: Editor) {
  const playback = usePlayback();
  const [options, setOptions] = useState<TransportOptions>({
    isLooping: false,
    mutedLayers: [],
    entryMatraIndex: null,
  });

  function start(changes: Partial<TransportOptions> = {}): void {
    const nextOptions = { ...options, ...changes };
    const { isLooping, mutedLayers, entryMatraIndex } = nextOptions;
    const { composition, selection } = editor.store.getState();
    const position =
      entryMatraIndex === null ? { range: selection ?? undefined } : { entryMatraIndex };
    setOptions(nextOptions);
    void playback.play({
      composition,
      mutedLayers,
      passCount: isLooping ? Infinity : 1,
      ...position,
    });
  }

  /** Restarts the sound if it is playing, so that the change is heard. */
  function updateOptions(changes: Partial<TransportOptions>): void {
    if (playback.isPlaying) start(changes);
    else setOptions({ ...options, ...changes });
  }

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
