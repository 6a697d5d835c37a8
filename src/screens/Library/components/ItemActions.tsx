import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { useOverlays } from '../../../contexts/OverlayContext';
import { useRuntime } from '../../../contexts/RuntimeContext';
import type { CompositionSummary } from '../../../services/library/summary';

interface ItemActionsProps {
  readonly summary: CompositionSummary;
  /** Closes the swipe or the menu that shows the actions. */
  readonly onClose: () => void;
  readonly buttonStyle?: StyleProp<ViewStyle>;
}

export function ItemActions({
  summary: { id, title, type },
  onClose,
  buttonStyle,
}: ItemActionsProps) {
  const { library } = useRuntime();
  const { showDialog, showToast } = useOverlays();

  function duplicateItem(): void {
    onClose();
    void library.duplicateComposition(id);
  }

  function confirmDelete(): void {
    onClose();
    const deleteItem = () =>
      library.deleteComposition(id).catch(() => showToast('Couldn’t delete, try again'));
    showDialog({
      title: 'Delete this composition?',
      message: `“${title}”${type === 'palta' ? ' and its practice history' : ''} will be removed. This cannot be undone.`,
      actions: [{ label: 'Delete', isDestructive: true, onPress: deleteItem }],
    });
  }

  return (
    <>
      <Button
        label="Duplicate"
        icon="copy-outline"
        variant="secondary"
        onPress={duplicateItem}
        style={buttonStyle}
      />
      <Button
        label="Delete"
        icon="trash-outline"
        variant="destructive"
        onPress={confirmDelete}
        style={buttonStyle}
      />
    </>
  );
}
