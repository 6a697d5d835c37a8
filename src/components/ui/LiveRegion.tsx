import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

interface LiveRegionProps extends ViewProps {
  /** The text of the children, as a screen reader should speak it. */
  readonly message: string;
  /** An alert is also announced when it mounts. */
  readonly isAlert?: boolean;
}

/** A View whose changes a screen reader announces. iOS ignores `aria-live`, so it is told directly. */
export function LiveRegion({ message, isAlert, ...props }: LiveRegionProps) {
  const announcedMessage = useRef(isAlert ? null : message);

  useEffect(() => {
    if (Platform.OS !== 'ios' || message === announcedMessage.current) return;
    announcedMessage.current = message;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: !isAlert });
  }, [message, isAlert]);

  // `aria-live` does not prevent view flattening, which would discard it on Android.
  return (
    // eslint-disable-next-line no-restricted-syntax -- The effect above covers iOS.
    <View aria-live="polite" role={isAlert ? 'alert' : undefined} collapsable={false} {...props} />
  );
}
