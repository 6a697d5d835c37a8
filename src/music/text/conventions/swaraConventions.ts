// Conventions that decide which swara a name is, or whether it is one.
import { containsDevanagari } from '../../../utils/strings';
import { SWARA_INFO, type Swara } from '../../units';
import type { MusicLine } from '../classify/lines';
import { listWords } from '../classify/tokens';
import { quoteExcerpt } from '../failure';
import { listVariants, readSwaraWord, SHUDDHA_MARK, type Scale } from '../words/swaraWord';
import { AS_WRITTEN, createRewrite } from './questions';
import { isMa, mapWords, NOTE_PATTERN, type ConventionFinder } from './sample';

const BRACKETS_BEFORE_NOTE = /\(((?![kt]\))(?:[^()]|\([kt]\))+)\)(?=\.?\p{L})/giu;

const UNDERSCORED_NOTE = /(?<=^|\()_([^_]+)_/;
const SMALL_SYLLABLE = /^(?:re|ga|ma|dha|ni)$/;

function isLetter(name: string): boolean {
  return /^[a-z]$/i.test(name);
}

/** Sa and Pa have no komal form, so their small letters have one meaning. */
function capitalizeFixedSwara(name: string): string {
  return name === 's' || name === 'p' ? name.toUpperCase() : name;
}

function findSwara(note: string, scale: Scale): Swara | undefined {
  const units = readSwaraWord(note, scale);
  const unit = units.ok ? units.value[0] : undefined;
  return unit?.kind === 'swara' ? unit.value : undefined;
}

function rewriteNotes(rewrite: (name: string, marks: string) => string) {
  return (word: string) =>
    word.replace(NOTE_PATTERN, (_, name: string, marks: string) => rewrite(name, marks));
}

function hasVariantMark(marks: string): boolean {
  return listVariants(marks).length > 0;
}

/** A Latin S stands in for the avagraha, ऽ. */
const findHoldLetters: ConventionFinder = ({ notes }) => {
  const letters = notes.filter(({ name }) => isLetter(name));
  if (!letters.some(({ name }) => /s/i.test(name)) || letters.length === notes.length) return null;
  const replaceHolds = rewriteNotes((name, marks) =>
    /^s$/i.test(name + marks) ? '-' : name + marks,
  );
  const hasOnlyS = letters.every(({ name, marks }) => /^s$/i.test(name + marks));
  if (notes.some(({ name }) => containsDevanagari(name))) {
    const isDevanagariLine = ({ tokens }: MusicLine) =>
      listWords(tokens).some(({ text }) => containsDevanagari(text));
    return createRewrite({
      rewriteLine: (line) =>
        hasOnlyS || isDevanagariLine(line) ? mapWords(line, replaceHolds) : line,
    });
  }
  if (!hasOnlyS) return null;
  return {
    prompt: 'What is the “S” among the syllables?',
    readings: [
      { id: AS_WRITTEN, label: 'Sa' },
      { id: 'hold', label: 'A hold', isLenient: true, rewriteWord: replaceHolds },
    ],
  };
};

const findBrackets: ConventionFinder = ({ words }) => {
  const example = words.find((word) => word.includes('(') && word.match(BRACKETS_BEFORE_NOTE));
  if (!example) return null;
  return {
    prompt: `What are the brackets in ${quoteExcerpt(example)}?`,
    readings: [
      { id: AS_WRITTEN, label: 'Khatka' },
      {
        id: 'kan',
        label: 'Kan',
        rewriteWord: (word) => word.replace(BRACKETS_BEFORE_NOTE, '{$1}'),
      },
    ],
  };
};

const findSingleCase: ConventionFinder = ({ notes, scale }) => {
  const letters = notes.filter(({ name }) => isLetter(name));
  const capitalCount = letters.filter(({ name }) => /[A-Z]/.test(name)).length;
  if (letters.length === 0 || (capitalCount > 0 && capitalCount < letters.length)) return null;

  const asWritten = rewriteNotes((name, marks) => capitalizeFixedSwara(name) + marks);
  const findLetterSwara = (name: string) =>
    isLetter(name) ? findSwara(capitalizeFixedSwara(name), scale) : undefined;
  const example = letters.find(({ name, marks }) => {
    const swara = findLetterSwara(name);
    return swara && !hasVariantMark(marks) && !scale.swaras.has(swara);
  });
  if (!example) return createRewrite({ rewriteWord: asWritten });
  const asSyllables = rewriteNotes((name, marks) => {
    const swara = findLetterSwara(name);
    return (swara ? SWARA_INFO[swara].syllable : name) + marks;
  });
  return {
    prompt: `Every letter is ${capitalCount > 0 ? 'a capital' : 'small'}, and “${example.name}” is outside the raag. Which notes are meant?`,
    readings: [
      { id: AS_WRITTEN, label: 'As written', rewriteWord: asWritten },
      { id: 'raagForms', label: 'The raag’s forms', rewriteWord: asSyllables },
    ],
  };
};

/** The cleaning stage removes all other italics. Among bols, as in "_Dha_", komal does not parse. */
export const findUnderscoredNotes: ConventionFinder = ({ words }) => {
  const example = words.find((word) => UNDERSCORED_NOTE.test(word));
  if (!example) return null;
  const replaceWith = (replacement: string) => (word: string) =>
    word.replace(UNDERSCORED_NOTE, replacement);
  return {
    prompt: `What are the underscores in ${quoteExcerpt(example)}?`,
    readings: [
      { id: 'komal', label: 'Komal', rewriteWord: replaceWith('$1_') },
      { id: AS_WRITTEN, label: 'Italics', isLenient: true, rewriteWord: replaceWith('$1') },
    ],
  };
};

/** Runs before the other conventions, which write apostrophes of their own. */
export const findTivraApostrophes: ConventionFinder = ({ notes, wordsByLine }) => {
  const example = notes.find(({ name, marks }) => isMa(name) && marks.includes("'"));
  if (!example) return null;
  // A Ma beside another taar swara is taar too.
  const sequence = wordsByLine.flat().join(' ').match(NOTE_PATTERN) ?? [];
  const isOtherTaar = (note = '') => !isMa(note) && note.includes("'");
  const hasTaarMa = sequence.some(
    (note, index) =>
      isMa(note) &&
      /^[^']*'[^']*$/.test(note) &&
      (isOtherTaar(sequence[index - 1]) || isOtherTaar(sequence[index + 1])),
  );
  if (hasTaarMa) return null;
  const markTivra = (marks: string) =>
    marks.includes("'") ? `Ma${marks.replace("'", '#')}` : `Ma${marks}${SHUDDHA_MARK}`;
  return {
    prompt: `What is the apostrophe in ${quoteExcerpt(example.name + example.marks)}?`,
    readings: [
      { id: AS_WRITTEN, label: 'Taar' },
      {
        id: 'tivra',
        label: 'Tivra',
        isLenient: true,
        rewriteWord: rewriteNotes((name, marks) =>
          isMa(name) && !hasVariantMark(marks) ? markTivra(marks) : name + marks,
        ),
      },
    ],
  };
};

/** A text that marks a swara komal or tivra in one place may mean shuddha where it does not. */
const findUnmarkedSyllables: ConventionFinder = ({ notes, scale }) => {
  const marked = notes.filter(({ marks }) => hasVariantMark(marks));
  const markedSwaras = new Set(
    marked.flatMap(({ name, marks }) => findSwara(name + marks, scale) ?? []),
  );
  const isContrasted = (name: string, marks: string) => {
    const swara = isLetter(name) || hasVariantMark(marks) ? undefined : findSwara(name, scale);
    return swara !== undefined && markedSwaras.has(swara);
  };
  const example = notes.find(({ name, marks }) => isContrasted(name, marks));
  if (!example) return null;
  const rewriteWord = rewriteNotes(
    (name, marks) => name + marks + (isContrasted(name, marks) ? SHUDDHA_MARK : ''),
  );
  const hasPrintedMarks = marked.some(({ marks }) => !/[_#(]/.test(marks));
  if (hasPrintedMarks) return createRewrite({ rewriteWord });
  return {
    prompt: `“${example.name}” is marked in some places. What is it without its mark?`,
    readings: [
      { id: AS_WRITTEN, label: 'The raag’s form' },
      { id: 'shuddha', label: 'Shuddha', rewriteWord },
    ],
  };
};

/** Some typists carry the rule that small letters are komal over to syllables: "Sa Re ga Ma". */
const findSmallSyllables: ConventionFinder = ({ notes }) => {
  const names = new Set(notes.map(({ name }) => name));
  const example = [...names].find((name) => SMALL_SYLLABLE.test(name));
  // One capital may be the keyboard's own, at the start of a line.
  const capitalCount = [...names].filter((name) => /^[A-Z][a-z]/.test(name)).length;
  if (!example || capitalCount < 2 || [...names].some((name) => /^(?:[sp]a|[A-Z]{2})/.test(name))) {
    return null;
  }
  const getMark = (name: string) => {
    if (name === 'ma') return SHUDDHA_MARK;
    if (name === 'Ma' && names.has('ma')) return '#';
    return SMALL_SYLLABLE.test(name) ? '_' : '';
  };
  return {
    prompt: `What does the small letter in “${example}” mean?`,
    readings: [
      { id: AS_WRITTEN, label: 'Nothing: the raag’s form' },
      {
        id: 'lowerForm',
        label: example === 'ma' ? 'Shuddha, and Ma is tivra' : 'Komal',
        rewriteWord: rewriteNotes(
          (name, marks) => name + marks + (hasVariantMark(marks) ? '' : getMark(name)),
        ),
      },
    ],
  };
};

export const SWARA_FINDERS = [
  findSmallSyllables,
  findHoldLetters,
  findBrackets,
  findUnmarkedSyllables,
  findSingleCase,
];
