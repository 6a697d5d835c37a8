import bolRecords from './bols.json';
import { createBol, type BolUnit, type Unit } from './unit';

export const MAX_BOL_LENGTH = 10;

export const PRIMARY_BOLS = ['dha', 'dhin', 'ta', 'tin', 'na', 'ge', 'ka', 'tirakita'];

export const SECONDARY_BOLS =
  'ti ra ki te re kat tet dhi dhe ga di ne tu tun dhet kre thei tat aa'.split(' ');

interface BolInfo {
  /** The first spelling is displayed; all of them are read. */
  readonly devanagari: readonly string[];
  /** Names of the drum sounds that are struck together. */
  readonly sounds: readonly string[];
  readonly variants?: readonly string[];
}

export const BUNDLED_BOLS: ReadonlyMap<string, BolInfo> = new Map(Object.entries(bolRecords));

const COMPOUND_STROKES = new Map([['tirakita', ['ti', 'ra', 'ki', 'ta'].map(createBol)]]);

const BOL_PATTERN = new RegExp(`^[a-z]{2,${MAX_BOL_LENGTH}}$`);

export function isValidBol(value: string): boolean {
  return BOL_PATTERN.test(value);
}

/** The evenly spaced strokes of a compound bol, or undefined for any other unit. */
export function findCompoundStrokes(unit: Unit): readonly BolUnit[] | undefined {
  return COMPOUND_STROKES.get(unit.value);
}

/** The ta of kita and tita is a different, closed stroke (ट) from the ringing ta (ता). */
export function isClosedTa(bol: string, previousBol: string | null | undefined): boolean {
  return bol === 'ta' && (previousBol === 'ki' || previousBol === 'ti');
}
