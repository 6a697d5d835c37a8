import { memoizeByIdentity } from '../../../utils/memoize';
import { createFailure, createSuccess, mapResult, type Result } from '../../../utils/result';
import { joinPatterns } from '../../../utils/strings';
import type { Raag } from '../../catalog';
import {
  createSwara,
  MAX_KAN_LENGTH,
  REST,
  setOrnaments,
  SUSTAIN,
  SWARA_INFO,
  SWARAS,
  type Swara,
  type SwaraUnit,
  type Unit,
} from '../../units';

/** The swaras that decide the form of an unmarked syllable. */
export type Scale = Pick<Raag, 'swaras'>;

const SPELLINGS_BY_SYLLABLE = {
  Sa: ['saa', 'sa', 'सा', 'स'],
  Re: ['re', 'ri', 'रे', 'रि'],
  Ga: ['gaa', 'ga', 'गा', 'ग'],
  Ma: ['maa', 'ma', 'मा', 'म'],
  Pa: ['paa', 'pa', 'पा', 'प'],
  Dha: ['dhaa', 'dha', 'धा', 'ध'],
  Ni: ['nee', 'ni', 'नि', 'नी'],
};

const SYLLABLE_BY_SPELLING = new Map(
  Object.entries(SPELLINGS_BY_SYLLABLE).flatMap(([syllable, spellings]) =>
    spellings.map((spelling) => [spelling, syllable]),
  ),
);

/** Regular expression sources, for use with the `i` flag. */
export const NAME_SOURCE = `(?:${[...SYLLABLE_BY_SPELLING.keys()].join('|')}|[srgmpdn])`;

export const SHUDDHA_MARK = '♮';

