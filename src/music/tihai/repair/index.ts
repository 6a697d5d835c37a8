export { isSilentGap } from './draft';
export { locateShiftedStart } from './landingRepairs';
export { insertsSilentAvartan } from './neighbours';
export { listNudges, nudgeTihai, type NudgeField } from './nudge';
export type { Repair } from './proposal';
export { listRepairs } from './repairs';
export {
  getReadingDraft,
  holdLandingRule,
  saveUserReading,
  type ReadingDraft,
} from './savedReading';
