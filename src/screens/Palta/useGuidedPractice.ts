import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAppInactive } from '../../hooks/useAppLifecycle';
import { usePlayback } from '../../hooks/usePlayback';
import { useSetting } from '../../hooks/useSetting';
import type { PracticePlan } from '../../music/model';
import type { LibraryRecord } from '../../services/library/records';
import { createGuidedSession } from '../../services/practiceSession';
import { getItemAt } from '../../utils/arrays';

/** Runs a guided session: plays each attempt, keeps the screen on and logs the result. */
export function useGuidedPractice({ id, composition }: LibraryRecord, plan: PracticePlan) {
  const { library, services } = useRuntime();
  const [session] = useState(() =>
    createGuidedSession({ id: services.createId(), compositionId: id }, plan, library.saveSession),
  );
  const state = useStore(session.store);
  const [accompaniment] = useSetting('accompaniment');
  const { play, stop, isPlaying, playhead } = usePlayback();
  const tempoBpm = getItemAt(session.tempos, state.stepIndex);

  function playLoops(isLooping: boolean): void {
    void play({
      composition: { ...composition, tempoBpm },
      isLooping,
      accompaniment: { ...accompaniment, metronome: plan.hasMetronome, countIn: true },
    });
  }

  const playAttempt = useEffectEvent(() => playLoops(true));
  useEffect(() => {
    if (state.isFinished) return;
    playAttempt();
    return stop;
  }, [state.attemptNumber, state.isFinished, stop]);

  useEffect(() => {
    if (state.isFinished) return;
    const releaseWakeLock = services.acquireWakeLock();
    const timer = setInterval(session.updateDuration, 1000);
    // Leaving the app ends the session, so time away is never logged as practice.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') session.finish();
    });
    return () => {
      releaseWakeLock();
      clearInterval(timer);
      subscription.remove();
      session.saveProgress();
    };
  }, [services, session, state.isFinished]);

  useAppInactive(session.saveProgress);

  function confirmCleanLoop(): void {
    services.playHaptic('success');
    session.confirmCleanLoop();
  }

  const { tempos, repeatLoop, finish } = session;
  return {
    ...state,
    tempos,
    tempoBpm,
    isPlaying,
    playhead,
    confirmCleanLoop,
    repeatLoop,
    finish,
    stop,
    playOnce: () => playLoops(false),
  };
}

export type GuidedPractice = ReturnType<typeof useGuidedPractice>;
