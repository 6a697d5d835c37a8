import type { ReactNode } from 'react';
import { applyAlpha, PHRASE_COLORS } from '../../constants/theme';
import type { Raag } from '../../music/catalog';
import type { CellAddress } from '../../music/model';
import type { LayoutOptions, PlacedRow, Row } from '../../music/notation';
import type { TihaiMarks } from '../../music/tihai';
import { NotationRow } from './NotationRow';
import { RangeBoxes } from './RangeBoxes';

const PHRASE_STYLES = PHRASE_COLORS.map((color) => ({
  borderTopWidth: 2,
  borderTopColor: color,
  backgroundColor: applyAlpha(color, 0.14),
}));

interface NotationRowsProps {
  readonly rows: readonly PlacedRow[];
  readonly options: LayoutOptions;
  readonly raag: Raag;
  readonly tihaiMarks: readonly TihaiMarks[];
  readonly onPressCell?: (address: CellAddress) => void;
  /** Drawn above the phrase bands and below the notes. */
  readonly children?: ReactNode;
}

function hasMarkedCell(row: Row, { landingUnit, differingMatraIndices }: TihaiMarks): boolean {
  const isInRow = (matraIndex: number) => matraIndex >= row.startIndex && matraIndex < row.endIndex;
  return (
    (landingUnit !== null && isInRow(landingUnit.matraIndex)) || differingMatraIndices.some(isInRow)
  );
}

export function NotationRows({
  rows,
  options,
  raag,
  tihaiMarks,
  onPressCell,
  children,
}: NotationRowsProps) {
  return (
    <>
      {tihaiMarks.flatMap((marks, tihaiIndex) =>
        marks.phraseRanges.map((range, index) => (
          <RangeBoxes
            key={`${tihaiIndex}-${index}`}
            rows={rows}
            layerIndex={marks.layerIndex}
            range={range}
            style={PHRASE_STYLES[index]}
          />
        )),
      )}
      {children}
      {rows.map(({ row, top }) => (
        <NotationRow
          key={row.startIndex}
          row={row}
          top={top}
          options={options}
          raag={raag}
          // Rows without marks get null, so a new verdict does not redraw them.
          marks={tihaiMarks.find((marks) => hasMarkedCell(row, marks)) ?? null}
          onPressCell={onPressCell}
        />
      ))}
    </>
  );
}
