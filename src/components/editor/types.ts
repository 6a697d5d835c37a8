import type { Editor } from '../../services/editor/editorStore';
import type { SheetProps } from '../ui/Sheet';

export interface EditorSheetProps extends SheetProps {
  readonly editor: Editor;
}
