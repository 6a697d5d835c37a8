import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../constants/layout';
import { colors, MAX_COLUMN_WIDTH, spacing } from '../../constants/theme';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { Backdrop } from './Backdrop';
import { FormScrollView } from './FormScrollView';
import { GRABBER_HEIGHT } from './Grabber';
import { IconButton } from './IconButton';
import { OverlayTitle } from './OverlayTitle';
import { SheetPanel } from './SheetPanel';
import { MaxFieldHeightContext } from './TextField';

const TOP_MARGIN = 24;
// Below this, as in landscape with the keyboard up, a fixed title and footer leave no room for a field.
const MIN_FRAMED_HEIGHT = 270;
const TITLE_AND_FOOTER_HEIGHT = 132;

export interface SheetProps {
  readonly onClose: () => void;
}

interface SheetFrameProps extends SheetProps {
  readonly title: string;
  readonly testID?: string;
  readonly children: ReactNode;
  /** Fixed above and below the scrolling content. */
  readonly header?: ReactNode;
  readonly footer?: ReactNode;
  /** For content whose length changes while it is used, such as search results. */
  readonly isFullHeight?: boolean;
  /** Pass false while `onClose` may keep the sheet open. */
  readonly canSwipeClosed?: boolean;
}

/** The width of a sheet's content, known before the first layout event. */
export function useSheetContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH) - 2 * spacing.notation;
}

/** A bottom sheet, open while mounted. Pass it to Screen's `overlay`. */
export function Sheet({
  title,
  onClose,
  children,
  header,
  footer,
  isFullHeight,
  canSwipeClosed = true,
  testID,
}: SheetFrameProps) {
  const insets = useSafeAreaInsets();
  // The container shrinks when the keyboard opens, so it is measured.
  const [containerHeight, setContainerHeight] = useState(useWindowDimensions().height);
  const availableHeight = containerHeight - insets.top;
  const isFramed = availableHeight >= MIN_FRAMED_HEIGHT;
  const topMargin = useIsPhoneLandscape() || !isFramed ? 0 : TOP_MARGIN;
  const maxHeight = availableHeight - GRABBER_HEIGHT - topMargin;
  const maxFieldHeight = maxHeight - spacing.card - (isFramed ? TITLE_AND_FOOTER_HEIGHT : 0);

  return (
    <View
      role="dialog"
      testID={testID}
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      onLayout={({ nativeEvent }) => setContainerHeight(nativeEvent.layout.height)}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      <Backdrop onDismiss={onClose} />
      <SheetPanel canSwipeClosed={canSwipeClosed} onClose={onClose}>
        <View
          style={[
            { maxHeight, paddingBottom: isFramed ? insets.bottom : 0 },
            isFullHeight && { height: maxHeight },
          ]}
        >
          <View style={styles.fixedArea}>
            <View style={[layout.row, !isFramed && styles.hidden]}>
              <OverlayTitle numberOfLines={2} style={layout.fill}>
                {title}
              </OverlayTitle>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            {header}
          </View>
          <FormScrollView
            style={!isFullHeight && layout.fitContent}
            contentContainerStyle={styles.content}
          >
            <MaxFieldHeightContext value={maxFieldHeight}>{children}</MaxFieldHeightContext>
            {!isFramed && footer}
          </FormScrollView>
          {isFramed && footer && <View style={[styles.fixedArea, styles.footer]}>{footer}</View>}
        </View>
      </SheetPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  hidden: { display: 'none' },
  fixedArea: {
    paddingHorizontal: spacing.notation,
    paddingBottom: spacing.small,
    gap: spacing.small,
  },
  content: { paddingHorizontal: spacing.notation, paddingBottom: spacing.card, gap: 10 },
  footer: {
    paddingTop: spacing.small,
    paddingBottom: spacing.card,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
});
