import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { SPRING } from '../../constants/theme';
import { useTapShield } from '../../contexts/TapShieldContext';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.95;

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  readonly style?: StyleProp<ViewStyle>;
  /** For keys and steppers, where every quick tap counts. Otherwise a double tap is one press. */
  readonly isRepeatable?: boolean;
}

/** The base of every control: a button that shrinks while pressed. */
export function Touchable({ style, isRepeatable, onPress, ...props }: TouchableProps) {
  const shield = useTapShield();
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(event: GestureResponderEvent): void {
    if (shield.coversLatestTouch()) return;
    if (!isRepeatable) shield.raise();
    onPress?.(event);
  }

  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPress={handlePress}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      style={[props.disabled && { opacity: 0.4 }, style, pressStyle]}
    />
  );
}
