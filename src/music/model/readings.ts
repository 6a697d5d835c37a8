import type { SavedReading, Section } from './composition';
import { countSectionMatras } from './grid';
import { addTicks, getMatraTick, type GridRange, type Ticks } from './time';

/** A saved reading with its position on the grid. */
export interface PlacedReading
  extends GridRange, Omit<SavedReading, 'offsetTicks' | 'lengthTicks'> {}

export function listReadings(sections: readonly Section[]): PlacedReading[] {
  let sectionStartIndex = 0;
  return sections.flatMap((section) => {
    const sectionTick = getMatraTick(sectionStartIndex);
    sectionStartIndex += countSectionMatras(section);
    return section.readings.map(({ offsetTicks, lengthTicks, ...reading }) => ({
      ...reading,
      startTick: addTicks(sectionTick, offsetTicks),
      endTick: addTicks(sectionTick, offsetTicks + lengthTicks),
    }));
  });
}

export function moveReading(reading: PlacedReading, ticks: Ticks): PlacedReading {
  return {
    ...reading,
    startTick: addTicks(reading.startTick, ticks),
    endTick: addTicks(reading.endTick, ticks),
  };
}
