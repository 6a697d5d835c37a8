// Conventions of bols: brackets, capitals that start a phrase, and compounds.
import { getItemAt } from '../../../utils/arrays';
import { formatBolInLatin } from '../../units';
import { quoteExcerpt } from '../failure';
import { findBol, splitBolRun, type BolDictionary, type BolPiece } from '../words/bolDictionary';
import { findPhraseAt } from '../words/bolPhrases';
import {
  describeBols,
  listBolReadings,
  lowerBolCase,
  OPEN_FORMS,
  readBolWord,
} from '../words/bolWord';
import { formatCellText } from '../words/cellText';
import { AS_WRITTEN, createRewrite } from './questions';
import { removeFullStop, type ConventionFinder } from './sample';

const CAPITALISED_RUN = /\p{Lu}\p{Ll}+/gu;
// Letters in which no capital marks each bol: lower case, Devanagari, all capitals or a long run.
const UNDELIMITED_BOLS = /(?:^|\P{L})\p{Ll}|[\u0900-\u0963]|\p{Lu}{2}|\p{Ll}{5}/u;

/** Brackets round one matra stand for the arc under it. */
const findPunctuation: ConventionFinder = ({ words }) =>
  words.some((word) => /[.)]$/.test(word))
    ? createRewrite({
        rewriteLine: removeFullStop,
        rewriteWord: (word) => word.replace(/^\(([^\d()]+)\)$/, '$1'),
      })
    : null;

/** For each capitalised run of `word` that is not one known bol, the known bols that it spells. */
function splitNewBols(word: string, dictionary: BolDictionary): (readonly BolPiece[])[] {
  return (word.match(CAPITALISED_RUN) ?? [])
    .map((run) => run.toLowerCase())
    .flatMap((run) => (findBol(run, dictionary) ? [] : splitBolRun(run, dictionary).slice(0, 1)));
}

/** Splitting "Dhage" or "DhirDhir" moves no stroke, unlike splitting "DhaTete". */
function isEverydayPhrase(word: string, dictionary: BolDictionary): boolean {
  const splits = splitNewBols(word, dictionary).map((pieces) =>
    pieces.flatMap(({ bols }) => bols.map(formatBolInLatin)),
  );
  return (
    splits.length === word.match(CAPITALISED_RUN)?.length &&
    splits.every(
      (bols) =>
        bols.length === splits[0]?.length && bols.some((_, index) => findPhraseAt(bols, index)),
    )
  );
}

/** "Dhage" is a new bol as written, but is usually Dha and Ge. */
const findCapitalisedPhrases: ConventionFinder = ({ words, dictionary, scale }) => {
  const isPhrase = (word: string) => splitNewBols(word, dictionary).length > 0;
  const phrases = words.filter(isPhrase);
  if (phrases.length === 0) return null;
  const rewriteWord = (word: string) =>
    isPhrase(word) && listBolReadings(lowerBolCase(word), dictionary, scale).ok
      ? lowerBolCase(word)
      : word;
  const example = phrases.find((word) => !isEverydayPhrase(word, dictionary));
  if (!example) return createRewrite({ rewriteWord });
  return {
    prompt: `How is ${quoteExcerpt(example)} played?`,
    readings: [
      { id: AS_WRITTEN, label: 'One bol to a capital' },
      { id: 'split', label: 'Split into known bols', isLenient: true, rewriteWord },
    ],
  };
};

const findCompounds: ConventionFinder = ({ words, dictionary, scale }) => {
  const listReadings = (word: string) => {
    const readings = listBolReadings(word, dictionary, scale);
    return readings.ok ? readings.value : [];
  };
  // Earlier conventions may lower a word's case, or split it at its punctuation.
  const candidates = words
    .filter((word) => UNDELIMITED_BOLS.test(word))
    .flatMap((word) =>
      word.includes('—') ? [word.replaceAll('—', '-'), word.replaceAll('—', '--')] : word,
    )
    .flatMap((word) => [word, ...word.split(/[,.()]/), ...word.split(/[-,.()]/)]);
  const example = [...new Set(candidates.flatMap((word) => [word, lowerBolCase(word)]))].find(
    (word) => listReadings(word).length > 1,
  );
  if (!example) return null;

  return {
    prompt: `How is the matra ${quoteExcerpt(example)} divided?`,
    readings: listReadings(example).map((units, index) => ({
      id: index === 0 ? AS_WRITTEN : 'eachStroke',
      label: `In ${units.length}: ${describeBols(units)}`,
      rewriteWord: (word) => {
        const readings = listReadings(word);
        return readings.length > 1 ? formatCellText(getItemAt(readings, index), 'bol') : word;
      },
    })),
  };
};

/** Kathak's "a thei" spells aa with one letter. */
const findShortAa: ConventionFinder = ({ words }) =>
  words.some((word) => /^thei/i.test(word))
    ? createRewrite({ rewriteWord: (word) => word.replace(/^a$/i, 'Aa') })
    : null;

/** कत is one stroke in a theka, and two between other pairs: "तिट कत गदि गन". */
const findClosedBols: ConventionFinder = ({ words, wordsByLine, dictionary, scale }) => {
  if (!words.some((word) => OPEN_FORMS.has(word))) return null;
  const pairs = new Set(
    words.filter((word) => {
      const units = readBolWord(word.replace(/[,.]$/, ''), dictionary, scale);
      return units.ok && units.value.length === 2;
    }),
  );
  const example = wordsByLine.flat().find((word, index, allWords) => {
    if (!OPEN_FORMS.has(word)) return false;
    const neighbours = [allWords[index - 1], allWords[index + 1]].flatMap((other) => other ?? []);
    // A Latin typist who writes "tita" would also write "kata".
    const dropsVowels = neighbours.some((other) => !/[aeiou,.-]$/.test(other));
    return dropsVowels && neighbours.every((other) => pairs.has(other));
  });
  if (!example) return null;
  const openWord = (word: string) => {
    const bols = OPEN_FORMS.get(word);
    return bols ? formatCellText(bols, 'bol') : word;
  };
  return {
    prompt: `How is ${quoteExcerpt(example)} played?`,
    readings: [
      { id: AS_WRITTEN, label: 'One stroke' },
      { id: 'twoStrokes', label: `Two: ${openWord(example)}`, rewriteWord: openWord },
    ],
  };
};

export const BOL_FINDERS = [
  findPunctuation,
  findShortAa,
  findCapitalisedPhrases,
  findCompounds,
  findClosedBols,
];
