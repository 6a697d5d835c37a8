import type { Candidate } from '../../../src/music/suggestion';
import { SUSTAIN, type Unit } from '../../../src/music/units';
import { getItemAt, repeatItem } from '../../../src/utils/arrays';
import { collectDrafts, WORK_PER_UNIT, type ComposerContext, type Draft } from '../draft';
import { spellUnits } from '../melody/facts';
import { describeEntry } from '../wording';
import { composeBolNotes } from './bolNotes';
import type { TihaiNotes } from './notes';
import { selectRhythms, type TihaiRhythm } from './rhythms';
import { composeSwaraNotes } from './swaraNotes';

function joinRepeats(repeats: readonly (readonly Unit[])[], gapLength: number): Unit[] {
  const gap = repeatItem(SUSTAIN, gapLength);
  return repeats.reduce<Unit[]>((units, repeat) => units.concat(gap, repeat), []).slice(gapLength);
}

/** From the first stroke to the last. */
function listUnits({ shape: { gapLength }, traits }: TihaiRhythm, notes: TihaiNotes): Unit[] {
  const round = [...notes.leadIn, ...joinRepeats(notes.phrases, gapLength)];
  return traits.isChakradar ? joinRepeats(repeatItem(round, 3), gapLength) : round;
}

/** A tihai longer than a cycle passes other sams before it lands. */
function hasWeakSwaraOnSam(
  { raag, taal }: ComposerContext,
  rhythm: TihaiRhythm,
  notes: TihaiNotes,
): boolean {
  if (raag.weakSwaras.size === 0) return false;
  const units = listUnits(rhythm, notes);
  for (let index = units.length - 1; index >= 0; index -= taal.matras * rhythm.shape.division) {
    const unit = getItemAt(units, index);
    if (unit.kind === 'swara' && raag.weakSwaras.has(unit.value)) return true;
  }
  return false;
}

function describeRhythm({ taal }: ComposerContext, { shape, startMatra, traits }: TihaiRhythm) {
  const { division, phraseLength, gapLength, leadInLength } = shape;
  const entry = describeEntry(taal, startMatra, division);
  if (traits.isChakradar) {
    return `It ${entry}, and plays the lead-in and the tihai three times: nine landings in all.`;
  }
  if (leadInLength > 0) return `With its lead-in, it ${entry}.`;
  return (phraseLength + gapLength) % division === 0
    ? `It ${entry}.`
    : `It ${entry}, and the second phrase enters off the beat.`;
}

function writeTihai(context: ComposerContext, rhythm: TihaiRhythm, notes: TihaiNotes): Candidate {
  const { division, phraseLength, gapLength } = rhythm.shape;
  const units = listUnits(rhythm, notes);
  const repeatLength = rhythm.traits.isChakradar
    ? (units.length - 2 * gapLength) / 3
    : phraseLength;
  // The stroke on sam fills its matra, so the checker counts that much of each gap as phrase.
  const heldLength = Math.min(gapLength, division - 1);
  return {
    notation: [...units, ...repeatItem(SUSTAIN, division - 1)],
    division,
    startMatra: rhythm.startMatra,
    phraseLength: (repeatLength + heldLength) / division,
    gap: (gapLength - heldLength) / division,
    explanation: `${notes.describeNotes()} ${describeRhythm(context, rhythm)}`,
  };
}

function createDraft(context: ComposerContext, rhythm: TihaiRhythm, notes: TihaiNotes): Draft {
  const { division, phraseLength, gapLength } = rhythm.shape;
  const rhythmKey = `rhythm:${division}:${phraseLength}:${gapLength}`;
  return {
    id: `${rhythmKey}:${spellUnits(notes.leadIn)}:${spellUnits(getItemAt(notes.phrases, 0))}`,
    traits: Object.assign({}, rhythm.traits, notes.traits),
    cost: rhythm.cost + notes.cost,
    similarityKeys: [`hasGap:${gapLength > 0}`, rhythmKey, ...notes.similarityKeys],
    writeCandidate: () => writeTihai(context, rhythm, notes),
  };
}

export function draftTihais(context: ComposerContext): Draft[] {
  const composeNotes = context.preferences.kind === 'bol' ? composeBolNotes : composeSwaraNotes;
  const rhythms = selectRhythms(context);
  if (rhythms.length === 0) return [];
  return collectDrafts(context, (attemptIndex) => {
    const rhythm = getItemAt(rhythms, attemptIndex % rhythms.length);
    context.budget.remainingWork -= rhythm.shape.phraseLength * WORK_PER_UNIT;
    const notes = composeNotes(context, rhythm.shape);
    if (!notes) return null;
    const isAllowed = context.preferences.phrase || !hasWeakSwaraOnSam(context, rhythm, notes);
    return isAllowed ? createDraft(context, rhythm, notes) : null;
  });
}
