import { createFailure, createSuccess, type Result } from '../../utils/result';
import type { Raag } from '../catalog';
import { MAX_SEED_LENGTH } from '../model';
import { normalizeText, readSwaraWord } from '../text';
import { formatToken, type SwaraUnit, type Unit } from '../units';
import { MAX_GROUPING, MIN_GROUPING } from './generate';

export const CLASSIC_SEEDS = [
  'SS',
  'SR',
  'SG',
  'SRG',
  'SRS',
  'GRS',
  'SRGm',
  'SGRS',
  'SRGR',
  'SRSRG',
  'SRGRS',
  'SSRRGG',
  'SRGSRGm',
  'SRGmmGRS',
];

const FALLBACK_GROUPING = 4;

/** Spaces and commas between swaras are ignored, since a seed has no rhythm. */
export function readSeed(text: string, raag: Raag): Result<SwaraUnit[]> {
  const seed: SwaraUnit[] = [];
  for (const word of normalizeText(text).split(/[\s,]+/)) {
    const units = readSwaraWord(word, raag);
    if (!units.ok) return units;
    if (
      units.value.some((unit) => unit.kind !== 'swara' || unit.kan || unit.meend || unit.khatka)
    ) {
      return createFailure('A seed has swaras only, with no holds or ornaments.');
    }
    seed.push(...units.value.filter((unit) => unit.kind === 'swara'));
  }
  if (seed.length === 0) return createFailure('Type a seed such as SRG, or choose a pattern.');
  return seed.length > MAX_SEED_LENGTH
    ? createFailure(`A seed holds up to ${MAX_SEED_LENGTH} swaras.`)
    : createSuccess(seed);
}

/** The seed's length, or for a longer seed the largest grouping that divides it. */
export function getDefaultGrouping(seedLength: number): number {
  if (seedLength < MIN_GROUPING) return MIN_GROUPING;
  for (let grouping = MAX_GROUPING; grouping >= MIN_GROUPING; grouping--) {
    if (seedLength % grouping === 0) return grouping;
  }
  return FALLBACK_GROUPING;
}

export function formatSeed(seed: readonly Unit[]): string {
  return seed.map(formatToken).join('');
}
