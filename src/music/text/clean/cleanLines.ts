// Stage 1: splits text into lines, and removes typography and the formatting of chats and lists.
import { createFailure, createSuccess, type Result } from '../../../utils/result';
import { joinPatterns } from '../../../utils/strings';
import { TOO_LONG_REASON } from '../../edits';
import { normalizeRepeatCounts } from './repeatCounts';

export interface SourceLine {
  /** 1-based. */
  readonly lineNumber: number;
  /** The line as typed. */
  readonly raw: string;
  /** `raw` without its quote marks or chat stamp, for names that must keep their characters. */
  readonly verbatim: string;
  /** Normalised and without formatting. Leading spaces and tabs are kept, since they align columns. */
  readonly text: string;
}

// Each is above what the largest composition exports.
const MAX_TEXT_LENGTH = 2_000_000;
const MAX_LINE_COUNT = 20_000;
const MAX_WORD_COUNT = 60_000;

export const LINE_BREAK = /\r\n|[\r\n\u2028\u2029]/;

const INVISIBLE_CHARACTERS = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|\uFE0F/g;
const EMOJI = /[\u{1F300}-\u{1FAFF}\u2600-\u266C\u2700-\u27BF]/gu;
const SUPERSCRIPT_LETTERS = /[\u02B0-\u02B8\u02E1-\u02E3\u1D2C-\u1D5B\u207F]+/g;

// Unicode normalisation sorts a run of combining marks in quadratic time. No note has this many.
const EXCESS_MARKS = /([\p{M}\uFF9E\uFF9F]{8})[\p{M}\uFF9E\uFF9F]+/gu;

const QUOTE_PREFIX = /^[\u200E\u200F\uFEFF]*(?: {0,3}>{1,9}(?: |$)){0,9}/;
// "[08/01/27, 10:15] Guruji: " or "08/01/27, 10:15 am - Guruji: ".
const CHAT_STAMP =
  /^(?:\[\d{1,4}[/.:-]\d[^\]]{3,28}\]|\d{1,4}[/.-][\d/.-]{3,8},? \d{1,2}:\d\d[^-]{0,8}-) [^:]{1,40}: /;
const LIST_MARKERS = [
  /[•◦▪‣●○■·]|\*(?= )/, // a bullet
  /\(?[\d०-९]{1,3}\)/, // 1) or (1)
  /(?:[a-f]|\(?[ivx]{1,4})\)(?= (?![x×*]))/, // a) or (ii)
  /(?:[\d०-९]{1,3}|[ivx]{1,4})\.(?![\d०-९])/, // 1. or ii.
  /\d\u20E3/, // a keycap emoji
];
// "(0)" is khali's marker.
const LIST_PREFIX = new RegExp(`^ {0,40}(?!\\([0०x]\\))(?:${joinPatterns(LIST_MARKERS)})\t?`);
// Groups: the character before, the delimiter, the text. "*3" is a repeat's count.
const EMPHASIS =
  /(^|[\s|(])(\*{1,3}|_{1,2}|`{1,3}|")(?![\s*]|\d+(?:[\s)]|$))(.{0,400}?\S)\2(?=$|[\s|:.,)])/g;
// "_R_" may be an underline for komal, so it is left for a question.
const UNDERSCORED_SWARA = /^[\s|(]?_\.?(?:re?|ga?|d(?:ha)?|ni?|रे|ग|ध|नि)'?_$/i;
const ARROW = /[→⇒➔➜➡]|(?<!\S)[-=]>(?!\S)/g;
const MARKDOWN_ESCAPE = /\\(?=[-.()[\]#*_|~])/g;
const MARKUP = /^ {0,3}```[a-z]*$|```|<\/?(?:br|p|b|i) ?\/?>/g;

/** Maps typographic variants to the characters that the word readers expect. Keeps long dashes. */
function normalizeCharacters(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(EXCESS_MARKS, '$1')
    .replace(SUPERSCRIPT_LETTERS, '{$&}')
    .replace(/[‘’′´ʼ]/g, "'")
    .replace(/[^…]+/g, (run) => run.normalize('NFKC'))
    .replace(/[“”]/g, '"')
    .replace(/[‐‒–−ऽ]/g, '-')
    .replace(/[।│¦]/g, '|')
    .replace(/[॥‖]/g, '||')
    .replaceAll('♯', '#')
    .replaceAll('♭', '_');
}

/** Normalises a few words that are read without the other stages, such as a palta's seed. */
export function normalizeText(text: string): string {
  return normalizeCharacters(text).replaceAll('`', "'").replaceAll('—', '-');
}

function removeEmphasis(line: string): string {
  return line.replace(EMPHASIS, (match, before: string, _delimiter, text: string) =>
    UNDERSCORED_SWARA.test(match) ? match : before + text,
  );
}

function removeFormatting(line: string): string {
  const unmarked = line
    .replace(MARKDOWN_ESCAPE, '')
    .replace(ARROW, ' ')
    .replace(EMOJI, '')
    .replace(MARKUP, '');
  // Emphasis is removed twice, since bold may enclose italics.
  return removeEmphasis(removeEmphasis(unmarked))
    .replace(LIST_PREFIX, (prefix) => ' '.repeat(prefix.length))
    .replaceAll('`', "'");
}

/** The lines of `text` that are not empty. */
export function cleanLines(text: string): Result<SourceLine[]> {
  if (text.length > MAX_TEXT_LENGTH) return createFailure(TOO_LONG_REASON);
  const rawLines = text.split(LINE_BREAK, MAX_LINE_COUNT + 1);
  const wordCount = text.split(/ +|[\s|/]/, MAX_WORD_COUNT + 1).length;
  if (rawLines.length > MAX_LINE_COUNT || wordCount > MAX_WORD_COUNT) {
    return createFailure(TOO_LONG_REASON);
  }
  return createSuccess(
    rawLines.flatMap((raw, index) => {
      const unquoted = raw.replace(QUOTE_PREFIX, '').replace(CHAT_STAMP, '');
      const cleaned = normalizeRepeatCounts(removeFormatting(normalizeCharacters(unquoted)));
      if (cleaned.trim() === '') return [];
      return { lineNumber: index + 1, raw, verbatim: unquoted.trim(), text: cleaned };
    }),
  );
}
