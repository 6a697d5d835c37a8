import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

function useAppStateChange(onChange: (state: AppStateStatus) => void): void {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => handleChange(state));
    return () => subscription.remove();
  }, []);
}

/** For saving. Includes iOS's "inactive" state, from which the app switcher can end the app. */
export function useAppInactive(onInactive: () => void): void {
  useAppStateChange((state) => {
    if (state !== 'active') onInactive();
  });
}

/** For stopping sound. Excludes "inactive", so playback continues under Control Centre. */
export function useAppBackground(onBackground: () => void): void {
  useAppStateChange((state) => {
    if (state === 'background') onBackground();
  });
}
