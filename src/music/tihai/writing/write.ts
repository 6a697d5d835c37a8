import { wrapIndex } from '../../../utils/numbers';
import { createFailure, createSuccess, type Result } from '../../../utils/result';
import { clearTickRange, writeSpans } from '../../edits';
import {
  convertToMatraInterval,
  getCell,
  locateMatra,
  measureSpans,
  TICKS_PER_MATRA,
  type Composition,
  type MatraRange,
  type SavedReading,
  type Span,
  type TickRange,
} from '../../model';
import { SUSTAIN } from '../../units';

export interface WrittenTihai {
  readonly composition: Composition;
  readonly range: MatraRange;
}

/** Clears `replacedRange` (grid ticks), writes `spans` at the reading's start and saves the reading. */
export function writeTihai(
  composition: Composition,
  spans: readonly Span[],
  savedReading: SavedReading,
  replacedRange: TickRange | null,
): Result<WrittenTihai> {
  const { layerIndex, startTick } = savedReading;
  if (startTick < 0) return createFailure('The tihai cannot start before the first matra.');
  const cleared = replacedRange
    ? clearTickRange(composition, layerIndex, replacedRange)
    : createSuccess(composition);
  if (!cleared.ok) return cleared;

  const endTick = startTick + measureSpans(spans);
  const range = { layerIndex, ...convertToMatraInterval({ startTick, endTick }) };
  // The last stroke fills its matra unless other notes share it.
  const isLastMatraBlank = !getCell(cleared.value.sections, {
    layerIndex,
    matraIndex: range.endIndex - 1,
  });
  const padding = {
    unit: SUSTAIN,
    ticks: isLastMatraBlank ? wrapIndex(-endTick, TICKS_PER_MATRA) : 0,
  };
  const written = writeSpans(cleared.value, layerIndex, startTick, [...spans, padding]);
  if (!written.ok) return written;
  const startMatra = locateMatra(written.value.sections, range.startIndex).matraNumber;
  return createSuccess({ composition: { ...written.value, startMatra, savedReading }, range });
}
