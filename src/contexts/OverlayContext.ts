import { createContext, use } from 'react';
import type { DialogRequest } from '../services/dialog';

interface Overlays {
  showDialog(request: DialogRequest): void;
  showToast(message: string): void;
}

export const OverlayContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = use(OverlayContext);
  if (!overlays) throw new Error('useOverlays requires an OverlayProvider');
  return overlays;
}
