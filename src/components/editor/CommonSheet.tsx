import { CustomBolsField } from '../fields/CustomBolsField';
import { Sheet } from '../ui/Sheet';
import { DetailsSheet } from './DetailsSheet';
import { ExportSheet } from './ExportSheet';
import type { KeypadSheetName } from './keypad/Keypad';
import { TextEntrySheet } from './TextEntrySheet';
import type { EditorSheetProps } from './types';

export type CommonSheetName = KeypadSheetName | 'details' | 'export';

/** The sheets that every editing screen has. */
export function CommonSheet({
  name,
  editor,
  onClose,
}: EditorSheetProps & { readonly name: CommonSheetName }) {
  switch (name) {
    case 'text':
      return <TextEntrySheet editor={editor} onClose={onClose} />;
    case 'details':
      return <DetailsSheet editor={editor} onClose={onClose} />;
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
