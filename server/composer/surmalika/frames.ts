// The rhythmic frame that a surmalika's sthayi and antara share.
import { getAccent, type Taal } from '../../../src/music/catalog';
import type { Division } from '../../../src/music/model';
import { getItemAt } from '../../../src/utils/arrays';
import type { ComposerContext } from '../draft';
import { sortByCost, type Rated, type Traits } from '../preferences';

const MIN_LINE_UNIT_COUNT = 10;
const IDEAL_LINE_UNIT_COUNT = 16;
const IDEAL_PART_UNIT_COUNT = 30;
/** The longest part for which the budget still gives a choice of drafts. */
const MAX_PART_UNIT_COUNT = 80;

export interface Frame extends Rated {
  readonly division: Division;
  /** The length of one part: always whole cycles. */
  readonly matraCount: number;
  readonly lineCount: number;
}

/** The metrical strength of one unit. */
export type Beat = 'sam' | 'strong' | 'weak';

function countLines(cycleCount: number, cycleUnitCount: number): number {
  return cycleUnitCount >= 2 * MIN_LINE_UNIT_COUNT
    ? cycleCount * Math.max(2, Math.round(cycleUnitCount / IDEAL_LINE_UNIT_COUNT))
    : Math.floor(cycleCount / Math.ceil(MIN_LINE_UNIT_COUNT / cycleUnitCount));
}

function classifyLength(matraCount: number): Traits['length'] {
  if (matraCount <= 18) return 'short';
  return matraCount >= 36 ? 'long' : undefined;
}

export function selectFrame({ taal, laya, preferences }: ComposerContext): Frame {
  const usualDivision = laya === 'vilambit' ? 2 : 1;
  const frames: Frame[] = [];
  for (const division of new Set<Division>([1, 2, preferences.division ?? 1])) {
    const cycleUnitCount = taal.matras * division;
    for (let cycleCount = 1; cycleCount * cycleUnitCount <= MAX_PART_UNIT_COUNT; cycleCount++) {
      const matraCount = cycleCount * taal.matras;
      const lineCount = countLines(cycleCount, cycleUnitCount);
      if (lineCount === 0) continue;
      frames.push({
        division,
        matraCount,
        lineCount,
        traits: {
          division,
          cycleCount,
          length: classifyLength(matraCount),
          difficulty: division === 1 ? 'easy' : 'hard',
        },
        cost:
          0.1 * Math.abs(matraCount * division - IDEAL_PART_UNIT_COUNT) +
          (division === usualDivision ? 0 : 3) +
          (cycleCount > lineCount && cycleCount % lineCount > 0 ? 2 : 0) +
          (lineCount === 1 ? 1 : 0),
      });
    }
  }
  return getItemAt(sortByCost(frames, preferences), 0);
}

/** The requested start, or else sam and the khali nearest the middle of the cycle. */
export function listStartMatras({ taal, preferences }: ComposerContext): number[] {
  const { startMatra = 0 } = preferences;
  if (startMatra >= 1 && startMatra <= taal.matras) return [startMatra];
  const measureDistance = (matra: number) => Math.abs(matra - 1 - taal.matras / 2);
  const khaliMatras = taal.matraMarkers
    .map((_, index) => index + 1)
    .filter((matra) => getAccent(taal, matra) === 'khali')
    .sort((left, right) => measureDistance(left) - measureDistance(right) || right - left);
  return [1, ...khaliMatras.slice(0, 1)];
}

/** At one note to a matra the vibhags are the strong beats; at higher speeds, the matras. */
function getBeat(taal: Taal, division: Division, unitIndex: number): Beat {
  if (unitIndex % division !== 0) return 'weak';
  const matraIndex = (unitIndex / division) % taal.matras;
  if (matraIndex === 0) return 'sam';
  // Where every matra is a vibhag, as in rudra, only the talis are strong.
  const accent = getAccent(taal, matraIndex + 1);
  const isStrong = taal.vibhags.length === taal.matras ? accent === 'tali' : accent !== null;
  return division > 1 || isStrong ? 'strong' : 'weak';
}

/** The beats of each line of a part. A line is whole cycles, or whole matras of a long cycle. */
export function listLineBeats(taal: Taal, frame: Frame, startMatra: number): Beat[][] {
  const { division, matraCount, lineCount } = frame;
  const lineMatraCount = matraCount / lineCount;
  const step = lineMatraCount < taal.matras ? 1 : taal.matras;
  const getLineStart = (lineIndex: number) =>
    (startMatra - 1 + step * Math.round((lineIndex * lineMatraCount) / step)) * division;
  return Array.from({ length: lineCount }, (_line, lineIndex) =>
    Array.from({ length: getLineStart(lineIndex + 1) - getLineStart(lineIndex) }, (_, offset) =>
      getBeat(taal, division, getLineStart(lineIndex) + offset),
    ),
  );
}
