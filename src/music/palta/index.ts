export {
  findExactTaal,
  generatePalta,
  hasPaltaEdits,
  MAX_GROUPING,
  MIN_GROUPING,
  type Palta,
} from './generate';
export {
  createDefaultPlan,
  createResumePlan,
  findPlanProblem,
  getPracticeGuidance,
  listTempoSteps,
  MAX_LOOP_COUNT,
  MAX_STEP_BPM,
} from './practice';
export { CLASSIC_SEEDS, formatSeed, getDefaultGrouping, readSeed } from './seed';
