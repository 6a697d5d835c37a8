import { getPart } from '../../src/music/model';
import { deleteUnit, enterUnit, setDivision } from '../../src/services/editor/commands/keys';
import { createEditor } from '../../src/services/editor/editorStore';
import { buildComposition, formatLayer, parseCells } from './compositions';

/** An editor whose dialogs are recorded and left unanswered. */
export function createTestEditor(composition = buildComposition('')) {
  const dialogs = [];
  const editor = createEditor(composition, (request) => dialogs.push(request));

  /** `keys` is space-separated: units, "/2" for a division, "<" for delete and "@3" to tap matra 3. */
  function pressKeys(keys: string) {
    for (const key of keys.trim().split(' ')) {
      if (key === '<') editor.dispatch(deleteUnit);
      else if (key.startsWith('/')) editor.dispatch(setDivision(Number(key.slice(1))));
      else if (key.startsWith('@')) {
        editor.moveCursor({ layerIndex: 0, matraIndex: Number(key.slice(1)) - 1 });
      } else editor.dispatch(enterUnit(parseCells(key)[0][0]));
    }
  }

  return {
    ...editor,
    dialogs,
    pressKeys,
    chooseAction: (label: string) =>
      dialogs
        .at(-1)
        .actions.find((action) => action.label === label)
        .onPress(),
    readLayer: (layerIndex = 0) => formatLayer(editor.getComposition(), layerIndex),
    readPart: (partIndex: number) =>
      formatLayer(getPart(editor.getComposition().sections, partIndex)),
  };
}
