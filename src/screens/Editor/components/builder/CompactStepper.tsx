import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { IconButton } from '../../../../components/ui/IconButton';
import { LiveRegion } from '../../../../components/ui/LiveRegion';
import type { Stepper } from '../../../../components/ui/Stepper';
import { layout } from '../../../../constants/layout';
import { colors, radii } from '../../../../constants/theme';

type CompactStepperProps = Required<Omit<ComponentProps<typeof Stepper>, 'maximum'>>;

/** A stepper with its label between the buttons, so that two share a row. */
export function CompactStepper({
  label,
  value,
  valueText,
  step,
  minimum,
  onChange,
}: CompactStepperProps) {
  return (
    <View style={styles.pill}>
      <IconButton
        isRepeatable
        icon="remove"
        label={`Decrease ${label}`}
        disabled={value <= minimum}
        onPress={() => onChange(Math.max(minimum, value - step))}
      />
      <LiveRegion message={valueText} style={[layout.fill, layout.center]}>
        <AppText variant="label" isCentered>
          {label}
        </AppText>
        <AppText variant="strong">{valueText}</AppText>
      </LiveRegion>
      <IconButton
        isRepeatable
        icon="add"
        label={`Increase ${label}`}
        onPress={() => onChange(value + step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexGrow: 1,
    flexBasis: 136,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
});
