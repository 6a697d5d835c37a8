// Finds the notes in a line that also has words: "now sing G m P D" or "G m P D (slowly)".
import type { NotationKind } from '../words/cellText';
import { VARIANT_WORD } from './tokens';
import {
  countNoteWords,
  countProseWords,
  hasOnlyNoteSyllables,
  isSentence,
  type WordCounter,
} from './wordClasses';

const MIN_NOTE_COUNT = 3;
const MIN_REMARK_LENGTH = 4;

// A line with more words is a paragraph that quotes notes.
const MAX_REMARK_WORD_COUNT = 12;

// "Ni(low)", "Sa (high)" and "in dugun" change the notes, so they cannot just be left out.
const MODIFIER =
  /\p{L}\(|\b(?:high|low|upper|taar|mandra|dugun|tigun|chaugun)|^(?:तार|मंद्र|मन्द्र)$/iu;

// The end of "Line 2 -". Among bols, the number may be a count.
const REMARK_ENDING = { swara: /^(?:\d+ )?(?:[-—] )?/, bol: /^[-—] / };

/** Whether `run` has too many notes to be words that happen to spell them. */
export function isPhrase(run: string): boolean {
  const wordCount = run.split(/[ ,-]/).filter((word) => /\p{L}/u.test(word)).length;
  const capitalCount = run.match(/[A-Z]/g)?.length ?? 0;
  return Math.max(wordCount, capitalCount) >= MIN_NOTE_COUNT;
}

/** The notes of `text` without its remarks. Null if it has no remark, or if one may be a misspelled note. */
export function findNotesAmongWords(
  text: string,
  kind: NotationKind,
  countWords: WordCounter,
): string | null {
  const remarks: string[] = [];
  const runs: string[][] = [[]];
  for (const word of text.trim().split(/\s+/)) {
    if (countProseWords(countWords(word)) > 0) {
      remarks.push(word);
      runs.push([]);
    } else runs.at(-1)?.push(word);
    if (remarks.length > MAX_REMARK_WORD_COUNT) return null;
  }
  const isPlainlyWord = (word: string) =>
    countWords(word).term > 0 ||
    (word.length >= MIN_REMARK_LENGTH && !hasOnlyNoteSyllables(word, kind));
  const noteRuns = runs
    .map((run, index) =>
      index === 0 ? run.join(' ') : run.join(' ').replace(REMARK_ENDING[kind], ''),
    )
    .filter((run) => countNoteWords(countWords(run)) > 0);
  const phrases = noteRuns.filter(isPhrase);
  if (phrases.length === 0 || !remarks.some(isPlainlyWord)) return null;
  // In a sentence, a lone "ka" or "sa" is a word.
  if (isSentence(countWords(text))) return phrases.join(' ');

  const hasModifier = remarks.some((word) => MODIFIER.test(word) || VARIANT_WORD.test(word));
  const mayHaveTypo = phrases.length < noteRuns.length && !remarks.every(isPlainlyWord);
  return hasModifier || mayHaveTypo ? null : noteRuns.join(' ');
}
