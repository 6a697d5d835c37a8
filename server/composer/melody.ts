// Samples a path through the raag's graph that follows a contour and meets fixed notes.
import { getPitch, type Swara, type SwaraUnit } from '../../src/music/units';
import { getItemAt } from '../../src/utils/arrays';
import { sumNumbers } from '../../src/utils/numbers';
import { getFigureKey, type RaagModel } from './raagModel';
import type { Random } from './random';

/** The constraints on one note. */
export interface NoteSlot {
  readonly targetPitch: number;
  readonly fixedPitch?: number;
  readonly allowedSwaras?: readonly Swara[];
  readonly preferredSwaras?: readonly Swara[];
}

const CONTOUR_TOLERANCE = 3;

/** Interpolates `count` target pitches through equally spaced `waypoints`. */
export function traceContour(waypoints: readonly number[], count: number): NoteSlot[] {
  return Array.from({ length: count }, (_, index) => {
    const position =
      count > 1 ? (index * (waypoints.length - 1)) / (count - 1) : waypoints.length - 1;
    const from = getItemAt(waypoints, Math.floor(position));
    return {
      targetPitch: from + (getItemAt(waypoints, Math.ceil(position)) - from) * (position % 1),
    };
  });
}

/** Fixes the slots from `startIndex` to `pitches`. */
export function pinPitches(
  slots: readonly NoteSlot[],
  startIndex: number,
  pitches: readonly number[],
): NoteSlot[] {
  return slots.map((slot, index) => ({
    ...slot,
    fixedPitch: pitches[index - startIndex] ?? slot.fixedPitch,
  }));
}

function weighSlot(slot: NoteSlot, swara: SwaraUnit, pitch: number): number {
  if (slot.allowedSwaras && !slot.allowedSwaras.includes(swara.value)) return 0;
  if (slot.fixedPitch !== undefined) return Number(pitch === slot.fixedPitch);
  const preference = slot.preferredSwaras?.includes(swara.value) === false ? 0.04 : 1;
  return preference * Math.exp(-0.5 * ((pitch - slot.targetPitch) / CONTOUR_TOLERANCE) ** 2);
}

/** For each slot and node, the relative weight of all valid paths from there to the end. */
function computeCompletionWeights(model: RaagModel, slots: readonly NoteSlot[]): number[][] {
  const weights: number[][] = [];
  for (const slot of [...slots].reverse()) {
    const next = weights[0];
    const row = model.swaras.map((swara, node) => {
      const slotWeight = weighSlot(slot, swara, getItemAt(model.pitches, node));
      if (!next || slotWeight === 0) return slotWeight;
      return (
        slotWeight *
        getItemAt(model.moveWeights, node).reduce(
          (total, weight, nextNode) => total + weight * (next[nextNode] ?? 0),
          0,
        )
      );
    });
    const total = sumNumbers(row) || 1;
    weights.unshift(row.map((weight) => weight / total));
  }
  return weights;
}

/** Above 1 for a figure from the raag's own lines; below 1 for aimless back-and-forth. */
function rateContinuation(
  model: RaagModel,
  previousPitches: readonly number[],
  pitch: number,
): number {
  const last = previousPitches.at(-1);
  const secondLast = previousPitches.at(-2);
  if (last === undefined || secondLast === undefined) return 1;
  const repeatsWithPeriod = (period: number) =>
    pitch === previousPitches.at(-period) && last === previousPitches.at(-period - 1);
  if (repeatsWithPeriod(1) || repeatsWithPeriod(2)) return 0.03;
  if (repeatsWithPeriod(3)) return 0.15;
  if (model.figureKeys.has(getFigureKey(secondLast, last, pitch))) return 2;
  return model.freeFigureWeight * (pitch === secondLast ? 0.4 : 1);
}

/** Returns null when no path meets the constraints. */
export function sampleMelody(
  model: RaagModel,
  slots: readonly NoteSlot[],
  random: Random,
): SwaraUnit[] | null {
  const melody: SwaraUnit[] = [];
  const pitches: number[] = [];
  let moveWeights: readonly number[] | null = null;
  for (const completionWeights of computeCompletionWeights(model, slots)) {
    const weights: number[] = model.pitches.map((pitch, node) => {
      const weight = getItemAt(completionWeights, node) * (moveWeights?.[node] ?? 1);
      return weight > 0 ? weight * rateContinuation(model, pitches, pitch) : 0;
    });
    const node = random.pickWeightedIndex(weights);
    if (node < 0) return null;
    melody.push(getItemAt(model.swaras, node));
    pitches.push(getItemAt(model.pitches, node));
    moveWeights = getItemAt(model.moveWeights, node);
  }
  return melody;
}

/** Lower is more idiomatic: the mean surprise of each note, given those before it. */
export function rateMelody(model: RaagModel, melody: readonly SwaraUnit[]): number {
  const pitches = melody.map(getPitch);
  const surprises = pitches.map((pitch, index) => {
    const repeatCost = pitch === pitches[index - 1] ? 1 : 0;
    return (
      repeatCost -
      Math.log(rateContinuation(model, pitches.slice(Math.max(0, index - 3), index), pitch))
    );
  });
  return sumNumbers(surprises) / pitches.length;
}
