import { StyleSheet } from 'react-native';
import { colors, MAX_COLUMN_WIDTH, radii, spacing } from './theme';

const column = { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' } as const;

/** Arrangements that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** For a ScrollView. On a phone its default flexGrow stretches its parent to the maximum size. */
  fitContent: { flexGrow: 0 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  stretchRow: { flexDirection: 'row', gap: spacing.small },
  wrapRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
  stack: { gap: spacing.small },
  /** A centred column in a wide window. */
  column,
  form: { ...column, padding: spacing.gutter, paddingTop: spacing.card, gap: spacing.medium },
  footer: {
    ...column,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
    gap: spacing.small,
  },
  /** The top of a sheet or a dock. */
  raisedPanel: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.accentBorder}`,
  },
  card: {
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
});
