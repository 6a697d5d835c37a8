// Stage 2: separates the headings from the body of each line. `bodies.ts` classifies the bodies.
import { capitalizeWord, collapseWhitespace } from '../../utils/strings';
import { MAX_SECTION_NAME_LENGTH } from '../model';
import type { Body } from './bodies';
import type { SourceLine } from './clean';
import { findNamedDetails, findTaalId, readDetailHeading } from './detailHeadings';
import { findExportStart, readExportLine, readKindHeading } from './exportLines';
import { listGuideLabels } from './guides';
import type { TextLine } from './lines';
import {
  createSectionLine,
  readHashSection,
  readLayerLabel,
  readSectionLabel,
} from './sectionHeadings';
import { markTableRows, type TableAwareLine } from './tables';
import { findLabelRole } from './vocabulary';
import { countNoteWords, countProseWords, type WordCounter } from './wordClasses';

export type LineDraft = TextLine | Body;

const MAX_HEADING_LENGTH = 200;
const RULE = /^(?:[-_=*~─━]{3,}|[-—]*——[-—]*|—-+|-+—)$/;

// A colon before "||" is a repeat sign.
const COLON_LABEL = /^([^:|\t]{1,200}):(?!\|\||\|(?:$| ?[x×]))(?:-+(?=\s|$)|[-—]| -$)?\t?/;
// A part's word with its number and brackets, then a dash, a bracket or the end of the line.
const BARE_LABEL =
  /^([\p{L}\p{M}]{2,12}(?:[ -]?[\d०-९]+)?(?: ?\([^()]{1,80}\))?)(?: ?[-—]+(?=\s|$|\p{L})|[.)](?=\s|$)|$|(?= ))\t?/u;

function createBody(source: TableAwareLine, text: string): Body {
  const isIndentedLine = !text.trim().includes('\t') && text.trim().includes(' ');
  return { type: 'body', source, text, isTable: Boolean(source.isTableRow) && !isIndentedLine };
}

function isAllNotes(text: string, countWords: WordCounter): boolean {
  const counts = countWords(text);
  return countProseWords(counts) === 0 && countNoteWords(counts) > 0;
}

/** Reads "Raag: Yaman", and the notes that may follow, as in "Raag Yaman: .N R G". */
function readDetailLine(
  source: TableAwareLine,
  text: string,
  countWords: WordCounter,
): LineDraft[] | null {
  const heading = readDetailHeading(text.trimEnd());
  if (!heading) return null;
  const words = text.split(' ');
  // "RaGa - Dha -" is bols.
  if (
    !text.includes(':') &&
    (/^\S*[a-z][A-Z]a/.test(text.slice(0, 5)) || isAllNotes(text.slice(4), countWords))
  ) {
    return null;
  }

  const line: TextLine = { type: 'details', source, ...heading };
  if (!heading.details.raagId && !heading.details.taalId) {
    return heading.warning || Object.keys(heading.details).length > 0
      ? [line]
      : [{ type: 'skipped', source }];
  }
  const lastWordIndex = words.findLastIndex(
    (word) => word.endsWith(':') || countProseWords(countWords(word)) > 0,
  );
  const notes = words
    .slice(lastWordIndex + 1)
    .join(' ')
    .replace(/^[-—] /, '');
  const isRemark = findLabelRole(words[lastWordIndex]?.replace(':', '') ?? '') === 'remark';
  return isAllNotes(notes, countWords) && !isRemark && lastWordIndex > 0
    ? [line, createBody(source, notes)]
    : [line];
}

