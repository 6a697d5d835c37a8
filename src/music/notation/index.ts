export {
  layOutCell,
  layOutGlyph,
  type CellSlot,
  type CellStyle,
  type PlacedGlyph,
} from './cellLayout';
export { findCellAtPoint, findMatraBox, findRangeBox, findRow } from './geometry';
export {
  formatGlyph,
  formatMarker,
  getBaselineOffset,
  measureText,
  SCRIPTS,
  type Box,
  type Script,
} from './glyphs';
export {
  layOutNotation,
  MIN_NOTATION_FONT_SIZE,
  type Column,
  type LayoutOptions,
  type NotationLayout,
  type PlacedRow,
  type Row,
} from './layout';
export { packEvenly } from './rowBreaks';
export { describeCell, describeUnit } from './speech';
