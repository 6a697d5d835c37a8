import { countCycles, type ContourPoint } from './ornaments';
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

/** Looped samples, of which the first is at `startSample` of the stream. */
interface Waveform {
  readonly source: Float32Array;
  readonly startSample: number;
}

/** Reads one `cycle` along `contour` for the offsets [firstOffset, endOffset) of a note. */
function readContour(
  cycle: Float32Array,
  contour: readonly ContourPoint[],
  firstOffset: number,
  endOffset: number,
): Float32Array {
  const samples = new Float32Array(endOffset - firstOffset);
  const cycleLength = cycle.length;
  let startPhase = 0;
  contour.forEach((start, index) => {
    // The last frequency is held through the ring-out.
    const end = contour[index + 1] ?? { ...start, offset: endOffset };
    const { offset: startOffset, cyclesPerSample } = start;
    const halfSlope = (end.cyclesPerSample - cyclesPerSample) / (end.offset - startOffset) / 2;
    const runEnd = Math.min(end.offset, endOffset);
    for (let offset = Math.max(startOffset, firstOffset); offset < runEnd; offset++) {
      const elapsed = offset - startOffset;
      const phase = startPhase + elapsed * (cyclesPerSample + halfSlope * elapsed);
      samples[offset - firstOffset] = cycle[(phase * cycleLength) & (cycleLength - 1)] ?? 0;
    }
    startPhase += countCycles(start, end);
  });
  return samples;
}

/** Covers at least the part of `voice` that is inside `buffer`. */
function getWaveform(buffer: MixBuffer, voice: Voice): Waveform {
  if (!voice.contour) return voice;
  const startSample = Math.max(voice.startSample, buffer.startSample);
  const endSample = Math.min(voice.endSample, buffer.startSample + buffer.samples.length);
  const source = readContour(
    voice.source,
    voice.contour,
    startSample - voice.startSample,
    endSample - voice.startSample,
  );
  return { source, startSample };
}

function mixRamp(buffer: MixBuffer, waveform: Waveform, ramp: Ramp): void {
  const { samples } = buffer;
  const { source } = waveform;
  const gainStep = (ramp.endGain - ramp.startGain) / (ramp.endSample - ramp.startSample);
  const endIndex = Math.min(samples.length, ramp.endSample - buffer.startSample);
  let index = Math.max(0, ramp.startSample - buffer.startSample);
  let gain = ramp.startGain + gainStep * (buffer.startSample + index - ramp.startSample);
  while (index < endIndex) {
    // Each run stops at the end of the source, which keeps the modulo out of the inner loop.
    let sourceIndex = (buffer.startSample + index - waveform.startSample) % source.length;
    const runEnd = Math.min(endIndex, index + source.length - sourceIndex);
    for (; index < runEnd; index++, sourceIndex++, gain += gainStep) {
      samples[index] = (samples[index] ?? 0) + gain * (source[sourceIndex] ?? 0);
    }
  }
}

function mixVoice(buffer: MixBuffer, voice: Voice, masterGain: number): void {
  const { startSample, endSample } = voice;
  const waveform = getWaveform(buffer, voice);
  const gain = voice.gain * masterGain;
  const attackEnd =
    startSample + Math.min(voice.attackSamples, Math.floor((endSample - startSample) / 3));
  const releaseStart = Math.max(attackEnd, endSample - voice.releaseSamples);
  mixRamp(buffer, waveform, { startSample, endSample: attackEnd, startGain: 0, endGain: gain });
  mixRamp(buffer, waveform, {
    startSample: attackEnd,
    endSample: releaseStart,
    startGain: gain,
    endGain: gain,
  });
  mixRamp(buffer, waveform, { startSample: releaseStart, endSample, startGain: gain, endGain: 0 });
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
  const endSample = startSample + sampleCount;
  for (const voice of listVoices(performance, bank, startSample, endSample)) {
    const isSounding = voice.startSample < endSample && voice.endSample > startSample;
    if (isSounding) mixVoice(buffer, voice, masterGain);
  }
  return new Int16Array(buffer.samples);
}
