import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { EditorPlayback } from '../../hooks/useEditorPlayback';
import type { Editor } from '../../services/editor/editorStore';
import { Dock } from '../ui/Dock';
import { CellEditor } from './keypad/CellEditor';
import type { KeypadSheetName } from './keypad/Keypad';
import { SelectionPanel } from './SelectionPanel';
import { TransportPanel } from './TransportPanel';

interface EditorDockProps {
  readonly editor: Editor;
  readonly playback: EditorPlayback;
  readonly onOpenSheet: (name: KeypadSheetName) => void;
  /** The dock to show when the keypad is hidden. */
  readonly children: ReactNode;
}

/** The panel below the grid: playback options, selection actions or the cell editor. */
export function EditorDock({ editor, playback, onOpenSheet, children }: EditorDockProps) {
  const selection = useStore(editor.store, (state) => state.selection);
  const isKeypadOpen = useStore(editor.store, (state) => state.isKeypadOpen);

  if (playback.isPlaying) {
    return (
      <Dock>
        <TransportPanel playback={playback} />
      </Dock>
    );
  }
  if (selection) {
    return (
      <Dock>
        <SelectionPanel
          editor={editor}
          selection={selection}
          onPlayFromCursor={playback.playFromCursor}
        />
      </Dock>
    );
  }
  if (!isKeypadOpen) return children;
  return (
    <Dock collapse={{ label: 'Hide keypad', onPress: () => editor.setKeypadOpen(false) }}>
      <CellEditor editor={editor} onOpenSheet={onOpenSheet} showsPosition />
    </Dock>
  );
}
