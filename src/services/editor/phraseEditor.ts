// A scratch editor, so the builder takes a phrase with the grid's own keypad, text entry and undo.
import { layOutSection } from '../../music/edits';
import {
  convertCellsToSpans,
  createComposition,
  getLayerCells,
  isDivision,
  isSoundSpan,
  measureSpans,
  packSpans,
  replaceSections,
  sliceSpans,
  TICKS_PER_MATRA,
  type Cell,
  type Composition,
  type Division,
  type Span,
  type Ticks,
} from '../../music/model';
import { convertToPhrase } from '../../music/tihai';
import { REST, SUSTAIN, type Unit } from '../../music/units';
import { clampNumber, wrapIndex } from '../../utils/numbers';
import { createSuccess } from '../../utils/result';
import type { DialogRequest } from '../dialog';
import { getCursorDivision, type CursorTarget, type EditorState } from './editorState';
import { createEditor } from './editorStore';

/** The number of units of the cell at `matraIndex` that begin before `endTicks`. */
function countUnitsBefore(cell: readonly Unit[], matraIndex: number, endTicks: Ticks): number {
  const unitCount = ((endTicks - matraIndex * TICKS_PER_MATRA) * cell.length) / TICKS_PER_MATRA;
  return clampNumber(Math.ceil(unitCount), 0, cell.length);
}

/** The last matra has a division in which the phrase ends on a unit. Later units are sustains. */
function packPhrase(phrase: readonly Span[]): Unit[][] {
  const endTicks = measureSpans(phrase);
  const closed = packSpans([
    ...phrase,
    { unit: REST, ticks: wrapIndex(-endTicks, TICKS_PER_MATRA) },
  ]);
  const packed = closed.ok ? closed : packSpans(phrase);
  return (packed.ok ? packed.value : []).map((cell, matraIndex) =>
    (cell ?? [REST]).map((unit, unitIndex, units) =>
      unitIndex < countUnitsBefore(units, matraIndex, endTicks) ? unit : SUSTAIN,
    ),
  );
}

/** The units of each matra up to `endTicks`. A blank matra has none. */
function sliceCells(cells: readonly Cell[], endTicks: Ticks): (readonly Unit[])[] {
  return cells
    .slice(0, Math.ceil(endTicks / TICKS_PER_MATRA))
    .map((cell, matraIndex) => cell?.slice(0, countUnitsBefore(cell, matraIndex, endTicks)) ?? []);
}

/** The units of each matra of `phrase`, with nothing after its end. */
export function groupPhraseUnits(phrase: readonly Span[]): (readonly Unit[])[] {
  return sliceCells(packPhrase(phrase), measureSpans(phrase));
}

function findEndCursor(cells: readonly Cell[], endTicks: Ticks): CursorTarget {
  const matraIndex = Math.floor(endTicks / TICKS_PER_MATRA);
  const unitIndex = countUnitsBefore(cells[matraIndex] ?? [], matraIndex, endTicks);
  return { layerIndex: 0, matraIndex, unitIndex };
}

function getCells({ sections }: Composition): Cell[] {
  return getLayerCells(sections, 0);
}

/** The division of the phrase's first matra, or the keypad's while the phrase is empty. */
export function getFirstDivision(state: EditorState): Division {
  const unitCount = getCells(state.composition)[0]?.length ?? 0;
  return isDivision(unitCount) ? unitCount : getCursorDivision(state);
}

function measureToCursor(state: EditorState): Ticks {
  const { matraIndex, unitIndex } = state.cursor;
  return matraIndex * TICKS_PER_MATRA + (unitIndex * TICKS_PER_MATRA) / getCursorDivision(state);
}

/** To the end of the last stroke's own unit, without its sustains. */
function measureToLastStroke(composition: Composition): Ticks {
  const spans = convertCellsToSpans(getCells(composition));
  return measureSpans(spans.slice(0, spans.findLastIndex(isSoundSpan) + 1));
}

