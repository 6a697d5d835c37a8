// Modal synthesis: a struck sound is a few decaying sinusoids plus a short noise burst.
import { convertSecondsToSamples, normalizePeak, SAMPLE_RATE } from './samples';

type Mode = readonly [frequencyRatio: number, amplitude: number, decaySeconds: number];

export interface StrikeModel {
  readonly modes: readonly Mode[];
  readonly noiseLevel: number;
  readonly noiseDecaySeconds: number;
  /** The fraction by which the pitch rises after the strike. */
  readonly bend?: number;
  readonly level: number;
}

// Four time constants is 35 dB down, where the mixer's release fade ends the sound.
const DECAY_CONSTANT_COUNT = 4;
const BEND_SECONDS = 0.16;
const BEND_BLOCK_LENGTH = 128;

function getDecayFactor(decaySeconds: number): number {
  return Math.exp(-1 / (decaySeconds * SAMPLE_RATE));
}

/** Rotates a phasor, because calling Math.sin per sample is slow without a JIT. */
function addMode(
  samples: Float32Array,
  baseHz: number,
  [ratio, amplitude, decaySeconds]: Mode,
  bend: number,
): void {
  const decay = getDecayFactor(decaySeconds);
  const sampleCount = Math.min(
    samples.length,
    convertSecondsToSamples(1.5 * DECAY_CONSTANT_COUNT * decaySeconds),
  );
  let real = amplitude;
  let imaginary = 0;
  for (let blockStart = 0; blockStart < sampleCount; blockStart += BEND_BLOCK_LENGTH) {
    const bendProgress = 1 - Math.exp(-((blockStart / SAMPLE_RATE / BEND_SECONDS) ** 2));
    const angle = (2 * Math.PI * baseHz * ratio * (1 + bend * bendProgress)) / SAMPLE_RATE;
    const cosine = decay * Math.cos(angle);
    const sine = decay * Math.sin(angle);
    const blockEnd = Math.min(sampleCount, blockStart + BEND_BLOCK_LENGTH);
    for (let index = blockStart; index < blockEnd; index++) {
      samples[index] = (samples[index] ?? 0) + imaginary;
      const nextReal = real * cosine - imaginary * sine;
      imaginary = real * sine + imaginary * cosine;
      real = nextReal;
    }
  }
}

/** A fixed Lehmer sequence, low-pass filtered, so every render is identical. */
function addNoise(samples: Float32Array, level: number, decaySeconds: number): void {
  const decay = getDecayFactor(decaySeconds);
  let state = 20_011;
  let filtered = 0;
  for (
    let index = 0, gain = level;
    index < samples.length && gain > 0.001;
    index++, gain *= decay
  ) {
    state = (state * 48_271) % 0x7fff_ffff;
    filtered += 0.55 * (state / 0x3fff_ffff - 1 - filtered);
    samples[index] = (samples[index] ?? 0) + gain * filtered;
  }
}

export function synthesizeStrike(model: StrikeModel, baseHz: number): Float32Array {
  const decaySeconds = Math.max(model.noiseDecaySeconds, ...model.modes.map((mode) => mode[2]));
  const samples = new Float32Array(convertSecondsToSamples(DECAY_CONSTANT_COUNT * decaySeconds));
  for (const mode of model.modes) addMode(samples, baseHz, mode, model.bend ?? 0);
  addNoise(samples, model.noiseLevel, model.noiseDecaySeconds);
  return normalizePeak(samples, model.level);
}
