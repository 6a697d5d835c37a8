// Decides which rows of a piece with several parts are shown. Ranges count from their part's start.
import { getItemAt } from '../../utils/arrays';
import {
  countSectionMatras,
  findWrittenRange,
  getPart,
  listParts,
  type MatraInterval,
  type Part,
  type PartAddress,
  type Section,
} from '../model';

export interface FoldInput {
  readonly sections: readonly Section[];
  readonly cursor: Pick<PartAddress, 'partIndex' | 'matraIndex'>;
}

/** By part index, the matras that stay shown although they may be blank. */
export type RetainedRanges = ReadonlyMap<number, MatraInterval>;

export const ALL_MATRAS: MatraInterval = { startIndex: 0, endIndex: Infinity };

export function doIntervalsOverlap(left: MatraInterval, right: MatraInterval): boolean {
  return Math.max(left.startIndex, right.startIndex) < Math.min(left.endIndex, right.endIndex);
}

function extendInterval(interval: MatraInterval, other = interval): MatraInterval {
  return {
    startIndex: Math.min(interval.startIndex, other.startIndex),
    endIndex: Math.max(interval.endIndex, other.endIndex),
  };
}

function countPartMatras(part: Part): number {
  return part.endIndex - part.startIndex;
}

/** The written matras, or all of a blank part. */
export function getNoteRange(part: Part): MatraInterval {
  return findWrittenRange(part.sections) ?? { startIndex: 0, endIndex: countPartMatras(part) };
}

/** What never folds: the notes, the cursor, and a row of every section, which carries its heading. */
function getRequiredRange(part: Part, { cursor }: FoldInput): MatraInterval {
  // From the first section's last matra to the last one's sam, which adds nothing to a single section.
  const range = extendInterval(getNoteRange(part), {
    startIndex: countSectionMatras(getItemAt(part.sections, 0)) - 1,
    endIndex: countPartMatras(part) - countSectionMatras(getItemAt(part.sections, -1)) + 1,
  });
  if (cursor.partIndex !== part.partIndex) return range;
  const cursorOffset = cursor.matraIndex - part.startIndex;
  return extendInterval(range, { startIndex: cursorOffset, endIndex: cursorOffset + 1 });
}

/** `LayoutFilter.shownRanges` for an editor, which draws the last part's next sam itself. */
export function listShownRanges(input: FoldInput, retained: RetainedRanges): MatraInterval[] {
  const parts = listParts(input.sections);
  return parts.map((part) => {
    const range =
      parts.length === 1
        ? ALL_MATRAS
        : extendInterval(getRequiredRange(part, input), retained.get(part.partIndex));
    const isLastPart = part.partIndex === parts.length - 1;
    return isLastPart
      ? { ...range, endIndex: Math.min(range.endIndex, countPartMatras(part)) }
      : range;
  });
}

/** `rows` are the part's shown rows. Returns null if the part has no row that could fold. */
export function getFoldState(
  part: Part,
  rows: readonly MatraInterval[],
  input: FoldInput,
): 'folded' | 'unfolded' | null {
  if (listParts(input.sections).length === 1) return null;
  const [first, last] = [getItemAt(rows, 0), getItemAt(rows, -1)];
  if (first.startIndex > part.startIndex || last.endIndex < part.endIndex) return 'folded';
  const required = getRequiredRange(part, input);
  const hasBlankRow =
    first.endIndex <= part.startIndex + required.startIndex ||
    last.startIndex >= part.startIndex + required.endIndex;
  return hasBlankRow ? 'unfolded' : null;
}

function hasGainedBlankAvartan(before: Part, after: Part): boolean {
  return (
    countPartMatras(after) > countPartMatras(before) &&
    getNoteRange(after).endIndex === getNoteRange(before).endIndex
  );
}

/**
 * Taps and keys never fold a row, so nothing moves while the user works on it. Rows fold again
 * after an edit that rearranges the page anyway: one that adds or removes a part, or moves the
 * cursor by more than a matra.
 */
export function updateRetainedRanges(
  retained: RetainedRanges,
  previous: FoldInput,
  next: FoldInput,
): RetainedRanges {
  if (listParts(next.sections).length !== listParts(previous.sections).length) return new Map();

  const { partIndex, matraIndex } = next.cursor;
  if (
    hasGainedBlankAvartan(getPart(previous.sections, partIndex), getPart(next.sections, partIndex))
  ) {
    return new Map(retained).set(partIndex, ALL_MATRAS);
  }

  const hasCursorJumped = Math.abs(matraIndex - previous.cursor.matraIndex) > 1;
  if (next.sections !== previous.sections && hasCursorJumped) return new Map();

  const part = getPart(previous.sections, previous.cursor.partIndex);
  const shown = extendInterval(getRequiredRange(part, previous), retained.get(part.partIndex));
  return new Map(retained).set(part.partIndex, shown);
}
