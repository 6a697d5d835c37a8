import type { ViewStyle } from 'react-native';
import type { Box } from '../../music/notation';

export function convertBoxToStyle({ x, y, width, height }: Box): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}
