import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { Playhead } from '../../hooks/usePlayback';
import { getRaag } from '../../music/catalog';
import type { Composition } from '../../music/model';
import { findRow } from '../../music/notation';
import { NotationRows } from './NotationRows';
import { PlayheadBox } from './PlayheadBox';
import { useGridScroll } from './useGridScroll';
import { useFullNotationWidth, useNotationLayout } from './useNotationLayout';

interface FollowingNotationProps {
  readonly composition: Composition;
  readonly playhead: Playhead;
}

/** Read-only, full-width notation that scrolls to keep the playing row and the next one in view. */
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

  function revealMatra(matraIndex: number): void {
    const placed = findRow(layout, matraIndex);
    if (!placed) return;
    const next = findRow(layout, placed.endIndex) ?? placed;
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
        <NotationRows
          rows={layout.rows.filter(scroll.isRowMounted)}
          raag={getRaag(composition.raagId)}
        >
          <PlayheadBox layout={layout} playhead={playhead} onMatraChange={revealMatra} />
        </NotationRows>
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.notation } });
