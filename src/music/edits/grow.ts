import { getItemAt } from '../../utils/arrays';
import { createFailure, createSuccess, type Result } from '../../utils/result';
import { getTaal } from '../catalog';
import { countMatras, MAX_MATRA_COUNT, replaceSections, type Composition } from '../model';
import { layOutSection } from './avartans';

export const TOO_LONG_REASON = `A composition holds up to ${MAX_MATRA_COUNT} matras.`;

/** Appends whole avartans until the grid has `matraCount` matras. Overflow starts a new section. */
export function growComposition(composition: Composition, matraCount: number): Result<Composition> {
  const currentCount = countMatras(composition.sections);
  if (matraCount <= currentCount) return createSuccess(composition);

  const lastSection = getItemAt(composition.sections, -1);
  const taal = getTaal(lastSection.taalId);
  const addedAvartans = Math.ceil((matraCount - currentCount) / taal.matras);
  if (currentCount + addedAvartans * taal.matras > MAX_MATRA_COUNT) {
    return createFailure(TOO_LONG_REASON);
  }

  const grown = layOutSection(lastSection, (lastSection.avartans + addedAvartans) * taal.matras);
  const sections = [...composition.sections.slice(0, -1), ...grown];
  return createSuccess(replaceSections(composition, sections));
}

export function appendAvartan(composition: Composition): Result<Composition> {
  return growComposition(composition, countMatras(composition.sections) + 1);
}
