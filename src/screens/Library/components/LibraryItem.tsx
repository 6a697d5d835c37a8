import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { IconButton } from '../../../components/ui/IconButton';
import { Touchable } from '../../../components/ui/Touchable';
import { layout } from '../../../constants/layout';
import { colors, radii, spacing } from '../../../constants/theme';
import { useRuntime } from '../../../contexts/RuntimeContext';
import { getEditorRoute, type RouteParams } from '../../../navigation/routes';
import type { CompositionSummary } from '../../../services/library/summary';
import { ItemActions } from './ItemActions';
import { ItemSummary } from './ItemSummary';

interface LibraryItemProps {
  readonly summary: CompositionSummary;
  readonly today: number;
  /** Highlights a piece that has just been duplicated or imported. */
  readonly isAdded: boolean;
  readonly onOpenMenu: (summary: CompositionSummary) => void;
}

export const LibraryItem = memo(function LibraryItem({
  summary,
  today,
  isAdded,
  onOpenMenu,
}: LibraryItemProps) {
  const { library } = useRuntime();
  const navigation = useNavigation<NavigationProp<RouteParams>>();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The list reuses rows, so an open swipe must not carry over to another composition.
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [summary.id]);
  useEffect(() => {
    if (!isSwiped) return;
    const swipeable = swipeableRef.current;
    return () => swipeable?.reset();
  }, [isSwiped]);

  /** Reads the record first, so the editor needs no loading screen. */
  async function openItem(): Promise<void> {
    if (isSwiped) return;
    await library.openRecord(summary.id);
    navigation.navigate(getEditorRoute(summary.type), { id: summary.id });
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.container}
      childrenContainerStyle={styles.cover}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={(_progress, _translation, { close }) => (
        <View style={[layout.stretchRow, styles.actions]}>
          {isSwiped && (
            <ItemActions summary={summary} onClose={close} buttonStyle={styles.action} />
          )}
        </View>
      )}
    >
      <Touchable
        testID="library-item"
        onPress={openItem}
        style={[layout.card, styles.card, isAdded && styles.added]}
      >
        <ItemSummary summary={summary} today={today} />
      </Touchable>
      <View style={styles.menu}>
        <IconButton
          variant="bare"
          icon="ellipsis-horizontal"
          label={`Options for ${summary.title}`}
          onPress={() => onOpenMenu(summary)}
        />
      </View>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  container: { marginBottom: spacing.medium, borderRadius: radii.card },
  // Opaque, so the actions do not show through the translucent card.
  cover: { borderRadius: radii.card, backgroundColor: colors.background },
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 13 },
  added: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  menu: { position: 'absolute', top: 2, right: 4 },
  actions: { width: 188, paddingLeft: spacing.small },
  action: { flex: 1, flexDirection: 'column', paddingHorizontal: 0, borderRadius: radii.card },
});
