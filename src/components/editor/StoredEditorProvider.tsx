import { useEffect, useState, type ReactNode } from 'react';
import { EditorContext } from '../../contexts/EditorContext';
import { useOverlays } from '../../contexts/OverlayContext';
import { useRuntime } from '../../contexts/RuntimeContext';
import { createEditor } from '../../services/editor/editorStore';
import type { LibraryRecord } from '../../services/library/records';

interface StoredEditorProviderProps {
  readonly record: LibraryRecord;
  readonly children: ReactNode;
}

/** Provides an editor for a library record. It autosaves, and saves at once on unmount. */
export function StoredEditorProvider({ record, children }: StoredEditorProviderProps) {
  const { library, writeQueue } = useRuntime();
  const { showDialog } = useOverlays();
  const [editor] = useState(() => createEditor(record.composition, showDialog));

  useEffect(() => {
    const unsubscribe = editor.store.subscribe(({ composition }, previous) => {
      if (composition !== previous.composition) library.scheduleSave(record, composition);
    });
    return () => {
      unsubscribe();
      void writeQueue.flush();
    };
  }, [editor, library, record, writeQueue]);

  return <EditorContext value={editor}>{children}</EditorContext>;
}
