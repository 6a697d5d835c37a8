export { isTextExport } from './classify/exportLines';
export { normalizeText } from './clean/cleanLines';
export { AS_WRITTEN, type Question } from './conventions/questions';
export { locateFailure, type TextRange } from './failure';
export type { Insertion } from './place/insert';
export { readText, type TextInput, type TextReading } from './readText';
export { buildBolDictionary } from './words/bolDictionary';
export { readBolWord } from './words/bolWord';
export {
  formatCellText,
  getNotationKind,
  NOTATION_KINDS,
  type NotationKind,
} from './words/cellText';
export { addCustomBol } from './words/customBols';
export { readSwaraWord } from './words/swaraWord';
export { writeNotation } from './write/writeNotation';
