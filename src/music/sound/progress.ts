import { addTicks, convertToGridTick, getEarlierTick, TICKS_PER_MATRA } from '../model';
import { convertStreamTick, getPass, getPassIndex, type Performance } from './performance';

export interface Progress {
  /** The fractional matraIndex that sounds. Null in the count-in and outside the parts played. */
  readonly position: number | null;
  /** The matras left in the count-in, including the current one. 0 once it has ended. */
  readonly countInMatraCount: number;
  readonly passIndex: number;
}

export function getProgress(performance: Performance, sample: number): Progress {
  const { countInTicks, partsRange } = performance;
  const streamTick = sample / performance.samplesPerTick;
  if (streamTick < countInTicks) {
    const countInMatraCount = Math.ceil((countInTicks - streamTick) / TICKS_PER_MATRA);
    return { position: null, countInMatraCount, passIndex: 0 };
  }
  const passIndex = getPassIndex(performance, streamTick);
  const pass = getPass(performance, passIndex);
  const tick = getEarlierTick(convertStreamTick(pass, streamTick), addTicks(pass.endTick, -1));
  const position = convertToGridTick(performance.timeline, tick) / TICKS_PER_MATRA;
  const isInParts = position >= partsRange.startIndex && position < partsRange.endIndex;
  return { position: isInParts ? position : null, countInMatraCount: 0, passIndex };
}
