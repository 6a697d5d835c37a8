export {
  checkMainTihai,
  checkTihai,
  isDeliberateTihai,
  MAX_CHECKED_STROKE_COUNT,
  type TihaiCheck,
} from './check';
export { findInnerTihai } from './form';
export { getTihaiMarks } from './marks';
export {
  getTihaiEndTick,
  listPhraseRanges,
  type RepeatDifference,
  type TihaiReading,
  type TihaiShape,
} from './reading';
export {
  describeDifference,
  describeFormAndStart,
  describeLanding,
  describeRepeats,
  formatTihaiSum,
  formatVerdictHeadline,
  formatVerdictLabel,
} from './verdict';
