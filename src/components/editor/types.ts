import type { Editor } from '../../services/editor/editorStore';
import type { SheetProps } from '../Sheet';

export interface EditorSheetProps extends SheetProps {
  readonly editor: Editor;
}
