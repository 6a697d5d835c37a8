import { useEffect, useState } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import { createEditor, type Editor } from '../services/editor/editorStore';
import type { LibraryRecord } from '../services/library/records';

/** An editor for a library record that autosaves, and saves at once on unmount. */
export function useStoredEditor(record: LibraryRecord): Editor {
  const { library, writeQueue } = useRuntime();
  const [editor] = useState(() => createEditor(record.composition));

  useEffect(() => {
    const unsubscribe = editor.store.subscribe(({ composition }, previous) => {
      if (composition !== previous.composition) library.scheduleSave(record, composition);
    });
    return () => {
      unsubscribe();
      void writeQueue.flush();
    };
  }, [editor, library, record, writeQueue]);

  return editor;
}
