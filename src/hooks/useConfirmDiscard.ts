import { useCallback } from 'react';
import { useOverlays } from '../contexts/OverlayContext';

/**
 * Returns an `onClose` that first asks about a draft. It keeps its identity, because a sheet
 * rebuilds its swipe gesture for each new `onClose`.
 */
export function useConfirmDiscard(noun: string, hasDraft: boolean, onClose: () => void) {
  const { showDialog } = useOverlays();
  return useCallback(() => {
    if (!hasDraft) return onClose();
    showDialog({
      title: `Discard this ${noun}?`,
      message: 'It has not been written to the grid.',
      actions: [{ label: 'Discard', isDestructive: true, onPress: onClose }],
    });
  }, [hasDraft, noun, onClose, showDialog]);
}
