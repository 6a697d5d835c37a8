import { getItemAt } from '../../utils/arrays';
import { createFailure, createSuccess, type Result } from '../../utils/result';
import {
  countMatras,
  countSectionMatras,
  listParts,
  MAX_MATRA_COUNT,
  replaceSections,
  type Composition,
  type Part,
  type Section,
} from '../model';
import { layOutSection } from './avartans';

export const TOO_LONG_REASON = `A composition holds up to ${MAX_MATRA_COUNT} matras.`;

/** Appends whole avartans until `sections` have `matraCount` matras. Overflow starts a new section. */
export function growSections(sections: readonly Section[], matraCount: number): readonly Section[] {
  const missingCount = matraCount - countMatras(sections);
  if (missingCount <= 0) return sections;
  const lastSection = getItemAt(sections, -1);
  return [
    ...sections.slice(0, -1),
    ...layOutSection(lastSection, countSectionMatras(lastSection) + missingCount),
  ];
}

/** Replaces the sections of `part`. Every other section keeps its identity. */
export function replacePart(
  composition: Composition,
  part: Part,
  partSections: readonly Section[],
): Result<Composition> {
  const sections = [
    ...composition.sections.slice(0, part.sectionIndex),
    ...partSections,
    ...composition.sections.slice(part.sectionIndex + part.sections.length),
  ];
  if (countMatras(sections) > MAX_MATRA_COUNT) return createFailure(TOO_LONG_REASON);
  return createSuccess(replaceSections(composition, sections));
}

export function appendAvartan(composition: Composition): Result<Composition> {
  const part = getItemAt(listParts(composition.sections), -1);
  return replacePart(
    composition,
    part,
    growSections(part.sections, countMatras(part.sections) + 1),
  );
}
