import { memo, useEffect, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { layout } from '../../../constants/layout';
import { colors, radii, TOUCH_TARGET } from '../../../constants/theme';
import { describeUnit } from '../../../music/notation';
import { getCursorDivision, type Editor } from '../../../services/editor/editorStore';
import { getCursorCell } from '../../../services/editor/keyEntry';
import { UnitGlyph } from '../../notation/UnitLine';
import { KEY_GAP } from './Key';

const ALWAYS_VISIBLE_SLOT_COUNT = 4;

interface UnitSlotProps {
  readonly editor: Editor;
  readonly unitIndex: number;
}

/** Subscribes to its own unit, so a key redraws two slots and not all eight. */
const UnitSlot = memo(function UnitSlot({ editor, unitIndex }: UnitSlotProps) {
  const unit = useStore(editor.store, (state) => getCursorCell(state)?.[unitIndex]);
  const isActive = useStore(editor.store, (state) => state.cursor.unitIndex === unitIndex);
  return (
    <Pressable
      role="radio"
      aria-checked={isActive}
      aria-label={`Note ${unitIndex + 1}, ${unit ? describeUnit(unit) : 'blank'}`}
      onPress={() => editor.moveCursor({ ...editor.store.getState().cursor, unitIndex })}
      style={[layout.center, styles.slot, isActive && styles.active]}
    >
      {unit && <UnitGlyph unit={unit} fontSize={unit.kind === 'bol' ? 14 : 17} />}
    </Pressable>
  );
});

/** The units of the matra at the cursor. Tapping one moves the cursor to it. */
export function UnitSlots({
  editor,
  fillsRow,
}: {
  readonly editor: Editor;
  readonly fillsRow?: boolean;
}) {
  const division = useStore(editor.store, getCursorDivision);
  const isScrolledToEnd = useStore(
    editor.store,
    (state) => state.cursor.unitIndex >= ALWAYS_VISIBLE_SLOT_COUNT,
  );
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (isScrolledToEnd) scrollViewRef.current?.scrollToEnd();
    else scrollViewRef.current?.scrollTo({ x: 0 });
  }, [isScrolledToEnd]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={layout.fitContent}
      contentContainerStyle={[styles.slots, fillsRow && styles.stretched]}
    >
      {Array.from({ length: division }, (_, unitIndex) => (
        <UnitSlot key={unitIndex} editor={editor} unitIndex={unitIndex} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  slots: { gap: KEY_GAP },
  stretched: { flexGrow: 1 },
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
