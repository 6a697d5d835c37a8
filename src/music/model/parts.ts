import { getItemAt } from '../../utils/arrays';
import { memoizeByIdentity } from '../../utils/memoize';
import { capitalizeWord } from '../../utils/strings';
import type { Aim, Cell, Composition, Section } from './composition';
import {
  countMatras,
  getCell,
  locateMatra,
  type CellAddress,
  type MatraInterval,
  type MatraLocation,
  type MatraRange,
} from './grid';

/** A named section with the unnamed sections after it. The first part may have no name. */
export interface Part extends MatraInterval {
  readonly partIndex: number;
  /** The index of its first section in the composition. */
  readonly sectionIndex: number;
  readonly sections: readonly Section[];
}

/** One layer of one part. */
export interface PartLayer {
  readonly partIndex: number;
  readonly layerIndex: number;
}

/** A cell of a part. `matraIndex` may be past the part's end, where writing lengthens the part. */
export interface PartAddress extends PartLayer, CellAddress {}

export const listParts = memoizeByIdentity((sections: readonly Section[]): readonly Part[] => {
  const firstIndices = sections.flatMap(({ name }, index) => (index === 0 || name ? index : []));
  let endIndex = 0;
  return firstIndices.map((sectionIndex, partIndex) => {
    const partSections = sections.slice(sectionIndex, firstIndices[partIndex + 1]);
    const startIndex = endIndex;
    endIndex += countMatras(partSections);
    return { partIndex, sectionIndex, sections: partSections, startIndex, endIndex };
  });
});

export function getPart(sections: readonly Section[], partIndex: number): Part {
  return getItemAt(listParts(sections), partIndex);
}

/** The part that holds `matraIndex`, or the nearest one if it is outside the grid. */
export function getPartAt(sections: readonly Section[], matraIndex: number): Part {
  const parts = listParts(sections);
  return parts.find(({ endIndex }) => matraIndex < endIndex) ?? getItemAt(parts, -1);
}

export function getSectionPart(sections: readonly Section[], sectionIndex: number): Part {
  return getPartAt(sections, countMatras(sections.slice(0, sectionIndex)));
}

/** An address past the part's end reads as blank. */
export function getPartCell(sections: readonly Section[], address: PartAddress): Cell {
  const part = getPart(sections, address.partIndex);
  return getCell(part.sections, { ...address, matraIndex: address.matraIndex - part.startIndex });
}

/** Past the end of its part, `address` is on the next sam of that part's last section. */
export function locateInPart({ sections }: Composition, address: PartAddress): MatraLocation {
  const part = getPart(sections, address.partIndex);
  const location = locateMatra(part.sections, address.matraIndex - part.startIndex);
  return { ...location, sectionIndex: part.sectionIndex + location.sectionIndex };
}

/** The part's name, or the composition's type for an unnamed first part. */
export function getPartTitle({ type }: Composition, part: Part): string {
  return getItemAt(part.sections, 0).name || capitalizeWord(type);
}

export function getPartAim({ landingMatra }: Composition, part: Part): Aim {
  return getItemAt(part.sections, 0).aim ?? landingMatra;
}

/** The share of `range` in each part that it touches, in order. */
export function splitRangeByPart(
  sections: readonly Section[],
  range: MatraRange,
): (MatraRange & PartLayer)[] {
  return listParts(sections)
    .map(({ partIndex, startIndex, endIndex }) => ({
      partIndex,
      layerIndex: range.layerIndex,
      startIndex: Math.max(startIndex, range.startIndex),
      endIndex: Math.min(endIndex, range.endIndex),
    }))
    .filter(({ startIndex, endIndex }) => startIndex < endIndex);
}
