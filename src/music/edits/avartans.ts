// Fits cells into whole avartans.
import { repeatItem } from '../../utils/arrays';
import { getTaal } from '../catalog';
import { MAX_AVARTAN_COUNT, type Section } from '../model';

/** A section whose layers may have any length. */
type SectionContent = Omit<Section, 'avartans'>;

/** Pads with blanks or truncates. Callers confirm before truncating written cells. */
export function resizeSection(section: SectionContent, avartans: number): Section {
  const matraCount = avartans * getTaal(section.taalId).matras;
  const layers = section.layers.map((layer) =>
    layer.slice(0, matraCount).concat(repeatItem(null, Math.max(0, matraCount - layer.length))),
  );
  return { ...section, avartans, layers };
}

export function countContentMatras({ layers }: Pick<Section, 'layers'>): number {
  return Math.max(...layers.map((layer) => layer.length));
}

/** Lays the first `matraCount` cells of `section` into whole avartans, in several sections if needed. */
export function layOutSection(
  section: SectionContent,
  matraCount = countContentMatras(section),
): Section[] {
  const { matras } = getTaal(section.taalId);
  const totalAvartans = Math.max(1, Math.ceil(matraCount / matras));
  const sections: Section[] = [];
  for (let first = 0; first < totalAvartans; first += MAX_AVARTAN_COUNT) {
    sections.push(sliceSection(section, first, Math.min(totalAvartans, first + MAX_AVARTAN_COUNT)));
  }
  return sections;
}

/** Avartans [startIndex, endIndex) as a section. Only a slice from the start keeps the name. */
export function sliceSection(
  section: SectionContent,
  startIndex: number,
  endIndex: number,
): Section {
  const layers = section.layers.map((layer) =>
    layer.slice(startIndex * getTaal(section.taalId).matras),
  );
  return resizeSection(
    { ...section, name: startIndex === 0 ? section.name : '', layers },
    endIndex - startIndex,
  );
}
