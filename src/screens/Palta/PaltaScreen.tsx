import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { CommonSheet, type CommonSheetName } from '../../components/editor/CommonSheet';
import { EditorDock } from '../../components/editor/EditorDock';
import { EditorToolbar } from '../../components/editor/EditorToolbar';
import { NotationGrid } from '../../components/editor/grid/NotationGrid';
import { StoredEditorProvider } from '../../components/editor/StoredEditorProvider';
import { RecordLoader } from '../../components/RecordLoader';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { layout } from '../../constants/layout';
import { useEditor, useEditorState } from '../../contexts/EditorContext';
import { useEditorPlayback } from '../../hooks/useEditorPlayback';
import type { PracticePlan } from '../../music/model';
import { getPracticePlan } from '../../music/palta';
import type { ScreenProps } from '../../navigation/routes';
import { changePracticePlan } from '../../services/editor/commands/palta';
import { listPatternSessions } from '../../services/library/practiceProgress';
import type { LibraryRecord } from '../../services/library/records';
import { HistorySheet } from './components/HistorySheet';
import { PatternSheet } from './components/PatternSheet';
import { PracticePanel } from './components/PracticePanel';
import { listCleanSessions } from './cleanSessions';
import { describePalta } from './describePalta';
import { usePracticeHistory } from './usePracticeHistory';

type SheetName = CommonSheetName | 'pattern' | 'history';

interface PaltaEditorProps {
  readonly record: LibraryRecord;
  readonly onStartPractice: (plan: PracticePlan) => void;
}

function PaltaEditor({ record, onStartPractice }: PaltaEditorProps) {
  const editor = useEditor();
  const playback = useEditorPlayback();
  const sessions = usePracticeHistory(record.id);
  const title = useEditorState((state) => state.composition.title);
  const subtitle = useEditorState((state) => describePalta(state.composition));
  const isKeypadOpen = useEditorState((state) => state.isKeypadOpen);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const plan = useEditorState(useShallow((state) => getPracticePlan(state.composition)));
  const patternSessions = useEditorState(
    useShallow((state) => listPatternSessions(sessions, state.composition)),
  );

  function renderSheet(name: SheetName) {
    const onClose = () => setSheetName(null);
    if (name === 'pattern') return <PatternSheet onClose={onClose} />;
    if (name === 'history') {
      return (
        <HistorySheet sessions={sessions} patternSessions={patternSessions} onClose={onClose} />
      );
    }
    return <CommonSheet name={name} onClose={onClose} />;
  }

  return (
    <Screen hasDock overlay={sheetName && renderSheet(sheetName)}>
      <Header title={title} subtitle={subtitle} onPressTitle={() => setSheetName('details')}>
        <IconButton
          icon="share-outline"
          label="Export"
          testID="export-open"
          onPress={() => setSheetName('export')}
        />
        <IconButton
          icon="options-outline"
          label="Change pattern"
          onPress={() => setSheetName('pattern')}
        />
      </Header>
      <EditorToolbar playback={playback}>
        <AppText variant="caption" isCentered style={layout.fill}>
          {!isKeypadOpen && 'Tap a step to edit'}
        </AppText>
        {isKeypadOpen ? (
          <Button
            variant="plain"
            icon="checkmark"
            label="Done editing"
            onPress={() => editor.updateView({ isKeypadOpen: false })}
          />
        ) : (
          <Button
            variant="plain"
            icon="trending-up"
            label="History"
            onPress={() => setSheetName('history')}
          />
        )}
      </EditorToolbar>
      <NotationGrid playhead={playback.playhead} followsPlayhead={playback.followsPlayhead} />
      <EditorDock playback={playback} onOpenSheet={setSheetName}>
        <PracticePanel
          plan={plan}
          lastCleanBpm={listCleanSessions(patternSessions).at(-1)?.cleanBpm}
          onChange={(changes) => editor.dispatch(changePracticePlan(changes))}
          onStart={() => onStartPractice(plan)}
        />
      </EditorDock>
    </Screen>
  );
}

export function PaltaScreen({ navigation, route }: ScreenProps<'Palta'>) {
  const { id } = route.params;
  return (
    <RecordLoader id={id}>
      {(record) => (
        <StoredEditorProvider record={record}>
          <PaltaEditor
            record={record}
            onStartPractice={(plan) => navigation.navigate('Practice', { id, plan })}
          />
        </StoredEditorProvider>
      )}
    </RecordLoader>
  );
}
