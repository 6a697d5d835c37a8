import { convertSecondsToSamples } from '../../music/sound';

// A late reading may mean an underrun, so the estimate does not run far past the last one.
const MAX_EXTRAPOLATION_MS = 250;

/** Estimates the audio clock between readings, because each native reading blocks on Android. */
export function createAudioClock() {
  let playedSamples = 0;
  let readAtMs = 0;
  let idleReadCount = 0;
  let estimatedSamples = 0;

  const isRunning = () => playedSamples > 0 && idleReadCount === 0;

  function recordReading(samples: number): void {
    idleReadCount = samples > playedSamples ? 0 : idleReadCount + 1;
    playedSamples = Math.max(playedSamples, samples);
    readAtMs = performance.now();
  }

  /** Never decreases. */
  function estimateSamples(): number {
    const elapsedMs = isRunning()
      ? Math.min(performance.now() - readAtMs, MAX_EXTRAPOLATION_MS)
      : 0;
    const samples = playedSamples + convertSecondsToSamples(elapsedMs / 1000);
    estimatedSamples = Math.max(estimatedSamples, samples);
    return estimatedSamples;
  }

  return {
    recordReading,
    estimateSamples,
    isRunning,
    /** The number of consecutive readings in which the clock has not advanced. */
    getIdleReadCount: () => idleReadCount,
  };
}
