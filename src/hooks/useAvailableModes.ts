import { MODES, type Mode } from '../music/model';
import { useSetting } from './useSetting';

export function useAvailableModes(): Mode[] {
  const [isAiEnabled] = useSetting('aiEnabled');
  return MODES.filter((mode) => isAiEnabled || mode !== 'ai');
}
