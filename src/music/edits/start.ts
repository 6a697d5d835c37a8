import { getItemAt, repeatItem } from '../../utils/arrays';
import { createSuccess, type Result } from '../../utils/result';
import {
  countLayers,
  findWrittenRange,
  getPart,
  locateMatra,
  type Composition,
  type Section,
} from '../model';
import { resizeSection, sliceSection } from './avartans';
import { replacePart } from './grow';
import { spliceCells } from './write';

/** The matraIndex where the first part begins, or of the stored start while that part is blank. */
export function getStartIndex({ sections, startMatra }: Composition): number {
  return findWrittenRange(getPart(sections, 0).sections)?.startIndex ?? startMatra - 1;
}

export function getStartMatra(composition: Composition): number {
  return locateMatra(composition.sections, getStartIndex(composition)).matraNumber;
}

function isLastAvartanBlank(section: Section): boolean {
  return findWrittenRange([sliceSection(section, section.avartans - 1, section.avartans)]) === null;
}

/** Removes the first part's last avartan if the move emptied it, because it would play as silence. */
function removeVacatedAvartan(before: Composition, moved: Composition): Result<Composition> {
  const part = getPart(moved.sections, 0);
  const lastSection = getItemAt(part.sections, -1);
  const wasWritten = !isLastAvartanBlank(getItemAt(getPart(before.sections, 0).sections, -1));
  if (!wasWritten || lastSection.avartans === 1 || !isLastAvartanBlank(lastSection)) {
    return createSuccess(moved);
  }
  return replacePart(moved, part, [
    ...part.sections.slice(0, -1),
    resizeSection(lastSection, lastSection.avartans - 1),
  ]);
}

/** Moves all layers of the first part so that it begins on `startMatra` of the same avartan. */
export function moveStart(composition: Composition, startMatra: number): Result<Composition> {
  const shiftCount = startMatra - getStartMatra(composition);
  const insertedBlanks = repeatItem(null, Math.max(0, shiftCount));
  let moved: Composition = { ...composition, startMatra };
  for (let layerIndex = 0; layerIndex < countLayers(composition.sections); layerIndex++) {
    const spliced = spliceCells(
      moved,
      { partIndex: 0, layerIndex, startIndex: 0, endIndex: Math.max(0, -shiftCount) },
      insertedBlanks,
    );
    if (!spliced.ok) return spliced;
    moved = spliced.value;
  }
  return removeVacatedAvartan(composition, moved);
}
