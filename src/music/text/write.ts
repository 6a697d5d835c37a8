import { getItemAt } from '../../utils/arrays';
import { sumNumbers } from '../../utils/numbers';
import { capitalizeWord, collapseWhitespace } from '../../utils/strings';
import { getRaag, getTaal, type Taal } from '../catalog';
import { containsBol, type Cell, type Composition, type Section } from '../model';
import { packEvenly, type Script } from '../notation';
import { formatToken, type Unit } from '../units';

export const NOTATION_KINDS = ['swara', 'bol'] as const;
export type NotationKind = (typeof NOTATION_KINDS)[number];

// Longer lines wrap in chat apps, which breaks the columns.
const MAX_LINE_LENGTH = 44;

export function getNotationKind(sections: readonly Section[]): NotationKind {
  const hasBol = sections.some(({ layers }) => layers.some((layer) => layer.some(containsBol)));
  return hasBol ? 'bol' : 'swara';
}

function formatUnit(unit: Unit, kind: NotationKind): string {
  if (unit.kind === 'bol') return capitalizeWord(unit.value);
  return unit.kind === 'swara' && kind === 'bol' ? `[${formatToken(unit)}]` : formatToken(unit);
}

export function formatCellText(cell: Cell, kind: NotationKind): string {
  return cell
    ? cell
        .map((unit) => formatUnit(unit, kind))
        .join('')
        .replaceAll('][', '')
    : '~';
}

function formatAvartan(
  words: readonly string[],
  columnWidths: readonly number[],
  taal: Taal,
): string[] {
  const columns = words.map((word, index) => word.padEnd(getItemAt(columnWidths, index)));
  const vibhags = taal.vibhags.map((matraCount, vibhagIndex) => {
    const offset = sumNumbers(taal.vibhags.slice(0, vibhagIndex));
    const notation = `${columns.slice(offset, offset + matraCount).join(' ')} | `;
    return { notation, marker: getItemAt(taal.markers, vibhagIndex).padEnd(notation.length) };
  });
  return packEvenly(vibhags, ({ notation }) => notation.length, MAX_LINE_LENGTH)
    .flatMap((row) => [row.map(({ notation }) => notation), row.map(({ marker }) => marker)])
    .map((parts) => parts.join('').trimEnd());
}

function formatSection(section: Section, kind: NotationKind): string[] {
  const taal = getTaal(section.taalId);
  const layerWords = section.layers.map((layer) => layer.map((cell) => formatCellText(cell, kind)));
  const columnWidths: number[] = [];
  for (const words of layerWords) {
    words.forEach((word, offset) => {
      const columnIndex = offset % taal.matras;
      columnWidths[columnIndex] = Math.max(columnWidths[columnIndex] ?? 0, word.length);
    });
  }

  const name = collapseWhitespace(section.name);
  const lines = ['', `# Section (${taal.name})${name && `: ${name}`}`];
  layerWords.forEach((words, layerIndex) => {
    if (layerWords.length > 1) lines.push(`# Layer ${layerIndex + 1}`);
    for (let offset = 0; offset < words.length; offset += taal.matras) {
      lines.push(...formatAvartan(words.slice(offset, offset + taal.matras), columnWidths, taal));
    }
  });
  return lines;
}

/** Plain-text notation that `readNotation` reads back. */
export function writeNotation(composition: Composition, _script: Script = 'latin'): string {
  const kind = getNotationKind(composition.sections);
  const noteLines = composition.notes.split('\n').map(collapseWhitespace).filter(Boolean);
  return [
    `# Title: ${collapseWhitespace(composition.title)}`,
    `# Raag: ${getRaag(composition.raagId).name}`,
    `# Laya: ${capitalizeWord(composition.laya)}, ${composition.tempoBpm} BPM`,
    `# Notation: ${kind}s`,
    ...noteLines.map((line) => `# Note: ${line}`),
    ...composition.sections.flatMap((section) => formatSection(section, kind)),
    '',
  ].join('\n');
}
