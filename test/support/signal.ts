import { SAMPLE_RATE } from '../../src/music/sound';

export function findPeak(samples: Int16Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Compares over the length of `left`. */
export function measureMaxDifference(left: Int16Array, right: Int16Array): number {
  return left.reduce(
    (maximum, sample, index) => Math.max(maximum, Math.abs(sample - right[index])),
    0,
  );
}

/** The Goertzel algorithm: spectral power at one frequency. */
function measurePower(samples: Int16Array, frequencyHz: number): number {
  const coefficient = 2 * Math.cos((2 * Math.PI * frequencyHz) / SAMPLE_RATE);
  let previous = 0;
  let beforePrevious = 0;
  for (const sample of samples) {
    const current = sample + coefficient * previous - beforePrevious;
    beforePrevious = previous;
    previous = current;
  }
  return previous ** 2 + beforePrevious ** 2 - coefficient * previous * beforePrevious;
}

/** The strongest frequency within three semitones of `centerHz`, to the nearest cent. */
export function findPeakFrequency(samples: Int16Array, centerHz: number): number {
  const frequencies = Array.from(
    { length: 601 },
    (_, index) => centerHz * 2 ** ((index - 300) / 1200),
  );
  const powers = frequencies.map((frequencyHz) => measurePower(samples, frequencyHz));
  return frequencies[powers.indexOf(Math.max(...powers))];
}
