import { StyleSheet, View } from 'react-native';
import { applyAlpha, colors, radii, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export const TONES = {
  pass: { color: colors.pass, fill: applyAlpha(colors.pass, 0.13), icon: 'checkmark-circle' },
  fail: { color: colors.failText, fill: applyAlpha(colors.fail, 0.15), icon: 'alert-circle' },
  warning: { color: colors.sam, fill: applyAlpha(colors.sam, 0.12), icon: 'warning' },
  neutral: {
    color: colors.secondaryText,
    fill: colors.control,
    icon: 'information-circle-outline',
  },
} as const;

export type Tone = keyof typeof TONES;

interface BadgeProps {
  readonly tone: Tone;
  readonly label: string;
  readonly icon?: IconName;
  readonly testID?: string;
}

export function Badge({ tone, label, icon = TONES[tone].icon, testID }: BadgeProps) {
  const { color, fill } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="badge" color={color} testID={testID}>
        {label}
      </AppText>
    </View>
  );
}

export function PassBadge({
  hasPassed,
  testID,
}: {
  readonly hasPassed: boolean;
  readonly testID?: string;
}) {
  return (
    <Badge tone={hasPassed ? 'pass' : 'fail'} label={hasPassed ? 'Pass' : 'Fail'} testID={testID} />
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.hair,
    borderRadius: radii.badge,
  },
});
