// Finds the label at the start of a line.
import { collapseWhitespace } from '../../../utils/strings';
import type { SourceLine } from '../clean/cleanLines';
import { findNamedDetails, findTaalId } from './detailHeadings';
import { listGuideLabels } from './guideLabels';
import { isPhrase } from './remarks';
import { findMatraPosition, readSectionLabel } from './sectionHeadings';
import { findLabelRole } from './vocabulary';
import { countProseWords, isAllNotes, type WordCounter } from './wordClasses';

export interface LabelledText {
  readonly label: string;
  readonly rest: string;
}

const MAX_LABEL_LENGTH = 200;

// A label, then ":", ":-" or "=". A colon before "||" is a repeat sign.
const COLON_LABEL = /^([^:=|\t]{1,200})[:=](?!\|\||\|(?:$| ?[x×]))(?:-+(?=\s|$)|[-—]| -$)?\t?/;
const CLOCK_TIME = /^\d:\d\d\W*(?:\d+:|[ap]m|$)/i;
// "Taan", "Taan-2" or "Taan 2 (from 9)".
const NUMBERED_WORD = /[\p{L}\p{M}]{2,12}(?:[ -]?[\d०-९]+)?(?: ?\([^()]{1,80}\))?/u;
// A dash, a full stop, a bracket, a space or the end of the line.
const LABEL_ENDING = / ?[-—]+(?=\s|$|\p{L})|[.)](?=\s|$)|$|(?= )/u;
const BARE_LABEL = new RegExp(`^(${NUMBERED_WORD.source})(?:${LABEL_ENDING.source})\t?`, 'u');

// "[Antara]", "(Antara)", "--- Antara ---" or "|| Antara ||".
const DECORATED_LABEL = /^[-=~|[( ]{1,20}(.*?)[-=~|\]) ]{1,20}$/;

const TAAL_PROPERTY_LABEL = /^(?:taa?li|khaa?li|vibhag|ताली|खाली|विभाग)/i;

function findColonLabel(text: string, countWords: WordCounter): LabelledText | null {
  const [prefix, typedLabel = ''] = COLON_LABEL.exec(text) ?? [];
  if (!prefix || CLOCK_TIME.test(text.slice(typedLabel.length - 1))) return null;
  const label = collapseWhitespace(typedLabel);
  const isRunOfNotes = /^\D+ \D+$/.test(label) && isAllNotes(countWords(label));
  return isRunOfNotes ? null : { label, rest: text.slice(prefix.length) };
}

function isPartLabel(label: string): boolean {
  const role = findLabelRole(label);
  return role === 'songPart' || role === 'part' || /^layer ?\d/i.test(label);
}

/** "Tihai from 9th matra", "खाली से" or "This one starts from khali". */
function isStartLabel(label: string): boolean {
  const { name, start } = readSectionLabel(label);
  return (
    start !== undefined && (name === '' || Boolean(findLabelRole(name)) || / start/i.test(label))
  );
}

function findWholeLineLabel(text: string): LabelledText | null {
  if (text.length > MAX_LABEL_LENGTH) return null;
  const label = text.trimEnd().replace(DECORATED_LABEL, '$1');
  const isPart = !/[(\t]|^layer/i.test(label) && isPartLabel(label);
  return isPart || isStartLabel(label) ? { label, rest: '' } : null;
}

function findBareLabel(text: string, countWords: WordCounter): LabelledText | null {
  const [prefix = '', label = ''] = BARE_LABEL.exec(text) ?? [];
  const rest = text.slice(prefix.length);
  return isPartLabel(label) && countProseWords(countWords(rest)) === 0 ? { label, rest } : null;
}

/** A heading that runs into its notes: "Teentaal - Dha Dhin" or "Tihai from 9 G R S". */
export function findLabelBeforeNotes(text: string, countWords: WordCounter): LabelledText | null {
  if (countProseWords(countWords(text)) === 0) return null;
  const words = text.split(' ');
  const endIndex = words.findLastIndex((word) => countProseWords(countWords(word)) > 0) + 1;
  const splitAt = (index: number) => ({
    label: words.slice(0, index).join(' '),
    rest: words
      .slice(index)
      .join(' ')
      .replace(/^[-—] /, ''),
  });
  const withNumber = splitAt(endIndex + 1);
  if (withNumber.label.length > MAX_LABEL_LENGTH) return null;
  const { label, rest } = isStartLabel(withNumber.label) ? withNumber : splitAt(endIndex);
  // "Teentaal ka" is a title, though ka is a bol.
  if (!isAllNotes(countWords(rest)) || !isPhrase(rest)) return null;
  const { raagId, taalId } = findNamedDetails(label);
  return raagId || taalId || isStartLabel(label) || isPartLabel(label) ? { label, rest } : null;
}

export function findLabel(text: string, countWords: WordCounter): LabelledText | null {
  return (
    findColonLabel(text, countWords) ??
    findBareLabel(text, countWords) ??
    findWholeLineLabel(text) ??
    findLabelBeforeNotes(text, countWords)
  );
}

/** A label such as "Bol:" on several lines marks the rows of one part. */
export function hasRepeatedNoteRows(lines: readonly SourceLine[]): boolean {
  return (
    lines.filter(({ text }) => findLabelRole(COLON_LABEL.exec(text)?.[1] ?? '') === 'noteRow')
      .length > 1
  );
}

/** Whether the label only says what its row holds, as "Matra:" and "Vibhag 2:" do. */
export function isRowLabel(
  { label, rest }: LabelledText,
  hasNoteRows: boolean,
  countWords: WordCounter,
): boolean {
  const role = findLabelRole(label);
  if (role !== 'guideRow') return role === 'noteRow' && hasNoteRows;
  if (isAllNotes(countWords(rest))) return !findMatraPosition(label) && !findTaalId(rest);
  // "Tali: 1 5 13" and "Vibhag: 4 4 4 4" describe the taal, not the line.
  const isAboutTaal = TAAL_PROPERTY_LABEL.test(label) && !/[x×]/i.test(rest);
  return !isAboutTaal && (listGuideLabels(rest, false)?.length ?? 0) > 1;
}
