// Hands one layer's strokes, aims and saved shapes to the detector.
import { getItemAt } from '../../../utils/arrays';
import { createDependencyCache } from '../../../utils/memoize';
import { getRaag, getTaal } from '../../catalog';
import {
  addTicks,
  convertToTimelineTick,
  countMatras,
  FIRST_PERFORMED_TICK,
  getEarlierTick,
  getLaterTick,
  getMatraTick,
  listReadings,
  listStrokes,
  locateTick,
  TICKS_PER_MATRA,
  type CompositionType,
  type PerformedRange,
  type Stroke,
  type Timeline,
} from '../../model';
import {
  detectTihais,
  findRunOn,
  type Detection,
  type DetectionContext,
  type TihaiReading,
} from '../detection';
import { convertToClockRange } from './partClock';

/** How many of the last strokes of one layer of one part are searched. */
const MAX_CHECKED_STROKE_COUNT = 2048;
const SCAN_WINDOW_TICKS = 64 * TICKS_PER_MATRA;
const RUN_ON_WINDOW_TICKS = 96 * TICKS_PER_MATRA;

export interface LayerSource {
  readonly timeline: Timeline;
  readonly layerIndex: number;
  readonly type: CompositionType;
  readonly raagId: string;
  readonly aimMatra: number;
  readonly isOverBudget: boolean;
}

/** Includes the avartan after the last, where a phrase may end or a repair may land. */
function listAimTicks({ segments }: Timeline, aimMatra: number): Set<number> {
  const aimTicks = new Set<number>();
  for (const segment of segments) {
    const { matras } = getTaal(segment.section.taalId);
    if (aimMatra > matras) continue;
    const matraCount = segment.matraCount + (segment === segments.at(-1) ? matras : 0);
    for (let offset = aimMatra - 1 - segment.sectionOffset; offset < matraCount; offset += matras) {
      if (offset >= 0) aimTicks.add(segment.startTick + offset * TICKS_PER_MATRA);
    }
  }
  return aimTicks;
}

function createContext({
  timeline,
  type,
  raagId,
  aimMatra,
  isOverBudget,
}: LayerSource): DetectionContext {
  return {
    raag: getRaag(raagId),
    aimTicks: listAimTicks(timeline, aimMatra),
    locateTick: (tick) => locateTick(timeline, tick),
    isSurmalika: type === 'surmalika',
    isOverBudget,
  };
}

/** The layer's saved readings, on the timeline's clock. */
export function listSavedReadings(timeline: Timeline, layerIndex: number) {
  const clock = { timeline, startIndex: 0, sectionIndex: 0 };
  return listReadings(timeline.sections)
    .filter((saved) => saved.layerIndex === layerIndex)
    .map((saved) => ({ ...saved, ...convertToClockRange(clock, saved) }));
}

/** Reads the strokes of `range` alone. Its cost is bounded by the stroke limit, not by `range`. */
export function readLayerRange(source: LayerSource, range: PerformedRange): Detection {
  const { timeline, layerIndex } = source;
  const shapes = listSavedReadings(timeline, layerIndex).flatMap(({ shape, startTick, endTick }) =>
    shape && startTick >= range.startTick ? { ...shape, startTick, endTick } : [],
  );
  const firstShapeTick = Math.min(...shapes.map(({ startTick }) => startTick));
  let strokes: Stroke[] = [];
  let endTick = range.endTick;
  while (
    endTick > range.startTick &&
    (strokes.length < MAX_CHECKED_STROKE_COUNT || endTick > firstShapeTick)
  ) {
    const startTick = getLaterTick(range.startTick, addTicks(endTick, -SCAN_WINDOW_TICKS));
    strokes = listStrokes(timeline, layerIndex, { startTick, endTick }).concat(strokes);
    endTick = startTick;
  }
  const lastStroke = strokes.at(-1);
  if (lastStroke) lastStroke.endTick = getEarlierTick(lastStroke.endTick, range.endTick);
  const detection = detectTihais(strokes, shapes, createContext(source));
  return { ...detection, isComplete: detection.isComplete && endTick <= range.startTick };
}

const getCachedDetection = createDependencyCache<Detection>();

/** Reads a whole layer, and remembers the result until that layer's cells change. */
export function readLayer(source: LayerSource): Detection {
  const { timeline, layerIndex, type, raagId, aimMatra, isOverBudget } = source;
  const dependencies = timeline.segments.flatMap(
    ({ section, startMatraIndex, sectionOffset, matraCount }) => [
      startMatraIndex,
      section.layers[layerIndex],
      section.readings,
      section.taalId,
      sectionOffset,
      matraCount,
    ],
  );
  return getCachedDetection(
    getItemAt(getItemAt(timeline.sections, 0).layers, layerIndex),
    [...dependencies, layerIndex, type, raagId, aimMatra, isOverBudget],
    () => readLayerRange(source, { startTick: FIRST_PERFORMED_TICK, endTick: timeline.endTick }),
  );
}

/** `source.timeline` holds a part and the next, which begins with the section at `sectionIndex`. */
export function readRunOn(
  source: LayerSource,
  sectionIndex: number,
  ownReadings: readonly TihaiReading[],
): TihaiReading | null {
  const { timeline, layerIndex } = source;
  const boundaryTick = convertToTimelineTick(
    timeline,
    getMatraTick(countMatras(timeline.sections.slice(0, sectionIndex))),
  );
  const strokes = listStrokes(timeline, layerIndex, {
    startTick: addTicks(boundaryTick, -RUN_ON_WINDOW_TICKS),
    endTick: addTicks(boundaryTick, RUN_ON_WINDOW_TICKS),
  });
  const ownCount = strokes.findIndex(({ tick }) => tick >= boundaryTick);
  return ownCount > 0 ? findRunOn(strokes, ownCount, ownReadings, createContext(source)) : null;
}