/**
 * Where the phrase ends after an edit. A cell cannot tell a keyed sustain from a unit that is
 * still to be keyed, so the end follows the cursor while the user is keying after the last stroke.
 */
function moveEnd(before: EditorState, after: EditorState, endTicks: Ticks): Ticks {
  const cells = getCells(after.composition);
  const lastIndex = cells.findLastIndex((cell) => cell !== null);
  const lastCell = cells[lastIndex];
  if (!lastCell) return 0;

  const strokeEndTicks = measureToLastStroke(after.composition);
  const cursorTicks = measureToCursor(after);
  let movedTicks = strokeEndTicks + endTicks - measureToLastStroke(before.composition);
  if (cursorTicks >= strokeEndTicks) {
    movedTicks =
      cursorTicks > measureToCursor(before) ? Math.max(endTicks, cursorTicks) : cursorTicks;
  }
  const lastMatraTicks = lastIndex * TICKS_PER_MATRA;
  const minTicks = Math.max(strokeEndTicks, lastMatraTicks + TICKS_PER_MATRA / lastCell.length);
  return clampNumber(movedTicks, minTicks, lastMatraTicks + TICKS_PER_MATRA);
}

/** `gridState` supplies the raag, the type and the keypad. */
export function createPhraseEditor(
  gridState: EditorState,
  initialPhrase: readonly Span[],
  showDialog: (request: DialogRequest) => void,
) {
  // Keyed by composition, so undo and redo restore the end with the notes.
  const endTicksByComposition = new WeakMap<Composition, Ticks>();
  const getEndTicks = ({ composition }: EditorState) => endTicksByComposition.get(composition) ?? 0;

  function layOutPhrase(phrase: readonly Span[]) {
    const blank = createComposition(gridState.composition);
    const cells = packPhrase(phrase);
    const sections = layOutSection({ name: '', taalId: blank.taalId, layers: [cells] });
    const composition = replaceSections(blank, sections);
    endTicksByComposition.set(composition, measureSpans(phrase));
    return { composition, cursor: findEndCursor(cells, measureSpans(phrase)) };
  }

  const initial = layOutPhrase(initialPhrase);
  const editor = createEditor(initial.composition, showDialog);
  editor.moveCursor(initial.cursor);
  if (initialPhrase.length === 0) editor.updateView({ keypadKind: gridState.keypadKind });
  editor.store.subscribe((after, before) => {
    if (endTicksByComposition.has(after.composition)) return;
    endTicksByComposition.set(after.composition, moveEnd(before, after, getEndTicks(before)));
  });

  /** Replaces the phrase in one undo step. `division` applies to the next key. */
  function replacePhrase(phrase: readonly Span[], division: Division): void {
    editor.dispatch(({ composition }) =>
      createSuccess({
        ...layOutPhrase(phrase),
        keypad: { division, isDivisionChosen: true, isCursorPlaced: false },
        targetUnits: getCells(composition).flatMap((cell) => cell ?? []),
      }),
    );
  }

  const getEndCursor = (state: EditorState) =>
    findEndCursor(getCells(state.composition), getEndTicks(state));

  return {
    ...editor,
    replacePhrase,
    getEndCursor,
    moveCursorToEnd: () => editor.moveCursor(getEndCursor(editor.store.getState())),
    listUnitGroups: (state: EditorState) =>
      sliceCells(getCells(state.composition), getEndTicks(state)),
    /** Returns `initialPhrase` itself while nothing is edited. */
    readPhrase: (state: EditorState): readonly Span[] =>
      state.composition === initial.composition
        ? initialPhrase
        : convertToPhrase(
            sliceSpans(convertCellsToSpans(getCells(state.composition)), 0, getEndTicks(state)),
          ),
  };
}

export type PhraseEditor = ReturnType<typeof createPhraseEditor>;
