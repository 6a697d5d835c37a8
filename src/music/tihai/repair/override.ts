import {
  convertToGridTick,
  getLayerCells,
  readSpans,
  TICKS_PER_MATRA,
  type Composition,
  type SavedReading,
  type Ticks,
} from '../../model';
import type { TihaiCheck, TihaiShape } from '../analysis';
import { getStepTicks } from '../writing';

const PULSE_SAMPLE_TICKS = 16 * TICKS_PER_MATRA;

/** The checker's shape in grid ticks, or three equal phrases over the scope if it found none. */
function getInitialShape(
  { sections }: Composition,
  check: TihaiCheck,
  stepTicks: Ticks,
): TihaiShape {
  const { reading, scope, timeline, landing } = check;
  if (reading) {
    return {
      startTick: convertToGridTick(timeline, reading.startTick),
      phraseTicks: reading.phraseTicks,
      gapTicks: reading.gapTicks,
    };
  }
  const startIndex =
    'startIndex' in scope
      ? scope.startIndex
      : getLayerCells(sections, scope.layerIndex).findIndex(Boolean);
  const totalTicks = (landing.location.matraIndex + 1 - startIndex) * TICKS_PER_MATRA;
  return {
    startTick: startIndex * TICKS_PER_MATRA,
    phraseTicks: Math.ceil(totalTicks / 3 / stepTicks) * stepTicks,
    gapTicks: 0,
  };
}

/** The reading that the "Read as" control starts from, and its increment. */
export function getOverrideDraft(
  composition: Composition,
  check: TihaiCheck,
): { reading: SavedReading; stepTicks: Ticks } {
  const { layerIndex } = check.scope;
  const endTick = check.landing.tick - check.landing.location.offsetTicks + TICKS_PER_MATRA;
  const stepTicks = getStepTicks(
    readSpans(check.timeline, layerIndex, {
      startTick: Math.max(0, endTick - PULSE_SAMPLE_TICKS),
      endTick,
    }),
  );
  const saved = composition.savedReading;
  if (saved?.source === 'user' && saved.layerIndex === layerIndex) {
    return { reading: saved, stepTicks };
  }
  return {
    reading: { ...getInitialShape(composition, check, stepTicks), source: 'user', layerIndex },
    stepTicks,
  };
}
