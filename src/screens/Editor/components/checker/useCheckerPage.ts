import { useMemo, useState } from 'react';
import { useEditorState } from '../../../../contexts/EditorContext';
import { getPart } from '../../../../music/model';
import {
  analyzeComposition,
  checkRange,
  findTihaiAt,
  type CompositionAnalysis,
  type Tihai,
} from '../../../../music/tihai';
import { getItemAt } from '../../../../utils/arrays';
import { wrapIndex } from '../../../../utils/numbers';

/** Identifies a tihai across the edits that move it. */
function getTihaiPosition({ parts }: CompositionAnalysis, tihai: Tihai) {
  const { partIndex } = tihai;
  return { partIndex, indexInPart: getItemAt(parts, partIndex).tihais.indexOf(tihai) };
}

/** What the checker shows: the selection, or else one tihai at a time, starting with the cursor's. */
export function useCheckerPage() {
  const composition = useEditorState((state) => state.composition);
  const cursor = useEditorState((state) => state.cursor);
  const selection = useEditorState((state) => state.selection);
  const analysis = analyzeComposition(composition);
  const { tihais } = analysis;

  const [position, setPosition] = useState(() => {
    // A surmalika's sheet has no page for a part without a tihai.
    const tihai =
      findTihaiAt(composition, cursor) ?? (composition.type === 'tihai' ? null : tihais[0]);
    return tihai
      ? getTihaiPosition(analysis, tihai)
      : { partIndex: cursor.partIndex, indexInPart: 0 };
  });
  const selectedTihai = useMemo(
    () => selection && checkRange(composition, selection),
    [composition, selection],
  );

  const part = getPart(composition.sections, position.partIndex);
  const partAnalysis = getItemAt(analysis.parts, position.partIndex);
  const pagedTihai =
    partAnalysis.tihais[position.indexInPart] ?? partAnalysis.tihais.at(-1) ?? null;
  // A part with no tihai lies between the pages of its neighbours.
  const pageIndex = pagedTihai
    ? tihais.indexOf(pagedTihai)
    : tihais.filter(({ partIndex }) => partIndex < part.partIndex).length - 0.5;

  function turnPage(direction: 1 | -1): void {
    const index = direction > 0 ? Math.floor(pageIndex) + 1 : Math.ceil(pageIndex) - 1;
    setPosition(getTihaiPosition(analysis, getItemAt(tihais, wrapIndex(index, tihais.length))));
  }

  const { startIndex, endIndex } = part;
  return {
    composition,
    part,
    selection,
    scope: selection ?? { layerIndex: cursor.layerIndex, startIndex, endIndex },
    tihai: selection ? selectedTihai : pagedTihai,
    pageIndex,
    tihaiCount: tihais.length,
    isComplete: selection !== null || partAnalysis.isComplete,
    turnPage,
  };
}

export type CheckerPage = ReturnType<typeof useCheckerPage>;
