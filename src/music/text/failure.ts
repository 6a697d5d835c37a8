import type { Failure } from '../../utils/result';
import { LINE_BREAK, normalizeText, type SourceLine } from './clean/cleanLines';

export interface TextFailure extends Failure {
  /** Absent when the failure is about the whole text. */
  readonly cause?: { readonly source: SourceLine; readonly word: string };
}

export type TextResult<Value> = { readonly ok: true; readonly value: Value } | TextFailure;

/** UTF-16 offsets into the typed text. */
export interface TextRange {
  readonly start: number;
  readonly end: number;
}

const MAX_QUOTE_LENGTH = 30;

/** Quotes the start of `text` for a message. */
export function quoteExcerpt(text: string, maxLength = MAX_QUOTE_LENGTH): string {
  const excerpt = text.trim().replace(/\s+/g, ' ');
  return `“${excerpt.length > maxLength ? `${excerpt.slice(0, maxLength).trimEnd()}…` : excerpt}”`;
}

export function createLineFailure(source: SourceLine, word: string, reason: string): TextFailure {
  return {
    ok: false,
    reason: `Line ${source.lineNumber}, ${quoteExcerpt(word)}: ${reason}`,
    cause: { source, word },
  };
}

function findWordInLine(raw: string, word: string): TextRange {
  const expected = normalizeText(word);
  const chunks = [...raw.matchAll(/[^\s|।॥/]+/g)];
  const chunk =
    chunks.find(([text]) => normalizeText(text) === expected) ??
    chunks.findLast(([text]) => normalizeText(text).includes(expected));
  if (!chunk) return { start: 0, end: raw.length };
  const offset = chunk[0].indexOf(word);
  const start = chunk.index + Math.max(0, offset);
  return { start, end: start + (offset < 0 ? chunk[0] : word).length };
}

/** Where the word that caused `failure` is in `text`; its whole line if cleaning changed the word. */
export function locateFailure(text: string, { cause }: TextFailure): TextRange | null {
  if (!cause) return null;
  const linesAndBreaks = text.split(
    new RegExp(`(${LINE_BREAK.source})`),
    2 * (cause.source.lineNumber - 1),
  );
  const lineOffset = linesAndBreaks.join('').length;
  const { start, end } = findWordInLine(cause.source.raw, cause.word);
  return { start: lineOffset + start, end: lineOffset + end };
}
