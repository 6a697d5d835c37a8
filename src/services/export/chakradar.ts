// What the handout needs to print a chakradar's palla once.
import isDeepEqual from 'fast-deep-equal';
import {
  addTicks,
  convertToTimelineTick,
  getMatraIndex,
  listStrokes,
  locateTick,
  TICKS_PER_MATRA,
  type Cell,
  type GridRange,
  type Ticks,
  type Timeline,
} from '../../music/model';
import type { Matra } from '../../music/notation';
import type { Tihai } from '../../music/tihai';
import { isSoundUnit, type SoundUnit } from '../../music/units';
import { getItemAt } from '../../utils/arrays';

export interface SamStroke {
  readonly unit: SoundUnit;
  /** 1 to 3. */
  readonly pallaNumber: number;
  /** From the start of its palla. */
  readonly offsetTicks: Ticks;
}

/** Indices into the matras that were searched. */
export interface RepeatedPalla {
  readonly startIndex: number;
  /** The end of the first palla and its gap. */
  readonly repeatIndex: number;
  /** The end of the matras that the repeat sign stands for. */
  readonly endIndex: number;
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

/** The strokes of `cell` with their onsets, so that "Dha" equals "Dha-" and "Dha,". */
function listCellStrokes(cell: Cell | undefined) {
  return (cell ?? []).flatMap((unit, index, { length }) =>
    isSoundUnit(unit) ? { unit, onsetTicks: (index * TICKS_PER_MATRA) / length } : [],
  );
}

/**
 * Locates a chakradar that "× 3" describes exactly, or returns null. Every layer must repeat matra
 * for matra, in spelling and ornaments too; only what follows the last stroke may be left out.
 */
export function findRepeatedPalla(matras: readonly Matra[], tihai: Tihai): RepeatedPalla | null {
  const period = (tihai.phraseTicks + tihai.gapTicks) / TICKS_PER_MATRA;
  if (!tihai.inner || !Number.isInteger(period)) return null;
  const startOffset = getMatraIndex(tihai.range.startTick);
  const startIndex = matras.findIndex(({ offset }) => offset === startOffset);
  if (startIndex < 0) return null;

  const repeats = matras.slice(startIndex, startIndex + REPEAT_COUNT * period);
  const getFirstCells = (index: number) => getItemAt(repeats, index % period).cells;
  const hasStroke = ({ cells }: Matra) => cells.some((cell) => cell?.some(isSoundUnit));
  const lastStrokeIndex = 2 * period + repeats.slice(0, period).findLastIndex(hasStroke);
  const mismatchIndex = repeats.findIndex(({ cells }, index) =>
    index === lastStrokeIndex
      ? !isDeepEqual(cells.map(listCellStrokes), getFirstCells(index).map(listCellStrokes))
      : !isDeepEqual(cells, getFirstCells(index)),
  );
  const matchCount = mismatchIndex < 0 ? repeats.length : mismatchIndex;
  if (matchCount <= lastStrokeIndex) return null;
  return { startIndex, repeatIndex: startIndex + period, endIndex: startIndex + matchCount };
}
