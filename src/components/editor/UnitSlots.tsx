import { useEffect, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { layout } from '../../constants/layout';
import { colors, radii, TOUCH_TARGET } from '../../constants/theme';
import { repeatItem } from '../../music/arrays';
import { describeUnit } from '../../music/notation/speech';
import { getCursorDivision, type Editor } from '../../services/editor/editorStore';
import { getCursorCell } from '../../services/editor/keyEntry';
import { UnitGlyph } from '../notation/UnitLine';
import { KEY_GAP } from './Key';

/** The units of the matra at the cursor. Tapping one moves the cursor to it. */
export function UnitSlots({ editor }: { readonly editor: Editor }) {
  const cell = useStore(editor.store, getCursorCell);
  const division = useStore(editor.store, getCursorDivision);
  const activeIndex = useStore(editor.store, (state) => state.cursor.unitIndex);
  const scrollViewRef = useRef<ScrollView>(null);
  const isInSecondHalf = activeIndex >= division / 2;

  useEffect(() => {
    if (isInSecondHalf) scrollViewRef.current?.scrollToEnd();
    else scrollViewRef.current?.scrollTo({ x: 0 });
  }, [isInSecondHalf]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.slots}
    >
      {(cell ?? repeatItem(null, division)).map((unit, unitIndex) => (
        <Pressable
          key={unitIndex}
          role="radio"
          aria-checked={unitIndex === activeIndex}
          aria-label={`Unit ${unitIndex + 1} of ${division}, ${unit ? describeUnit(unit) : 'blank'}`}
          onPress={() => editor.moveCursor({ ...editor.store.getState().cursor, unitIndex })}
          style={[layout.center, styles.slot, unitIndex === activeIndex && styles.active]}
        >
          {unit && <UnitGlyph unit={unit} fontSize={unit.kind === 'bol' ? 14 : 17} />}
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  slots: { flexGrow: 1, gap: KEY_GAP },
  slot: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    paddingHorizontal: 3,
    borderRadius: radii.key,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.control,
  },
  active: { borderColor: colors.accent },
});
