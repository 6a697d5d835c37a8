import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, type Text } from 'react-native';
import { TRANSITION_MS } from '../../constants/theme';
import { AppText, type AppTextProps } from './AppText';

/** The heading of a sheet or dialog. It takes the screen reader's focus once it is on screen. */
export function OverlayTitle(props: AppTextProps & { readonly children: string }) {
  const titleRef = useRef<Text>(null);

  useEffect(() => {
    // react-native-web lacks sendAccessibilityEvent.
    if (Platform.OS === 'web') return;
    const timer = setTimeout(() => {
      if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }, TRANSITION_MS);
    return () => clearTimeout(timer);
  }, []);

  return <AppText ref={titleRef} accessible role="heading" variant="title" {...props} />;
}
