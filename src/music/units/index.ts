export {
  BUNDLED_BOLS,
  findCompoundStrokes,
  isClosedTa,
  isValidBol,
  MAX_BOL_LENGTH,
  PRIMARY_BOLS,
  SECONDARY_BOLS,
} from './bol';
export { formatBolInDevanagari, type BolContext } from './bolScript';
export { describeSwara, findSwaraAtPitch, getPitch, SWARA_INFO, TAAR_SA_PITCH } from './swara';
export { formatToken, parseBolCells, parseSwaraCells, parseSwaras, parseToken } from './tokens';
export {
  areUnitsEqual,
  createBol,
  createSwara,
  isSoundUnit,
  OCTAVES,
  REST,
  SUSTAIN,
  SWARAS,
  type Octave,
  type SoundUnit,
  type Swara,
  type SwaraUnit,
  type Unit,
} from './unit';
