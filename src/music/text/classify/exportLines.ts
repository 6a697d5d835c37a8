// Recognises Aamad's own text export, and reads the lines that must come back character for character.
import { COMPOSED_TYPES, MAX_TITLE_LENGTH } from '../../model';
import type { SourceLine } from '../clean/cleanLines';
import { isSavedReadingLine } from '../savedReadings';
import { NOTATION_KINDS } from '../words/cellText';
import { truncateText } from './detailHeadings';
import type { TextLine } from './lines';
import { createSectionLine, readAttributes, readLayerLabel } from './sectionHeadings';
import { tokenizeMusic } from './tokens';

export const EXPORT_SIGNATURE = 'Aamad notation';

const MAX_HEADER_LENGTH = 1000;
const FIRST_RELEASE_HEADER = /^# Title:.*\s+# Raag:.*\s+# Laya:/;
const KIND_HEADING = new RegExp(
  String.raw`^(?:# ?notation:|${EXPORT_SIGNATURE}: (\w+) in) ?(swara|bol)s?$`,
  'i',
);
const TEXT_FIELD = /^(?:# )?(Title|Note):(?: (.*))?$/;

// Groups: the name, quoted or plain, then the attributes.
const SECTION_HEADING = /^("(?:[^"\\]|\\.)*"|[^"(:#]*) ?(?:\((.*)\))?:$/;
const JSON_STRING = /^"(?:[ !#-[\]-\uffff]|\\["\\bfnrt]|\\u[\da-f]{4})*"$/;

// An export leaves these out, and the piece that it is pasted into may have others.
const DEFAULT_DETAILS = { startMatra: 1, landingMatra: 1 };

/** Whether `text` begins as a text export of this or an earlier release. */
export function isTextExport(text: string): boolean {
  const header = text.slice(0, MAX_HEADER_LENGTH).trimStart();
  return header.startsWith(EXPORT_SIGNATURE) || FIRST_RELEASE_HEADER.test(header);
}

/** Writes `text` on one line, as a JSON string. */
export function quoteText(text: string): string {
  return JSON.stringify(text).replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029');
}

function unquoteText(text: string): string {
  return JSON_STRING.test(text) ? String(JSON.parse(text)) : text;
}

/** The index of the line where an export begins, or -1. */
export function findExportStart(lines: readonly SourceLine[]): number {
  return lines.findIndex(
    ({ text }, index) =>
      /Aamad|# Title/.test(text) &&
      isTextExport(
        lines
          .slice(index, index + 3)
          .map((line) => line.text)
          .join('\n'),
      ),
  );
}

/** Reads "Aamad notation: tihai in bols" or "# Notation: bols". */
export function readKindHeading(source: SourceLine): TextLine[] | null {
  const [, typeName, kindName] = KIND_HEADING.exec(source.text.trim()) ?? [];
  const kind = NOTATION_KINDS.find((candidate) => candidate === kindName?.toLowerCase());
  if (!kind) return null;
  const type = COMPOSED_TYPES.find((candidate) => candidate === typeName);
  const details = typeName ? { ...DEFAULT_DETAILS, ...(type && { type }) } : {};
  return [
    { type: 'kind', source, kind },
    { type: 'details', source, details },
  ];
}

/** Returns null for a line that is read as in any other text. */
export function readExportLine(source: SourceLine): TextLine[] | null {
  const [, field, quoted = ''] = TEXT_FIELD.exec(source.verbatim) ?? [];
  const value = unquoteText(quoted);
  if (field === 'Note') return [{ type: 'details', source, details: { notes: value } }];
  if (field) {
    const title = truncateText(value.trim(), MAX_TITLE_LENGTH);
    return title ? [{ type: 'details', source, details: { title } }] : [];
  }

  if (isSavedReadingLine(source.verbatim)) return [{ type: 'savedReading', source }];

  const text = source.text.trim();
  if (/^[^#:]*\|$/.test(text)) {
    return [{ type: 'music', source, isExact: true, tokens: tokenizeMusic(text, 0, false) }];
  }
  // The headings give each start, so the marker rows add nothing.
  if (/^[X×\d०-९\s]+$/.test(text)) return [];

  const [heading, name = '', list] =
    SECTION_HEADING.exec(source.verbatim.slice(0, MAX_HEADER_LENGTH)) ?? [];
  if (!heading) return null;
  return [
    readLayerLabel(source, heading.slice(0, -1)) ??
      createSectionLine(
        source,
        { ...readAttributes(list).attributes, name: unquoteText(name.trim()) },
        true,
      ),
  ];
}
