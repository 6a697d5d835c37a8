import { getItemAt } from '../../../utils/arrays';
import {
  createFailure,
  createSuccess,
  mapResult,
  type Failure,
  type Result,
} from '../../../utils/result';
import { capitalizeWord, containsDevanagari } from '../../../utils/strings';
import {
  createBol,
  findCompoundStrokes,
  formatBolInLatin,
  isValidBol,
  MAX_BOL_LENGTH,
  REST,
  SUSTAIN,
  type Unit,
} from '../../units';
import { EXACT_DICTIONARY, findBol, splitBolRun, type BolDictionary } from './bolDictionary';
import { spellPhrases } from './bolPhrases';
import { readSwaraWord, type Scale } from './swaraWord';

interface TypedUnit {
  readonly unit: Unit;
  /** In lower case. */
  readonly spelling: string;
  /** How the unit was delimited: by itself, inside a run of letters, or as half of "tak". */
  readonly origin: 'explicit' | 'run' | 'clipped';
}

// Bracketed swaras, a bol in braces, a capitalised bol, a lower-case or Devanagari run, or one character.
const TOKEN_PATTERN = /\[[^\]]*\]|\{[^}]*\}|\p{Lu}\p{Ll}*|\p{Ll}+|[\u0900-\u0963]+|[^]/gu;

/** Keeps two bols of one matra apart where their letters would read as one. */
export const UNIT_SEPARATOR = '·';

// Fives and sevens are rare, so they do not make a compound beside other bols ambiguous.
const COMMON_DIVISIONS = new Set([1, 2, 3, 4, 6, 8]);
const BINARY_DIVISIONS = new Set([1, 2, 4, 8]);

/** Spellings that are one closed bol or two open ones. */
export const OPEN_FORMS = new Map(
  [
    { spellings: ['कत', 'kat'], bols: ['ka', 'tă'] },
    { spellings: ['धिन', 'dhin'], bols: ['dhĭ', 'nă'] },
    { spellings: ['तिन', 'tin'], bols: ['ti', 'nă'] },
    { spellings: ['तेट'], bols: ['te', 'ṭa'] },
  ].flatMap(({ spellings, bols }) => spellings.map((spelling) => [spelling, bols.map(createBol)])),
);

/** The units in everyday Latin spelling, for messages. */
export function describeBols(units: readonly Unit[]): string {
  return units.map(({ value }) => capitalizeWord(formatBolInLatin(value))).join('');
}

function createAmbiguityFailure(readings: readonly (readonly Unit[])[]): Failure {
  return createFailure(
    `It could be ${readings.map(describeBols).join(' or ')}. Start each bol with a capital.`,
  );
}

function listUnits(typedUnits: readonly TypedUnit[]): Unit[] {
  return typedUnits.map(({ unit }) => unit);
}

function readRun(run: string, dictionary: BolDictionary): Result<TypedUnit[]> {
  const readings = splitBolRun(run, dictionary).map((pieces) =>
    pieces.flatMap(({ spelling, bols }) =>
      bols.map((bol): TypedUnit => ({
        unit: createBol(bol),
        spelling,
        origin: bols.length > 1 ? 'clipped' : 'run',
      })),
    ),
  );
  if (readings.length > 1) return createAmbiguityFailure(readings.map(listUnits));
  if (readings[0]) return createSuccess(readings[0]);
  const advice = /\p{L}/u.test(run) ? ' A new bol starts with a capital.' : '';
  return createFailure(`“${run}” is not a known bol.${advice}`);
}

function readToken(token: string, dictionary: BolDictionary, scale: Scale): Result<TypedUnit[]> {
  const spelling = token.replace(/^\{([\u0900-\u0963]+)\}$/, '$1').toLowerCase();
  const markExplicit = (unit: Unit): TypedUnit => ({ unit, spelling, origin: 'explicit' });
  if (token === UNIT_SEPARATOR) return createSuccess([]);
  if (token === '-' || spelling === 's') return createSuccess([markExplicit(SUSTAIN)]);
  if (token === ',') return createSuccess([markExplicit(REST)]);
  if (/^\[.*\]$/.test(token)) {
    return mapResult(readSwaraWord(token.slice(1, -1), scale), (units) => units.map(markExplicit));
  }
  if (spelling === token) return readRun(token, dictionary);
  const bol = findBol(spelling, dictionary) ?? spelling;
  return isValidBol(bol)
    ? createSuccess([markExplicit(createBol(bol))])
    : createFailure(`A bol has 2 to ${MAX_BOL_LENGTH} letters. Among bols, swaras go in [ ].`);
}

