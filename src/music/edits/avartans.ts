// Fits cells into whole avartans.
import { repeatItem } from '../../utils/arrays';
import { getTaal } from '../catalog';
import { MAX_AVARTAN_COUNT, TICKS_PER_MATRA, type Section } from '../model';

/** A section whose layers may have any length. */
type SectionContent = Pick<Section, 'name' | 'taalId' | 'layers'> & Partial<Section>;

/** Pads with blanks or truncates.  */
export function resizeSection(section: SectionContent, avartans: number): Section {
  const matraCount = avartans * getTaal(section.taalId).matras;
  const layers = section.layers.map((layer) =>
    layer.slice(0, matraCount).concat(repeatItem(null, Math.max(0, matraCount - layer.length))),
  );
  return { aim: null, readings: [], ...section, avartans, layers };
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

/** Avartans [startIndex, endIndex) as a section. Only the first slice keeps the name and aim. */
export function sliceSection(
  section: SectionContent,
  startIndex: number,
  endIndex: number,
): Section {
  const { matras } = getTaal(section.taalId);
  const cycleTicks = matras * TICKS_PER_MATRA;
  const layers = section.layers.map((layer) => layer.slice(startIndex * matras));
  const readings = (section.readings ?? [])
    .filter(
      ({ offsetTicks }) =>
        offsetTicks >= startIndex * cycleTicks && offsetTicks < endIndex * cycleTicks,
    )
    .map((reading) => ({ ...reading, offsetTicks: reading.offsetTicks - startIndex * cycleTicks }));
  const heading = startIndex === 0 ? {} : { name: '', aim: null };
  return resizeSection({ ...section, ...heading, readings, layers }, endIndex - startIndex);
}
