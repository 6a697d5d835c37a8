export { buildBolDictionary, readBolWord } from './bolWord';
export { addCustomBol } from './customBols';
export { detectNotationKind } from './detect';
export { insertNotation, type Insertion } from './insert';
export { normalizeText } from './lines';
export { readNotation } from './read';
export { readSwaraWord } from './swaraWord';
export {
  formatCellText,
  getNotationKind,
  NOTATION_KINDS,
  writeNotation,
  type NotationKind,
} from './write';
