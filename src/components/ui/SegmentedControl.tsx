import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '../../constants/layout';
import { colors, radii, spacing, TOUCH_TARGET } from '../../constants/theme';
import { capitalizeWord } from '../../utils/strings';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string | number> {
  readonly label: string;
  readonly options: readonly Value[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  /** Defaults to each option, capitalised. */
  readonly optionLabels?: Readonly<Record<Value, string>>;
  /** Each segment's testID is `${testIDPrefix}-${option}`. */
  readonly testIDPrefix?: string;
  /** Sizes the segments to their labels instead of sharing the width equally. */
  readonly isCompact?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>(
  props: SegmentedControlProps<Value>,
) {
  const { label, options, value, onChange, optionLabels, testIDPrefix, isCompact, style } = props;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          testID={testIDPrefix && `${testIDPrefix}-${option}`}
          onPress={() => onChange(option)}
          style={[styles.target, !isCompact && layout.fill]}
        >
          <View
            style={[
              layout.center,
              styles.segment,
              isCompact && styles.compact,
              option === value && styles.selected,
            ]}
          >
            <AppText
              variant="control"
              numberOfLines={1}
              adjustsFontSizeToFit
              isCentered
              color={option === value ? colors.onAccent : colors.secondaryText}
            >
              {optionLabels?.[option] ?? capitalizeWord(String(option))}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',

    borderRadius: radii.key,
    backgroundColor: colors.control,
  },
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, padding: 3 },
  segment: { flexGrow: 1, borderRadius: radii.key - 2 },
  compact: { paddingHorizontal: spacing.small },
  selected: { backgroundColor: colors.accent },
});
