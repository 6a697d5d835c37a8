import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { layout } from '../../constants/layout';
import { TRANSITION_MS } from '../../constants/theme';
import { Grabber } from './Grabber';

const SLIDE = { duration: TRANSITION_MS, easing: Easing.out(Easing.cubic) };
const CLOSE_DISTANCE = 120;
// A flick counts as the distance that it would cover in this time.
const FLICK_SECONDS = 0.15;

interface SheetPanelProps {
  readonly children: ReactNode;
  readonly canSwipeClosed: boolean;
  readonly onClose: () => void;
}

/**
 * Slides in, and closes when its handle is swiped down. Layout alone sets its resting position,
 * so it follows its container when the keyboard opens.
 */
export function SheetPanel({ children, canSwipeClosed, onClose }: SheetPanelProps) {
  const closedOffset = useWindowDimensions().height;
  const offset = useSharedValue(closedOffset);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, SLIDE)), [offset]);

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .enabled(canSwipeClosed)
        .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
        .onEnd(({ translationY, velocityY }, isCompleted) => {
          const isClosing =
            isCompleted && translationY + FLICK_SECONDS * velocityY > CLOSE_DISTANCE;
          offset.set(
            withTiming(isClosing ? closedOffset : 0, SLIDE, (isFinished) => {
              if (isClosing && isFinished) scheduleOnRN(onClose);
            }),
          );
        }),
    [canSwipeClosed, closedOffset, offset, onClose],
  );

  return (
    <Animated.View style={[layout.column, layout.raisedPanel, styles.panel, slideStyle]}>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} testID="sheet-handle">
          <Grabber />
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ panel: { marginTop: 'auto' } });
