// The three repeats of a tihai of swaras.
import type { Raag } from '../../../src/music/catalog';
import { stepSwara } from '../../../src/music/melody';
import { createSwara, getPitch, OCTAVES, type Unit } from '../../../src/music/units';
import { getItemAt, repeatItem } from '../../../src/utils/arrays';
import { memoizeByIdentity } from '../../../src/utils/memoize';
import { sumNumbers } from '../../../src/utils/numbers';
import type { ComposerContext } from '../draft';
import { listSwaras } from '../melody/facts';
import { sampleMelodies } from '../melody/sampler';
import {
  pickSignaturePitches,
  pinPitches,
  REGISTER_PITCHES,
  traceContour,
  type Slot,
} from '../melody/slots';
import { isOnBeat, type TihaiShape } from './rhythms';

const HOLD_WEIGHT = 0.6;
const STEPPING_SAMPLE_COUNT = 4;
/** Two steps can pass over a weak swara, as N D P, P m G, G R S does in Bihag. */
const STEP_SIZES = [1, 2];

export interface Repeats {
  readonly phrases: readonly (readonly Unit[])[];
  /** The raag steps from each repeat up to the next. */
  readonly stepCount: number;
}

/** 1 for rising and -1 for falling. */
function pickDirection({ preferences, random }: ComposerContext): number {
  return (preferences.direction ?? random.pickItem(['rising', 'falling'])) === 'rising' ? 1 : -1;
}

/** Makes the last slot strike the requested ending, or else a resting swara. */
function constrainEnding({ raag, preferences }: ComposerContext, slots: Slot[]): void {
  const { endingPitch, endingSwara } = preferences;
  const slot = getItemAt(slots, -1);
  if (endingPitch !== undefined) slot.fixedPitch = endingPitch;
  else slot.allowedSwaras = endingSwara ? new Set([endingSwara]) : raag.restingSwaras;
}

/** The requested phrase, after as many notes as fill `length`. */
function extendPhrase(context: ComposerContext, phrase: readonly Unit[], length: number) {
  if (length === phrase.length) return [phrase];
  const firstPitch = getPitch(getItemAt(listSwaras(phrase), 0));
  const slots = traceContour([firstPitch], length - phrase.length + 1);
  pinPitches(slots, slots.length - 1, [firstPitch]);
  return sampleMelodies(context, slots, 1).map((approach) => [...approach.slice(0, -1), ...phrase]);
}

/** A phrase that opens or closes with a signature. */
function sampleSignaturePhrase(context: ComposerContext, shape: TihaiShape, direction: number) {
  const { register, endingPitch } = context.preferences;
  const { phraseLength, division } = shape;
  const isClosing = context.random.nextFloat() < 0.5;
  const signature = pickSignaturePitches(
    context,
    phraseLength,
    isClosing ? endingPitch : undefined,
  );
  const centerPitch =
    register || signature.length === 0
      ? REGISTER_PITCHES[register ?? 'middle']
      : sumNumbers(signature) / signature.length;
  const reach = direction * Math.min(6, phraseLength / 2);
  const slots = traceContour([centerPitch - reach, centerPitch + reach], phraseLength);
  // A hold may end a matra, counting back from the stroke on sam.
  for (let index = phraseLength - 2; index > 0 && isOnBeat(shape); index -= division) {
    getItemAt(slots, index).holdWeight = HOLD_WEIGHT;
  }
  pinPitches(slots, isClosing ? phraseLength - signature.length : 0, signature);
  constrainEnding(context, slots);
  return sampleMelodies(context, slots, 1);
}

/** Several plain figures, since few stay idiomatic when moved. The lead-in holds the signature. */
function sampleSteppingFigures(context: ComposerContext, shape: TihaiShape, direction: number) {
  const endPitch = REGISTER_PITCHES[context.preferences.register ?? 'middle'] + 5 * direction;
  const slots = traceContour([endPitch - 3 * direction, endPitch], shape.phraseLength);
  constrainEnding(context, slots);
  return sampleMelodies(context, slots, STEPPING_SAMPLE_COUNT);
}

/** The results of `stepSwara` by step count and pitch. One request moves thousands of notes. */
const getStepTables = memoizeByIdentity((raag: Raag) => {
  const swaras = OCTAVES.flatMap((octave) =>
    [...raag.swaras].map((swara) => createSwara(swara, octave)),
  );
  const stepCounts = STEP_SIZES.flatMap((size) => [-2 * size, -size, size, 2 * size]);
  const buildTable = (count: number) =>
    new Map(swaras.map((swara) => [getPitch(swara), stepSwara(raag, swara, count)]));
  return new Map(stepCounts.map((count) => [count, buildTable(count)]));
});

function stepPhrase(raag: Raag, phrase: readonly Unit[], stepCount: number): Unit[] | null {
  const steppedByPitch = getStepTables(raag).get(stepCount);
  const units = phrase.map((unit) =>
    unit.kind === 'swara' ? (steppedByPitch?.get(getPitch(unit)) ?? null) : unit,
  );
  return units.every((unit) => unit !== null) ? units : null;
}

/** Whether `phrase` is a path in the raag's graph, with no weak swara at either end. */
function isIdiomatic({ raag, model }: ComposerContext, phrase: readonly Unit[]): boolean {
  const swaras = listSwaras(phrase);
  let edges = model.entryEdges;
  for (const pitch of swaras.map(getPitch)) {
    const edge = edges.find(({ node }) => !node.isHold && node.pitch === pitch);
    if (!edge) return false;
    edges = edge.node.edges;
  }
  return !raag.weakSwaras.has(getItemAt(swaras, -1).value);
}

/** Returns null if a moved repeat breaks the raag's moves. A phrase from the hint is exempt. */
function stepRepeats(
  context: ComposerContext,
  lastPhrase: readonly Unit[],
  stepCount: number,
): Repeats | null {
  const phrases = [lastPhrase];
  for (const distance of [1, 2]) {
    const phrase = stepPhrase(context.raag, lastPhrase, -distance * stepCount);
    if (!phrase || !(context.preferences.phrase || isIdiomatic(context, phrase))) return null;
    phrases.unshift(phrase);
  }
  return { phrases, stepCount };
}

export function composeRepeats(context: ComposerContext, shape: TihaiShape): Repeats | null {
  const { phrase, isStepping } = context.preferences;
  const direction = pickDirection(context);
  const samplePhrases = isStepping ? sampleSteppingFigures : sampleSignaturePhrase;
  const lastPhrases = phrase
    ? extendPhrase(context, phrase, shape.phraseLength)
    : samplePhrases(context, shape, direction);
  for (const lastPhrase of lastPhrases) {
    if (!isStepping) return { phrases: repeatItem(lastPhrase, 3), stepCount: 0 };
    for (const stepSize of STEP_SIZES) {
      const repeats = stepRepeats(context, lastPhrase, direction * stepSize);
      if (repeats) return repeats;
    }
  }
  return null;
}
