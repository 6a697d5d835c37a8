import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { useOverlays } from '../../../contexts/OverlayContext';
import { useRuntime } from '../../../contexts/RuntimeContext';
import type { CompositionSummary } from '../../../services/library/summary';
import { useConfirmDelete } from '../useConfirmDelete';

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
  const { showToast } = useOverlays();
  const confirmDelete = useConfirmDelete();

  function duplicateItem(): void {
    onClose();
    library.duplicateComposition(id).catch(() => showToast('Couldn’t duplicate, try again'));
  }

  function deleteItem(): void {
    onClose();
    confirmDelete(id, `“${title}”${type === 'palta' ? ' and its practice history' : ''}`);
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
        onPress={deleteItem}
        style={buttonStyle}
      />
    </>
  );
}
