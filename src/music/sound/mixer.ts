import type { Performance } from './performance';
import type { SampleBank } from './sampleBank';
import { getPeakGain, listVoices, type Voice } from './voices';

const MAX_AMPLITUDE = 32_000;

interface MixBuffer {
  readonly samples: Float32Array;
  readonly startSample: number;
}

/** A linear gain ramp over [startSample, endSample) of the stream. */
interface Ramp {
  readonly startSample: number;
  readonly endSample: number;
  readonly startGain: number;
  readonly endGain: number;
}

function mixRamp(buffer: MixBuffer, voice: Voice, ramp: Ramp): void {
  const { samples } = buffer;
  const { source } = voice;
  const gainStep = (ramp.endGain - ramp.startGain) / (ramp.endSample - ramp.startSample);
  const endIndex = Math.min(samples.length, ramp.endSample - buffer.startSample);
  let index = Math.max(0, ramp.startSample - buffer.startSample);
  let gain = ramp.startGain + gainStep * (buffer.startSample + index - ramp.startSample);
  while (index < endIndex) {
    // Each run stops at the end of the source, which keeps the modulo out of the inner loop.
    let sourceIndex = (buffer.startSample + index - voice.startSample) % source.length;
    const runEnd = Math.min(endIndex, index + source.length - sourceIndex);
    for (; index < runEnd; index++, sourceIndex++, gain += gainStep) {
      samples[index] = (samples[index] ?? 0) + gain * (source[sourceIndex] ?? 0);
    }
  }
}

function mixVoice(buffer: MixBuffer, voice: Voice, masterGain: number): void {
  const { startSample, endSample } = voice;
  const gain = voice.gain * masterGain;
  const attackEnd =
    startSample + Math.min(voice.attackSamples, Math.floor((endSample - startSample) / 3));
  const releaseStart = Math.max(attackEnd, endSample - voice.releaseSamples);
  mixRamp(buffer, voice, { startSample, endSample: attackEnd, startGain: 0, endGain: gain });
  mixRamp(buffer, voice, {
    startSample: attackEnd,
    endSample: releaseStart,
    startGain: gain,
    endGain: gain,
  });
  mixRamp(buffer, voice, { startSample: releaseStart, endSample, startGain: gain, endGain: 0 });
}

/** Renders any part of the stream without state, so consecutive chunks join exactly. */
export function renderSamples(
  performance: Performance,
  bank: SampleBank,
  startSample: number,
  sampleCount: number,
): Int16Array {
  const buffer = { samples: new Float32Array(sampleCount), startSample };
  const masterGain = MAX_AMPLITUDE / getPeakGain(performance);
  for (const voice of listVoices(performance, bank, startSample, startSample + sampleCount)) {
    mixVoice(buffer, voice, masterGain);
  }
  return new Int16Array(buffer.samples);
}
