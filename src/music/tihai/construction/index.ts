export { buildTihai, findCheckedTihai } from './build';
export { measureMaterial } from './design';
export {
  changeOptions,
  changeWayGaps,
  changeWayStart,
  createEmptyWay,
  offerWays,
  restyleDraft,
  type BuilderDraft,
} from './draft';
export { buildDrillSheet, type DrillSheet } from './drill';
export { convertToPhrase, createBuilderDraft } from './initialDraft';
export { MOVEMENTS } from './movement';
export {
  canMoveRepeats,
  createBuildRequest,
  DESTINATIONS,
  type BuildOptions,
  type BuildRequest,
} from './request';
export { listPhraseFits, type PhraseFit } from './solver';
export type { Way } from './way';
export { areWaysEqual } from './ways';
