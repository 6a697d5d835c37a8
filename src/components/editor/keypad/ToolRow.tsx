import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { layout } from '../../../constants/layout';
import { useEditor, useEditorState } from '../../../contexts/EditorContext';
import {
  findOrnamentTarget,
  findReflowTarget,
  insertNote,
  removeKan,
  removeNote,
  toggleOrnament,
} from '../../../services/editor/commands/noteTools';
import type { EditorState } from '../../../services/editor/editorState';
import { AppText } from '../../ui/AppText';
import { ActionKey, KeyRow } from './Key';

function selectToolState(state: EditorState) {
  const swara = findOrnamentTarget(state)?.unit;
  return {
    hasSwara: swara !== undefined,
    hasKan: swara?.kan !== undefined,
    hasMeend: swara?.meend === true,
    hasKhatka: swara?.khatka === true,
    canReflow: findReflowTarget(state) !== null,
    isKanPending: state.isKanPending,
  };
}

/** Takes the place of the division row. Its keys act on the tapped note, or the one just keyed. */
export const ToolRow = memo(function ToolRow() {
  const editor = useEditor();
  const { hasSwara, hasKan, hasMeend, hasKhatka, canReflow, isKanPending } = useEditorState(
    useShallow(selectToolState),
  );

  return (
    <KeyRow>
      <ActionKey
        label="Kan"
        testID="tool-kan"
        isOn={hasKan || isKanPending}
        disabled={!hasSwara}
        onPress={() => editor.updateView({ isKanPending: !isKanPending, keypadKind: 'swara' })}
      />
      {isKanPending ? (
        <>
          <View style={[layout.center, styles.prompt]}>
            <AppText variant="detail" isCentered maxFontSizeMultiplier={1.15}>
              {hasKan ? 'Key another grace swara' : 'Key the grace swara'}
            </AppText>
          </View>
          <ActionKey
            label="No kan"
            aria-label="Remove kan"
            disabled={!hasKan}
            onPress={() => editor.dispatch(removeKan)}
          />
        </>
      ) : (
        <>
          <ActionKey
            label="Meend"
            testID="tool-meend"
            isOn={hasMeend}
            disabled={!hasSwara}
            onPress={() => editor.dispatch(toggleOrnament('meend'))}
          />
          <ActionKey
            label="Khatka"
            testID="tool-khatka"
            isOn={hasKhatka}
            disabled={!hasSwara}
            onPress={() => editor.dispatch(toggleOrnament('khatka'))}
          />
          <ActionKey
            label="+ Note"
            testID="tool-insert"
            isRepeatable
            disabled={!canReflow}
            onPress={() => editor.dispatch(insertNote)}
          />
          <ActionKey
            label="− Note"
            testID="tool-remove"
            isRepeatable
            disabled={!canReflow}
            onPress={() => editor.dispatch(removeNote)}
          />
        </>
      )}
    </KeyRow>
  );
});

const styles = StyleSheet.create({ prompt: { flex: 3.13 } });
