import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { layout } from '../../constants/layout';
import { colors, TRANSITION_MS } from '../../constants/theme';
import { useTapShieldOnMount } from '../../contexts/TapShieldContext';
import { useHardwareBack } from './useHardwareBack';

/** Dims the screen behind an overlay. A tap or Android's back button dismisses it. */
export const Backdrop = memo(function Backdrop({ onDismiss }: { readonly onDismiss: () => void }) {
  useHardwareBack(onDismiss);
  useTapShieldOnMount();
  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION_MS)}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={layout.fill} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({ backdrop: { backgroundColor: colors.backdrop } });
