// Gopuchha and srotovaha: each phrase is the one before with the same length taken out or put in.
import { getItemAt } from '../../../utils/arrays';
import { addTicks, TICKS_PER_MATRA } from '../../model';
import { getEdges, type Block } from './alignment';
import type { DetectionContext } from './context';
import { findLandingStroke } from './landingStroke';
import {
  getClosingStroke,
  hasAddedLanding,
  isMelodic,
  listGapRanges,
  measureRange,
  measureSlips,
  type Slip,
  type TihaiReading,
} from './reading';
import { hasPause } from './rhythm';
import { comparePhrases, readPassage } from './segments';
import {
  countPairMatches,
  mapRepeats,
  measureInterval,
  type Direction,
  type RepeatIndex,
  type StrokeSequence,
} from './sequence';
import { MAX_SLIP_STROKE_COUNT } from './skips';

const MIN_PHRASE_STROKE_COUNT = 1;
export const MAX_YATI_STROKE_COUNT = 32;
const MAX_GAP_EXCESS_TICKS = TICKS_PER_MATRA;

function countStrokes({ firstIndices, lastIndices }: Block, repeatIndex: RepeatIndex): number {
  return lastIndices[repeatIndex] - firstIndices[repeatIndex] + 1;
}

/** How many strokes two phrases share from their first stroke on, or from their last stroke back. */
function countSharedEdge(
  sequence: StrokeSequence,
  extent: Block,
  pair: readonly [RepeatIndex, RepeatIndex],
  direction: Direction,
): number {
  const edges = direction > 0 ? extent.firstIndices : extent.lastIndices;
  if (sequence.values[edges[pair[0]]] !== sequence.values[edges[pair[1]]]) return 0;
  const limit = Math.min(countStrokes(extent, pair[0]), countStrokes(extent, pair[1]));
  return 1 + countPairMatches(sequence, edges, pair, direction, limit - 1);
}

/** Tells a yati from equal phrases with unequal played gaps, which fill up in any order or with one bol. */
function growsOutwards(
  sequence: StrokeSequence,
  extent: Block,
  longIndex: RepeatIndex,
  direction: Direction,
): boolean {
  const middleCount = countStrokes(extent, 1);
  if (countSharedEdge(sequence, extent, [longIndex, 1], direction) < middleCount) return false;
  const edgeIndex = getEdges(extent, direction)[longIndex];
  const addedCount = 2 * (countStrokes(extent, longIndex) - middleCount);
  let equalCount = 1;
  while (sequence.values[edgeIndex - direction * equalCount] === sequence.values[edgeIndex]) {
    equalCount++;
  }
  return equalCount !== addedCount;
}

/** The opening and the ending that all three phrases share; null unless they differ at one point. */
function listSharedBlocks(sequence: StrokeSequence, extent: Block): Block[] | null {
  const { firstIndices, lastIndices } = extent;
  const [shortIndex, longIndex] =
    countStrokes(extent, 0) < countStrokes(extent, 2) ? ([0, 2] as const) : ([2, 0] as const);
  const countShared = (repeatIndex: RepeatIndex, direction: Direction) =>
    countSharedEdge(sequence, extent, [repeatIndex, 1], direction);
  if (countShared(longIndex, 1) + countShared(longIndex, -1) < countStrokes(extent, 1)) return null;
  const endingCount = Math.min(countShared(longIndex, -1), countShared(shortIndex, -1));
  const openingCount = countStrokes(extent, shortIndex) - endingCount;
  if (openingCount > Math.min(countShared(longIndex, 1), countShared(shortIndex, 1))) return null;

  const isCutAtEdge = openingCount === 0 || endingCount === 0;
  if (isCutAtEdge && !growsOutwards(sequence, extent, longIndex, openingCount === 0 ? -1 : 1)) {
    return null;
  }

  // The short phrase must really stop where it is cut, or it is a whole one beside a slip.
  const outwards = shortIndex === 0 ? -1 : 1;
  const innerEdges = shortIndex === 0 ? lastIndices : firstIndices;
  const shortCount = countStrokes(extent, shortIndex);
  if (
    countPairMatches(sequence, innerEdges, [shortIndex, 1], outwards, shortCount) === shortCount
  ) {
    return null;
  }
  return [
    { firstIndices, lastIndices: mapRepeats((index) => firstIndices[index] + openingCount - 1) },
    { firstIndices: mapRepeats((index) => lastIndices[index] - endingCount + 1), lastIndices },
  ].filter((block) => countStrokes(block, 0) > 0);
}

