// Compares three phrases whose extents are known.
import { addTicks, type PerformedRange, type PerformedTick } from '../../model';
import { getItemAt } from '../../../utils/arrays';
import { TAAR_SA_PITCH } from '../../units';
import { countSharedStrokes, type Block } from './alignment';
import {
  getEndIndex,
  getPeriodTicks,
  measureRange,
  type Passage,
  type Segment,
  type Slip,
  type TihaiReading,
  type TihaiVariation,
} from './reading';
import {
  findStrokeIndex,
  getValue,
  listOtherRepeats,
  mapRepeats,
  type RepeatIndex,
  type StrokeSequence,
  type Triple,
} from './sequence';

type Comparison = Pick<
  TihaiReading,
  'phrases' | 'segments' | 'slips' | 'sharedCount' | 'variation' | 'scale' | 'repeatCount'
>;

export function readPassage(sequence: StrokeSequence, range: PerformedRange): Passage {
  const { startTick, endTick } = range;
  const firstIndex = findStrokeIndex(sequence, startTick);
  const strokes = sequence.strokes.slice(firstIndex, findStrokeIndex(sequence, endTick));
  return { startTick, endTick, firstIndex, strokes };
}

/** Whether the strokes from `copy.firstIndex` repeat `passage`, `repeatOffset` repeats later. */
export function isCopyOfPassage(
  sequence: StrokeSequence,
  passage: Passage,
  copy: Pick<Passage, 'firstIndex' | 'startTick'>,
  repeatOffset: number,
): boolean {
  const tickOffset = copy.startTick - passage.startTick;
  return passage.strokes.every(
    ({ tick }, offset) =>
      sequence.ticks[copy.firstIndex + offset] === tick + tickOffset &&
      getValue(sequence, repeatOffset, copy.firstIndex + offset) ===
        sequence.values[passage.firstIndex + offset],
  );
}

/** The repeats that differ from the majority, or from the first where all three differ. */
function listSegmentSlips(sequence: StrokeSequence, segment: Segment): Slip[] {
  const areAlike = (left: RepeatIndex, right: RepeatIndex) =>
    segment[left].strokes.length === segment[right].strokes.length &&
    measureRange(segment[left]) === measureRange(segment[right]) &&
    isCopyOfPassage(sequence, segment[left], segment[right], right - left);
  const modelIndex = areAlike(1, 2) ? 1 : 0;
  return listOtherRepeats(modelIndex)
    .filter((repeatIndex) => !areAlike(modelIndex, repeatIndex))
    .map((repeatIndex) => ({
      repeatIndex,
      modelIndex,
      actual: segment[repeatIndex],
      expected: segment[modelIndex],
    }));
}

/** Where each repeat enters and leaves `block`. It lasts until any repeat moves on. */
function listBlockCuts({ strokes }: StrokeSequence, phrases: Segment, block: Block) {
  const lastTicks = mapRepeats((index) => getItemAt(strokes, block.lastIndices[index]).tick);
  const lastStrokeLengths = mapRepeats((index) => {
    const nextTick = strokes[block.lastIndices[index] + 1]?.tick ?? Infinity;
    return Math.min(nextTick, phrases[index].endTick) - lastTicks[index];
  });
  return [
    mapRepeats((index) => getItemAt(strokes, block.firstIndices[index]).tick),
    mapRepeats((index) => addTicks(lastTicks[index], Math.min(...lastStrokeLengths))),
  ];
}

/** Counts the three phrases and the copies of any of them that continue their period. */
function countRepeats(sequence: StrokeSequence, phrases: Segment): number {
  const periodTicks = getPeriodTicks({ phrases });
  const periodCount = phrases[1].firstIndex - phrases[0].firstIndex;
  const hasCopyAt = (origin: Passage, periodOffset: number) => {
    const copy = {
      firstIndex: origin.firstIndex + periodOffset * periodCount,
      startTick: addTicks(origin.startTick, periodOffset * periodTicks),
    };
    return phrases.some((phrase) => isCopyOfPassage(sequence, phrase, copy, 0));
  };
  let earlierCount = 0;
  let laterCount = 0;
  while (hasCopyAt(phrases[0], -earlierCount - 1)) earlierCount++;
  while (hasCopyAt(phrases[2], laterCount + 1)) laterCount++;
  return 3 + earlierCount + laterCount;
}

function getMovement({ shift, valueKind }: StrokeSequence): TihaiVariation | null {
  if (shift === 0) return null;
  return valueKind === 'degree'
    ? { kind: 'step', count: shift }
    : { kind: 'octave', count: shift / TAAR_SA_PITCH };
}

/** Cuts `phrases` at the ends of `blocks`. What lies outside the blocks is where they can differ. */
export function comparePhrases(
  sequence: StrokeSequence,
  phrases: Segment,
  blocks: readonly Block[],
): Comparison {
  const cuts: Triple<PerformedTick>[] = [
    mapRepeats((index) => phrases[index].startTick),
    ...blocks.flatMap((block) => listBlockCuts(sequence, phrases, block)),
    mapRepeats((index) => phrases[index].endTick),
  ];
  const segments: Segment[] = [];
  const slips: Slip[] = [];
  cuts.slice(1).forEach((endTicks, cutIndex) => {
    const startTicks = getItemAt(cuts, cutIndex);
    if (endTicks.every((endTick, index) => endTick === startTicks[index])) return;
    const segment = mapRepeats((index) =>
      readPassage(sequence, { startTick: startTicks[index], endTick: endTicks[index] }),
    );
    segments.push(segment);
    const isBlock = cutIndex % 2 === 1;
    if (!isBlock) slips.push(...listSegmentSlips(sequence, segment));
  });
  return {
    phrases,
    segments,
    slips,
    sharedCount: countSharedStrokes(blocks),
    variation: getMovement(sequence),
    scale: sequence.scale,
    repeatCount: sequence.shift === 0 ? countRepeats(sequence, phrases) : 3,
  };
}

/** The number of strokes in each of the two gaps. */
export function countGapStrokes(phrases: Segment): [number, number] {
  return [
    phrases[1].firstIndex - getEndIndex(phrases[0]),
    phrases[2].firstIndex - getEndIndex(phrases[1]),
  ];
}
