// Streams WAV files through a playlist, which both platforms play without gaps as items are added.
import { createAudioPlaylist, setAudioModeAsync, type AudioPlaylist } from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { encodeWav, SAMPLE_RATE } from '../../music/sound';
import type { AudioOutput, AudioStream, AudioStreamListener } from '../playback/audioOutput';
import { getCacheDirectory } from './cacheDirectory';

// A player can report itself paused for an instant between items.
const INTERRUPTION_CONFIRM_MS = 150;

interface Chunk {
  readonly file: File;
  readonly startSeconds: number;
}

/** expo-audio has no interruption event: it only pauses the player. Returns a cleanup function. */
function observePlaylist(playlist: AudioPlaylist, listener: AudioStreamListener): () => void {
  let hasStarted = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const subscription = playlist.addListener('playlistStatusUpdate', (status) => {
    // Android adds an `error` field that the status type does not declare.
    if ('error' in status) return listener.onError();
    hasStarted ||= status.playing;
    if (status.playing || status.isBuffering) {
      clearTimeout(timer);
      timer = undefined;
    } else if (hasStarted) {
      timer ??= setTimeout(listener.onInterrupted, INTERRUPTION_CONFIRM_MS);
    }
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

function createStream(listener: AudioStreamListener): AudioStream {
  const directory = getCacheDirectory('audio');
  const chunksByIndex = new Map<number, Chunk>();
  let playlist: AudioPlaylist | null = null;
  let stopObserving: (() => void) | null = null;
  let chunkCount = 0;
  let queuedSeconds = 0;
  let positionSeconds = 0;

  /** Played items stay in the playlist, because removing one makes iOS rebuild its queue. */
  function deleteFilesBefore(endIndex: number): void {
    for (const [index, { file }] of chunksByIndex) {
      if (index >= endIndex) break;
      if (file.exists) file.delete();
      chunksByIndex.delete(index);
    }
  }

  return {
    enqueue(samples) {
      const file = new File(directory, `${randomUUID()}.wav`);
      file.write(encodeWav(samples));
      chunksByIndex.set(chunkCount++, { file, startSeconds: queuedSeconds });
      queuedSeconds += samples.length / SAMPLE_RATE;
      if (playlist) {
        playlist.add({ uri: file.uri });
        deleteFilesBefore(playlist.currentIndex - 1);
      } else {
        playlist = createAudioPlaylist({ sources: [{ uri: file.uri }] });
        stopObserving = observePlaylist(playlist, listener);
        playlist.play();
      }
    },

    getPositionSeconds() {
      if (!playlist) return 0;
      const seconds =
        (chunksByIndex.get(playlist.currentIndex)?.startSeconds ?? NaN) + playlist.currentTime;
      // The comparison skips NaN from an unloaded item, and a track change between the two reads.
      if (seconds > positionSeconds) positionSeconds = seconds;
      return positionSeconds;
    },

    close() {
      stopObserving?.();
      playlist?.pause();
      // destroy() only unregisters the playlist; release() frees the native player.
      playlist?.destroy();
      playlist?.release();
      deleteFilesBefore(chunkCount);
    },
  };
}

export const deviceAudio: AudioOutput = {
  async openStream(listener) {
    await setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
      shouldPlayInBackground: false,
    });
    return createStream(listener);
  },
};
