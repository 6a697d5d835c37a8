// Changes the start, gap or phrase length of a tihai that is already on the grid.
import { getItemAt } from '../../../utils/arrays';
import { createFailure, createSuccess, type Result } from '../../../utils/result';
import {
  convertToGridRange,
  convertToGridTick,
  listOnsets,
  listStrokes,
  measureSpans,
  readSpans,
  sliceSpans,
  TICKS_PER_MATRA,
  type Composition,
  type LandingRule,
  type Span,
  type TickRange,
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
  /** Strokes cut from the tihai or overwritten beside it. Callers confirm when this is not 0. */
  readonly droppedStrokeCount: number;
}

export function readFirstPhrase({ check, reading }: CheckedTihai): Span[] {
  return readSpans(check.timeline, check.scope.layerIndex, getItemAt(listPhraseRanges(reading), 0));
}

/** The timeline ticks that the tihai occupies, including a landing stroke after it. */
export function getOccupiedRange(reading: TihaiReading): TickRange {
  return {
    startTick: reading.startTick,
    endTick: Math.max(getTihaiEndTick(reading), reading.lastStroke.endTick),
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
  const readRange = (startTick: Ticks, endTick: Ticks) =>
    readSpans(check.timeline, check.scope.layerIndex, { startTick, endTick });

  const body = listPhraseRanges(reading).flatMap(({ startTick, endTick }, repeatIndex) => [
    ...resizePhrase(readRange(startTick, endTick), shape.phraseTicks, check.landing.rule),
    ...(repeatIndex < 2
      ? resizeGap(readRange(endTick, endTick + reading.gapTicks), shape.gapTicks)
      : []),
  ]);
  const suffix = readRange(getTihaiEndTick(reading), getOccupiedRange(reading).endTick);
  const isPaddingOnly = listOnsets(suffix).length === 0 && measureSpans(suffix) < TICKS_PER_MATRA;
  return isPaddingOnly ? body : [...body, ...suffix];
}

function countDroppedStrokes(
  { check, reading }: CheckedTihai,
  startTick: Ticks,
  spans: readonly Span[],
): number {
  const { timeline, scope } = check;
  const oldRange = getOccupiedRange(reading);
  const overwritten = listStrokes(timeline, scope.layerIndex, {
    startTick,
    endTick: startTick + measureSpans(spans),
  }).filter(({ tick }) => tick < oldRange.startTick || tick >= oldRange.endTick);
  return (
    listStrokes(timeline, scope.layerIndex, oldRange).length -
    listOnsets(spans).length +
    overwritten.length
  );
}

/** `changes.startTick` is in timeline ticks. The landing rule is not changed. */
export function rewriteTihai(tihai: CheckedTihai, changes: Partial<TihaiShape>): Result<Rewrite> {
  const { composition, check, reading } = tihai;
  const { startTick, phraseTicks, gapTicks } = { ...reading, ...changes };
  if (gapTicks < 0) return createFailure('The gap cannot be less than 0.');

  const shape = { startTick, phraseTicks, gapTicks };
  const spans = reshapeSpans(tihai, shape);
  const written = writeTihai(
    composition,
    spans,
    {
      ...shape,
      source: reading.source === 'user' ? 'user' : 'builder',
      layerIndex: check.scope.layerIndex,
      startTick:
        convertToGridTick(check.timeline, reading.startTick) + startTick - reading.startTick,
    },
    convertToGridRange(check.timeline, getOccupiedRange(reading)),
  );
  if (!written.ok) return written;
  return createSuccess({
    ...written.value,
    shape,
    droppedStrokeCount: countDroppedStrokes(tihai, startTick, spans),
  });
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
