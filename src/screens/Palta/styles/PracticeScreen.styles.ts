import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  // On a short window the session scrolls, and the notation keeps at least one row.
  session: { flexGrow: 1 },
  notation: { flexGrow: 1, minHeight: 96 },
  progress: { paddingVertical: 0, gap: spacing.medium },
  againButton: { minWidth: 100 },
  cleanButton: { flex: 1, minHeight: 60 },
});
