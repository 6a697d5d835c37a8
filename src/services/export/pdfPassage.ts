// The rows of a passage as blocks.
import { addTicks, getMatraIndex } from '../../music/model';
import {
  formatDigits,
  layOutPrintedRows,
  selectMarksInInterval,
  type Matra,
  type PhraseMarks,
  type PrintStyle,
  type Row,
  type Script,
} from '../../music/notation';
import { getItemAt } from '../../utils/arrays';
import { listInnerPhraseRanges } from './chakradar';
import type { Passage, PrintedTihai } from './passages';
import { createSpacer, stackBlocks, type Block } from './pdfBlocks';
import { drawRow } from './pdfRow';
import { CONTENT_WIDTH, MIN_PRINT_FONT_SIZE, type PrintSize } from './pdfStyles';
import { WORDINGS } from './pdfWording';
import { drawGroup, drawText } from './svg';

export const REPEAT_SIGN = '×3';
const REPEAT_SIGN_WIDTH = 26;
const REPEAT_SIGN_FONT_SIZE = 14;
const MIN_COLUMN_WIDTH = 20;
const LABEL_HEIGHT = 11;

function createRowBlock(row: Row, allMarks: readonly PhraseMarks[]): Block {
  const interval = {
    startIndex: getItemAt(row.columns, 0).matra.offset,
    endIndex: getItemAt(row.columns, -1).matra.offset + 1,
  };
  const notation = {
    height: row.height - row.cellsTop,
    draw: () =>
      drawGroup(0, -row.cellsTop, drawRow(row, selectMarksInInterval(allMarks, interval))),
  };
  return stackBlocks([notation, createPortionLabelBlock(row)]);
}

/** Has no height, and goes before the row beside which it is drawn. */
function createRepeatSignBlock({ width, cellsTop, cellsBottom, style }: Row): Block {
  const text = formatDigits(REPEAT_SIGN, style.script);
  const sign = { text, fontSize: REPEAT_SIGN_FONT_SIZE, className: 'bold right' };
  const baselineY = (cellsBottom - cellsTop) / 2 + REPEAT_SIGN_FONT_SIZE / 4;
  return { height: 0, draw: () => drawText(sign, width + REPEAT_SIGN_WIDTH, baselineY) };
}

/** A line of labels under the columns of `row`. It has no height if every label is empty. */
function createLabelBlock(row: Row, className: string, getLabel: (matra: Matra) => string): Block {
  const labels = row.columns.flatMap(({ x, width, matra }) => {
    const text = formatDigits(getLabel(matra), row.style.script);
    const label = { text, fontSize: MIN_PRINT_FONT_SIZE, className };
    return text ? drawText(label, x + width / 2, MIN_PRINT_FONT_SIZE) : [];
  });
  return { height: labels.length > 0 ? LABEL_HEIGHT : 0, draw: () => labels.join('') };
}

function createPortionLabelBlock(row: Row): Block {
  const { describeDuration } = WORDINGS[row.style.script];
  return createLabelBlock(row, 'quiet centered', ({ portion }) =>
    portion ? describeDuration(portion.lengthTicks) : '',
  );
}

/** Writes "sam 2" under the matra of a palla that has the stroke on sam the second time. */
function createSamLabelBlock(row: Row, { samStrokes, range }: PrintedTihai): Block {
  return createLabelBlock(row, 'sam-label', ({ offset }) => {
    const pallaNumbers = samStrokes
      .filter(({ offsetTicks }) => getMatraIndex(addTicks(range.startTick, offsetTicks)) === offset)
      .map(({ pallaNumber }) => pallaNumber)
      .join(',');
    return pallaNumbers && `${WORDINGS[row.style.script].sam} ${pallaNumbers}`;
  });
}

/** Tints the inner tihai, since the palla as a whole is one phrase. */
function createPallaBlocks(
  matras: readonly Matra[],
  tihai: PrintedTihai,
  style: PrintStyle,
): Block[] {
  const marks = { layerIndex: tihai.layerIndex, phraseRanges: listInnerPhraseRanges(tihai) };
  const rows = layOutPrintedRows(matras, { ...style, width: style.width - REPEAT_SIGN_WIDTH });
  return rows.map((row) =>
    stackBlocks([
      ...(row === rows.at(-1) ? [createRepeatSignBlock(row)] : []),
      createRowBlock(row, [marks]),
      createSamLabelBlock(row, tihai),
    ]),
  );
}

/** One block for each row. */
export function createPassageBlocks(
  { matras, repeatedTihai }: Passage,
  allMarks: readonly PhraseMarks[],
  script: Script,
  { notation, rowGap }: PrintSize,
): Block[] {
  const style = {
    ...notation,
    script,
    width: CONTENT_WIDTH,
    minFontSize: MIN_PRINT_FONT_SIZE,
    minColumnWidth: MIN_COLUMN_WIDTH,
  };
  const blocks = repeatedTihai
    ? createPallaBlocks(matras, repeatedTihai, style)
    : layOutPrintedRows(matras, style).map((row) => createRowBlock(row, allMarks));
  return blocks.map((block) => stackBlocks([block, createSpacer(rowGap)]));
}
