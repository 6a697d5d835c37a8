// Sustained tones as seamless loops, so a note of any length is mixed by copying.
import { normalizePeak, SAMPLE_RATE } from './samples';

export const MAIN_REED_LEVEL = 0.86;

/** A power of two, so that an index wraps with a bit mask. */
const CYCLE_LENGTH = 4096;
const MAX_PARTIAL_HZ = 0.45 * SAMPLE_RATE;
const HARMONIUM_PARTIALS = [1, 0.55, 0.46, 0.24, 0.2, 0.11, 0.08, 0.04];
const DRONE_PARTIALS = [1, 0.6, 0.35, 0.25, 0.12, 0.07];

const cycleCache = new Map<string, Float32Array>();

/** One cycle of the partials that do not alias at `frequencyHz`. */
function getCycle(partials: readonly number[], frequencyHz: number): Float32Array {
  const amplitudes = partials.slice(0, Math.max(1, Math.floor(MAX_PARTIAL_HZ / frequencyHz)));
  const cached = cycleCache.get(amplitudes.join());
  if (cached) return cached;
  const cycle = new Float32Array(CYCLE_LENGTH);
  amplitudes.forEach((amplitude, partialIndex) => {
    const angleStep = (2 * Math.PI * (partialIndex + 1)) / CYCLE_LENGTH;
    // Spreading the phases lowers the peak for the same loudness.
    const phase = partialIndex * partialIndex;
    for (let index = 0; index < CYCLE_LENGTH; index++) {
      cycle[index] = (cycle[index] ?? 0) + amplitude * Math.sin(index * angleStep + phase);
    }
  });
  cycleCache.set(amplitudes.join(), normalizePeak(cycle, 1));
  return cycle;
}

/** One cycle of the main reed, for a note whose pitch moves no higher than `frequencyHz`. */
export function getHarmoniumCycle(frequencyHz: number): Float32Array {
  return getCycle(HARMONIUM_PARTIALS, frequencyHz);
}

interface Reed {
  /** An integer, so the loop has no discontinuity. */
  readonly cycleCount: number;
  readonly level: number;
}

/** The levels of `reeds` sum to 1, which bounds the peak. */
function synthesizeLoop(
  sampleCount: number,
  partials: readonly number[],
  reeds: readonly Reed[],
): Float32Array {
  const loop = new Float32Array(sampleCount);
  for (const { cycleCount, level } of reeds) {
    const cycle = getCycle(partials, (cycleCount * SAMPLE_RATE) / sampleCount);
    const step = (cycleCount * CYCLE_LENGTH) / sampleCount;
    for (let index = 0; index < sampleCount; index++) {
      loop[index] = (loop[index] ?? 0) + level * (cycle[(index * step) & (CYCLE_LENGTH - 1)] ?? 0);
    }
  }
  return loop;
}

/** A main reed and a quieter octave reed. The octave's extra cycle per loop makes a slow beat. */
export function synthesizeHarmonium(frequencyHz: number): Float32Array {
  const cycleCount = Math.round(frequencyHz * 0.4);
  return synthesizeLoop(Math.round((cycleCount * SAMPLE_RATE) / frequencyHz), HARMONIUM_PARTIALS, [
    { cycleCount, level: MAIN_REED_LEVEL },
    { cycleCount: 2 * cycleCount + 1, level: 1 - MAIN_REED_LEVEL },
  ]);
}

/** Sa in two octaves, with a third tone `ratio` above the lower one. */
export function synthesizeDrone(tonicHz: number, ratio: number): Float32Array {
  const cycleCount = 48;
  return synthesizeLoop(Math.round((cycleCount * SAMPLE_RATE) / (tonicHz / 2)), DRONE_PARTIALS, [
    { cycleCount, level: 0.42 },
    { cycleCount: Math.round(cycleCount * ratio), level: 0.28 },
    { cycleCount: 2 * cycleCount, level: 0.3 },
  ]);
}
