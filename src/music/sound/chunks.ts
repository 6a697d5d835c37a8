// A performance is rendered in chunks of whole matras. A change takes effect between two chunks.
import { TICKS_PER_MATRA } from '../model';
import type { Cue } from './continuation';
import { getPerformedTick, locateBeat } from './performance';
import { convertSecondsToSamples } from './samples';

const TARGET_CHUNK_SAMPLES = convertSecondsToSamples(1);

export const CROSSFADE_SAMPLES = convertSecondsToSamples(0.005);

/** The end of the chunk that starts at `cue`. No chunk crosses a sam, so a change can begin there. */
export function findChunkEnd({ performance, streamTick }: Cue): Cue {
  const { taal, matraNumber } = locateBeat(performance, getPerformedTick(performance, streamTick));
  const remainingMatraCount = taal.matras - matraNumber + 1;
  const remainingSamples = remainingMatraCount * TICKS_PER_MATRA * performance.samplesPerTick;
  const chunkCount = Math.max(1, Math.round(remainingSamples / TARGET_CHUNK_SAMPLES));
  const matraCount = Math.max(1, Math.round(remainingMatraCount / chunkCount));
  return { performance, streamTick: streamTick + matraCount * TICKS_PER_MATRA };
}

/** Fades `outgoing` into the start of `incoming`, in place, so that a change makes no click. */
export function crossfadeSamples(outgoing: Int16Array, incoming: Int16Array): void {
  outgoing.forEach((sample, index) => {
    incoming[index] = sample + (((incoming[index] ?? 0) - sample) * index) / outgoing.length;
  });
}
