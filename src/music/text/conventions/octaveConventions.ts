// Conventions that decide a swara's octave: dots, leading apostrophes, capitals and improvised marks.
import { getPitch, TAAR_SA_PITCH } from '../../units';
import { quoteExcerpt } from '../failure';
import { readSwaraWord, type Scale } from '../words/swaraWord';
import { AS_WRITTEN, createRewrite, type Reading } from './questions';
import { isMa, NOTE_PATTERN, removeFullStop, type ConventionFinder, type Sample } from './sample';

const NOTE_BEFORE_DOT = new RegExp(`${NOTE_PATTERN.source}\\.`, 'gi');
const NOTE_AFTER_APOSTROPHE = new RegExp(`'${NOTE_PATTERN.source}`, 'gi');
const NOTE_BEFORE_SYMBOL = new RegExp(`${NOTE_PATTERN.source}[*^"]`, 'gi');
const DOT_INSIDE_WORD = /[\p{L}\p{M}_#]\.\p{L}/u;
const DOT_ENDING_NOTE = /[\p{L}\p{M}_#)]\.(?![\p{L}.])/u;
const DOT_STARTING_NOTE = /(?:^|[-,({[>'])\.\p{L}/u;

/** The pitches of `words` as written, without the words that cannot be read. */
function listPitches(words: readonly string[], scale: Scale): number[] {
  return words.flatMap((word) => {
    const readable = word
      .replace(/\.(?!\p{L})/gu, '')
      .replace(/[sp](?!a)/g, (letter) => letter.toUpperCase());
    const units = readSwaraWord(readable, scale);
    return units.ok
      ? units.value.flatMap((unit) => (unit.kind === 'swara' ? getPitch(unit) : []))
      : [];
  });
}

/** A line's last dot is a full stop unless another octave would bring its note nearer the one before. */
function listWordsWithoutFullStops({ wordsByLine, scale }: Sample): string[] {
  return wordsByLine.flatMap((words) => {
    const lastWord = words.at(-1);
    if (!lastWord?.endsWith('.')) return words;
    const [previous, last] = listPitches(words.slice(-8), scale).slice(-2);
    const isFullStop =
      previous !== undefined && last !== undefined && Math.abs(last - previous) < TAAR_SA_PITCH / 2;
    return isFullStop ? [...words.slice(0, -1), lastWord.slice(0, -1)] : words;
  });
}

const findDots: ConventionFinder = (sample) => {
  const hasLeadingDot = sample.words.some((word) => DOT_STARTING_NOTE.test(word));
  const inside = hasLeadingDot
    ? undefined
    : sample.words.find((word) => DOT_INSIDE_WORD.test(word));
  if (!inside && !sample.words.some((word) => /\.(?!\p{L})/u.test(word))) return null;
  const example =
    inside ?? listWordsWithoutFullStops(sample).find((word) => DOT_ENDING_NOTE.test(word));
  if (!example) return createRewrite({ rewriteLine: removeFullStop });

  const removeStops = (word: string) => word.replace(/(^|[^.])\.(?![\p{L}.])/gu, '$1');
  // Where dots also lead their notes, only those that lead none are in question.
  const replaceDots = (replacement: string) => (word: string) =>
    removeStops(
      hasLeadingDot && !DOT_ENDING_NOTE.test(word)
        ? word
        : word.replace(NOTE_BEFORE_DOT, replacement),
    );
  const plain: Reading = inside
    ? { id: AS_WRITTEN, label: 'Mandra of the next note', rewriteLine: removeFullStop }
    : { id: 'fullStop', label: 'A full stop', rewriteWord: removeStops };
  return {
    prompt: `What is the dot in ${quoteExcerpt(example)}?`,
    readings: [
      plain,
      {
        id: 'mandra',
        label: inside ? 'Mandra of this note' : 'Mandra',
        rewriteWord: replaceDots('.$1$2'),
      },
      {
        id: 'taar',
        label: 'Taar',
        isLenient: sample.words.some((word) => DOT_ENDING_NOTE.test(word)),
        rewriteWord: replaceDots("$1$2'"),
      },
    ],
  };
};

const findLeadingApostrophes: ConventionFinder = ({ words, wordsByLine, scale }) => {
  const isMarked = (word: string) => /^'\p{L}/u.test(word);
  if (!words.some(isMarked)) return null;
  const example = wordsByLine
    .flat()
    .filter((word) => /\p{L}/u.test(word))
    .find((word, index, noteWords) => {
      if (!isMarked(word)) return false;
      const previous = listPitches([noteWords[index - 1] ?? ''], scale).at(-1);
      const [pitch = 0, next] = listPitches(noteWords.slice(index, index + 2), scale);
      return [previous, next].some(
        (other) => other !== undefined && other - pitch >= TAAR_SA_PITCH,
      );
    });
  if (!example) return null;
  return {
    prompt: `What is the apostrophe in ${quoteExcerpt(example)}?`,
    readings: [
      { id: AS_WRITTEN, label: 'Mandra' },
      {
        id: 'taar',
        label: 'Taar',
        rewriteWord: (word) => word.replace(NOTE_AFTER_APOSTROPHE, "$1$2'"),
      },
    ],
  };
};

/** Some lessons have no octave marks, and write taar Sa as SA. */
const findCapitalSa: ConventionFinder = ({ notes }) => {
  const names = notes.map(({ name }) => name);
  if (!names.includes('SA') || !names.some((name) => /^[Ss]a$/.test(name))) return null;
  const markTaar = (note: string, name: string, marks: string) =>
    /^[A-Z]{2,}$/.test(name) && !marks.includes("'") ? `${note}'` : note;
  return {
    prompt: 'What do the capitals in “SA” mean?',
    readings: [
      { id: AS_WRITTEN, label: 'The same as Sa' },
      { id: 'taar', label: 'Taar', rewriteWord: (word) => word.replace(NOTE_PATTERN, markTaar) },
    ],
  };
};

function convertApostrophesToMandra(word: string): string {
  return word.replace(NOTE_PATTERN, (note) =>
    note.includes("'") ? `.${note.replace("'", '')}` : note,
  );
}

/** "S*", "S^" or a double quote. One symbol is asked about, and any other is refused. */
const findImprovisedMarks: ConventionFinder = ({ words }) => {
  const [example] = words.join(' ').match(NOTE_BEFORE_SYMBOL) ?? [];
  if (!example) return null;
  const rewriteMarked = (rewrite: (note: string) => string) => (word: string) =>
    word.replace(NOTE_BEFORE_SYMBOL, (marked) =>
      marked.at(-1) === example.at(-1) ? rewrite(marked.slice(0, -1)) : marked,
    );
  const rewriteAsTaar = rewriteMarked((note) => `${note}'`);
  return {
    prompt: `What is the mark in ${quoteExcerpt(example)}?`,
    readings: [
      { id: 'taar', label: 'Taar', rewriteWord: rewriteAsTaar },
      {
        id: 'taarBesideMandra',
        label: 'Taar, and ’ is mandra',
        rewriteWord: (word) => rewriteAsTaar(convertApostrophesToMandra(word)),
      },
      { id: 'mandra', label: 'Mandra', rewriteWord: rewriteMarked((note) => `.${note}`) },
      {
        id: 'variant',
        label: 'Komal or tivra',
        needsConfirmation: true,
        rewriteWord: rewriteMarked((note) => note + (isMa(note) ? '#' : '_')),
      },
    ],
  };
};

export const OCTAVE_FINDERS = [
  findLeadingApostrophes,
  findDots,
  findCapitalSa,
  findImprovisedMarks,
];
