import { memo, useDeferredValue, useState } from 'react';
import { colors } from '../../constants/theme';
import { useSetting } from '../../hooks/useSetting';
import {
  buildSearchKey,
  createSearchMatcher,
  RAAGS,
  TAALS,
  type Raag,
  type Taal,
} from '../../music/catalog';
import { UnitLine } from '../notation/UnitLine';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { TextField, VERBATIM_INPUT_PROPS } from '../ui/TextField';
import { describeVibhags, RaagScale } from './descriptions';

const CATALOGS = {
  raagId: {
    noun: 'raag',
    recentKey: 'recentRaagIds',
    items: [...RAAGS].sort((left, right) => (left.name < right.name ? -1 : 1)),
  },
  taalId: { noun: 'taal', recentKey: 'recentTaalIds', items: TAALS },
} as const;

const MAX_RECENT_COUNT = 5;
const FIRST_PAINT_ROW_COUNT = 9;

export type PickerField = keyof typeof CATALOGS;

interface PickerSheetProps extends SheetProps {
  readonly field: PickerField;
  readonly selectedId: string;
  /** Called after `onClose`. */
  readonly onSelect: (id: string) => void;
}

function moveToFront(items: readonly (Raag | Taal)[], ids: readonly string[]) {
  const firstItems = ids.flatMap((id) => items.filter((item) => item.id === id));
  return [...new Set([...firstItems, ...items])];
}

const ItemDetails = memo(function ItemDetails({ item }: { readonly item: Raag | Taal }) {
  if ('aroha' in item) return <RaagScale raag={item} />;
  return (
    <>
      <AppText variant="detail">{describeVibhags(item)}</AppText>
      <UnitLine groups={item.theka} fontSize={12} color={colors.quietText} />
    </>
  );
});

export function PickerSheet({ field, selectedId, onSelect, onClose }: PickerSheetProps) {
  const [query, setQuery] = useState('');
  const { noun, recentKey, items } = CATALOGS[field];
  const [recentIds, setRecentIds] = useSetting(recentKey);
  // The rows below the fold render after the sheet has opened.
  const maxRowCount = useDeferredValue(items.length, FIRST_PAINT_ROW_COUNT);
  const matchesQuery = createSearchMatcher(query);
  const matches = moveToFront(items, [selectedId, ...recentIds]).filter((item) =>
    matchesQuery(buildSearchKey(item)),
  );

  function selectItem(id: string): void {
    setRecentIds([...new Set([id, ...recentIds])].slice(0, MAX_RECENT_COUNT));
    onClose();
    onSelect(id);
  }

  return (
    <Sheet
      title={`Choose a ${noun}`}
      onClose={onClose}
      isFullHeight
      header={
        <TextField
          {...VERBATIM_INPUT_PROPS}
          label={`Search ${noun}s`}
          placeholder={`Search ${items.length} ${noun}s`}
          icon="search"
          testID="picker-search"
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      {matches.slice(0, maxRowCount).map((item) => (
        <ListRow
          key={item.id}
          title={item.name}
          isSelected={item.id === selectedId}
          testID={`${noun}-${item.id}`}
          onPress={() => selectItem(item.id)}
        >
          <ItemDetails item={item} />
        </ListRow>
      ))}
      {matches.length === 0 && (
        <EmptyState
          icon="search"
          title={`No such ${noun}`}
          message="Try another spelling, or just its first letters."
        />
      )}
    </Sheet>
  );
}
