import { memo } from 'react';
import type { CommonSheetName } from '../../../components/editor/CommonSheet';
import { Header } from '../../../components/ui/Header';
import { IconButton } from '../../../components/ui/IconButton';
import { useEditorState } from '../../../contexts/EditorContext';
import { useOverlays } from '../../../contexts/OverlayContext';
import { useRuntime } from '../../../contexts/RuntimeContext';
import { getRaag, getTaal } from '../../../music/catalog';
import type { EditorState } from '../../../services/editor/editorState';

interface EditorHeaderProps {
  readonly onOpenSheet: (name: CommonSheetName) => void;
}

function formatSubtitle({ composition: { raagId, taalId, tempoBpm } }: EditorState): string {
  return `${getRaag(raagId).name} · ${getTaal(taalId).name} · ${tempoBpm}`;
}

export const EditorHeader = memo(function EditorHeader({ onOpenSheet }: EditorHeaderProps) {
  const { writeQueue } = useRuntime();
  const { showToast } = useOverlays();
  const title = useEditorState((state) => state.composition.title);
  const subtitle = useEditorState(formatSubtitle);

  async function saveNow(): Promise<void> {
    if (await writeQueue.flush()) showToast('Saved');
  }

  return (
    <Header title={title} subtitle={subtitle} onPressTitle={() => onOpenSheet('details')}>
      <IconButton
        icon="share-outline"
        label="Export"
        testID="export-open"
        onPress={() => onOpenSheet('export')}
      />
      <IconButton icon="save-outline" label="Save" onPress={saveNow} />
    </Header>
  );
});
