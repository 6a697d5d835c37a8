import { getStartMatra } from '../../edits';
import { getPart, getPartAim, type Composition } from '../../model';

/** The matra number where the first part's notes begin. */
export function getMukhdaMatra(composition: Composition): number {
  return getStartMatra(composition);
}

/** The matra number on which the tihais of a part should land. */
export function getAimMatra(composition: Composition, partIndex: number): number {
  const aim = getPartAim(composition, getPart(composition.sections, partIndex));
  return aim === 'mukhda' ? getMukhdaMatra(composition) : aim;
}
