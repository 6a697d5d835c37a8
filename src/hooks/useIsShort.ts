import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SHORT_CONTENT_HEIGHT = 600;

/** True when the full-size keypad would not leave room for a row of notation. */
export function useIsShort(): boolean {
  const insets = useSafeAreaInsets();
  return useWindowDimensions().height - insets.top - insets.bottom < SHORT_CONTENT_HEIGHT;
}
