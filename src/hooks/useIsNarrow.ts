import { useWindowDimensions } from 'react-native';
import { NARROW_WINDOW_WIDTH } from '../constants/theme';

/** True on a small phone, or when large system text has the same effect. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WINDOW_WIDTH;
}
