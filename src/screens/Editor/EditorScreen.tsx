import { memo, useCallback, useState } from 'react';
import { CommonSheet, type CommonSheetName } from '../../components/editor/CommonSheet';
import { EditorDock } from '../../components/editor/EditorDock';
import { EditorToolbar } from '../../components/editor/EditorToolbar';
import { NotationGrid } from '../../components/editor/grid/NotationGrid';
import { StoredEditorProvider } from '../../components/editor/StoredEditorProvider';
import { RecordLoader } from '../../components/RecordLoader';
import { Button } from '../../components/ui/Button';
import { Dock } from '../../components/ui/Dock';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { useEditor } from '../../contexts/EditorContext';
import { useEditorPlayback } from '../../hooks/useEditorPlayback';
import type { ScreenProps } from '../../navigation/routes';
import { BuilderSheet } from './components/builder/BuilderSheet';
import { CheckerSheet } from './components/checker/CheckerSheet';
import { EditorHeader } from './components/EditorHeader';
import { LayersSheet } from './components/LayersSheet';
import { SectionSheet } from './components/SectionSheet';
import { VerdictPill } from './components/VerdictPill';
import { LiveVerdictProvider } from './LiveVerdictProvider';

type SheetName = CommonSheetName | 'checker' | 'builder' | 'layers' | 'section';

interface EditorContentProps {
  readonly onOpenSheet: (name: SheetName) => void;
}

/** Memoised, so that opening a sheet does not render the screen behind it. */
const EditorContent = memo(function EditorContent({ onOpenSheet }: EditorContentProps) {
  const editor = useEditor();
  const playback = useEditorPlayback();

  const openSection = useCallback(
    (sectionIndex: number) => {
      editor.moveCursorToSection(sectionIndex);
      onOpenSheet('section');
    },
    [editor, onOpenSheet],
  );

  return (
    <>
      <EditorHeader onOpenSheet={onOpenSheet} />
      <EditorToolbar playback={playback}>
        <IconButton
          variant="bare"
          icon="layers-outline"
          label="Layers and view"
          onPress={() => onOpenSheet('layers')}
        />
        <IconButton
          variant="bare"
          icon="color-wand-outline"
          label="Build a tihai"
          testID="builder-open"
          onPress={() => onOpenSheet('builder')}
        />
        <VerdictPill onPress={() => onOpenSheet('checker')} />
      </EditorToolbar>
      <NotationGrid
        playhead={playback.playhead}
        followsPlayhead={playback.followsPlayhead}
        onPressSection={openSection}
      />
      <EditorDock playback={playback} onOpenSheet={onOpenSheet}>
        <Dock>
          <Button
            variant="secondary"
            icon="keypad-outline"
            label="Show keypad"
            onPress={() => editor.updateView({ isKeypadOpen: true })}
          />
        </Dock>
      </EditorDock>
    </>
  );
});

function ExpertEditor() {
  const [sheetName, setSheetName] = useState<SheetName | null>(null);

  function renderSheet(name: SheetName) {
    const props = { onClose: () => setSheetName(null) };
    switch (name) {
      case 'checker':
        return <CheckerSheet {...props} onOpenBuilder={() => setSheetName('builder')} />;
      case 'builder':
        return <BuilderSheet {...props} />;
      case 'layers':
        return <LayersSheet {...props} />;
      case 'section':
        return <SectionSheet {...props} />;
      default:
        return <CommonSheet {...props} name={name} />;
    }
  }

  return (
    <Screen hasDock overlay={sheetName && renderSheet(sheetName)}>
      <EditorContent onOpenSheet={setSheetName} />
    </Screen>
  );
}

export function EditorScreen({ route }: ScreenProps<'Editor'>) {
  return (
    <RecordLoader id={route.params.id}>
      {(record) => (
        <StoredEditorProvider record={record}>
          <LiveVerdictProvider>
            <ExpertEditor />
          </LiveVerdictProvider>
        </StoredEditorProvider>
      )}
    </RecordLoader>
  );
}
