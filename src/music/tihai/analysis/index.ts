export { measureTihai, type TihaiVariation } from '../detection';
export { getAimMatra, getMukhdaMatra } from './aim';
export { analyzeComposition, checkRange, findTihaiAt, getVerdictAt } from './composition';
export { listFindings, type Finding } from './findings';
export { getLandingTick, judgeReading, measureLanding } from './judge';
export { lineUpRepeats, type LineupCell } from './lineup';
export { locateClockTick } from './partClock';
export { describeSlip, getExpectedUnit, nameUnits } from './slipText';
export { readTihaiSpans, type TihaiSpans } from './spans';
export { getRaagVerdict } from './summary';
export {
  CHECKER_VERSION,
  type CompositionAnalysis,
  type Tihai,
  type TihaiForm,
  type TihaiMarks,
  type Verdict,
} from './tihai';
export {
  describeAim,
  describeMatra,
  describePosition,
  describeSum,
  describeTihai,
  describeVariation,
  formatHeadline,
  formatPhraseAndGap,
  formatPosition,
} from './verdictText';
