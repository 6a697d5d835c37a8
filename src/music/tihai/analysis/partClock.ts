// Each part is read on a timeline that starts with the part, so that its readings stay valid when
// an earlier part changes length.
import {
  addTicks,
  buildTimeline,
  convertToGridRange,
  convertToTimelineTick,
  getCell,
  locateTick,
  TICKS_PER_MATRA,
  type GridRange,
  type GridTick,
  type Part,
  type Section,
  type PerformedRange,
  type PerformedTick,
  type TickLocation,
  type Timeline,
  type UnitAddress,
} from '../../model';

export interface PartClock {
  readonly timeline: Timeline;
  /** The composition's matraIndex and sectionIndex at which `timeline` starts. */
  readonly startIndex: number;
  readonly sectionIndex: number;
}

/** `laterSections` extend the clock into the parts that follow. */
export function createPartClock(part: Part, laterSections: readonly Section[] = []): PartClock {
  const { startIndex, sectionIndex } = part;
  return {
    timeline: buildTimeline([...part.sections, ...laterSections]),
    startIndex,
    sectionIndex,
  };
}

export function placeRange({ timeline, startIndex }: PartClock, range: PerformedRange): GridRange {
  const { startTick, endTick } = convertToGridRange(timeline, range);
  return {
    startTick: addTicks(startTick, startIndex * TICKS_PER_MATRA),
    endTick: addTicks(endTick, startIndex * TICKS_PER_MATRA),
  };
}

/** Inverse of `placeRange`. */
export function convertToClockRange(
  { timeline, startIndex }: PartClock,
  range: GridRange,
): PerformedRange {
  const convertTick = (tick: GridTick) =>
    convertToTimelineTick(timeline, addTicks(tick, -startIndex * TICKS_PER_MATRA));
  return { startTick: convertTick(range.startTick), endTick: convertTick(range.endTick) };
}

export function locateClockTick(clock: PartClock, tick: PerformedTick): TickLocation {
  const location = locateTick(clock.timeline, tick);
  return {
    ...location,
    matraIndex: clock.startIndex + location.matraIndex,
    sectionIndex: clock.sectionIndex + location.sectionIndex,
  };
}

/** The slot of a cell that sounds at `tick`. */
export function findUnitAt(clock: PartClock, layerIndex: number, tick: PerformedTick): UnitAddress {
  const { matraIndex, offsetTicks } = locateTick(clock.timeline, tick);
  const division = getCell(clock.timeline.sections, { layerIndex, matraIndex })?.length ?? 1;
  return {
    layerIndex,
    matraIndex: clock.startIndex + matraIndex,
    unitIndex: Math.floor((offsetTicks * division) / TICKS_PER_MATRA),
  };
}
