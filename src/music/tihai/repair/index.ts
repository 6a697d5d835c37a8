export { getOverrideDraft, type ReadingDraft } from './override';
export { findLastStrokeMove, listRepairs } from './repairs';
export {
  getOccupiedRange,
  isSilentGap,
  stepTihai,
  type CheckedTihai,
  type Rewrite,
} from './rewrite';
