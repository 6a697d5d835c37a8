// Turns lined-up strokes into times: where each phrase starts and ends, and so P and G.
import { getItemAt } from '../../../utils/arrays';
import { addTicks, type PerformedRange, type Ticks } from '../../model';
import { getEdges, type Alignment, type Block } from './alignment';
import type { DetectionContext } from './context';
import { findPhraseExtent } from './edges';
import { findLandingStroke } from './landingStroke';
import { measureRange, measureSlips, type TihaiReading } from './reading';
import { comparePhrases, readPassage } from './segments';
import {
  mapRepeats,
  measureInterval,
  type Direction,
  type RepeatIndex,
  type Triple,
} from './sequence';

function getMedian([first, second, third]: Triple<number>): number {
  return Math.max(Math.min(first, second), Math.min(Math.max(first, second), third));
}

/** Where each repeat's outermost stroke would be if it followed the majority, and its surplus strokes. */
function measureEdge(alignment: Alignment, extent: Block, direction: Direction) {
  const { sequence } = alignment;
  const shared = getEdges(alignment, direction);
  const outer = getEdges(extent, direction);
  const counts = mapRepeats((index) => Math.abs(outer[index] - shared[index]));
  const reachTicks = getMedian(
    mapRepeats((index) => measureInterval(sequence, shared[index], outer[index])),
  );
  return {
    reachTicks,
    ticks: mapRepeats((index) =>
      addTicks(getItemAt(sequence.strokes, shared[index]).tick, direction * reachTicks),
    ),
    surplusCounts: mapRepeats((index) => counts[index] - getMedian(counts)),
  };
}

function listPhraseRanges(alignment: Alignment, extent: Block): Triple<PerformedRange> {
  const { sequence } = alignment;
  const getStroke = (index: number) => getItemAt(sequence.strokes, index);
  const opening = measureEdge(alignment, extent, -1);
  const ending = measureEdge(alignment, extent, 1);
  const startTicks = [...opening.ticks];
  const lastTicks = [...ending.ticks];
  startTicks[0] = getStroke(extent.firstIndices[0]).tick;
  if (ending.surplusCounts[2] > 0) lastTicks[2] = getStroke(extent.lastIndices[2]).tick;
  const measureLink = (gapIndex: number): Ticks =>
    getItemAt(startTicks, gapIndex + 1) - getItemAt(lastTicks, gapIndex);

  // A stroke dropped or doubled beside a gap changes the length of its phrase, not of the gap.
  for (const gapIndex of [0, 1]) {
    const measureExcess = () => measureLink(gapIndex) - measureLink(1 - gapIndex);
    const explainsExcess = (edge: typeof opening, repeatIndex: number) =>
      measureExcess() * getItemAt(edge.surplusCounts, repeatIndex) > 0;
    if (explainsExcess(opening, gapIndex + 1)) {
      const delayTicks = Math.min(-measureExcess(), opening.reachTicks);
      startTicks[gapIndex + 1] = addTicks(getItemAt(startTicks, gapIndex + 1), delayTicks);
    }
    if (explainsExcess(ending, gapIndex)) {
      lastTicks[gapIndex] = addTicks(getItemAt(lastTicks, gapIndex), measureExcess());
    }
  }

  /** The closing stroke ends no later than the next phrase, or a stroke in the gap, begins. */
  const measureRoom = (gapIndex: 0 | 1): Ticks =>
    Math.min(
      measureLink(gapIndex),
      getStroke(extent.lastIndices[gapIndex] + 1).tick - getItemAt(lastTicks, gapIndex),
    );
  const isUnfinished = ending.surplusCounts[2] < 0;
  const closingStroke = getStroke(extent.lastIndices[isUnfinished ? 1 : 2]);
  const closingTicks = Math.min(
    closingStroke.endTick - closingStroke.tick,
    measureRoom(0),
    measureRoom(1),
  );
  const getEndTick = (index: RepeatIndex) => {
    if (index < 2 || !isUnfinished || extent.lastIndices[2] > alignment.lastIndices[2]) {
      return addTicks(getItemAt(lastTicks, index), closingTicks);
    }
    const [, sharedIndex, lastIndex] = alignment.lastIndices;
    return addTicks(
      getStroke(lastIndex).tick,
      measureInterval(sequence, sharedIndex, sharedIndex + 1),
    );
  };
  return mapRepeats((index) => ({
    startTick: getItemAt(startTicks, index),
    endTick: getEndTick(index),
  }));
}

/** Returns null when the slips leave no consistent way to divide the time into phrases and gaps. */
export function readAlignment(
  alignment: Alignment,
  context: DetectionContext,
): TihaiReading | null {
  const { sequence } = alignment;
  const extent = findPhraseExtent(alignment, context);
  const ranges = listPhraseRanges(alignment, extent);
  const phrases = mapRepeats((index) => readPassage(sequence, ranges[index]));
  const holdsItsStrokes = mapRepeats(
    (index) =>
      phrases[index].firstIndex === extent.firstIndices[index] &&
      phrases[index].strokes.at(-1) === sequence.strokes[extent.lastIndices[index]],
  );
  if (holdsItsStrokes.includes(false)) return null;

  const comparison = comparePhrases(sequence, phrases, alignment.blocks);
  const firstRepeatSlips = comparison.slips.filter(({ repeatIndex }) => repeatIndex === 0);
  const gapTicks = phrases[1].startTick - phrases[0].endTick;
  return {
    ...comparison,
    source: 'automatic',
    phraseTicks: measureRange(phrases[0]) - measureSlips(firstRepeatSlips),
    gapTicks,
    lastStroke: findLandingStroke(sequence, phrases, gapTicks, context),
  };
}
