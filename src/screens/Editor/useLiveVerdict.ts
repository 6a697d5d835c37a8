import { useEffect, useState } from 'react';
import { useEditor } from '../../contexts/EditorContext';
import { getTihaiMarks, type TihaiMarks } from '../../music/tihai';
import { checkEditorTihai, type Editor } from '../../services/editor/editorStore';
import { getVerdict, type Verdict } from '../../services/library/summary';

const CHECK_DELAY_MS = 120;

interface LiveVerdict {
  readonly verdict: Verdict;
  readonly marks: TihaiMarks | null;
}

function computeVerdict(editor: Editor): LiveVerdict {
  const check = checkEditorTihai(editor.store.getState());
  return { verdict: getVerdict(editor.getComposition(), check), marks: getTihaiMarks(check) };
}

/** Debounced, so a key is painted before the piece is checked again. */
export function useLiveVerdict(): LiveVerdict {
  const editor = useEditor();
  const [liveVerdict, setLiveVerdict] = useState(() => computeVerdict(editor));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = editor.store.subscribe((state, previous) => {
      const isSameInput =
        state.composition === previous.composition &&
        state.selection === previous.selection &&
        state.cursor.layerIndex === previous.cursor.layerIndex;
      if (isSameInput) return;
      clearTimeout(timer);
      timer = setTimeout(() => setLiveVerdict(computeVerdict(editor)), CHECK_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [editor]);

  return liveVerdict;
}
