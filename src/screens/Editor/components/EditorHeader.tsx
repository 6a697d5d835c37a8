import { memo } from 'react';
import { useStore } from 'zustand';
import type { CommonSheetName } from '../../../components/editor/CommonSheet';
import { Header } from '../../../components/ui/Header';
import { IconButton } from '../../../components/ui/IconButton';
import { useOverlays } from '../../../contexts/OverlayContext';
import { useRuntime } from '../../../contexts/RuntimeContext';
import { getRaag, getTaal } from '../../../music/catalog';
import type { Editor, EditorState } from '../../../services/editor/editorStore';

interface EditorHeaderProps {
  readonly editor: Editor;
  readonly onOpenSheet: (name: CommonSheetName) => void;
}

function formatSubtitle({ composition: { raagId, taalId, tempoBpm } }: EditorState): string {
  return `${getRaag(raagId).name} · ${getTaal(taalId).name} · ${tempoBpm}`;
}

export const EditorHeader = memo(function EditorHeader({ editor, onOpenSheet }: EditorHeaderProps) {
  const { writeQueue } = useRuntime();
  const { showToast } = useOverlays();
  const title = useStore(editor.store, (state) => state.composition.title);
  const subtitle = useStore(editor.store, formatSubtitle);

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
