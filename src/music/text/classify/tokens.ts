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
  | { readonly type: 'bar' | 'open' }
  | { readonly type: 'invalid'; readonly text: string; readonly reason: string }
  | { readonly type: 'close'; readonly text: string; readonly repeatCount: number };

export const MAX_WORD_LENGTH = 240;

const STRAY_COUNT_REASON = 'Put a count at the end of its line, or after brackets, as in ( … )x3.';
const PARTIAL_MATRA_REASON = 'A repeat holds whole matras. Put a space before and after it.';

const COUNT_SOURCE = String.raw`\s{0,9}[x×*]\s{0,9}[\d०-९]+`;

// Groups: a word, a closing, a bar. Brackets with no space inside and no count after
// them, as in "Re(k)" and "(P)", belong to their word.
const TOKEN_PATTERN = new RegExp(
  [
    String.raw`\|{1,2}:`,
    String.raw`((?:[^\s|/():]|:(?!\|)|\([kt]\)|\((?:[^\s|/()]|\([kt]\)){1,24}\)(?!${COUNT_SOURCE})){1,${MAX_WORD_LENGTH + 1}})`,
    String.raw`((?:\)|:\|{1,2})(?:${COUNT_SOURCE})?)`,
    String.raw`([|/])|\(`,
  ].join('|'),
  'gi',
);

// "x3", "(x3)", "3x" or "3 times" at the end of a line.
const LINE_REPEAT =
  /(?:(?<![:|])\|{1,2} ?|\s)[([]?(?:[x×*] ?[\d०-९]+|[\d०-९]+ ?(?:[x×]|times|baar|बार))[)\]]?[\s|.]*$/i;
const MAX_LINE_REPEAT_LENGTH = 24;

// ") 3 times" and "[S R]x3" are other spellings of "( … )x3".
const COUNT_IN_WORDS = /(?<!\([kt])([)\]}]) ?([\d०-९]{1,4}) ?(?:[x×]|times|baar|बार)(?!\S)/gi;
const OTHER_REPEAT_BRACKETS = new RegExp(
  String.raw`[[{]([^[\]{} ]{1,80} [^[\]{}]{1,400})[\]}](?=${COUNT_SOURCE})`,
  'gi',
);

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

function splitTokens(text: string, getColumn: (index: number) => number): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), (match): Token => {
    const [token, word, closing, bar] = match;
    if (/^[x×][\d०-९]*$/i.test(token)) {
      return { type: 'invalid', text: token, reason: STRAY_COUNT_REASON };
    }
    const touchesWord =
      (token === '(' && /[^\s|/(:]/.test(text[match.index - 1] ?? '')) ||
      (/\d/.test(closing ?? '') && /[^\s|/),.:]/.test(text[match.index + token.length] ?? ''));
    if (touchesWord) return { type: 'invalid', text: token, reason: PARTIAL_MATRA_REASON };
    if (word) return { type: 'word', text: word, column: getColumn(match.index) };
    if (!closing) return { type: bar ? 'bar' : 'open' };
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

/** `firstColumn` is where `text` begins in its line. Each cell of a table ends with a bar. */
export function tokenizeMusic(typed: string, firstColumn: number, isTable: boolean): Token[] {
  const text = typed.replace(COUNT_IN_WORDS, '$1x$2').replace(OTHER_REPEAT_BRACKETS, '($1)');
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
