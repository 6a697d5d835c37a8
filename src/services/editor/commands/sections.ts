// The commands that add, resize, reorder and remove sections.
import { getTaal } from '../../../music/catalog';
import {
  addPartAfter,
  appendAvartan,
  changeSectionTaal,
  duplicateSection,
  isolateAvartan,
  removeSection,
  setAvartanCount,
  swapParts,
  swapSections,
  updateSectionHeading,
} from '../../../music/edits';
import { countMatras, getSectionPart, listParts, type Composition } from '../../../music/model';
import { getItemAt } from '../../../utils/arrays';
import { formatCount } from '../../../utils/numbers';
import { createFailure, createSuccess, mapResult, type Result } from '../../../utils/result';
import { createEdit, describeRemoval, type Command, type Edit } from '../command';
import { getSectionEntry, locateCursor, type EditorState } from '../editorState';

/** An edit that leaves the cursor in the section at `sectionIndex` of the result. */
function createSectionEdit(
  state: EditorState,
  result: Result<Composition>,
  sectionIndex: number,
  options: Omit<Edit, 'composition'> = {},
): Result<Edit> {
  return mapResult(result, (composition) => ({
    ...options,
    composition,
    selection: null,
    cursor: getSectionEntry(
      composition,
      Math.min(sectionIndex, composition.sections.length - 1),
      state.cursor.layerIndex,
    ),
  }));
}

export const addAvartan: Command = ({ composition, cursor }) =>
  createEdit(appendAvartan(composition), {
    cursor: { layerIndex: cursor.layerIndex, matraIndex: countMatras(composition.sections) },
    selection: null,
    keypad: { isKeypadOpen: true },
  });

export const addPart: Command = (state) => {
  const { sections } = state.composition;
  const added = addPartAfter(state.composition, listParts(sections).length - 1);
  return createSectionEdit(state, added, sections.length, { keypad: { isKeypadOpen: true } });
};

export function renameSection(sectionIndex: number, name: string): Command {
  return ({ composition }) =>
    createSuccess({
      composition: updateSectionHeading(composition, sectionIndex, { name }),
      mergeKey: `sectionName:${sectionIndex}`,
    });
}

export function changeAvartanCount(sectionIndex: number, avartans: number): Command {
  return (state) => {
    const resized = setAvartanCount(state.composition, sectionIndex, avartans);
    const options = { selection: null, describeLoss: describeRemoval('the last avartan') };
    const isCursorKept = locateCursor(state).avartanNumber <= avartans;
    return isCursorKept
      ? createEdit(resized, options)
      : createSectionEdit(state, resized, sectionIndex, options);
  };
}

export function copySection(sectionIndex: number): Command {
  return (state) => {
    const duplicated = duplicateSection(state.composition, sectionIndex);
    if (!duplicated.ok) return duplicated;
    const addedCount = duplicated.value.sections.length - state.composition.sections.length;
    return createSectionEdit(state, duplicated, sectionIndex + addedCount);
  };
}

export function deleteSection(sectionIndex: number): Command {
  return (state) =>
    createSectionEdit(state, removeSection(state.composition, sectionIndex), sectionIndex, {
      describeLoss: describeRemoval('this section'),
    });
}

/** A section that begins a part moves the whole part. Any other moves within its part. */
export function moveSection(sectionIndex: number, direction: 1 | -1): Command {
  return (state) => {
    const { composition } = state;
    const part = getSectionPart(composition.sections, sectionIndex);
    const adjacentPart = listParts(composition.sections)[part.partIndex + direction];
    if (part.sectionIndex === sectionIndex && adjacentPart) {
      const swapped = swapParts(composition, Math.min(part.partIndex, adjacentPart.partIndex));
      return createSectionEdit(
        state,
        swapped,
        sectionIndex + direction * adjacentPart.sections.length,
      );
    }
    const targetIndex = sectionIndex + direction;
    if (!part.sections[targetIndex - part.sectionIndex]) {
      return createFailure('This section cannot move any further.');
    }
    return createSectionEdit(
      state,
      swapSections(composition, Math.min(sectionIndex, targetIndex)),
      targetIndex,
    );
  };
}

interface TaalChange {
  readonly sectionIndex: number;
  /** Changes only this avartan, which becomes a section of its own. */
  readonly avartanIndex?: number;
  readonly taalId: string;
  readonly overflow?: 'remove' | 'keep';
}

export function changeTaal(change: TaalChange): Command {
  return (state) => {
    const { avartanIndex, taalId, overflow = 'remove' } = change;
    const { composition, sectionIndex } =
      avartanIndex === undefined
        ? { composition: state.composition, sectionIndex: change.sectionIndex }
        : isolateAvartan(state.composition, change.sectionIndex, avartanIndex);
    const section = getItemAt(composition.sections, sectionIndex);
    if (section.taalId === taalId) return createSuccess({ composition: state.composition });

    const taal = getTaal(taalId);
    const matraCount = section.avartans * taal.matras;
    const edit = createSectionEdit(
      state,
      changeSectionTaal(composition, sectionIndex, taalId, overflow),
      sectionIndex,
      {
        movesNotes: true,
        describeLoss: (lostStrokes) => ({
          title: `Remove notes beyond matra ${matraCount}?`,
          message: `In ${taal.name} this section has ${matraCount} matras, which leaves out ${formatCount(lostStrokes.length, 'note')}.`,
          confirmLabel: 'Remove them',
        }),
      },
    );
    const keepAll = {
      label: 'Keep all in more avartans',
      command: changeTaal({ ...change, overflow: 'keep' }),
    };
    return edit.ok ? { ...edit, alternatives: [keepAll] } : edit;
  };
}
