// Changes the start, gap or phrase length of a tihai that is already on the grid.
import { getItemAt } from '../../../utils/arrays';
import { createFailure, createSuccess, type Result } from '../../../utils/result';
import {
  addTicks,
  convertToGridRange,
  getLaterTick,
  getMatraIndex,
  getPartAt,
  listOnsets,
  measureSpans,
  readSpans,
  sliceSpans,
  TICKS_PER_MATRA,
  type Composition,
  type LandingRule,
  type PerformedRange,
  type PerformedTick,
  type Span,
  type Ticks,
} from '../../model';
import { REST, SUSTAIN } from '../../units';
import {
  getTihaiEndTick,
  listPhraseRanges,
  type TihaiCheck,
  type TihaiReading,
  type TihaiShape,
} from '../analysis';
import { getStepTicks, measureClosingStroke, writeTihai, type WrittenTihai } from '../writing';

/** A tihai on the grid, with the check that found it. */
export interface CheckedTihai {
  readonly composition: Composition;
  readonly check: TihaiCheck;
  readonly reading: TihaiReading;
}

export interface Rewrite extends WrittenTihai {
  readonly shape: TihaiShape;
}

export function readFirstPhrase({ check, reading }: CheckedTihai): Span[] {
  return readSpans(check.timeline, check.scope.layerIndex, getItemAt(listPhraseRanges(reading), 0));
}

/** The ticks that the tihai occupies, including a landing stroke after it. */
export function getOccupiedRange(reading: TihaiReading): PerformedRange {
  return {
    startTick: reading.startTick,
    endTick: getLaterTick(getTihaiEndTick(reading), reading.lastStroke.endTick),
  };
}

export function isSilentGap(gap: readonly Span[]): boolean {
  const lastSpan = gap.at(-1);
  return lastSpan !== undefined && (lastSpan.unit === null || lastSpan.unit.kind === 'rest');
}

function resizeGap(gap: readonly Span[], gapTicks: Ticks): Span[] {
  const extension = { unit: isSilentGap(gap) ? REST : SUSTAIN, ticks: gapTicks };
  return sliceSpans([...gap, extension], 0, gapTicks);
}

/**
 * Under the last-stroke rule a longer closing stroke is the same as a longer gap, so the phrase is
 * held or trimmed at its start. Under the phrase-end rule the closing stroke changes if it can.
 */
function resizePhrase(phrase: readonly Span[], phraseTicks: Ticks, rule: LandingRule): Span[] {
  const currentTicks = measureSpans(phrase);
  const addedTicks = phraseTicks - currentTicks;
  if (addedTicks >= 0) {
    const holdIndex = rule === 'lastStroke' ? 1 : phrase.length;
    return [
      ...phrase.slice(0, holdIndex),
      { unit: SUSTAIN, ticks: addedTicks },
      ...phrase.slice(holdIndex),
    ];
  }
  const canShortenClosingStroke =
    rule === 'phraseEnd' && measureClosingStroke(phrase) > -addedTicks;
  return canShortenClosingStroke
    ? sliceSpans(phrase, 0, phraseTicks)
    : sliceSpans(phrase, -addedTicks, currentTicks);
}

/** Each repeat and gap is read separately, so deliberate variations survive. */
function reshapeSpans({ check, reading }: CheckedTihai, shape: TihaiShape): Span[] {
  const readRange = (startTick: PerformedTick, endTick: PerformedTick) =>
    readSpans(check.timeline, check.scope.layerIndex, { startTick, endTick });

  const body = listPhraseRanges(reading).flatMap(({ startTick, endTick }, repeatIndex) => [
    ...resizePhrase(readRange(startTick, endTick), shape.phraseTicks, check.landing.rule),
    ...(repeatIndex < 2
      ? resizeGap(readRange(endTick, addTicks(endTick, reading.gapTicks)), shape.gapTicks)
      : []),
  ]);
  const suffix = readRange(getTihaiEndTick(reading), getOccupiedRange(reading).endTick);
  const isPaddingOnly = listOnsets(suffix).length === 0 && measureSpans(suffix) < TICKS_PER_MATRA;
  return isPaddingOnly ? body : [...body, ...suffix];
}

/** Changing the gap of a tihai that passes by phrase end holds it to that rule. */
export function rewriteTihai(
  tihai: CheckedTihai,
  changes: Partial<TihaiShape & { landingRule: LandingRule | null }>,
): Result<Rewrite> {
  const { composition, check, reading } = tihai;
  const { startTick, phraseTicks, gapTicks } = { ...reading, ...changes };
  if (gapTicks < 0) return createFailure('The gap cannot be less than 0.');

  const shape = { startTick, phraseTicks, gapTicks };
  const spans = reshapeSpans(tihai, shape);
  const occupiedRange = convertToGridRange(check.timeline, getOccupiedRange(reading));
  const holdsPhraseEnd = gapTicks !== reading.gapTicks && check.landing.rule === 'phraseEnd';
  const written = writeTihai(
    composition,
    spans,
    {
      partIndex: getPartAt(composition.sections, getMatraIndex(occupiedRange.startTick)).partIndex,
      layerIndex: check.scope.layerIndex,
      startTick: addTicks(occupiedRange.startTick, startTick - reading.startTick),
      shape: { source: reading.source === 'user' ? 'user' : 'builder', phraseTicks, gapTicks },
      landingRule: changes.landingRule ?? (holdsPhraseEnd ? 'phraseEnd' : check.landingRule),
    },
    occupiedRange,
  );
  return written.ok ? createSuccess({ ...written.value, shape }) : written;
}

interface SteppedRewrite {
  readonly requested: Result<Rewrite>;
  /** When `requested` is refused, the next value in the same direction that fits a division. */
  readonly nearest: Rewrite | null;
}

// The finest offset between onsets of two different divisions.
const FINEST_STEP_TICKS = TICKS_PER_MATRA / 24;

/** Moves the start or the gap by one step of the phrase's pulse. */
export function stepTihai(
  tihai: CheckedTihai,
  field: 'startTick' | 'gapTicks',
  direction: 1 | -1,
): SteppedRewrite {
  const stepTicks = getStepTicks(readFirstPhrase(tihai));
  const rewriteBy = (ticks: Ticks) =>
    rewriteTihai(tihai, { [field]: Math.max(0, tihai.reading[field] + direction * ticks) });

  const requested = rewriteBy(stepTicks);
  if (requested.ok) return { requested, nearest: null };
  for (
    let ticks = stepTicks + FINEST_STEP_TICKS;
    ticks <= TICKS_PER_MATRA;
    ticks += FINEST_STEP_TICKS
  ) {
    const attempt = rewriteBy(ticks);
    if (attempt.ok) return { requested, nearest: attempt.value };
  }
  return { requested, nearest: null };
}
