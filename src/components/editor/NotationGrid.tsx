import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { colors, radii, spacing } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useDragSelection } from '../../hooks/useDragSelection';
import { useGridScroll } from '../../hooks/useGridScroll';
import { useNotationLayout } from '../../hooks/useNotationLayout';
import { usePinchZoom } from '../../hooks/usePinchZoom';
import type { Playhead } from '../../hooks/usePlayback';
import { getItemAt } from '../../music/arrays';
import { getSectionTitle } from '../../music/composition';
import { convertToTickRange } from '../../music/grid';
import { findRow } from '../../music/notation/geometry';
import { getRaag } from '../../music/raag';
import type { TihaiMarks } from '../../music/tihai/marks';
import type { Editor } from '../../services/editor/editorStore';
import { NotationRows } from '../notation/NotationRows';
import { PlayheadBox } from '../notation/PlayheadBox';
import { RangeBoxes } from '../notation/RangeBoxes';
import { GRID_FOOTER_HEIGHT, GridFooter } from './GridFooter';
import { SECTION_HEADING_HEIGHT, SectionHeading } from './SectionHeading';

interface NotationGridProps {
  readonly editor: Editor;
  readonly playhead: Playhead;
  readonly marks?: TihaiMarks | null;
  readonly isReadOnly?: boolean;
  /** Shows the section headings and the buttons that extend the piece. */
  readonly onPressSection?: (sectionIndex: number) => void;
}

/** The scrolling grid. Only rows near the viewport are mounted. */
export function NotationGrid({
  editor,
  playhead,
  marks = null,
  isReadOnly = false,
  onPressSection,
}: NotationGridProps) {
  const { composition, cursor, selection, zoom, isKeypadOpen } = useStore(editor.store);
  const { playHaptic } = useRuntime().services;
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right - 2 * spacing.notation;
  const headingHeight = onPressSection ? SECTION_HEADING_HEIGHT : spacing.small;
  const layout = useNotationLayout(composition.sections, { width, zoom, headingHeight });
  const { scrollViewRef, ...scroll } = useGridScroll(
    layout.height + (onPressSection ? GRID_FOOTER_HEIGHT : 0),
  );
  const drag = useDragSelection(editor, layout, scroll);
  const pinch = usePinchZoom(zoom, editor.setZoom);
  const gesture = useMemo(
    () => (isReadOnly ? pinch.gesture : Gesture.Race(pinch.gesture, drag.gesture)),
    [drag.gesture, isReadOnly, pinch.gesture],
  );
  const rows = layout.rows.filter(
    ({ row, top }) => top + row.height > scroll.mountedTop && top < scroll.mountedBottom,
  );
  const highlight = selection ?? {
    layerIndex: cursor.layerIndex,
    startIndex: cursor.matraIndex,
    endIndex: cursor.matraIndex + 1,
  };

  const pressCell = useCallback<Editor['moveCursor']>(
    (address) => {
      playHaptic('light');
      editor.moveCursor(address);
    },
    [editor, playHaptic],
  );

  function revealMatra(matraIndex: number): void {
    const placed = findRow(layout, matraIndex);
    if (!placed) return scroll.revealRange(layout.height, layout.height + GRID_FOOTER_HEIGHT);
    const { row, top } = placed;
    const layerTop = top + row.cellsTop + cursor.layerIndex * row.layerHeight;
    if (row.height > scroll.viewportHeight) {
      scroll.revealRange(layerTop, layerTop + row.layerHeight);
    } else scroll.revealRange(top, top + row.height);
  }

  const revealCursor = useEffectEvent(() => {
    if (!drag.isDragging) revealMatra(cursor.matraIndex);
  });
  useEffect(() => revealCursor(), [cursor, zoom, scroll.viewportHeight]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        testID="grid"
        onLayout={scroll.handleLayout}
        style={styles.viewport}
      >
        <Animated.View style={[styles.scaled, pinch.previewStyle]}>
          <ScrollView
            ref={scrollViewRef}
            scrollEnabled={!drag.isDragging}
            scrollEventThrottle={16}
            onScroll={scroll.handleScroll}
            contentContainerStyle={styles.content}
          >
            <View style={{ height: layout.height }}>
              <NotationRows
                rows={rows}
                options={layout.options}
                raag={getRaag(composition.raagId)}
                marks={marks}
                onPressCell={isReadOnly ? undefined : pressCell}
              >
                <PlayheadBox layout={layout} playhead={playhead} onMatraChange={revealMatra} />
                {(selection !== null || isKeypadOpen) && (
                  <RangeBoxes
                    rows={rows}
                    layerIndex={highlight.layerIndex}
                    range={convertToTickRange(highlight)}
                    style={[styles.cursor, selection && styles.selection]}
                  />
                )}
              </NotationRows>
              {onPressSection &&
                rows
                  .filter(({ isSectionStart }) => isSectionStart)
                  .map(({ sectionIndex, top, row }) => (
                    <SectionHeading
                      key={sectionIndex}
                      sectionIndex={sectionIndex}
                      name={getSectionTitle(composition, sectionIndex)}
                      taalId={row.taal.id}
                      avartans={getItemAt(composition.sections, sectionIndex).avartans}
                      rowTop={top}
                      onPress={onPressSection}
                    />
                  ))}
            </View>
            {onPressSection && <GridFooter editor={editor} />}
          </ScrollView>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  scaled: { flex: 1, transformOrigin: 'top left' },
  content: { paddingHorizontal: spacing.notation },
  cursor: { borderRadius: radii.badge, borderWidth: 2, borderColor: colors.text },
  selection: { backgroundColor: colors.selection },
});
