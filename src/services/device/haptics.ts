import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import type { HapticEffect } from '../appServices';

export const HAPTIC_CALLS = Platform.select<Record<HapticEffect, () => Promise<void>>>({
  // On Android an impact is a 50 ms vibration that ignores the touch feedback setting.
  android: {
    light: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Keyboard_Tap),
    medium: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Long_Press),
    success: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Confirm),
  },
  default: {
    light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
    success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  },
});
