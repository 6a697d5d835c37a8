// A seed is a shape in ladder steps, which is repeated up one ladder and mirrored down the other.
import { getItemAt } from '../../utils/arrays';
import type { Raag } from '../catalog';
import type { PaltaDirection } from '../model';
import { findSwaraAtPitch, getPitch, OCTAVES, TAAR_SA_PITCH, type SwaraUnit } from '../units';
import { getAscendingLadder, getDescendingLadder, type Ladder } from './ladder';

type Seed = readonly SwaraUnit[];

export interface SeedShape {
  /** Steps from a group's anchor, in the direction of travel. */
  readonly steps: readonly number[];
  /** The anchor of the first ascending group, as an index into the ascending ladder. */
  readonly anchorIndex: number;
  /** The seed is the first group of the descent instead of the ascent. */
  readonly isFalling: boolean;
  readonly offLadderSwaras: Seed;
}

const LETTERS = 'SRGMPDN';

function getLetterStep({ value, octave }: SwaraUnit): number {
  return LETTERS.indexOf(value.toUpperCase()) + (OCTAVES.indexOf(octave) - 1) * LETTERS.length;
}

/** A seed with any swara off the ladder counts its steps by letter. */
function locateSeed(seed: Seed, { pitches }: Ladder) {
  const offLadderSwaras = seed.filter((swara) => !pitches.includes(getPitch(swara)));
  const positions = seed.map((swara) =>
    offLadderSwaras.length > 0 ? getLetterStep(swara) : pitches.indexOf(getPitch(swara)),
  );
  return { positions, offLadderSwaras };
}

/** The anchor is the seed's first note if that is Sa or the ladder's foot, else its lowest. */
function analyzeRisingSeed(seed: Seed, raag: Raag): SeedShape {
  const ladder = getAscendingLadder(raag);
  const { positions, offLadderSwaras } = locateSeed(seed, ladder);
  const openingPitches = [0, getItemAt(ladder.pitches, ladder.footIndex)];
  const anchor = openingPitches.includes(getPitch(getItemAt(seed, 0)))
    ? getItemAt(positions, 0)
    : Math.min(...positions);
  return {
    steps: positions.map((position) => position - anchor),
    anchorIndex: offLadderSwaras.length > 0 ? ladder.footIndex : anchor,
    isFalling: false,
    offLadderSwaras,
  };
}

function analyzeFallingSeed(seed: Seed, raag: Raag): SeedShape {
  const { positions, offLadderSwaras } = locateSeed(seed, getDescendingLadder(raag));
  return {
    steps: positions.map((position) => getItemAt(positions, 0) - position),
    anchorIndex: getAscendingLadder(raag).footIndex,
    isFalling: true,
    offLadderSwaras,
  };
}

export function analyzeSeed(seed: Seed, raag: Raag): SeedShape {
  const pitches = seed.map(getPitch);
  const fallsFromTaarSa = pitches[0] === TAAR_SA_PITCH && Math.min(...pitches) < TAAR_SA_PITCH;
  return fallsFromTaarSa ? analyzeFallingSeed(seed, raag) : analyzeRisingSeed(seed, raag);
}

/** Null if a note leaves the three octaves. */
function buildGroup(
  ladder: Ladder,
  anchorIndex: number,
  steps: readonly number[],
  direction: 1 | -1,
): SwaraUnit[] | null {
  const group = steps.map((step) => {
    const pitch = ladder.pitches[anchorIndex + direction * step];
    return pitch === undefined ? null : findSwaraAtPitch(pitch);
  });
  return group.every((swara) => swara !== null) ? group : null;
}

/** The ladder of the ascent (1) or the descent (-1), and the anchor of its first group. */
function findWalkStart(raag: Raag, shape: SeedShape, direction: 1 | -1) {
  const ladder = direction > 0 ? getAscendingLadder(raag) : getDescendingLadder(raag);
  const startIndex = direction > 0 ? shape.anchorIndex : ladder.pitches.indexOf(TAAR_SA_PITCH);
  return { ladder, startIndex };
}

/** Repeats the shape along a ladder until a group reaches the end Sa. */
function walkLadder(raag: Raag, shape: SeedShape, direction: 1 | -1): SwaraUnit[] | null {
  const { ladder, startIndex } = findWalkStart(raag, shape, direction);
  const isAtEnd = (pitch: number) => (direction > 0 ? pitch >= TAAR_SA_PITCH : pitch <= 0);
  const swaras: SwaraUnit[] = [];
  for (let anchorIndex = startIndex; ; anchorIndex += direction) {
    const group = buildGroup(ladder, anchorIndex, shape.steps, direction);
    if (!group) return null;
    swaras.push(...group);
    if (group.map(getPitch).some(isAtEnd)) return swaras;
  }
}

/** The seed as typed if it is on the ladder, else the same shape at the ladder's start. */
export function fitSeed(raag: Raag, shape: SeedShape): SwaraUnit[] | null {
  const direction = shape.isFalling ? -1 : 1;
  const { ladder, startIndex } = findWalkStart(raag, shape, direction);
  return buildGroup(ladder, startIndex, shape.steps, direction);
}

/** The seed that a palta in `raag` is generated from, when `seed` is typed. */
export function getUsedSeed(seed: Seed, raag: Raag): Seed {
  return fitSeed(raag, analyzeSeed(seed, raag)) ?? seed;
}

/** Every note of the palta in order. Null if one leaves the three octaves. */
export function listPaltaSwaras(
  raag: Raag,
  shape: SeedShape,
  direction: PaltaDirection,
): SwaraUnit[] | null {
  const ascent = direction === 'desc' ? [] : walkLadder(raag, shape, 1);
  const descent = direction === 'asc' ? [] : walkLadder(raag, shape, -1);
  return ascent && descent && [...ascent, ...descent];
}
