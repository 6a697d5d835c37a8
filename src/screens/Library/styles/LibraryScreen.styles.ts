import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.card,
    paddingBottom: spacing.medium,
  },
  controls: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
    gap: spacing.small,
  },
  // The bottom padding keeps the last row clear of the floating button.
  list: { paddingHorizontal: spacing.gutter, paddingBottom: 96 },
  newButton: { position: 'absolute', right: spacing.gutter, bottom: spacing.gutter },
  welcome: { flexGrow: 1, padding: spacing.gutter, paddingTop: 0, gap: spacing.medium },
  welcomeMessage: { flexGrow: 1, gap: spacing.small, paddingBottom: spacing.medium },
});
