import { getItemAt, repeatItem } from '../arrays';
import {
  createBlankSection,
  replaceSections,
  type Composition,
  type Section,
} from '../composition';
import { countMatras } from '../grid';
import { MAX_AVARTAN_COUNT, MAX_MATRA_COUNT } from '../limits';
import { createFailure, createSuccess, type Result } from '../result';
import { getTaal } from '../taal';

export const TOO_LONG_REASON = `A composition holds up to ${MAX_MATRA_COUNT} matras.`;

/** Pads with blanks or truncates. Callers confirm before truncating written cells. */
export function resizeSection(section: Omit<Section, 'avartans'>, avartans: number): Section {
  const matraCount = avartans * getTaal(section.taalId).matras;
  const layers = section.layers.map((layer) =>
    layer.slice(0, matraCount).concat(repeatItem(null, Math.max(0, matraCount - layer.length))),
  );
  return { ...section, avartans, layers };
}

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

  const totalAvartans = lastSection.avartans + addedAvartans;
  const sections = composition.sections.slice(0, -1);
  sections.push(resizeSection(lastSection, Math.min(totalAvartans, MAX_AVARTAN_COUNT)));
  for (
    let remaining = totalAvartans - MAX_AVARTAN_COUNT;
    remaining > 0;
    remaining -= MAX_AVARTAN_COUNT
  ) {
    sections.push(
      createBlankSection(
        taal.id,
        Math.min(remaining, MAX_AVARTAN_COUNT),
        lastSection.layers.length,
      ),
    );
  }
  return createSuccess(replaceSections(composition, sections));
}

export function appendAvartan(composition: Composition): Result<Composition> {
  return growComposition(composition, countMatras(composition.sections) + 1);
}
