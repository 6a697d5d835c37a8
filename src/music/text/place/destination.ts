// Where in a composition each section of a text belongs.
import { getItemAt } from '../../../utils/arrays';
import {
  createComposition,
  findWrittenRange,
  listParts,
  type Composition,
  type Part,
} from '../../model';
import { getPartKey } from '../classify/vocabulary';

export function isBlank({ sections }: Composition | Part): boolean {
  return findWrittenRange(sections) === null;
}

/** Whether `composition` has only the blank section that it was created with. */
export function isUnprepared(composition: Composition): boolean {
  const { sections } = composition;
  const defaultName = getItemAt(createComposition(composition).sections, 0).name;
  return (
    sections.length === 1 &&
    ['', defaultName].includes(getItemAt(sections, 0).name) &&
    isBlank(composition)
  );
}

/** The blank part that the user prepared for a section called `name`. An unnamed first part takes any first section. */
export function findPreparedPart(
  { sections }: Composition,
  name: string,
  isFirst: boolean,
): Part | undefined {
  const parts = listParts(sections);
  const key = getPartKey(name);
  const named = parts.find(
    (part) => name !== '' && getPartKey(getItemAt(part.sections, 0).name) === key && isBlank(part),
  );
  const firstPart = getItemAt(parts, 0);
  const takesFirstPart =
    isFirst && (name === '' || getItemAt(sections, 0).name === '') && isBlank(firstPart);
  return named ?? (takesFirstPart ? firstPart : undefined);
}
