import { memo, useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { UnitGlyph } from '../../../../components/notation/UnitLine';
import { layout } from '../../../../constants/layout';
import { colors, radii, TOUCH_TARGET } from '../../../../constants/theme';
import { useIsShort } from '../../../../hooks/useIsShort';
import { getCell, TICKS_PER_MATRA } from '../../../../music/model';
import { describeUnit } from '../../../../music/notation';
import type { Unit } from '../../../../music/units';
import { getCursorDivision } from '../../../../services/editor/editorState';
import type { PhraseEditor } from '../../../../services/editor/phraseEditor';
import type { SlotPlan } from './usePhraseEntry';

const MATRA_GAP = 5;
const ROW_HEIGHT = TOUCH_TARGET + MATRA_GAP;
/** A pasted phrase may be very long, so only this many matras on each side of the cursor are drawn. */
const WINDOW_MATRA_COUNT = 24;

interface SlotProps {
  readonly editor: PhraseEditor;
  readonly matraIndex: number;
  readonly unitIndex: number;
  readonly unit: Unit | undefined;
  readonly isPastEnd: boolean;
  readonly hasCursor: boolean;
}

const Slot = memo(function Slot({ editor, unit, isPastEnd, hasCursor, ...address }: SlotProps) {
  const position = `Matra ${address.matraIndex + 1}, note ${address.unitIndex + 1}`;
  return (
    <Pressable
      role="radio"
      aria-checked={hasCursor}
      aria-label={`${position}, ${unit ? describeUnit(unit) : 'empty slot'}`}
      onPress={() =>
        isPastEnd ? editor.moveCursorToEnd() : editor.moveCursor({ layerIndex: 0, ...address })
      }
      style={[layout.center, styles.slot, hasCursor && styles.cursor]}
    >
      {unit ? (
        <UnitGlyph unit={unit} fontSize={unit.kind === 'bol' ? 15 : 17} />
      ) : (
        <View style={styles.emptyMark} />
      )}
    </Pressable>
  );
});

/** The phrase by matras, then its empty slots. Tapping a note moves the cursor to it. */
export function PhraseSlots({
  editor,
  slotPlan,
}: {
  readonly editor: PhraseEditor;
  readonly slotPlan?: SlotPlan;
}) {
  const state = useStore(editor.store);
  const maxHeight = (useIsShort() ? 2 : 4.5) * ROW_HEIGHT;
  const [contentHeight, setContentHeight] = useState(0);
  const scrollViewRef = useRef<ScrollView>(null);
  const { cursor, composition } = state;
  const groups = editor.listUnitGroups(state);
  const plannedMatras = (slotPlan?.phraseTicks ?? 0) / TICKS_PER_MATRA;
  const end = editor.getEndCursor(state);
  // Without a plan, or past it, one empty slot follows the notes.
  const hasEndSlot = !slotPlan || end.matraIndex > plannedMatras;

  function renderMatra(matraIndex: number) {
    const units = groups[matraIndex] ?? [];
    const division =
      getCell(composition.sections, { layerIndex: 0, matraIndex })?.length ??
      getCursorDivision(state);
    const plannedCount = Math.min(division, Math.round((plannedMatras - matraIndex) * division));
    const isEndMatra = matraIndex === end.matraIndex;
    const writtenCount = matraIndex < end.matraIndex ? Math.max(1, units.length) : units.length;
    const slotCount = Math.max(plannedCount, writtenCount + Number(isEndMatra && hasEndSlot));
    return (
      slotCount > 0 && (
        <View key={matraIndex} style={styles.matra}>
          {Array.from({ length: slotCount }, (_, unitIndex) => (
            <Slot
              key={unitIndex}
              editor={editor}
              matraIndex={matraIndex}
              unitIndex={unitIndex}
              unit={units[unitIndex]}
              isPastEnd={unitIndex >= writtenCount}
              hasCursor={cursor.matraIndex === matraIndex && cursor.unitIndex === unitIndex}
            />
          ))}
        </View>
      )
    );
  }

  const matraCount = Math.max(end.matraIndex + 1, Math.ceil(plannedMatras));
  const matraIndices = Array.from({ length: matraCount }, (_, index) => index).filter(
    (index) => Math.abs(index - cursor.matraIndex) <= WINDOW_MATRA_COUNT,
  );
  const cursorTop = (contentHeight * matraIndices.indexOf(cursor.matraIndex)) / matraIndices.length;
  const scrollTop = ROW_HEIGHT * Math.max(0, Math.round(cursorTop / ROW_HEIGHT) - 1);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: scrollTop });
  }, [scrollTop, contentHeight]);

  return (
    <ScrollView
      ref={scrollViewRef}
      nestedScrollEnabled
      onContentSizeChange={(_, height) => setContentHeight(height)}
      style={[layout.fitContent, { maxHeight }]}
      contentContainerStyle={styles.matras}
    >
      {matraIndices.map(renderMatra)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  matras: { flexDirection: 'row', flexWrap: 'wrap', gap: MATRA_GAP },
  matra: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    borderRadius: radii.key,
    backgroundColor: colors.accentFill,
  },
  slot: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    paddingHorizontal: 3,
    borderRadius: radii.key,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  cursor: { borderColor: colors.text },
  emptyMark: {
    width: 6,
    height: 6,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.secondaryText,
  },
});
