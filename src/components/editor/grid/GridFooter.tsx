import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../../constants/layout';
import { spacing } from '../../../constants/theme';
import { useEditor, useEditorState } from '../../../contexts/EditorContext';
import { getPart } from '../../../music/model';
import { addAvartan, addPart } from '../../../services/editor/commands/sections';
import { Button } from '../../ui/Button';
import { NextSamCell } from './NextSamCell';

export const GRID_FOOTER_HEIGHT = 64;

/** The next sam, where writing adds an avartan, and the buttons that extend the piece. */
export const GridFooter = memo(function GridFooter() {
  const editor = useEditor();
  const partIndex = useEditorState((state) => getPart(state.composition.sections, -1).partIndex);
  const matraIndex = useEditorState((state) => getPart(state.composition.sections, -1).endIndex);
  const layerIndex = useEditorState((state) => state.cursor.layerIndex);

  return (
    <View style={[layout.row, styles.footer]}>
      <NextSamCell
        partIndex={partIndex}
        aria-label="Sam of the next avartan"
        testID={`cell-${layerIndex}-${matraIndex + 1}`}
      />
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
  button: { flexShrink: 1, paddingHorizontal: spacing.hair },
});
