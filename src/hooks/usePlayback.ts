import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useId } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useOverlays } from '../contexts/OverlayContext';
import { useRuntime } from '../contexts/RuntimeContext';
import type { PlayRequest, Progress } from '../music/sound';
import type { PlaybackOutcome } from '../services/playback/scheduler';

/** The fractional matraIndex that is sounding, or null. Updating it does not render React. */
export type Playhead = SharedValue<number | null>;

/** The accompaniment defaults to the user's settings. */
type Request = Omit<PlayRequest, 'accompaniment'> & Partial<PlayRequest>;

const OUTCOME_MESSAGES: Partial<Record<PlaybackOutcome, string>> = {
  empty: 'There are no notes to play here',
  failed: 'Couldn’t play the sound, try again',
};

/**
 * One component's handle on the shared player. Its sound stops when it leaves the screen.
 * `onProgress` is called on every frame while it plays.
 */
export function usePlayback(onProgress?: (progress: Progress) => void) {
  const { player, settings, services } = useRuntime();
  const { showToast } = useOverlays();
  const ownerId = useId();
  const isPlaying = useStore(player.store, (state) => state.ownerId === ownerId);
  const playhead: Playhead = useSharedValue<number | null>(null);

  const stop = useCallback(() => {
    if (player.store.getState().ownerId === ownerId) player.stop();
  }, [player, ownerId]);

  useFocusEffect(useCallback(() => stop, [stop]));

  const reportProgress = useEffectEvent(() => {
    const progress = player.estimateProgress();
    playhead.set(progress?.position ?? null);
    if (progress) onProgress?.(progress);
  });

  useEffect(() => {
    if (!isPlaying) return;
    let frameId = requestAnimationFrame(function handleFrame() {
      frameId = requestAnimationFrame(handleFrame);
      reportProgress();
    });
    const stopObserving = services.observeMuted((isMuted) => {
      if (isMuted) showToast('Sound is off');
    });
    return () => {
      cancelAnimationFrame(frameId);
      stopObserving();
      playhead.set(null);
    };
  }, [isPlaying, playhead, services, showToast]);

  function reportOutcome(outcome: PlaybackOutcome): void {
    const message = OUTCOME_MESSAGES[outcome];
    if (message) showToast(message);
  }

  /** The sound follows `getRequest` and the settings. Returns false if there is nothing to play. */
  function playLive(getRequest: () => Request): boolean {
    function getSoundRequest() {
      const { accompaniment, tonic } = settings.store.getState();
      return { accompaniment, tonic, ...getRequest() };
    }
    const isAccepted = player.play(ownerId, getSoundRequest, reportOutcome);
    if (!isAccepted) reportOutcome('empty');
    return isAccepted;
  }

  const play = (request: Request) => playLive(() => request);

  return { isPlaying, playhead, play, playLive, stop };
}
