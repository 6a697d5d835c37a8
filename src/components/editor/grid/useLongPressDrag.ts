import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { createStore } from 'zustand/vanilla';

const LONG_PRESS_MS = 350;

export function useLongPressDrag() {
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

  return { gesture, isDragging, touch };
}

export type LongPressDrag = ReturnType<typeof useLongPressDrag>;
