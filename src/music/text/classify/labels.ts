// Finds the label at the start of a line.
import { collapseWhitespace } from '../../../utils/strings';
import type { SourceLine } from '../clean/cleanLines';
import { listGuideLabels } from './guideLabels';
import { readSectionLabel } from './sectionHeadings';
import { findLabelRole } from './vocabulary';
import { countProseWords, isAllNotes, type WordCounter } from './wordClasses';

export interface LabelledText {
  readonly label: string;
  readonly rest: string;
}

const MAX_LABEL_LENGTH = 200;

// A colon before "||" is a repeat sign.
const COLON_LABEL = /^([^:|\t]{1,200}):(?!\|\||\|(?:$| ?[x×]))(?:-+(?=\s|$)|[-—]| -$)?\t?/;
// A part's word with its number and brackets, then a dash, a bracket or the end of the line.
const BARE_LABEL =
  /^([\p{L}\p{M}]{2,12}(?:[ -]?[\d०-९]+)?(?: ?\([^()]{1,80}\))?)(?: ?[-—]+(?=\s|$|\p{L})|[.)](?=\s|$)|$|(?= ))\t?/u;

function findColonLabel(text: string, countWords: WordCounter): LabelledText | null {
  const [prefix, typedLabel = ''] = COLON_LABEL.exec(text) ?? [];
  if (!prefix) return null;
  const label = collapseWhitespace(typedLabel);
  const isRunOfNotes = /^\D+ \D+$/.test(label) && isAllNotes(countWords(label));
  return isRunOfNotes ? null : { label, rest: text.slice(prefix.length) };
}

/** "Tihai from 9th matra" or "Starts from khali". */
function findStartLabel(text: string): LabelledText | null {
  if (text.length > MAX_LABEL_LENGTH) return null;
  const label = text.trimEnd();
  const { name, start } = readSectionLabel(label);
  return start && (name === '' || findLabelRole(name)) ? { label, rest: '' } : null;
}

function findBareLabel(text: string, countWords: WordCounter): LabelledText | null {
  const [prefix = '', label = ''] = BARE_LABEL.exec(text) ?? [];
  const role = findLabelRole(label.replace(/\(.*/, ''));
  const rest = text.slice(prefix.length);
  const isHeading = role === 'songPart' || role === 'part' || /^layer ?\d/i.test(label);
  return isHeading && countProseWords(countWords(rest)) === 0 ? { label, rest } : null;
}

export function findLabel(text: string, countWords: WordCounter): LabelledText | null {
  return (
    findColonLabel(text, countWords) ?? findStartLabel(text) ?? findBareLabel(text, countWords)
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
  if (isAllNotes(countWords(rest))) return !/^(?:matra|beat) ?\d|^(?:taa?la?|ताल)$/i.test(label);
  // "Tali: 1 5 13" and "Vibhag: 4 4 4 4" describe the taal, not the line.
  const isAboutTaal =
    /^(?:taa?li|khaa?li|vibhag|ताली|खाली|विभाग)/i.test(label) && !/[x×]/i.test(rest);
  return !isAboutTaal && (listGuideLabels(rest, false)?.length ?? 0) > 1;
}
