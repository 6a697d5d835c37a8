// Slots describe the melody to sample: its contour and its fixed notes.
import { getPitch, SWARAS, type Swara } from '../../../src/music/units';
import { getItemAt, repeatItem } from '../../../src/utils/arrays';
import type { ComposerContext } from '../draft';
import { isComfortablePitch, measureMeanPitch } from './facts';

export const REGISTER_PITCHES = { low: -2, middle: 5, high: 13 };

/** The constraints on one unit. */
export interface Slot {
  targetPitch: number;
  /** The weight of holding the previous note through this slot, where a new note weighs 1. */
  holdWeight: number;
  fixedPitch: number | null;
  allowedSwaras: ReadonlySet<Swara> | null;
}

/** `count` free slots whose target pitches pass through equally spaced `waypoints`. */
export function traceContour(waypoints: readonly number[], count: number): Slot[] {
  return repeatItem(0, count).map((_, index) => {
    const position = (index * (waypoints.length - 1)) / Math.max(1, count - 1);
    const from = getItemAt(waypoints, Math.floor(position));
    const to = getItemAt(waypoints, Math.ceil(position));
    return {
      targetPitch: Math.round(from + (to - from) * (position % 1)),
      holdWeight: 0,
      fixedPitch: null,
      allowedSwaras: null,
    };
  });
}

/** Makes the slots from `startIndex` strike `pitches`. */
export function pinPitches(slots: Slot[], startIndex: number, pitches: readonly number[]): void {
  pitches.forEach((pitch, offset) => {
    const slot = getItemAt(slots, startIndex + offset);
    slot.fixedPitch = pitch;
    slot.holdWeight = 0;
  });
}

/**
 * The pitches of a random signature of up to `maxLength` notes, or none if no signature fits.
 * It moves to the octave nearest `targetPitch` if that is comfortable to sing.
 */
export function pickSignaturePitches(
  { model, preferences: { register }, random }: ComposerContext,
  maxLength: number,
  targetPitch = register && REGISTER_PITCHES[register],
): number[] {
  const signature = random.pickWeightedItem(model.signatures, ({ swaras, cost }) =>
    swaras.length <= maxLength ? Math.exp(-cost) : 0,
  );
  if (!signature) return [];
  const pitches = signature.swaras.map(getPitch);
  if (targetPitch === undefined) return pitches;
  const distance = targetPitch - measureMeanPitch(signature.swaras);
  const shift = SWARAS.length * Math.round(distance / SWARAS.length);
  const shifted = pitches.map((pitch) => pitch + shift);
  return shifted.every(isComfortablePitch) ? shifted : pitches;
}
