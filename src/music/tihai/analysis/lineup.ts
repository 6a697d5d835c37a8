// The three repeats as rows of a table, with corresponding strokes in one column.
import {
  addTicks,
  listStrokes,
  TICKS_PER_MATRA,
  type PerformedRange,
  type PerformedTick,
  type Ticks,
} from '../../model';
import { REST, SUSTAIN, type Unit } from '../../units';
import { listGapRanges, mapRepeats, measureRange, type Segment, type Triple } from '../detection';
import { locateClockTick } from './partClock';
import { getExpectedUnit } from './slipText';
import { readClockSpans } from './spans';
import type { Tihai } from './tihai';
import { formatPosition } from './verdictText';

export interface LineupCell {
  readonly unit: Unit;
  /** A missing cell holds the unit that belongs there. */
  readonly state: 'agrees' | 'differs' | 'missing';
}

interface Lineup {
  /** Where each repeat starts: "9" or "14.5". */
  readonly starts: Triple<string>;
  readonly columns: readonly Triple<LineupCell | null>[];
}

const MAX_PAUSE_COLUMN_COUNT = 6;

function listOffsets({ startTick, strokes }: Segment[number]): Ticks[] {
  return strokes.map(({ tick }) => tick - startTick);
}

function readPause(tihai: Tihai, tick: PerformedTick): Unit {
  const unit = readClockSpans(tihai, { startTick: tick, endTick: addTicks(tick, 1) })[0]?.unit;
  return unit?.kind === 'sustain' ? SUSTAIN : REST;
}

/** A column for each onset, and one for the time by which a passage without strokes is too long. */
function listColumnOffsets(segment: Segment): Ticks[] {
  const offsets = new Set(segment.flatMap(listOffsets));
  if (offsets.size === 0) return [Math.min(...segment.map(measureRange))];
  return [...offsets].sort((left, right) => left - right);
}

function indexUnits(passage: Segment[number]): Map<Ticks, Unit> {
  return new Map(passage.strokes.map(({ tick, unit }) => [tick - passage.startTick, unit]));
}

/** Phrases that lose their opening are lined up by their ends. */
function alignYati(tihai: Tihai, segment: Segment): Segment {
  const endings = new Set(segment.flatMap(({ strokes }) => strokes.at(-1)?.unit.value ?? []));
  if (!tihai.variation || 'count' in tihai.variation || endings.size > 1) return segment;
  const longestTicks = Math.max(...segment.map(measureRange));
  return mapRepeats((index) => ({
    ...segment[index],
    startTick: addTicks(segment[index].endTick, -longestTicks),
  }));
}

function listPhraseColumns(tihai: Tihai, segment: Segment): Lineup['columns'] {
  const units = mapRepeats((index) => indexUnits(segment[index]));
  const slips = mapRepeats((index) =>
    tihai.reading.slips.find(({ actual }) => actual === segment[index]),
  );
  const isPause = segment.every(({ strokes }) => strokes.length === 0);
  return listColumnOffsets(segment).map((offset) => {
    const played = mapRepeats((index) => {
      const tick = addTicks(segment[index].startTick, offset);
      return isPause && tick < segment[index].endTick
        ? readPause(tihai, tick)
        : units[index].get(offset);
    });
    return mapRepeats((index): LineupCell | null => {
      const [unit, slip] = [played[index], slips[index]];
      if (unit) return { unit, state: slip ? 'differs' : 'agrees' };
      const expected = slip && played[slip.modelIndex];
      return expected ? { unit: getExpectedUnit(tihai, slip, expected), state: 'missing' } : null;
    });
  });
}

/** The two gaps, a column for each stroke and each matra. */
function listGapColumns(tihai: Tihai): Lineup['columns'] {
  const { reading, clock, layerIndex } = tihai;
  const readGap = (range: PerformedRange) => ({
    ...range,
    firstIndex: 0,
    strokes: listStrokes(clock.timeline, layerIndex, range),
  });
  const gaps = listGapRanges(reading).map(readGap);
  const units = gaps.map(indexUnits);
  const shorterTicks = Math.min(...gaps.map(measureRange));
  const longerTicks = Math.max(...gaps.map(measureRange));
  const matraOffsets = Array.from(
    { length: MAX_PAUSE_COLUMN_COUNT },
    (_, index) => index * TICKS_PER_MATRA,
  );
  return [...new Set([...gaps.flatMap(listOffsets), ...matraOffsets, shorterTicks])]
    .filter((offset) => offset < longerTicks)
    .sort((left, right) => left - right)
    .map((offset) =>
      mapRepeats((index): LineupCell | null => {
        const gap = gaps[index];
        if (!gap || offset >= measureRange(gap)) return null;
        return {
          unit: units[index]?.get(offset) ?? readPause(tihai, addTicks(gap.startTick, offset)),
          state: offset < shorterTicks ? 'agrees' : 'differs',
        };
      }),
    );
}

export function lineUpRepeats(tihai: Tihai): Lineup {
  const { reading, clock } = tihai;
  const landingColumn = [null, null, { unit: reading.lastStroke.unit, state: 'agrees' }] as const;
  return {
    starts: mapRepeats((index) =>
      formatPosition(locateClockTick(clock, reading.phrases[index].startTick)),
    ),
    columns: [
      ...reading.segments.flatMap((segment) => listPhraseColumns(tihai, alignYati(tihai, segment))),
      ...listGapColumns(tihai),
      ...(tihai.hasAddedLanding ? [landingColumn] : []),
    ],
  };
}
