export {
  checkMainTihai,
  checkTihai,
  isDeliberateTihai,
  MAX_CHECKED_STROKE_COUNT,
  type TihaiCheck,
} from './check';
export { findInnerTihai } from './form';
export { getTihaiMarks, type TihaiMarks } from './marks';
export {
  getTihaiEndTick,
  listPhraseRanges,
  measureTihai,
  type RepeatDifference,
  type TihaiReading,
  type TihaiShape,
} from './reading';
export {
  describeDifference,
  describeFormAndStart,
  describeLanding,
  describeMatra,
  describePosition,
  describeRepeats,
  formatPhraseAndGap,
  formatPosition,
  formatTihaiSum,
  formatVerdictHeadline,
  formatVerdictLabel,
} from './verdict';
