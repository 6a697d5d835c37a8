import isDeepEqual from 'fast-deep-equal';
import {
  countSectionMatras,
  getMatraTick,
  listReadings,
  replaceSections,
  type Composition,
  type GridRange,
  type PlacedReading,
  type Section,
} from '../model';

/** Stores each reading in the section where it starts. Unchanged sections keep their identity. */
export function storeReadings(
  sections: readonly Section[],
  placedReadings: readonly PlacedReading[],
): Section[] {
  let endIndex = 0;
  return sections.map((section) => {
    const sectionTick = getMatraTick(endIndex);
    endIndex += countSectionMatras(section);
    const readings = placedReadings
      .filter(({ startTick }) => startTick >= sectionTick && startTick < getMatraTick(endIndex))
      .map(({ startTick, endTick, ...reading }) => ({
        ...reading,
        offsetTicks: startTick - sectionTick,
        lengthTicks: endTick - startTick,
      }));
    return isDeepEqual(readings, section.readings) ? section : { ...section, readings };
  });
}

export function overlapsReading(
  reading: PlacedReading,
  layerIndex: number,
  range: GridRange,
): boolean {
  return (
    reading.layerIndex === layerIndex &&
    reading.startTick < range.endTick &&
    reading.endTick > range.startTick
  );
}

/** Removes the readings of one layer that overlap `range`. */
export function removeReadings(
  composition: Composition,
  layerIndex: number,
  range: GridRange,
): Composition {
  const { sections } = composition;
  const kept = listReadings(sections).filter(
    (reading) => !overlapsReading(reading, layerIndex, range),
  );
  return replaceSections(composition, storeReadings(sections, kept));
}

/** Saves `reading` in place of any that it overlaps. */
export function saveReading(composition: Composition, reading: PlacedReading): Composition {
  const { sections } = removeReadings(composition, reading.layerIndex, reading);
  return replaceSections(
    composition,
    storeReadings(sections, [...listReadings(sections), reading]),
  );
}
