import { createStore } from 'zustand/vanilla';
import {
  countSamples,
  createSampleBank,
  getPlayheadPosition,
  renderSamples,
  SAMPLE_RATE,
  type Performance,
  type SampleBank,
  type Tonic,
} from '../../music/sound';
import type { AppServices, Unsubscribe } from '../appServices';
import type { AudioStream } from './audioOutput';

export type PlaybackOutcome = 'finished' | 'stopped' | 'failed';

// A short first chunk starts the sound sooner; later chunks are longer to keep joins few.
const FIRST_CHUNK_SAMPLES = SAMPLE_RATE;
const CHUNK_SAMPLES = 2 * SAMPLE_RATE;
const LOOKAHEAD_SAMPLES = 4 * SAMPLE_RATE;
const PUMP_INTERVAL_MS = 100;

interface Playback {
  readonly performance: Performance;
  readonly resolve: (outcome: PlaybackOutcome) => void;
  readonly releaseWakeLock: Unsubscribe;
  stream: AudioStream | null;
  renderedSamples: number;
  timer?: ReturnType<typeof setTimeout>;
}

/** The app's only player. It renders a few seconds ahead of the audio clock. */
export function createPlayer({
  audio,
  acquireWakeLock,
}: Pick<AppServices, 'audio' | 'acquireWakeLock'>) {
  const store = createStore<{ readonly ownerId: string | null }>(() => ({ ownerId: null }));
  let current: Playback | null = null;
  let cachedBank: SampleBank | null = null;

  function endPlayback(playback: Playback, outcome: PlaybackOutcome): void {
    if (playback !== current) return;
    current = null;
    clearTimeout(playback.timer);
    playback.releaseWakeLock();
    store.setState({ ownerId: null });
    playback.resolve(outcome);
    playback.stream?.close();
  }

  /** Silence is queued past the end, so the clock keeps running until the ring-out has finished. */
  function pumpStream(playback: Playback, stream: AudioStream, bank: SampleBank): void {
    try {
      const playedSamples = stream.getPositionSeconds() * SAMPLE_RATE;
      if (playedSamples >= countSamples(playback.performance)) {
        return endPlayback(playback, 'finished');
      }
      playback.timer = setTimeout(() => pumpStream(playback, stream, bank), PUMP_INTERVAL_MS);
      if (playback.renderedSamples - playedSamples >= LOOKAHEAD_SAMPLES) return;
      const sampleCount = playback.renderedSamples === 0 ? FIRST_CHUNK_SAMPLES : CHUNK_SAMPLES;
      stream.enqueue(
        renderSamples(playback.performance, bank, playback.renderedSamples, sampleCount),
      );
      playback.renderedSamples += sampleCount;
    } catch {
      endPlayback(playback, 'failed');
    }
  }

  async function startStream(playback: Playback, bank: SampleBank): Promise<void> {
    const stream = await audio.openStream({
      onInterrupted: () => endPlayback(playback, 'stopped'),
      onError: () => endPlayback(playback, 'failed'),
    });
    if (playback !== current) return stream.close();
    playback.stream = stream;
    pumpStream(playback, stream, bank);
  }

  function stop(): void {
    if (current) endPlayback(current, 'stopped');
  }

  /** Stops whatever is playing, then plays. Resolves when this playback ends. */
  function play(ownerId: string, performance: Performance, tonic: Tonic): Promise<PlaybackOutcome> {
    stop();
    const bank = cachedBank?.tonic === tonic ? cachedBank : createSampleBank(tonic);
    cachedBank = bank;
    return new Promise((resolve) => {
      const playback: Playback = {
        performance,
        resolve,
        releaseWakeLock: acquireWakeLock(),
        stream: null,
        renderedSamples: 0,
      };
      current = playback;
      store.setState({ ownerId });
      startStream(playback, bank).catch(() => endPlayback(playback, 'failed'));
    });
  }

  /** The fractional matraIndex that is sounding, if any. */
  function getPosition(): number | null {
    return current?.stream
      ? getPlayheadPosition(current.performance, current.stream.getPositionSeconds())
      : null;
  }

  return { store, play, stop, getPosition };
}
