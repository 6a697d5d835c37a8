import { TICKS_PER_MATRA } from '../../music/model';
import {
  findRangeBox,
  formatMarker,
  layOutCell,
  type CellSlot,
  type Column,
  type LayoutOptions,
  type Row,
} from '../../music/notation';
import type { TihaiMarks } from '../../music/tihai';
import { getItemAt } from '../../utils/arrays';
import { drawArc, drawBox, drawGroup, drawText } from './svg';

function drawCell(slot: CellSlot, options: LayoutOptions): string[] {
  const { fontSize, glyphs, arc } = layOutCell(slot, options);
  return [
    ...glyphs.map((glyph) =>
      drawText(glyph.text, glyph.centerX, glyph.baselineY, fontSize, 'bold centered'),
    ),
    ...glyphs
      .flatMap((glyph) => glyph.marks)
      .map((mark) => drawBox(mark, '', Math.min(mark.width, mark.height) / 2)),
    arc ? drawArc(arc) : '',
  ];
}

function drawColumn(row: Row, column: Column, options: LayoutOptions): string {
  const { width, previousBols } = column;
  const isProportional = column.cells.length > 1;
  const cells = column.cells.map((units, layerIndex) => {
    if (!units) return '';
    const slot = { units, width, isProportional, previousBol: previousBols[layerIndex] ?? null };
    return drawGroup(0, row.cellsTop + layerIndex * row.layerHeight, drawCell(slot, options));
  });
  const boundary = column.marker
    ? [
        drawBox({ x: 0, y: 0, width: 0.8, height: row.height }),
        drawText(
          formatMarker(column.marker, options.script),
          column.width / 2,
          row.height - 3,
          10,
          'centered',
        ),
      ]
    : [
        drawBox(
          { x: 0, y: row.cellsTop, width: 0.4, height: row.cellsBottom - row.cellsTop },
          'hairline',
        ),
      ];
  return drawGroup(column.x, 0, [...boundary, ...cells]);
}

function drawPhraseBands(row: Row, marks: TihaiMarks): string[] {
  return marks.phraseRanges.flatMap((range, phraseIndex) => {
    const box = findRangeBox(row, marks.layerIndex, range);
    if (!box) return [];
    const className = `phrase-${phraseIndex}`;
    const startsInRow = range.startTick >= row.startIndex * TICKS_PER_MATRA;
    return [
      drawBox(box, `${className} tint`),
      drawBox({ ...box, height: 1.2 }, className),
      startsInRow
        ? drawText(`Phrase ${phraseIndex + 1}`, box.x + 3, row.cellsTop - 3, 7, `${className} bold`)
        : '',
    ];
  });
}

export function drawRow(row: Row, marks: TihaiMarks | null, options: LayoutOptions): string[] {
  const endsVibhag = row.taal.matraMarkers[getItemAt(row.columns, -1).matraNumber] !== null;
  return [
    ...(marks ? drawPhraseBands(row, marks) : []),
    ...row.columns.map((column) => drawColumn(row, column, options)),
    endsVibhag ? drawBox({ x: options.width, y: 0, width: 0.8, height: row.height }) : '',
  ];
}
