// The view of a text in which conventions are looked for.
import type { MusicLine } from '../classify/lines';
import { listWords } from '../classify/tokens';
import { MARK_SOURCE, moveMarksAfterNames, NAME_SOURCE } from '../words/swaraWord';
import type { WordContext } from '../words/wordReader';
import type { Convention } from './questions';

export interface Sample extends WordContext {
  readonly lines: readonly MusicLine[];
  /** The words of each of `lines`. */
  readonly wordsByLine: readonly (readonly string[])[];
  /** Distinct, in order of appearance. */
  readonly words: readonly string[];
  /** The distinct swaras as typed, each with its marks. */
  readonly notes: readonly { readonly name: string; readonly marks: string }[];
}

export type ConventionFinder = (sample: Sample) => Convention | null;

/** Groups: a swara's name, then its marks. */
export const NOTE_PATTERN = new RegExp(`(${NAME_SOURCE})(${MARK_SOURCE}*)`, 'gi');

export function isMa(name: string): boolean {
  return /^[mम]/i.test(name);
}

export function createSample(lines: readonly MusicLine[], context: WordContext): Sample {
  const isSwaras = context.kind === 'swara';
  const wordsByLine = lines.map(({ tokens, noteTokens = tokens }) =>
    listWords(noteTokens).map(({ text }) => (isSwaras ? moveMarksAfterNames(text) : text)),
  );
  const words = [...new Set(wordsByLine.flat())];
  const noteTexts = isSwaras ? new Set(words.join(' ').match(NOTE_PATTERN)) : [];
  const notes = Array.from(
    [...noteTexts].join(' ').matchAll(NOTE_PATTERN),
    ([, name = '', marks = '']) => ({ name, marks }),
  );
  return { ...context, lines, wordsByLine, words, notes };
}

/** Rewrites the words of `line`, and drops those that become empty. */
export function mapWords(
  line: MusicLine,
  rewrite: (word: string, index: number, wordCount: number) => string,
): MusicLine {
  const wordCount = listWords(line.tokens).length;
  let index = 0;
  const tokens = line.tokens
    .map((token) =>
      token.type === 'word' ? { ...token, text: rewrite(token.text, index++, wordCount) } : token,
    )
    .filter((token) => token.type !== 'word' || token.text !== '');
  return { ...line, tokens };
}

export function removeFullStop(line: MusicLine): MusicLine {
  return mapWords(line, (word, index, wordCount) =>
    index === wordCount - 1 ? word.replace(/(^|[^.])\.$/, '$1') : word,
  );
}
