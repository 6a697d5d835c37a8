// Finds where a changed performance takes over from the one that is sounding.
import { wrapIndex } from '../../utils/numbers';
import {
  addTicks,
  convertToTimelineTick,
  countMatras,
  getEarlierTick,
  getMatraTick,
  locateTick,
  TICKS_PER_MATRA,
  type PerformedTick,
  type Section,
  type Ticks,
} from '../model';
import { getPass, getPerformedTick, locateBeat, type Performance } from './performance';

/** A moment of a performance. */
export interface Cue {
  readonly performance: Performance;
  readonly streamTick: Ticks;
}

/** An unchanged section keeps its identity when it moves. An edited one keeps its index. */
function followSection(
  previous: readonly Section[],
  next: readonly Section[],
  sectionIndex: number,
): number {
  const section = previous[sectionIndex];
  const hasMoved = section && next[sectionIndex] !== section && next.includes(section);
  return hasMoved ? next.indexOf(section) : sectionIndex;
}

/** The same matra of the same section, on the timeline of `next`. */
function followTick(previous: Performance, next: Performance, tick: PerformedTick): PerformedTick {
  const { sections } = next.composition;
  const { sectionIndex, sectionOffset } = locateTick(previous.timeline, tick);
  const nextSectionIndex = followSection(previous.composition.sections, sections, sectionIndex);
  const matraIndex = countMatras(sections.slice(0, nextSectionIndex)) + sectionOffset;
  return convertToTimelineTick(next.timeline, getMatraTick(matraIndex));
}

/** The matra to go on from: the same one where `next` plays it, otherwise its first. */
function findTargetTick(previous: Performance, next: Performance, tick: PerformedTick) {
  const { startTick, endTick } = next.passRange;
  const followedTick = followTick(previous, next, tick);
  const isLeadIn = tick < previous.passRange.startTick;
  const isOtherPart = next.partIndex !== undefined && next.partIndex !== previous.partIndex;
  // Without a loop, the performance that has passed its end stays there and finishes.
  const mustRestart = next.isLooping
    ? followedTick >= endTick
    : followedTick >= next.noteRange.endTick && isOtherPart;
  if (isLeadIn || followedTick < startTick || mustRestart) return startTick;
  return followedTick;
}

/**
 * Continues from `cue`, which is on a matra, with `next`. The count of the taal never jumps: where
 * the target is on another matra of the cycle, the accompaniment leads into it.
 */
export function continuePerformance(cue: Cue, next: Performance): Cue {
  const { performance: previous, streamTick } = cue;
  if (streamTick <= previous.countInTicks) {
    const entryTick = findTargetTick(previous, next, previous.entryTick);
    return { performance: { ...next, entryTick, countInTicks: previous.countInTicks }, streamTick };
  }

  // The boundary between two passes is taken as the end of the first, so that a loop can end there.
  const tick = addTicks(getPerformedTick(previous, streamTick - 1), 1);
  const targetTick = findTargetTick(previous, next, tick);
  const target = locateBeat(next, targetTick);
  const leadMatraCount = wrapIndex(
    target.matraNumber - locateBeat(previous, tick).matraNumber,
    target.taal.matras,
  );
  const resumeTick = addTicks(targetTick, -leadMatraCount * TICKS_PER_MATRA);
  const entryTick = getEarlierTick(resumeTick, next.passRange.startTick);
  const performance = { ...next, entryTick, countInTicks: 0 };
  return { performance, streamTick: resumeTick + getPass(performance, 0).streamOffset };
}
