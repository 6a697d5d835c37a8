import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { colors, radii } from '../../constants/theme';
import { clampNumber } from '../../utils/numbers';
import { AppText } from './AppText';
import { InlineField } from './Field';
import { IconButton } from './IconButton';
import { LiveRegion } from './LiveRegion';

interface StepperProps {
  readonly label: string;
  readonly value: number;
  readonly onChange: (value: number) => void;
  /** Defaults to the value. */
  readonly valueText?: string;
  readonly step?: number;
  readonly minimum?: number;
  readonly maximum?: number;
  /** Puts the label between the buttons, so that two steppers share a row. */
  readonly isCompact?: boolean;
}

export function Stepper({
  label,
  value,
  onChange,
  valueText = String(value),
  step = 1,
  minimum = 0,
  maximum = Infinity,
  isCompact,
}: StepperProps) {
  const changeBy = (delta: number) => onChange(clampNumber(value + delta, minimum, maximum));
  const controls = (
    <View style={[styles.controls, isCompact && styles.pill]}>
      <IconButton
        isRepeatable
        icon="remove"
        label={`Decrease ${label}`}
        disabled={value <= minimum}
        onPress={() => changeBy(-step)}
      />
      <LiveRegion message={valueText} style={isCompact ? layout.fill : styles.value}>
        {isCompact && (
          <AppText variant="label" isCentered>
            {label}
          </AppText>
        )}
        <AppText variant="strong" isCentered>
          {valueText}
        </AppText>
      </LiveRegion>
      <IconButton
        isRepeatable
        icon="add"
        label={`Increase ${label}`}
        disabled={value >= maximum}
        onPress={() => changeBy(step)}
      />
    </View>
  );
  return isCompact ? controls : <InlineField label={label}>{controls}</InlineField>;
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  pill: { flexGrow: 1, flexBasis: 136, borderRadius: radii.round, backgroundColor: colors.card },
  value: { minWidth: 96, paddingHorizontal: 4 },
});
