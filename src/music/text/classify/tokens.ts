// Splits a line of music into words, bars and repeat brackets.

export interface WordToken {
  readonly type: 'word';
  readonly text: string;
  /** The character column, or in a table the cell's index. */
  readonly column: number;
}

export type Token =
  | WordToken
  | { readonly type: 'emptyCell'; readonly column: number }
  | { readonly type: 'bar'; readonly isInsideWord?: boolean }
  | { readonly type: 'open' }
  | { readonly type: 'invalid'; readonly text: string; readonly reason: string }
  | { readonly type: 'close'; readonly text: string; readonly repeatCount: number };

export const MAX_WORD_LENGTH = 240;

const STRAY_COUNT_REASON = 'Put a count at the end of its line, or after brackets, as in ( … )x3.';
const VARIANT_WORD_REASON = 'Mark the swara itself, as in Re(k), Ma(t) or Ni♮.';
const PARTIAL_MATRA_REASON = 'A repeat holds whole matras. Put a space before and after it.';

const COUNT_SOURCE = String.raw`\s{0,9}[x×*]\s{0,9}[\d०-९]+`;
const STRAY_COUNT = /^\(?[x×][\d०-९]*\)?$/i;

// Brackets with no space inside and no count after them, as in "Re(k)" and "(P)", belong to their word.
const WORD_PART_SOURCE = [
  String.raw`[^\s|/():]`,
  String.raw`:(?!\|)`,
  String.raw`\([kt]\)`,
  String.raw`\((?:[^\s|/()]|\([kt]\)){1,24}\)(?!${COUNT_SOURCE})`,
].join('|');
const WORD_SOURCE = `(?:${WORD_PART_SOURCE}){1,${MAX_WORD_LENGTH + 1}}`;
const CLOSING_SOURCE = String.raw`(?:\)|:\|{1,2})(?:${COUNT_SOURCE})?`;

// Groups: a word, a closing, a bar. A match with none of them is an opening, "||:" or "(".
const TOKEN_PATTERN = new RegExp(
  String.raw`\|{1,2}:|(${WORD_SOURCE})|(${CLOSING_SOURCE})|([|/])|\(`,
  'gi',
);

// "x3", "(x3)" or "3x" at the end of a line.
const LINE_REPEAT =
  /(?:(?<![:|])\|{1,2} ?|\s)[([]?(?:[x×*] ?[\d०-९]+|[\d०-९]+ ?[x×])[)\]]?[\s|.]*$/i;
const MAX_LINE_REPEAT_LENGTH = 24;

// ") 3x" and "[S R]x3" are other spellings of "( … )x3".
const REVERSED_COUNT = /(?<!\([kt])([)\]}]) ?([\d०-९]{1,4}) ?[x×](?!\S)/gi;
const OTHER_REPEAT_BRACKETS = new RegExp(
  String.raw`[[{]([^[\]{} ]{1,80} [^[\]{}]{1,400})[\]}](?=${COUNT_SOURCE})`,
  'gi',
);

// Keyboards hide the bar, so a lone I or l stands in for it.
const BAR_SUBSTITUTE = /(?<= )(?:I{1,2}|l{1,2})(?= |$)/g;
const KOMAL_IN_BRACKETS = / ?\((?:komal|कोमल)\)/gi;
const TIVRA_IN_BRACKETS = / ?\((?:tivra|teevra|तीव्र)\)/gi;
export const VARIANT_WORD = /komal|tivra|teevra|shuddh|कोमल|तीव्र|शुद्ध/i;

/** Reads the first number in `text`, in either script's digits. */
export function findNumber(text: string): number | undefined {
  const digits = /[\d०-९]+/.exec(text)?.[0];
  return digits === undefined
    ? undefined
    : Number(digits.replace(/[०-९]/g, (digit) => String('०१२३४५६७८९'.indexOf(digit))));
}

export function listWords(tokens: readonly Token[]): WordToken[] {
  return tokens.filter((token) => token.type === 'word');
}

function findTokenError({ 0: token, index }: RegExpExecArray, text: string): string | null {
  if (STRAY_COUNT.test(token)) return STRAY_COUNT_REASON;
  if (VARIANT_WORD.test(token)) return VARIANT_WORD_REASON;
  const opensInsideWord = token === '(' && /[^\s|/(:]/.test(text[index - 1] ?? '');
  const closesInsideWord =
    /^(?:\)|:\|).*\d/.test(token) && /[^\s|/),.:]/.test(text[index + token.length] ?? '');
  return opensInsideWord || closesInsideWord ? PARTIAL_MATRA_REASON : null;
}

function splitTokens(text: string, getColumn: (index: number) => number): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), (match): Token => {
    const [token, word, closing, bar] = match;
    const reason = findTokenError(match, text);
    if (reason) return { type: 'invalid', text: token, reason };
    if (word) return { type: 'word', text: word, column: getColumn(match.index) };
    if (bar) {
      return {
        type: 'bar',
        isInsideWord: /\S\/\S/.test(text.substring(match.index - 1, match.index + 2)),
      };
    }
    if (!closing) return { type: 'open' };
    const defaultCount = closing.startsWith(':') ? 2 : 0;
    return { type: 'close', text: closing, repeatCount: findNumber(closing) ?? defaultCount };
  });
}

function splitCells(text: string): Token[] {
  return text
    .split('\t')
    .flatMap((cell, column): Token[] => [
      ...(cell.trim() === ''
        ? [{ type: 'emptyCell', column } as const]
        : splitTokens(cell, () => column)),
      { type: 'bar' },
    ]);
}

/** The count that repeats the whole of `text`, unless it belongs to a closing bracket. */
function findLineRepeat(text: string): string | undefined {
  const suffix = LINE_REPEAT.exec(text.slice(-MAX_LINE_REPEAT_LENGTH))?.[0];
  if (!suffix) return undefined;
  const ending = text.slice(0, -suffix.length).trimEnd().slice(-3);
  const followsClosing = /\)$|:\|+$/.test(ending) && !/\([kt]\)/i.test(ending);
  return followsClosing && /^\s[x×*]/i.test(suffix) ? undefined : suffix;
}

function normalizeSigns(text: string): string {
  return text
    .replaceAll(';', ' ')
    .replace(BAR_SUBSTITUTE, '|')
    .replace(KOMAL_IN_BRACKETS, '(k)')
    .replace(TIVRA_IN_BRACKETS, '(t)')
    .replace(REVERSED_COUNT, '$1x$2')
    .replace(OTHER_REPEAT_BRACKETS, '($1)');
}

/** `firstColumn` is where `text` begins in its line. Each cell of a table ends with a bar. */
export function tokenizeMusic(typed: string, firstColumn: number, isTable: boolean): Token[] {
  const text = normalizeSigns(typed);
  const tokenize = (music: string) =>
    isTable ? splitCells(music) : splitTokens(music, (index) => firstColumn + index);
  const suffix = findLineRepeat(text.trimEnd());
  if (!suffix) return tokenize(text);
  return [
    { type: 'open' },
    ...tokenize(text.trimEnd().slice(0, -suffix.length)),
    { type: 'close', text: suffix.slice(1), repeatCount: findNumber(suffix) ?? 0 },
  ];
}
