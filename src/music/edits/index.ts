export { countContentMatras, layOutSection } from './avartans';
export { changeCellDivision, deleteCellUnit } from './cell';
export { appendAvartan, TOO_LONG_REASON } from './grow';
export { addLayer, padLayers, removeLayer } from './layers';
export { countOverwrittenCells } from './overwrites';
export {
  changeSpeed,
  clearMatras,
  deleteMatras,
  insertMatras,
  shiftOctave,
  spliceCells,
  type Speed,
} from './range';
export {
  appendSection,
  changeSectionTaal,
  duplicateSection,
  isolateAvartan,
  listWrittenOffsets,
  removeSection,
  renameSection,
  setAvartanCount,
  spliceSections,
  swapSections,
} from './sections';
export { getStartIndex, getStartMatra, moveStart } from './start';
export { clearTickRange, findBolViolation, replaceUnit, writeCells, writeSpans } from './write';
