import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../constants/layout';
import { spacing, TOUCH_TARGET } from '../../constants/theme';
import { Grabber, GRABBER_HEIGHT } from './Grabber';

interface DockProps {
  readonly children: ReactNode;
  /** Fixed below the scrolling content. */
  readonly footer?: ReactNode;
  readonly collapse?: { readonly label: string; readonly onPress: () => void };
}

/** A non-modal panel below the grid. It scrolls when the window is too short for it. */
export function Dock({ children, footer, collapse }: DockProps) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.medium);
  return (
    <View
      style={[
        layout.raisedPanel,
        styles.dock,
        { paddingBottom },
        !collapse && styles.withoutGrabber,
      ]}
    >
      {collapse && (
        <Pressable
          role="button"
          aria-label={collapse.label}
          style={styles.collapseTarget}
          onPress={collapse.onPress}
        >
          <Grabber />
        </Pressable>
      )}
      <ScrollView
        alwaysBounceVertical={false}
        style={layout.fitContent}
        contentContainerStyle={[layout.column, styles.content]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[layout.column, styles.content, styles.footer]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { maxHeight: '64%' },
  // The target extends above the dock to reach its full height.
  collapseTarget: {
    alignSelf: 'center',
    width: 2 * TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginTop: GRABBER_HEIGHT - TOUCH_TARGET,
    justifyContent: 'flex-end',
  },
  withoutGrabber: { paddingTop: spacing.medium },
  content: { paddingHorizontal: spacing.notation, gap: spacing.small },
  footer: { paddingTop: spacing.small },
});