// An apostrophe, a dot above, or the anusvara.
const TAAR_MARKS = /'|\u0307|\u0902/g;
// A dot below, or the nukta.
const MANDRA_MARKS = /\u0323|\u093c/g;
// After the typed forms come printed ones: a line below for komal, and a stroke above for tivra.
const VARIANT_MARKS = [
  { variant: 'komal', pattern: /_|\(k\)|\u0331|\u0332|\u0952/i },
  { variant: 'tivra', pattern: /#|\(t\)|\u0301|\u030d|\u0951/i },
  { variant: 'shuddha', pattern: new RegExp(SHUDDHA_MARK) },
];

export const MARK_SOURCE = `(?:${joinPatterns([TAAR_MARKS, MANDRA_MARKS, ...VARIANT_MARKS.map(({ pattern }) => pattern)])})`;

// Groups: kan, opening bracket, mandra prefix, name, marks, closing bracket, meend.
// Any other character matches on its own.
const TOKEN_PATTERN = new RegExp(
  String.raw`(?:\{([^{}]*)\})?(\()?(\.|^'|·')?(${NAME_SOURCE})(${MARK_SOURCE}*)(\))?(>)?|[^]`,
  'giu',
);

const ASCII_TEXT = /^[ -~]*$/;
const VOWEL_WITH_MACRON = /([aei])\u0304/gi;
const MARKS_BEFORE_VOWEL_SIGN = /((?:\u093c|\u0951|\u0952)+)([\u093e-\u0947])/g;
const MARKS_INSIDE_SYLLABLE = /[\u0300-\u036f](?:[haei]|[\u0300-\u036f])*/gi;

const IGNORED_CHARACTERS = '[]·';
const KHATKA_RULE =
  'A khatka is one swara in brackets, as in (P). A repeat needs its count, as in ( … )x3.';
const KAN_RULE = `A kan is 1 to ${MAX_KAN_LENGTH} swaras in { } just before its swara, as in {R}S.`;

const REASONS_BY_CHARACTER: Readonly<Record<string, string>> = {
  '.': 'The dot for mandra goes before its swara, as in .N.',
  '>': 'The mark for meend goes right after its swara, as in m> r.',
  '(': KHATKA_RULE,
  ')': KHATKA_RULE,
  '{': KAN_RULE,
  '}': KAN_RULE,
};

/** Decomposes printed marks and moves them to the end of their syllable: "Ṡa" becomes "Sa" and a dot. */
export function moveMarksAfterNames(word: string): string {
  if (ASCII_TEXT.test(word)) return word;
  return word
    .normalize('NFD')
    .replace(VOWEL_WITH_MACRON, '$1')
    .replace(MARKS_BEFORE_VOWEL_SIGN, '$2$1')
    .replace(
      MARKS_INSIDE_SYLLABLE,
      (run) => run.replace(/[^a-z]/gi, '') + run.replace(/[a-z]/gi, ''),
    );
}

/** Which of komal, tivra and shuddha `marks` name. */
export function listVariants(marks: string): string[] {
  return VARIANT_MARKS.filter(({ pattern }) => pattern.test(marks)).map(({ variant }) => variant);
}

function listForms(syllable: string): Swara[] {
  return SWARAS.filter((swara) => SWARA_INFO[swara].syllable === syllable);
}

/** An unmarked syllable takes the scale's form, or shuddha where the scale has both or neither. */
function resolveName(name: string, scale: Scale): Swara | undefined {
  const syllable = SYLLABLE_BY_SPELLING.get(name.toLowerCase());
  if (!syllable) return SWARAS.find((swara) => swara === name);
  const forms = listForms(syllable);
  const scaleForms = forms.filter((swara) => scale.swaras.has(swara));
  return scaleForms.length === 1
    ? scaleForms[0]
    : forms.find((swara) => SWARA_INFO[swara].variant === 'shuddha');
}

function readSwara(
  name: string,
  hasMandraPrefix: boolean,
  marks: string,
  scale: Scale,
): Result<SwaraUnit> {
  const unmarked = resolveName(name, scale);
  if (!unmarked) {
    return createFailure(
      `“${name}” is not a swara. Small letters are komal, so write ${name.toUpperCase()}.`,
    );
  }

  const taarCount = marks.match(TAAR_MARKS)?.length ?? 0;
  const mandraCount = (marks.match(MANDRA_MARKS)?.length ?? 0) + Number(hasMandraPrefix);
  if (taarCount + mandraCount > 1) return createFailure('A swara takes only one octave mark.');
  const variants = listVariants(marks);
  if (variants.length > 1) {
    return createFailure(`A swara cannot be both ${variants.join(' and ')}.`);
  }

  const { syllable } = SWARA_INFO[unmarked];
  const [variant] = variants;
  const swara = variant
    ? listForms(syllable).find((form) => SWARA_INFO[form].variant === variant)
    : unmarked;
  if (!swara) return createFailure(`${syllable} has no ${variant} form.`);
  if (mandraCount > 0) return createSuccess(createSwara(swara, 'mandra'));
  return createSuccess(createSwara(swara, taarCount > 0 ? 'taar' : 'madhya'));
}

function readKan(text: string, scale: Scale): Result<SwaraUnit[]> {
  const units = readSwaraWord(text, scale);
  if (!units.ok) return units;
  const swaras = units.value.filter((unit) => unit.kind === 'swara');
  const isValid = !/[-,(>]/.test(text) && swaras.length >= 1 && swaras.length <= MAX_KAN_LENGTH;
  return isValid ? createSuccess(swaras) : createFailure(KAN_RULE);
}

function readToken(match: RegExpMatchArray, scale: Scale): Result<Unit> {
  const [token, kanText, opening, mandraPrefix, name, marks = '', closing, meend] = match;
  if (token === '-') return createSuccess(SUSTAIN);
  if (token === ',') return createSuccess(REST);
  if (!name) return createFailure(REASONS_BY_CHARACTER[token] ?? `“${token}” is not a swara.`);
  if (Boolean(opening) !== Boolean(closing)) return createFailure(KHATKA_RULE);

  const swara = readSwara(name, mandraPrefix !== undefined, marks, scale);
  if (!swara.ok || (kanText === undefined && !opening && !meend)) return swara;
  return mapResult(kanText === undefined ? createSuccess([]) : readKan(kanText, scale), (kan) =>
    setOrnaments(swara.value, { kan, khatka: Boolean(opening), meend: Boolean(meend) }),
  );
}

// A long text repeats a few dozen tokens, so each is read once for each scale.
const getTokenCache = memoizeByIdentity((_: Scale) => new Map<string, Result<Unit>>());
const MAX_CACHED_TOKEN_LENGTH = 4;

/** Reads the units of one matra: ".nS", "GaMa(t)", "सांरे॒" or "{R}S>". */
export function readSwaraWord(word: string, scale: Scale): Result<Unit[]> {
  const tokenCache = getTokenCache(scale);
  const units: Unit[] = [];
  for (const match of moveMarksAfterNames(word).matchAll(TOKEN_PATTERN)) {
    if (IGNORED_CHARACTERS.includes(match[0])) continue;
    const unit = tokenCache.get(match[0]) ?? readToken(match, scale);
    if (!unit.ok) return unit;
    if (match[0].length <= MAX_CACHED_TOKEN_LENGTH) tokenCache.set(match[0], unit);
    units.push(unit.value);
  }
  return createSuccess(units);
}
