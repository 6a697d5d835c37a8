import {
  addTicks,
  convertToGridTick,
  FIRST_PERFORMED_TICK,
  getLaterTick,
  getLayerCells,
  getMatraTick,
  listReadings,
  readSpans,
  TICKS_PER_MATRA,
  type Composition,
  type GridTick,
  type PlacedReading,
  type SavedShape,
  type Ticks,
} from '../../model';
import type { TihaiCheck } from '../analysis';
import { getStepTicks } from '../writing';

const PULSE_SAMPLE_TICKS = 16 * TICKS_PER_MATRA;

export interface ReadingDraft extends Omit<SavedShape, 'source'> {
  readonly startTick: GridTick;
}

/** The checker's shape in grid ticks, or three equal phrases over the scope if it found none. */
function getInitialShape(
  { sections }: Composition,
  check: TihaiCheck,
  stepTicks: Ticks,
): ReadingDraft {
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
    startTick: getMatraTick(startIndex),
    phraseTicks: Math.ceil(totalTicks / 3 / stepTicks) * stepTicks,
    gapTicks: 0,
  };
}

/** The reading that the "Read as" control starts from, and its increment. */
export function getOverrideDraft(
  composition: Composition,
  check: TihaiCheck,
): { reading: ReadingDraft; stepTicks: Ticks; saved?: PlacedReading } {
  const { layerIndex } = check.scope;
  const endTick = addTicks(
    check.landing.tick,
    TICKS_PER_MATRA - check.landing.location.offsetTicks,
  );
  const stepTicks = getStepTicks(
    readSpans(check.timeline, layerIndex, {
      startTick: getLaterTick(FIRST_PERFORMED_TICK, addTicks(endTick, -PULSE_SAMPLE_TICKS)),
      endTick,
    }),
  );
  const saved = listReadings(composition.sections).findLast(
    (reading) => reading.layerIndex === layerIndex && reading.shape?.source === 'user',
  );
  const reading = saved?.shape
    ? { ...saved.shape, startTick: saved.startTick }
    : getInitialShape(composition, check, stepTicks);
  return { reading, stepTicks, saved };
}
