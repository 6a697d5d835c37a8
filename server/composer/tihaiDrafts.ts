import { addTicks, convertToGridTick, locateTick, TICKS_PER_MATRA } from '../../src/music/model';
import {
  composeTihaiSpans,
  describePosition,
  formatTihaiSum,
  type TihaiCheck,
  type TihaiReading,
} from '../../src/music/tihai';
import { formatToken, REST, SUSTAIN, type Unit } from '../../src/music/units';
import { repeatItem } from '../../src/utils/arrays';
import { wrapIndex } from '../../src/utils/numbers';
import { composeBolNotes } from './bolPhrases';
import type { ComposerContext, Draft, TihaiNotes } from './draft';
import { DIVISION_NAMES } from './hintReport';
import { buildRaagModel } from './raagModel';
import { composeSwaraNotes } from './swaraPhrases';
import { selectTihaiPlans, type TihaiPlan } from './tihaiPlans';

const PLAN_COUNT = 16;
const MAX_ATTEMPTS_PER_PLAN = 8;
const SAMPLED_NOTES_PER_PLAN = 120;

/** Longer plans get fewer attempts, which bounds the time of a request. */
function countAttempts({ unitCount, leadInUnitCount }: TihaiPlan): number {
  return Math.min(
    MAX_ATTEMPTS_PER_PLAN,
    Math.ceil(SAMPLED_NOTES_PER_PLAN / (unitCount + leadInUnitCount)),
  );
}

function explainRhythm(plan: TihaiPlan, check: TihaiCheck, reading: TihaiReading): string[] {
  const start = describePosition(locateTick(check.timeline, reading.startTick));
  const secondStart = locateTick(
    check.timeline,
    addTicks(reading.startTick, reading.phraseTicks + reading.gapTicks),
  );
  const entry =
    plan.leadInUnitCount > 0 ? `After a lead-in, it starts on ${start}` : `It starts on ${start}`;
  const speed = plan.division > 1 ? ` in ${DIVISION_NAMES[plan.division]}` : '';
  return [
    plan.traits.isChakradar
      ? 'A whole tihai is played three times, and only its ninth landing counts.'
      : '',
    `${entry}${speed}: counting each last stroke with its gap, ${formatTihaiSum(check, reading)} matras to sam.`,
    secondStart.offsetTicks > 0
      ? `The second phrase enters off the beat, at ${describePosition(secondStart)}.`
      : '',
  ].filter(Boolean);
}

function createDraft(plan: TihaiPlan, notes: TihaiNotes, { preferences }: ComposerContext): Draft {
  const { division, placement } = plan;
  const unitTicks = TICKS_PER_MATRA / division;
  const spans = composeTihaiSpans(
    {
      phrase: notes.phrase.map((unit) => ({ unit, ticks: unitTicks })),
      gapStyle: 'held',
      chakradar: plan.traits.isChakradar ? { opening: [] } : null,
    },
    placement,
  );
  const firstUnitIndex = placement.startTick / unitTicks - notes.leadIn.length;
  const units: Unit[] = [
    ...repeatItem(REST, firstUnitIndex % division),
    ...notes.leadIn,
    ...spans.flatMap(({ unit, ticks }) => repeatItem(unit ?? REST, ticks / unitTicks)),
  ];
  return {
    music: {
      notation: units.concat(repeatItem(SUSTAIN, wrapIndex(-units.length, division))),
      division,
      startMatra: Math.floor(firstUnitIndex / division) + 1,
      phraseLength: plan.unitCount / division,
      gap: placement.gapTicks / TICKS_PER_MATRA,
    },
    traits: { ...plan.traits, ...notes.traits, phrase: preferences.phrase },
    cost: plan.cost + notes.cost,
    similarityKeys: [
      `form:${placement.gapTicks === 0}`,
      `rhythm:${division}:${plan.unitCount}:${placement.gapTicks}:${placement.outerGapTicks}`,
      ...(preferences.phrase ? [] : [`ending:${notes.phrase.slice(-3).map(formatToken).join()}`]),
    ],
    explain: (check) =>
      check?.reading &&
      convertToGridTick(check.timeline, check.reading.startTick) === placement.startTick
        ? [notes.description, ...explainRhythm(plan, check, check.reading)]
        : null,
  };
}

export function draftTihais(context: ComposerContext): Draft[] {
  const { phrase, kind } = context.preferences;
  const usesBols = (phrase?.[0]?.kind ?? kind) === 'bol';
  const model = buildRaagModel(context.raag);
  return selectTihaiPlans(context, PLAN_COUNT)
    .flatMap((plan) => repeatItem(plan, countAttempts(plan)))
    .flatMap((plan) => {
      const notes = usesBols
        ? composeBolNotes(context, plan)
        : composeSwaraNotes(context, model, plan);
      return notes ? createDraft(plan, notes, context) : [];
    });
}
