import { SAMPLE_RATE } from '../../src/music/sound';
import type { AudioOutput } from '../../src/services/playback/audioOutput';

const INT16_RANGE = 32_768;
const START_DELAY_SAMPLES = 512;

let sharedContext: AudioContext | undefined;

export const browserAudio: AudioOutput = {
  async openStream() {
    const context = (sharedContext ??= new AudioContext({ sampleRate: SAMPLE_RATE }));
    await context.resume();
    const output = new GainNode(context, { gain: 1 / INT16_RANGE });
    output.connect(context.destination);
    let firstSample: number | null = null;
    let queuedSampleCount = 0;

    return {
      enqueue(samples) {
        const buffer = new AudioBuffer({ length: samples.length, sampleRate: SAMPLE_RATE });
        buffer.getChannelData(0).set(samples);
        const source = new AudioBufferSourceNode(context, { buffer });
        source.connect(output);
        firstSample ??= Math.ceil(context.currentTime * SAMPLE_RATE) + START_DELAY_SAMPLES;
        source.start((firstSample + queuedSampleCount) / SAMPLE_RATE);
        queuedSampleCount += samples.length;
      },
      getPositionSeconds: () =>
        firstSample === null ? 0 : Math.max(0, context.currentTime - firstSample / SAMPLE_RATE),
      close: () => output.disconnect(),
    };
  },
};
