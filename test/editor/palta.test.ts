import { changeRaag } from '../../src/services/editor/commands/palta';
import { createTestEditor } from '../support/editorHarness';
import { PALTA, SURMALIKA } from '../support/pieces';

test.each([
  ['Bilawal palta', 'Kafi palta'],
  ['Morning riyaz', 'Morning riyaz'],
])('a change of raag turns the title "%s" into "%s"', (title, expected) => {
  const editor = createTestEditor({ ...PALTA, title });
  editor.dispatch(changeRaag('kafi'));
  expect(editor.getComposition().title).toBe(expected);
});

test('an unedited palta follows its raag without a question', () => {
  const editor = createTestEditor(PALTA);
  editor.dispatch(changeRaag('kafi'));
  expect(editor.dialogs).toEqual([]);
  expect(editor.readLayer()).toBe("SRg Rgm gmP mPD PDn DnS' S'nD nDP DPm Pmg mgR gRS");
});

test('a palta keeps its shape through a raag with another ladder', () => {
  const editor = createTestEditor(PALTA);
  editor.dispatch(changeRaag('yaman'));
  editor.dispatch(changeRaag(PALTA.raagId));
  expect(editor.getComposition()).toEqual(PALTA);
});

test('a change of raag asks before replacing an edited step', () => {
  const editor = createTestEditor(PALTA);
  editor.pressKeys('@2 P');
  editor.dispatch(changeRaag('kafi'));
  expect(editor.dialogs).toMatchObject([{ title: 'Replace your edits?' }]);
});

test('choosing the same raag leaves an edited palta alone', () => {
  const editor = createTestEditor(PALTA);
  editor.pressKeys('@2 P');
  const edited = editor.getComposition();
  editor.dispatch(changeRaag(PALTA.raagId));
  expect(editor.dialogs).toEqual([]);
  expect(editor.getComposition()).toBe(edited);
});

test('a change of raag keeps the notes of a surmalika', () => {
  const editor = createTestEditor(SURMALIKA);
  editor.dispatch(changeRaag('kafi'));
  expect(editor.getComposition()).toEqual({ ...SURMALIKA, raagId: 'kafi' });
});
