export {
  getMoveKey,
  isOutsideRaag,
  listDirectionHints,
  listMoveKeys,
  listNearestSwaras,
  listOutsideRaag,
  type DirectionHint,
  type RaagFinding,
} from './raagCheck';
export { getScaleDegree, stepSwara } from './steps';
