export type { DetectionContext } from './context';
export { detectTihais, type Detection } from './detect';
export { hasPause } from './rhythm';
export { findInnerTihai, type InnerTihai } from './inner';
export { isDha } from './landingStroke';
export {
  doReadingsOverlap,
  doRepeatsAgree,
  getClosingStroke,
  hasAddedLanding,
  hasUnequalGaps,
  isEvenlySpaced,
  listGapRanges,
  measureRange,
  measureSlips,
  measureTihai,
  type Segment,
  type Slip,
  type TihaiReading,
  type TihaiVariation,
} from './reading';
export { findRunOn } from './runOn';
export { mapRepeats, type RepeatIndex, type Triple } from './sequence';
