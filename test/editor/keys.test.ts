import { countMatras } from '../../src/music/model';
import { appendLayer, deleteLayer } from '../../src/services/editor/commands/layers';
import { listMutedLayers } from '../../src/services/editor/editorState';
import { buildComposition } from '../support/compositions';
import { createTestEditor } from '../support/editorHarness';

function createKeyedEditor(keys, text = '') {
  const editor = createTestEditor(buildComposition(text));
  editor.pressKeys(keys);
  return editor;
}

test.each([
  ['each key moves on', '', 'S R - ,', 'S R - ,'],
  ['a blank matra inherits the division', '', '/2 S R G m P', 'SR Gm P-'],
  ['a matra divides into five and seven', '', '/5 S R G m P /7 D', 'SRGmP D------'],
  ['a division changed mid-matra continues after the last note', '', '/2 S /4 R G', 'SRG-'],
  ['a chosen division continues over written matras', 'S R G', '/2 P D N S', 'PD NS G'],
  ['a tapped matra keeps its own division', 'S R G', '/2 P D @3 N', 'PD R N'],
  ['a division chosen after a note leaves the next matra alone', 'S RG', 'P /1', 'P RG'],
  [
    'a tapped blank matra takes the division of the one before it',
    'SRGm PD',
    'N @3 S R',
    'NRGm PD SR',
  ],
  ['a division chosen on an empty grid survives a tap', '', '/2 @3 S R', '~ ~ SR'],
  ['delete removes the last note', '', '/2 S R G < < m', 'Sm'],
  ['delete at the start does nothing', '', '< S', 'S'],
  ['delete removes a tapped note and not the one before it', 'S R G', '@2 <', 'S ~ G'],
])('%s', (_, text, keys, expected) => {
  expect(createKeyedEditor(keys, text).readLayer()).toBe(expected);
});

test.each([
  [16, 16],
  [17, 32],
])('after %i keys the piece has %i matras', (keyCount, expected) => {
  expect(countMatras(createKeyedEditor('S '.repeat(keyCount)).getComposition().sections)).toBe(
    expected,
  );
});

describe('lowering a division', () => {
  test('asks before it removes an off-beat note', () => {
    const editor = createKeyedEditor('/1', ',S');
    expect([editor.readLayer(), editor.dialogs[0].message]).toEqual([
      ',S',
      'A division of 1 leaves no room for Sa.',
    ]);
  });

  test('leaves a tapped cursor in its matra', () => {
    const editor = createTestEditor(buildComposition('S- R'));
    editor.moveCursor({ layerIndex: 0, matraIndex: 0, unitIndex: 1 });
    editor.pressKeys('/1 G');
    expect(editor.readLayer()).toBe('G R');
  });

  test('asks when a key in the chosen division would drop notes', () => {
    expect(createKeyedEditor('/2 P D N', 'S SRGm').dialogs[0].message).toBe(
      'A division of 2 leaves no room for Ga, Ma.',
    );
  });
});

describe('undo', () => {
  test('keeps 100 steps', () => {
    const editor = createKeyedEditor('S '.repeat(103));
    for (let step = 0; step < 103; step++) editor.undo();
    expect(editor.readLayer()).toBe('S S S');
  });

  test('is reversed by redo', () => {
    const editor = createKeyedEditor('S R');
    editor.undo();
    editor.redo();
    expect(editor.readLayer()).toBe('S R');
  });

  test('leaves delete on the highlighted note', () => {
    const editor = createKeyedEditor('@2 P', 'S R G');
    editor.undo();
    editor.pressKeys('<');
    expect(editor.readLayer()).toBe('S ~ G');
  });

  test('keeps a mute on its layer', () => {
    const editor = createTestEditor(buildComposition(['', 'R', 'G']));
    editor.toggleMute(2);
    editor.dispatch(deleteLayer(0));
    editor.undo();
    expect(listMutedLayers(editor.store.getState())).toEqual([2]);
  });
});

test('a layer added after a muted one was removed is audible', () => {
  const editor = createTestEditor(buildComposition(['S', '']));
  editor.toggleMute(1);
  editor.dispatch(deleteLayer(1));
  editor.dispatch(appendLayer);
  expect(listMutedLayers(editor.store.getState())).toEqual([]);
});
