/** In chromatic order, so a swara's index is its distance from Sa in semitones. */
export const SWARAS = ['S', 'r', 'R', 'g', 'G', 'm', 'M', 'P', 'd', 'D', 'n', 'N'] as const;
export type Swara = (typeof SWARAS)[number];

export const OCTAVES = ['mandra', 'madhya', 'taar'] as const;
export type Octave = (typeof OCTAVES)[number];

export const MAX_KAN_LENGTH = 3;

/** Ornaments take no time. An absent ornament has no key, so equal notes are deeply equal. */
export interface Ornaments {
  /** One to MAX_KAN_LENGTH plain grace swaras before the note. */
  readonly kan?: readonly SwaraUnit[];
  /** A glide to the next swara, across holds. */
  readonly meend?: boolean;
  /** A turn through the raag's swaras above and below. */
  readonly khatka?: boolean;
}

export interface SwaraUnit extends Ornaments {
  readonly kind: 'swara';
  readonly value: Swara;
  readonly octave: Octave;
}

export interface BolUnit {
  readonly kind: 'bol';
  /** The bol as written; see `isValidBol`. */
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

/** Sets or removes the ornaments in `changes` and keeps the others. */
export function setOrnaments(swara: SwaraUnit, changes: Ornaments): SwaraUnit {
  const { kan = [], meend, khatka } = { ...swara, ...changes };
  return {
    ...createSwara(swara.value, swara.octave),
    ...(kan.length > 0 && { kan }),
    ...(meend && { meend }),
    ...(khatka && { khatka }),
  };
}

export function createBol(value: string): BolUnit {
  return { kind: 'bol', value, octave: null };
}

export function isSoundUnit(unit: Unit): unit is SoundUnit {
  return unit.kind === 'swara' || unit.kind === 'bol';
}

/** Ignores ornaments. */
export function areUnitsEqual(left: Unit, right: Unit): boolean {
  return left.value === right.value && left.octave === right.octave;
}
