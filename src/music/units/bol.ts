import bolRecords from './bols.json';
import { getItemAt } from '../../utils/arrays';
import { createBol, type BolUnit, type Unit } from './unit';

export const MAX_BOL_LENGTH = 10;

export const PRIMARY_BOLS = ['dha', 'dhin', 'ta', 'tin', 'na', 'ge', 'ka', 'tirakita'];

export const SECONDARY_BOLS =
  'ti ra ki te re kat tet dhi dhe ga di ne tu tun dhet kre thei tat aa'.split(' ');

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

/** Maps a typed variant, such as "tirkit", to a bundled value. */
export const BOL_VARIANTS: ReadonlyMap<string, string> = new Map(
  STROKE_RECORDS.flatMap(([stroke, { variants = [] }]) =>
    variants.map((variant) => [variant, stroke] as const),
  ),
);

const COMPOUND_STROKES = new Map([['tirakita', ['ti', 'ra', 'ki', 'ṭa'].map(createBol)]]);

const CUSTOM_BOL_PATTERN = new RegExp(`^[a-z]{2,${MAX_BOL_LENGTH}}$`);

export function isValidBol(value: string): boolean {
  return BUNDLED_BOLS.has(value) || CUSTOM_BOL_PATTERN.test(value);
}

/** The stroke that a bol spells, for comparison: getBolStroke('ghe') is "ge". */
export function getBolStroke(value: string): string {
  return BUNDLED_BOLS.get(value)?.stroke ?? BOL_VARIANTS.get(value) ?? value;
}

/** The evenly spaced strokes of a compound bol, or undefined for any other unit. */
export function findCompoundStrokes(unit: Unit): readonly BolUnit[] | undefined {
  return unit.kind === 'bol' ? COMPOUND_STROKES.get(getBolStroke(unit.value)) : undefined;
}
