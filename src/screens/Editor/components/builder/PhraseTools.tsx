import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../../../components/ui/IconButton';
import { getCursorDivision } from '../../../../services/editor/editorState';
import type { PhraseEditor } from '../../../../services/editor/phraseEditor';
import type { PhraseField } from './PhraseCard';

interface PhraseToolsProps {
  readonly field: PhraseField;
  readonly editor: PhraseEditor;
}

export function PhraseTools({ field, editor }: PhraseToolsProps) {
  const canUndo = useStore(editor.store, (state) => state.undoStack.length > 0);
  const canRedo = useStore(editor.store, (state) => state.redoStack.length > 0);
  const isEmpty = useStore(editor.store, (state) => editor.listUnitGroups(state).length === 0);
  return (
    <View style={styles.tools}>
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
      <IconButton
        variant="bare"
        icon="trash-outline"
        label={`Clear ${field}`}
        disabled={isEmpty}
        onPress={() => editor.replacePhrase([], getCursorDivision(editor.store.getState()))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tools: { flexDirection: 'row' } });
