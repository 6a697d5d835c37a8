// Finds tables, and rewrites their rows to one form: an optional "label:", then cells between tabs.
import type { SourceLine } from '../clean/cleanLines';
import { areConsecutiveMatras, listGuideLabels } from './guideLabels';
import { findLabelRole } from './vocabulary';

export interface TableAwareLine extends SourceLine {
  readonly isTableRow?: boolean;
}

const MIN_NUMBERED_CELL_COUNT = 7;

/** Groups consecutive lines that agree on `isMember`. */
function groupLines(
  lines: readonly SourceLine[],
  isMember: (text: string) => boolean,
): SourceLine[][] {
  const groups: SourceLine[][] = [];
  let wasMember = false;
  for (const line of lines) {
    const continuesGroup = wasMember && isMember(line.text);
    if (continuesGroup) groups.at(-1)?.push(line);
    else groups.push([line]);
    wasMember = isMember(line.text);
  }
  return groups;
}

function splitMarkdownCells(text: string): string[] {
  return text
    .trim()
    .replace(/^\||\|$/g, '')
    .split('|');
}

function isDelimiterRow(line: SourceLine | undefined): boolean {
  // "| - | - |" is a row of holds, so a delimiter is longer or has no spaces.
  return (
    line !== undefined &&
    splitMarkdownCells(line.text).every((cell) => /^(?: *:?-{3,}:? *| *:-+:? *|-+:?)$/.test(cell))
  );
}

/** Without a delimiter row, bars are cell borders only around single matras with a gap among them. */
function hasEmptyMatraCell({ text }: SourceLine): boolean {
  const cells = splitMarkdownCells(text);
  return (
    text.trimStart().startsWith('|') &&
    cells.some((cell) => /^ +$/.test(cell)) &&
    cells.every((cell) => !cell.trim().includes(' '))
  );
}

/** "1 | 2 | 3 | …" makes each bar a cell's border. Fewer numbers may count vibhags. */
function isMatraNumberRow({ text }: SourceLine): boolean {
  const cells = splitMarkdownCells(text);
  return (
    cells.length >= MIN_NUMBERED_CELL_COUNT &&
    cells.every((cell) => /^[\d०-९]{1,2}$/.test(cell.trim())) &&
    areConsecutiveMatras(listGuideLabels(text, false) ?? [])
  );
}

function convertMarkdown(rows: readonly SourceLine[]): readonly SourceLine[] {
  const hasDelimiter = isDelimiterRow(rows[1]);
  if (!hasDelimiter && !rows.some(hasEmptyMatraCell) && !rows.some(isMatraNumberRow)) return rows;
  return rows
    .filter((_, index) => !(hasDelimiter && index === 1))
    .map((row) => ({
      ...row,
      text: splitMarkdownCells(row.text)
        .map((cell) => cell.trim())
        .join('\t'),
    }))
    .filter(({ text }) => text.trim() !== '');
}

function markTable(rows: readonly SourceLine[]): readonly TableAwareLine[] {
  if (!rows.some(({ text }) => text.trim().includes('\t'))) return rows;
  const getFirstCell = (text: string) => text.slice(0, text.indexOf('\t')).trim();
  const isLabel = (cell: string) => /:-?$/.test(cell) || findLabelRole(cell) !== undefined;
  const hasLabelColumn = rows.some(({ text }) => isLabel(getFirstCell(text)));
  return rows.map((row) => {
    if (!hasLabelColumn) return { ...row, isTableRow: true };
    const label = getFirstCell(row.text).replace(/:-?$/, '');
    const cells = row.text.slice(row.text.indexOf('\t') + 1);
    return { ...row, isTableRow: true, text: label ? `${label}:\t${cells}` : cells };
  });
}

export function markTableRows(lines: readonly SourceLine[]): TableAwareLine[] {
  const tabbed = groupLines(lines, (text) => text.includes('|')).flatMap(convertMarkdown);
  return groupLines(tabbed, (text) => text.includes('\t')).flatMap(markTable);
}
