// Performed ticks equal grid ticks except after a section boundary
// where blank avartans are skipped. Both give the same matra number in the taal.
import { getItemAt } from '../../utils/arrays';
import { getTaal } from '../catalog';
import type { Section } from './composition';
import {
  countSectionMatras,
  findWrittenRange,
  locateMatra,
  type MatraInterval,
  type MatraLocation,
} from './grid';
import {
  addTicks,
  FIRST_PERFORMED_TICK,
  getMatraIndex,
  getMatraTick,
  TICKS_PER_MATRA,
  type GridRange,
  type GridTick,
  type PerformedRange,
  type PerformedTick,
  type Ticks,
} from './time';

/** The performed matras of one section. */
interface TimelineSegment {
  readonly section: Section;
  readonly startTick: PerformedTick;
  readonly startMatraIndex: number;
  readonly sectionOffset: number;
  readonly matraCount: number;
}

export interface Timeline {
  readonly sections: readonly Section[];
  readonly segments: readonly TimelineSegment[];
  /** Includes trailing blanks. */
  readonly endTick: PerformedTick;
}

export interface TickLocation extends MatraLocation {
  readonly matraIndex: number;
  readonly offsetTicks: Ticks;
}

interface SectionBounds {
  readonly section: Section;
  readonly matraCount: number;
  readonly leadingBlankCount: number;
  readonly trailingBlankCount: number;
  skippedAtStart: number;
  skippedAtEnd: number;
}

function measureSection(section: Section): SectionBounds {
  const matraCount = countSectionMatras(section);
  const written = findWrittenRange([section]);
  const leadingBlankCount = written?.startIndex ?? matraCount;
  const trailingBlankCount = matraCount - (written?.endIndex ?? 0);
  return {
    section,
    matraCount,
    leadingBlankCount,
    trailingBlankCount,
    skippedAtStart: 0,
    skippedAtEnd: 0,
  };
}

/** Shortens the blank run across a boundary by whole avartans, which preserves matra numbers. */
function skipBlankAvartans(previous: SectionBounds, next: SectionBounds): void {
  const blankCountBefore = previous.trailingBlankCount - previous.skippedAtEnd;
  if (previous.section.taalId !== next.section.taalId) return;
  if (blankCountBefore === 0 || next.leadingBlankCount === 0) return;
  const runLength = blankCountBefore + next.leadingBlankCount;
  const skippedCount = runLength - (runLength % getTaal(next.section.taalId).matras);
  next.skippedAtStart = Math.min(skippedCount, next.leadingBlankCount);
  previous.skippedAtEnd += skippedCount - next.skippedAtStart;
}

export function buildTimeline(sections: readonly Section[]): Timeline {
  const allBounds = sections.map(measureSection);
  const lastWrittenIndex = allBounds.findLastIndex(
    (bounds) => bounds.leadingBlankCount < bounds.matraCount,
  );
  let previous = getItemAt(allBounds, 0);
  for (const next of allBounds.slice(1, lastWrittenIndex + 1)) {
    skipBlankAvartans(previous, next);
    if (next.skippedAtStart < next.matraCount) previous = next;
  }

  const segments: TimelineSegment[] = [];
  let startTick = FIRST_PERFORMED_TICK;
  let sectionStartIndex = 0;
  for (const bounds of allBounds) {
    const { section, skippedAtStart: sectionOffset } = bounds;
    const matraCount = bounds.matraCount - sectionOffset - bounds.skippedAtEnd;
    const startMatraIndex = sectionStartIndex + sectionOffset;
    if (matraCount > 0) {
      segments.push({ section, startTick, startMatraIndex, sectionOffset, matraCount });
    }
    startTick = addTicks(startTick, matraCount * TICKS_PER_MATRA);
    sectionStartIndex += bounds.matraCount;
  }
  return { sections, segments, endTick: startTick };
}

export function convertToGridTick({ segments }: Timeline, tick: PerformedTick): GridTick {
  const segment = segments.findLast(({ startTick }) => startTick <= tick) ?? getItemAt(segments, 0);
  return addTicks(getMatraTick(segment.startMatraIndex), tick - segment.startTick);
}

/** A `gridTick` inside skipped blanks maps to the next performed matra. */
export function convertToTimelineTick({ segments }: Timeline, gridTick: GridTick): PerformedTick {
  const segment =
    segments.find(
      ({ startMatraIndex, matraCount }) =>
        gridTick < (startMatraIndex + matraCount) * TICKS_PER_MATRA,
    ) ?? getItemAt(segments, -1);
  return addTicks(segment.startTick, Math.max(0, gridTick - getMatraTick(segment.startMatraIndex)));
}

export function locateGridTick(sections: readonly Section[], gridTick: GridTick): TickLocation {
  const matraIndex = getMatraIndex(gridTick);
  const offsetTicks = gridTick - matraIndex * TICKS_PER_MATRA;
  return { ...locateMatra(sections, matraIndex), matraIndex, offsetTicks };
}

/** Locates a performed tick in the taal. `tick` may be past the end of the timeline. */
export function locateTick(timeline: Timeline, tick: PerformedTick): TickLocation {
  return locateGridTick(timeline.sections, convertToGridTick(timeline, tick));
}

export function convertMatraRange(timeline: Timeline, range: MatraInterval): PerformedRange {
  return {
    startTick: convertToTimelineTick(timeline, getMatraTick(range.startIndex)),
    endTick: convertToTimelineTick(timeline, getMatraTick(range.endIndex)),
  };
}

export function convertToGridRange(timeline: Timeline, range: PerformedRange): GridRange {
  // The end is exclusive, so it is mapped through the last included tick.
  return {
    startTick: convertToGridTick(timeline, range.startTick),
    endTick: addTicks(convertToGridTick(timeline, addTicks(range.endTick, -1)), 1),
  };
}

/** How far through its avartan a location is, from 0 at sam to just under 1. */
export function getCycleFraction({ matraNumber, offsetTicks, taal }: TickLocation): number {
  return (matraNumber - 1 + offsetTicks / TICKS_PER_MATRA) / taal.matras;
}
