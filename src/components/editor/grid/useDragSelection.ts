import { useEffect, useEffectEvent } from 'react';
import { spacing } from '../../../constants/theme';
import { useEditor } from '../../../contexts/EditorContext';
import { useRuntime } from '../../../contexts/RuntimeContext';
import type { CellAddress } from '../../../music/model';
import { findCellAtPoint, type NotationLayout } from '../../../music/notation';
import type { GridScroll } from '../../notation/useGridScroll';
import type { LongPressDrag } from './useLongPressDrag';

const EDGE_HEIGHT = 44;
const MIN_EDGE_TRAVEL = 24;
const EDGE_SCROLL_STEP = 12;
const TRACKING_INTERVAL_MS = 30;

/** Long-press and drag selects matras, and scrolls while the finger is at an edge. */
export function useDragSelection(
  layout: NotationLayout,
  scroll: GridScroll,
  { isDragging, touch }: LongPressDrag,
): void {
  const editor = useEditor();
  const { playHaptic } = useRuntime().services;

  const findCell = (x: number, y: number) =>
    findCellAtPoint(layout, x - spacing.notation, y + scroll.getOffset());
  const findAnchor = useEffectEvent(() =>
    findCell(touch.getState().startX, touch.getState().startY),
  );

  const extendSelection = useEffectEvent((anchor: CellAddress) => {
    const { x, y, startY } = touch.getState();
    const edgeDirection = Number(y > scroll.viewportHeight - EDGE_HEIGHT) - Number(y < EDGE_HEIGHT);
    // A drag along the top or bottom row is in the edge zone too, but does not move towards the edge.
    if (edgeDirection * (y - startY) > MIN_EDGE_TRAVEL) {
      scroll.scrollTo(scroll.getOffset() + edgeDirection * EDGE_SCROLL_STEP, false);
    }

    const { matraIndex } = findCell(x, Math.min(y, scroll.viewportHeight));
    editor.selectRange({
      layerIndex: anchor.layerIndex,
      startIndex: Math.min(anchor.matraIndex, matraIndex),
      endIndex: Math.max(anchor.matraIndex, matraIndex) + 1,
    });
  });

  // A timer rather than move events, because a finger resting at the edge must keep scrolling.
  useEffect(() => {
    if (!isDragging) return;
    playHaptic('medium');
    const anchor = findAnchor();
    const timer = setInterval(() => extendSelection(anchor), TRACKING_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      extendSelection(anchor);
    };
  }, [isDragging, playHaptic]);
}
