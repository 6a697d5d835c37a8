import { readText, type TextInput } from '../../../music/text';
import { createFailure, mapResult } from '../../../utils/result';
import type { Command } from '../command';
import { getCursorAfter } from '../editorState';

export function insertText(input: TextInput): Command {
  return (state) => {
    const { insertion, questions, kind } = readText(input, state);
    const unanswered = questions.find(({ answer }) => answer === null);
    if (unanswered) return createFailure(`Answer this first: ${unanswered.prompt}`);
    return mapResult(insertion, ({ composition, range }) => ({
      composition,
      cursor: getCursorAfter(composition, range),
      selection: null,
      keypad: { keypadKind: composition.type === 'tihai' ? kind : 'swara' },
    }));
  };
}
