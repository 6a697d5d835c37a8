// "With the gat": the first part's line sounds in the blank matras after it.
import { getItemAt } from '../../utils/arrays';
import { wrapIndex } from '../../utils/numbers';
import { getTaal } from '../catalog';
import {
  countMatras,
  findWrittenRange,
  getLayerCells,
  getPart,
  listParts,
  type Cell,
  type MatraInterval,
  type Section,
} from '../model';

/** The first part's sections in its opening taal, and their written matras. */
interface Gat extends MatraInterval {
  readonly taalId: string;
  readonly sections: readonly Section[];
}

function findGat(sections: readonly Section[]): Gat | null {
  const { taalId } = getItemAt(sections, 0);
  const partSections = getPart(sections, 0).sections;
  const otherTaalIndex = partSections.findIndex((section) => section.taalId !== taalId);
  const gatSections = otherTaalIndex < 0 ? partSections : partSections.slice(0, otherTaalIndex);
  const writtenRange = findWrittenRange(gatSections);
  const hasLaterPartInTaal = listParts(sections)
    .slice(1)
    .some((part) => part.sections.some((section) => section.taalId === taalId));
  return writtenRange && hasLaterPartInTaal
    ? { ...writtenRange, taalId, sections: gatSections }
    : null;
}

/** Whether the first part has notes and a later part shares its taal. */
export function hasGat(sections: readonly Section[]): boolean {
  return findGat(sections) !== null;
}

/** One layer of the gat from its mukhda, cut or extended to whole avartans so that it can repeat. */
function getGatLine(gat: Gat, layerIndex: number): Cell[] {
  const { matras } = getTaal(gat.taalId);
  const avartanCount = Math.max(1, Math.round((gat.endIndex - gat.startIndex) / matras));
  const cells = getLayerCells(gat.sections, layerIndex);
  return Array.from({ length: avartanCount * matras }, (_, offset) => {
    const matraIndex = gat.startIndex + offset;
    // A last avartan that is written only in part is completed from the one before it.
    const isUnwritten = matraIndex >= gat.endIndex && offset >= matras;
    return cells[isUnwritten ? matraIndex - matras : matraIndex] ?? null;
  });
}

/** After written notes, a gat of several avartans resumes in its first, so they meet the mukhda. */
function fillLayer(cells: readonly Cell[], gat: Gat, line: readonly Cell[]): Cell[] {
  const { matras } = getTaal(gat.taalId);
  let mukhdaOffset = gat.startIndex % matras;
  return cells.map((cell, offset) => {
    if (!cell) return getItemAt(line, wrapIndex(offset - mukhdaOffset, line.length));
    mukhdaOffset = offset + 1 - wrapIndex(offset + 1 - gat.startIndex, matras);
    return cell;
  });
}

/** Fills each blank after the gat's last note. Sections in another taal are left as they are. */
export function fillWithGat(sections: readonly Section[]): readonly Section[] {
  const gat = findGat(sections);
  if (!gat) return sections;
  const lines = getItemAt(sections, 0).layers.map((_, layerIndex) => getGatLine(gat, layerIndex));
  return sections.map((section, sectionIndex) => {
    if (section.taalId !== gat.taalId) return section;
    const keptCount = Math.max(0, gat.endIndex - countMatras(gat.sections.slice(0, sectionIndex)));
    const layers = section.layers.map((cells, layerIndex) => [
      ...cells.slice(0, keptCount),
      ...fillLayer(cells, gat, getItemAt(lines, layerIndex)).slice(keptCount),
    ]);
    return { ...section, layers };
  });
}
