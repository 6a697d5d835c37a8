import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { createStore } from 'zustand/vanilla';
import { spacing } from '../constants/theme';
import { useRuntime } from '../contexts/RuntimeContext';
import type { CellAddress } from '../music/grid';
import { findCellAtPoint } from '../music/notation/geometry';
import type { NotationLayout } from '../music/notation/layout';
import type { Editor } from '../services/editor/editorStore';
import type { GridScroll } from './useGridScroll';

const LONG_PRESS_MS = 350;
const EDGE_HEIGHT = 44;
const EDGE_SCROLL_STEP = 12;
const TRACKING_INTERVAL_MS = 30;

/** Long-press and drag selects matras, and scrolls while the finger is at an edge. */
export function useDragSelection(editor: Editor, layout: NotationLayout, scroll: GridScroll) {
  const { playHaptic } = useRuntime().services;
  const [isDragging, setIsDragging] = useState(false);
  // The finger's position changes every frame, so it is kept outside React state.
  const [touch] = useState(() => createStore(() => ({ x: 0, y: 0, startX: 0, startY: 0 })));

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .maxPointers(1)
        .activateAfterLongPress(LONG_PRESS_MS)
        .onStart(({ x, y }) => {
          touch.setState({ x, y, startX: x, startY: y });
          setIsDragging(true);
        })
        .onUpdate(({ x, y }) => touch.setState({ x, y }))
        .onFinalize(() => setIsDragging(false)),
    [touch],
  );

  const findCell = (x: number, y: number) =>
    findCellAtPoint(layout, x - spacing.notation, y + scroll.getOffset());
  const findAnchor = useEffectEvent(() =>
    findCell(touch.getState().startX, touch.getState().startY),
  );

  const extendSelection = useEffectEvent((anchor: CellAddress) => {
    const { x, y } = touch.getState();
    const edgeDirection = Number(y > scroll.viewportHeight - EDGE_HEIGHT) - Number(y < EDGE_HEIGHT);
    if (edgeDirection !== 0) {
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

  return { gesture, isDragging };
}
