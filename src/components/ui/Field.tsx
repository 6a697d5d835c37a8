import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { AppText } from './AppText';

interface FieldProps {
  readonly label: string;
  readonly children: ReactNode;
}

/** A group of controls under a small label. */
export function Field({ label, children }: FieldProps) {
  return (
    <View style={layout.stack}>
      <AppText variant="label">{label}</AppText>
      {children}
    </View>
  );
}

/** A label with its control beside it, or below it when there is no room. */
export function InlineField({ label, children }: FieldProps) {
  return (
    <View style={[layout.wrapRow, styles.inline]}>
      <AppText variant="strong">{label}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ inline: { justifyContent: 'space-between' } });
