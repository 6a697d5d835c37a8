// Lines three repeats up from one stroke that they share: grow while they agree, step over a slip,
// and grow again.
import { getItemAt } from '../../../utils/arrays';
import { sumNumbers } from '../../../utils/numbers';
import {
  countMatches,
  mapRepeats,
  type Direction,
  type StrokeSequence,
  type Triple,
} from './sequence';
import { listSkips } from './skips';

/** A run of strokes that all three repeats share. Both ends are inclusive stroke indices. */
export interface Block {
  readonly firstIndices: Triple<number>;
  readonly lastIndices: Triple<number>;
}

/** Blocks in time order, with a difference between each two. Its own ends are those of the outer blocks. */
export interface Alignment extends Block {
  readonly sequence: StrokeSequence;
  readonly blocks: readonly Block[];
  readonly slipCost: number;
  /** Whether no slip between the blocks changes the length of its repeat. */
  readonly keepsTime: boolean;
}

const FREE_SLIP_COST = 4;

// The first slip can often be explained in more than one way. Later ones take the best alone,
// beside the one that keeps time throughout.
const FIRST_SLIP_BRANCH_COUNT = 2;

export function countSharedStrokes(blocks: readonly Block[]): number {
  return sumNumbers(blocks.map((block) => block.lastIndices[0] - block.firstIndices[0] + 1));
}

export function getEdges(block: Block, direction: Direction): Triple<number> {
  return direction < 0 ? block.firstIndices : block.lastIndices;
}

/** For each repeat, the strokes in `direction` that no repeat has taken. */
export function countFreeStrokes(
  { ticks }: StrokeSequence,
  { firstIndices, lastIndices }: Block,
  direction: Direction,
): Triple<number> {
  const firstGapCount = firstIndices[1] - lastIndices[0] - 1;
  const secondGapCount = firstIndices[2] - lastIndices[1] - 1;
  return direction < 0
    ? [firstIndices[0], firstGapCount, secondGapCount]
    : [firstGapCount, secondGapCount, ticks.length - lastIndices[2] - 1];
}

function replaceBlocks(alignment: Alignment, blocks: readonly Block[]): Alignment {
  return {
    sequence: alignment.sequence,
    slipCost: alignment.slipCost,
    keepsTime: alignment.keepsTime,
    blocks,
    firstIndices: getItemAt(blocks, 0).firstIndices,
    lastIndices: getItemAt(blocks, -1).lastIndices,
  };
}

function growOuterBlock(alignment: Alignment, direction: Direction): Alignment {
  const { sequence, blocks } = alignment;
  const edges = getEdges(alignment, direction);
  const limit = Math.min(...countFreeStrokes(sequence, alignment, direction));
  const count = countMatches(sequence, edges, direction, limit);
  if (count === 0) return alignment;
  const grown = mapRepeats((repeatIndex) => edges[repeatIndex] + direction * count);
  return replaceBlocks(
    alignment,
    direction < 0
      ? [{ ...getItemAt(blocks, 0), firstIndices: grown }, ...blocks.slice(1)]
      : [...blocks.slice(0, -1), { ...getItemAt(blocks, -1), lastIndices: grown }],
  );
}

function scoreAlignment({ blocks, slipCost }: Alignment): number {
  return 2 * countSharedStrokes(blocks) - slipCost;
}

/** Past the first few, slips must be rare among the shared strokes. */
function isPlausible({ blocks, slipCost }: Alignment): boolean {
  const sharedCount = countSharedStrokes(blocks);
  return slipCost < 2 * sharedCount && slipCost <= FREE_SLIP_COST + sharedCount / 4;
}

/** `alignment` itself, and each longer one that steps over further slips in `direction`. */
function listExtensions(
  alignment: Alignment,
  direction: Direction,
  maxSlipCount: number,
): Alignment[] {
  const { sequence, blocks } = alignment;
  const freeCounts = countFreeStrokes(sequence, alignment, direction);
  if (blocks.length > maxSlipCount || freeCounts.includes(0)) return [alignment];
  const edges = getEdges(alignment, direction);
  const branchCount = blocks.length === 1 ? FIRST_SLIP_BRANCH_COUNT : 1;
  const extensions = listSkips(sequence, edges, direction, freeCounts)
    .map(({ counts, cost, keepsTime }) => {
      const indices = mapRepeats((index) => edges[index] + direction * (counts[index] + 1));
      const block = { firstIndices: indices, lastIndices: indices };
      const extended = replaceBlocks(
        {
          ...alignment,
          slipCost: alignment.slipCost + cost,
          keepsTime: alignment.keepsTime && keepsTime,
        },
        direction < 0 ? [block, ...blocks] : [...blocks, block],
      );
      return growOuterBlock(extended, direction);
    })
    .filter(isPlausible)
    .sort((left, right) => scoreAlignment(right) - scoreAlignment(left))
    .filter((extended, rank) => rank < branchCount || extended.keepsTime);
  return [
    alignment,
    ...extensions.flatMap((extended) => listExtensions(extended, direction, maxSlipCount)),
  ];
}

function growBackwards(sequence: StrokeSequence, seed: Triple<number>): Alignment {
  const block = { firstIndices: seed, lastIndices: seed };
  return growOuterBlock({ ...block, sequence, blocks: [block], slipCost: 0, keepsTime: true }, -1);
}

/** The strokes around `seed` over which three repeats agree without a break. */
export function growAlignment(sequence: StrokeSequence, seed: Triple<number>): Alignment {
  return growOuterBlock(growBackwards(sequence, seed), 1);
}

/** The ways to line up three repeats, slips included, in which the strokes at `seed` correspond. */
export function listAlignments(
  sequence: StrokeSequence,
  seed: Triple<number>,
  maxSlipCount: number,
): Alignment[] {
  return listExtensions(growBackwards(sequence, seed), -1, maxSlipCount).flatMap((alignment) =>
    listExtensions(growOuterBlock(alignment, 1), 1, maxSlipCount),
  );
}
