import { generatePalta } from '../../src/music/palta';
import { changeDetails } from '../../src/services/editor/commands/details';
import { replacePalta } from '../../src/services/editor/commands/palta';
import { unwrapResult } from '../support/compositions';
import { createTestEditor } from '../support/editorHarness';
import { PALTA } from '../support/pieces';

function regenerateInKafi(editor) {
  const composition = { ...editor.getComposition(), raagId: 'kafi' };
  editor.dispatch(
    replacePalta(unwrapResult(generatePalta(composition, PALTA.paltaSpec)).composition),
  );
}

test.each([
  ['Bilawal palta', 'Kafi palta'],
  ['Morning riyaz', 'Morning riyaz'],
])('generating in another raag turns the title "%s" into "%s"', (title, expected) => {
  const editor = createTestEditor({ ...PALTA, title });
  regenerateInKafi(editor);
  expect(editor.getComposition().title).toBe(expected);
});

test('a raag changed under Details does not count as an edit', () => {
  const editor = createTestEditor(PALTA);
  editor.dispatch(changeDetails({ raagId: 'kafi' }));
  regenerateInKafi(editor);
  expect([editor.dialogs, editor.readLayer().slice(0, 7)]).toEqual([[], 'SRg Rgm']);
});

test('generating again asks before replacing an edited step', () => {
  const editor = createTestEditor(PALTA);
  editor.pressKeys('@2 P');
  regenerateInKafi(editor);
  expect(editor.dialogs).toMatchObject([{ title: 'Replace your edits?' }]);
});
