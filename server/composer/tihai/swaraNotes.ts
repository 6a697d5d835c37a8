import { getPitch, TAAR_SA_PITCH, type SwaraUnit, type Unit } from '../../../src/music/units';
import { getItemAt, repeatItem } from '../../../src/utils/arrays';
import { clampNumber, sumNumbers } from '../../../src/utils/numbers';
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
  spellSwaras,
} from '../melody/facts';
import { rateMelody } from '../melody/rating';
import { sampleMelodies } from '../melody/sampler';
import { describeSignature, findSignature } from '../melody/signatures';
import {
  constrainEnding,
  pickSignaturePitches,
  pinPitches,
  REGISTER_PITCHES,
  traceContour,
} from '../melody/slots';
import type { TihaiNotes } from './notes';
import { isOnBeat, type TihaiRhythm } from './rhythms';
import { buildSteppingPhrases } from './stepping';

const HOLD_WEIGHT = 0.6;
const STEPPING_SAMPLE_COUNT = 4;
const UNITS_PER_LEAD_IN_SWEEP = 8;

const NO_SIGNATURE_COST = 10;

type Phrases = TihaiNotes['phrases'];

/** 1 for rising and -1 for falling. */
function pickDirection({ preferences, random }: ComposerContext): number {
  return (preferences.direction ?? random.pickItem(['rising', 'falling'])) === 'rising' ? 1 : -1;
}

/** The requested phrase, after as many notes as fill `length`. */
function extendPhrase(context: ComposerContext, phrase: readonly Unit[], length: number) {
  if (length === phrase.length) return phrase;
  const firstPitch = getPitch(getItemAt(listSwaras(phrase), 0));
  const slots = traceContour([firstPitch], length - phrase.length + 1);
  pinPitches(slots, slots.length - 1, [firstPitch]);
  const [approach] = sampleMelodies(context, slots, 1);
  return approach && [...approach.slice(0, -1), ...phrase];
}

/** A phrase that opens or closes with a signature. */
function samplePhrase(context: ComposerContext, { shape }: TihaiRhythm): Unit[] | undefined {
  const { preferences, random } = context;
  const { phraseLength, division } = shape;
  const isClosing = random.nextFloat() < 0.5;
  const signature = pickSignaturePitches(
    context,
    phraseLength,
    isClosing ? preferences.endingPitch : undefined,
  );
  const centerPitch =
    preferences.register || signature.length === 0
      ? REGISTER_PITCHES[preferences.register ?? 'middle']
      : sumNumbers(signature) / signature.length;
  const reach = pickDirection(context) * Math.min(6, phraseLength / 2);
  const slots = traceContour([centerPitch - reach, centerPitch + reach], phraseLength);
  // A hold lengthens a note that falls on the beat, counting back from the stroke on sam.
  for (let index = phraseLength - Math.max(2, division); index > 0; index -= division) {
    getItemAt(slots, index).holdWeight = isOnBeat(shape) ? HOLD_WEIGHT : 0;
  }
  pinPitches(slots, isClosing ? phraseLength - signature.length : 0, signature);
  constrainEnding(context, slots);
  return sampleMelodies(context, slots, 1)[0];
}

function sampleSteppingPhrases(context: ComposerContext, { shape }: TihaiRhythm): Phrases | null {
  const { preferences } = context;
  const stepCount = pickDirection(context);
  const endPitch = REGISTER_PITCHES[preferences.register ?? 'middle'] + 4 * stepCount;
  const slots = traceContour([endPitch - 3 * stepCount, endPitch], shape.phraseLength);
  constrainEnding(context, slots);
  for (const lastPhrase of sampleMelodies(context, slots, STEPPING_SAMPLE_COUNT)) {
    const phrases = buildSteppingPhrases(context, lastPhrase, stepCount);
    if (phrases) return phrases;
  }
  return null;
}

function composePhrases(context: ComposerContext, rhythm: TihaiRhythm): Phrases | null {
  const { phrase: requestedPhrase, isStepping } = context.preferences;
  if (isStepping && !requestedPhrase) return sampleSteppingPhrases(context, rhythm);
  const phrase = requestedPhrase
    ? extendPhrase(context, requestedPhrase, rhythm.shape.phraseLength)
    : samplePhrase(context, rhythm);
  if (!phrase) return null;
  return isStepping
    ? buildSteppingPhrases(context, phrase, pickDirection(context))
    : repeatItem(phrase, 3);
}

