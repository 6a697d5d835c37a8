// Repairs that move a tihai's landing: by its start, its gaps or its phrases.
import { getItemAt } from '../../../utils/arrays';
import {
  addTicks,
  findLongestTaalLength,
  formatDuration,
  formatMatras,
  getMatraTick,
  getPart,
  listOnsets,
  locateGridTick,
  measureSpans,
  sliceSpans,
  TICKS_PER_MATRA,
  type Composition,
  type LandingRule,
  type Span,
  type TickLocation,
  type Ticks,
} from '../../model';
import { SUSTAIN } from '../../units';
import { describePosition, getLandingTick, locateClockTick, type Tihai } from '../analysis';
import { getStepTicks, measureClosingStroke } from '../writing';
import { createDraft, setDraftGap } from './draft';
import { findLeadIn } from './neighbours';
import type { Proposal } from './proposal';

/** A move of the landing onto the aim, where the landing is counted by `rule`. */
interface LandingShift {
  readonly rule: LandingRule;
  readonly shiftTicks: Ticks;
}

// Stretching a tihai by much more than its miss would make it a different tihai.
const MAX_EXTRA_STRETCH_TICKS = 4 * TICKS_PER_MATRA;

/** Where the tihai would start after moving by `shiftTicks`, in the taal of its own part. */
export function locateShiftedStart(
  { sections }: Composition,
  tihai: Tihai,
  shiftTicks: Ticks,
): TickLocation {
  const part = getPart(sections, tihai.partIndex);
  return locateGridTick(
    part.sections,
    addTicks(tihai.range.startTick, shiftTicks - getMatraTick(part.startIndex)),
  );
}

/** The nearest aimed matra on each side, for each of `rules`, smallest move first. */
export function listLandingShifts(
  { clock, reading, aimMatra }: Tihai,
  rules: readonly LandingRule[],
): LandingShift[] {
  const radius = findLongestTaalLength(clock.timeline.sections);
  return rules
    .flatMap((rule) => {
      const tick = getLandingTick(reading, rule);
      return Array.from({ length: 2 * radius + 1 }, (_, index) => ({
        rule,
        shiftTicks: (index - radius) * TICKS_PER_MATRA - (tick % TICKS_PER_MATRA),
      })).filter(
        ({ shiftTicks }) =>
          shiftTicks !== 0 &&
          locateClockTick(clock, addTicks(tick, shiftTicks)).matraNumber === aimMatra,
      );
    })
    .sort((left, right) => Math.abs(left.shiftTicks) - Math.abs(right.shiftTicks));
}

function isProportionate({ landing }: Tihai, shiftTicks: Ticks): boolean {
  return Math.abs(shiftTicks) <= Math.abs(landing.missTicks) + MAX_EXTRA_STRETCH_TICKS;
}

/** Moves the tihai alone, or else together with the notes that lead into it. */
export function proposeStarts(
  composition: Composition,
  tihai: Tihai,
  { shiftTicks }: LandingShift,
): Proposal[] {
  const position = describePosition(locateShiftedStart(composition, tihai, shiftTicks));
  const move = `${formatDuration(Math.abs(shiftTicks))} ${shiftTicks < 0 ? 'earlier' : 'later'}`;
  const draft = { ...createDraft(tihai), shiftTicks };
  const alone = { title: `Start on ${position}`, detail: `${move}, same notes`, draft };
  if (findLeadIn(composition, tihai).length === 0) return [alone];
  const together = {
    title: `Move the whole line ${move}`,
    detail: `Same notes, with the tihai from ${position}`,
    draft: { ...draft, movesLeadIn: true },
  };
  return isProportionate(tihai, shiftTicks) ? [alone, together] : [together];
}

export function proposeGaps(tihai: Tihai, { shiftTicks }: LandingShift): Proposal[] {
  const gapTicks = tihai.gapTicks + shiftTicks / 2;
  if (!isProportionate(tihai, shiftTicks) || gapTicks < 0 || !Number.isInteger(gapTicks)) return [];
  const verb = shiftTicks < 0 ? 'Shorten' : 'Lengthen';
  const draft = createDraft(tihai);
  const cutsStroke = draft.gaps.some((gap) => listOnsets(gap).some((onset) => onset >= gapTicks));
  if (cutsStroke) return [];
  return [
    {
      title: gapTicks === 0 ? 'Remove the gap' : `${verb} the gap to ${formatMatras(gapTicks)}`,
      detail: `Still starts on ${describePosition(tihai.start)}`,
      draft: setDraftGap(draft, gapTicks),
    },
  ];
}

/** A trim keeps the music if the phrase still begins on a stroke and keeps most of its strokes. */
function canTrimOpening(phrase: readonly Span[], ticks: Ticks): boolean {
  const onsets = listOnsets(phrase);
  return onsets.includes(ticks) && onsets.indexOf(ticks) < onsets.length / 2;
}

/**
 * Under the last-stroke rule a longer closing stroke is the same as a longer gap, so the phrase is
 * held or trimmed at its opening. Under the phrase-end rule the closing stroke changes if it can.
 */
export function proposePhrases(tihai: Tihai, { rule, shiftTicks }: LandingShift): Proposal[] {
  const draft = createDraft(tihai);
  const addedTicks = shiftTicks / 3;
  const phraseTicks = tihai.phraseTicks + addedTicks;
  const fitsPulse = addedTicks % getStepTicks(getItemAt(draft.phrases, 0)) === 0;
  if (!isProportionate(tihai, shiftTicks) || phraseTicks < TICKS_PER_MATRA || !fitsPulse) return [];

  const amount = formatDuration(Math.abs(addedTicks));
  const propose = (title: string, resize: (phrase: readonly Span[]) => Span[]): Proposal => ({
    title,
    detail: `P becomes ${formatMatras(phraseTicks)}, same start and gap`,
    draft: {
      ...draft,
      phrases: draft.phrases.map(resize),
      shape: draft.shape && { ...draft.shape, phraseTicks },
    },
  });
  const hold = { unit: SUSTAIN, ticks: addedTicks };
  if (addedTicks > 0) {
    const holdStroke = (phrase: readonly Span[]) =>
      rule === 'lastStroke' ? [...phrase.slice(0, 1), hold, ...phrase.slice(1)] : [...phrase, hold];
    return [propose(`Hold each phrase ${amount} longer`, holdStroke)];
  }
  if (
    rule === 'phraseEnd' &&
    draft.phrases.every((phrase) => measureClosingStroke(phrase) > -addedTicks)
  ) {
    const shorten = (phrase: readonly Span[]) =>
      sliceSpans(phrase, 0, measureSpans(phrase) + addedTicks);
    return [propose(`Shorten each closing stroke by ${amount}`, shorten)];
  }
  if (!draft.phrases.every((phrase) => canTrimOpening(phrase, -addedTicks))) return [];
  return [
    {
      ...propose(`Trim ${amount} from each phrase's opening`, (phrase) =>
        sliceSpans(phrase, -addedTicks, Infinity),
      ),
      removedUnits: draft.phrases
        .flatMap((phrase) => sliceSpans(phrase, 0, -addedTicks))
        .flatMap(({ unit }) => unit ?? []),
    },
  ];
}
