import { MODES, type Mode } from '../music/composition';
import { useSetting } from './useSetting';

export function useAvailableModes(): Mode[] {
  const [isAiEnabled] = useSetting('aiEnabled');
  return MODES.filter((mode) => isAiEnabled || mode !== 'ai');
}
