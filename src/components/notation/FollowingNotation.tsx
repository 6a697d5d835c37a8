import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { Playhead } from '../../hooks/usePlayback';
import { getRaag } from '../../music/catalog';
import type { Composition } from '../../music/model';
import { findRow } from '../../music/notation';
import { getItemAt } from '../../utils/arrays';
import { NotationRows } from './NotationRows';
import { PlayheadBox } from './PlayheadBox';
import { useGridScroll } from './useGridScroll';
import { useFullNotationWidth, useNotationLayout } from './useNotationLayout';

interface FollowingNotationProps {
  readonly composition: Composition;
  readonly playhead: Playhead;
}

/**
 * Read-only, full-width notation of a loop. It scrolls to keep the playing row and the next one in
 * view, so when it overflows, a dimmed copy of the first row follows the last.
 */
export const FollowingNotation = memo(function FollowingNotation({
  composition,
  playhead,
}: FollowingNotationProps) {
  const { scrollViewRef, ...scroll } = useGridScroll();
  const layout = useNotationLayout(composition.sections, {
    width: useFullNotationWidth(),
    headingHeight: spacing.small,
    window: scroll.layoutWindow,
  });
  const raag = getRaag(composition.raagId);
  const firstRow = getItemAt(layout.rows, 0);
  const isOverflowing = layout.height > scroll.viewportHeight;

  function revealMatra(matraIndex: number): void {
    const placed = findRow(layout, matraIndex);
    if (!placed) return;
    const next = findRow(layout, placed.endIndex) ?? { ...firstRow, top: layout.height };
    scroll.revealRange(placed.top, next.top + next.row.height);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      nestedScrollEnabled
      tabIndex={0}
      scrollEventThrottle={16}
      onLayout={scroll.handleLayout}
      onContentSizeChange={scroll.handleContentSizeChange}
      onScroll={scroll.handleScroll}
      contentContainerStyle={styles.content}
    >
      <View style={{ height: layout.height }}>
        <NotationRows rows={layout.rows.filter(scroll.isRowMounted)} raag={raag}>
          <PlayheadBox layout={layout} playhead={playhead} onMatraChange={revealMatra} />
        </NotationRows>
      </View>
      {isOverflowing && (
        <View
          aria-hidden
          testID="loop-first-row"
          style={[styles.copy, { height: firstRow.row.height }]}
        >
          <NotationRows rows={[{ ...firstRow, top: 0 }]} raag={raag} />
        </View>
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.notation },
  copy: { opacity: 0.8 },
});
