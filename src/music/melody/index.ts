export {
  countOutsideRaag,
  getMoveKey,
  isOutsideRaag,
  listDirectionHints,
  listNearestSwaras,
  listOutsideRaag,
  type DirectionHint,
  type OutsideRaagFinding,
} from './raagCheck';
export { getScaleDegree, listScales, stepSwara, type Scale } from './steps';
