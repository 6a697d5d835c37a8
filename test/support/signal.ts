import { SAMPLE_RATE } from '../../src/music/sound';
import { findSwaraAtPitch, formatToken } from '../../src/music/units';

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

export function joinSamples(chunks: readonly Int16Array[]): Int16Array {
  const joined = new Int16Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    joined.set(chunk, offset);
    offset += chunk.length;
  }
  return joined;
}

export function sliceSeconds(samples: Int16Array, startSeconds: number, seconds: number) {
  const startIndex = Math.round(startSeconds * SAMPLE_RATE);
  return samples.subarray(startIndex, startIndex + Math.round(seconds * SAMPLE_RATE));
}

/** Semitones above 220 Hz in the 20 ms from `seconds`, from the shortest lag that repeats it. */
export function measurePitch(samples: Int16Array, seconds: number): number {
  const frame = sliceSeconds(samples, seconds, 0.02);
  const half = frame.subarray(0, frame.length / 2);
  const differences = Array.from(half, (_, lag) =>
    half.reduce((total, sample, index) => total + (sample - frame[index + lag]) ** 2, 0),
  );
  const threshold = 0.1 * Math.max(...differences);
  const lag = differences.findIndex(
    (value, index) =>
      value < threshold && value < differences[index - 1] && value <= differences[index + 1],
  );
  const [before, at, after] = differences.slice(lag - 1, lag + 2);
  const period = lag + (before - after) / (2 * (before - 2 * at + after));
  return 12 * Math.log2(SAMPLE_RATE / period / 220);
}

/** `measurePitch` to the nearest semitone, or null in silence. */
export function measureSemitone(samples: Int16Array, seconds: number): number | null {
  if (findPeak(sliceSeconds(samples, seconds, 0.02)) === 0) return null;
  return Math.floor(measurePitch(samples, seconds) + 0.5);
}

/** The swara in the middle of each matra, with Sa at 220 Hz. "," is silence. */
export function transcribeSamples(samples: Int16Array, matraSeconds: number): string {
  const length = Math.round(samples.length / SAMPLE_RATE / matraSeconds);
  return Array.from({ length }, (_, index) => {
    const semitone = measureSemitone(samples, (index + 0.5) * matraSeconds);
    return semitone === null ? ',' : formatToken(findSwaraAtPitch(semitone));
  }).join(' ');
}
