// The coloured boxes behind the three phrases of a tihai.
import { getItemAt } from '../../utils/arrays';
import { getMatraTick, type GridRange, type MatraInterval } from '../model';
import type { Box } from './glyphs';
import { splitIntoLines, type EngravedLayer } from './rowEngraving';

export interface PhraseMarks {
  readonly layerIndex: number;
  readonly phraseRanges: readonly GridRange[];
}

export interface Tint extends Box {
  readonly phraseIndex: number;
}

/** The marks that have a phrase in `interval`, or a gap between two phrases. */
export function selectMarksInInterval<Marks extends PhraseMarks>(
  allMarks: readonly Marks[],
  { startIndex, endIndex }: MatraInterval,
): Marks[] {
  return allMarks.filter(
    ({ phraseRanges }) =>
      getItemAt(phraseRanges, 0).startTick < getMatraTick(endIndex) &&
      getItemAt(phraseRanges, -1).endTick >= getMatraTick(startIndex),
  );
}

/**
 * Each box covers the units of one line that begin in a phrase, so it never cuts through a note.
 * `originIndex` is the matra index from which the row's `Matra.offset` is counted.
 */
export function listTints(
  layers: readonly EngravedLayer[],
  originIndex: number,
  { layerIndex, phraseRanges }: PhraseMarks,
): Tint[] {
  const originTick = getMatraTick(originIndex);
  // The editor's marks follow an edit after a delay, so their layer may have been removed.
  const slots = layers[layerIndex]?.slots ?? [];
  return phraseRanges.flatMap(({ startTick, endTick }, phraseIndex) => {
    const phraseSlots = slots.filter(
      ({ offsetTicks }) =>
        offsetTicks >= startTick - originTick && offsetTicks < endTick - originTick,
    );
    return splitIntoLines(phraseSlots).map((line) => {
      const { x, y, height } = getItemAt(line, 0);
      const last = getItemAt(line, -1);
      return { x, y, width: last.x + last.width - x, height, phraseIndex };
    });
  });
}
