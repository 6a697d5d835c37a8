import isDeepEqual from 'fast-deep-equal';
import { Fragment, memo } from 'react';
import { shallow } from 'zustand/shallow';
import type { Raag } from '../../music/catalog';
import type { CellAddress } from '../../music/model';
import { listTextRuns, type Row } from '../../music/notation';
import { getItemAt, splitItems } from '../../utils/arrays';
import { ColumnLabels } from './ColumnLabels';
import { NotationCell } from './NotationCell';
import { placeRunInside, type NoteTextProps } from './NoteText';
import { listColumnCells, type CellContent, type RowMarks } from './rowContent';
import { RowShapes } from './RowShapes';

interface NotationRowProps {
  readonly row: Row;
  /** The matra index of the first column. */
  readonly startIndex: number;
  readonly raag: Raag;
  readonly marks: RowMarks;
  readonly onPressCell?: (address: CellAddress) => void;
}

/** `marks` is compared by value, so a new verdict redraws only the rows whose marks it changes. */
function arePropsEqual(left: NotationRowProps, right: NotationRowProps): boolean {
  return isDeepEqual(left.marks, right.marks) && shallow(left, { ...right, marks: left.marks });
}

function listCellTexts({ glyphs, box }: CellContent): NoteTextProps[] {
  return splitItems(glyphs, (next, previous) => next.color !== previous.color).flatMap((group) => {
    const { color } = getItemAt(group, 0);
    const runs = listTextRuns(group.map(({ glyph }) => glyph));
    return runs.map((run) => placeRunInside(run, box, color));
  });
}

/** The contents of a row, relative to a parent that positions it. */
export const NotationRow = memo(function NotationRow(props: NotationRowProps) {
  const { row, startIndex, raag, marks, onPressCell } = props;
  const columns = row.columns.map((column, columnIndex) => ({
    ...column,
    cells: listColumnCells(row, columnIndex, raag, marks),
  }));
  return (
    <>
      <RowShapes row={row} cells={columns.flatMap((column) => column.cells)} />
      {columns.map(({ x, width, matra, cells }, columnIndex) => (
        <Fragment key={columnIndex}>
          <ColumnLabels
            x={x}
            width={width}
            matraNumber={matra.matraNumber}
            marker={matra.marker}
            markerTop={row.cellsBottom}
            script={row.style.script}
            scale={row.style.scale}
            hasOutsideSwara={cells.some((cell) => cell.hasOutsideSwara)}
            differsFromRepeats={cells.some((cell) => cell.differsFromRepeats)}
          />
          {cells.map((cell, layerIndex) => (
            <NotationCell
              key={layerIndex}
              layerIndex={layerIndex}
              matraIndex={startIndex + columnIndex}
              box={cell.box}
              label={cell.label}
              texts={listCellTexts(cell)}
              onPress={onPressCell}
            />
          ))}
        </Fragment>
      ))}
    </>
  );
}, arePropsEqual);
