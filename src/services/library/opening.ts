import { findWrittenRange, getCell, getRangeCells, type Composition } from '../../music/model';
import { createSwara, type Unit } from '../../music/units';
import { getItemAt } from '../../utils/arrays';
import { sumNumbers } from '../../utils/numbers';
import { decodeCell, encodeCell } from '../storage/sectionFormat';

/** In Latin letters and spaces: about one line of a card on the narrowest phone. */
const MAX_OPENING_LENGTH = 26;

function removeOrnaments(unit: Unit): Unit {
  return unit.kind === 'swara' ? createSwara(unit.value, unit.octave) : unit;
}

/** A palta's seed, or the first matras of the layer that starts first. */
function listOpeningCells({ paltaSpec, sections }: Composition): Unit[][] {
  if (paltaSpec) return paltaSpec.seed.map((swara) => [swara]);
  const startIndex = findWrittenRange(sections)?.startIndex;
  if (startIndex === undefined) return [];
  const layerIndex = getItemAt(sections, 0).layers.findIndex((_, index) =>
    getCell(sections, { layerIndex: index, matraIndex: startIndex }),
  );
  const endIndex = startIndex + MAX_OPENING_LENGTH;

  const cells: Unit[][] = [];
  let textLength = 0;
  for (const cell of getRangeCells(sections, { layerIndex, startIndex, endIndex })) {
    if (!cell) continue;
    textLength += sumNumbers(cell.map(({ value }) => value.length)) + 1;
    if (cells.length > 0 && textLength > MAX_OPENING_LENGTH) break;
    cells.push(cell.map(removeOrnaments));
  }
  return cells;
}

export function encodeOpening(composition: Composition): string[] {
  return listOpeningCells(composition).map(encodeCell);
}

export function decodeOpening(opening: readonly string[]): (readonly Unit[])[] {
  return opening.flatMap((text) => {
    const cell = decodeCell(text);
    return cell.ok && cell.value ? [cell.value] : [];
  });
}
