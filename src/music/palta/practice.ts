import { getItemAt } from '../../utils/arrays';
import { findKhaliMatra, getTaal } from '../catalog';
import {
  buildTimeline,
  convertToGridTick,
  listStrokes,
  MAX_TEMPO_BPM,
  TICKS_PER_MATRA,
  type Composition,
  type PracticePlan,
} from '../model';

export const MAX_STEP_BPM = 20;
export const MAX_LOOP_COUNT = 16;

const DEFAULT_STEP_BPM = 10;
const DEFAULT_STEP_COUNT = 3;

function getDefaultTarget(startBpm: number, stepBpm: number): number {
  return Math.min(MAX_TEMPO_BPM, startBpm + DEFAULT_STEP_COUNT * stepBpm);
}

/** The plan that the user last set, or else a default from the palta's tempo. */
export function getPracticePlan({ practicePlan, tempoBpm }: Composition): PracticePlan {
  return (
    practicePlan ?? {
      startBpm: tempoBpm,
      stepBpm: DEFAULT_STEP_BPM,
      targetBpm: getDefaultTarget(tempoBpm, DEFAULT_STEP_BPM),
      loopCount: 1,
      hasMetronome: true,
    }
  );
}

/** Starts at the last tempo confirmed clean, to warm up. A target not yet reached is kept. */
export function createResumePlan(plan: PracticePlan, cleanBpm: number): PracticePlan {
  const isTargetAhead = plan.targetBpm > cleanBpm + plan.stepBpm;
  const targetBpm = isTargetAhead ? plan.targetBpm : getDefaultTarget(cleanBpm, plan.stepBpm);
  return { ...plan, startBpm: cleanBpm, targetBpm };
}

/** The fractional matraIndex of the palta's last note, or null if it has none. */
export function findLastNotePosition({ sections }: Composition): number | null {
  const timeline = buildTimeline(sections);
  const lastStroke = listStrokes(timeline, 0).at(-1);
  return lastStroke ? convertToGridTick(timeline, lastStroke.tick) / TICKS_PER_MATRA : null;
}

/** Every tempo of a session. The last step is clamped to the target: 60, 70, 80, 85. */
export function listTempoSteps({ startBpm, stepBpm, targetBpm }: PracticePlan): number[] {
  const stepCount = Math.ceil((targetBpm - startBpm) / stepBpm);
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    Math.min(targetBpm, startBpm + index * stepBpm),
  );
}

/** User-facing text if the plan cannot run. */
export function findPlanProblem({ startBpm, targetBpm }: PracticePlan): string | null {
  return targetBpm > startBpm
    ? null
    : `A session climbs to its target. Set the target above ${startBpm} BPM, or start slower.`;
}

const GROUPING_WORDS = ['', '', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight'];

/** One line of guidance for the current step of a session. */
export function getPracticeGuidance(
  { taalId, paltaSpec }: Composition,
  stepIndex: number,
  isLastStep: boolean,
): string {
  if (isLastStep && stepIndex > 0) return 'One more clean loop reaches your target.';
  const taal = getTaal(taalId);
  const notes = paltaSpec ? `${GROUPING_WORDS[paltaSpec.grouping]} notes` : 'notes';
  const khaliMatra = findKhaliMatra(taal);
  const anchor = khaliMatra === null ? 'arrive on sam' : `feel khali on ${khaliMatra}`;
  const lines = [
    `Keep the ${notes} even, and ${anchor}.`,
    'Lean on the first note of each group.',
    'Listen to the pitch of every note.',
    'If a note blurs, choose Again.',
  ];
  return getItemAt(lines, stepIndex % lines.length);
}
