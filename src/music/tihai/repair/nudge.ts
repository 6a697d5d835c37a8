// The checker's Gap and Start steppers.
import { createFailure, type Result } from '../../../utils/result';
import { DIVISIONS, TICKS_PER_MATRA, type Composition, type Ticks } from '../../model';
import { readTihaiSpans, type Tihai } from '../analysis';
import { getStepTicks, type WrittenTihai } from '../writing';
import { createDraft, setDraftGap } from './draft';
import { rewriteTihai } from './rewrite';

export type NudgeField = 'gap' | 'start';

/** Every length up to a matra that some division can hold, ascending. */
const NUDGE_SIZES = [
  ...new Set(
    DIVISIONS.flatMap((division) =>
      Array.from({ length: division }, (_, index) => ((index + 1) * TICKS_PER_MATRA) / division),
    ),
  ),
].sort((left, right) => left - right);

/** One step of the phrase's pulse, then the larger moves to try if no division holds that one. */
export function listNudges(tihai: Tihai, field: NudgeField, direction: 1 | -1): Ticks[] {
  const stepTicks = getStepTicks(readTihaiSpans(tihai).phrases[0] ?? []);
  const minTicks = field === 'gap' && tihai.gapTicks > 0 ? -tihai.gapTicks : -Infinity;
  return NUDGE_SIZES.filter((size) => size >= stepTicks).map((size) =>
    Math.max(minTicks, direction * size),
  );
}

/** Changing the gap of a tihai that passes by phrase end holds it to that rule. */
export function nudgeTihai(
  composition: Composition,
  tihai: Tihai,
  field: NudgeField,
  ticks: Ticks,
): Result<WrittenTihai> {
  const draft = createDraft(tihai);
  if (field === 'start') return rewriteTihai(composition, tihai, { ...draft, shiftTicks: ticks });
  if (tihai.gapTicks + ticks < 0) return createFailure('The gap cannot be less than 0.');
  return rewriteTihai(composition, tihai, {
    ...setDraftGap(draft, tihai.gapTicks + ticks),
    landingRule: tihai.landing.rule === 'phraseEnd' ? 'phraseEnd' : tihai.heldRule,
  });
}
