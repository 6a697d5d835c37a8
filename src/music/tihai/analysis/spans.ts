import { readSpans, type PerformedRange, type Span } from '../../model';
import { listGapRanges } from '../detection';
import { getPerformedRange } from './judge';
import type { Tihai } from './tihai';

export interface TihaiSpans {
  readonly phrases: Span[][];
  readonly gaps: Span[][];
  /** What follows the third phrase, up to the end of the last stroke. */
  readonly ending: Span[];
}

/** Reads `range`, which is on the tihai's clock, from its layer. */
export function readClockSpans({ clock, layerIndex }: Tihai, range: PerformedRange): Span[] {
  return readSpans(clock.timeline, layerIndex, range);
}

export function readTihaiSpans(tihai: Tihai): TihaiSpans {
  const { reading } = tihai;
  const readRange = (range: PerformedRange) => readClockSpans(tihai, range);
  return {
    phrases: reading.phrases.map(readRange),
    gaps: listGapRanges(reading).map(readRange),
    ending: readRange({ ...getPerformedRange(reading), startTick: reading.phrases[2].endTick }),
  };
}
