export {
  BOL_VARIANTS,
  BOLS_BY_DEVANAGARI,
  BUNDLED_BOLS,
  findCompoundStrokes,
  getBolStroke,
  isValidBol,
  MAX_BOL_LENGTH,
  PRIMARY_BOLS,
  SECONDARY_BOLS,
} from './bol';
export { formatBolInDevanagari, formatBolInLatin } from './bolScript';
export {
  describeSwara,
  findSwaraAtPitch,
  getPitch,
  hasOtherForm,
  SWARA_INFO,
  TAAR_SA_PITCH,
  transposeSwara,
} from './swara';
export { formatToken, parseBolCells, parseSwaraCells, parseSwaras, parseToken } from './tokens';
export {
  areUnitsEqual,
  createBol,
  createSwara,
  isSoundUnit,
  MAX_KAN_LENGTH,
  OCTAVES,
  REST,
  setOrnaments,
  SUSTAIN,
  SWARAS,
  type Octave,
  type Ornaments,
  type SoundUnit,
  type Swara,
  type SwaraUnit,
  type Unit,
} from './unit';
