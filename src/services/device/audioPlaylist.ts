import { createAudioPlaylist, type AudioPlaylistStatus } from 'expo-audio';
import { Platform } from 'react-native';
import { convertSecondsToSamples } from '../../music/sound';
import { getItemAt } from '../../utils/arrays';
import type { AudioStreamListener } from '../playback/audioOutput';

// A player can report itself paused for an instant between items.
const INTERRUPTION_CONFIRM_MS = 150;

/** A WAV file that holds [startSample, endSample) of the stream. */
export interface Track {
  readonly uri: string;
  readonly startSample: number;
  readonly endSample: number;
}

interface PlaylistListener extends AudioStreamListener {
  /** Every track has played. */
  onFinished(): void;
}

/** One native playlist, which both platforms play without gaps as tracks are added. */
export function createTrackPlaylist(firstTrack: Track, listener: PlaylistListener) {
  const playlist = createAudioPlaylist({ sources: [{ uri: firstTrack.uri }] });
  const tracks = [firstTrack];
  let playedSamples = firstTrack.startSample;
  let isStarted = false;
  let hasSounded = false;
  let interruptionTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelInterruption(): void {
    clearTimeout(interruptionTimer);
    interruptionTimer = undefined;
  }

  /** After an underrun the playlist ignores a track that was added before this event arrived. */
  function handleFinish(playedTrackCount: number): void {
    cancelInterruption();
    hasSounded = false;
    if (playedTrackCount >= tracks.length) return listener.onFinished();
    playlist.skipTo(playedTrackCount);
    isStarted = false;
  }

  function handleStatus(status: AudioPlaylistStatus): void {
    // Android adds an `error` field that the status type does not declare.
    if ('error' in status) return listener.onError();
    if (status.didJustFinish) return handleFinish(status.trackCount);
    // expo-audio has no interruption event: it only pauses the player.
    hasSounded ||= status.playing;
    if (status.playing || status.isBuffering) cancelInterruption();
    else if (hasSounded) {
      interruptionTimer ??= setTimeout(listener.onInterrupted, INTERRUPTION_CONFIRM_MS);
    }
  }

  const subscription = playlist.addListener('playlistStatusUpdate', handleStatus);

  /** On iOS, removing a played item rebuilds the queue and restarts the current item. */
  function removeTracksBefore(currentIndex: number): void {
    // In the last track a finish may be imminent, and its `trackCount` must still index `tracks`.
    if (Platform.OS === 'ios' || currentIndex === tracks.length - 1) return;
    tracks.splice(0, currentIndex).forEach(() => playlist.remove(0));
  }

  return {
    startSample: firstTrack.startSample,
    countTracks: () => tracks.length,

    addTrack(track: Track): void {
      tracks.push(track);
      playlist.add({ uri: track.uri });
    },

    play(): void {
      if (!isStarted) playlist.play();
      isStarted = true;
    },

    discardFrom(startSample: number): void {
      while (getItemAt(tracks, -1).startSample >= startSample) {
        tracks.pop();
        playlist.remove(tracks.length);
      }
    },

    countPlayedSamples(): number {
      // One native read, so that the index and the time belong to the same track.
      const status = playlist.currentStatus;
      // iOS advances past items that fail to load, which must not count as progress.
      if (!status.playing) return playedSamples;
      const { startSample } = getItemAt(tracks, status.currentIndex);
      // The time of an item that has not loaded is NaN on iOS.
      playedSamples = startSample + convertSecondsToSamples(status.currentTime || 0);
      removeTracksBefore(status.currentIndex);
      return playedSamples;
    },

    close(): void {
      cancelInterruption();
      subscription.remove();
      playlist.pause();
      // destroy() only unregisters the playlist; release() frees the native player.
      playlist.destroy();
      playlist.release();
    },
  };
}

export type TrackPlaylist = ReturnType<typeof createTrackPlaylist>;
