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
  return (
    <View style={[layout.footer, { marginTop: useSafeAreaInsets().top }]}>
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
  const hasSaveFailure = useStore(useRuntime().writeQueue.store, (state) => state.hasFailure);
  const safeArea = {
    paddingTop: hasSaveFailure ? 0 : insets.top,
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
        {/* Outside the overlay's container, so that no sheet covers it. */}
        {hasSaveFailure && <SaveFailureNotice />}
        <View style={layout.fill}>
          <View aria-hidden={Boolean(overlay)} collapsable={false} style={[layout.fill, safeArea]}>
            {children}
          </View>
          {overlay}
        </View>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}
