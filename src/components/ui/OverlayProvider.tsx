import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../constants/layout';
import { colors, radii, spacing, TRANSITION_MS } from '../../constants/theme';
import { OverlayContext } from '../../contexts/OverlayContext';
import type { DialogRequest } from '../../services/dialog';
import { AppText } from './AppText';
import { Dialog } from './Dialog';

const TOAST_DURATION_MS = 3000;

/** Owns the app's one dialog and one toast, above every screen and sheet. */
export function OverlayProvider({ children }: { readonly children: ReactNode }) {
  const [dialog, setDialog] = useState<DialogRequest | null>(null);
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const toastTop = useSafeAreaInsets().top + spacing.medium;

  const overlays = useMemo(
    () => ({
      showDialog(request: DialogRequest) {
        Keyboard.dismiss();
        setDialog(request);
      },
      showToast(message: string) {
        AccessibilityInfo.announceForAccessibility(message);
        setToast({ message });
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <OverlayContext value={overlays}>
      <View aria-hidden={dialog !== null} collapsable={false} style={layout.fill}>
        {children}
      </View>
      {dialog && <Dialog {...dialog} onClose={() => setDialog(null)} />}
      {toast && (
        <Animated.View
          entering={FadeIn.duration(TRANSITION_MS)}
          style={[styles.toast, { top: toastTop }]}
        >
          <AppText role="status" variant="strong" color={colors.onAccent} isCentered>
            {toast.message}
          </AppText>
        </Animated.View>
      )}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '88%',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
    borderRadius: radii.sheet,
    backgroundColor: colors.secondaryText,
    pointerEvents: 'none',
  },
});
