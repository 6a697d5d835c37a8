import { describeVariation } from '../../../src/music/tihai';
import { getPitch, TAAR_SA_PITCH, type SwaraUnit } from '../../../src/music/units';
import { getItemAt } from '../../../src/utils/arrays';
import { clampNumber } from '../../../src/utils/numbers';
import type { ComposerContext } from '../draft';
import {
  classifyDirection,
  classifyRegister,
  countTurns,
  describeRole,
  isBareRun,
  listSwaras,
  measureMelody,
  measureTravel,
  spellUnits,
} from '../melody/facts';
import { countOverusedFigures, rateMelody } from '../melody/rating';
import { sampleMelodies } from '../melody/sampler';
import { describeSignature, findSignature } from '../melody/signatures';
import { pickSignaturePitches, pinPitches, REGISTER_PITCHES, traceContour } from '../melody/slots';
import type { TihaiNotes } from './notes';
import { composeRepeats } from './phrases';
import type { TihaiShape } from './rhythms';

const UNITS_PER_LEAD_IN_SWEEP = 8;
/** Varied, because equal sweeps would read as a tihai of their own. */
const SWEEP_SEMITONES = { up: [2, 6, 10], down: [-7, -4, 0] };
/** A hold at the end of the lead-in lets the listener hear the tihai begin. */
const LEAD_IN_HOLD_WEIGHT = 8;
const NO_SIGNATURE_COST = 10;

/** A taan that opens with a signature, sweeps up and down, and leads into `nextPitch`. */
function sampleLeadIn(context: ComposerContext, length: number, nextPitch: number) {
  if (length === 0) return [];
  const signature = pickSignaturePitches(context, length);
  const centerPitch = REGISTER_PITCHES[context.preferences.register ?? 'middle'];
  const sweeps = Array.from(
    { length: length / UNITS_PER_LEAD_IN_SWEEP - 1 },
    (_, index) =>
      centerPitch +
      context.random.pickItem(index % 2 === 0 ? SWEEP_SEMITONES.up : SWEEP_SEMITONES.down),
  );
  const slots = traceContour([signature[0] ?? centerPitch, ...sweeps, nextPitch], length + 1);
  pinPitches(slots, 0, signature);
  pinPitches(slots, length, [nextPitch]);
  getItemAt(slots, length - 1).holdWeight = length > signature.length ? LEAD_IN_HOLD_WEIGHT : 0;
  return sampleMelodies(context, slots, 1)[0]?.slice(0, -1);
}

/** Favours a phrase with one clear shape that is easy to sing three times running. */
function ratePhrase(
  { raag, model }: ComposerContext,
  swaras: readonly SwaraUnit[],
  hasGap: boolean,
) {
  const pitches = swaras.map(getPitch);
  const landingPitch = getItemAt(pitches, -1);
  const leap = Math.abs(measureTravel(swaras));
  const opening = spellUnits(swaras.slice(0, 2));
  const [pair] = /(.)\1/.exec(spellUnits(swaras)) ?? [];
  const hasStutter = pair && !raag.pakad.some((phrase) => spellUnits(phrase).includes(pair));
  const opensNaturally =
    raag.restingSwaras.has(getItemAt(swaras, 0).value) ||
    raag.pakad.some((phrase) => spellUnits(phrase).startsWith(opening));
  return (
    rateMelody(model, swaras) +
    (opensNaturally ? 0 : 0.8) +
    (hasStutter ? 1.5 : 0) +
    (['S', raag.vadi, raag.samvadi].includes(getItemAt(swaras, -1).value) ? 0 : 0.5) +
    0.4 * Math.max(0, countTurns(swaras) - Math.max(2, swaras.length / 3)) +
    0.7 * Math.max(0, clampNumber(swaras.length - 1, 4, 5) - new Set(pitches).size) +
    0.4 * (pitches.filter((pitch) => pitch === landingPitch).length - 1) +
    0.3 * Math.max(0, leap - (hasGap ? 9 : 7)) +
    // Without a gap, a phrase that ends on its first note hides where the next begins.
    (leap === 0 && !hasGap ? 1.5 : 0) +
    (landingPitch < 0 || landingPitch > TAAR_SA_PITCH ? 1.5 : 0)
  );
}

export function composeSwaraNotes(context: ComposerContext, shape: TihaiShape): TihaiNotes | null {
  const { raag, model, preferences } = context;
  const repeats = composeRepeats(context, shape);
  if (!repeats) return null;
  const { phrases, stepCount } = repeats;
  const isStepping = stepCount !== 0;
  const opening = listSwaras(getItemAt(phrases, 0)).slice(0, 2);
  const last = listSwaras(getItemAt(phrases, -1));
  if (!preferences.phrase && !isStepping && isBareRun(raag, last)) return null;
  const leadIn = sampleLeadIn(context, shape.leadInLength, getPitch(getItemAt(opening, 0)));
  if (!leadIn) return null;
  const leadInSwaras = listSwaras(leadIn);
  // A lead-in that closes as the phrase does would sound like a fourth repeat.
  if (spellUnits(leadInSwaras).endsWith(spellUnits(last.slice(-2)))) return null;

  const phraseSignature = isStepping ? undefined : findSignature(model.signatures, last);
  const signature = phraseSignature ?? findSignature(model.signatures, leadInSwaras);
  // Only the hint can rule out every signature.
  if (!signature && !preferences.phrase && !preferences.omittedSwaras) return null;

  const units = leadIn.concat(...phrases);
  const stepsAgainstPhrase = stepCount * measureTravel(last) < 0;
  return {
    leadIn,
    phrases,
    traits: Object.assign(measureMelody(units, preferences), {
      isStepping,
      direction: stepsAgainstPhrase ? undefined : classifyDirection(last),
      register: classifyRegister(listSwaras(units)),
    }),
    cost:
      ratePhrase(context, last, shape.gapLength > 0) +
      rateMelody(model, [...leadInSwaras, ...opening]) / 2 +
      0.3 * countOverusedFigures([...leadInSwaras, ...last]) +
      2 * Math.abs(stepCount) +
      (preferences.phrase ? 0 : (signature?.cost ?? NO_SIGNATURE_COST)),
    similarityKeys: [
      `signature:${signature?.spelling}`,
      `opening:${spellUnits(last.slice(0, 3))}`,
      `ending:${spellUnits(last.slice(-3))}`,
    ],
    describeNotes() {
      const steps = isStepping ? `, ${describeVariation({ kind: 'step', count: stepCount })}` : '';
      const arrival = `brings ${describeRole(raag, getItemAt(last, -1))} to sam${steps}.`;
      if (preferences.phrase) return `Your phrase ${arrival}`;
      if (!signature) return `The tihai ${arrival}`;
      const quote = `quotes ${describeSignature(raag, signature)}`;
      return phraseSignature
        ? `The phrase ${quote} and ${arrival}`
        : `The lead-in ${quote}, and the tihai ${arrival}`;
    },
  };
}
