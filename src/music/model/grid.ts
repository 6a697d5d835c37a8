// Grid addressing. A `matraIndex` is 0-based across all sections; a `matraNumber` is 1-based
// within its avartan.
import { getItemAt } from '../../utils/arrays';
import { sumNumbers, wrapIndex } from '../../utils/numbers';
import { getTaal, type Taal } from '../catalog';
import type { Cell, Section } from './composition';
import { getMatraIndex, getMatraTick, TICKS_PER_MATRA, type GridRange } from './time';

/** A half-open interval of matra indices. */
export interface MatraInterval {
  readonly startIndex: number;
  readonly endIndex: number;
}

/** An interval in one layer. */
export interface MatraRange extends MatraInterval {
  readonly layerIndex: number;
}

export interface CellAddress {
  readonly layerIndex: number;
  readonly matraIndex: number;
}

export interface UnitAddress extends CellAddress {
  readonly unitIndex: number;
}

export interface MatraLocation {
  readonly sectionIndex: number;
  /** 0-based within the section. */
  readonly sectionOffset: number;
  /** 1-based within the section. */
  readonly avartanNumber: number;
  readonly matraNumber: number;
  readonly taal: Taal;
}

export function getCellRange({ layerIndex, matraIndex }: CellAddress): MatraRange {
  return { layerIndex, startIndex: matraIndex, endIndex: matraIndex + 1 };
}

export function convertToTickRange({ startIndex, endIndex }: MatraInterval): GridRange {
  return { startTick: getMatraTick(startIndex), endTick: getMatraTick(endIndex) };
}

/** The matras that a range of grid ticks touches. */
export function convertToMatraInterval({ startTick, endTick }: GridRange): MatraInterval {
  return {
    startIndex: getMatraIndex(startTick),
    endIndex: Math.ceil(endTick / TICKS_PER_MATRA),
  };
}

export function countSectionMatras(section: Section): number {
  return section.avartans * getTaal(section.taalId).matras;
}

export function countMatras(sections: readonly Section[]): number {
  return sumNumbers(sections.map(countSectionMatras));
}

export function countLayers(sections: readonly Section[]): number {
  return getItemAt(sections, 0).layers.length;
}

/** Outside the grid, the nearest section's taal is extended. */
export function locateMatra(sections: readonly Section[], matraIndex: number): MatraLocation {
  let sectionIndex = 0;
  let sectionOffset = matraIndex;
  for (; sectionIndex < sections.length - 1; sectionIndex++) {
    const matraCount = countSectionMatras(getItemAt(sections, sectionIndex));
    if (sectionOffset < matraCount) break;
    sectionOffset -= matraCount;
  }
  const taal = getTaal(getItemAt(sections, sectionIndex).taalId);
  return {
    sectionIndex,
    sectionOffset,
    avartanNumber: Math.floor(sectionOffset / taal.matras) + 1,
    matraNumber: wrapIndex(sectionOffset, taal.matras) + 1,
    taal,
  };
}

/** An address outside the grid reads as blank. */
export function getCell(sections: readonly Section[], address: CellAddress): Cell {
  const { sectionIndex, sectionOffset } = locateMatra(sections, address.matraIndex);
  return sections[sectionIndex]?.layers[address.layerIndex]?.[sectionOffset] ?? null;
}

/** All cells of a layer, indexed by matraIndex. */
export function getLayerCells(sections: readonly Section[], layerIndex: number): Cell[] {
  return sections.flatMap((section) => getItemAt(section.layers, layerIndex));
}

export function getRangeCells(sections: readonly Section[], range: MatraRange): Cell[] {
  return getLayerCells(sections, range.layerIndex).slice(range.startIndex, range.endIndex);
}

/** Whether any layer has content at `sectionOffset`. */
function isMatraWritten(section: Section, sectionOffset: number): boolean {
  return section.layers.some((layer) => layer[sectionOffset]);
}

/** The half-open range of matras from the first written one to the last; null if all are blank. */
export function findWrittenRange(sections: readonly Section[]): MatraInterval | null {
  let startIndex: number | null = null;
  let endIndex = 0;
  let sectionStartIndex = 0;
  for (const section of sections) {
    const cells = getItemAt(section.layers, 0);
    const isWritten = (_: Cell, offset: number) => isMatraWritten(section, offset);
    const firstOffset = cells.findIndex(isWritten);
    if (firstOffset >= 0) {
      startIndex ??= sectionStartIndex + firstOffset;
      endIndex = sectionStartIndex + cells.findLastIndex(isWritten) + 1;
    }
    sectionStartIndex += cells.length;
  }
  return startIndex === null ? null : { startIndex, endIndex };
}

/** The highest matra number that any section has. */
export function findLongestTaalLength(sections: readonly Section[]): number {
  return Math.max(...sections.map(({ taalId }) => getTaal(taalId).matras));
}
