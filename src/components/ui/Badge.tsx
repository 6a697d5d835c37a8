import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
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

const COMPACT_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3, style: layout.shrink };

export type Tone = keyof typeof TONES;

interface BadgeProps {
  readonly tone: Tone;
  readonly label: string;
  readonly icon?: IconName;
  /** For a row of fixed height: one line, cut short if it does not fit. */
  readonly isCompact?: boolean;
  readonly testID?: string;
}

export function Badge({ tone, label, icon = TONES[tone].icon, isCompact, testID }: BadgeProps) {
  const { color, fill } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }, isCompact && layout.shrink]}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="badge" color={color} testID={testID} {...(isCompact && COMPACT_TEXT_PROPS)}>
        {label}
      </AppText>
    </View>
  );
}

const PASS_LABELS = { pass: 'Pass', warning: 'Pass', fail: 'Fail', neutral: 'No tihai' };

/** A tihai's result in one word. Amber is a pass with something to look at. */
export function PassBadge({ tone, testID }: Pick<BadgeProps, 'tone' | 'testID'>) {
  return <Badge tone={tone} label={PASS_LABELS[tone]} testID={testID} />;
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
