import { usePicker } from '../../../components/fields/usePicker';
import { Button } from '../../../components/ui/Button';
import { Sheet, type SheetProps } from '../../../components/ui/Sheet';
import { useEditor } from '../../../contexts/EditorContext';
import { replacePalta } from '../../../services/editor/commands/palta';
import { usePaltaDraft } from '../usePaltaDraft';
import { PaltaFields } from './PaltaFields';

export function PatternSheet({ onClose }: SheetProps) {
  const editor = useEditor();
  const composition = editor.getComposition();
  const draft = usePaltaDraft(composition);
  const picker = usePicker(draft, draft.update);

  function regeneratePalta(): void {
    if (!draft.palta.ok) return;
    editor.dispatch(replacePalta(draft.palta.value.composition), onClose);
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
