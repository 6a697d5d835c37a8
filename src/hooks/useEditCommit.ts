import { useOverlays } from '../contexts/OverlayContext';
import type { Composition } from '../music/model';
import type { Editor } from '../services/editor/editorStore';
import { formatCount } from '../utils/numbers';
import type { Result } from '../utils/result';

interface CommitOptions {
  /** Asked before the edit is applied. Pass false when the edit loses nothing. */
  readonly confirmation?:
    { readonly title: string; readonly message: string; readonly label: string } | false;
  readonly onApplied?: () => void;
}

/** The question for removing `subject`, or false when it has nothing written. */
export function buildRemovalConfirmation(
  subject: string,
  writtenCount: number,
): CommitOptions['confirmation'] {
  const message = `It has ${formatCount(writtenCount, 'written matra')}.`;
  return writtenCount > 0 && { title: `Remove ${subject}?`, message, label: 'Remove' };
}

/** Returns a function that applies an edit as one undo step, or shows why it was refused. */
export function useEditCommit(editor: Editor) {
  const { showDialog } = useOverlays();

  return function commitEdit(
    result: Result<Composition>,
    { confirmation, onApplied }: CommitOptions = {},
  ): void {
    if (!result.ok) return showDialog({ title: 'Nothing was changed', message: result.reason });
    const applyEdit = () => {
      editor.applyEdit(result.value);
      onApplied?.();
    };
    if (!confirmation) return applyEdit();
    const { title, message, label } = confirmation;
    showDialog({ title, message, actions: [{ label, isDestructive: true, onPress: applyEdit }] });
  };
}
