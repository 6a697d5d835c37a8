import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useId } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useOverlays } from '../contexts/OverlayContext';
import { useRuntime } from '../contexts/RuntimeContext';
import { planPerformance, type PlayRequest } from '../music/sound';

/** The fractional matraIndex that is sounding, or null. Updating it does not render React. */
export type Playhead = SharedValue<number | null>;

/** The accompaniment defaults to the user's settings. */
type Request = Omit<PlayRequest, 'accompaniment'> & Partial<PlayRequest>;

/** One component's handle on the shared player. Its sound stops when it leaves the screen. */
export function usePlayback() {
  const { player, settings, services } = useRuntime();
  const { showToast } = useOverlays();
  const ownerId = useId();
  const isPlaying = useStore(player.store, (state) => state.ownerId === ownerId);
  const playhead: Playhead = useSharedValue<number | null>(null);

  const stop = useCallback(() => {
    if (player.store.getState().ownerId === ownerId) player.stop();
  }, [player, ownerId]);

  useFocusEffect(useCallback(() => stop, [stop]));

  useEffect(() => {
    if (!isPlaying) return;
    let frameId = requestAnimationFrame(function updatePlayhead() {
      playhead.set(player.getPosition());
      frameId = requestAnimationFrame(updatePlayhead);
    });
    const stopObserving = services.observeMuted((isMuted) => {
      if (isMuted) showToast('Sound is off');
    });
    return () => {
      cancelAnimationFrame(frameId);
      stopObserving();
      playhead.set(null);
    };
  }, [isPlaying, player, playhead, services, showToast]);

  async function play(request: Request): Promise<void> {
    const { accompaniment, tonic } = settings.store.getState();
    const performance = planPerformance({ accompaniment, ...request });
    if (!performance) return showToast('There are no notes to play here');
    const outcome = await player.play(ownerId, performance, tonic);
    if (outcome === 'failed') showToast('Couldn’t play the sound, try again');
  }

  return { isPlaying, playhead, play, stop };
}