function readTokens(word: string, dictionary: BolDictionary, scale: Scale): Result<TypedUnit[]> {
  const typedUnits: TypedUnit[] = [];
  for (const token of word.match(TOKEN_PATTERN) ?? []) {
    const tokenUnits = readToken(token, dictionary, scale);
    if (!tokenUnits.ok) return tokenUnits;
    typedUnits.push(...tokenUnits.value);
  }
  const phraseBols = spellPhrases(typedUnits.map(({ spelling }) => spelling));
  return createSuccess(
    typedUnits.map((typed, index) => {
      const bol = phraseBols[index];
      return bol ? { ...typed, unit: createBol(bol) } : typed;
    }),
  );
}

/** Without capitals, tirakita beside other bols is one unit or four, and कत is one or two. */
function listDivisions(typedUnits: readonly TypedUnit[]): Result<Unit[][]> {
  const units = listUnits(typedUnits);
  if (units.length === 1) return createSuccess([units]);
  const expandUnits = (findParts: (typed: TypedUnit) => readonly Unit[] | undefined) =>
    typedUnits.flatMap((typed) => (typed.origin === 'run' && findParts(typed)) || typed.unit);
  const strokes = expandUnits(({ unit }) => findCompoundStrokes(unit));
  const hasClippedPair = typedUnits.some(({ origin }) => origin === 'clipped');
  const opened = expandUnits(({ unit, spelling }) =>
    hasClippedPair || containsDevanagari(spelling)
      ? (OPEN_FORMS.get(spelling) ?? findCompoundStrokes(unit))
      : undefined,
  );

  if (hasClippedPair) {
    const even = BINARY_DIVISIONS.has(opened.length) ? opened : strokes;
    return even.length === 5 || even.length === 7
      ? createAmbiguityFailure([even, [getItemAt(even, 0), SUSTAIN, ...even.slice(1)]])
      : createSuccess([even]);
  }
  const prefersOpened = BINARY_DIVISIONS.has(opened.length)
    ? !BINARY_DIVISIONS.has(units.length)
    : COMMON_DIVISIONS.has(opened.length) && !COMMON_DIVISIONS.has(units.length);
  const expanded = prefersOpened ? opened : strokes;
  if (expanded.length === units.length || !COMMON_DIVISIONS.has(expanded.length)) {
    return createSuccess([units]);
  }
  return createSuccess(COMMON_DIVISIONS.has(units.length) ? [units, expanded] : [expanded]);
}

/** Keeps bracketed swaras and the S of a hold. */
export function lowerBolCase(word: string): string {
  return word.replace(
    /\[[^\]]*\]|S(?!\p{Ll})|(\p{Lu})/gu,
    (match, capital?: string) => capital?.toLowerCase() ?? match,
  );
}

/** The one or two ways to divide a matra of bols. The first has the fewer units. */
export function listBolReadings(
  word: string,
  dictionary: BolDictionary,
  scale: Scale,
): Result<Unit[][]> {
  const asTyped = readTokens(word, dictionary, scale);
  if (asTyped.ok) return listDivisions(asTyped.value);
  const inLowerCase = readTokens(lowerBolCase(word), dictionary, scale);
  return inLowerCase.ok ? listDivisions(inLowerCase.value) : asTyped;
}

/** Reads the units of one matra: "DhaGe", "dhage", "धागे", "DhaS", "12" or "[SR]Dha". */
export function readBolWord(word: string, dictionary: BolDictionary, scale: Scale): Result<Unit[]> {
  const readings = listBolReadings(word, dictionary, scale);
  if (!readings.ok) return readings;
  return readings.value.length > 1
    ? createAmbiguityFailure(readings.value)
    : createSuccess(getItemAt(readings.value, 0));
}

/** Reads a word of an export, where no spelling is a variant and a compound is always one unit. */
export function readExactBolWord(word: string, scale: Scale): Result<Unit[]> {
  return mapResult(readTokens(word, EXACT_DICTIONARY, scale), listUnits);
}
