import isDeepEqual from 'fast-deep-equal';
import {
  convertSecondsToSamples,
  countSamples,
  getProgress,
  planPerformance,
  type Performance,
  type PlayRequest,
  type Progress,
  type SampleBank,
  type Tonic,
} from '../../music/sound';
import { createAudioClock } from './audioClock';
import type { AudioStream } from './audioOutput';
import { createChunkQueue } from './chunkQueue';

/** "empty" means that a change left nothing to play. */
export type PlaybackOutcome = 'finished' | 'stopped' | 'empty' | 'failed';

export interface SoundRequest extends PlayRequest {
  readonly tonic: Tonic;
}

export interface SchedulerSource {
  /** The first request and its performance. */
  readonly request: SoundRequest;
  readonly performance: Performance;
  readonly getRequest: () => SoundRequest;
  readonly getBank: (tonic: Tonic) => SampleBank;
}

export const SCHEDULER_INTERVAL_MS = 100;

/** Queued in one step: before the start, after an underrun and after a change. */
const MIN_QUEUED_SAMPLES = convertSecondsToSamples(1.5);
/** Reached by one chunk a step, so that rendering does not delay a key. */
const TARGET_QUEUED_SAMPLES = convertSecondsToSamples(4);
/** A chunk that starts sooner than this may already be in the output buffer, so it is kept. */
const COMMITTED_SAMPLES = convertSecondsToSamples(0.3);
/** iOS emits no error status, so a clock that stands still for this long is a failure. */
const STALL_TIMEOUT_MS = 3000;

/** Keeps `stream` filled with what `getRequest` currently asks for. */
export function createScheduler(stream: AudioStream, source: SchedulerSource) {
  const { getRequest, getBank } = source;
  const clock = createAudioClock();
  const queue = createChunkQueue(stream, source.performance, getBank(source.request.tonic));
  let queuedRequest = source.request;

  function fillQueue(playedSamples: number): void {
    if (queue.getEndSample() - playedSamples < TARGET_QUEUED_SAMPLES) queue.enqueueChunk();
    while (queue.getEndSample() - playedSamples < MIN_QUEUED_SAMPLES) queue.enqueueChunk();
    queue.removeChunksBefore(playedSamples);
    stream.play();
  }

  /** Call every SCHEDULER_INTERVAL_MS. Returns null while the playback goes on. */
  function runStep(): PlaybackOutcome | null {
    clock.recordReading(stream.countPlayedSamples());
    if (clock.getIdleReadCount() > STALL_TIMEOUT_MS / SCHEDULER_INTERVAL_MS) return 'failed';
    const playedSamples = clock.estimateSamples();

    const request = getRequest();
    // Only a running clock shows which chunks have not begun.
    if (clock.isRunning() && !isDeepEqual(request, queuedRequest)) {
      const next = planPerformance({ ...request, entryMatraIndex: undefined });
      if (!next) return 'empty';
      queue.replaceAfter(playedSamples + COMMITTED_SAMPLES, next, getBank(request.tonic));
      queuedRequest = request;
    }

    fillQueue(playedSamples);
    const { performance, sample } = queue.locateSample(playedSamples);
    return sample >= countSamples(performance) ? 'finished' : null;
  }

  /** Does not read the native clock. Valid after the first step. */
  function estimateProgress(): Progress {
    const { performance, sample } = queue.locateSample(clock.estimateSamples());
    return getProgress(performance, sample);
  }

  return { runStep, estimateProgress };
}

export type Scheduler = ReturnType<typeof createScheduler>;
