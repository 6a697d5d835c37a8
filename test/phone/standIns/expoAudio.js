// Follows expo-audio's AudioPlaylist.swift and AudioPlaylist.kt: `currentTime` is relative to the
// current item, and interruptions and errors arrive only as status updates.
const playlists = [];

function createAudioPlaylist({ sources }) {
  const listeners = new Set();
  const playlist = {
    sources: [...sources],
    currentIndex: 0,
    currentTime: 0,
    add: (source) => playlist.sources.push(source),
    play: jest.fn(),
    pause: jest.fn(),
    destroy: jest.fn(),
    release: jest.fn(),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitStatus: (status) =>
      listeners.forEach((listener) => listener({ playing: false, isBuffering: false, ...status })),
  };
  playlists.push(playlist);
  return playlist;
}

module.exports = { playlists, createAudioPlaylist, setAudioModeAsync: jest.fn() };
