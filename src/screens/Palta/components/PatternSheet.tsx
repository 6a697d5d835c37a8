import type { EditorSheetProps } from '../../../components/editor/types';
import { usePicker } from '../../../components/fields/usePicker';
import { Button } from '../../../components/ui/Button';
import { Sheet } from '../../../components/ui/Sheet';
import { useEditCommit } from '../../../hooks/useEditCommit';
import { hasPaltaEdits } from '../../../music/palta';
import { createSuccess } from '../../../utils/result';
import { usePaltaDraft } from '../usePaltaDraft';
import { PaltaFields } from './PaltaFields';

export function PatternSheet({ editor, onClose }: EditorSheetProps) {
  const composition = editor.getComposition();
  const commitEdit = useEditCommit(editor);
  const draft = usePaltaDraft(composition);
  const picker = usePicker(draft, draft.update);

  function regeneratePalta(): void {
    if (!draft.palta.ok) return;
    commitEdit(createSuccess(draft.palta.value.composition), {
      confirmation: hasPaltaEdits(composition) && {
        title: 'Replace your edits?',
        message: 'Generating again rewrites every step of this palta.',
        label: 'Replace',
      },
      onApplied: onClose,
    });
  }

  return (
    picker.sheet ?? (
      <Sheet
        title="Pattern"
        onClose={onClose}
        isFullHeight
        footer={
          <Button
            label="Generate"
            testID="palta-generate"
            isProminent
            disabled={!draft.palta.ok}
            onPress={regeneratePalta}
          />
        }
      >
        {picker.raagField}
        {picker.taalField}
        <PaltaFields draft={draft} />
      </Sheet>
    )
  );
}
