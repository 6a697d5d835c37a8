import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  // On a short window the session scrolls, and the notation keeps the playing row and the next.
  session: { flexGrow: 1 },
  notation: { flexGrow: 1, minHeight: 176 },
  progress: { paddingVertical: 0, gap: spacing.medium },
  actions: { paddingVertical: spacing.hair, gap: spacing.hair },
  againButton: { minWidth: 100 },
  cleanButton: { flex: 1, minHeight: 60 },
});