function readLabelledLine(source: TableAwareLine, label: string, rest: string): LineDraft[] {
  const bodies = rest.trim() === '' ? [] : [createBody(source, rest)];
  const layer = readLayerLabel(source, label);
  if (layer) return [layer, ...bodies];

  const heading = readSectionLabel(label);
  const role = findLabelRole(heading.name.replace(/\(.*/, ''));
  if (role === 'remark' || role === 'guideRow') return [{ type: 'skipped', source }];
  const name = role === 'songPart' ? capitalizeWord(heading.name.toLowerCase()) : heading.name;
  const section = createSectionLine(source, { ...heading, name }, role === 'songPart');
  if (role === 'songPart' || role === 'part') return [section, ...bodies];

  const details: TextLine = { type: 'details', source, details: findNamedDetails(name) };
  if (findTaalId(label)) return [details, ...bodies];
  // Any other label names a part only if notes follow it, and a sentence never does.
  if (bodies.length > 0) return [details, ...bodies.map((body) => ({ ...body, label: section }))];
  return [details, name.length > MAX_SECTION_NAME_LENGTH ? { type: 'skipped', source } : section];
}

function findLabel(text: string, countWords: WordCounter): { label: string; rest: string } | null {
  const [colonPrefix = '', colonLabel] = COLON_LABEL.exec(text) ?? [];
  if (
    colonLabel &&
    !(
      colonLabel.trim().includes(' ') &&
      isAllNotes(colonLabel, countWords) &&
      !/\d/.test(colonLabel)
    )
  ) {
    return { label: collapseWhitespace(colonLabel), rest: text.slice(colonPrefix.length) };
  }
  const line = text.trimEnd();
  if (line.length <= MAX_HEADING_LENGTH) {
    const { name, start } = readSectionLabel(line);
    if (start && (name === '' || findLabelRole(name))) return { label: line, rest: '' };
  }
  const [prefix = '', label = ''] = BARE_LABEL.exec(text) ?? [];
  const role = findLabelRole(label.replace(/\(.*/, ''));
  const rest = text.slice(prefix.length);
  const isHeading = role === 'songPart' || role === 'part' || /^layer ?\d/i.test(label);
  return isHeading && countProseWords(countWords(rest)) === 0 ? { label, rest } : null;
}

/** A label such as "Bol:" on several lines marks the rows of one part. */
function isRowLabel(
  label: string,
  rest: string,
  source: TableAwareLine,
  hasRepeatedRows: boolean,
): boolean {
  const role = findLabelRole(label);
  if (role === 'guideRow') {
    return (
      ((listGuideLabels(rest, false)?.length ?? 0) > 1 &&
        !/^(?:taa?li|ताली|vibhag)/i.test(label)) ||
      /^\s*[x×]\s/i.test(rest)
    );
  }
  return role === 'noteRow' && (hasRepeatedRows || Boolean(source.isTableRow));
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
    isRowLabel(labelled.label, labelled.rest, source, hasRepeatedRows)
  ) {
    return [createBody(source, labelled.rest)];
  }
  const detailLines = readDetailLine(source, text, countWords);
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
    ? readLabelledLine(source, labelled.label, labelled.rest)
    : [createBody(source, source.text)];
}

/** In text with one matra to a line, a run of dashes is a matra of holds. */
function isRule(
  { text }: SourceLine,
  previous: LineDraft | undefined,
  countWords: WordCounter,
): boolean {
  if (!RULE.test(text.trim().slice(0, MAX_HEADING_LENGTH))) return false;
  return !(
    previous?.type === 'body' &&
    !/\s/.test(previous.text.trim()) &&
    isAllNotes(previous.text, countWords)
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
  const noteRowCount = sourceLines.filter(
    ({ text }) => findLabelRole(COLON_LABEL.exec(text)?.[1] ?? '') === 'noteRow',
  ).length;

  const drafts: LineDraft[] = [];
  for (const source of exportIndex < 0 ? markTableRows(sourceLines) : sourceLines) {
    if (skippedLines.includes(source.raw)) drafts.push({ type: 'skipped', source });
    else if (!isRule(source, drafts.at(-1), countWords)) {
      const exportLines = source.lineNumber >= firstExportNumber ? readExportLine(source) : null;
      drafts.push(
        ...(readKindHeading(source) ??
          exportLines ??
          draftLine(source, countWords, noteRowCount > 1)),
      );
    }
  }
  return { drafts, isExport: exportIndex >= 0 };
}
