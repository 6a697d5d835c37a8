import { addLayer, removeLayer } from '../../../music/edits';
import { countLayers } from '../../../music/model';
import { createEdit, describeRemoval, type Command } from '../command';
import { getCursorPart, getSectionEntry } from '../editorState';

/** Adds a layer and moves the cursor to it, where the cursor's part begins. */
export const appendLayer: Command = (state) => {
  const { composition } = state;
  return createEdit(addLayer(composition), {
    cursor: getSectionEntry(
      composition,
      getCursorPart(state).sectionIndex,
      countLayers(composition.sections),
    ),
    selection: null,
    keypad: { isKeypadOpen: true },
  });
};

export function deleteLayer(layerIndex: number): Command {
  return ({ composition, cursor, layerIds }) =>
    createEdit(removeLayer(composition, layerIndex), {
      layerIds: layerIds.filter((_, index) => index !== layerIndex),
      cursor:
        cursor.layerIndex > layerIndex ? { ...cursor, layerIndex: cursor.layerIndex - 1 } : cursor,
      selection: null,
      describeLoss: describeRemoval(`layer ${layerIndex + 1}`),
    });
}
