import { useStore } from 'zustand';
import { useRuntime } from '../contexts/RuntimeContext';
import type { Settings } from '../services/settings';

export function useSetting<Key extends keyof Settings>(key: Key) {
  const { settings } = useRuntime();
  const value = useStore(settings.store, (state) => state[key]);
  const setValue = (nextValue: Settings[Key]) => settings.update({ [key]: nextValue });
  return [value, setValue] as const;
}
