// The notes written just before and just after a tihai, in its own part and layer.
import {
  buildTimeline,
  convertCellsToSpans,
  convertToTimelineTick,
  findWrittenRange,
  getLayerCells,
  getMatraTick,
  getPart,
  isSoundSpan,
  measureSpans,
  sliceSpans,
  TICKS_PER_MATRA,
  type Composition,
  type Span,
  type Ticks,
} from '../../model';
import type { Tihai } from '../analysis';
import type { TihaiDraft } from './draft';

/** The layer's cells, and the tihai's ends measured from the start of the part. */
function readPartLayer({ sections }: Composition, { partIndex, layerIndex, range }: Tihai) {
  const part = getPart(sections, partIndex);
  const cells = getLayerCells(part.sections, layerIndex);
  return {
    cells,
    startTicks: range.startTick - getMatraTick(part.startIndex),
    endTicks: range.endTick - getMatraTick(part.startIndex),
    readNotes(fromTicks: Ticks, toTicks: Ticks): Span[] {
      const spans = sliceSpans(convertCellsToSpans(cells), fromTicks, toTicks);
      return spans.some(isSoundSpan) ? spans : [];
    },
  };
}

/** The notes from the last blank matra up to the tihai; empty if none is a stroke. */
export function findLeadIn(composition: Composition, tihai: Tihai): Span[] {
  const { cells, startTicks, readNotes } = readPartLayer(composition, tihai);
  const blankIndex = cells.slice(0, Math.floor(startTicks / TICKS_PER_MATRA)).lastIndexOf(null);
  return readNotes((blankIndex + 1) * TICKS_PER_MATRA, startTicks);
}

/** The notes after the tihai, up to enough blank matras to absorb a move by `shiftTicks`. */
export function findSequel(composition: Composition, tihai: Tihai, shiftTicks: Ticks): Span[] {
  const { cells, endTicks, readNotes } = readPartLayer(composition, tihai);
  const blankCount = Math.max(1, Math.ceil(shiftTicks / TICKS_PER_MATRA));
  let endIndex = Math.ceil(endTicks / TICKS_PER_MATRA);
  while (cells.slice(endIndex, endIndex + blankCount).some(Boolean)) endIndex++;
  return readNotes(endTicks, endIndex * TICKS_PER_MATRA);
}

/** Whether the draft, by starting earlier, would write over a stroke. */
export function hasStrokesBefore(
  composition: Composition,
  tihai: Tihai,
  { shiftTicks, movesLeadIn }: TihaiDraft,
): boolean {
  const { startTicks, readNotes } = readPartLayer(composition, tihai);
  const movedTicks = startTicks - (movesLeadIn ? measureSpans(findLeadIn(composition, tihai)) : 0);
  return shiftTicks < 0 && readNotes(movedTicks + shiftTicks, movedTicks).length > 0;
}

/**
 * Whether `rewritten` starts the part before the previous one has ended. Parts cannot overlap, so
 * it would then wait a whole avartan in silence.
 */
export function insertsSilentAvartan(
  composition: Composition,
  rewritten: Composition,
  partIndex: number,
): boolean {
  function locateFirstMatra({ sections }: Composition) {
    const part = getPart(sections, partIndex);
    const gridTick = getMatraTick(
      part.startIndex + (findWrittenRange(part.sections)?.startIndex ?? 0),
    );
    return { gridTick, performedTick: convertToTimelineTick(buildTimeline(sections), gridTick) };
  }
  const before = locateFirstMatra(composition);
  const after = locateFirstMatra(rewritten);
  return after.gridTick < before.gridTick && after.performedTick > before.performedTick;
}
