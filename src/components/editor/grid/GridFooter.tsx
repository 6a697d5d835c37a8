import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../../constants/layout';
import { colors, radii, spacing, TOUCH_TARGET } from '../../../constants/theme';
import { useEditor, useEditorState } from '../../../contexts/EditorContext';
import { countMatras } from '../../../music/model';
import { addAvartan, addPart } from '../../../services/editor/commands/sections';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Touchable } from '../../ui/Touchable';

export const GRID_FOOTER_HEIGHT = 64;

/** The next sam, where writing adds an avartan, and the buttons that extend the piece. */
export const GridFooter = memo(function GridFooter() {
  const editor = useEditor();
  const matraIndex = useEditorState((state) => countMatras(state.composition.sections));
  const layerIndex = useEditorState((state) => state.cursor.layerIndex);
  const hasCursor = useEditorState((state) => state.cursor.matraIndex === matraIndex);
  const moveCursorHere = () => editor.moveCursor({ layerIndex, matraIndex });

  return (
    <View style={[layout.row, styles.footer]}>
      <Touchable
        aria-label="Sam of the next avartan"
        testID={`cell-${layerIndex}-${matraIndex + 1}`}
        onPress={moveCursorHere}
        style={[layout.center, styles.nextSam, hasCursor && styles.cursor]}
      >
        <AppText variant="caption" maxFontSizeMultiplier={1.3}>
          sam
        </AppText>
      </Touchable>
      <View style={layout.fill} />
      <Button
        variant="plain"
        icon="add"
        label="Avartan"
        aria-label="Add avartan"
        onPress={() => editor.dispatch(addAvartan)}
        style={styles.button}
      />
      <Button
        variant="plain"
        icon="add"
        label="Section"
        aria-label="Add section"
        onPress={() => editor.dispatch(addPart)}
        style={styles.button}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  footer: { height: GRID_FOOTER_HEIGHT, paddingBottom: spacing.small },
  nextSam: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radii.badge,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.vibhagLine,
  },
  cursor: { borderWidth: 2, borderStyle: 'solid', borderColor: colors.text },
  button: { flexShrink: 1, paddingHorizontal: spacing.hair },
});
