import {
  engraveRow,
  formatMarker,
  listTints,
  traceArc,
  traceMark,
  type Column,
  type EngravedLayer,
  type PhraseMarks,
  type Row,
  type Tint,
} from '../../music/notation';
import { MIN_PRINT_FONT_SIZE } from './pdfStyles';
import { drawBox, drawPaths, drawText } from './svg';

const BAR_WIDTH = 0.9;
const MATRA_LINE_WIDTH = 0.6;
const TINT_RULE_HEIGHT = 1.8;
/** Separates the rules over neighbouring phrases, which look alike when printed in grey. */
const TINT_RULE_GAP = 2;
const MARKER_FONT_SIZES = { latin: 12.5, devanagari: 15 };
const MARKER_BASELINE_Y = 14;

function drawTint({ phraseIndex, ...box }: Tint): string {
  const rule = { ...box, width: box.width - TINT_RULE_GAP, height: TINT_RULE_HEIGHT };
  return drawBox(box, `phrase-${phraseIndex} tint`) + drawBox(rule, `phrase-${phraseIndex}`);
}

function drawBoundary(row: Row, { x, width, matra }: Column, columnIndex: number): string {
  const { cellsTop, cellsBottom, style } = row;
  if (matra.marker) {
    const fontSize = Math.max(MIN_PRINT_FONT_SIZE, MARKER_FONT_SIZES[style.script] * style.scale);
    const marker = {
      text: formatMarker(matra.marker, style.script),
      fontSize,
      className: 'marker',
    };
    return (
      drawBox({ x, y: cellsTop, width: BAR_WIDTH, height: row.height - cellsTop }) +
      drawText(marker, x + width / 2, cellsBottom + MARKER_BASELINE_Y * style.scale)
    );
  }
  if (columnIndex === 0) return '';
  // A line helps to count blank matras and to read across layers. Otherwise it only divides a tint.
  const isRuled = row.bands.length > 1 || row.columns.some((column) => !column.matra.cells[0]);
  const y = cellsTop + TINT_RULE_HEIGHT;
  const line = { x, y, width: MATRA_LINE_WIDTH, height: cellsBottom - y };
  return drawBox(line, isRuled ? 'hairline' : 'paper');
}

function drawLayer({ cells, groupArcs, meendArcs }: EngravedLayer): string[] {
  const glyphs = cells.flat().flatMap((unit) => unit.glyphs);
  return [
    ...glyphs.map(({ text, fontSize, centerX, baselineY }) =>
      drawText({ text, fontSize, className: 'note' }, centerX, baselineY),
    ),
    drawPaths(glyphs.flatMap((glyph) => glyph.marks).map(traceMark), 'marks'),
    drawPaths(groupArcs.map(traceArc), 'arc'),
    drawPaths(meendArcs.map(traceArc), 'meend'),
  ];
}

/** Draws `row` in its own coordinates, without matra numbers. */
export function drawRow(row: Row, allMarks: readonly PhraseMarks[]): string[] {
  const layers = engraveRow(row);
  return [
    ...allMarks.flatMap((marks) => listTints(layers, 0, marks)).map(drawTint),
    ...row.columns.map((column, columnIndex) => drawBoundary(row, column, columnIndex)),
    ...layers.flatMap(drawLayer),
  ];
}
