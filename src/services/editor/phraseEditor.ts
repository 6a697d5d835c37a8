// A scratch editor, so the builder takes a phrase with the grid's own keypad and text entry.
import { layOutSection } from '../../music/edits';
import {
  convertCellsToSpans,
  createComposition,
  getLayerCells,
  isSoundSpan,
  measureSpans,
  packSpans,
  replaceSections,
  sliceSpans,
  TICKS_PER_MATRA,
  type Cell,
  type Composition,
  type Span,
} from '../../music/model';
import type { NotationKind } from '../../music/text';
import { trimPhrase } from '../../music/tihai';
import { REST } from '../../music/units';
import { wrapIndex } from '../../utils/numbers';
import { createSuccess } from '../../utils/result';
import type { DialogRequest } from '../dialog';
import type { Command } from './command';
import { getCursorDivision, type EditorState } from './editorState';
import { createEditor, type Editor } from './editorStore';

/** A phrase that ends mid-matra is closed with a rest, which keeps its exact length. */
export function convertPhraseToCells(phrase: readonly Span[]): Cell[] {
  const packed = packSpans([
    ...phrase,
    { unit: REST, ticks: wrapIndex(-measureSpans(phrase), TICKS_PER_MATRA) },
  ]);
  return packed.ok ? packed.value : [];
}

export function createPhraseEditor(
  composition: Composition,
  phrase: readonly Span[],
  keypadKind: NotationKind,
  showDialog: (request: DialogRequest) => void,
): Editor {
  const cells = convertPhraseToCells(phrase);
  const sections = layOutSection({ name: '', taalId: composition.taalId, layers: [cells] });
  const editor = createEditor(
    replaceSections(createComposition(composition), sections),
    showDialog,
  );
  editor.moveCursor({ layerIndex: 0, matraIndex: cells.length });
  editor.updateView({ keypadKind });
  return editor;
}

/** The units after the cursor in a partly typed last matra are placeholders, and are left out. */
export function readPhrase(state: EditorState): Span[] {
  const { composition, cursor } = state;
  const spans = convertCellsToSpans(getLayerCells(composition.sections, 0));
  const cursorTick =
    cursor.matraIndex * TICKS_PER_MATRA +
    (cursor.unitIndex * TICKS_PER_MATRA) / getCursorDivision(state);
  const endsAtCursor =
    !state.isCursorPlaced && !sliceSpans(spans, cursorTick, Infinity).some(isSoundSpan);
  return trimPhrase(endsAtCursor ? sliceSpans(spans, 0, cursorTick) : spans);
}

export const clearPhrase: Command = ({ composition }) =>
  createSuccess({
    composition: createComposition(composition),
    cursor: { layerIndex: 0, matraIndex: 0 },
    targetUnits: getLayerCells(composition.sections, 0).flatMap((cell) => cell ?? []),
  });
