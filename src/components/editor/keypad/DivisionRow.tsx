import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../../constants/layout';
import { colors, radii } from '../../../constants/theme';
import { useEditor, useEditorState } from '../../../contexts/EditorContext';
import { DIVISIONS } from '../../../music/model';
import { setDivision } from '../../../services/editor/commands/keys';
import { getCursorDivision } from '../../../services/editor/editorState';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';
import { useKeyHeight } from './Key';

/** Eight divisions are wider than a SegmentedControl fits on a small phone. */
export const DivisionRow = memo(function DivisionRow() {
  const editor = useEditor();
  const currentDivision = useEditorState(getCursorDivision);
  const height = useKeyHeight();
  return (
    <View
      role="radiogroup"
      aria-label="Division: notes in a matra"
      style={[styles.track, { height }]}
    >
      {DIVISIONS.map((division) => (
        <Touchable
          key={division}
          role="radio"
          aria-checked={division === currentDivision}
          testID={`division-${division}`}
          isRepeatable
          onPress={() => editor.dispatch(setDivision(division))}
          style={styles.target}
        >
          <View
            style={[layout.center, styles.segment, division === currentDivision && styles.selected]}
          >
            <AppText
              variant="control"
              maxFontSizeMultiplier={1.3}
              color={division === currentDivision ? colors.onAccent : colors.secondaryText}
            >
              {division}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.key, backgroundColor: colors.control },
  target: { flex: 1, padding: 3 },
  segment: { flex: 1, borderRadius: radii.key - 2 },
  selected: { backgroundColor: colors.accent },
});
