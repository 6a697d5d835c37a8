import * as fc from 'fast-check';
import {
  addLayer,
  appendSection,
  changeSectionTaal,
  deleteMatras,
  insertMatras,
  moveStart,
  removeLayer,
  removeSection,
} from '../../src/music/edits';
import { countMatras, measureSpans } from '../../src/music/model';
import { createEditor } from '../../src/services/editor/editorStore';
import { deleteUnit, enterUnit, setDivision } from '../../src/services/editor/keyEntry';
import { createPhraseEditor, readPhrase } from '../../src/services/editor/phraseEditor';
import { decodeComposition, encodeComposition } from '../../src/services/storage/compositionFormat';
import { anyDivision, anySwara, anyTaal } from '../support/arbitraries';
import { buildComposition, formatLayer, parseCells, unwrapResult } from '../support/compositions';
import { GAT_ENDING } from '../support/pieces';

/** `keys` is space-separated: units, "/2" for a division and "<" for delete. */
function pressKeys(keys, editor = createEditor(buildComposition(''))) {
  for (const key of keys.trim().split(' ')) {
    if (key === '<') deleteUnit(editor);
    else if (key.startsWith('/')) setDivision(editor, Number(key.slice(1)));
    else enterUnit(editor, parseCells(key)[0][0]);
  }
  return editor;
}

test.each([
  ['each key moves on', 'S R - ,', 'S R - ,'],
  ['a blank matra inherits the division', '/2 S R G m P', 'SR Gm P-'],
  ['a division changed mid-matra continues after the last note', '/2 S /4 R G', 'SRG-'],
  ['delete removes the last note', '/2 S R G < < m', 'Sm'],
  ['delete at the start does nothing', '< S', 'S'],
])('%s', (_, keys, expected) => {
  expect(formatLayer(pressKeys(keys).getComposition())).toBe(expected);
});

test('delete removes a tapped note and not the one before it', () => {
  const editor = pressKeys('S R G');
  editor.moveCursor({ layerIndex: 0, matraIndex: 1 });
  expect(formatLayer(pressKeys('<', editor).getComposition())).toBe('S ~ G');
});

test.each([
  [16, 16],
  [17, 32],
])('after %i keys the piece has %i matras', (keyCount, expected) => {
  expect(countMatras(pressKeys('S '.repeat(keyCount)).getComposition().sections)).toBe(expected);
});

test('undo keeps 100 steps', () => {
  const editor = pressKeys('S '.repeat(103));
  for (let step = 0; step < 103; step++) editor.undo();
  expect(formatLayer(editor.getComposition())).toBe('S S S');
});

test('redo restores an undone edit', () => {
  const editor = pressKeys('S R');
  editor.undo();
  editor.redo();
  expect(formatLayer(editor.getComposition())).toBe('S R');
});

test('a phrase keyed to mid-matra ends at the cursor', () => {
  const editor = pressKeys('/2 G R S', createPhraseEditor(GAT_ENDING, [], 'swara'));
  expect(measureSpans(readPhrase(editor.store.getState()))).toBe(144);
});

describe('any run of edits', () => {
  const commitEdit =
    (edit, ...parameters) =>
    (editor) => {
      const result = edit(editor.getComposition(), ...parameters);
      if (result.ok) editor.applyEdit(result.value);
    };
  const anyRange = fc
    .nat(4)
    .map((startIndex) => ({ layerIndex: 0, startIndex, endIndex: startIndex + 2 }));
  const anyEdit = fc.oneof(
    anySwara.map((unit) => (editor) => enterUnit(editor, unit)),
    anyDivision.map((division) => (editor) => setDivision(editor, division)),
    fc
      .record({ layerIndex: fc.nat(3), matraIndex: fc.nat(60) })
      .map((address) => (editor) => editor.moveCursor(address)),
    anyTaal.map((taal) => commitEdit(changeSectionTaal, 0, taal.id, 'remove')),
    anyRange.map((range) => commitEdit(insertMatras, range)),
    anyRange.map((range) => commitEdit(deleteMatras, range)),
    fc.constantFrom(
      deleteUnit,
      commitEdit(addLayer),
      commitEdit(removeLayer, 0),
      commitEdit(appendSection),
      commitEdit(removeSection, 0),
      commitEdit(moveStart, 4),
    ),
  );
  const anyEditedEditor = fc.array(anyEdit, { maxLength: 100, size: 'max' }).map((edits) => {
    const editor = createEditor(GAT_ENDING);
    edits.forEach((applyEdit) => applyEdit(editor));
    return editor;
  });

  test('undoes to the start', () => {
    fc.assert(
      fc.property(anyEditedEditor, (editor) => {
        for (let step = 0; step < 100; step++) editor.undo();
        expect(editor.getComposition()).toBe(GAT_ENDING);
      }),
    );
  });

  test('gives a piece that can be stored and read again', () => {
    fc.assert(
      fc.property(anyEditedEditor, (editor) => {
        expect(unwrapResult(decodeComposition(encodeComposition(editor.getComposition())))).toEqual(
          editor.getComposition(),
        );
      }),
    );
  });
});
