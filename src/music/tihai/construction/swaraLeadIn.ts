// Extends a swara phrase backwards along the raag's own aroha and avaroha.
import { getItemAt } from '../../../utils/arrays';
import type { Raag } from '../../catalog';
import { getPitch, SWARAS, TAAR_SA_PITCH } from '../../units';

type Direction = 1 | -1;

interface PitchRange {
  readonly lowPitch: number;
  readonly highPitch: number;
}

const OCTAVE = SWARAS.length;
const MANDRA_PA_PITCH = -5;
const TAAR_GA_PITCH = 16;
const FOURTH = 5;
const PATTERN_LENGTHS = [2, 3, 4, 5];

/** The raag's ascent or descent in playing order, through all octaves. A vakra raag keeps its zigzags. */
function buildPath(raag: Raag, direction: Direction): number[] {
  const swaras = direction > 0 ? (raag.ladderUp ?? raag.aroha) : (raag.ladderDown ?? raag.avaroha);
  const line = swaras.map(getPitch);
  const endIndex = line.findIndex((pitch) => direction * (pitch - getItemAt(line, 0)) >= OCTAVE);
  const octaveLine = endIndex < 0 ? line : line.slice(0, endIndex);
  return [-2, -1, 0, 1, 2].flatMap((octaveCount) =>
    octaveLine.map((pitch) => pitch + direction * octaveCount * OCTAVE),
  );
}

/** A comfortable range around the phrase, or its own octave if `staysInOctave`. */
function getRange(pitches: readonly number[], staysInOctave: boolean): PitchRange {
  const [lowest, highest] = [Math.min(...pitches), Math.max(...pitches)];
  if (staysInOctave) {
    const lowPitch = Math.floor(lowest / OCTAVE) * OCTAVE;
    return { lowPitch, highPitch: lowPitch + OCTAVE - 1 };
  }
  return {
    lowPitch: Math.min(lowest, 0, Math.max(lowest - FOURTH, MANDRA_PA_PITCH)),
    highPitch: Math.max(highest, TAAR_SA_PITCH, Math.min(highest + FOURTH, TAAR_GA_PITCH)),
  };
}

/** The longest ending of `pitches` that is within `range`. */
function takeEndingInRange(pitches: readonly number[], range: PitchRange): number[] {
  const isOutside = (pitch: number) => pitch < range.lowPitch || pitch > range.highPitch;
  return pitches.slice(pitches.findLastIndex(isOutside) + 1);
}

/** If the phrase opens as a palta on `path`, as in GG RR or GmP mPD, the groups that precede it. */
function listEarlierGroups(
  pitches: readonly number[],
  path: number[],
  range: PitchRange,
): number[] {
  const indices = pitches.map((pitch) => path.indexOf(pitch));
  const groupLength = PATTERN_LENGTHS.find((length) =>
    indices
      .slice(0, length)
      .every((index, offset) => index >= 0 && indices[offset + length] === index + 1),
  );
  if (!groupLength) return [];
  const earlier: number[] = [];
  for (let stepCount = 1; ; stepCount++) {
    const group = indices.slice(0, groupLength).flatMap((index) => path[index - stepCount] ?? []);
    if (takeEndingInRange(group, range).length < groupLength) return earlier;
    earlier.unshift(...group);
  }
}

/** The run along `path` that arrives at `pitch`. */
function listApproach(pitch: number, path: readonly number[], direction: Direction): number[] {
  const arrivalIndex = path.includes(pitch)
    ? path.indexOf(pitch)
    : path.findIndex((other) => direction * (other - pitch) > 0);
  return path.slice(0, arrivalIndex);
}

function getOpeningDirection(pitches: readonly number[]): Direction {
  const first = getItemAt(pitches, 0);
  return (pitches.find((pitch) => pitch !== first) ?? first) > first ? 1 : -1;
}

/**
 * Up to `maxCount` pitches that lead into `pitches`: more of the phrase's own pattern if it has one,
 * and before that, runs that turn at each end of the range.
 */
export function listLeadInPitches(
  pitches: readonly number[],
  raag: Raag,
  maxCount: number,
  staysInOctave: boolean,
): number[] {
  const range = getRange(pitches, staysInOctave);
  const [ascent, descent] = [buildPath(raag, 1), buildPath(raag, -1)];
  const patterns = [ascent, descent].map((path) => listEarlierGroups(pitches, path, range));
  const line = [...(patterns.find((groups) => groups.length > 0) ?? []), ...pitches];

  let direction = getOpeningDirection(line);
  for (
    let runCount = 0;
    runCount < maxCount && line.length < pitches.length + maxCount;
    runCount++
  ) {
    const run = listApproach(getItemAt(line, 0), direction > 0 ? ascent : descent, direction);
    line.unshift(...takeEndingInRange(run, range));
    direction = direction > 0 ? -1 : 1;
  }
  return line.slice(0, -pitches.length).slice(-maxCount);
}
