import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { colors } from '../../constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_ASSETS = Ionicons.font;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: string;
}

/** Decorative: the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 22, color = colors.text }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
});
