import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { layout } from '../../../constants/layout';
import { colors, radii, spacing, TRANSITION_MS } from '../../../constants/theme';

const ACTIONS_WIDTH = 188;
const ANIMATION = { duration: TRANSITION_MS };
const ACTIVATION_DISTANCE = 10;
/** A release is judged by where its velocity would carry the row in this time. */
const PROJECTION_SECONDS = 0.1;

interface SwipeRowProps {
  /** True from the start of a swipe until the row has closed. Setting it to false closes the row. */
  readonly isSwiped: boolean;
  readonly onSwipedChange: (isSwiped: boolean) => void;
  readonly actions: ReactNode;
  readonly children: ReactNode;
}

/**
 * A row that slides left to show `actions`. Gesture Handler's Swipeable is not used because it costs
 * more to mount than the rest of the row, and a search mounts a screenful of rows at once.
 */
export function SwipeRow({ isSwiped, onSwipedChange, actions, children }: SwipeRowProps) {
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(onSwipedChange, true))
        .onChange(({ changeX }) => offset.set(clamp(offset.get() + changeX, -ACTIONS_WIDTH, 0)))
        .onFinalize(({ velocityX }, wasDragged) => {
          const projectedOffset = offset.get() + velocityX * PROJECTION_SECONDS;
          // A tap, a scroll or a cancelled drag closes the row.
          const isOpening = wasDragged && projectedOffset < -ACTIONS_WIDTH / 2;
          offset.set(
            withTiming(isOpening ? -ACTIONS_WIDTH : 0, ANIMATION, (isFinished) => {
              if (isFinished && !isOpening) scheduleOnRN(onSwipedChange, false);
            }),
          );
        }),
    [offset, onSwipedChange],
  );

  useEffect(() => {
    if (isSwiped) return () => offset.set(withTiming(0, ANIMATION));
  }, [isSwiped, offset]);

  return (
    <View style={styles.container}>
      {isSwiped && <View style={[layout.stretchRow, styles.actions]}>{actions}</View>}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.cover, slideStyle]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.medium, borderRadius: radii.card, overflow: 'hidden' },
  // Opaque, so the actions do not show through the translucent card.
  cover: { borderRadius: radii.card, backgroundColor: colors.background },
  actions: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTIONS_WIDTH,
    paddingLeft: spacing.small,
  },
});
