import { StyleSheet } from 'react-native';
import { layout } from '../../constants/layout';
import { colors, radii, spacing } from '../../constants/theme';
import { Touchable, type TouchableProps } from './Touchable';

/** A radio, or a plain button when `isSelected` is omitted. */
export function ChoiceCard({
  isSelected,
  style,
  ...props
}: TouchableProps & { readonly isSelected?: boolean }) {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      {...props}
      style={[layout.center, styles.card, isSelected && styles.selected, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 60,
    minWidth: 82,
    padding: spacing.small,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentFill },
});
