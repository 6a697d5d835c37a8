import { useOverlays } from '../../contexts/OverlayContext';
import { useRuntime } from '../../contexts/RuntimeContext';

/** Returns a function that asks, naming `subject`, and then deletes record `id`. */
export function useConfirmDelete(): (id: string, subject: string) => void {
  const { library } = useRuntime();
  const { showDialog, showToast } = useOverlays();

  return (id, subject) => {
    const deleteRecord = () =>
      library.deleteComposition(id).catch(() => showToast('Couldn’t delete, try again'));
    showDialog({
      title: 'Delete this composition?',
      message: `${subject} will be removed. This cannot be undone.`,
      actions: [{ label: 'Delete', isDestructive: true, onPress: deleteRecord }],
    });
  };
}
