import { insertNotation, type NotationKind, type TextNotation } from '../../../music/text';
import { mapResult } from '../../../utils/result';
import type { Command } from '../command';
import { getCursorAfter } from '../editorState';

export function insertText(notation: TextNotation, kind: NotationKind): Command {
  return (state) =>
    mapResult(
      insertNotation(state.composition, state.cursor, notation),
      ({ composition, range }) => ({
        composition,
        cursor: getCursorAfter(composition, range),
        selection: null,
        keypad: { keypadKind: composition.type === 'tihai' ? kind : 'swara' },
      }),
    );
}
