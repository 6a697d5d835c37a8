import { containsDevanagari, removeDiacritics } from '../../utils/strings';
import { BUNDLED_BOLS } from './bol';

// Bols use informal romanisation (a final "a" is long), which scholarly schemes would misread.
const CONSONANTS: Readonly<Record<string, string>> = {
  kh: 'ख',
  gh: 'घ',
  ch: 'च',
  jh: 'झ',
  th: 'थ',
  dh: 'ध',
  ph: 'फ',
  bh: 'भ',
  sh: 'श',
  k: 'क',
  c: 'क',
  q: 'क',
  g: 'ग',
  j: 'ज',
  z: 'ज',
  t: 'त',
  d: 'द',
  n: 'न',
  p: 'प',
  f: 'फ',
  b: 'ब',
  m: 'म',
  y: 'य',
  r: 'र',
  l: 'ल',
  v: 'व',
  w: 'व',
  s: 'स',
  x: 'क्स',
  h: 'ह',
};

/** The independent letter, then the sign that follows a consonant. */
const VOWELS: Readonly<Record<string, readonly [string, string]>> = {
  aa: ['आ', 'ा'],
  ee: ['ई', 'ी'],
  oo: ['ऊ', 'ू'],
  ai: ['ऐ', 'ै'],
  au: ['औ', 'ौ'],
  a: ['अ', ''],
  i: ['इ', 'ि'],
  u: ['उ', 'ु'],
  e: ['ए', 'े'],
  o: ['ओ', 'ो'],
};

const VIRAMA = '्';
const VOWEL_PATTERN = Object.keys(VOWELS).join('|');
const SYLLABLE_PATTERN = new RegExp(
  `(${Object.keys(CONSONANTS).join('|')})(${VOWEL_PATTERN})?|${VOWEL_PATTERN}`,
  'g',
);

function transliterateBol(bol: string): string {
  return bol
    .replace(/a+$/, 'aa')
    .replace(SYLLABLE_PATTERN, (syllable, consonant?: string, vowel = '') =>
      consonant
        ? `${CONSONANTS[consonant]}${VOWELS[vowel]?.[1] ?? VIRAMA}`
        : `${VOWELS[syllable]?.[0]}`,
    );
}

/** formatBolInDevanagari('dha') is "धा". A custom bol is transliterated. */
export function formatBolInDevanagari(bol: string): string {
  return BUNDLED_BOLS.get(bol)?.devanagari ?? transliterateBol(bol);
}

// Reversed, so that the first Latin spelling of a letter is the one kept.
const LATIN_BY_DEVANAGARI = new Map<string, string>([
  ...Object.entries(CONSONANTS)
    .map(([latin, letter]) => [letter, latin] as const)
    .reverse(),
  ...Object.entries(VOWELS).flatMap(([latin, forms]) =>
    forms.map((form) => [form, latin] as const),
  ),
  ...Object.entries({ ट: 't', ठ: 'th', ड: 'd', ढ: 'dh', ण: 'n', ङ: 'n', ञ: 'n', छ: 'chh' }),
  ...Object.entries({ ष: 'sh', ळ: 'l', ऋ: 'ri', 'ृ': 'ri', 'ा': 'a', 'ं': 'n', 'ँ': 'n' }),
]);

// A consonant has an implicit "a" unless a vowel sign or virama follows it, or it ends a longer bol.
const IMPLICIT_VOWEL_PATTERN = /[क-ह](?![\u093e-\u094d]|$)|(?:^|\u094d)[क-ह]$/g;

function romanizeBol(bol: string): string {
  const letters = bol
    .normalize('NFD')
    .replaceAll('\u093c', '')
    .replace(IMPLICIT_VOWEL_PATTERN, '$&a');
  return letters.replace(/[^a]/g, (letter) => LATIN_BY_DEVANAGARI.get(letter) ?? '') || bol;
}

const PLAIN_SPELLINGS = new Map(
  [...BUNDLED_BOLS.keys()].map((bol) => [bol, removeDiacritics(bol)]),
);

/** The everyday spelling, without diacritics: formatBolInLatin('ṭa') is "ta". */
export function formatBolInLatin(bol: string): string {
  return PLAIN_SPELLINGS.get(bol) ?? (containsDevanagari(bol) ? romanizeBol(bol) : bol);
}
