import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyState, LoadingState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { layout } from '../../constants/layout';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { Mode } from '../../music/model';
import type { ScreenProps } from '../../navigation/routes';
import type { CompositionSummary } from '../../services/library/summary';
import { CompositionList } from './components/CompositionList';
import { DamagedSheet } from './components/DamagedSheet';
import { ItemMenuSheet } from './components/ItemMenuSheet';
import { RestoreProgress } from './components/RestoreProgress';
import { StorageNotices } from './components/StorageNotices';
import { Welcome } from './components/Welcome';
import { styles } from './styles/LibraryScreen.styles';
import { useImport } from './useImport';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  const { library } = useRuntime();
  const { status, summaries, damagedRecords, unreadableCount, hasUnverifiedRecords, addedId } =
    useStore(library.store);
  const { pickAndImport, restoreProgress } = useImport();
  const isNarrow = useIsNarrow();
  const [menuSummary, setMenuSummary] = useState<CompositionSummary | null>(null);
  const [isReviewingDamaged, setIsReviewingDamaged] = useState(false);
  const startComposition = (mode: Mode) => navigation.navigate('NewComposition', { mode });

  // Only while this screen is shown, so that it never competes with the editor.
  useFocusEffect(
    useCallback(
      () => (hasUnverifiedRecords ? library.startVerification() : undefined),
      [hasUnverifiedRecords, library],
    ),
  );

  const menuSheet = menuSummary && (
    <ItemMenuSheet summary={menuSummary} onClose={() => setMenuSummary(null)} />
  );
  const damagedSheet = isReviewingDamaged && (
    <DamagedSheet records={damagedRecords} onClose={() => setIsReviewingDamaged(false)} />
  );

  return (
    <Screen overlay={menuSheet ?? damagedSheet}>
      <View style={[layout.fill, layout.column]}>
        <View style={[layout.row, styles.header]}>
          <View style={layout.fill}>
            <AppText role="heading" variant="display">
              Aamad
            </AppText>
            <AppText variant="detail">
              {isNarrow ? 'Tihais and surmalikas' : 'Tihai and surmalika composer'}
            </AppText>
          </View>
          <IconButton
            icon="download-outline"
            label="Import a composition"
            testID="import"
            onPress={pickAndImport}
          />
          <IconButton
            icon="settings-outline"
            label="Settings"
            testID="settings-open"
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        <RestoreProgress store={restoreProgress} />
        <StorageNotices
          damagedCount={damagedRecords.length}
          unreadableCount={unreadableCount}
          onReviewDamaged={() => setIsReviewingDamaged(true)}
        />
        {status === 'loading' && <LoadingState />}
        {status === 'error' && (
          <EmptyState
            icon="alert-circle-outline"
            title="Couldn’t open your library"
            message="Nothing has been changed or removed."
          >
            <Button label="Try again" onPress={library.load} />
          </EmptyState>
        )}
        {status === 'ready' && summaries.length === 0 && (
          <Welcome onSelectMode={startComposition} />
        )}
        {status === 'ready' && summaries.length > 0 && (
          <>
            {/* A new key clears the search and scrolls to the added piece. */}
            <CompositionList
              key={addedId}
              addedId={addedId}
              summaries={summaries}
              onOpenMenu={setMenuSummary}
            />
            <Button
              label="New"
              icon="add"
              isProminent
              onPress={() => startComposition('expert')}
              style={styles.newButton}
            />
          </>
        )}
      </View>
    </Screen>
  );
}
