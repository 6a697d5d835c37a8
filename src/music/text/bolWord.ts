import { createFailure, createSuccess, type Result } from '../../utils/result';
import type { Raag } from '../catalog';
import {
  BOL_VARIANTS,
  BUNDLED_BOLS,
  createBol,
  findCompoundStrokes,
  isValidBol,
  MAX_BOL_LENGTH,
  REST,
  SUSTAIN,
  type Unit,
} from '../units';
import { readSwaraWord } from './swaraWord';
import { formatCellText } from './write';

/** Maps each accepted spelling to its bol. */
export type BolDictionary = ReadonlyMap<string, string>;

const BUNDLED_SPELLINGS = [
  ...BOL_VARIANTS,
  ...[...BUNDLED_BOLS].flatMap(
    ([bol, { devanagari }]) =>
      [
        [bol, bol],
        [devanagari, bol],
      ] as const,
  ),
];

// Fives and sevens are rare, so they do not make a compound beside other bols ambiguous.
const COMMON_DIVISIONS = new Set([1, 2, 3, 4, 6, 8]);

export function buildBolDictionary(customBols: readonly string[]): BolDictionary {
  return new Map([...BUNDLED_SPELLINGS, ...customBols.map((bol) => [bol, bol] as const)]);
}

/** Splits `run` into the fewest known bols. Returns no split, one, or two if it is ambiguous. */
function splitBolRun(run: string, dictionary: BolDictionary): string[][] {
  const splitsByLength: string[][][] = [[[]]];
  for (let end = 1; end <= run.length; end++) {
    const splits: string[][] = [];
    for (let start = Math.max(0, end - MAX_BOL_LENGTH); start < end; start++) {
      const bol = dictionary.get(run.slice(start, end));
      if (bol) splits.push(...(splitsByLength[start] ?? []).map((prefix) => [...prefix, bol]));
    }
    const fewestCount = Math.min(...splits.map((split) => split.length));
    splitsByLength.push(splits.filter((split) => split.length === fewestCount).slice(0, 2));
  }
  return splitsByLength.at(-1) ?? [];
}

// Bracketed swaras, a capitalised bol, a lower-case or Devanagari run, or one other character.
const TOKEN_PATTERN = /\[[^\]]*\]|\p{Lu}\p{Ll}*|\p{Ll}+|[\u0900-\u0963]+|[^]/gu;

function describeAmbiguity(readings: readonly (readonly Unit[])[]): string {
  return `It could be ${readings.map((units) => formatCellText(units, 'bol')).join(' or ')}. Start each bol with a capital.`;
}

function readToken(token: string, dictionary: BolDictionary, raag: Raag): Result<Unit[]> {
  if (token === '-' || token === 'S') return createSuccess([SUSTAIN]);
  if (token === ',') return createSuccess([REST]);
  if (/^\[.*\]$/.test(token)) return readSwaraWord(token.slice(1, -1), raag);
  if (/^\p{Lu}/u.test(token)) {
    const spelling = token.toLowerCase();
    return isValidBol(spelling)
      ? createSuccess([createBol(dictionary.get(spelling) ?? spelling)])
      : createFailure(`A bol has 2 to ${MAX_BOL_LENGTH} letters. Among bols, swaras go in [ ].`);
  }
  const readings = splitBolRun(token, dictionary).map((split) => split.map(createBol));
  if (readings.length > 1) return createFailure(describeAmbiguity(readings));
  return readings[0]
    ? createSuccess(readings[0])
    : createFailure(`“${token}” is not a known bol. A new bol starts with a Latin capital.`);
}

/** Reads the units of one matra: "DhaGe", "dhage", "धागे", "DhaS" or "[SR]Dha". */
export function readBolWord(word: string, dictionary: BolDictionary, raag: Raag): Result<Unit[]> {
  const isUpperCase = /^[A-Z,-]+$/.test(word) && /[AEIOU]/.test(word);
  const text = isUpperCase ? word.replace(/[^S]/g, (letter) => letter.toLowerCase()) : word;
  const units: Unit[] = [];
  const expandedUnits: Unit[] = [];
  for (const [token] of text.matchAll(TOKEN_PATTERN)) {
    const tokenUnits = readToken(token, dictionary, raag);
    if (!tokenUnits.ok) return tokenUnits;
    const isCapitalised = /^\p{Lu}/u.test(token);
    units.push(...tokenUnits.value);
    expandedUnits.push(
      ...tokenUnits.value.flatMap((unit) =>
        isCapitalised ? unit : (findCompoundStrokes(unit) ?? unit),
      ),
    );
  }

  // Without capitals, a compound beside other bols is one unit or four, whichever fits a division.
  const hasExpandedReading =
    units.length > 1 &&
    expandedUnits.length > units.length &&
    COMMON_DIVISIONS.has(expandedUnits.length);
  if (!hasExpandedReading) return createSuccess(units);
  return COMMON_DIVISIONS.has(units.length)
    ? createFailure(describeAmbiguity([units, expandedUnits]))
    : createSuccess(expandedUnits);
}
