import { getPitch, TAAR_SA_PITCH } from '../../src/music/units';
import { getItemAt } from '../../src/utils/arrays';
import { clampNumber } from '../../src/utils/numbers';
import type { ComposerContext, TihaiNotes } from './draft';
import { pinPitches, rateMelody, sampleMelody, traceContour } from './melody';
import { classifyRegister, describeRole, findPakadQuote, formatSyllables } from './melodyFacts';
import { listRestingSwaras, type RaagModel } from './raagModel';
import type { TihaiPlan } from './tihaiPlans';

const LANDING_RANGES = {
  low: [-5, 0],
  middle: [0, 9],
  high: [12, 17],
  rising: [5, 12],
  falling: [0, 5],
  any: [0, 12],
} as const;

function pickLandingPitch(
  { raag, preferences, random }: ComposerContext,
  model: RaagModel,
): number {
  const { endingSwara, register, direction } = preferences;
  const swaras =
    endingSwara && raag.swaras.has(endingSwara) ? [endingSwara] : listRestingSwaras(raag);
  const pitches = model.swaras.filter((swara) => swaras.includes(swara.value)).map(getPitch);
  const [minPitch, maxPitch] = LANDING_RANGES[register ?? direction ?? 'any'];
  const inRegister = pitches.filter((pitch) => pitch >= minPitch && pitch <= maxPitch);
  return random.pickItem(inRegister.length > 0 ? inRegister : pitches);
}

/** A run of `noteCount` notes that approaches `endPitch` from below or above, and ends on it. */
function sampleApproach(
  { preferences, random }: ComposerContext,
  model: RaagModel,
  noteCount: number,
  endPitch: number,
) {
  const naturalDirections = [
    ...(endPitch >= 2 ? ['rising'] : []),
    ...(endPitch <= 7 ? ['falling'] : []),
  ];
  const direction =
    preferences.direction ??
    random.pickItem(preferences.register ? ['rising', 'falling'] : naturalDirections);
  const distance = Math.min(TAAR_SA_PITCH, (noteCount - 1) * (1 + random.nextFloat()));
  const startPitch = clampNumber(
    direction === 'rising' ? endPitch - distance : endPitch + distance,
    Math.min(-1, endPitch - 5),
    Math.max(12, endPitch + 5),
  );
  // A long phrase turns once on the way, so that it does not idle between two notes.
  const waypoints =
    noteCount > 11 ? [startPitch, endPitch, startPitch, endPitch] : [startPitch, endPitch];
  return sampleMelody(
    model,
    pinPitches(traceContour(waypoints, noteCount), noteCount - 1, [endPitch]),
    random,
  );
}

/** A taan that rises and falls from Sa, and leads into `nextPitch`. */
function sampleLeadIn(
  { random }: ComposerContext,
  model: RaagModel,
  noteCount: number,
  nextPitch: number,
) {
  const turns = Array.from({ length: Math.ceil(noteCount / 7) }, (_, index) =>
    index % 2 === 0 ? index % 4 : 9 + 2 * (index % 4),
  );
  const slots = pinPitches(traceContour([...turns, nextPitch], noteCount + 1), noteCount, [
    nextPitch,
  ]);
  return sampleMelody(model, slots, random)?.slice(0, -1);
}

export function composeSwaraNotes(
  context: ComposerContext,
  model: RaagModel,
  plan: TihaiPlan,
): TihaiNotes | null {
  const { raag, preferences } = context;
  const [firstGiven, ...otherGiven] = preferences.phrase ?? [];
  const endPitch =
    firstGiven?.kind === 'swara' ? getPitch(firstGiven) : pickLandingPitch(context, model);
  const approach = sampleApproach(context, model, plan.unitCount - otherGiven.length, endPitch);
  const leadIn =
    approach &&
    sampleLeadIn(context, model, plan.leadInUnitCount, getPitch(getItemAt(approach, 0)));
  if (!approach || !leadIn) return null;

  const phrase = [...approach, ...otherGiven];
  const melody = phrase.filter((unit) => unit.kind === 'swara');
  const landing = getItemAt(melody, -1);
  const travel = getPitch(landing) - getPitch(getItemAt(melody, 0));
  const directed = travel > 0 ? 'rising' : 'falling';
  const direction = Math.abs(travel) >= 3 ? directed : undefined;
  const quote = findPakadQuote(raag, melody);
  const source =
    quote.length > 0
      ? `quotes ${formatSyllables(quote)} from ${raag.name}’s pakad`
      : `keeps to ${raag.name}’s own moves`;
  const subject = preferences.phrase
    ? 'Your phrase'
    : `A ${direction ?? 'circling'} phrase that ${source}, and`;
  const monotonyCost = 2 * (1 - new Set(melody.map(getPitch)).size / Math.min(melody.length, 6));
  // Without a gap, a wide leap back to the first note is hard to sing.
  const leapCost = plan.placement.gapTicks === 0 ? 0.2 * Math.max(0, Math.abs(travel) - 7) : 0;
  return {
    leadIn,
    phrase,
    traits: {
      kind: 'swara',
      direction,
      register: classifyRegister(melody),
      endingSwara: landing.value,
    },
    cost:
      2 * rateMelody(model, [...leadIn, ...melody]) +
      Math.max(0, monotonyCost) +
      leapCost -
      (quote.length > 0 ? 0.4 : 0),
    description: `${subject} brings ${describeRole(raag, landing)} to sam.`,
  };
}