/** Whether the notes are better explained as a taan, or as equal phrases with a slip. */
function hasOtherExplanation(
  { strokes }: StrokeSequence,
  reading: TihaiReading,
  { aimTicks }: DetectionContext,
): boolean {
  const { phrases, segments, lastStroke } = reading;
  const [sharesOpening, sharesEnding] = [0, -1].map((segmentIndex) =>
    getItemAt(segments, segmentIndex).every((passage) => passage.strokes.length > 0),
  );
  const [firstGap, secondGap] = listGapRanges(reading);
  const gapExcessTicks = Math.abs(measureRange(firstGap) - measureRange(secondGap));
  if (gapExcessTicks > MAX_GAP_EXCESS_TICKS) return true;

  // Any notes that follow can pose as the ending of the third phrase, or as its landing stroke.
  const hasSequel = lastStroke !== strokes.at(-1);
  if (hasSequel && (!sharesEnding || hasAddedLanding(reading))) return true;

  // Taans widen a figure from within, so such phrases must be set off, and end on the aim.
  const closingTick = getClosingStroke(reading).tick;
  if (sharesOpening && sharesEnding) {
    const isSetOff = phrases[0].firstIndex === 0 || hasPause(reading);
    const concludes = !hasSequel && aimTicks.has(closingTick);
    if (!isSetOff || (isMelodic(reading) && !concludes)) return true;
  }

  // Any lead-in can pose as the long first phrase, when in fact the third dropped its opening.
  const growthTicks = measureRange(phrases[1]) - measureRange(phrases[0]);
  const adjoinsLeadIn = strokes[phrases[0].firstIndex - 1]?.endTick === phrases[0].startTick;
  return (
    growthTicks < 0 &&
    !sharesOpening &&
    adjoinsLeadIn &&
    [closingTick, lastStroke.tick].some((tick) => aimTicks.has(tick - growthTicks))
  );
}

/** The phrases differ between `blocks` by design, except where `isSlip` says otherwise. */
export function measureYati(
  sequence: StrokeSequence,
  { firstIndices, lastIndices }: Block,
  blocks: readonly Block[],
  context: DetectionContext,
  isSlip: (difference: Slip) => boolean = () => false,
): TihaiReading | null {
  const { strokes } = sequence;
  const closingStroke = getItemAt(strokes, lastIndices[2]);
  const closingTicks = Math.min(
    closingStroke.endTick - closingStroke.tick,
    measureInterval(sequence, lastIndices[0], firstIndices[1]),
    measureInterval(sequence, lastIndices[1], firstIndices[2]),
  );
  const phrases = mapRepeats((index) =>
    readPassage(sequence, {
      startTick: getItemAt(strokes, firstIndices[index]).tick,
      endTick: addTicks(getItemAt(strokes, lastIndices[index]).tick, closingTicks),
    }),
  );
  const comparison = comparePhrases(sequence, phrases, blocks);
  const slips = comparison.slips.filter(isSlip);
  const phraseLengths = mapRepeats(
    (index) =>
      measureRange(phrases[index]) -
      measureSlips(slips.filter(({ repeatIndex }) => repeatIndex === index)),
  );
  const gapTicks = phrases[1].startTick - phrases[0].endTick;
  const reading: TihaiReading = {
    ...comparison,
    source: 'automatic',
    phraseTicks: phraseLengths[1],
    gapTicks,
    slips,
    variation: {
      kind: phraseLengths[1] < phraseLengths[0] ? 'gopuchha' : 'srotovaha',
      phraseLengths,
    },
    lastStroke: findLandingStroke(sequence, phrases, gapTicks, context),
    repeatCount: 3,
  };
  return hasOtherExplanation(sequence, reading, context) ? null : reading;
}

function readYati(
  sequence: StrokeSequence,
  extent: Block,
  context: DetectionContext,
): TihaiReading | null {
  const { firstIndices, lastIndices } = extent;
  const spans = mapRepeats((index) =>
    measureInterval(sequence, firstIndices[index], lastIndices[index]),
  );
  if (spans[0] === spans[1] || spans[1] - spans[0] !== spans[2] - spans[1]) return null;
  const blocks = listSharedBlocks(sequence, extent);
  return blocks && measureYati(sequence, extent, blocks, context);
}

/** The shrinking and growing tihais whose third phrase ends on the stroke at `lastIndex`. */
export function listYatis(
  sequence: StrokeSequence,
  lastIndex: number,
  context: DetectionContext,
): TihaiReading[] {
  const { values } = sequence;
  const readings: TihaiReading[] = [];
  const maxMiddleCount = Math.min(MAX_YATI_STROKE_COUNT, Math.floor((lastIndex + 1) / 3));
  for (let middleCount = maxMiddleCount; middleCount > MIN_PHRASE_STROKE_COUNT; middleCount--) {
    const maxGrowth = Math.min(MAX_SLIP_STROKE_COUNT, middleCount - MIN_PHRASE_STROKE_COUNT);
    const first = lastIndex + 1 - 3 * middleCount;
    for (let growth = -maxGrowth; growth <= maxGrowth; growth++) {
      const second = first + middleCount - growth;
      const third = second + middleCount;
      const openAlike = values[first] === values[second] && values[first] === values[third];
      const endAlike =
        values[lastIndex] === values[second - 1] && values[lastIndex] === values[third - 1];
      if (growth === 0 || !(openAlike || endAlike)) continue;
      const reading = readYati(
        sequence,
        { firstIndices: [first, second, third], lastIndices: [second - 1, third - 1, lastIndex] },
        context,
      );
      if (reading) readings.push(reading);
    }
    if (readings.length > 0) break;
  }
  return readings;
}
