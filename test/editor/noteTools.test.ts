import { listReadings } from '../../src/music/model';
import { createSwara } from '../../src/music/units';
import {
  addKanSwara,
  insertNote,
  removeKan,
  removeNote,
  toggleOrnament,
} from '../../src/services/editor/commands/noteTools';
import {
  copyRange,
  pasteClipping,
  setRangeSpeed,
  shiftRangeOctave,
} from '../../src/services/editor/commands/selection';
import { buildComposition } from '../support/compositions';
import { createTestEditor } from '../support/editorHarness';
import { TEXTBOOK_TEXT } from '../support/pieces';

function createEditorAt(text, matraIndex, unitIndex = 0) {
  const editor = createTestEditor(buildComposition(text));
  editor.moveCursor({ layerIndex: 0, matraIndex, unitIndex });
  return editor;
}

describe('ornaments', () => {
  test.each([
    ['a kan is set on the tapped note', 'S d P', addKanSwara(createSwara('N')), 'S {N}d P'],
    ['a second grace swara follows the first', 'S {G}S', addKanSwara(createSwara('R')), 'S {GR}S'],
    ['a kan is removed', 'S {GR}(S)', removeKan, 'S (S)'],
    ['a meend is set', 'G m r', toggleOrnament('meend'), 'G m> r'],
    ['a khatka is removed', 'G (P)>', toggleOrnament('khatka'), 'G P>'],
    ['a tapped hold stands for its swara', 'm - r', toggleOrnament('meend'), 'm> - r'],
  ])('%s', (_, text, command, expected) => {
    const editor = createEditorAt(text, 1);
    editor.dispatch(command);
    expect(editor.readLayer()).toBe(expected);
  });

  test('apply to the note just keyed, and keying continues after it', () => {
    const editor = createTestEditor();
    editor.pressKeys('/2 m');
    editor.dispatch(toggleOrnament('meend'));
    editor.pressKeys('r');
    expect(editor.readLayer()).toBe('m>r');
  });

  test('refuse a fourth grace swara', () => {
    const editor = createEditorAt('{mGR}S', 0);
    editor.dispatch(addKanSwara(createSwara('R')));
    expect(editor.dialogs[0].message).toBe('A kan has up to 3 swaras.');
  });

  test('keep the reading over their note', () => {
    const editor = createTestEditor(buildComposition(TEXTBOOK_TEXT, { landingRule: 'phraseEnd' }));
    editor.dispatch(toggleOrnament('khatka'));
    expect(listReadings(editor.getComposition().sections)).toHaveLength(1);
  });

  const RANGE = { layerIndex: 0, startIndex: 0, endIndex: 2 };
  test.each([
    ['dugun', setRangeSpeed(RANGE, 'dugun'), '{N}d>(P)'],
    ['an octave shift', shiftRangeOctave(RANGE, -1), '{.N}.d> (.P)'],
    [
      'copying',
      (state) => pasteClipping(copyRange(state.composition, RANGE))(state),
      '{N}d> (P) {N}d> (P)',
    ],
  ])('survive %s', (_, command, expected) => {
    const editor = createEditorAt('{N}d> (P)', 2);
    editor.dispatch(command);
    expect(editor.readLayer()).toBe(expected);
  });
});

describe('+ Note', () => {
  test.each([
    ['fills the padding of the last matra', "SR mP DN S'-", 0, "SR Gm PD NS'"],
    ['opens a slot mid-matra', 'S- Rm PD', 1, 'S- RG mP D'],
    ['moves whole matras', 'R m P -', 0, 'R G m P -'],
    ['moves whole matras with their own divisions', 'S R m PD N', 0, 'S G R m PD N'],
    ['stops at a blank', 'SR mP ~ ~ N', 0, 'SR Gm P ~ N'],
  ])('%s', (_, text, unitIndex, expected) => {
    const editor = createEditorAt(text, 1, unitIndex);
    editor.dispatch(insertNote);
    editor.pressKeys('G');
    expect(editor.readLayer()).toBe(expected);
  });

  test('is refused when no division holds the moved notes', () => {
    const editor = createEditorAt('SR GmPDN', 0);
    editor.dispatch(insertNote);
    expect(editor.dialogs[0].message).toMatch(/^No division holds/);
  });
});

describe('− Note', () => {
  test.each([
    ['closes the gap', 'SR RG mP', 'SR Gm P-'],
    ['frees a last matra that has only padding left', 'SR RG m-', 'SR Gm'],
    ['moves whole matras with their own divisions', 'S R Gm P D', 'S Gm P D'],
    ['stops at a blank', 'S R G ~ N', 'S G ~ ~ N'],
  ])('%s', (_, text, expected) => {
    const editor = createEditorAt(text, 1);
    editor.dispatch(removeNote);
    expect(editor.readLayer()).toBe(expected);
  });
});
