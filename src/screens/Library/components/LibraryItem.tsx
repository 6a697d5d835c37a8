import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import { Touchable } from '../../../components/ui/Touchable';
import { layout } from '../../../constants/layout';
import { colors, radii, spacing } from '../../../constants/theme';
import { useRuntime } from '../../../contexts/RuntimeContext';
import { getEditorRoute, type RouteParams } from '../../../navigation/routes';
import type { CompositionSummary } from '../../../services/library/summary';
import { ItemActions } from './ItemActions';
import { ItemSummary, type ItemSummaryProps } from './ItemSummary';
import { SwipeRow } from './SwipeRow';

interface LibraryItemProps extends ItemSummaryProps {
  readonly isHighlighted: boolean;
  readonly onOpenMenu: (summary: CompositionSummary) => void;
}

export const LibraryItem = memo(function LibraryItem(props: LibraryItemProps) {
  const { summary, today, isNarrow, isHighlighted, onOpenMenu } = props;
  const { library } = useRuntime();
  const navigation = useNavigation<NavigationProp<RouteParams>>();
  // The list reuses rows, so an open swipe must not carry over to another composition.
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [summary.id]);

  /** Reads the record first, so the editor needs no loading screen. */
  async function openItem(): Promise<void> {
    if (isSwiped) return;
    await library.openRecord(summary.id);
    navigation.navigate(getEditorRoute(summary.type), { id: summary.id });
  }

  const actions = (
    <ItemActions summary={summary} onClose={() => setIsSwiped(false)} buttonStyle={styles.action} />
  );
  return (
    <SwipeRow isSwiped={isSwiped} onSwipedChange={setIsSwiped} actions={actions}>
      <Touchable
        testID="library-item"
        onPress={openItem}
        style={[
          layout.card,
          styles.card,
          isNarrow && styles.narrowCard,
          isHighlighted && styles.highlighted,
        ]}
      >
        <ItemSummary summary={summary} today={today} isNarrow={isNarrow} />
      </Touchable>
      <IconButton
        variant="bare"
        icon="ellipsis-horizontal"
        label={`Options for ${summary.title}`}
        onPress={() => onOpenMenu(summary)}
        style={styles.menu}
      />
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 13 },
  narrowCard: { gap: 10, paddingHorizontal: spacing.medium },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  menu: { position: 'absolute', top: 2, right: 4 },
  action: { flex: 1, flexDirection: 'column', paddingHorizontal: 0, borderRadius: radii.card },
});
