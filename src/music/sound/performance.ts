// A performance is a count-in followed by passes over a range of the timeline.
// Stream ticks count from the start of the sound, including the count-in.
import { getItemAt } from '../../utils/arrays';
import { clampNumber } from '../../utils/numbers';
import {
  addTicks,
  buildTimeline,
  convertMatraRange,
  convertToGridTick,
  convertToTimelineTick,
  countLayers,
  findWrittenRange,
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
import { convertSecondsToSamples, SAMPLE_RATE } from './samples';

interface Accompaniment {
  readonly theka: boolean;
  readonly metronome: boolean;
  readonly drone: boolean;
  readonly countIn: boolean;
}

export interface PlayRequest {
  readonly composition: Composition;
  readonly accompaniment: Accompaniment;
  /** Defaults to the written matras. All layers play. */
  readonly range?: MatraInterval;
  /** Where the first pass begins. */
  readonly entryMatraIndex?: number;
  /** Infinity loops until stopped. Defaults to 1. */
  readonly passCount?: number;
  readonly mutedLayers?: readonly number[];
}

export interface Performance {
  readonly composition: Composition;
  readonly accompaniment: Accompaniment;
  readonly timeline: Timeline;
  readonly audibleLayers: readonly number[];
  /** The performed ticks whose notes sound. */
  readonly noteRange: PerformedRange;
  /** `noteRange` extended to whole cycles, so that a loop stays in taal. */
  readonly passRange: PerformedRange;
  readonly entryTick: PerformedTick;
  readonly passCount: number;
  readonly countInTicks: Ticks;
  readonly samplesPerTick: number;
}

/** The part of the timeline that one pass plays. */
export interface Pass extends PerformedRange {
  /** Added to a performed tick to give its stream tick. */
  readonly streamOffset: Ticks;
  readonly isLast: boolean;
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
  const {
    composition,
    accompaniment,
    entryMatraIndex = 0,
    passCount = 1,
    mutedLayers = [],
  } = request;
  const range = request.range ?? findWrittenRange(composition.sections);
  if (!range) return null;
  const timeline = buildTimeline(composition.sections);
  const noteRange = convertMatraRange(timeline, range);
  const entryTick = getLaterTick(
    noteRange.startTick,
    convertToTimelineTick(timeline, getMatraTick(entryMatraIndex)),
  );
  if (entryTick >= noteRange.endTick) return null;

  const lastVibhagLength = getItemAt(locateTick(timeline, entryTick).taal.vibhags, -1);
  const countInMatras = lastVibhagLength === 3 ? 3 : 4;
  return {
    composition,
    accompaniment,
    timeline,
    audibleLayers: [...Array(countLayers(composition.sections)).keys()].filter(
      (index) => !mutedLayers.includes(index),
    ),
    noteRange,
    passRange: extendToWholeCycles(timeline, noteRange),
    entryTick,
    passCount,
    countInTicks: accompaniment.countIn ? countInMatras * TICKS_PER_MATRA : 0,
    samplesPerTick: (60 * SAMPLE_RATE) / (composition.tempoBpm * TICKS_PER_MATRA),
  };
}

export function getPass(performance: Performance, passIndex: number): Pass {
  const { passRange, noteRange, entryTick } = performance;
  const isLast = passIndex === performance.passCount - 1;
  return {
    startTick: passIndex === 0 ? entryTick : passRange.startTick,
    endTick: isLast ? noteRange.endTick : passRange.endTick,
    streamOffset:
      performance.countInTicks - entryTick + passIndex * (passRange.endTick - passRange.startTick),
    isLast,
  };
}

export function convertStreamTick(pass: Pass, streamTick: Ticks): PerformedTick {
  return addTicks(FIRST_PERFORMED_TICK, streamTick - pass.streamOffset);
}

export function getPassIndex(performance: Performance, streamTick: number): number {
  const { startTick, endTick } = performance.passRange;
  const elapsedTicks = streamTick - getPass(performance, 0).streamOffset - startTick;
  return clampNumber(
    Math.floor(elapsedTicks / (endTick - startTick)),
    0,
    performance.passCount - 1,
  );
}

/** Each onset is rounded from its absolute tick, so timing does not drift. */
export function convertTickToSample(performance: Performance, streamTick: Ticks): number {
  return Math.round(streamTick * performance.samplesPerTick);
}

/** Includes the ring-out. Infinity for an endless loop. */
export function countSamples(performance: Performance): number {
  const lastPass = getPass(performance, performance.passCount - 1);
  return (
    convertTickToSample(performance, lastPass.endTick + lastPass.streamOffset) + RING_OUT_SAMPLES
  );
}

/** The fractional matraIndex that sounds at `seconds`, or null during the count-in. */
export function getPlayheadPosition(performance: Performance, seconds: number): number | null {
  const streamTick = (seconds * SAMPLE_RATE) / performance.samplesPerTick;
  if (streamTick < performance.countInTicks) return null;
  const pass = getPass(performance, getPassIndex(performance, streamTick));
  const tick = getEarlierTick(convertStreamTick(pass, streamTick), addTicks(pass.endTick, -1));
  return convertToGridTick(performance.timeline, tick) / TICKS_PER_MATRA;
}
