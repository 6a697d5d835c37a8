import { memoizeByIdentity } from '../../../utils/memoize';
import { addTicks, locateTick, readSpans, type Timeline } from '../../model';
import { findInnerTihai, hasPause, isDha, type InnerTihai, type TihaiReading } from '../detection';
import type { TihaiForm } from './tihai';

const KAMALI_DHA_COUNT = 3;

/** The tihai that ends each phrase, read from a repeat that has no slip. */
export const getInnerTihai = memoizeByIdentity(({ phrases, slips }: TihaiReading) =>
  findInnerTihai(
    phrases.find((_, index) => slips.every(({ repeatIndex }) => repeatIndex !== index)) ??
      phrases[0],
  ),
);

function classifyChakradar(
  timeline: Timeline,
  reading: TihaiReading,
  inner: InnerTihai,
): TihaiForm {
  const innerPeriodTicks = inner.phraseTicks + inner.gapTicks;
  const offsets = inner.strokes.map(({ tick }) => tick - (inner.strokes[0]?.tick ?? NaN));

  /** Whether a stroke of the nth inner phrase of the nth repeat is on sam, for each n in turn. */
  const reachesSamInTurn = (getStrokeIndex: (repeatIndex: number) => number) =>
    reading.phrases.every(({ startTick }, repeatIndex) => {
      const innerTicks = inner.offsetTicks + repeatIndex * innerPeriodTicks;
      const strokeTicks = offsets.at(getStrokeIndex(repeatIndex)) ?? NaN;
      const location = locateTick(timeline, addTicks(startTick, innerTicks + strokeTicks));
      return location.matraNumber === 1 && location.offsetTicks === 0;
    });

  const endsInThreeDhas =
    inner.strokes.slice(-KAMALI_DHA_COUNT).filter(isDha).length === KAMALI_DHA_COUNT;
  if (endsInThreeDhas && reachesSamInTurn((index) => index - KAMALI_DHA_COUNT)) return 'kamali';
  return reachesSamInTurn(() => -1) ? 'farmaishi' : 'chakradar';
}

export function classifyTihai(
  timeline: Timeline,
  layerIndex: number,
  reading: TihaiReading,
): TihaiForm {
  const inner = getInnerTihai(reading);
  if (inner) return classifyChakradar(timeline, reading, inner);
  if (reading.gapTicks > 0) return 'damdar';
  const isHeld =
    hasPause(reading) &&
    readSpans(timeline, layerIndex, reading.phrases[0]).at(-1)?.unit?.kind === 'sustain';
  return isHeld ? 'damdar' : 'bedam';
}
