import { startOfToday } from 'date-fns/startOfToday';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// Polling also follows a change of clock or time zone, which a timer set for midnight would miss.
const POLL_INTERVAL_MS = 5000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The epoch time at which the current day began. The component renders again when it changes. */
export function useToday(): number {
  return useSyncExternalStore(subscribeToClock, () => startOfToday().getTime());
}
