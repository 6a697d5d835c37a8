import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { HistoryButtons } from '../../../../components/editor/HistoryButtons';
import { IconButton } from '../../../../components/ui/IconButton';
import { getCursorDivision } from '../../../../services/editor/editorState';
import type { PhraseEditor } from '../../../../services/editor/phraseEditor';
import type { PhraseField } from './PhraseCard';

interface PhraseToolsProps {
  readonly field: PhraseField;
  readonly editor: PhraseEditor;
}

export function PhraseTools({ field, editor }: PhraseToolsProps) {
  const isEmpty = useStore(editor.store, (state) => editor.listUnitGroups(state).length === 0);
  return (
    <View style={styles.tools}>
      <HistoryButtons />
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
