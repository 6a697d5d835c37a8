import { createContext, use } from 'react';

export interface DialogAction {
  readonly label: string;
  readonly isDestructive?: boolean;
  readonly onPress: () => void;
}

export interface DialogRequest {
  readonly title: string;
  readonly message: string;
  /** A Cancel button is added. With no actions, the dialog has only OK. */
  readonly actions?: readonly DialogAction[];
}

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
