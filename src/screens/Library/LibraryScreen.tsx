import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyState, LoadingState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { layout } from '../../constants/layout';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { Mode } from '../../music/model';
import type { ScreenProps } from '../../navigation/routes';
import type { CompositionSummary } from '../../services/library/summary';
import { CompositionList } from './components/CompositionList';
import { DamagedNotice } from './components/DamagedNotice';
import { ItemMenuSheet } from './components/ItemMenuSheet';
import { Welcome } from './components/Welcome';
import { styles } from './styles/LibraryScreen.styles';
import { useImport } from './useImport';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  const { library } = useRuntime();
  const { status, summaries, damagedIds } = useStore(library.store);
  const pickAndImport = useImport();
  const [menuSummary, setMenuSummary] = useState<CompositionSummary | null>(null);
  const startComposition = (mode: Mode) => navigation.navigate('NewComposition', { mode });

  return (
    <Screen
      overlay={
        menuSummary && <ItemMenuSheet summary={menuSummary} onClose={() => setMenuSummary(null)} />
      }
    >
      <View style={[layout.fill, layout.column]}>
        <View style={[layout.row, styles.header]}>
          <View style={layout.fill}>
            <AppText role="heading" variant="display">
              Aamad
            </AppText>
            <AppText variant="detail">Tihai and surmalika composer</AppText>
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
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        {damagedIds.length > 0 && <DamagedNotice damagedIds={damagedIds} />}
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
            <CompositionList summaries={summaries} onOpenMenu={setMenuSummary} />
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
