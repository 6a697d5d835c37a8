export { getRaag, isRaagId, RAAGS, type Raag } from './raag';
export { buildSearchKey, buildTextSearchKey, createSearchMatcher, foldSpelling } from './search';
export {
  findKhaliMatra,
  getAccent,
  getTaal,
  isTaalId,
  TAALS,
  type Accent,
  type Taal,
} from './taal';
