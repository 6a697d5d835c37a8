import typedCases from './typedCases.json';
import { removeDiacritics } from '../../../src/utils/strings';
import { formatLayer } from '../../support/compositions';
import { buildNewPiece, listOfferedNotes, pasteText } from '../../support/pasteText';

test.each(typedCases.filter(({ asks }) => !asks))(
  '$id is read without a question',
  ({ raag, typed, meant, firstMatra = 1 }) => {
    const { sections } = pasteText(typed, { into: buildNewPiece({ raagId: raag }) });
    const notes = sections.map((section) => formatLayer({ sections: [section] })).join(' ');
    expect(notes).toBe('~ '.repeat(firstMatra - 1) + meant);
  },
);

test.each(typedCases.filter(({ asks }) => asks))(
  '$id asks, and offers what was meant',
  ({ raag, typed, meant }) => {
    const offered = listOfferedNotes(typed, { into: buildNewPiece({ raagId: raag }) });
    expect(offered.length).toBeGreaterThan(1);
    expect(offered.map(removeDiacritics)).toContain(meant);
  },
);
