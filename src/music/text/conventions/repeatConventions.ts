// Conventions of a repeat's count at the end of a line.
import { getItemAt } from '../../../utils/arrays';
import type { MusicLine } from '../classify/lines';
import { findNumber, listWords } from '../classify/tokens';
import { quoteExcerpt } from '../failure';
import { AS_WRITTEN } from './questions';
import { mapWords, type ConventionFinder } from './sample';

const DASH_BEFORE_COUNT = / [-—] x[\d०-९]{1,4}[ .]{0,9}$/;
const BARE_COUNT = /^[2-9२-९]$/;

function getLastWord({ tokens }: MusicLine): string {
  return listWords(tokens).at(-1)?.text ?? '';
}

function removeLastWord(line: MusicLine): MusicLine {
  return mapWords(line, (word, index, wordCount) => (index === wordCount - 1 ? '' : word));
}

/** "G R S - 3 times". Before a typed "x3", the dash is the grammar's own hold. */
function hasDashBeforeCount({ source }: MusicLine): boolean {
  return DASH_BEFORE_COUNT.test(source.text) && !/x ?[\d०-९]/i.test(source.raw);
}

const findDashesBeforeCounts: ConventionFinder = ({ lines }) => {
  const example = lines.find(hasDashBeforeCount);
  if (!example) return null;
  return {
    prompt: `What is the dash before the count in ${quoteExcerpt(example.source.verbatim)}?`,
    readings: [
      { id: AS_WRITTEN, label: 'A hold' },
      {
        id: 'punctuation',
        label: 'Punctuation',
        rewriteLine: (line) => (hasDashBeforeCount(line) ? removeLastWord(line) : line),
      },
    ],
  };
};

function repeatByBareCount(line: MusicLine, keepsDash: boolean): MusicLine {
  const text = getLastWord(line);
  if (!BARE_COUNT.test(text)) return line;
  const notes = removeLastWord(line);
  const { tokens } =
    !keepsDash && /^[-—]$/.test(getLastWord(notes)) ? removeLastWord(notes) : notes;
  const repeatCount = findNumber(text) ?? 0;
  return { ...line, tokens: [{ type: 'open' }, ...tokens, { type: 'close', text, repeatCount }] };
}

/** "TiRaKiTa Dha - 3". Counts that are played come in runs, so any other digit settles it. */
const findBareCounts: ConventionFinder = ({ lines, wordsByLine }) => {
  const exampleIndex = wordsByLine.findIndex(
    (words) => words.length > 1 && BARE_COUNT.test(getItemAt(words, -1)),
  );
  const example = lines[exampleIndex];
  if (!example || wordsByLine.some((words) => /[\d०-९]/.test(words.slice(0, -1).join('')))) {
    return null;
  }
  return {
    prompt: `What is the number that ends ${quoteExcerpt(example.source.verbatim)}?`,
    readings: [
      { id: AS_WRITTEN, label: 'A count that is played' },
      {
        id: 'repeat',
        label: 'The line’s repeats',
        needsConfirmation: true,
        isLenient: true,
        rewriteLine: (line) => repeatByBareCount(line, false),
      },
      {
        id: 'heldRepeat',
        label: 'Repeats, with the dash held',
        rewriteLine: (line) => repeatByBareCount(line, true),
      },
    ],
  };
};

export const REPEAT_FINDERS = [findDashesBeforeCounts, findBareCounts];
