import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { colors, radii, spacing, TOUCH_TARGET } from '../../constants/theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  readonly label: string;
  readonly isSelected: boolean;
}

export function Chip({ label, isSelected, ...props }: ChipProps) {
  return (
    <Touchable role="checkbox" aria-checked={isSelected} {...props} style={styles.target}>
      <View style={[layout.center, styles.chip, isSelected && styles.selected]}>
        <AppText variant="control" color={isSelected ? colors.onAccent : colors.text}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: spacing.small,
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.accent },
});
