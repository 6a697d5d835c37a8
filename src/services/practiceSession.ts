import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { createStore } from 'zustand/vanilla';
import type { PracticePlan } from '../music/model';
import { listTempoSteps } from '../music/palta';
import { getItemAt } from '../utils/arrays';
import type { PracticeSession } from './library/sessions';

interface PracticeState {
  /** Index into `tempos`, and also the number of loops confirmed clean. */
  readonly stepIndex: number;
  /** Counts every attempt, including those repeated with Again. */
  readonly attemptNumber: number;
  readonly durationSec: number;
  readonly isFinished: boolean;
}

/** A guided session. It is logged after every step, so even a killed app leaves a record. */
export function createGuidedSession(
  ids: Pick<PracticeSession, 'id' | 'compositionId'>,
  plan: PracticePlan,
  saveSession: (session: PracticeSession) => void,
) {
  const tempos = listTempoSteps(plan);
  const startedAt = new Date().toISOString();
  const store = createStore<PracticeState>(() => ({
    stepIndex: 0,
    attemptNumber: 1,
    durationSec: 0,
    isFinished: false,
  }));

  function updateDuration(): void {
    if (!store.getState().isFinished) {
      store.setState({ durationSec: Math.max(0, differenceInSeconds(new Date(), startedAt)) });
    }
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
    });
  }

  function confirmCleanLoop(): void {
    const { stepIndex, attemptNumber } = store.getState();
    applyStep({
      stepIndex: stepIndex + 1,
      attemptNumber: attemptNumber + 1,
      isFinished: stepIndex + 2 >= tempos.length,
    });
  }

  return {
    store,
    tempos,
    updateDuration,
    confirmCleanLoop,
    repeatLoop: () => applyStep({ attemptNumber: store.getState().attemptNumber + 1 }),
    saveProgress: () => applyStep({}),
    finish: () => applyStep({ isFinished: true }),
  };
}
