// Edits on whole parts.
import { getItemAt, replaceItem } from '../../utils/arrays';
import type { Result } from '../../utils/result';
import {
  countLayers,
  createBlankSection,
  getPart,
  getPartTitle,
  getSectionPart,
  listParts,
  MAX_SECTION_NAME_LENGTH,
  type Aim,
  type Composition,
  type Section,
} from '../model';
import { replacePart } from './grow';
import { spliceSections, updateSectionHeading } from './sections';

const FOLLOWING_PART_NAMES = new Map([
  ['sthayi', 'Antara'],
  ['स्थायी', 'अंतरा'],
]);

/** An unused name: Antara after Sthayi, Taan 4 after Taan 3, otherwise Tihai 2. */
function getNextPartName(sections: readonly Section[], previousName: string): string {
  const usedNames = new Set(sections.map(({ name }) => name));
  const followingName = FOLLOWING_PART_NAMES.get(previousName.trim().toLowerCase());
  if (followingName && !usedNames.has(followingName)) return followingName;

  const hasRoomForDigit = previousName.length < MAX_SECTION_NAME_LENGTH;
  const numbered = hasRoomForDigit ? /^(|.*\D)(\d{1,4})$/.exec(previousName.trim()) : null;
  const [, prefix = 'Tihai ', digits = '1'] = numbered ?? [];
  let number = Number(digits) + 1;
  while (usedNames.has(prefix + number)) number++;
  return prefix + number;
}

/** Adds a blank part after the one at `partIndex`, with its aim, in the taal where it ends. */
export function addPartAfter(composition: Composition, partIndex: number): Result<Composition> {
  const { sections } = composition;
  const part = getPart(sections, partIndex);
  const { name, aim } = getItemAt(part.sections, 0);
  const section = createBlankSection(getItemAt(part.sections, -1).taalId, 1, countLayers(sections));
  return replacePart(composition, part, [
    ...part.sections,
    { ...section, name: getNextPartName(sections, name), aim },
  ]);
}

/** Duplicates the part that the section begins, or the section alone if it continues a part. */
export function duplicateSection(
  composition: Composition,
  sectionIndex: number,
): Result<Composition> {
  const { sections } = composition;
  const section = getItemAt(sections, sectionIndex);
  const part = getSectionPart(sections, sectionIndex);
  if (part.sectionIndex !== sectionIndex) {
    return spliceSections(composition, sectionIndex + 1, 0, [section]);
  }
  const renamed = { ...section, name: getNextPartName(sections, section.name) };
  return replacePart(composition, part, [
    ...part.sections,
    ...replaceItem(part.sections, 0, renamed),
  ]);
}

/** Swaps the parts at `partIndex` and `partIndex + 1`. */
export function swapParts(composition: Composition, partIndex: number): Result<Composition> {
  const first = getPart(composition.sections, partIndex);
  const second = getPart(composition.sections, partIndex + 1);
  // Without a name, a part that moves down would merge into the one above it.
  const named = { ...getItemAt(first.sections, 0), name: getPartTitle(composition, first) };
  const swapped = [...second.sections, ...replaceItem(first.sections, 0, named)];
  return spliceSections(composition, first.sectionIndex, swapped.length, swapped);
}

/** In a composition with one part, a matra becomes the composition's own `landingMatra`. */
export function setPartAim(composition: Composition, partIndex: number, aim: Aim): Composition {
  const { sections } = composition;
  return listParts(sections).length === 1 && aim !== 'mukhda'
    ? updateSectionHeading({ ...composition, landingMatra: aim }, 0, { aim: null })
    : updateSectionHeading(composition, getPart(sections, partIndex).sectionIndex, { aim });
}
