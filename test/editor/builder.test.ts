import { measureSpans, TICKS_PER_MATRA } from '../../src/music/model';
import { writeBuiltTihai, writeDrillSheet } from '../../src/services/editor/commands/builder';
import { deleteUnit, enterUnit, setDivision } from '../../src/services/editor/commands/keys';
import { insertNote, removeNote } from '../../src/services/editor/commands/noteTools';
import { getCursorDivision } from '../../src/services/editor/editorState';
import { createPhraseEditor, groupPhraseUnits } from '../../src/services/editor/phraseEditor';
import { openDraft, parsePhrase, solveDraft } from '../support/builderHarness';
import { buildComposition, buildParts, formatCells, parseCells } from '../support/compositions';
import { createTestEditor } from '../support/editorHarness';
import { TEXTBOOK_TEXT } from '../support/pieces';

const GRS = parsePhrase('G R S');
const GRS_FROM_KHALI = '~ ~ ~ ~ ~ ~ ~ ~ G R S G R S G R S';

const listNames = (editor) => editor.getComposition().sections.map(({ name }) => name);

function writeFromBuilder(composition, options) {
  const editor = createTestEditor(composition);
  const draft = openDraft(composition, options);
  editor.dispatch(
    options.destination === 'every-matra'
      ? writeDrillSheet(draft.options)
      : writeBuiltTihai(draft.options, solveDraft(composition, draft).way),
  );
  return editor;
}

describe('writing', () => {
  const LESSON = buildParts({ 'Taan 1': TEXTBOOK_TEXT, 'Taan 2': '', Jhala: 'S S R R' });

  test('in a blank part lengthens it and leaves the other parts as they are', () => {
    const editor = writeFromBuilder(LESSON, { partIndex: 1, phrase: GRS });
    const { sections } = editor.getComposition();
    expect(editor.readPart(1)).toBe(GRS_FROM_KHALI);
    expect([sections[0], sections[2]]).toEqual([LESSON.sections[0], LESSON.sections[2]]);
  });

  test("New line adds a part after the cursor's", () => {
    const editor = writeFromBuilder(LESSON, { partIndex: 1, phrase: GRS, destination: 'new-line' });
    expect(listNames(editor)).toEqual(['Taan 1', 'Taan 2', 'Taan 3', 'Jhala']);
    expect(editor.readPart(2)).toBe(GRS_FROM_KHALI);
  });

  test('replacing a tihai asks, and Keep both writes a new line', () => {
    const editor = writeFromBuilder(LESSON, { phrase: parsePhrase('P m G R S') });
    editor.chooseAction('Keep both');
    expect([editor.readPart(0), editor.readPart(1)]).toEqual([
      TEXTBOOK_TEXT,
      'P m G R S , P m G R S , P m G R S',
    ]);
  });

  test('a drill sheet goes between the parts, in one undo step', () => {
    const editor = writeFromBuilder(LESSON, { phrase: GRS, destination: 'every-matra' });
    expect(listNames(editor).toSpliced(2, 14)).toEqual([
      'Taan 1',
      'From matra 1',
      'From matra 16',
      'Taan 2',
      'Jhala',
    ]);
    editor.undo();
    expect(editor.getComposition()).toBe(LESSON);
  });

  test('a drill sheet replaces the blank part at the cursor', () => {
    const editor = writeFromBuilder(buildComposition('', { taalId: 'dadra' }), {
      phrase: GRS,
      destination: 'every-matra',
    });
    expect(listNames(editor)).toEqual([1, 2, 3, 4, 5, 6].map((matra) => `From matra ${matra}`));
  });
});

describe('the phrase editor', () => {
  /** `keys` has units, "/2" for a division, "<" for delete, "+" and "−" for a note, "undo", and "@2.1" to tap a note. */
  function editPhrase(text, keys = '') {
    const editor = createPhraseEditor(
      createTestEditor().store.getState(),
      parsePhrase(text),
      () => {},
    );
    for (const key of keys.split(' ').filter(Boolean)) {
      const [number, noteNumber] = key.slice(1).split('.').map(Number);
      if (key === 'undo') editor.undo();
      else if (key === '+') editor.dispatch(insertNote);
      else if (key === '−') editor.dispatch(removeNote);
      else if (key === '<') editor.dispatch(deleteUnit);
      else if (key.startsWith('/')) editor.dispatch(setDivision(number));
      else if (key.startsWith('@')) {
        editor.moveCursor({ layerIndex: 0, matraIndex: number - 1, unitIndex: noteNumber - 1 });
      } else editor.dispatch(enterUnit(parseCells(key)[0][0]));
    }
    return editor;
  }

  test.each([
    ['', '/2 S R G m P', 'SR Gm P', 2.5],
    ['', '/2 S R G m P -', 'SR Gm P', 3],
    ['', '/2 S R G m P - <', 'SR Gm P', 2.5],
    ['', '/2 S R G m P D undo', 'SR Gm P', 2.5],
    ['', '/5 S R G m P D N', 'SRGmP DN', 1.4],
    ['', 'S R -', 'S R -', 3],
    ['SR Gm P,', '', 'SR Gm P', 2.5],
    ['SR Gm P,', 'D', 'SR Gm PD', 3],
    ['SR Gm P,', '<', 'SR Gm', 2],
    ['SR Gm P,', '@1.2 G', 'SG Gm P', 2.5],
    ['SR Gm P,', '@1.2 + N', 'SN RG mP', 3],
    ['SR Gm P,', '@1.2 − −', 'Sm P', 1.5],
    ['SR Gm', '@1.2 + N', 'SN RG m', 3],
    ['SR Gm P,', '- @3.1 D', 'SR Gm D', 3],
  ])('"%s" after "%s" is %s, lasting %d matras', (text, keys, expected, expectedMatras) => {
    const editor = editPhrase(text, keys);
    const phrase = editor.readPhrase(editor.store.getState());
    expect([formatCells(groupPhraseUnits(phrase)), measureSpans(phrase) / TICKS_PER_MATRA]).toEqual(
      [expected, expectedMatras],
    );
  });

  test('a reopened phrase keeps its division', () => {
    expect(getCursorDivision(editPhrase('SR Gm P,').store.getState())).toBe(2);
  });
});
