import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { layout } from '../../constants/layout';
import { colors } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { Notice } from './Notice';

interface ScreenProps {
  readonly children: ReactNode;
  /** An open sheet. The content behind it is hidden from screen readers. */
  readonly overlay?: ReactNode;
  /** Set when a Dock pads the bottom safe area itself. */
  readonly hasDock?: boolean;
}

function SaveFailureNotice() {
  const { writeQueue } = useRuntime();
  const hasFailure = useStore(writeQueue.store, (state) => state.hasFailure);
  if (!hasFailure) return null;
  return (
    <View style={layout.footer}>
      <Notice
        tone="fail"
        message="Couldn’t save. Free some space and keep the app open."
        action={{ label: 'Retry', onPress: writeQueue.flush }}
      />
    </View>
  );
}

/** The frame of every screen: background, safe areas, keyboard avoidance and save errors. */
export function Screen({ children, overlay, hasDock }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasDock ? 0 : insets.bottom,
  };
  return (
    <LinearGradient
      colors={[colors.background, colors.surface]}
      locations={[0.45, 1]}
      style={layout.fill}
    >
      {/* Android draws edge to edge, so it needs the padding behaviour as iOS does. */}
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={layout.fill}>
          <View aria-hidden={Boolean(overlay)} style={[layout.fill, safeArea]}>
            <SaveFailureNotice />
            {children}
          </View>
          {overlay}
        </View>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}
