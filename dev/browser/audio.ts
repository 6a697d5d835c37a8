import { SAMPLE_RATE } from '../../src/music/sound';
import type { AudioOutput } from '../../src/services/playback/audioOutput';
import { clampNumber } from '../../src/utils/numbers';

const INT16_RANGE = 32_768;
const START_DELAY_SAMPLES = 512;

let sharedContext: AudioContext | undefined;

export const browserAudio: AudioOutput = {
  async openStream() {
    const context = (sharedContext ??= new AudioContext({ sampleRate: SAMPLE_RATE }));
    await context.resume();
    const output = new GainNode(context, { gain: 1 / INT16_RANGE });
    output.connect(context.destination);
    const startSamplesBySource = new Map<AudioBufferSourceNode, number>();
    /** The context's sample at which the stream's first sample falls. An underrun moves it later. */
    let originSample = 0;
    let queuedSamples = 0;

    const getContextSample = () => Math.ceil(context.currentTime * SAMPLE_RATE);

    return {
      enqueue(samples) {
        const buffer = new AudioBuffer({ length: samples.length, sampleRate: SAMPLE_RATE });
        buffer.getChannelData(0).set(samples);
        const source = new AudioBufferSourceNode(context, { buffer });
        source.connect(output);
        source.onended = () => startSamplesBySource.delete(source);
        const earliestSample = getContextSample() + START_DELAY_SAMPLES;
        originSample = Math.max(originSample, earliestSample - queuedSamples);
        source.start((originSample + queuedSamples) / SAMPLE_RATE);
        startSamplesBySource.set(source, queuedSamples);
        queuedSamples += samples.length;
      },
      // Each buffer is scheduled as it is queued.
      play() {},
      discardFrom(startSample) {
        for (const [source, sourceStartSample] of startSamplesBySource) {
          if (sourceStartSample >= startSample) source.stop();
        }
        queuedSamples = startSample;
      },
      countPlayedSamples: () => clampNumber(getContextSample() - originSample, 0, queuedSamples),
      close: () => output.disconnect(),
    };
  },
};
