import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '../../constants/theme';
import { capitalizeWord } from '../../utils/strings';
import { Segment, SegmentTrack } from './Segment';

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
    <SegmentTrack aria-label={label} style={style}>
      {options.map((option) => (
        <Segment
          key={option}
          label={optionLabels?.[option] ?? capitalizeWord(String(option))}
          isSelected={option === value}
          isCompact={isCompact}
          testID={testIDPrefix && `${testIDPrefix}-${option}`}
          onPress={() => onChange(option)}
          style={styles.target}
        />
      ))}
    </SegmentTrack>
  );
}

const styles = StyleSheet.create({ target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET } });
