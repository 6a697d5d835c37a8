// What the handout needs to print a chakradar's palla once.
import isDeepEqual from 'fast-deep-equal';
import {
  addTicks,
  convertToGridRange,
  convertToTimelineTick,
  countLayers,
  listStrokes,
  locateTick,
  TICKS_PER_MATRA,
  type GridRange,
  type Stroke,
  type Ticks,
  type Timeline,
} from '../../music/model';
import type { Tihai } from '../../music/tihai';
import type { SoundUnit } from '../../music/units';
import { getItemAt } from '../../utils/arrays';

export interface SamStroke {
  readonly unit: SoundUnit;
  /** 1 to 3. */
  readonly pallaNumber: number;
  /** From the start of its palla. */
  readonly offsetTicks: Ticks;
}

export interface RepeatedPalla {
  /** The first palla with its gap. */
  readonly range: GridRange;
  /** The matra index of the third palla's last stroke. */
  readonly lastStrokeIndex: number;
}

const REPEAT_COUNT = 3;

/** The strokes of the three inner tihais that fall on sam. A plain tihai has none. */
export function listSamStrokes(timeline: Timeline, tihai: Tihai): SamStroke[] {
  const { inner, range } = tihai;
  if (!inner) return [];
  const startTick = convertToTimelineTick(timeline, range.startTick);
  const endTick = convertToTimelineTick(timeline, range.endTick);
  const pallaStartTicks = tihai.marks.phraseRanges.map((phrase) =>
    convertToTimelineTick(timeline, phrase.startTick),
  );
  return listStrokes(timeline, tihai.layerIndex, { startTick, endTick })
    .filter(({ tick }) => tick > startTick && tick % TICKS_PER_MATRA === 0)
    .filter(({ tick }) => locateTick(timeline, tick).matraNumber === 1)
    .map(({ unit, tick }) => {
      const pallaIndex = pallaStartTicks.findLastIndex((pallaTick) => pallaTick <= tick);
      const offsetTicks = tick - getItemAt(pallaStartTicks, pallaIndex);
      return { unit, pallaNumber: pallaIndex + 1, offsetTicks };
    })
    .filter(({ offsetTicks }) => offsetTicks >= inner.offsetTicks);
}

/** The phrases of the first palla's inner tihai. */
export function listInnerPhraseRanges({ inner, range }: Tihai): GridRange[] {
  if (!inner) return [];
  return Array.from({ length: REPEAT_COUNT }, (_, index) => {
    const offsetTicks = inner.offsetTicks + index * (inner.phraseTicks + inner.gapTicks);
    const startTick = addTicks(range.startTick, offsetTicks);
    return { startTick, endTick: addTicks(startTick, inner.phraseTicks) };
  });
}

/** Whether `strokes` are `pattern` three times, `periodTicks` apart. The last may have any length. */
function isExactRepetition(
  strokes: readonly Stroke[],
  pattern: readonly Stroke[],
  periodTicks: Ticks,
): boolean {
  return (
    strokes.length === REPEAT_COUNT * pattern.length &&
    strokes.every(({ unit, tick, endTick }, index) => {
      const expected = getItemAt(pattern, index % pattern.length);
      const shiftTicks = Math.floor(index / pattern.length) * periodTicks;
      return (
        isDeepEqual(unit, expected.unit) &&
        tick === expected.tick + shiftTicks &&
        (endTick === expected.endTick + shiftTicks || index === strokes.length - 1)
      );
    })
  );
}

/**
 * Returns null unless "×3" describes the chakradar exactly: every layer must repeat stroke for
 * stroke, in spelling and ornaments too.
 */
export function findRepeatedPalla(timeline: Timeline, tihai: Tihai): RepeatedPalla | null {
  if (!tihai.inner) return null;
  const periodTicks = tihai.phraseTicks + tihai.gapTicks;
  const startTick = convertToTimelineTick(timeline, tihai.range.startTick);
  const firstRange = { startTick, endTick: addTicks(startTick, periodTicks) };
  const patterns = Array.from({ length: countLayers(timeline.sections) }, (_, layerIndex) =>
    listStrokes(timeline, layerIndex, firstRange),
  );
  const closingStroke = getItemAt(getItemAt(patterns, tihai.layerIndex), -1);
  const lastStrokeTick = addTicks(closingStroke.tick, 2 * periodTicks);
  const { matraIndex, offsetTicks } = locateTick(timeline, lastStrokeTick);
  const fullRange = { startTick, endTick: addTicks(lastStrokeTick, TICKS_PER_MATRA - offsetTicks) };
  const isExact = patterns.every((pattern, layerIndex) =>
    isExactRepetition(listStrokes(timeline, layerIndex, fullRange), pattern, periodTicks),
  );
  return isExact
    ? { range: convertToGridRange(timeline, firstRange), lastStrokeIndex: matraIndex }
    : null;
}
