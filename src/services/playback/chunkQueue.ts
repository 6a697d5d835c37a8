import {
  continuePerformance,
  convertTickToSample,
  CROSSFADE_SAMPLES,
  crossfadeSamples,
  findChunkEnd,
  renderSamples,
  type Cue,
  type Performance,
  type SampleBank,
} from '../../music/sound';
import { getItemAt } from '../../utils/arrays';
import type { AudioStream } from './audioOutput';

/** A moment of a performance, with the bank that it is rendered from. */
interface RenderPoint extends Cue {
  readonly bank: SampleBank;
  /** The position in the audio stream. */
  readonly outputSample: number;
}

interface Chunk {
  readonly start: RenderPoint;
  readonly end: RenderPoint;
}

function getCueSample({ performance, streamTick }: Cue): number {
  return convertTickToSample(performance, streamTick);
}

function renderFrom(point: RenderPoint, sampleCount: number): Int16Array {
  return renderSamples(point.performance, point.bank, getCueSample(point), sampleCount);
}

/** Renders a performance into `stream`, and records what each queued chunk holds. */
export function createChunkQueue(stream: AudioStream, performance: Performance, bank: SampleBank) {
  let chunks: Chunk[] = [];
  let nextStart: RenderPoint = { performance, bank, streamTick: 0, outputSample: 0 };

  function enqueueChunk(): void {
    const start = nextStart;
    const endCue = findChunkEnd(start);
    const samples = renderFrom(start, getCueSample(endCue) - getCueSample(start));
    const previousEnd = chunks.at(-1)?.end;
    if (previousEnd && previousEnd !== start) {
      crossfadeSamples(renderFrom(previousEnd, CROSSFADE_SAMPLES), samples);
    }
    stream.enqueue(samples);
    nextStart = { ...start, ...endCue, outputSample: start.outputSample + samples.length };
    chunks.push({ start, end: nextStart });
  }

  /** Discards the chunks that start after `outputSample`, and continues there with `next`. */
  function replaceAfter(outputSample: number, next: Performance, nextBank: SampleBank): void {
    chunks = chunks.filter(({ start }) => start.outputSample <= outputSample);
    const { end } = getItemAt(chunks, -1);
    stream.discardFrom(end.outputSample);
    nextStart = { ...end, ...continuePerformance(end, next), bank: nextBank };
  }

  function findChunkIndex(outputSample: number): number {
    return chunks.findLastIndex(({ start }) => start.outputSample <= outputSample);
  }

  /** The performance at `outputSample`, and the position in it. A chunk must have been queued. */
  function locateSample(outputSample: number) {
    const { start, end } = getItemAt(chunks, findChunkIndex(outputSample));
    const offset = Math.min(outputSample, end.outputSample) - start.outputSample;
    return { performance: start.performance, sample: getCueSample(start) + offset };
  }

  /** Keeps the chunk that holds `outputSample`. */
  function removeChunksBefore(outputSample: number): void {
    chunks = chunks.slice(findChunkIndex(outputSample));
  }

  return {
    enqueueChunk,
    replaceAfter,
    locateSample,
    removeChunksBefore,
    getEndSample: () => nextStart.outputSample,
  };
}
