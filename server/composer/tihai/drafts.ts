import { TICKS_PER_MATRA } from '../../../src/music/model';
import { SUSTAIN, type Unit } from '../../../src/music/units';
import { getItemAt, repeatItem } from '../../../src/utils/arrays';
import { collectDrafts, type ComposerContext, type Draft } from '../draft';
import { describeEntry } from '../wording';
import { composeBolNotes } from './bolNotes';
import type { TihaiNotes } from './notes';
import { selectRhythms, type TihaiRhythm } from './rhythms';
import { composeSwaraNotes } from './swaraNotes';

const RHYTHM_COUNT = 12;

function joinRepeats(repeats: readonly (readonly Unit[])[], gapLength: number): Unit[] {
  const gap = repeatItem(SUSTAIN, gapLength);
  return repeats.flatMap((repeat, index) => (index === 0 ? repeat : [...gap, ...repeat]));
}

function describeRhythm({ taal }: ComposerContext, { shape, startMatra, traits }: TihaiRhythm) {
  const { division, phraseLength, gapLength, leadInLength } = shape;
  const entry = describeEntry(taal, startMatra, division);
  if (traits.isChakradar) {
    return `It ${entry}, and plays the lead-in and the tihai three times: nine landings in all.`;
  }
  if (leadInLength > 0) return `The lead-in ${entry}.`;
  return (phraseLength + gapLength) % division === 0
    ? `It ${entry}.`
    : `It ${entry}, and the second phrase enters off the beat.`;
}

function createDraft(context: ComposerContext, rhythm: TihaiRhythm, notes: TihaiNotes): Draft {
  const { startMatra } = rhythm;
  const { division, phraseLength, gapLength, leadInLength } = rhythm.shape;
  const { isChakradar } = rhythm.traits;
  return {
    traits: Object.assign({}, rhythm.traits, notes.traits),
    cost: rhythm.cost + notes.cost,
    similarityKeys: [
      `hasGap:${gapLength > 0}`,
      `rhythm:${division}:${phraseLength}:${gapLength}`,
      ...notes.similarityKeys,
    ],
    writeCandidate() {
      const round = [...notes.leadIn, ...joinRepeats(notes.phrases, gapLength)];
      const units = isChakradar ? joinRepeats(repeatItem(round, 3), gapLength) : round;
      return {
        notation: [...units, ...repeatItem(SUSTAIN, division - 1)],
        division,
        startMatra,
        phraseLength: phraseLength / division,
        gap: gapLength / division,
        explanation: `${notes.describeNotes()} ${describeRhythm(context, rhythm)}`,
      };
    },
    matchesTihai({ range, inner }) {
      const unitIndex = (startMatra - 1) * division + (isChakradar ? 0 : leadInLength);
      return (
        range.startTick === unitIndex * (TICKS_PER_MATRA / division) &&
        (inner !== null) === isChakradar
      );
    },
  };
}

export function draftTihais(context: ComposerContext): Draft[] {
  const composeNotes = context.preferences.kind === 'bol' ? composeBolNotes : composeSwaraNotes;
  const rhythms = selectRhythms(context, RHYTHM_COUNT);
  if (rhythms.length === 0) return [];
  return collectDrafts(context, (attemptIndex) => {
    const rhythm = getItemAt(rhythms, attemptIndex % rhythms.length);
    const notes = composeNotes(context, rhythm);
    return notes && createDraft(context, rhythm, notes);
  });
}
