import { getStartIndex } from '../../src/music/edits';
import { createComposition, type Composition } from '../../src/music/model';
import { AS_WRITTEN, readText } from '../../src/music/text';
import { DEFAULT_SETUP, formatLayer, unwrapResult } from './compositions';

export function buildNewPiece(overrides: Partial<Composition> = {}): Composition {
  return { ...createComposition({ ...DEFAULT_SETUP, ...overrides }), ...overrides };
}

/** Reads `text` as the sheet does. By default it goes into a new piece, at that piece's start. */
export function readPaste(text: string, { into = buildNewPiece(), cursor = {}, ...input } = {}) {
  return readText(
    { text, ...input },
    {
      composition: into,
      cursor: { partIndex: 0, layerIndex: 0, matraIndex: getStartIndex(into), ...cursor },
      keypadKind: 'swara',
    },
  );
}

/** The composition after a paste that asks nothing. */
export function pasteText(text: string, options = {}): Composition {
  const { insertion, questions } = readPaste(text, options);
  if (questions.length > 0) throw new Error(`Expected no question, got: ${questions[0].prompt}`);
  return unwrapResult(insertion).composition;
}

/** The first layer under every combination of answers. The first entry answers "as written" throughout. */
export function listOfferedNotes(text: string, options = {}, answers = {}): string[] {
  const { insertion, questions } = readPaste(text, { ...options, answers });
  const question = questions.find(({ answer }) => answer === null);
  if (!question) return [formatLayer(unwrapResult(insertion).composition)];
  return [...question.options]
    .sort((left, right) => Number(right.id === AS_WRITTEN) - Number(left.id === AS_WRITTEN))
    .flatMap(({ id }) => listOfferedNotes(text, options, { ...answers, [question.prompt]: id }));
}
