export {
  ALL_MATRAS,
  getFoldState,
  getNoteRange,
  listShownRanges,
  updateRetainedRanges,
  type FoldInput,
  type RetainedRanges,
} from './folding';
export { findCellAtPoint, findMatraBox, findRangeBox, findRow } from './geometry';
export {
  formatDigits,
  formatGlyph,
  formatMarker,
  getBaselineOffset,
  measureText,
  SCRIPTS,
  type Box,
  type Script,
} from './glyphs';
export { layOutInline, type InlineGroup } from './inlineLayout';
export {
  layOutNotation,
  MIN_NOTATION_FONT_SIZE,
  type LayoutFilter,
  type NotationLayout,
  type PlacedPart,
  type PlacedRow,
} from './layout';
export { roundCoordinate, traceArc, traceMark } from './paths';
export { layOutPrintedRows, type PrintStyle } from './printLayout';
export { packEvenly, packGreedily } from './rowBreaks';
export { engraveRow, type EngravedLayer } from './rowEngraving';
export { getContextsAfter, listMatras, type Column, type Matra, type Row } from './rowLayout';
export { describeCell, describeUnit } from './speech';
export { listTextRuns, type TextRun } from './textRuns';
export { listTints, selectMarksInInterval, type PhraseMarks, type Tint } from './tints';
export type { PlacedGlyph } from './unitLayout';
