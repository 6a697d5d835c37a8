import {
  countLayers,
  MAX_LAYER_COUNT,
  MAX_NOTES_LENGTH,
  MAX_SECTION_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  type Composition,
  type Section,
} from '../../music/model';
import { memoizeByIdentity } from '../../utils/memoize';
import { sumNumbers } from '../../utils/numbers';
import { createFailure, type Failure } from '../../utils/result';
import { encodeSection } from './compositionFormat';

// Android can write a row over 900 KB but may fail to read it back. The rest is for other fields.
const MAX_SECTIONS_BYTE_LENGTH = 880_000;

const measureSectionBytes = memoizeByIdentity(
  (section: Section) => new TextEncoder().encode(JSON.stringify(encodeSection(section))).length,
);

function isTooLarge(sections: readonly Section[]): boolean {
  return sumNumbers(sections.map(measureSectionBytes)) > MAX_SECTIONS_BYTE_LENGTH;
}

/** Why `composition` could not be stored and read back, or null if it can. */
export function findLimitViolation({ title, notes, sections }: Composition): Failure | null {
  if (title.trim() === '' || title.length > MAX_TITLE_LENGTH) {
    return createFailure(`A title has 1 to ${MAX_TITLE_LENGTH} characters.`);
  }
  if (notes.length > MAX_NOTES_LENGTH) {
    return createFailure(`Notes hold up to ${MAX_NOTES_LENGTH} characters.`);
  }
  if (sections.some(({ name }) => name.length > MAX_SECTION_NAME_LENGTH)) {
    return createFailure(`A section’s name holds up to ${MAX_SECTION_NAME_LENGTH} characters.`);
  }
  if (countLayers(sections) > MAX_LAYER_COUNT) {
    return createFailure(`A composition holds up to ${MAX_LAYER_COUNT} layers.`);
  }
  return isTooLarge(sections)
    ? createFailure('This piece would be too large to save. Continue it in a new composition.')
    : null;
}
