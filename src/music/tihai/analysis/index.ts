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
export { getAimMatra, getMukhdaMatra } from './aim';
export {
  analyzeComposition,
  checkRange,
  describeSum,
  describeVariation,
  findTihaiAt,
  readTihaiSpans,
} from './composition';
export {
  CHECKER_VERSION,
  type CompositionAnalysis,
  type PartAnalysis,
  type Tihai,
  type TihaiForm,
  type TihaiVariation,
  type Verdict,
  type VerdictTone,
} from './tihai';
