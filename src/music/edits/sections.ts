import { getItemAt } from '../../utils/arrays';
import { createFailure, createSuccess, type Result } from '../../utils/result';
import { getTaal } from '../catalog';
import {
  countLayers,
  countMatras,
  countSectionMatras,
  createBlankSection,
  findLongestTaalLength,
  isMatraWritten,
  MAX_MATRA_COUNT,
  replaceSections,
  TICKS_PER_MATRA,
  type Composition,
  type Section,
} from '../model';
import { layOutSection, resizeSection, sliceSection } from './avartans';
import { TOO_LONG_REASON } from './grow';
import { findBolViolation } from './write';

/** Replaces `removedCount` sections at `sectionIndex`, like Array.prototype.splice. */
export function spliceSections(
  composition: Composition,
  sectionIndex: number,
  removedCount: number,
  inserted: readonly Section[],
): Result<Composition> {
  const before = composition.sections.slice(0, sectionIndex);
  const sections = [
    ...before,
    ...inserted,
    ...composition.sections.slice(sectionIndex + removedCount),
  ];
  if (sections.length === 0) return createFailure('A composition needs at least one section.');
  if (countMatras(sections) > MAX_MATRA_COUNT) return createFailure(TOO_LONG_REASON);
  const violation = findBolViolation(
    composition,
    inserted.flatMap(({ layers }) => layers.flat()),
  );
  if (violation) return violation;

  const { landingMatra, startMatra, savedReading } = composition;
  const longestTaal = findLongestTaalLength(sections);
  const removedEndTick =
    countMatras(composition.sections.slice(0, sectionIndex + removedCount)) * TICKS_PER_MATRA;
  const shiftTicks = (countMatras(sections) - countMatras(composition.sections)) * TICKS_PER_MATRA;
  return createSuccess({
    ...replaceSections(composition, sections),
    landingMatra: landingMatra > longestTaal ? 1 : landingMatra,
    startMatra: startMatra > longestTaal ? 1 : startMatra,
    savedReading:
      savedReading && savedReading.startTick >= removedEndTick
        ? { ...savedReading, startTick: savedReading.startTick + shiftTicks }
        : savedReading,
  });
}

export function appendSection(composition: Composition): Result<Composition> {
  const { sections } = composition;
  const lastSection = getItemAt(sections, -1);
  const section = createBlankSection(lastSection.taalId, 1, countLayers(sections));
  return spliceSections(composition, sections.length, 0, [
    { ...section, name: lastSection.name === 'Sthayi' ? 'Antara' : '' },
  ]);
}

export function renameSection(
  composition: Composition,
  sectionIndex: number,
  name: string,
): Composition {
  return replaceSections(
    composition,
    composition.sections.map((section, index) =>
      index === sectionIndex ? { ...section, name } : section,
    ),
  );
}

export function duplicateSection(
  composition: Composition,
  sectionIndex: number,
): Result<Composition> {
  return spliceSections(composition, sectionIndex + 1, 0, [
    getItemAt(composition.sections, sectionIndex),
  ]);
}

export function removeSection(composition: Composition, sectionIndex: number): Result<Composition> {
  return spliceSections(composition, sectionIndex, 1, []);
}

/** Swaps the sections at `sectionIndex` and `sectionIndex + 1`. */
export function swapSections(composition: Composition, sectionIndex: number): Result<Composition> {
  const swapped = composition.sections.slice(sectionIndex, sectionIndex + 2).reverse();
  return spliceSections({ ...composition, savedReading: null }, sectionIndex, 2, swapped);
}

export function setAvartanCount(
  composition: Composition,
  sectionIndex: number,
  avartans: number,
): Result<Composition> {
  return spliceSections(composition, sectionIndex, 1, [
    resizeSection(getItemAt(composition.sections, sectionIndex), avartans),
  ]);
}

/** Section offsets, from `startOffset` on, where any layer has content. */
export function listWrittenOffsets(section: Section, startOffset = 0): number[] {
  return Array.from({ length: countSectionMatras(section) }, (_, offset) => offset).filter(
    (offset) => offset >= startOffset && isMatraWritten(section, offset),
  );
}

/** Re-lays the cells in `taalId`. Cells past the new length are removed or kept in more avartans. */
export function changeSectionTaal(
  composition: Composition,
  sectionIndex: number,
  taalId: string,
  overflow: 'remove' | 'keep',
): Result<Composition> {
  const section = getItemAt(composition.sections, sectionIndex);
  const keptCount = overflow === 'keep' ? (listWrittenOffsets(section).at(-1) ?? 0) + 1 : 0;
  const matraCount = Math.max(section.avartans * getTaal(taalId).matras, keptCount);
  return spliceSections(
    composition,
    sectionIndex,
    1,
    layOutSection({ ...section, taalId }, matraCount),
  );
}

/** Splits a section so that one avartan is a section of its own, and returns that section's index. */
export function isolateAvartan(
  composition: Composition,
  sectionIndex: number,
  avartanIndex: number,
) {
  const section = getItemAt(composition.sections, sectionIndex);
  const parts = [
    sliceSection(section, 0, avartanIndex),
    sliceSection(section, avartanIndex, avartanIndex + 1),
    sliceSection(section, avartanIndex + 1, section.avartans),
  ].filter((part) => part.avartans > 0);
  const sections = composition.sections.flatMap((existing, index) =>
    index === sectionIndex ? parts : existing,
  );
  return {
    composition: replaceSections(composition, sections),
    sectionIndex: sectionIndex + (avartanIndex > 0 ? 1 : 0),
  };
}
