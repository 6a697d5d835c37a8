import type { StackScreenProps } from '@react-navigation/stack';
import type { CompositionSetup, CompositionType, Mode, PracticePlan } from '../music/model';
import type { SuggestionSetup } from '../services/suggestions';

export type RouteParams = {
  Library: undefined;
  NewComposition: { mode: Mode };
  Editor: { id: string };
  PaltaSetup: { setup: CompositionSetup };
  Palta: { id: string };
  Practice: { id: string; plan: PracticePlan };
  Suggest: { setup: SuggestionSetup };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = StackScreenProps<RouteParams, Name>;

export function getEditorRoute(type: CompositionType): 'Palta' | 'Editor' {
  return type === 'palta' ? 'Palta' : 'Editor';
}
