import { wrapIndex } from '../../../utils/numbers';
import { createFailure, createSuccess, type Result } from '../../../utils/result';
import { clearTickRange, getStartMatra, saveReading, writeSpans } from '../../edits';
import {
  addTicks,
  convertToMatraInterval,
  getPartCell,
  measureSpans,
  TICKS_PER_MATRA,
  type Composition,
  type GridRange,
  type MatraRange,
  type PartLayer,
  type PlacedReading,
  type Span,
} from '../../model';
import { SUSTAIN } from '../../units';

export interface WrittenTihai {
  readonly composition: Composition;
  readonly range: MatraRange & PartLayer;
}

interface TihaiTarget
  extends PartLayer, Pick<PlacedReading, 'startTick' | 'shape' | 'landingRule'> {}

/** Clears `replacedRange`, writes `spans` at the target's start and saves their reading. */
export function writeTihai(
  composition: Composition,
  spans: readonly Span[],
  target: TihaiTarget,
  replacedRange: GridRange | null,
): Result<WrittenTihai> {
  const { partIndex, layerIndex, startTick, shape, landingRule } = target;
  if (startTick < 0) return createFailure('The tihai cannot start before the first matra.');
  const cleared = replacedRange
    ? clearTickRange(composition, target, replacedRange)
    : createSuccess(composition);
  if (!cleared.ok) return cleared;

  const endTick = addTicks(startTick, measureSpans(spans));
  const range = { partIndex, layerIndex, ...convertToMatraInterval({ startTick, endTick }) };
  // The last stroke fills its matra unless other notes share it.
  const isLastMatraBlank = !getPartCell(cleared.value.sections, {
    ...range,
    matraIndex: range.endIndex - 1,
  });
  const padding = {
    unit: SUSTAIN,
    ticks: isLastMatraBlank ? wrapIndex(-endTick, TICKS_PER_MATRA) : 0,
  };
  const written = writeSpans(cleared.value, target, startTick, [...spans, padding]);
  if (!written.ok) return written;
  const saved = saveReading(written.value, { layerIndex, startTick, endTick, shape, landingRule });
  return createSuccess({ composition: { ...saved, startMatra: getStartMatra(saved) }, range });
}
