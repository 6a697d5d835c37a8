import { getItemAt } from '../../utils/arrays';
import { wrapIndex } from '../../utils/numbers';
import { createSwara, OCTAVES, setOrnaments, SWARAS, type Swara, type SwaraUnit } from './unit';

interface SwaraInfo {
  readonly syllable: string;
  readonly devanagari: string;
  readonly variant: 'shuddha' | 'komal' | 'tivra';
}

export const SWARA_INFO: Readonly<Record<Swara, SwaraInfo>> = {
  S: { syllable: 'Sa', devanagari: 'सा', variant: 'shuddha' },
  r: { syllable: 'Re', devanagari: 'रे', variant: 'komal' },
  R: { syllable: 'Re', devanagari: 'रे', variant: 'shuddha' },
  g: { syllable: 'Ga', devanagari: 'ग', variant: 'komal' },
  G: { syllable: 'Ga', devanagari: 'ग', variant: 'shuddha' },
  m: { syllable: 'Ma', devanagari: 'म', variant: 'shuddha' },
  M: { syllable: 'Ma', devanagari: 'म', variant: 'tivra' },
  P: { syllable: 'Pa', devanagari: 'प', variant: 'shuddha' },
  d: { syllable: 'Dha', devanagari: 'ध', variant: 'komal' },
  D: { syllable: 'Dha', devanagari: 'ध', variant: 'shuddha' },
  n: { syllable: 'Ni', devanagari: 'नि', variant: 'komal' },
  N: { syllable: 'Ni', devanagari: 'नि', variant: 'shuddha' },
};

export const TAAR_SA_PITCH = SWARAS.length;

/** Semitones from madhya Sa: mandra Ni is -1 and taar Sa is 12. */
export function getPitch(swara: SwaraUnit): number {
  return SWARAS.indexOf(swara.value) + (OCTAVES.indexOf(swara.octave) - 1) * SWARAS.length;
}

/** Inverse of `getPitch`. Returns null when `pitch` is outside the three octaves. */
export function findSwaraAtPitch(pitch: number): SwaraUnit | null {
  const octave = OCTAVES[Math.floor(pitch / SWARAS.length) + 1];
  return octave ? createSwara(getItemAt(SWARAS, wrapIndex(pitch, SWARAS.length)), octave) : null;
}

/** Maps the pitch of `swara` and of its kan. Returns null if any leaves the three octaves. */
export function transposeSwara(
  swara: SwaraUnit,
  mapPitch: (pitch: number) => number,
): SwaraUnit | null {
  const transposed = findSwaraAtPitch(mapPitch(getPitch(swara)));
  const kan = (swara.kan ?? []).map((grace) => findSwaraAtPitch(mapPitch(getPitch(grace))));
  if (!transposed || !kan.every((grace) => grace !== null)) return null;
  return setOrnaments({ ...swara, ...transposed }, { kan });
}

/** Whether `swaras` has another form of `swara`, as m is of M. */
export function hasOtherForm(swaras: Iterable<Swara>, swara: Swara): boolean {
  return [...swaras].some(
    (other) => other !== swara && SWARA_INFO[other].syllable === SWARA_INFO[swara].syllable,
  );
}

/** The spoken name: "Pa", "komal Ni" or "taar Sa". */
export function describeSwara({ value, octave }: SwaraUnit): string {
  const { syllable, variant } = SWARA_INFO[value];
  const name = variant === 'shuddha' ? syllable : `${variant} ${syllable}`;
  return octave === 'madhya' ? name : `${octave} ${name}`;
}
