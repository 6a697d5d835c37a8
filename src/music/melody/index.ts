export {
  countOutsideRaag,
  getMoveKey,
  isOutsideRaag,
  listDirectionHints,
  listMoveKeys,
  listNearestSwaras,
  listOutsideRaag,
  type DirectionHint,
  type OutsideRaagFinding,
} from './raagCheck';
export { getScaleDegree, listScales, stepSwara } from './steps';
