import { useCallback, useState } from 'react';
import { CommonSheet, type CommonSheetName } from '../../components/editor/CommonSheet';
import { EditorDock } from '../../components/editor/EditorDock';
import { EditorToolbar } from '../../components/editor/EditorToolbar';
import { NotationGrid } from '../../components/editor/grid/NotationGrid';
import { RecordLoader } from '../../components/RecordLoader';
import { Button } from '../../components/ui/Button';
import { Dock } from '../../components/ui/Dock';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { useEditorPlayback } from '../../hooks/useEditorPlayback';
import { useStoredEditor } from '../../hooks/useStoredEditor';
import type { ScreenProps } from '../../navigation/routes';
import type { LibraryRecord } from '../../services/library/records';
import { BuilderSheet } from './components/builder/BuilderSheet';
import { CheckerSheet } from './components/checker/CheckerSheet';
import { EditorHeader } from './components/EditorHeader';
import { LayersSheet } from './components/LayersSheet';
import { RaagStrip } from './components/RaagReference';
import { SectionSheet } from './components/SectionSheet';
import { VerdictPill } from './components/VerdictPill';
import { useLiveVerdict } from './useLiveVerdict';

type SheetName = CommonSheetName | 'checker' | 'builder' | 'layers' | 'section';

function ExpertEditor({ record }: { readonly record: LibraryRecord }) {
  const editor = useStoredEditor(record);
  const playback = useEditorPlayback(editor);
  const { verdict, marks } = useLiveVerdict(editor);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);

  const openSection = useCallback(
    (sectionIndex: number) => {
      editor.moveCursorToSection(sectionIndex);
      setSheetName('section');
    },
    [editor],
  );

  function renderSheet(name: SheetName) {
    const props = { editor, onClose: () => setSheetName(null) };
    switch (name) {
      case 'checker':
        return <CheckerSheet {...props} onOpenBuilder={() => setSheetName('builder')} />;
      case 'builder':
        return <BuilderSheet {...props} />;
      case 'layers':
        return <LayersSheet {...props} playback={playback} />;
      case 'section':
        return <SectionSheet {...props} />;
      default:
        return <CommonSheet {...props} name={name} />;
    }
  }

  return (
    <Screen hasDock overlay={sheetName && renderSheet(sheetName)}>
      <EditorHeader editor={editor} onOpenSheet={setSheetName} />
      <EditorToolbar editor={editor} playback={playback}>
        <IconButton
          variant="bare"
          icon="layers-outline"
          label="Layers and view"
          onPress={() => setSheetName('layers')}
        />
        <IconButton
          variant="bare"
          icon="color-wand-outline"
          label="Build a tihai"
          onPress={() => setSheetName('builder')}
        />
        <VerdictPill verdict={verdict} onPress={() => setSheetName('checker')} />
      </EditorToolbar>
      {record.composition.type === 'surmalika' && <RaagStrip editor={editor} />}
      <NotationGrid
        editor={editor}
        playhead={playback.playhead}
        marks={marks}
        onPressSection={openSection}
      />
      <EditorDock editor={editor} playback={playback} onOpenSheet={setSheetName}>
        <Dock>
          <Button
            variant="secondary"
            icon="keypad-outline"
            label="Show keypad"
            onPress={() => editor.setKeypadOpen(true)}
          />
        </Dock>
      </EditorDock>
    </Screen>
  );
}

export function EditorScreen({ route }: ScreenProps<'Editor'>) {
  return (
    <RecordLoader id={route.params.id}>{(record) => <ExpertEditor record={record} />}</RecordLoader>
  );
}
