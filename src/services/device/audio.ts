// Streams chunks as WAV files through expo-audio playlists.
import { setAudioModeAsync } from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { encodeWav } from '../../music/sound';
import type { AudioOutput, AudioStream, AudioStreamListener } from '../playback/audioOutput';
import { createTrackPlaylist, type Track, type TrackPlaylist } from './audioPlaylist';
import { getCacheDirectory } from './cacheDirectory';

// iOS keeps its played tracks, so after about ten minutes a second playlist takes over.
const MAX_TRACK_COUNT = 600;

function createStream(listener: AudioStreamListener): AudioStream {
  const directory = getCacheDirectory('audio');
  const storedTracks = new Set<Track>();
  /** The first is playing, and a second is loaded behind it. There is none during an underrun. */
  let playlists: TrackPlaylist[] = [];
  let queuedSamples = 0;

  function deleteFiles(isUnused: (track: Track) => boolean): void {
    for (const track of [...storedTracks].filter(isUnused)) {
      const file = new File(track.uri);
      if (file.exists) file.delete();
      storedTracks.delete(track);
    }
  }

  function closePlaylistsFrom(startSample: number): void {
    const closed = playlists.filter((playlist) => playlist.startSample >= startSample);
    playlists = playlists.filter((playlist) => !closed.includes(playlist));
    closed.forEach((playlist) => playlist.close());
  }

  function startNextPlaylist(): void {
    const finished = playlists.shift();
    try {
      playlists[0]?.play();
    } catch {
      listener.onError();
    }
    finished?.close();
  }

  return {
    enqueue(samples) {
      const file = new File(directory, `${randomUUID()}.wav`);
      const startSample = queuedSamples;
      queuedSamples += samples.length;
      const track = { uri: file.uri, startSample, endSample: queuedSamples };
      // Recorded first, so that a file left incomplete by a full disk is deleted too.
      storedTracks.add(track);
      file.write(encodeWav(samples));

      const last = playlists.at(-1);
      if (last && last.countTracks() < MAX_TRACK_COUNT) return last.addTrack(track);
      playlists.push(createTrackPlaylist(track, { ...listener, onFinished: startNextPlaylist }));
    },

    play: () => playlists[0]?.play(),

    discardFrom(startSample) {
      closePlaylistsFrom(startSample);
      playlists.at(-1)?.discardFrom(startSample);
      deleteFiles((track) => track.startSample >= startSample);
      queuedSamples = startSample;
    },

    countPlayedSamples() {
      const playedSamples = playlists[0]?.countPlayedSamples() ?? queuedSamples;
      deleteFiles((track) => track.endSample < playedSamples);
      return playedSamples;
    },

    close() {
      closePlaylistsFrom(0);
      deleteFiles(() => true);
    },
  };
}

export const deviceAudio: AudioOutput = {
  async openStream(listener) {
    await setAudioModeAsync({
      playsInSilentMode: true,
      // A student practises along with a tanpura app.
      interruptionMode: 'mixWithOthers',
      shouldPlayInBackground: false,
    });
    return createStream(listener);
  },
};
