export { buildBolDictionary, readBolWord } from './bolWord';
export { addCustomBol } from './customBols';
export { detectNotationKind } from './detect';
export { isTextExport } from './exportHeader';
export { insertNotation } from './insert';
export { normalizeText } from './lines';
export { readNotation, type TextNotation } from './read';
export { readSwaraWord } from './swaraWord';
export {
  formatCellText,
  getNotationKind,
  NOTATION_KINDS,
  writeNotation,
  type NotationKind,
} from './write';
