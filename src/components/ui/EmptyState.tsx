import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { colors, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
  readonly color?: string;
  /** The next step, usually a button. */
  readonly children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  color = colors.accentText,
  children,
}: EmptyStateProps) {
  return (
    <View style={[layout.center, layout.column, styles.frame]}>
      <IconTile icon={icon} color={color} size={64} />
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText isCentered>{message}</AppText>
      {children}
    </View>
  );
}

export function LoadingState() {
  return (
    <ActivityIndicator accessible aria-label="Loading" color={colors.accent} style={styles.frame} />
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 32,
    gap: spacing.medium,
  },
});
