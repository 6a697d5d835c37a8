import type { ReactNode } from 'react';
import { useHasPainted } from '../../hooks/useHasPainted';

/** Mounts its children while their sheet slides in, without rendering their siblings again. */
export function AfterPaint({ children }: { readonly children: ReactNode }) {
  return useHasPainted() && children;
}
