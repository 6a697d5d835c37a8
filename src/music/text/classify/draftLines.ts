// Separates the headings from the body of each line. `bodies.ts` classifies the bodies.
import { capitalizeWord } from '../../../utils/strings';
import { MAX_SECTION_NAME_LENGTH } from '../../model';
import type { SourceLine } from '../clean/cleanLines';
import type { Body } from './bodies';
import { findNamedDetails, findTaalId, readDetailHeading, truncateText } from './detailHeadings';
import { findExportStart, readExportLine, readKindHeading } from './exportLines';
import {
  findLabel,
  findLabelBeforeNotes,
  hasRepeatedNoteRows,
  isRowLabel,
  type LabelledText,
} from './labels';
import type { TextLine } from './lines';
import {
  createSectionLine,
  findMatraPosition,
  readHashSection,
  readLayerLabel,
  readSectionLabel,
} from './sectionHeadings';
import { markTableRows, type TableAwareLine } from './tables';
import { findLabelRole } from './vocabulary';
import { countProseWords, isAllNotes, type WordCounter } from './wordClasses';

export type LineDraft = TextLine | Body;

const MAX_NAME_WORD_COUNT = 6;
const MAX_RULE_LENGTH = 200;
const RULE = /^(?:[-_=*~─━]{3,}|[-—]*——[-—]*|—-+|-+—)$/;

/** No body for empty `text`, and otherwise one. */
function createBodies(source: TableAwareLine, text: string): Body[] {
  if (text.trim() === '') return [];
  const isIndentedLine = !text.trim().includes('\t') && text.trim().includes(' ');
  return [{ type: 'body', source, text, isTable: Boolean(source.isTableRow) && !isIndentedLine }];
}

/** Reads "Raag: Yaman", and the notes that may follow, as in "Raag Yaman: .N R G". */
function readDetailLine(
  source: TableAwareLine,
  text: string,
  labelled: LabelledText | null,
  countWords: WordCounter,
): LineDraft[] | null {
  const heading = readDetailHeading(text.trimEnd());
  if (!heading) return null;
  const isBols = /^(?:RaGa|TaLa)/.test(text) || isAllNotes(countWords(text.replace(/^\S+/, '')));
  if (isBols && !labelled) return null;

  const { details, warning } = heading;
  if (!warning && Object.keys(details).length === 0) return [{ type: 'skipped', source }];
  const line: TextLine = { type: 'details', source, details, warning };
  const isLabelHeading = labelled && readDetailHeading(labelled.label);
  const notes = (isLabelHeading ? labelled : findLabelBeforeNotes(text, countWords))?.rest;
  return [line, ...createBodies(source, notes ?? '')];
}

function readLabelledLine(
  source: TableAwareLine,
  { label, rest }: LabelledText,
  countWords: WordCounter,
): LineDraft[] {
  const bodies = createBodies(source, rest);
  const layer = readLayerLabel(source, label);
  if (layer) return [layer, ...bodies];

  const matra = findMatraPosition(label);
  if (matra && countProseWords(countWords(rest)) === 0) {
    const labels = [{ type: 'word', text: String(matra), column: 0 } as const];
    return [...bodies, { type: 'guide', source, labels, labelKind: 'number' }];
  }

  const heading = readSectionLabel(label);
  const role = findLabelRole(heading.name);
  if (role === 'remark' || role === 'guideRow') return [{ type: 'skipped', source }];
  const name = role === 'songPart' ? capitalizeWord(heading.name.toLowerCase()) : heading.name;
  const section = createSectionLine(source, { ...heading, name }, role === 'songPart');
  if (role === 'songPart' || role === 'part') return [section, ...bodies];

  const details: TextLine = { type: 'details', source, details: findNamedDetails(name) };
  if (findTaalId(label)) return [details, ...bodies];
  const isSentence = name.split(' ').length > MAX_NAME_WORD_COUNT;
  const shortName = truncateText(name, MAX_SECTION_NAME_LENGTH).trim();
  const caption: TextLine = { type: 'caption', source, heading: { ...heading, name: shortName } };
  if (bodies.length === 0) return [details, isSentence || name !== shortName ? caption : section];
  // Any other label names a part only if notes follow it.
  const bodyLabel = isSentence ? { ...caption, source: { ...source, verbatim: label } } : section;
  return [details, ...bodies.map((body) => ({ ...body, label: bodyLabel }))];
}

function draftLine(
  source: TableAwareLine,
  countWords: WordCounter,
  hasRepeatedRows: boolean,
): LineDraft[] {
  const hashSection = readHashSection(source);
  if (hashSection) return [hashSection];
  const isComment = source.text.trimStart().startsWith('#');
  const text = source.text.trimStart().replace(/^(?:#+|- )\s*/, '');
  const labelled = findLabel(text, countWords);
  if (
    labelled &&
    !isComment &&
    isRowLabel(labelled, hasRepeatedRows || Boolean(source.isTableRow), countWords)
  ) {
    return createBodies(source, labelled.rest);
  }
  const detailLines = readDetailLine(source, text, labelled, countWords);
  if (detailLines) return detailLines;

  const isCommentedOut =
    isComment &&
    (!labelled || (labelled.rest.trim() !== '' && findLabelRole(labelled.label) !== 'songPart'));
  if (isCommentedOut) {
    return [
      { type: 'details', source, details: findNamedDetails(text) },
      { type: 'skipped', source },
    ];
  }
  return labelled
    ? readLabelledLine(source, labelled, countWords)
    : createBodies(source, source.text);
}

/** In text with one matra to a line, a run of dashes is a matra of holds. */
function isRule(
  { text }: SourceLine,
  previous: LineDraft | undefined,
  countWords: WordCounter,
): boolean {
  if (!RULE.test(text.trim().slice(0, MAX_RULE_LENGTH))) return false;
  return !(
    previous?.type === 'body' &&
    !/\s/.test(previous.text.trim()) &&
    isAllNotes(countWords(previous.text))
  );
}

/** `skippedLines` holds the raw text of the lines that the user chose to leave out. */
export function draftLines(
  sourceLines: readonly SourceLine[],
  skippedLines: readonly string[],
  countWords: WordCounter,
) {
  const exportIndex = findExportStart(sourceLines);
  const firstExportNumber = sourceLines[exportIndex]?.lineNumber ?? Infinity;
  const hasRepeatedRows = hasRepeatedNoteRows(sourceLines);

  const drafts: LineDraft[] = [];
  for (const source of exportIndex < 0 ? markTableRows(sourceLines) : sourceLines) {
    if (skippedLines.includes(source.raw)) drafts.push({ type: 'skipped', source });
    else if (!isRule(source, drafts.at(-1), countWords)) {
      const exportLines = source.lineNumber >= firstExportNumber ? readExportLine(source) : null;
      drafts.push(
        ...(readKindHeading(source) ??
          exportLines ??
          draftLine(source, countWords, hasRepeatedRows)),
      );
    }
  }
  return { drafts, isExport: exportIndex >= 0 };
}
