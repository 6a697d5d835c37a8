import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Includes iOS's "inactive" state, because the app switcher can end the app from there. */
export function useAppInactive(onInactive: () => void): void {
  const handleInactive = useEffectEvent(onInactive);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') handleInactive();
    });
    return () => subscription.remove();
  }, []);
}
