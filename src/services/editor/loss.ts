import { convertCellsToSpans, listOnsets, type Cell, type Composition } from '../../music/model';
import {
  findCompoundStrokes,
  formatToken,
  isSoundUnit,
  type SoundUnit,
  type Unit,
} from '../../music/units';
import { subtractItems } from '../../utils/arrays';
import type { Edit } from './command';
import type { Snapshot } from './editorState';

function expandStrokes(unit: Unit): readonly SoundUnit[] {
  return isSoundUnit(unit) ? (findCompoundStrokes(unit) ?? [unit]) : [];
}

function listCellStrokes(cell: Cell): SoundUnit[] {
  return cell?.flatMap(expandStrokes) ?? [];
}

function listTimedStrokes(cell: Cell) {
  const onsets = listOnsets(convertCellsToSpans([cell]));
  return listCellStrokes(cell).map((unit, index) => ({
    unit,
    key: `${onsets[index]} ${formatToken(unit)}`,
  }));
}

/** The strokes of `before` that are not at the same time in `after`, in whatever division. */
function listOverwrittenStrokes(before: readonly Cell[], after: readonly Cell[]): SoundUnit[] {
  return before.flatMap((cell, index) => {
    if (!cell || cell === after[index]) return [];
    return subtractItems(
      listTimedStrokes(cell),
      listTimedStrokes(after[index] ?? null),
      ({ key }) => key,
    ).map(({ unit }) => unit);
  });
}

function listSectionLayers({ sections }: Composition, layerIndex: number) {
  return sections.map(({ layers }) => layers[layerIndex] ?? []);
}

/** The strokes that `edit` would remove or replace, other than its `targetUnits`. */
export function listLostStrokes(state: Snapshot, edit: Edit): SoundUnit[] {
  const { layerIds = state.layerIds, targetUnits = [] } = edit;
  const lostStrokes = state.layerIds.flatMap((layerId, layerIndex) => {
    const before = listSectionLayers(state.composition, layerIndex);
    const after = listSectionLayers(edit.composition, layerIds.indexOf(layerId));
    // An edit shares the layers that it does not change, wherever their sections end up.
    const oldCells = subtractItems(before, after).flat();
    const newCells = subtractItems(after, before).flat();
    return edit.movesNotes
      ? subtractItems(
          oldCells.flatMap(listCellStrokes),
          newCells.flatMap(listCellStrokes),
          formatToken,
        )
      : listOverwrittenStrokes(oldCells, newCells);
  });
  return subtractItems(lostStrokes, listCellStrokes(targetUnits), formatToken);
}
