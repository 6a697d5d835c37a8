import { memoizeByIdentity } from '../../../utils/memoize';
import { wrapIndex } from '../../../utils/numbers';
import {
  getPart,
  getPartAim,
  locateMatra,
  TICKS_PER_MATRA,
  type Composition,
  type Part,
  type Section,
  type TickLocation,
  type Ticks,
} from '../../model';
import { isSoundUnit } from '../../units';

const findSectionEntry = memoizeByIdentity((section: Section): number | null => {
  const offsets = section.layers
    .map((cells) => cells.findIndex((cell) => cell?.some(isSoundUnit)))
    .filter((offset) => offset >= 0);
  return offsets.length > 0 ? locateMatra([section], Math.min(...offsets)).matraNumber : null;
});

/** The matra number of the part's first stroke; null if it has none. */
export function findEntryMatra({ sections }: Part): number | null {
  return sections.map(findSectionEntry).find((matraNumber) => matraNumber !== null) ?? null;
}

/** The matra number where the first part's notes begin. */
export function getMukhdaMatra({ sections, startMatra }: Composition): number {
  return findEntryMatra(getPart(sections, 0)) ?? startMatra;
}

/** The matra number on which the tihais of a part should land. */
export function getAimMatra(composition: Composition, partIndex: number): number {
  const aim = getPartAim(composition, getPart(composition.sections, partIndex));
  return aim === 'mukhda' ? getMukhdaMatra(composition) : aim;
}

/** Signed distance from the nearest `aimMatra`, in the taal of `location`; positive is late. */
export function measureMiss(
  { matraNumber, offsetTicks, taal }: Pick<TickLocation, 'matraNumber' | 'offsetTicks' | 'taal'>,
  aimMatra: number,
): Ticks {
  const distance = (matraNumber - aimMatra) * TICKS_PER_MATRA + offsetTicks;
  // A taal that has no such matra must not pass by wrapping round.
  if (aimMatra > taal.matras) return distance;
  const cycleTicks = taal.matras * TICKS_PER_MATRA;
  const lateTicks = wrapIndex(distance, cycleTicks);
  return lateTicks > cycleTicks / 2 ? lateTicks - cycleTicks : lateTicks;
}
