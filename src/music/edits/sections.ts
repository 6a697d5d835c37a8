import { getItemAt, replaceItem } from '../../utils/arrays';
import { createFailure, createSuccess, type Result } from '../../utils/result';
import { getTaal } from '../catalog';
import {
  countMatras,
  countSectionMatras,
  findLongestTaalLength,
  findWrittenRange,
  getSectionPart,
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

  const { landingMatra, startMatra } = composition;
  const longestTaal = findLongestTaalLength(sections);
  return createSuccess({
    ...replaceSections(composition, sections),
    landingMatra: landingMatra > longestTaal ? 1 : landingMatra,
    startMatra: startMatra > getTaal(getItemAt(sections, 0).taalId).matras ? 1 : startMatra,
  });
}

type PartHeading = Pick<Section, 'name' | 'aim'>;

export function updateSectionHeading(
  composition: Composition,
  sectionIndex: number,
  changes: Partial<PartHeading>,
): Composition {
  const section = { ...getItemAt(composition.sections, sectionIndex), ...changes };
  return replaceSections(composition, replaceItem(composition.sections, sectionIndex, section));
}

function getHeading({ name, aim }: Section): PartHeading {
  return { name, aim };
}

/** A section that continues the removed one inherits its heading, so the part survives. */
export function removeSection(composition: Composition, sectionIndex: number): Result<Composition> {
  const part = getSectionPart(composition.sections, sectionIndex);
  const [first, second] = part.sections;
  return first && second && part.sectionIndex === sectionIndex
    ? spliceSections(composition, sectionIndex, 2, [{ ...second, ...getHeading(first) }])
    : spliceSections(composition, sectionIndex, 1, []);
}

/** Swaps the sections at `sectionIndex` and `sectionIndex + 1` of one part. The heading stays first. */
export function swapSections(composition: Composition, sectionIndex: number): Result<Composition> {
  const first = getItemAt(composition.sections, sectionIndex);
  const second = getItemAt(composition.sections, sectionIndex + 1);
  return spliceSections(composition, sectionIndex, 2, [
    { ...second, ...getHeading(first) },
    { ...first, ...getHeading(second) },
  ]);
}

/** Ends the readings whose notes would be cut or separated if the section had `matraCount` matras. */
function removeCutReadings(section: Section, matraCount: number): Section {
  const keptTicks = Math.min(matraCount, countSectionMatras(section)) * TICKS_PER_MATRA;
  return {
    ...section,
    readings: section.readings.filter(
      ({ offsetTicks, lengthTicks }) => offsetTicks + lengthTicks <= keptTicks,
    ),
  };
}

export function setAvartanCount(
  composition: Composition,
  sectionIndex: number,
  avartans: number,
): Result<Composition> {
  const section = getItemAt(composition.sections, sectionIndex);
  const matraCount = avartans * getTaal(section.taalId).matras;
  return spliceSections(composition, sectionIndex, 1, [
    resizeSection(removeCutReadings(section, matraCount), avartans),
  ]);
}

/** Re-lays the cells in `taalId`. Cells past the new length are removed or kept in more avartans. */
export function changeSectionTaal(
  composition: Composition,
  sectionIndex: number,
  taalId: string,
  overflow: 'remove' | 'keep',
): Result<Composition> {
  const section = getItemAt(composition.sections, sectionIndex);
  const keptCount = overflow === 'keep' ? (findWrittenRange([section])?.endIndex ?? 0) : 0;
  const matraCount = Math.max(section.avartans * getTaal(taalId).matras, keptCount);
  return spliceSections(
    composition,
    sectionIndex,
    1,
    layOutSection({ ...removeCutReadings(section, matraCount), taalId }, matraCount),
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
