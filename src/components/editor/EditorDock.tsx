import type { ReactNode } from 'react';
import { useEditor, useEditorState } from '../../contexts/EditorContext';
import type { EditorPlayback } from '../../hooks/useEditorPlayback';
import { useHasPainted } from '../../hooks/useHasPainted';
import { Dock } from '../ui/Dock';
import { CellEditor } from './keypad/CellEditor';
import type { KeypadSheetName } from './keypad/Keypad';
import { PastePanel } from './PastePanel';
import { ClosePanelTab, KeypadTabs } from './PlaybackTabs';
import { SelectionPanel } from './SelectionPanel';
import { TransportPanel } from './TransportPanel';

interface EditorDockProps {
  readonly playback: EditorPlayback;
  readonly onOpenSheet: (name: KeypadSheetName) => void;
  /** The dock to show when the keypad is hidden. */
  readonly children: ReactNode;
}

/** The panel below the grid: playback options, selection actions or the cell editor. */
export function EditorDock({ playback, onOpenSheet, children }: EditorDockProps) {
  const editor = useEditor();
  const selection = useEditorState((state) => state.selection);
  const isKeypadOpen = useEditorState((state) => state.isKeypadOpen);
  const isPastePanelOpen = useEditorState((state) => state.isPastePanelOpen);
  // The notation is painted first, and the dock's many keys straight after.
  const hasPainted = useHasPainted();

  if (!hasPainted) return null;
  if (playback.isPanelOpen) {
    return (
      <>
        <ClosePanelTab playback={playback} />
        <Dock collapse={{ label: 'Hide playback options', onPress: playback.closePanel }}>
          <TransportPanel playback={playback} />
        </Dock>
      </>
    );
  }
  if (selection) {
    return (
      <Dock>
        <SelectionPanel selection={selection} onPlayFromCursor={playback.playFromCursor} />
      </Dock>
    );
  }
  if (isPastePanelOpen) {
    return (
      <Dock>
        <PastePanel />
      </Dock>
    );
  }
  if (!isKeypadOpen) return children;
  return (
    <>
      <KeypadTabs playback={playback} />
      <Dock
        key="keypad"
        isKeypad
        collapse={{
          label: 'Hide keypad',
          onPress: () => editor.updateView({ isKeypadOpen: false }),
        }}
      >
        <CellEditor onOpenSheet={onOpenSheet} />
      </Dock>
    </>
  );
}
