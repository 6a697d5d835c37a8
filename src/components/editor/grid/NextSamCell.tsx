import { StyleSheet } from 'react-native';
import { layout } from '../../../constants/layout';
import { colors, radii, TOUCH_TARGET } from '../../../constants/theme';
import { useEditor, useEditorState } from '../../../contexts/EditorContext';
import { getPart } from '../../../music/model';
import { isCursorPastPart } from '../../../services/editor/editorState';
import { AppText } from '../../ui/AppText';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

interface NextSamCellProps extends Pick<TouchableProps, 'aria-label' | 'testID' | 'style'> {
  readonly partIndex: number;
}

/** The sam after a part's last avartan. Writing there lengthens the part. */
export function NextSamCell({ partIndex, style, ...props }: NextSamCellProps) {
  const editor = useEditor();
  const hasCursor = useEditorState(
    (state) => state.cursor.partIndex === partIndex && isCursorPastPart(state),
  );

  function moveCursorHere(): void {
    const { composition, cursor } = editor.store.getState();
    const matraIndex = getPart(composition.sections, partIndex).endIndex;
    editor.moveCursor({ partIndex, layerIndex: cursor.layerIndex, matraIndex });
  }

  return (
    <Touchable
      {...props}
      onPress={moveCursorHere}
      style={[layout.center, styles.cell, hasCursor && styles.cursor, style]}
    >
      <AppText variant="caption" maxFontSizeMultiplier={1.3}>
        sam
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radii.badge,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.vibhagLine,
  },
  cursor: { borderWidth: 2, borderStyle: 'solid', borderColor: colors.text },
});
