import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { useEditorState } from '../../../contexts/EditorContext';
import { findRow, type NotationLayout } from '../../../music/notation';
import { getItemAt } from '../../../utils/arrays';
import type { GridScroll } from '../../notation/useGridScroll';
import { GRID_FOOTER_HEIGHT } from './GridFooter';

/** Scrolls to the cursor when it moves, and when the viewport or the content is resized. */
export function useCursorScroll(layout: NotationLayout, scroll: GridScroll, isDragging: boolean) {
  const cursor = useEditorState((state) => state.cursor);
  const isScrollHeldRef = useRef(false);

  /** Does nothing for a matra that is folded away or past the grid. */
  function revealMatra(matraIndex: number): void {
    const placed = findRow(layout, matraIndex);
    if (!placed) return;
    const { row, top } = placed;
    if (row.height <= scroll.viewportHeight) return scroll.revealRange(top, top + row.height);
    const band = getItemAt(row.bands, cursor.layerIndex);
    scroll.revealRange(top + band.y, top + band.y + band.height);
  }

  const revealCursor = useEffectEvent(() => {
    if (isDragging || isScrollHeldRef.current) return;
    const { part, nextSamTop } = getItemAt(layout.parts, cursor.partIndex);
    if (cursor.matraIndex < part.endIndex) return revealMatra(cursor.matraIndex);
    const top = nextSamTop ?? layout.height;
    scroll.revealRange(top, top + GRID_FOOTER_HEIGHT);
  });

  useEffect(() => {
    isScrollHeldRef.current = false;
    revealCursor();
  }, [cursor, scroll.viewportHeight]);

  // A native ScrollView clamps to its old content until it has resized.
  useEffect(() => revealCursor(), [scroll.contentHeight]);

  /** Ignores resized content until the cursor moves, for a change made away from the cursor. */
  const holdScrollPosition = useCallback(() => {
    isScrollHeldRef.current = true;
  }, []);

  return { revealMatra, holdScrollPosition };
}
