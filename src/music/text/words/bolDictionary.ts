// The spellings that are read as bols, and how a run of letters splits into them.
import { memoizeByIdentity } from '../../../utils/memoize';
import { removeDiacritics } from '../../../utils/strings';
import {
  BOL_VARIANTS,
  BOLS_BY_DEVANAGARI,
  BUNDLED_BOLS,
  isValidBol,
  MAX_BOL_LENGTH,
} from '../../units';

/** Maps each accepted spelling to its bol. */
export type BolDictionary = ReadonlyMap<string, string>;

/** A stretch of typed letters with the bols it stands for. */
export interface BolPiece {
  readonly spelling: string;
  readonly bols: readonly string[];
}

interface Split {
  readonly cost: number;
  readonly piece: BolPiece;
  /** The split of the letters before `piece`. */
  readonly previous: Split | null;
}

/** Everyday bols that have no key. They are stored as typed. */
const UNBUNDLED_BOLS = new Set(
  `kda kdan kran ghen ghin gran dhan tan ran tram dhu thu de dhum
  क्ड़ क्ड क्ड़ा क्डा क्ड़ां क्ड़ान क्रा क्रान घ घें घिं ड़ा डा टा टि टी थुं थूं थु थे दे धु त्राम ई`.split(/\s+/),
);

/** Two strokes whose last vowel is not typed. */
const CLIPPED_PAIRS: ReadonlyMap<string, readonly string[]> = new Map(
  Object.entries({
    dher: ['dhe', 'ra'],
    dhir: ['dhĭ', 'ra'],
    dhit: ['dhĭ', 'ṭa'],
    gan: ['ga', 'nă'],
    ghid: ['ghi', 'ṛa'],
    gid: ['gi', 'ṛa'],
    gin: ['gi', 'nă'],
    kid: ['ki', 'ṛa'],
    kin: ['ki', 'nă'],
    kit: ['ki', 'ṭa'],
    nag: ['nă', 'ga'],
    nak: ['nă', 'ka'],
    tak: ['tă', 'ka'],
    tuk: ['tă', 'ka'],
    tik: ['ti', 'ka'],
    tir: ['ti', 'ra'],
    tit: ['ti', 'ṭa'],
    trak: ['tra', 'ka'],
  }),
);

// A bol, and a next letter that claims its last consonant: गदिगन has no दिग in it.
const FALSE_BOUNDARIES = new Set(['दिग न', 'तिग न', 'तत क']);

// A consonant cluster or a vowel, with its signs.
const DEVANAGARI_SYLLABLE = /^(?:[क-ह]\u093c?\u094d)*[अ-ह]\p{M}*/u;
const VIRAMA = '\u094d';

// Higher than any number of known bols in a matra, so a new bol is the last resort.
const NEW_BOL_COST = 100;
const TIE_BREAK_COST = 1 / 16;

/** Stored values and their Devanagari only, which is all that an export contains. */
export const EXACT_DICTIONARY: BolDictionary = new Map([
  ...BOLS_BY_DEVANAGARI,
  ...[...BUNDLED_BOLS.keys()].map((bol) => [bol, bol] as const),
]);

export const buildBolDictionary = memoizeByIdentity(
  (customBols: readonly string[]): BolDictionary =>
    new Map([
      ...BOL_VARIANTS,
      ...EXACT_DICTIONARY,
      ...[...UNBUNDLED_BOLS, ...customBols].map((bol) => [bol, bol] as const),
    ]),
);

function getPlainSpelling(spelling: string): string {
  return /[À-ž\u1e00-\u1eff]/.test(spelling) ? removeDiacritics(spelling) : spelling;
}

/** `spelling` is lower-case. Diacritics that select no stored bol are ignored, as in "dhā". */
export function findBol(spelling: string, dictionary: BolDictionary): string | undefined {
  return dictionary.get(spelling) ?? dictionary.get(getPlainSpelling(spelling));
}

/** Every beginning of a spelling, without diacritics, so that a search can stop early. */
const listPrefixes = memoizeByIdentity((dictionary: BolDictionary) => {
  const prefixes = new Set<string>();
  for (const spelling of [...dictionary.keys(), ...CLIPPED_PAIRS.keys()].map(getPlainSpelling)) {
    for (let end = 1; end <= spelling.length; end++) prefixes.add(spelling.slice(0, end));
  }
  return prefixes;
});

/** `isSyllable` allows a Devanagari syllable that is in no dictionary. */
function findPiece(
  spelling: string,
  nextLetter: string | undefined,
  isSyllable: boolean,
  dictionary: BolDictionary,
) {
  if (FALSE_BOUNDARIES.has(`${spelling} ${nextLetter}`)) return null;
  const bol = findBol(spelling, dictionary);
  const bols = bol ? [bol] : CLIPPED_PAIRS.get(spelling);
  const endsInsideCluster = nextLetter !== undefined && spelling.endsWith(VIRAMA);
  const isLessLikely = endsInsideCluster || UNBUNDLED_BOLS.has(spelling) || spelling === 'तत';
  if (bols) return { spelling, bols, cost: bols.length + (isLessLikely ? TIE_BREAK_COST : 0) };
  return isSyllable && !endsInsideCluster && isValidBol(spelling)
    ? { spelling, bols: [spelling], cost: NEW_BOL_COST }
    : null;
}

function listPieces(split: Split | null): BolPiece[] {
  return split ? [...listPieces(split.previous), split.piece] : [];
}

/** Splits `run` into the fewest bols. Returns no split, one, or two if it is ambiguous. */
export function splitBolRun(run: string, dictionary: BolDictionary): BolPiece[][] {
  const prefixes = listPrefixes(dictionary);
  const plainRun = getPlainSpelling(run);
  const bestSplitsByEnd: (Split | null)[][] = [[null]];
  for (let start = 0; start < run.length; start++) {
    const previousSplits = bestSplitsByEnd[start];
    if (!previousSplits) continue;
    const syllableEnd =
      start + (DEVANAGARI_SYLLABLE.exec(run.slice(start, start + MAX_BOL_LENGTH))?.[0].length ?? 0);
    for (let end = start + 1; end <= run.length; end++) {
      if (end > syllableEnd && !prefixes.has(plainRun.slice(start, end))) break;
      const piece = findPiece(run.slice(start, end), run[end], end === syllableEnd, dictionary);
      if (!piece) continue;
      for (const previous of previousSplits) {
        const split = { previous, piece, cost: (previous?.cost ?? 0) + piece.cost };
        const bestSplits = bestSplitsByEnd[end] ?? [];
        const bestCost = bestSplits[0]?.cost ?? Infinity;
        if (split.cost < bestCost) bestSplitsByEnd[end] = [split];
        else if (split.cost === bestCost && bestSplits.length === 1) bestSplits.push(split);
      }
    }
  }
  return (bestSplitsByEnd[run.length] ?? []).map(listPieces);
}

/** Whether the lower-case or Devanagari `run` consists of known bols. */
export function isKnownBolRun(run: string, dictionary: BolDictionary): boolean {
  if (dictionary.has(run)) return true;
  const [pieces] = splitBolRun(run, dictionary);
  return pieces?.every(({ bols }) => bols.every((bol) => dictionary.has(bol))) ?? false;
}
