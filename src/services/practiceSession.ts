import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Composition, PracticePlan } from '../music/model';
import { findLastNotePosition, listTempoSteps } from '../music/palta';
import type { Progress } from '../music/sound';
import { getItemAt } from '../utils/arrays';
import { getPatternKey } from './library/practiceProgress';
import type { PracticeSession, SessionIds } from './library/sessions';

/** The palta repeating at one tempo, from its count-in until the student taps. */
interface Attempt {
  /** The matras left in the count-in. Null until the sound starts. */
  readonly countInMatraCount: number | null;
  readonly loopIndex: number;
  /** A loop is complete once its last note has sounded. */
  readonly completedLoopCount: number;
}

interface PracticeState {
  /** Index into `tempos`, and also the number of loops confirmed clean. */
  readonly stepIndex: number;
  /** Counts every attempt, including those repeated with Again. */
  readonly attemptNumber: number;
  readonly attempt: Attempt;
  /** The loops completed in earlier attempts. */
  readonly earlierLoopCount: number;
  readonly durationSec: number;
  readonly isFinished: boolean;
}

const NEW_ATTEMPT: Attempt = { countInMatraCount: null, loopIndex: 0, completedLoopCount: 0 };

/** A guided session. It is logged after every step, so even a killed app leaves a record. */
export function createGuidedSession(
  ids: SessionIds,
  palta: Composition,
  plan: PracticePlan,
  saveSession: (session: PracticeSession) => void,
) {
  const tempos = listTempoSteps(plan);
  const lastNotePosition = findLastNotePosition(palta);
  const startedAt = new Date().toISOString();
  const store = createStore<PracticeState>(() => ({
    stepIndex: 0,
    attemptNumber: 1,
    attempt: NEW_ATTEMPT,
    earlierLoopCount: 0,
    durationSec: 0,
    isFinished: false,
  }));

  function updateDuration(): void {
    if (!store.getState().isFinished) {
      store.setState({ durationSec: Math.max(0, differenceInSeconds(new Date(), startedAt)) });
    }
  }

  function countCompletedLoops({ position, passIndex }: Progress): number {
    if (lastNotePosition === null) return 0;
    return passIndex + Number(position !== null && position >= lastNotePosition);
  }

  /** Called on every frame, so the store is set only when the attempt has changed. */
  function recordPlayback(progress: Progress): void {
    const attempt = {
      countInMatraCount: progress.countInMatraCount,
      loopIndex: progress.passIndex,
      completedLoopCount: countCompletedLoops(progress),
    };
    if (!shallow(attempt, store.getState().attempt)) store.setState({ attempt });
  }

  function applyStep(changes: Partial<PracticeState>): void {
    if (store.getState().isFinished) return;
    updateDuration();
    store.setState(changes);
    const { stepIndex, durationSec } = store.getState();
    const { startBpm, stepBpm } = plan;
    saveSession({
      ...ids,
      startBpm,
      stepBpm,
      endBpm: getItemAt(tempos, stepIndex),
      loops: stepIndex,
      startedAt,
      durationSec,
      patternKey: getPatternKey(palta),
    });
  }

  function startAttempt(changes: Partial<PracticeState>): void {
    const { attemptNumber, attempt, earlierLoopCount } = store.getState();
    applyStep({
      ...changes,
      attemptNumber: attemptNumber + 1,
      attempt: NEW_ATTEMPT,
      earlierLoopCount: earlierLoopCount + attempt.completedLoopCount,
    });
  }

  function confirmCleanLoop(): void {
    const state = store.getState();
    if (countRemainingLoops(state, plan) > 0) return;
    const stepIndex = state.stepIndex + 1;
    startAttempt({ stepIndex, isFinished: stepIndex === tempos.length - 1 });
  }

  return {
    store,
    tempos,
    updateDuration,
    recordPlayback,
    confirmCleanLoop,
    repeatLoop: () => startAttempt({}),
    saveProgress: () => applyStep({}),
    finish: () => applyStep({ isFinished: true }),
  };
}

/** The loops still to be played at this tempo before it can be confirmed clean. */
export function countRemainingLoops({ attempt }: PracticeState, plan: PracticePlan): number {
  return Math.max(0, plan.loopCount - attempt.completedLoopCount);
}

/** The 1-based number, in the whole session, of the loop that is playing or about to. */
export function getLoopNumber({ attempt, earlierLoopCount }: PracticeState): number {
  return earlierLoopCount + attempt.loopIndex + 1;
}
