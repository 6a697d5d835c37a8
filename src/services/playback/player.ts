import { createStore } from 'zustand/vanilla';
import {
  createSampleBank,
  planPerformance,
  type Progress,
  type SampleBank,
  type Tonic,
} from '../../music/sound';
import type { AppServices, Unsubscribe } from '../appServices';
import type { AudioStream } from './audioOutput';
import {
  createScheduler,
  SCHEDULER_INTERVAL_MS,
  type PlaybackOutcome,
  type Scheduler,
  type SchedulerSource,
  type SoundRequest,
} from './scheduler';

interface Playback {
  readonly onEnd: (outcome: PlaybackOutcome) => void;
  readonly releaseWakeLock: Unsubscribe;
  stream?: AudioStream;
  scheduler?: Scheduler;
  timer?: ReturnType<typeof setTimeout>;
}

/** The app's only player. */
export function createPlayer({
  audio,
  acquireWakeLock,
}: Pick<AppServices, 'audio' | 'acquireWakeLock'>) {
  const store = createStore<{ readonly ownerId: string | null }>(() => ({ ownerId: null }));
  let current: Playback | null = null;
  let cachedBank: SampleBank | null = null;

  function getBank(tonic: Tonic): SampleBank {
    if (cachedBank?.tonic !== tonic) cachedBank = createSampleBank(tonic);
    return cachedBank;
  }

  function endPlayback(playback: Playback, outcome: PlaybackOutcome): void {
    if (playback !== current) return;
    current = null;
    clearTimeout(playback.timer);
    playback.releaseWakeLock();
    store.setState({ ownerId: null });
    playback.onEnd(outcome);
    playback.stream?.close();
  }

  function runScheduler(playback: Playback, scheduler: Scheduler): void {
    try {
      const outcome = scheduler.runStep();
      if (outcome) endPlayback(playback, outcome);
      else {
        playback.timer = setTimeout(() => runScheduler(playback, scheduler), SCHEDULER_INTERVAL_MS);
      }
    } catch {
      endPlayback(playback, 'failed');
    }
  }

  async function startStream(playback: Playback, source: SchedulerSource): Promise<void> {
    const stream = await audio.openStream({
      onInterrupted: () => endPlayback(playback, 'stopped'),
      onError: () => endPlayback(playback, 'failed'),
    });
    if (playback !== current) return stream.close();
    playback.stream = stream;
    playback.scheduler = createScheduler(stream, source);
    runScheduler(playback, playback.scheduler);
  }

  function stop(): void {
    if (current) endPlayback(current, 'stopped');
  }

  /**
   * Replaces whatever is playing. `getRequest` is polled, and a changed request takes over in place.
   * Returns false, and changes nothing, when there is nothing to play.
   */
  function play(
    ownerId: string,
    getRequest: () => SoundRequest,
    onEnd: Playback['onEnd'],
  ): boolean {
    const request = getRequest();
    const performance = planPerformance(request);
    if (!performance) return false;
    stop();
    const playback: Playback = { onEnd, releaseWakeLock: acquireWakeLock() };
    current = playback;
    store.setState({ ownerId });
    startStream(playback, { request, performance, getRequest, getBank }).catch(() =>
      endPlayback(playback, 'failed'),
    );
    return true;
  }

  function estimateProgress(): Progress | null {
    return current?.scheduler?.estimateProgress() ?? null;
  }

  return { store, play, stop, estimateProgress };
}
