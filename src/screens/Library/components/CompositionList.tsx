import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ScrollRow } from '../../../components/ui/ScrollRow';
import { TextField, VERBATIM_INPUT_PROPS } from '../../../components/ui/TextField';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useToday } from '../../../hooks/useToday';
import { COMPOSITION_TYPES } from '../../../music/model';
import { filterSummaries, type TypeFilter } from '../../../services/library/search';
import type { CompositionSummary } from '../../../services/library/summary';
import { capitalizeWord } from '../../../utils/strings';
import { styles } from '../styles/LibraryScreen.styles';
import { LibraryItem } from './LibraryItem';

const TYPE_FILTERS: readonly TypeFilter[] = ['all', ...COMPOSITION_TYPES];
const DRAW_DISTANCE = 500;
/** Rows outside the viewport are drawn only once the filter has been unchanged for this long. */
const OFFSCREEN_DRAW_DELAY_MS = 300;
const HIGHLIGHT_DURATION_MS = 3000;

interface CompositionListProps {
  readonly summaries: readonly CompositionSummary[];
  /** The piece to show and highlight on mount. */
  readonly addedId: string | null;
  readonly onOpenMenu: (summary: CompositionSummary) => void;
}

export function CompositionList({ summaries, addedId, onOpenMenu }: CompositionListProps) {
  const today = useToday();
  const isNarrow = useIsNarrow();
  const listRef = useRef<FlashListRef<CompositionSummary>>(null);
  const [highlightedId, setHighlightedId] = useState(addedId);
  const [addedIndex] = useState(() => summaries.findIndex(({ id }) => id === addedId));
  const [filter, setFilter] = useState<{ query: string; type: TypeFilter }>({
    query: '',
    type: 'all',
  });
  const matches = useMemo(
    () => filterSummaries(summaries, filter.query, filter.type),
    [summaries, filter],
  );

  const [settledFilter, setSettledFilter] = useState<typeof filter | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setSettledFilter(filter), OFFSCREEN_DRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [filter]);

  useEffect(() => {
    if (highlightedId === null) return;
    const timer = setTimeout(() => setHighlightedId(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedId]);

  function changeFilter(changes: Partial<typeof filter>): void {
    setFilter({ ...filter, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <View style={styles.controls}>
        <TextField
          {...VERBATIM_INPUT_PROPS}
          label="Search"
          placeholder="Search title, raag or taal"
          icon="search"
          returnKeyType="search"
          clearButtonMode="while-editing"
          value={filter.query}
          onChangeText={(query) => changeFilter({ query })}
        />
        <ScrollRow>
          {TYPE_FILTERS.map((type) => (
            <Chip
              key={type}
              role="radio"
              label={capitalizeWord(type)}
              isSelected={type === filter.type}
              onPress={() => changeFilter({ type })}
            />
          ))}
        </ScrollRow>
      </View>
      <FlashList
        ref={listRef}
        data={matches}
        keyExtractor={(summary) => summary.id}
        renderItem={({ item }) => (
          <LibraryItem
            summary={item}
            today={today}
            isNarrow={isNarrow}
            isHighlighted={item.id === highlightedId}
            onOpenMenu={onOpenMenu}
          />
        )}
        initialScrollIndex={addedIndex > 0 ? addedIndex : undefined}
        drawDistance={filter === settledFilter ? DRAW_DISTANCE : 0}
        // Otherwise a new first item would be inserted above the viewport, out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="Nothing matches"
            message="Try fewer words, or choose All."
          />
        }
      />
    </>
  );
}
