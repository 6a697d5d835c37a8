export const SAMPLE_RATE = 22_050;

export function convertSecondsToSamples(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

/** Scales `samples` in place to a peak of `level`. */
export function normalizePeak(samples: Float32Array, level: number): Float32Array {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    const value = samples[index] ?? 0;
    if (value > peak) peak = value;
    else if (-value > peak) peak = -value;
  }
  const gain = level / peak;
  for (let index = 0; index < samples.length; index++) {
    samples[index] = (samples[index] ?? 0) * gain;
  }
  return samples;
}
