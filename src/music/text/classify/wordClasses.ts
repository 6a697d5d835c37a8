// Tells notes from prose by letters alone, so that a note with a wrong mark still counts as a note.
import { removeDiacritics } from '../../../utils/strings';
import { isKnownBolRun, type BolDictionary } from '../words/bolDictionary';
import type { NotationKind } from '../words/cellText';
import { NAME_SOURCE } from '../words/swaraWord';
import { MAX_WORD_LENGTH } from './tokens';
import { isVocabulary } from './vocabulary';

/** "term" is a word of headings, such as "kaida". "either" is both a swara and a bol. */
type WordClass = NotationKind | 'either' | 'term' | 'prose' | 'neutral';

export type WordCounts = Readonly<Record<WordClass, number>>;
export type WordCounter = (text: string) => WordCounts;

const SAMPLE_WORD_COUNT = 32;
const WORD_SEPARATOR = /[\s|/]+|[x×*]\d+/i;
const SWARA_MARK = /['_#]|\.\p{L}|\([kt]\)/u;
const SWARA_LETTERS = new RegExp(`^${NAME_SOURCE}+$`, 'i');
const DEVANAGARI_SWARA_MARKS = /\u0902|\u093c|\u0951|\u0952/g;
const HOLD_LETTERS = /S(?!\p{Ll})|(?<![a-zA-Z])s+(?![a-z])/gu;
const NON_LETTERS = /\([kt]\)|[^\p{L}\p{M}]/giu;
const OUTER_PUNCTUATION = /^\(|[,.:)-]{1,3}$/g;
const LETTER_RUN = /\p{Lu}?\p{Ll}+|\p{Lu}{2,}(?!\p{Ll})|[\u0900-\u0963]+/gu;

/** The syllables that notes are made of, known or not. */
const NOTE_SYLLABLES = {
  swara: /(?:[srgmpn]|dh?)[aeiy]*h?/gi,
  bol: /[dtkgn][dtkgnrlmh]*[aeiu]*[rlm]?[aeiu]*/gi,
};

/** The fraction of the letter runs in `word` that are known bols. */
function measureBolShare(word: string, dictionary: BolDictionary): number {
  const runs = word.replace(HOLD_LETTERS, '-').match(LETTER_RUN) ?? [];
  const knownCount = runs.filter((run) => isKnownBolRun(run.toLowerCase(), dictionary)).length;
  if (knownCount < runs.length && isKnownBolRun(word.toLowerCase(), dictionary)) return 1;
  return knownCount / Math.max(1, runs.length);
}

function classifyWord(word: string, dictionary: BolDictionary): WordClass {
  const letters = removeDiacritics(word).replace(NON_LETTERS, '');
  if (letters === '' || /^s+$/i.test(letters)) return 'neutral';
  const isSwaras = SWARA_LETTERS.test(letters.replace(DEVANAGARI_SWARA_MARKS, ''));
  const hasVowel = /[aeiou]|[^a-z]/i.test(letters);
  if (isSwaras && (!hasVowel || SWARA_MARK.test(word))) {
    return word.includes('[') ? 'either' : 'swara';
  }
  if (isVocabulary(word.replace(OUTER_PUNCTUATION, ''))) return 'term';
  const bolShare = measureBolShare(word, dictionary);
  if (isSwaras) return bolShare === 1 ? 'either' : 'swara';
  if (bolShare >= 1 / 2) return 'bol';
  return hasVowel ? 'prose' : 'neutral';
}

/** Counts the classes of a line's first words, caching each distinct word. */
export function createWordCounter(dictionary: BolDictionary): WordCounter {
  const classesByWord = new Map<string, WordClass>();
  return (text) => {
    const counts = { swara: 0, bol: 0, either: 0, term: 0, prose: 0, neutral: 0 };
    for (const word of text.split(WORD_SEPARATOR, SAMPLE_WORD_COUNT)) {
      const wordClass =
        classesByWord.get(word) ?? classifyWord(word.slice(0, MAX_WORD_LENGTH), dictionary);
      classesByWord.set(word, wordClass);
      counts[wordClass]++;
    }
    return counts;
  };
}

export function countNoteWords({ swara, bol, either }: WordCounts): number {
  return swara + bol + either;
}

export function countProseWords({ term, prose }: WordCounts): number {
  return term + prose;
}

export function isAllNotes(counts: WordCounts): boolean {
  return countProseWords(counts) === 0 && countNoteWords(counts) > 0;
}

/** With as many other words as notes, a short line has a typing error and a longer one is prose. */
export function isSentence(counts: WordCounts): boolean {
  const excess = countProseWords(counts) - countNoteWords(counts);
  return excess > 0 || (excess === 0 && counts.term > 0 && countProseWords(counts) > 2);
}

/** Whether `text` may be misspelled notes of `kind`. */
export function hasOnlyNoteSyllables(text: string, kind: NotationKind): boolean {
  return !/\p{L}/u.test(text.replace(NOTE_SYLLABLES[kind], ''));
}
