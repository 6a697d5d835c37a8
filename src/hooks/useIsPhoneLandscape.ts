import { useWindowDimensions } from 'react-native';
import { useIsShort } from './useIsShort';

const MIN_LANDSCAPE_WIDTH = 640;

/** True for a short window that is wide enough for two rows of controls to sit side by side. */
export function useIsPhoneLandscape(): boolean {
  const { width } = useWindowDimensions();
  return useIsShort() && width >= MIN_LANDSCAPE_WIDTH;
}
