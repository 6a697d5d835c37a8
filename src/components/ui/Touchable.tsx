import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useTapShield } from '../../contexts/TapShieldContext';

/** A scroll that starts within this time does not shrink the control under the finger. */
const PRESS_DELAY_MS = 80;

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  readonly style?: StyleProp<ViewStyle>;
  /** For keys and steppers, where every quick tap counts. Otherwise a double tap is one press. */
  readonly isRepeatable?: boolean;
}

/**
 * The base of every control: a button that shrinks while pressed, or dims under reduced motion.
 * The style is not animated, because an animated value for each control slows every screen's mount.
 */
export function Touchable({ style, isRepeatable, onPress, ...props }: TouchableProps) {
  const shield = useTapShield();
  const pressedStyle = useReducedMotion() ? styles.dimmed : styles.shrunk;

  function handlePress(event: GestureResponderEvent): void {
    if (shield.coversLatestTouch()) return;
    if (!isRepeatable) shield.raise();
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      // Android's click would sound over a key's note and over playback.
      android_disableSound
      unstable_pressDelay={isRepeatable ? 0 : PRESS_DELAY_MS}
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [props.disabled && styles.disabled, style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
  dimmed: { opacity: 0.7 },
  shrunk: { transform: [{ scale: 0.95 }] },
});
