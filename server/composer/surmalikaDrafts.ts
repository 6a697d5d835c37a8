import type { Raag } from '../../src/music/catalog';
import {
  describeSwara,
  formatToken,
  getPitch,
  SUSTAIN,
  TAAR_SA_PITCH,
  type SwaraUnit,
} from '../../src/music/units';
import { getItemAt, repeatItem } from '../../src/utils/arrays';
import { sumNumbers } from '../../src/utils/numbers';
import type { ComposerContext, Draft } from './draft';
import { rateMelody, sampleMelody } from './melody';
import { classifyRegister, describeRole, findPakadQuote, formatSyllables } from './melodyFacts';
import { buildRaagModel, type RaagModel } from './raagModel';
import { pickMotif, planLines, planSlots } from './surmalikaPlan';
import { sampleLineRhythm } from './surmalikaRhythm';

const DRAFT_COUNT = 18;
const MAX_ATTEMPT_COUNT = 360;

/** Rewards idiomatic figures, a sthayi that uses its range, and the pakad's return in the antara. */
function rateSurmalika(
  raag: Raag,
  model: RaagModel,
  sthayi: readonly SwaraUnit[],
  antara: readonly SwaraUnit[],
): number {
  const distinctPitchCount = Math.min(7, new Set(sthayi.map(getPitch)).size);
  return (
    4 * rateMelody(model, [...sthayi, ...antara]) -
    0.5 * distinctPitchCount -
    0.03 * findPakadQuote(raag, antara).length
  );
}

function attemptDraft(context: ComposerContext, model: RaagModel): Draft | null {
  const { raag, taal, preferences, random } = context;
  const frames = planLines(context);
  const lines = [...frames, ...frames].map((frame) => sampleLineRhythm(frame, random));
  const motif = pickMotif(context, getItemAt(frames, -1));
  const slots = planSlots(context, lines, motif.map(getPitch));
  // The parts are sampled apart, because an antara starts afresh rather than from the sthayi's Sa.
  const sthayiNoteCount = lines.slice(0, frames.length).flat().length;
  const sthayi = sampleMelody(model, slots.slice(0, sthayiNoteCount), random);
  const antara = sthayi && sampleMelody(model, slots.slice(sthayiNoteCount), random);
  if (!sthayi || !antara) return null;

  const melody = [...sthayi, ...antara];
  const rhythm = lines.flat();
  const { division, startMatra, matraCount } = getItemAt(frames, -1);
  const matras = sumNumbers(frames.map((frame) => frame.matraCount));
  const samSwara = getItemAt(
    melody,
    rhythm.findIndex((note) => note.isOnSam),
  );
  const topSwara = antara.reduce((top, swara) => (getPitch(swara) > getPitch(top) ? swara : top));
  const motifSource = preferences.phrase
    ? 'your phrase'
    : `${formatSyllables(motif)} from ${raag.name}’s pakad`;
  return {
    music: {
      notation: melody.flatMap((swara, index) => [
        swara,
        ...repeatItem(SUSTAIN, getItemAt(rhythm, index).unitCount - 1),
      ]),
      parts: ['Sthayi', 'Antara'].map((name) => ({ name, matras })),
      division,
      startMatra,
      phraseLength: matraCount,
      gap: 0,
    },
    traits: {
      kind: 'swara',
      phrase: preferences.phrase,
      division,
      startMatra,
      cycleCount: matras / taal.matras,
      length: (['short', undefined, 'long'] as const)[Math.min(frames.length, 3) - 1],
      difficulty: division === 1 ? 'easy' : 'hard',
      register: classifyRegister(sthayi),
      endingSwara: getItemAt(antara, -1).value,
    },
    cost: rateSurmalika(raag, model, sthayi, antara) + (samSwara.value === raag.vadi ? 0 : 0.8),
    similarityKeys: [motif, sthayi.slice(0, 7), antara.slice(0, 7)].map((line) =>
      line.map(formatToken).join(),
    ),
    explain: () => [
      `The sthayi states ${motifSource}${frames.length > 1 ? ', then returns to it and takes it somewhere new' : ''}.`,
      `It puts ${describeRole(raag, samSwara)} on the first sam, and a resting note on every other.`,
      getPitch(topSwara) > TAAR_SA_PITCH
        ? `The antara reaches taar Sa and touches ${describeSwara(topSwara)} before it comes down.`
        : 'The antara climbs to taar Sa before it comes down.',
    ],
  };
}

export function draftSurmalikas(context: ComposerContext): Draft[] {
  const model = buildRaagModel(context.raag);
  const drafts: Draft[] = [];
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT && drafts.length < DRAFT_COUNT; attempt++) {
    const draft = attemptDraft(context, model);
    if (draft) drafts.push(draft);
  }
  return drafts;
}
