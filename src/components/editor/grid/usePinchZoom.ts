import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_ZOOM, MIN_ZOOM } from '../../../services/editor/editorStore';

/** Scales the grid on the UI thread during a pinch, and lays it out again once at the end. */
export function usePinchZoom(zoom: number, setZoom: (zoom: number) => void) {
  const previewScale = useSharedValue(1);
  const gesture = useMemo(
    () =>
      Gesture.Pinch()
        .onUpdate(({ scale }) => previewScale.set(clamp(scale, MIN_ZOOM / zoom, MAX_ZOOM / zoom)))
        // Rounding to a tenth makes it easy to return to exactly 100%.
        .onEnd(() => scheduleOnRN(setZoom, Math.round(10 * zoom * previewScale.get()) / 10))
        .onFinalize(() => previewScale.set(1)),
    [previewScale, setZoom, zoom],
  );
  const previewStyle = useAnimatedStyle(() => ({ transform: [{ scale: previewScale.get() }] }));
  return { gesture, previewStyle };
}
