import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ScrollRow } from '../../../components/ui/ScrollRow';
import { TextField, VERBATIM_INPUT_PROPS } from '../../../components/ui/TextField';
import { useToday } from '../../../hooks/useToday';
import { COMPOSITION_TYPES } from '../../../music/model';
import { filterSummaries, type TypeFilter } from '../../../services/library/search';
import type { CompositionSummary } from '../../../services/library/summary';
import { capitalizeWord } from '../../../utils/strings';
import { styles } from '../styles/LibraryScreen.styles';
import { LibraryItem } from './LibraryItem';

const TYPE_FILTERS: readonly TypeFilter[] = ['all', ...COMPOSITION_TYPES];

interface CompositionListProps {
  readonly summaries: readonly CompositionSummary[];
  readonly addedId: string | null;
  readonly onOpenMenu: (summary: CompositionSummary) => void;
}

export function CompositionList({ summaries, addedId, onOpenMenu }: CompositionListProps) {
  const today = useToday();
  const [query, setQuery] = useState('');
  const [typeFilter, setTypeFilter] = useState<TypeFilter>('all');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => filterSummaries(summaries, deferredQuery, typeFilter),
    [summaries, deferredQuery, typeFilter],
  );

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
          value={query}
          onChangeText={setQuery}
        />
        <ScrollRow>
          {TYPE_FILTERS.map((type) => (
            <Chip
              key={type}
              role="radio"
              label={capitalizeWord(type)}
              isSelected={type === typeFilter}
              onPress={() => setTypeFilter(type)}
            />
          ))}
        </ScrollRow>
      </View>
      <FlashList
        data={matches}
        keyExtractor={(summary) => summary.id}
        renderItem={({ item }) => (
          <LibraryItem
            summary={item}
            today={today}
            isAdded={item.id === addedId}
            onOpenMenu={onOpenMenu}
          />
        )}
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
