import { useDeferredValue, useEffect, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import { useEditor } from '../../contexts/EditorContext';
import type { PartVerdicts } from '../../contexts/PartVerdictsContext';
import { getPart, type Composition } from '../../music/model';
import { analyzeComposition, getVerdictAt, type TihaiMarks, type Verdict } from '../../music/tihai';
import type { EditorState } from '../../services/editor/editorState';
import { memoizeByIdentity } from '../../utils/memoize';

const CHECK_DELAY_MS = 120;

/** The verdict at the cursor, with the marks and badges of the whole piece. */
interface LiveVerdict extends Verdict {
  readonly marks: readonly TihaiMarks[];
  readonly partVerdicts: PartVerdicts;
}

const UNCHECKED: LiveVerdict = {
  tone: 'neutral',
  label: 'Checking',
  marks: [],
  partVerdicts: new Map(),
};

const getPartVerdicts = memoizeByIdentity(
  (composition: Composition): PartVerdicts =>
    new Map(
      analyzeComposition(composition).parts.map(({ verdict }, partIndex) => [
        getPart(composition.sections, partIndex).sectionIndex,
        verdict,
      ]),
    ),
);

function computeVerdict({ composition, cursor, selection }: EditorState): LiveVerdict {
  return {
    ...getVerdictAt(composition, cursor, selection),
    marks: analyzeComposition(composition).marks,
    partVerdicts: getPartVerdicts(composition),
  };
}

/** The piece is checked after it is painted: once it has opened, and once keying pauses. */
export function useLiveVerdict(): LiveVerdict {
  const { store } = useEditor();
  const [liveVerdict, setLiveVerdict] = useState(UNCHECKED);

  const isPainted = useDeferredValue(true, false);

  useEffect(() => {
    if (!isPainted) return;
    function updateVerdict(): void {
      const updated = computeVerdict(store.getState());
      setLiveVerdict((current) => (shallow(current, updated) ? current : updated));
    }

    let timer = setTimeout(updateVerdict);
    const unsubscribe = store.subscribe((state, previous) => {
      const needsCheck =
        state.composition !== previous.composition || state.selection !== previous.selection;
      if (!needsCheck && state.cursor === previous.cursor) return;
      clearTimeout(timer);
      timer = setTimeout(updateVerdict, needsCheck ? CHECK_DELAY_MS : 0);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store, isPainted]);

  return liveVerdict;
}
