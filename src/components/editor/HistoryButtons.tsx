import { useEditor, useEditorState } from '../../contexts/EditorContext';
import { IconButton } from '../ui/IconButton';

/** Undo and redo. */
export function HistoryButtons() {
  const editor = useEditor();
  const canUndo = useEditorState((state) => state.undoStack.length > 0);
  const canRedo = useEditorState((state) => state.redoStack.length > 0);
  return (
    <>
      <IconButton
        variant="bare"
        icon="arrow-undo-outline"
        label="Undo"
        isRepeatable
        disabled={!canUndo}
        onPress={editor.undo}
      />
      <IconButton
        variant="bare"
        icon="arrow-redo-outline"
        label="Redo"
        isRepeatable
        disabled={!canRedo}
        onPress={editor.redo}
      />
    </>
  );
}
