// The shapes of a sthayi and an antara.
import { createSwara, findSwaraAtPitch, getPitch, TAAR_SA_PITCH } from '../../../src/music/units';
import { getItemAt } from '../../../src/utils/arrays';
import { clampNumber } from '../../../src/utils/numbers';
import type { ComposerContext } from '../draft';
import { pickSignaturePitches, pinPitches, REGISTER_PITCHES, type Slot } from '../melody/slots';
import type { Beat } from './frames';
import { appendLine, getLastPitch, planLine, type Part } from './lines';

const GA_PITCH = 4;
const PA_PITCH = 7;
const TAAR_RE_PITCH = 14;
/** The units that a line needs after its motif: a delayed entry, a closing note and its hold. */
const MIN_FREE_UNIT_COUNT = 4;

/** As early as possible, but a motif waits rather than put a passing note on sam. */
function pickMotifIndex(
  { random }: ComposerContext,
  slots: readonly Slot[],
  motif: readonly number[],
): number {
  const indices = [...slots.slice(motif.length).keys()];
  const fitsAt = (index: number) =>
    motif.map(findSwaraAtPitch).every((swara, offset) => {
      const { allowedSwaras } = getItemAt(slots, index + offset);
      return swara && (allowedSwaras?.has(swara.value) ?? true);
    });
  // A motif that ends just before sam can seldom step to a resting swara.
  const rateIndex = (index: number) =>
    index + (getItemAt(slots, index + motif.length).allowedSwaras ? 1 : 0);
  return (
    random.pickWeightedItem(indices, (index) => (fitsAt(index) ? 0.15 ** rateIndex(index) : 0)) ?? 0
  );
}

function planSthayiLine(
  context: ComposerContext,
  part: Part,
  beats: readonly Beat[],
  isLast: boolean,
): Slot[] {
  const { raag, preferences, random } = context;
  const { register } = preferences;
  // The vadi separates raags that share their swaras.
  const centerPitch = register
    ? REGISTER_PITCHES[register]
    : clampNumber(getPitch(createSwara(raag.vadi)), 3, 9);
  const isOpening = part.units.length === 0;
  const motif = isOpening ? pickSignaturePitches(context, beats.length - MIN_FREE_UNIT_COUNT) : [];
  const entry = isOpening ? [motif[0] ?? 0, motif.at(-1) ?? 0] : [getLastPitch(part)];
  const course = isLast
    ? [Math.min(TAAR_RE_PITCH, centerPitch + 6), centerPitch, 0]
    : [centerPitch + random.pickItem([-3, 2, 4]), centerPitch + random.pickItem([-3, 0])];
  const slots = planLine(context, beats, [...entry, ...course]);

  pinPitches(slots, pickMotifIndex(context, slots, motif), motif);
  if (isLast) pinPitches(slots, slots.length - 1, [register === 'high' ? TAAR_SA_PITCH : 0]);
  return slots;
}

/** Opens with the requested phrase or a signature, circles the vadi, peaks and returns to Sa. */
export function composeSthayi(context: ComposerContext, lines: readonly Beat[][]): Part | null {
  let part: Part | null = { units: context.preferences.phrase ?? [], cost: 0 };
  for (let lineCount = 1; part && lineCount <= lines.length; lineCount++) {
    const isLast = lineCount === lines.length;
    // The requested phrase may already fill some or all of the line.
    const beats: Beat[] = lines.slice(0, lineCount).flat().slice(part.units.length);
    if (beats.length >= MIN_FREE_UNIT_COUNT) {
      part = appendLine(context, part, planSthayiLine(context, part, beats, isLast), beats.length);
    } else if (isLast) {
      return null;
    }
  }
  return part;
}

function planAntaraLine(
  context: ComposerContext,
  part: Part,
  beats: readonly Beat[],
  finalPitch: number | null,
): Slot[] {
  const descent = finalPitch === null ? null : [(TAAR_SA_PITCH + finalPitch) / 2, finalPitch];
  if (part.units.length > 0) {
    const course = descent ?? [PA_PITCH, PA_PITCH];
    return planLine(context, beats, [getLastPitch(part), TAAR_SA_PITCH, ...course]);
  }
  const course = descent ?? [TAAR_RE_PITCH, TAAR_SA_PITCH];
  const slots = planLine(context, beats, [GA_PITCH, TAAR_SA_PITCH, ...course]);
  const peakIndex = context.random.pickWeightedItem([3, 4, 5, 6, 7, 8], (index) => {
    if (index > beats.length / (descent ? 3 : 2)) return 0;
    return beats[index] === 'weak' ? 0.05 : 1;
  });
  pinPitches(slots, peakIndex ?? 3, [TAAR_SA_PITCH]);
  return slots;
}

/** Climbs from the middle of the octave to taar Sa, goes above it, and descends. */
export function composeAntara(context: ComposerContext, lines: readonly Beat[][]): Part | null {
  const { endingPitch, endingSwara = 'S' } = context.preferences;
  let part: Part | null = { units: [], cost: 0 };
  for (const beats of lines) {
    const isLast = beats === lines.at(-1);
    const finalPitch = isLast ? (endingPitch ?? getPitch(createSwara(endingSwara))) : null;
    const slots: Slot[] = planAntaraLine(context, part, beats, finalPitch);
    const pinnedSlots = slots.with(-1, {
      ...getItemAt(slots, -1),
      fixedPitch: finalPitch,
      allowedSwaras: null,
    });
    // A short line cannot always reach the final pitch, and then closes on any resting swara.
    part =
      (isLast ? appendLine(context, part, pinnedSlots, beats.length) : null) ??
      appendLine(context, part, slots, beats.length);
    if (!part) return null;
  }
  return part;
}
