import { getItemAt } from '../../utils/arrays';
import { createFailure, createSuccess, type Failure, type Result } from '../../utils/result';
import { countContentMatras, TOO_LONG_REASON } from '../edits';
import { MAX_MATRA_COUNT, type Cell } from '../model';
import { normalizeText, parseLine, type ParsedLine } from './lines';
import { createWordReader, TOKEN_PATTERN, type ReaderContext } from './words';
import type { NotationKind } from './write';

export interface TextSection {
  /** Null for music that precedes any section heading. */
  readonly heading: NonNullable<ParsedLine['section']> | null;
  readonly layers: Cell[][];
}

export interface TextNotation {
  readonly sections: readonly TextSection[];
  readonly hasLayerHeadings: boolean;
  /** Bols that are neither bundled nor custom. */
  readonly newBols: readonly string[];
}

interface ReaderState {
  readonly readWord: (word: string) => Result<Cell>;
  readonly sections: TextSection[];
  readonly openRepeats: { startIndex: number; lineIndex: number }[];
  /** The layer that music is appended to. */
  cells: Cell[];
  /** The matras in all sections before the current one. */
  earlierMatraCount: number;
  hasLayerHeadings: boolean;
}

const MAX_TEXT_LENGTH = 2_000_000;
const MAX_QUOTE_LENGTH = 30;
const BRACKET_INSIDE_WORD = /[^\s|(]\((?![kt]\))|\)\s*[x×*]\s*\d+[^\s|)\d]/i;

function createLocatedFailure(lineIndex: number, source: string, reason: string): Failure {
  const quote = source.length > MAX_QUOTE_LENGTH ? `${source.slice(0, MAX_QUOTE_LENGTH)}…` : source;
  return createFailure(`Line ${lineIndex + 1}, “${quote}”: ${reason}`);
}

function findUnclosedRepeat({ openRepeats }: ReaderState): Failure | null {
  const unclosed = openRepeats.at(-1);
  return unclosed
    ? createLocatedFailure(unclosed.lineIndex, '(', 'This repeat is never closed. End it with )x3.')
    : null;
}

/** Expands the innermost open repeat. Returns the reason if it cannot. */
function closeRepeat({ cells, openRepeats }: ReaderState, repeatCount: number): string | null {
  const startIndex = openRepeats.pop()?.startIndex;
  if (startIndex === undefined) return 'This bracket was never opened.';
  if (repeatCount < 1) return 'A repeat needs its count, as in ( … )x3.';
  const repeated = cells.slice(startIndex);
  if (repeated.length === 0) return 'There is nothing to repeat.';
  if (startIndex + repeated.length * repeatCount > MAX_MATRA_COUNT) return TOO_LONG_REASON;
  for (let copy = 1; copy < repeatCount; copy++) cells.push(...repeated);
  return null;
}

/** Switches to the section or layer that a heading names. */
function applyHeading(state: ReaderState, { section, layerIndex }: ParsedLine): Failure | null {
  if (!section && layerIndex === undefined) return null;
  if (section) {
    state.earlierMatraCount += Math.max(1, countContentMatras(getItemAt(state.sections, -1)));
    if (state.earlierMatraCount > MAX_MATRA_COUNT) return createFailure(TOO_LONG_REASON);
    state.sections.push({ heading: section, layers: [] });
  }
  const { layers } = getItemAt(state.sections, -1);
  while (layers.length <= (layerIndex ?? 0)) layers.push([]);
  state.cells = getItemAt(layers, layerIndex ?? 0);
  state.hasLayerHeadings ||= layerIndex !== undefined;
  return findUnclosedRepeat(state);
}

function appendMusic(state: ReaderState, music: string, lineIndex: number): Failure | null {
  if (BRACKET_INSIDE_WORD.test(music)) {
    return createLocatedFailure(
      lineIndex,
      music,
      'A repeat holds whole matras. Put a space before and after it.',
    );
  }
  for (const [token, word, repeatCount = '0'] of music.matchAll(TOKEN_PATTERN)) {
    if (word) {
      const cell = state.readWord(word);
      if (!cell.ok) return createLocatedFailure(lineIndex, word, cell.reason);
      state.cells.push(cell.value);
      if (state.cells.length > MAX_MATRA_COUNT) return createFailure(TOO_LONG_REASON);
    } else if (token === '(') {
      state.openRepeats.push({ startIndex: state.cells.length, lineIndex });
    } else {
      const reason = closeRepeat(state, Number(repeatCount));
      if (reason) return createLocatedFailure(lineIndex, token, reason);
    }
  }
  return null;
}

/** Reads typed or pasted notation. A failure names the line and the word. */
export function readNotation(
  text: string,
  kind: NotationKind,
  context: ReaderContext,
): Result<TextNotation> {
  if (text.length > MAX_TEXT_LENGTH) return createFailure(TOO_LONG_REASON);
  const { readWord, newBols } = createWordReader(kind, context);
  const cells: Cell[] = [];
  const sections: TextSection[] = [{ heading: null, layers: [cells] }];
  const state: ReaderState = {
    readWord,
    sections,
    cells,
    openRepeats: [],
    earlierMatraCount: 0,
    hasLayerHeadings: false,
  };

  const lines = normalizeText(text)
    .split(/\r\n|[\r\n\u2028\u2029]/)
    .map((line) => line.trim());
  for (const [lineIndex, line] of lines.entries()) {
    if (line === '') continue;
    const parsed = parseLine(line);
    if (!parsed.ok) return createLocatedFailure(lineIndex, line, parsed.reason);
    const failure =
      applyHeading(state, parsed.value) ?? appendMusic(state, parsed.value.music ?? '', lineIndex);
    if (failure) return failure;
  }

  return (
    findUnclosedRepeat(state) ??
    createSuccess({
      sections: sections.filter(
        (section) => section.heading !== null || countContentMatras(section) > 0,
      ),
      hasLayerHeadings: state.hasLayerHeadings,
      newBols: [...newBols],
    })
  );
}