/** A taan that opens with a signature, sweeps up and down, and leads into `nextPitch`. */
function sampleLeadIn(context: ComposerContext, length: number, nextPitch: number) {
  if (length === 0) return [];
  const signature = pickSignaturePitches(context, length);
  const centerPitch = REGISTER_PITCHES[context.preferences.register ?? 'middle'];
  const sweeps = Array.from({ length: length / UNITS_PER_LEAD_IN_SWEEP - 1 }, (_, index) =>
    clampNumber(centerPitch + (index % 2 === 0 ? 8 : -5), -3, TAAR_SA_PITCH + 3),
  );
  const slots = traceContour([signature[0] ?? centerPitch, ...sweeps, nextPitch], length + 1);
  pinPitches(slots, 0, signature);
  pinPitches(slots, length, [nextPitch]);
  getItemAt(slots, length - 1).holdWeight = length > signature.length ? 1 : 0;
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
  const opening = spellSwaras(swaras.slice(0, 2));
  const opensNaturally =
    raag.restingSwaras.has(getItemAt(swaras, 0).value) ||
    raag.pakad.some((phrase) => spellSwaras(phrase).startsWith(opening));
  return (
    rateMelody(model, swaras) +
    (opensNaturally ? 0 : 0.8) +
    0.4 * Math.max(0, countTurns(swaras) - Math.max(2, swaras.length / 3)) +
    0.7 * Math.max(0, clampNumber(swaras.length - 1, 4, 5) - new Set(pitches).size) +
    0.4 * (pitches.filter((pitch) => pitch === landingPitch).length - 1) +
    0.3 * Math.max(0, leap - (hasGap ? 9 : 7)) +
    // Without a gap, a phrase that ends on its first note hides where the next begins.
    (leap === 0 && !hasGap ? 1.5 : 0) +
    (landingPitch < 0 || landingPitch > TAAR_SA_PITCH ? 1.5 : 0)
  );
}

export function composeSwaraNotes(
  context: ComposerContext,
  rhythm: TihaiRhythm,
): TihaiNotes | null {
  const { raag, model, preferences } = context;
  const phrases = composePhrases(context, rhythm);
  if (!phrases) return null;
  const first = listSwaras(getItemAt(phrases, 0));
  const last = listSwaras(getItemAt(phrases, -1));
  const firstPitch = getPitch(getItemAt(first, 0));
  const step = Math.sign(getPitch(getItemAt(last, 0)) - firstPitch);
  if (!preferences.phrase && step === 0 && isBareRun(raag, last)) return null;
  const leadIn = sampleLeadIn(context, rhythm.shape.leadInLength, firstPitch);
  if (!leadIn) return null;

  const phraseSignature = step === 0 ? findSignature(model.signatures, last) : undefined;
  const signature = phraseSignature ?? findSignature(model.signatures, listSwaras(leadIn));
  if (!signature && !preferences.phrase && !preferences.omittedSwaras) return null;

  const landing = getItemAt(last, -1);
  const units = leadIn.concat(...phrases);
  const isDirected = step * measureTravel(last) >= 0;
  return {
    leadIn,
    phrases,
    traits: Object.assign(measureMelody(units, preferences), {
      isStepping: step !== 0,
      direction: isDirected ? classifyDirection(last) : undefined,
      register: classifyRegister(listSwaras(units)),
    }),
    cost:
      ratePhrase(context, last, rhythm.shape.gapLength > 0) +
      rateMelody(model, [...listSwaras(leadIn), ...first.slice(0, 2)]) / 2 +
      (preferences.phrase ? 0 : (signature?.cost ?? NO_SIGNATURE_COST)),
    similarityKeys: [
      `signature:${signature?.spelling}`,
      `opening:${spellSwaras(last.slice(0, 3))}`,
      `ending:${spellSwaras(last.slice(-3))}`,
    ],
    describeNotes() {
      const arrival = `brings ${describeRole(raag, landing)} to sam.`;
      const stepping = step === 0 ? '' : ` Each repeat is a step ${step > 0 ? 'higher' : 'lower'}.`;
      if (preferences.phrase) return `Your phrase ${arrival}${stepping}`;
      if (!signature) return `The tihai ${arrival}${stepping}`;
      const quote = `quotes ${describeSignature(raag, signature)}`;
      return phraseSignature
        ? `The phrase ${quote} and ${arrival}`
        : `The lead-in ${quote}, and the tihai ${arrival}${stepping}`;
    },
  };
}
