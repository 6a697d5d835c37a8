export { countContentMatras, layOutSection } from './avartans';
export { changeCellDivision, deleteCellUnit, resampleUnits } from './cell';
export { appendAvartan, TOO_LONG_REASON } from './grow';
export { addLayer, padLayers, removeLayer } from './layers';
export { addPartAfter, duplicateSection, setPartAim, swapParts } from './parts';
export { changeSpeed, insertMatras, shiftOctave, transformRange, type Speed } from './range';
export { removeReadings, saveReading } from './readings';
export { insertUnitAt, removeUnitAt } from './reflow';
export {
  changeSectionTaal,
  isolateAvartan,
  removeSection,
  setAvartanCount,
  spliceSections,
  swapSections,
  updateSectionHeading,
} from './sections';
export { getStartIndex, getStartMatra, moveStart } from './start';
export { clearTickRange, findBolViolation, restyleCells, writeCells, writeSpans } from './write';
