import { memo, useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { layout } from '../../../constants/layout';
import { colors, radii, TOUCH_TARGET } from '../../../constants/theme';
import { useEditor, useEditorState } from '../../../contexts/EditorContext';
import { describeUnit } from '../../../music/notation';
import { getCursorUnits } from '../../../services/editor/commands/keys';
import { getCursorDivision } from '../../../services/editor/editorState';
import { clampNumber } from '../../../utils/numbers';
import { UnitGlyph } from '../../notation/UnitLine';
import { KEY_GAP, useKeyHeight } from './Key';

interface UnitSlotProps {
  readonly unitIndex: number;
  readonly minWidth: number;
}

/** Subscribes to its own unit, so a key redraws two slots and not all eight. */
const UnitSlot = memo(function UnitSlot({ unitIndex, minWidth }: UnitSlotProps) {
  const editor = useEditor();
  const unit = useEditorState((state) => getCursorUnits(state)?.[unitIndex]);
  const isActive = useEditorState((state) => state.cursor.unitIndex === unitIndex);
  return (
    <Pressable
      role="radio"
      aria-checked={isActive}
      aria-label={`Note ${unitIndex + 1}, ${unit ? describeUnit(unit) : 'blank'}`}
      onPress={() => editor.moveCursor({ ...editor.store.getState().cursor, unitIndex })}
      style={[layout.center, styles.slot, { minWidth }, isActive && styles.active]}
    >
      {unit && <UnitGlyph unit={unit} fontSize={unit.kind === 'bol' ? 14 : 17} />}
    </Pressable>
  );
});

/** The units of the matra at the cursor. Tapping one moves the cursor to it. */
export function UnitSlots({ fillsRow }: { readonly fillsRow?: boolean }) {
  const division = useEditorState(getCursorDivision);
  const height = Math.min(useKeyHeight(), TOUCH_TARGET);
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  // Centres the active slot. While all slots fit, this stays 0 and a key does not render the row.
  const scrollOffset = useEditorState(({ cursor }) =>
    clampNumber(
      ((cursor.unitIndex + 0.5) * contentWidth) / division - viewportWidth / 2,
      0,
      Math.max(0, contentWidth - viewportWidth),
    ),
  );
  const isOverflowing = contentWidth > viewportWidth;

  useEffect(() => {
    if (isOverflowing) scrollViewRef.current?.scrollTo({ x: scrollOffset });
  }, [isOverflowing, scrollOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      onContentSizeChange={(width) => setContentWidth(width)}
      style={layout.fitContent}
      contentContainerStyle={[styles.slots, { height }, fillsRow && styles.stretched]}
    >
      {Array.from({ length: division }, (_, unitIndex) => (
        <UnitSlot key={unitIndex} unitIndex={unitIndex} minWidth={fillsRow ? 0 : height} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  slots: { gap: KEY_GAP },
  stretched: { flexGrow: 1 },
  slot: {
    flexGrow: 1,

    paddingHorizontal: 3,
    borderRadius: radii.key,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.control,
  },
  active: { borderColor: colors.accent },
});
