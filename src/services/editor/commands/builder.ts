import { buildTihai, type BuilderDraft, type Placement } from '../../../music/tihai';
import { mapResult } from '../../../utils/result';
import type { Command } from '../command';
import { getCursorAfter } from '../editorState';
import { listLostStrokes } from '../loss';

export function writeBuiltTihai(draft: BuilderDraft, placement: Placement): Command {
  return (state) => {
    const edit = mapResult(
      buildTihai(state.composition, draft, placement),
      ({ composition, range }) => ({
        composition,
        cursor: getCursorAfter(composition, range),
        selection: null,
      }),
    );
    if (!draft.sourceRange) return edit;
    const command = writeBuiltTihai({ ...draft, sourceRange: null }, placement);
    const alongside = command(state);
    const canKeepBoth = alongside.ok && listLostStrokes(state, alongside.value).length === 0;
    return canKeepBoth ? { ...edit, alternatives: [{ label: 'Keep both', command }] } : edit;
  };
}
