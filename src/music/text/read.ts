import { getItemAt } from '../arrays';
import type { Cell } from '../composition';
import { MAX_MATRA_COUNT } from '../limits';
import type { Raag } from '../raag';
import { createFailure, createSuccess, type Result } from '../result';
import { DIVISION_RULE, isDivision } from '../time';
import { TOO_LONG_REASON } from '../edits/grow';
import { buildBolDictionary, readBolWord, type BolDictionary } from './bolWord';
import { normalizeText, parseLine } from './lines';
import { readSwaraWord } from './swaraWord';
import type { NotationKind } from './write';

export interface ReaderContext {
  readonly raag: Raag;
  readonly customBols: readonly string[];
}

export interface TextSection {
  /** Null for music that precedes any section heading. */
  readonly heading: { readonly name: string; readonly taalId: string | null } | null;
  readonly layers: Cell[][];
}

export interface TextNotation {
  readonly sections: readonly TextSection[];
  readonly hasLayerHeadings: boolean;
  /** Bols that are neither bundled nor custom. */
  readonly newBols: readonly string[];
}

const MAX_TEXT_LENGTH = 2_000_000;
export const MAX_WORD_LENGTH = 120;
const MAX_QUOTE_LENGTH = 30;

// Groups: a word, in which "(k)" and "(t)" are marks; then the count after a closing bracket.
export const TOKEN_PATTERN = /((?:[^\s|()]|\([kt]\))+)|\(|\)(?:\s*[x×*]\s*(\d+))?/gi;
const BRACKET_INSIDE_WORD = /[^\s|(]\((?![kt]\))|\)\s*[x×*]\s*\d+[^\s|)\d]/i;

function createWordReader(kind: NotationKind, raag: Raag, dictionary: BolDictionary) {
  const cellsByWord = new Map<string, Cell>([['~', null]]);
  const newBols = new Set<string>();

  function readWord(word: string): Result<Cell> {
    const cached = cellsByWord.get(word);
    if (cached !== undefined) return createSuccess(cached);
    if (word.length > MAX_WORD_LENGTH)
      return createFailure('It is too long for one matra. Put a space after each matra.');
    const units =
      kind === 'swara' ? readSwaraWord(word, raag) : readBolWord(word, dictionary, raag);
    if (!units.ok) return units;
    if (!isDivision(units.value.length))
      return createFailure(`It has ${units.value.length} units. ${DIVISION_RULE}`);
    for (const unit of units.value) {
      if (unit.kind === 'bol' && !dictionary.has(unit.value)) newBols.add(unit.value);
    }
    cellsByWord.set(word, units.value);
    return units;
  }
  return { readWord, newBols };
}

/** Repeats the cells from `startIndex` in place. Returns the reason if it cannot. */
function expandRepeat(
  cells: Cell[],
  startIndex: number | undefined,
  repeatCount: number,
): string | null {
  if (startIndex === undefined) return 'This bracket was never opened.';
  if (!(repeatCount >= 1)) return 'A repeat needs its count, as in ( … )x3.';
  const repeated = cells.slice(startIndex);
  if (repeated.length === 0) return 'There is nothing to repeat.';
  if (startIndex + repeated.length * repeatCount > MAX_MATRA_COUNT) return TOO_LONG_REASON;
  for (let copy = 1; copy < repeatCount; copy++) cells.push(...repeated);
  return null;
}

function createLocatedFailure(lineIndex: number, source: string, reason: string) {
  const quote = source.length > MAX_QUOTE_LENGTH ? `${source.slice(0, MAX_QUOTE_LENGTH)}…` : source;
  return createFailure(`Line ${lineIndex + 1}, “${quote}”: ${reason}`);
}

/** Reads typed or pasted notation. A failure names the line and the word. */
export function readNotation(
  text: string,
  kind: NotationKind,
  context: ReaderContext,
): Result<TextNotation> {
  if (text.length > MAX_TEXT_LENGTH) return createFailure(TOO_LONG_REASON);
  const { readWord, newBols } = createWordReader(
    kind,
    context.raag,
    buildBolDictionary(context.customBols),
  );
  let cells: Cell[] = [];
  const sections: TextSection[] = [{ heading: null, layers: [cells] }];
  const openRepeats: { startIndex: number; lineIndex: number }[] = [];
  let hasLayerHeadings = false;

  for (const [lineIndex, rawLine] of normalizeText(text)
    .split(/\r\n|[\r\n\u2028\u2029]/)
    .entries()) {
    const line = parseLine(rawLine.trim());
    if (!line.ok) return createLocatedFailure(lineIndex, rawLine.trim(), line.reason);
    const { section, layerIndex, music = '' } = line.value;

    if (section || layerIndex !== undefined) {
      if (openRepeats.length > 0) break;
      if (section) sections.push({ heading: section, layers: [] });
      const { layers } = getItemAt(sections, -1);
      while (layers.length <= (layerIndex ?? 0)) layers.push([]);
      cells = getItemAt(layers, layerIndex ?? 0);
      hasLayerHeadings ||= layerIndex !== undefined;
    }
    if (BRACKET_INSIDE_WORD.test(music)) {
      return createLocatedFailure(
        lineIndex,
        music,
        'A repeat holds whole matras. Put a space before and after it.',
      );
    }

    for (const [token, word, repeatCount] of music.matchAll(TOKEN_PATTERN)) {
      if (word) {
        const cell = readWord(word);
        if (!cell.ok) return createLocatedFailure(lineIndex, word, cell.reason);
        if (cells.push(cell.value) > MAX_MATRA_COUNT) return createFailure(TOO_LONG_REASON);
      } else if (token === '(') {
        openRepeats.push({ startIndex: cells.length, lineIndex });
      } else {
        const reason = expandRepeat(cells, openRepeats.pop()?.startIndex, Number(repeatCount));
        if (reason) return createLocatedFailure(lineIndex, token, reason);
      }
    }
  }

  const unclosed = openRepeats.at(-1);
  if (unclosed)
    return createLocatedFailure(
      unclosed.lineIndex,
      '(',
      'This repeat is never closed. End it with )x3.',
    );
  return createSuccess({
    sections: sections.filter(
      ({ heading, layers }) => heading !== null || layers.some((layer) => layer.length > 0),
    ),
    hasLayerHeadings,
    newBols: [...newBols],
  });
}
