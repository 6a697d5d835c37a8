import { useEditor } from '../../contexts/EditorContext';
import { CustomBolsField } from '../fields/CustomBolsField';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { DetailsSheet } from './DetailsSheet';
import { ExportSheet } from './ExportSheet';
import type { KeypadSheetName } from './keypad/Keypad';
import { TextEntrySheet } from './TextEntrySheet';

export type CommonSheetName = KeypadSheetName | 'details' | 'export';

/** The sheets that every editing screen has. */
export function CommonSheet({
  name,

  onClose,
}: SheetProps & { readonly name: CommonSheetName }) {
  const editor = useEditor();
  switch (name) {
    case 'text':
      return <TextEntrySheet onClose={onClose} />;
    case 'details':
      return <DetailsSheet onClose={onClose} />;
    case 'export':
      return <ExportSheet composition={editor.getComposition()} onClose={onClose} />;
    case 'customBols':
      return (
        <Sheet title="Custom bols" onClose={onClose}>
          <CustomBolsField />
        </Sheet>
      );
  }
}
