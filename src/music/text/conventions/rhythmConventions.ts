// Conventions of dashes, commas, ellipses and lone symbols, among swaras and bols alike.
import type { MusicLine } from '../classify/lines';
import type { Token } from '../classify/tokens';
import { quoteExcerpt } from '../failure';
import { UNIT_SEPARATOR } from '../words/bolWord';
import { AS_WRITTEN, type Reading } from './questions';
import { REPEAT_FINDERS } from './repeatConventions';
import { mapWords, NOTE_PATTERN, type ConventionFinder } from './sample';

const COMMA_BEFORE_NOTE = new RegExp(`,${NOTE_PATTERN.source}`, 'gi');
const COMMA_AFTER_NOTE = new RegExp(`${NOTE_PATTERN.source},`, 'gi');
const COMMA_TOUCHING_NOTE = /[\p{L}\p{M}\d'_#).],|,[\p{L}\d.({]/u;
const ELLIPSIS = /\.{2,}$|…+/g;

// "Sa-Re" and "dha-ge", unlike the grammar's own "S-R" and "Dha-Ge".
const JOINED_SYLLABLES = { swara: /[aei]'?-\p{L}/u, bol: /^\p{L}{2,4}-\p{Ll}{2,4}$/u };

/** A phone's keyboard turns two hyphens into a long dash. */
const findLongDashes: ConventionFinder = ({ words }) => {
  const example = words.find((word) => word.includes('—') && /[^—-]/.test(word));
  if (!example) return null;
  return {
    prompt: `How long is the dash in ${quoteExcerpt(example)}?`,
    readings: [
      { id: AS_WRITTEN, label: 'One hold', rewriteWord: (word) => word.replaceAll('—', '-') },
      {
        id: 'twoUnits',
        label: 'Two holds',
        rewriteWord: (word) => (/[^—-]/.test(word) ? word.replaceAll('—', '--') : word),
      },
    ],
  };
};

const findCommas: ConventionFinder = ({ words, kind }) => {
  // Only rests come in runs.
  const example = words.find((word) => COMMA_TOUCHING_NOTE.test(word.replace(/,{2,}/g, ' ')));
  if (!example) return null;
  const isPrefix = words.some((word) => /^-*,\p{L}/u.test(word));
  const mandra: Reading = {
    id: 'mandra',
    label: 'Mandra',
    rewriteWord: (word) => word.replace(isPrefix ? COMMA_BEFORE_NOTE : COMMA_AFTER_NOTE, '.$1$2'),
  };
  return {
    prompt: `What is the comma in ${quoteExcerpt(example)}?`,
    readings: [
      { id: AS_WRITTEN, label: 'A rest' },
      ...(kind === 'swara' ? [mandra] : []),
      {
        id: 'punctuation',
        label: 'Punctuation',
        isLenient: true,
        rewriteWord: (word) => word.replaceAll(',', ' '),
      },
    ],
  };
};

const findDashRuns: ConventionFinder = ({ words }) => {
  const example = words.find((word) => /^[—-]{2,}[,.]?$/.test(word));
  if (!example) return null;
  return {
    prompt: `How long is ${quoteExcerpt(example)}?`,
    readings: [
      { id: AS_WRITTEN, label: 'One matra' },
      {
        id: 'matraEach',
        label: 'A matra each dash',
        isLenient: true,
        rewriteWord: (word) => (/^[—-]{2,}$/.test(word) ? [...word].join(' ') : word),
      },
    ],
  };
};

/** "Sa-Re-Ga" has five units as written. It is asked about unless other words use the dash as a hold. */
const findHyphens: ConventionFinder = ({ words, kind }) => {
  const hyphenated = words.filter((word) => word.includes('-') && /[^-]/.test(word));
  const example = hyphenated.find(
    (word) => word.split('-').length > 2 || JOINED_SYLLABLES[kind].test(word),
  );
  if (!example || hyphenated.some((word) => /^-|--|-$/.test(word))) return null;
  const replaceHyphens = (separator: string) => (word: string) =>
    /[^-]/.test(word) ? word.replaceAll('-', separator) : word;
  return {
    prompt: `What are the dashes in ${quoteExcerpt(example)}?`,
    readings: [
      { id: AS_WRITTEN, label: 'Holds' },
      {
        id: 'matraEach',
        label: 'Between matras',
        isLenient: true,
        rewriteWord: replaceHyphens(' '),
      },
      { id: 'oneMatra', label: 'Within one matra', rewriteWord: replaceHyphens(UNIT_SEPARATOR) },
    ],
  };
};

/** "S _ R _" or "Dha . Dha". A dot that only ends the text is a full stop. */
const findLoneSymbols: ConventionFinder = ({ words, wordsByLine }) => {
  const isInsideText = (symbol: string) => wordsByLine.flat().slice(0, -1).includes(symbol);
  const symbol = words.find((word) => /^[_*]$/.test(word) || (word === '.' && isInsideText(word)));
  if (!symbol) return null;
  const replaceWith = (replacement: string) => (line: MusicLine) =>
    mapWords(line, (word) => (word === symbol ? replacement : word));
  return {
    prompt: `What is the “${symbol}” that stands alone?`,
    readings: [
      { id: 'hold', label: 'A hold', rewriteLine: replaceWith('-') },
      { id: 'rest', label: 'A rest', rewriteLine: replaceWith(',') },
      { id: 'punctuation', label: 'Punctuation', rewriteLine: replaceWith('') },
    ],
  };
};

const findEllipses: ConventionFinder = ({ words }) => {
  const example = words.find((word) => word.search(ELLIPSIS) > 0);
  if (!example) return null;
  // Dots that stand alone mean "and so on", and are refused.
  const replaceWith = (replacement: string) => (word: string) =>
    word.search(ELLIPSIS) > 0 ? word.replace(ELLIPSIS, replacement) : word;
  return {
    prompt: `What are the dots in ${quoteExcerpt(example)}?`,
    readings: [
      { id: 'punctuation', label: 'Punctuation', rewriteWord: replaceWith(' ') },
      { id: 'hold', label: 'A matra’s hold', rewriteWord: replaceWith(' - ') },
    ],
  };
};

/** A slash that joins notes and leaves one of them alone in its bar, as in "S/G", is seldom a bar. */
function hasJoiningSlash({ source }: MusicLine): boolean {
  const isSingleWord = (segment: string) => /^\S+$/.test(segment.trim());
  return /\S\/\S/.test(source.text) && source.text.split('/').some(isSingleWord);
}

const findJoiningSlashes: ConventionFinder = ({ lines }) => {
  const example = lines.find(hasJoiningSlash);
  if (!example) return null;
  return {
    prompt: `What is the slash in ${quoteExcerpt(example.source.verbatim)}?`,
    readings: [
      { id: AS_WRITTEN, label: 'A bar' },
      {
        id: 'oneMatra',
        label: 'It joins notes in one matra',
        rewriteLine: (line) => ({ ...line, tokens: joinAtSlashes(line.tokens) }),
      },
    ],
  };
};

function joinAtSlashes(tokens: readonly Token[]): Token[] {
  const joined: Token[] = [];
  for (const token of tokens) {
    const [word, bar] = joined.slice(-2);
    if (token.type === 'word' && word?.type === 'word' && bar?.type === 'bar' && bar.isInsideWord) {
      joined.splice(-2, 2, { ...word, text: word.text + UNIT_SEPARATOR + token.text });
    } else {
      joined.push(token);
    }
  }
  return joined;
}

export const RHYTHM_FINDERS = [
  findJoiningSlashes,
  ...REPEAT_FINDERS,
  findCommas,
  findEllipses,
  findHyphens,
  findLongDashes,
  findDashRuns,
  findLoneSymbols,
];
