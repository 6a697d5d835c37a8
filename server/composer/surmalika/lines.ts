// One line of a surmalika.
import { getPitch, SUSTAIN, type SwaraUnit, type Unit } from '../../../src/music/units';
import { getItemAt, repeatItem } from '../../../src/utils/arrays';
import type { ComposerContext } from '../draft';
import { isComfortablePitch, listSwaras } from '../melody/facts';
import { countOverusedFigures, rateMelody } from '../melody/rating';
import { sampleMelodies } from '../melody/sampler';
import { findSignature } from '../melody/signatures';
import { traceContour, type Slot } from '../melody/slots';
import type { Beat } from './frames';

const SAMPLES_PER_LINE = 4;
const HOLD_WEIGHTS = { afterSam: 1.5, besideStrongBeat: 0.15, elsewhere: 0.03 };
const NO_SIGNATURE_COST = 4;

/** The lines of a sthayi or an antara so far. */
export interface Part {
  readonly units: readonly Unit[];
  readonly cost: number;
}

export function getLastPitch({ units }: Part): number {
  return getPitch(getItemAt(listSwaras(units), -1));
}

function getHoldWeight(beats: readonly Beat[], index: number): number {
  if (index === 0 || beats[index] !== 'weak') return 0;
  // A line follows a hold, so it seldom opens with another.
  if (index === 1) return HOLD_WEIGHTS.elsewhere;
  if (beats[index - 1] === 'sam') return HOLD_WEIGHTS.afterSam;
  const isInside = beats[index - 1] === 'weak' && beats[index + 1] === 'weak';
  return isInside ? HOLD_WEIGHTS.elsewhere : HOLD_WEIGHTS.besideStrongBeat;
}

/**
 * Slots up to the line's closing note, which is held through the remaining beats.
 * It and any sam are resting swaras. A line that ends just after a sam closes on that sam.
 */
export function planLine(
  { raag }: ComposerContext,
  beats: readonly Beat[],
  waypoints: readonly number[],
): Slot[] {
  const samIndex = beats.indexOf('sam', -3);
  const closingIndex = samIndex < 0 ? beats.length - 2 : samIndex;
  const slots = traceContour(waypoints, closingIndex + 1);
  slots.forEach((slot, index) => {
    if (index === closingIndex || beats[index] === 'sam') slot.allowedSwaras = raag.restingSwaras;
    else slot.holdWeight = getHoldWeight(beats, index);
  });
  return slots;
}

/** Favours a line that is idiomatic, marks the raag, goes somewhere new and has a hold or two. */
function rateLine(
  { model }: ComposerContext,
  earlier: readonly SwaraUnit[],
  line: readonly Unit[],
): number {
  const swaras = listSwaras(line);
  const pitches = swaras.map(getPitch);
  const holdCount = line.length - swaras.length;
  // A cadence that reaches its note early, or follows straight on a hold, sounds like padding.
  const isCadencePadded =
    pitches.slice(-3, -1).includes(getItemAt(pitches, -1)) || line.at(-2) === SUSTAIN;
  return (
    rateMelody(model, swaras) +
    (findSignature(model.signatures, swaras)?.cost ?? NO_SIGNATURE_COST) +
    0.7 * Math.max(0, Math.min(6, 0.6 * line.length) - new Set(pitches).size) +
    (swaras.every((swara) => earlier.includes(swara)) ? 1.5 : 0) +
    3 * countOverusedFigures([...earlier, ...swaras]) +
    0.6 * Math.abs(holdCount - line.length / 14) +
    0.8 * pitches.filter((pitch) => !isComfortablePitch(pitch)).length +
    (isCadencePadded ? 1.2 : 0)
  );
}

/** Slots that replay the part's last note and its hold, so that the next line continues from it. */
function planLink(part: Part): Slot[] {
  if (part.units.length === 0) return [];
  const pitch = getLastPitch(part);
  const slot = { targetPitch: pitch, holdWeight: 1, fixedPitch: pitch, allowedSwaras: null };
  return part.units.at(-1) === SUSTAIN ? [slot, slot] : [slot];
}

/** Appends the best of a few lines of `length` units. */
export function appendLine(
  context: ComposerContext,
  part: Part,
  slots: readonly Slot[],
  length: number,
): Part | null {
  const linkSlots = planLink(part);
  const earlier = listSwaras(part.units.slice(-2 * length));
  const [best] = sampleMelodies(context, [...linkSlots, ...slots], SAMPLES_PER_LINE)
    .map((units) => units.slice(linkSlots.length))
    .map((units) => ({ units, cost: rateLine(context, earlier, units) }))
    .sort((left, right) => left.cost - right.cost);
  if (!best) return null;
  return {
    units: part.units.concat(best.units, repeatItem(SUSTAIN, length - slots.length)),
    cost: part.cost + best.cost,
  };
}
