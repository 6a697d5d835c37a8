export { hasPaltaEdits } from './edited';
export {
  findExactTaal,
  generatePalta,
  MAX_GROUPING,
  MIN_GROUPING,
  movePaltaToRaag,
  type Palta,
} from './generate';
export { getUsedSeed } from './pattern';
export {
  createResumePlan,
  findLastNotePosition,
  findPlanProblem,
  getPracticeGuidance,
  getPracticePlan,
  listTempoSteps,
  MAX_LOOP_COUNT,
  MAX_STEP_BPM,
} from './practice';
export { CLASSIC_SEEDS, formatSeed, getDefaultGrouping, readSeed } from './seed';
