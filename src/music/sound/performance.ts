// A performance is a count-in followed by passes over a range of the timeline.
// Stream ticks count from the start of the performance, including the count-in.
import { getItemAt } from '../../utils/arrays';
import { wrapIndex } from '../../utils/numbers';
import type { Taal } from '../catalog';
import {
  addTicks,
  buildTimeline,
  convertMatraRange,
  convertToTimelineTick,
  countLayers,
  FIRST_PERFORMED_TICK,
  getEarlierTick,
  getLaterTick,
  getMatraTick,
  locateTick,
  TICKS_PER_MATRA,
  type Composition,
  type MatraInterval,
  type PerformedRange,
  type PerformedTick,
  type Ticks,
  type Timeline,
} from '../model';
import { arrangeScope, type Scope } from './arrangement';
import { convertSecondsToSamples, SAMPLE_RATE } from './samples';

interface Accompaniment {
  readonly theka: boolean;
  readonly metronome: boolean;
  readonly drone: boolean;
  readonly countIn: boolean;
}

export interface PlayRequest extends Scope {
  readonly composition: Composition;
  readonly accompaniment: Accompaniment;
  /** Where the first pass begins. */
  readonly entryMatraIndex?: number;
  /** Repeats until stopped. */
  readonly isLooping?: boolean;
  readonly mutedLayers?: readonly number[];
}

export interface Performance extends PlayRequest {
  readonly timeline: Timeline;
  readonly audibleLayers: readonly number[];
  /** The matras of the parts that are played. */
  readonly partsRange: MatraInterval;
  /** The performed ticks whose notes sound. */
  readonly noteRange: PerformedRange;
  /** `noteRange` extended to whole cycles, so that a loop stays in taal. */
  readonly passRange: PerformedRange;
  /** May precede `passRange`, in which case the accompaniment leads into it. */
  readonly entryTick: PerformedTick;
  readonly countInTicks: Ticks;
  readonly samplesPerTick: number;
}

/** The part of the timeline that one pass plays. */
export interface Pass extends PerformedRange {
  /** Added to a performed tick to give its stream tick. */
  readonly streamOffset: Ticks;
}

interface Beat {
  readonly taal: Taal;
  readonly matraNumber: number;
}

export const RING_OUT_SAMPLES = convertSecondsToSamples(1.1);

function extendToWholeCycles(timeline: Timeline, range: PerformedRange): PerformedRange {
  const first = locateTick(timeline, range.startTick);
  const last = locateTick(timeline, addTicks(range.endTick, -1));
  const isOneTaal = timeline.sections
    .slice(first.sectionIndex, last.sectionIndex + 1)
    .every(({ taalId }) => taalId === first.taal.id);
  if (isOneTaal) {
    const cycleTicks = first.taal.matras * TICKS_PER_MATRA;
    return {
      ...range,
      endTick: addTicks(
        range.startTick,
        Math.ceil((range.endTick - range.startTick) / cycleTicks) * cycleTicks,
      ),
    };
  }
  return {
    startTick: addTicks(range.startTick, (1 - first.matraNumber) * TICKS_PER_MATRA),
    endTick: addTicks(range.endTick, (last.taal.matras - last.matraNumber) * TICKS_PER_MATRA),
  };
}

/** Returns null when there is nothing to play. */
export function planPerformance(request: PlayRequest): Performance | null {
  const { composition, entryMatraIndex = 0, isLooping = false, mutedLayers = [] } = request;
  const arrangement = arrangeScope(composition.sections, request, isLooping);
  if (!arrangement) return null;
  const timeline = buildTimeline(arrangement.sections);
  const noteRange = convertMatraRange(timeline, arrangement.range);
  const entryTick = getLaterTick(
    noteRange.startTick,
    convertToTimelineTick(timeline, getMatraTick(entryMatraIndex)),
  );
  if (entryTick >= noteRange.endTick) return null;

  const lastVibhagLength = getItemAt(locateTick(timeline, entryTick).taal.vibhags, -1);
  const countInMatras = lastVibhagLength === 3 ? 3 : 4;
  return {
    ...request,
    timeline,
    audibleLayers: [...Array(countLayers(composition.sections)).keys()].filter(
      (index) => !mutedLayers.includes(index),
    ),
    partsRange: arrangement.partsRange,
    noteRange,
    passRange: extendToWholeCycles(timeline, noteRange),
    entryTick,
    countInTicks: request.accompaniment.countIn ? countInMatras * TICKS_PER_MATRA : 0,
    samplesPerTick: (60 * SAMPLE_RATE) / (composition.tempoBpm * TICKS_PER_MATRA),
  };
}

export function getPass(performance: Performance, passIndex: number): Pass {
  const { passRange, noteRange, entryTick } = performance;
  return {
    startTick: passIndex === 0 ? entryTick : passRange.startTick,
    endTick: performance.isLooping ? passRange.endTick : noteRange.endTick,
    streamOffset:
      performance.countInTicks - entryTick + passIndex * (passRange.endTick - passRange.startTick),
  };
}

export function convertStreamTick(pass: Pass, streamTick: Ticks): PerformedTick {
  return addTicks(FIRST_PERFORMED_TICK, streamTick - pass.streamOffset);
}

export function getPassIndex(performance: Performance, streamTick: Ticks): number {
  if (!performance.isLooping) return 0;
  const { startTick, endTick } = performance.passRange;
  const elapsedTicks = streamTick - getPass(performance, 0).streamOffset - startTick;
  return Math.max(0, Math.floor(elapsedTicks / (endTick - startTick)));
}

/** During the count-in and the ring-out, the result is outside the pass. */
export function getPerformedTick(performance: Performance, streamTick: Ticks): PerformedTick {
  return convertStreamTick(getPass(performance, getPassIndex(performance, streamTick)), streamTick);
}

/** Outside the notes their own taal continues, whatever the neighbouring section's is. */
export function locateBeat({ timeline, noteRange }: Performance, tick: PerformedTick): Beat {
  const nearestTick = getEarlierTick(
    getLaterTick(tick, noteRange.startTick),
    addTicks(noteRange.endTick, -TICKS_PER_MATRA),
  );
  const { taal, matraNumber } = locateTick(timeline, nearestTick);
  const matraOffset = Math.floor((tick - nearestTick) / TICKS_PER_MATRA);
  return { taal, matraNumber: wrapIndex(matraNumber - 1 + matraOffset, taal.matras) + 1 };
}

/** Each onset is rounded from its absolute tick, so timing does not drift. */
export function convertTickToSample(performance: Performance, streamTick: Ticks): number {
  return Math.round(streamTick * performance.samplesPerTick);
}

/** Includes the ring-out. Infinity for a loop. */
export function countSamples(performance: Performance): number {
  if (performance.isLooping) return Infinity;
  const { endTick, streamOffset } = getPass(performance, 0);
  return convertTickToSample(performance, endTick + streamOffset) + RING_OUT_SAMPLES;
}
