import bolRecords from './bols.json';
import { getItemAt } from '../../utils/arrays';
import { createBol, type BolUnit, type Unit } from './unit';

export const MAX_BOL_LENGTH = 10;

interface StrokeRecord {
  readonly sounds: readonly string[];
  /** Pairs of a stored value and its Devanagari. */
  readonly spellings: readonly (readonly string[])[];
  /** Other ways to type the stroke's first spelling. */
  readonly variants?: readonly string[];
}

interface BolInfo {
  readonly devanagari: string;
  /** Shared by all spellings of one stroke. */
  readonly stroke: string;
  /** Names of the drum sounds that are struck together. */
  readonly sounds: readonly string[];
}

const STROKE_RECORDS = Object.entries<StrokeRecord>(bolRecords);

/** By stored value. A diacritic separates bols that share Latin letters: ta ता, tă त and ṭa ट. */
export const BUNDLED_BOLS: ReadonlyMap<string, BolInfo> = new Map(
  STROKE_RECORDS.flatMap(([stroke, { sounds, spellings }]) =>
    spellings.map(
      (pair) => [getItemAt(pair, 0), { devanagari: getItemAt(pair, 1), stroke, sounds }] as const,
    ),
  ),
);

/** The keypad's first page: the eight basic bols and the commonest others in published tihais. */
export const PRIMARY_BOLS =
  'dha dhin ta tin na ge ka ti ra ki ṭa dhi tirakita te ga di ne dhe re dhet'.split(' ');

const LEADING_SECONDARY_BOLS =
  'kat tet kra kre tu tun thei tat aa tig dig 1 2 3 4 5 6 7 8 9 tă nă ṭe dhĭ din ke ghe'.split(' ');

/** Every other bundled bol, with the commoner ones and the counts first. */
export const SECONDARY_BOLS = [
  ...new Set([...LEADING_SECONDARY_BOLS, ...BUNDLED_BOLS.keys()]),
].filter((bol) => !PRIMARY_BOLS.includes(bol));

export const BOLS_BY_DEVANAGARI: ReadonlyMap<string, string> = new Map(
  [...BUNDLED_BOLS].map(([bol, { devanagari }]) => [devanagari, bol]),
);

/** Maps a typed variant, such as "tirkit", to a bundled value. */
export const BOL_VARIANTS: ReadonlyMap<string, string> = new Map(
  STROKE_RECORDS.flatMap(([stroke, { variants = [] }]) =>
    variants.map((variant) => [variant, stroke] as const),
  ),
);

const COMPOUND_STROKES = new Map([['tirakita', ['ti', 'ra', 'ki', 'ṭa'].map(createBol)]]);

const LATIN_BOL_PATTERN = new RegExp(`^[a-z]{2,${MAX_BOL_LENGTH}}$`);

// A letter, then letters and signs. The avagraha (U+093D) is a hold, not part of a bol.
const DEVANAGARI_BOL_PATTERN = new RegExp(
  `^[\\u0905-\\u0939][\\u0901-\\u093c\\u093e-\\u094d]{0,${MAX_BOL_LENGTH - 1}}$`,
);

/** A bundled value, or a custom bol in lower-case Latin or in normalised Devanagari. */
export function isValidBol(value: string): boolean {
  if (BUNDLED_BOLS.has(value) || LATIN_BOL_PATTERN.test(value)) return true;
  return (
    DEVANAGARI_BOL_PATTERN.test(value) &&
    !BOLS_BY_DEVANAGARI.has(value) &&
    value === value.normalize()
  );
}

/** The stroke that a bol spells, for comparison: getBolStroke('ghe') is "ge". */
export function getBolStroke(value: string): string {
  return BUNDLED_BOLS.get(value)?.stroke ?? BOL_VARIANTS.get(value) ?? value;
}

/** The evenly spaced strokes of a compound bol, or undefined for any other unit. */
export function findCompoundStrokes(unit: Unit): readonly BolUnit[] | undefined {
  return unit.kind === 'bol' ? COMPOUND_STROKES.get(getBolStroke(unit.value)) : undefined;
}
