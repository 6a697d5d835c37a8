/** In chromatic order, so a swara's index is its distance from Sa in semitones. */
export const SWARAS = ['S', 'r', 'R', 'g', 'G', 'm', 'M', 'P', 'd', 'D', 'n', 'N'] as const;
export type Swara = (typeof SWARAS)[number];

export const OCTAVES = ['mandra', 'madhya', 'taar'] as const;
export type Octave = (typeof OCTAVES)[number];

export interface SwaraUnit {
  readonly kind: 'swara';
  readonly value: Swara;
  readonly octave: Octave;
}

export interface BolUnit {
  readonly kind: 'bol';
  /** Lower-case ASCII letters; see `isValidBol`. */
  readonly value: string;
  readonly octave: null;
}

export const SUSTAIN = { kind: 'sustain', value: '-', octave: null } as const;
export const REST = { kind: 'rest', value: ',', octave: null } as const;

export type SoundUnit = SwaraUnit | BolUnit;
export type Unit = SoundUnit | typeof SUSTAIN | typeof REST;

export function createSwara(value: Swara, octave: Octave = 'madhya'): SwaraUnit {
  return { kind: 'swara', value, octave };
}

export function createBol(value: string): BolUnit {
  return { kind: 'bol', value, octave: null };
}

export function isSoundUnit(unit: Unit): unit is SoundUnit {
  return unit.kind === 'swara' || unit.kind === 'bol';
}

export function areUnitsEqual(left: Unit, right: Unit): boolean {
  return left.value === right.value && left.octave === right.octave;
}
