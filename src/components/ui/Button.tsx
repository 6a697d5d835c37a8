import { ActivityIndicator, StyleSheet } from 'react-native';
import { applyAlpha, colors, radii, spacing, TOUCH_TARGET } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { fill: colors.accent, border: colors.accent, text: colors.onAccent },
  ai: { fill: colors.ai, border: colors.ai, text: colors.text },
  destructive: { fill: colors.fail, border: colors.fail, text: colors.onAccent },
  secondary: { fill: colors.accentFill, border: colors.accentBorder, text: colors.accentText },
  outline: { fill: colors.transparent, border: colors.controlBorder, text: colors.secondaryText },
  plain: { fill: colors.transparent, border: colors.transparent, text: colors.secondaryText },
};

const DISABLED = { fill: colors.card, border: colors.cardBorder, text: colors.quietText };

interface ButtonProps extends TouchableProps {
  readonly label: string;
  readonly icon?: IconName;
  readonly variant?: keyof typeof VARIANTS;
  /** The screen's main action: larger, with a glow. */
  readonly isProminent?: boolean;
  readonly isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isProminent,
  isBusy,
  style,
  ...props
}: ButtonProps) {
  const { fill, border, text } = props.disabled ? DISABLED : VARIANTS[variant];
  const hasGlow = isProminent && !props.disabled && (variant === 'primary' || variant === 'ai');
  return (
    <Touchable
      {...props}
      disabled={props.disabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: border },
        isProminent && styles.prominent,
        hasGlow && { boxShadow: `0 4px 16px ${applyAlpha(fill, 0.35)}` },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        icon && <Icon name={icon} size={isProminent ? 22 : 18} color={text} />
      )}
      <AppText
        variant={isProminent ? 'button' : 'control'}
        color={text}
        isCentered
        style={[styles.label, !isProminent && styles.regularLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.hair,
    borderRadius: radii.key,
    borderWidth: 1,
    // A disabled button is recoloured instead of faded, so its label stays readable.
    opacity: 1,
  },
  prominent: {
    minHeight: 54,
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
  regularLabel: { fontSize: 14, lineHeight: 20 },
});
