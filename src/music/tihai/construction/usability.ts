// Not every placement that lands can be offered.
import isDeepEqual from 'fast-deep-equal';
import {
  findGreatestCommonDivisor,
  isDivision,
  isSoundSpan,
  listOnsets,
  measureSpans,
  packSpans,
  sliceSpans,
  TICKS_PER_MATRA,
  type Span,
  type Ticks,
} from '../../model';
import { findCompoundStrokes, getBolStroke } from '../../units';
import { measurePulse } from '../writing';
import { composeRepeat, composeTihaiSpans, listMaterialSpans, type Placement } from './design';
import { moveSpans } from './movement';
import { findMovementFailure } from './refusal';
import type { BuildRequest } from './request';

/** Ignores ornaments and spellings, as the checker does. */
function listStrokeKeys(spans: readonly Span[]): string[] {
  const onsets = listOnsets(spans);
  return spans
    .filter(isSoundSpan)
    .flatMap(({ unit }) => (unit ? (findCompoundStrokes(unit) ?? unit) : []))
    .map(({ value, octave }, index) => `${onsets[index]} ${getBolStroke(value)} ${octave}`);
}

/** Whether the notes before the tihai would be heard as one more repeat of it. */
function makesFourRepeats(request: BuildRequest, placement: Placement): boolean {
  const { material, precedingSpans } = request;
  if (precedingSpans.length === 0) return false;
  const repeat = composeRepeat(material, placement);
  const endTicks =
    placement.startTick - (material.chakradar ? placement.outerGapTicks : placement.gapTicks);
  const startTicks = endTicks - measureSpans(repeat);
  if (startTicks < 0 || startTicks >= request.notesEndTick) return false;
  const earlierRepeat = moveSpans(repeat, request.movement, -1, request.raag);
  const preceding = sliceSpans(precedingSpans, startTicks, endTicks);
  return (
    earlierRepeat !== null && isDeepEqual(listStrokeKeys(preceding), listStrokeKeys(earlierRepeat))
  );
}

function canPackAt(offsetTicks: Ticks, spans: readonly Span[]): boolean {
  return packSpans([{ unit: null, ticks: offsetTicks }, ...spans]).ok;
}

/** Returns a test of whether a placement of `request.material` can be written, and is heard as three repeats. */
export function createUsabilityTest(request: BuildRequest): (placement: Placement) => boolean {
  if (findMovementFailure(request)) return () => false;
  const { material } = request;
  const pulseTicks = measurePulse(listMaterialSpans(material));
  const firstSpans = [...(material.chakradar?.opening ?? []), ...material.phrase];
  const unwritableOffsets = new Set<Ticks>();

  function isWritable(placement: Placement): boolean {
    const offsetTicks = placement.startTick % TICKS_PER_MATRA;
    const commonTicks = [offsetTicks, placement.gapTicks, placement.outerGapTicks].reduce(
      findGreatestCommonDivisor,
      pulseTicks,
    );
    if (isDivision(TICKS_PER_MATRA / commonTicks)) return true;
    // A mixed rhythm must be packed to find out. Most fail in the first phrase, whatever the gaps.
    if (unwritableOffsets.has(offsetTicks) || !canPackAt(offsetTicks, firstSpans)) {
      unwritableOffsets.add(offsetTicks);
      return false;
    }
    return canPackAt(offsetTicks, composeTihaiSpans(material, placement));
  }

  return (placement) => isWritable(placement) && !makesFourRepeats(request, placement);
}
