import { StyleSheet } from 'react-native';
import { layout } from '../../constants/layout';
import { colors, radii, TOUCH_TARGET } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_COLORS = { round: colors.text, bare: colors.secondaryText, accent: colors.onAccent };

interface IconButtonProps extends TouchableProps {
  readonly icon: IconName;
  readonly label: string;
  readonly variant?: keyof typeof ICON_COLORS;
}

export function IconButton({ icon, label, variant = 'round', style, ...props }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[layout.center, styles.bare, styles[variant], style]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bare: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: radii.round },
  round: { backgroundColor: colors.control, borderWidth: 1, borderColor: colors.controlBorder },
  accent: { backgroundColor: colors.accent },
});
