import { createContext, use, useLayoutEffect } from 'react';
import type { TapShield } from '../services/tapShield';

export const TapShieldContext = createContext<TapShield | null>(null);

export function useTapShield(): TapShield {
  const shield = use(TapShieldContext);
  if (!shield) throw new Error('useTapShield requires a TapShieldProvider');
  return shield;
}

/** For a surface that a repeatable control can bring under the finger, or remove from under it. */
export function useTapShieldOnMount(): void {
  const { raise } = useTapShield();
  useLayoutEffect(() => {
    raise();
    return raise;
  }, [raise]);
}
