import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAppBackground, useAppInactive } from '../../hooks/useAppLifecycle';
import { usePlayback } from '../../hooks/usePlayback';
import { useSetting } from '../../hooks/useSetting';
import type { PracticePlan } from '../../music/model';
import type { LibraryRecord } from '../../services/library/records';
import {
  countRemainingLoops,
  createGuidedSession,
  getLoopNumber,
} from '../../services/practiceSession';
import { getItemAt } from '../../utils/arrays';

/** Runs a guided session: loops the palta until each tap, keeps the screen on and logs the result. */
export function useGuidedPractice({ id, composition }: LibraryRecord, plan: PracticePlan) {
  const { library, services } = useRuntime();
  const [session] = useState(() =>
    createGuidedSession(
      { id: services.createId(), compositionId: id },
      composition,
      plan,
      library.saveSession,
    ),
  );
  const state = useStore(session.store);
  const [accompaniment] = useSetting('accompaniment');
  const { play, stop, isPlaying, playhead } = usePlayback(session.recordPlayback);
  const tempoBpm = getItemAt(session.tempos, state.stepIndex);

  function playPalta({ isLooping }: { readonly isLooping: boolean }): void {
    play({
      composition: { ...composition, tempoBpm },
      isLooping,
      accompaniment: { ...accompaniment, metronome: plan.hasMetronome, countIn: true },
    });
  }

  const playAttempt = useEffectEvent(() => playPalta({ isLooping: true }));
  useEffect(() => {
    if (state.isFinished) return;
    playAttempt();
    return stop;
  }, [state.attemptNumber, state.isFinished, stop]);

  useEffect(() => {
    if (state.isFinished) return;
    const releaseWakeLock = services.acquireWakeLock();
    const timer = setInterval(session.updateDuration, 1000);
    return () => {
      releaseWakeLock();
      clearInterval(timer);
      session.saveProgress();
    };
  }, [services, session, state.isFinished]);

  useAppInactive(session.saveProgress);
  // Leaving the app ends the session, so time away is never logged as practice.
  useAppBackground(session.finish);

  function confirmCleanLoop(): void {
    services.playHaptic('success');
    session.confirmCleanLoop();
  }

  const { tempos, repeatLoop, finish } = session;
  return {
    ...state,
    tempos,
    tempoBpm,
    loopNumber: getLoopNumber(state),
    remainingLoopCount: countRemainingLoops(state, plan),
    isPlaying,
    playhead,
    confirmCleanLoop,
    repeatLoop,
    finish,
    stop,
    playOnce: () => playPalta({ isLooping: false }),
  };
}

export type GuidedPractice = ReturnType<typeof useGuidedPractice>;
