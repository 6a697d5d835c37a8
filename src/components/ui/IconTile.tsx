import { View } from 'react-native';
import { layout } from '../../constants/layout';
import { applyAlpha } from '../../constants/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  readonly icon: IconName;
  readonly color: string;
  readonly size?: number;
  readonly backgroundColor?: string;
}

export function IconTile({
  icon,
  color,
  size = 50,
  backgroundColor = applyAlpha(color, 0.13),
}: IconTileProps) {
  return (
    <View
      style={[
        layout.center,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}
