// Facts measured on finished notes. Every claim that an explanation makes about a melody is here.
import type { Raag } from '../../../src/music/catalog';
import {
  areUnitsEqual,
  describeSwara,
  findSwaraAtPitch,
  getPitch,
  SWARA_INFO,
  type Octave,
  type SwaraUnit,
  type Unit,
} from '../../../src/music/units';
import { getItemAt } from '../../../src/utils/arrays';
import { sumNumbers } from '../../../src/utils/numbers';
import type { Preferences, Traits } from '../preferences';

const MIN_DIRECTED_SEMITONES = 3;

export function listSwaras(units: readonly Unit[]): SwaraUnit[] {
  return units.filter((unit) => unit.kind === 'swara');
}

/** One letter for each swara, without octaves, so that `includes` finds a figure in any octave. */
export function spellUnits(units: readonly Unit[]): string {
  return units.reduce((text, unit) => text + unit.value, '');
}

/** From mandra Pa to taar Ga. */
export function isComfortablePitch(pitch: number): boolean {
  return pitch >= -5 && pitch <= 16;
}

export function measureMeanPitch(swaras: readonly SwaraUnit[]): number {
  return sumNumbers(swaras.map(getPitch)) / swaras.length;
}

/** Semitones from the first swara to the last. */
export function measureTravel(swaras: readonly SwaraUnit[]): number {
  return getPitch(getItemAt(swaras, -1)) - getPitch(getItemAt(swaras, 0));
}

/** How often the melody changes direction. */
export function countTurns(swaras: readonly SwaraUnit[]): number {
  const pitches = swaras.map(getPitch);
  const directions = pitches
    .slice(1)
    .map((pitch, index) => Math.sign(pitch - getItemAt(pitches, index)))
    .filter((direction) => direction !== 0);
  return directions.slice(1).filter((direction, index) => direction !== directions[index]).length;
}

/** True for a stretch of the raag's scale with no turn and no skip, such as g R S. */
export function isBareRun(raag: Raag, swaras: readonly SwaraUnit[]): boolean {
  if (countTurns(swaras) > 0) return false;
  const pitches = swaras.map(getPitch);
  const syllables = new Set(swaras.map(({ value }) => SWARA_INFO[value].syllable));
  for (let pitch = Math.min(...pitches); pitch < Math.max(...pitches); pitch++) {
    const value = findSwaraAtPitch(pitch)?.value;
    if (value && raag.swaras.has(value) && !syllables.has(SWARA_INFO[value].syllable)) return false;
  }
  // Paired notes, as in Kafi's S S R R g g, are a figure.
  return pitches.length - new Set(pitches).size < 2;
}

/** Low music averages under komal Ga and enters mandra; high, over komal Dha and enters taar. */
export function classifyRegister(swaras: readonly SwaraUnit[]): Traits['register'] {
  const meanPitch = measureMeanPitch(swaras);
  const reachesOctave = (octave: Octave) => swaras.some((swara) => swara.octave === octave);
  if (meanPitch < 3 && reachesOctave('mandra')) return 'low';
  return meanPitch > 8 && reachesOctave('taar') ? 'high' : 'middle';
}

export function classifyDirection(swaras: readonly SwaraUnit[]): Traits['direction'] {
  const travel = measureTravel(swaras);
  if (Math.abs(travel) < MIN_DIRECTED_SEMITONES) return undefined;
  return travel > 0 ? 'rising' : 'falling';
}

function containsPhrase(units: readonly Unit[], phrase: readonly Unit[]): boolean {
  return units.some(
    (_, start) =>
      start + phrase.length <= units.length &&
      phrase.every((unit, offset) => areUnitsEqual(unit, getItemAt(units, start + offset))),
  );
}

/** The traits that a tihai of swaras and a surmalika share. */
export function measureMelody(
  units: readonly Unit[],
  { phrase, omittedSwaras }: Preferences,
): Traits {
  const swaras = listSwaras(units);
  const ending = getItemAt(swaras, -1);
  const hasOmittedSwara = swaras.some(({ value }) => omittedSwaras?.includes(value));
  return {
    kind: 'swara',
    endingSwara: ending.value,
    endingPitch: getPitch(ending),
    omittedSwaras: hasOmittedSwara ? undefined : omittedSwaras,
    phrase: phrase && containsPhrase(units, phrase) ? phrase : undefined,
  };
}

/** "Ga, the vadi," for use inside a sentence. */
export function describeRole(raag: Raag, swara: SwaraUnit): string {
  const name = describeSwara(swara);
  if (swara.value === raag.vadi) return `${name}, the vadi,`;
  return swara.value === raag.samvadi ? `${name}, the samvadi,` : name;
}
