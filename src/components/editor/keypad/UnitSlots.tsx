import { memo, useEffect, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { layout } from '../../../constants/layout';
import { colors, radii, TOUCH_TARGET } from '../../../constants/theme';
import { useEditor, useEditorState } from '../../../contexts/EditorContext';
import { describeUnit } from '../../../music/notation';
import { getCursorUnits } from '../../../services/editor/commands/keys';
import { getCursorDivision } from '../../../services/editor/editorState';
import { UnitGlyph } from '../../notation/UnitLine';
import { KEY_GAP } from './Key';

const ALWAYS_VISIBLE_SLOT_COUNT = 4;

interface UnitSlotProps {
  readonly unitIndex: number;
}

/** Subscribes to its own unit, so a key redraws two slots and not all eight. */
const UnitSlot = memo(function UnitSlot({ unitIndex }: UnitSlotProps) {
  const editor = useEditor();
  const unit = useEditorState((state) => getCursorUnits(state)?.[unitIndex]);
  const isActive = useEditorState((state) => state.cursor.unitIndex === unitIndex);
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
export function UnitSlots({ fillsRow }: { readonly fillsRow?: boolean }) {
  const division = useEditorState(getCursorDivision);
  const isScrolledToEnd = useEditorState(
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
        <UnitSlot key={unitIndex} unitIndex={unitIndex} />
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
