import { StyleSheet, View } from 'react-native';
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
}

export function Stepper({
  label,
  value,
  onChange,
  valueText = String(value),
  step = 1,
  minimum = 0,
  maximum = Infinity,
}: StepperProps) {
  const changeBy = (delta: number) => onChange(clampNumber(value + delta, minimum, maximum));
  return (
    <InlineField label={label}>
      <View style={styles.controls}>
        <IconButton
          isRepeatable
          icon="remove"
          label={`Decrease ${label}`}
          disabled={value <= minimum}
          onPress={() => changeBy(-step)}
        />
        <LiveRegion message={valueText} style={styles.value}>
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
    </InlineField>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 96, paddingHorizontal: 4 },
});
