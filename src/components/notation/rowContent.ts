// Derives what a row shows from its engraving, the raag and the tihais.
import { colors } from '../../constants/theme';
import type { Raag } from '../../music/catalog';
import { isOutsideRaag } from '../../music/melody';
import type { CellAddress, UnitAddress } from '../../music/model';
import {
  describeCell,
  engraveRow,
  listTints,
  selectMarksInInterval,
  type Box,
  type PlacedGlyph,
  type PlacedRow,
  type Row,
  type Tint,
} from '../../music/notation';
import type { TihaiMarks } from '../../music/tihai';
import { getItemAt } from '../../utils/arrays';
import { memoizeByIdentity } from '../../utils/memoize';

/** Each `matraIndex` counts from the start of the row. */
export interface RowMarks {
  readonly landingUnits: readonly UnitAddress[];
  readonly differingCells: readonly CellAddress[];
}

export interface CellContent {
  readonly box: Box;
  readonly label: string;
  readonly glyphs: readonly { readonly glyph: PlacedGlyph; readonly color: string }[];
  readonly hasOutsideSwara: boolean;
  readonly differsFromRepeats: boolean;
}

export const getRowEngraving = memoizeByIdentity(engraveRow);

export function getRowMarks(placed: PlacedRow, tihaiMarks: readonly TihaiMarks[]): RowMarks {
  const { startIndex, endIndex } = placed;
  const selectInRow = <Address extends CellAddress>(addresses: Address[]) =>
    addresses
      .filter(({ matraIndex }) => matraIndex >= startIndex && matraIndex < endIndex)
      .map((address) => ({ ...address, matraIndex: address.matraIndex - startIndex }));
  return {
    landingUnits: selectInRow(tihaiMarks.flatMap(({ landingUnit }) => landingUnit ?? [])),
    differingCells: selectInRow(
      tihaiMarks.flatMap(({ layerIndex, differingMatraIndices }) =>
        differingMatraIndices.map((matraIndex) => ({ layerIndex, matraIndex })),
      ),
    ),
  };
}

export function listRowTints(placed: PlacedRow, tihaiMarks: readonly TihaiMarks[]): Tint[] {
  return selectMarksInInterval(tihaiMarks, placed).flatMap((marks) =>
    listTints(getRowEngraving(placed.row), placed.sectionStartIndex, marks),
  );
}

/** One entry for each layer of the column. */
export function listColumnCells(
  row: Row,
  columnIndex: number,
  raag: Raag,
  marks: RowMarks,
): CellContent[] {
  const { x, width, matra } = getItemAt(row.columns, columnIndex);
  return getRowEngraving(row).map((layer, layerIndex) => {
    const { y, height } = getItemAt(row.bands, layerIndex);
    const isInCell = (address: CellAddress) =>
      address.layerIndex === layerIndex && address.matraIndex === columnIndex;
    const landingUnitIndex = marks.landingUnits.find(isInCell)?.unitIndex;
    const glyphs = getItemAt(layer.cells, columnIndex).flatMap((placed, unitIndex) => {
      const unitColor = unitIndex === landingUnitIndex ? colors.sam : colors.text;
      return placed.glyphs.map((glyph) => ({
        glyph,
        color: isOutsideRaag(raag, glyph.unit) ? colors.failText : unitColor,
      }));
    });
    const hasOutsideSwara = glyphs.some(({ glyph }) => isOutsideRaag(raag, glyph.unit));
    const differsFromRepeats = marks.differingCells.some(isInCell);
    const label = [
      layerIndex > 0 && `Layer ${layerIndex + 1}`,
      describeCell(matra.taal, matra.matraNumber, matra.cells[layerIndex] ?? null),
      hasOutsideSwara && 'outside raag',
      differsFromRepeats && 'differs from the other repeats',
    ]
      .filter(Boolean)
      .join(', ');
    return { box: { x, y, width, height }, label, glyphs, hasOutsideSwara, differsFromRepeats };
  });
}
