import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../constants/layout';
import { spacing, TOUCH_TARGET } from '../../constants/theme';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { useIsShort } from '../../hooks/useIsShort';
import { Grabber, GRABBER_HEIGHT } from './Grabber';
import { Touchable } from './Touchable';

// The compact header, the toolbar and one row of notation.
const MIN_HEIGHT_ABOVE_DOCK = 184;

interface DockProps {
  readonly children: ReactNode;
  /** Fixed below the scrolling content. */
  readonly footer?: ReactNode;
  readonly collapse?: { readonly label: string; readonly onPress: () => void };
  /** The keypad fills the width in landscape. If it overflows, its last rows are the ones in view. */
  readonly isKeypad?: boolean;
}

/** A non-modal panel below the grid. It scrolls when the window is too short for it. */
export function Dock({ children, footer, collapse, isKeypad }: DockProps) {
  const scrollRef = useRef<ScrollView>(null);
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const isShort = useIsShort();
  const isLandscape = useIsPhoneLandscape();
  const contentStyle = [!(isKeypad && isLandscape) && layout.column, styles.content];
  const maxHeight = isShort ? windowHeight - insets.top - MIN_HEIGHT_ABOVE_DOCK : '64%';
  const paddingBottom = Math.max(insets.bottom, isShort ? spacing.hair : spacing.medium);
  return (
    <View
      style={[layout.raisedPanel, { maxHeight, paddingBottom }, !collapse && styles.withoutGrabber]}
    >
      {collapse && (
        <Touchable
          aria-label={collapse.label}
          style={styles.collapseTarget}
          onPress={collapse.onPress}
        >
          <Grabber />
        </Touchable>
      )}
      <ScrollView
        ref={scrollRef}
        onLayout={() => {
          if (isKeypad && isShort) scrollRef.current?.scrollToEnd({ animated: false });
        }}
        alwaysBounceVertical={false}
        style={layout.fitContent}
        contentContainerStyle={contentStyle}
      >
        {children}
      </ScrollView>
      {footer && <View style={[contentStyle, styles.footer]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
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
