import { describeSwara, getPitch, type Unit } from '../../../src/music/units';
import { getItemAt, repeatItem } from '../../../src/utils/arrays';
import { wrapIndex } from '../../../src/utils/numbers';
import { collectDrafts, type ComposerContext, type Draft } from '../draft';
import {
  classifyRegister,
  describeRole,
  listSwaras,
  measureMelody,
  spellUnits,
} from '../melody/facts';
import { describeSignature, findSignature } from '../melody/signatures';
import { describeEntry } from '../wording';
import { listLineBeats, listStartMatras, selectFrame, type Frame } from './frames';
import { getLastPitch, type Part } from './lines';
import { composeAntara, composeSthayi } from './parts';

/** In a zigzag raag and a short taal, most antaras find no way down. */
const ANTARA_ATTEMPT_COUNT = 4;

interface Surmalika {
  readonly frame: Frame;
  readonly startMatra: number;
  readonly sthayi: Part;
  readonly antara: Part;
}

function describeOpening({ raag, model, preferences }: ComposerContext, sthayi: readonly Unit[]) {
  if (preferences.phrase) return ' with your phrase';
  const signature = findSignature(model.signatures, listSwaras(sthayi));
  return signature ? ` and quotes ${describeSignature(raag, signature)}` : '';
}

function getFirstSamUnit(
  { taal }: ComposerContext,
  { frame, startMatra, sthayi }: Surmalika,
): Unit {
  return getItemAt(sthayi.units, wrapIndex(1 - startMatra, taal.matras) * frame.division);
}

function explainSurmalika(context: ComposerContext, surmalika: Surmalika): string {
  const { raag, taal } = context;
  const { frame, startMatra, sthayi, antara } = surmalika;
  const samUnit = getFirstSamUnit(context, surmalika);
  const swaras = listSwaras(antara.units);
  const peak = swaras.reduce((top, swara) => (getPitch(swara) > getPitch(top) ? swara : top));
  return [
    `The sthayi ${describeEntry(taal, startMatra, frame.division)}${describeOpening(context, sthayi.units)}.`,
    ...(samUnit.kind === 'swara'
      ? [`It puts ${describeRole(raag, samUnit)} on the first sam.`]
      : []),
    `The antara reaches ${describeSwara(peak)} and closes on ${describeSwara(getItemAt(swaras, -1))}.`,
  ].join(' ');
}

/** A sthayi is a student's first picture of the raag: it should show every swara, the pakad and the vadi. */
function rateSurmalika(context: ComposerContext, surmalika: Surmalika): number {
  const { swaras, pakad, vadi } = context.raag;
  const { frame, sthayi, antara } = surmalika;
  const text = spellUnits(listSwaras(sthayi.units));
  const unusedSwaraCount = swaras.size - new Set(text).size;
  const unusedPhraseCount = pakad.filter((phrase) => !text.includes(spellUnits(phrase))).length;
  return (
    (sthayi.cost + antara.cost) / frame.lineCount +
    0.4 * Math.abs(getLastPitch(antara)) +
    unusedSwaraCount +
    (5 * unusedPhraseCount) / pakad.length +
    (getFirstSamUnit(context, surmalika).value === vadi ? 0 : 0.7)
  );
}

function createDraft(context: ComposerContext, surmalika: Surmalika): Draft {
  const { frame, startMatra, sthayi, antara } = surmalika;
  const notation = [...sthayi.units, ...antara.units];
  const sthayiSwaras = listSwaras(sthayi.units);
  return {
    id: `${startMatra}:${spellUnits(notation)}`,
    traits: {
      ...frame.traits,
      ...measureMelody(notation, context.preferences),
      startMatra,
      isChakradar: false,
      isStepping: false,
      register: classifyRegister(sthayiSwaras),
    },
    cost: rateSurmalika(context, surmalika),
    // The start counts several times, so that both sam and khali are offered.
    similarityKeys: [
      ...repeatItem(`start:${startMatra}`, 4),
      `opening:${spellUnits(sthayiSwaras.slice(0, 3))}`,
    ],
    writeCandidate: () => ({
      notation,
      parts: ['Sthayi', 'Antara'].map((name) => ({ name, matras: frame.matraCount })),
      division: frame.division,
      startMatra,
      phraseLength: Math.round(frame.matraCount / frame.lineCount),
      gap: 0,
      explanation: explainSurmalika(context, surmalika),
    }),
  };
}

export function draftSurmalikas(context: ComposerContext): Draft[] {
  const frame = selectFrame(context);
  const startMatras = listStartMatras(context);
  return collectDrafts(context, (attemptIndex) => {
    const startMatra = getItemAt(startMatras, attemptIndex % startMatras.length);
    const lines = listLineBeats(context.taal, frame, startMatra);
    const sthayi = composeSthayi(context, lines);
    for (let attempt = 0; sthayi && attempt < ANTARA_ATTEMPT_COUNT; attempt++) {
      const antara = composeAntara(context, lines);
      if (antara) return createDraft(context, { frame, startMatra, sthayi, antara });
    }
    return null;
  });
}
