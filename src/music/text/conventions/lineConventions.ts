// Conventions of whole lines: lyrics, remarks, counts, bullets and table cells.
import { repeatItem } from '../../../utils/arrays';
import type { MusicLine } from '../classify/lines';
import { listWords, type Token } from '../classify/tokens';
import { quoteExcerpt } from '../failure';
import { UNIT_SEPARATOR } from '../words/bolWord';
import { AS_WRITTEN, type Convention } from './questions';
import { mapWords, type ConventionFinder } from './sample';

const LINE_NUMBER = /^[\d०-९]{1,2}-*/;
const MAX_VIBHAG_LENGTH = 8;
const MAX_CHIP_QUOTE_LENGTH = 18;

function skipLines(alternative: MusicLine['alternative']) {
  return (line: MusicLine) => (line.alternative === alternative ? null : line);
}

export function findWordLines(lines: readonly MusicLine[]): Convention | null {
  const example = lines.find(({ alternative }) => alternative === 'words');
  if (!example) return null;
  return {
    prompt: `${quoteExcerpt(example.source.text)} looks like words. Skip lines like it?`,
    readings: [
      { id: AS_WRITTEN, label: 'No, it is notes' },
      {
        id: 'skip',
        label: 'Skip it',
        needsConfirmation: true,
        isLenient: true,
        rewriteLine: skipLines('words'),
      },
    ],
  };
}

const findRemarks: ConventionFinder = ({ lines }) => {
  const example = lines.find(({ noteTokens }) => noteTokens);
  if (!example?.noteTokens) return null;
  const notes = listWords(example.noteTokens).map(({ text }) => text);
  return {
    prompt: `A line like ${quoteExcerpt(example.source.text)} has notes and words. What goes in?`,
    readings: [
      {
        id: 'notesOnly',
        label: `Only ${quoteExcerpt(notes.join(' '), MAX_CHIP_QUOTE_LENGTH)}`,
        needsConfirmation: true,
        rewriteLine: (line) => ({ ...line, tokens: line.noteTokens ?? line.tokens }),
      },
      { id: AS_WRITTEN, label: 'All of it, as bols' },
      {
        id: 'skip',
        label: 'Nothing: skip it',
        needsConfirmation: true,
        isLenient: lines.some(({ noteTokens, alternative }) => !noteTokens && !alternative),
        rewriteLine: (line) => (line.noteTokens ? null : line),
      },
    ],
  };
};

const findNumberLines: ConventionFinder = ({ lines }) => {
  const example = lines.find(({ alternative }) => alternative === 'numbers');
  if (!example) return null;
  return {
    prompt: `Is a line like ${quoteExcerpt(example.source.text)} played?`,
    readings: [
      { id: AS_WRITTEN, label: 'Skip it', rewriteLine: skipLines('numbers') },
      { id: 'counts', label: 'Played as counts' },
    ],
  };
};

const findBullets: ConventionFinder = ({ lines, wordsByLine }) => {
  const isList = lines.length > 0 && lines.every(({ source }) => /^ *[-—] /.test(source.text));
  if (!isList || (lines.length === 1 && wordsByLine[0]?.[1] === '-')) return null;
  return {
    prompt: 'What is the dash that starts each line?',
    readings: [
      { id: AS_WRITTEN, label: 'A hold' },
      {
        id: 'bullet',
        label: 'A bullet',
        rewriteLine: (line) => mapWords(line, (word, index) => (index === 0 ? '' : word)),
      },
    ],
  };
};

/** Removes "2", "2-" or "2 -" from the start of `line`. */
function removeLineNumber(line: MusicLine): MusicLine {
  const isBareNumber = /^[\d०-९]+$/.test(listWords(line.tokens)[0]?.text ?? '');
  return mapWords(line, (word, index) => {
    if (index === 0) return word.replace(LINE_NUMBER, '');
    return index === 1 && isBareNumber && word === '-' ? '' : word;
  });
}

const findLineNumbers: ConventionFinder = ({ wordsByLine }) => {
  const isNumbered = ([first = '', ...rest]: readonly string[]) =>
    /^[1१]-*(?![\d०-९])/.test(first) && rest.length > 0;
  const hasOtherDigits = wordsByLine.some((words) =>
    /[\d०-९]/.test(words.join(' ').replace(LINE_NUMBER, '')),
  );
  if (hasOtherDigits || !wordsByLine.some(isNumbered)) return null;
  return {
    prompt: 'What is the number that starts a line?',
    readings: [
      { id: AS_WRITTEN, label: 'A count' },
      {
        id: 'lineNumber',
        label: 'The line’s number',
        isLenient: true,
        rewriteLine: removeLineNumber,
      },
    ],
  };
};

function joinCellWords(line: MusicLine): MusicLine {
  if (!line.isTable) return line;
  const tokens: Token[] = [];
  for (const token of line.tokens) {
    const previous = tokens.at(-1);
    if (token.type === 'word' && previous?.type === 'word') {
      tokens.splice(-1, 1, { ...previous, text: previous.text + UNIT_SEPARATOR + token.text });
    } else tokens.push(token);
  }
  return { ...line, tokens };
}

/** If the filled cells have three matras or more, the cells are vibhags and an empty one is as long. */
function spreadCellWords(line: MusicLine): MusicLine {
  if (!line.isTable) return line;
  const widths = listWords(joinCellWords(line).tokens).map(
    ({ text }) => text.split(UNIT_SEPARATOR).length,
  );
  if (widths.slice(1, -1).includes(1) || widths.every((width) => width <= 2)) return line;
  const vibhagWidth = widths.reduce((widest, width) => Math.max(widest, width));
  const tokens = line.tokens.flatMap<Token>((token) =>
    token.type === 'emptyCell'
      ? repeatItem(token, Math.min(vibhagWidth, MAX_VIBHAG_LENGTH))
      : token,
  );
  return { ...line, tokens, isTable: false };
}

const findSpacedCells: ConventionFinder = ({ lines }) => {
  const example = lines
    .filter(({ isTable }) => isTable)
    .flatMap((line) => listWords(joinCellWords(line).tokens))
    .find(({ text }) => text.includes(UNIT_SEPARATOR));
  if (!example) return null;
  return {
    prompt: `How long is the table’s cell ${quoteExcerpt(example.text.replaceAll(UNIT_SEPARATOR, ' '))}?`,
    readings: [
      { id: AS_WRITTEN, label: 'A matra each', rewriteLine: spreadCellWords },
      { id: 'oneMatra', label: 'One matra', rewriteLine: joinCellWords },
    ],
  };
};

export const LINE_FINDERS = [
  findRemarks,
  findNumberLines,
  findBullets,
  findLineNumbers,
  findSpacedCells,
];
