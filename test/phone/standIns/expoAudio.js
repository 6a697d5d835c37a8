// A playlist that plays on Jest's timers. It follows expo-audio's AudioPlaylist.swift on iOS, and
// AudioPlaylist.kt with BaseAudioPlayer.kt on Android.
const { Platform } = require('react-native');
const { File } = require('./expoFileSystem');

const WAV_HEADER_BYTES = 44;
const WAV_BYTES_PER_MS = 44.1;
const START_LATENCY_MS = 40;
const isIos = Platform.OS === 'ios';

/** The state that tests read and set. */
const audioDevice = {};

function resetAudioDevice() {
  Object.assign(audioDevice, {
    /** Those not yet released. */
    playlists: new Set(),
    mode: null,
    statusReadCount: 0,
    /** While it is an array, events wait in it, as they do behind a busy JS thread. */
    heldEvents: null,
    isDecoderFailing: false,
    onTrackStart: () => {},
  });
}
resetAudioDevice();

class Playlist {
  listeners = new Set();
  index = 0;
  /** One of paused, buffering, playing, ended, failed and frozen. */
  state = 'paused';
  elapsedMs = 0;
  resumedAtMs = 0;

  constructor(sources) {
    this.uris = sources.map(({ uri }) => uri);
    audioDevice.playlists.add(this);
  }

  get currentStatus() {
    this.assertUsable();
    audioDevice.statusReadCount++;
    return this.buildStatus();
  }

  addListener(_eventName, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  /** Does not resume a playlist that has ended, and neither does `add`. */
  play() {
    this.assertUsable();
    if (this.state !== 'paused') return;
    this.enterState('buffering');
    this.timer = setTimeout(() => this.startTrack(), START_LATENCY_MS);
  }

  pause() {
    this.assertUsable();
    if (this.state === 'playing' || this.state === 'buffering') this.enterState('paused');
  }

  add({ uri }) {
    this.assertUsable();
    this.uris.push(uri);
    if (isIos && this.state === 'failed') this.index = this.uris.length - 1;
    this.emitStatus();
  }

  skipTo(index) {
    // ExoPlayer keeps playWhenReady through the end of its playlist.
    const resumes = this.state === 'playing' || (!isIos && this.state === 'ended');
    clearTimeout(this.timer);
    Object.assign(this, { index, elapsedMs: 0, state: 'paused' });
    if (resumes) this.play();
  }

  remove(index) {
    this.assertUsable();
    const restartsTrack = index === this.index || (isIos && index < this.index);
    this.uris.splice(index, 1);
    if (index < this.index) this.index--;
    if (restartsTrack) this.skipTo(Math.min(this.index, this.uris.length - 1));
    this.emitStatus();
  }

  destroy() {}

  release() {
    clearTimeout(this.timer);
    audioDevice.playlists.delete(this);
  }

  assertUsable() {
    if (!audioDevice.playlists.has(this)) throw new Error('The playlist was already released');
  }

  getElapsedMs() {
    return this.elapsedMs + (this.state === 'playing' ? performance.now() - this.resumedAtMs : 0);
  }

  buildStatus() {
    const hasNoItem = isIos && (this.state === 'ended' || this.state === 'failed');
    return {
      currentIndex: this.index,
      trackCount: this.uris.length,
      currentTime: hasNoItem ? 0 : this.getElapsedMs() / 1000,
      playing: this.state === 'playing' || this.state === 'frozen',
      isBuffering: this.state === 'buffering' || hasNoItem,
      didJustFinish: false,
    };
  }

  emitStatus(fields) {
    const status = { ...this.buildStatus(), ...fields };
    const deliverEvent = () => this.listeners.forEach((listener) => listener(status));
    if (audioDevice.heldEvents) audioDevice.heldEvents.push(deliverEvent);
    else setTimeout(deliverEvent, 0);
  }

  enterState(state, fields) {
    clearTimeout(this.timer);
    Object.assign(this, { elapsedMs: this.getElapsedMs(), resumedAtMs: performance.now(), state });
    this.emitStatus(fields);
  }

  startTrack() {
    const file = new File(this.uris[this.index]);
    if (audioDevice.isDecoderFailing || !file.exists) return this.failTrack();
    audioDevice.onTrackStart(file.uri);
    this.enterState('playing');
    const durationMs = (file.size - WAV_HEADER_BYTES) / WAV_BYTES_PER_MS;
    this.timer = setTimeout(() => this.endTrack(), Math.round(durationMs - this.elapsedMs));
  }

  /** AVQueuePlayer drops each failed item, and expo-audio emits no error for it. */
  failTrack() {
    if (isIos) this.index = this.uris.length - 1;
    this.enterState('failed', isIos ? {} : { error: { message: 'Source error', code: 2005 } });
  }

  endTrack() {
    if (this.index === this.uris.length - 1) {
      return this.enterState('ended', { didJustFinish: true });
    }
    Object.assign(this, { index: this.index + 1, elapsedMs: 0, resumedAtMs: performance.now() });
    this.startTrack();
  }
}

/** With mixWithOthers, Android takes no audio focus, so it loses none to a ringing phone. */
function ringPhone() {
  if (isIos || audioDevice.mode.interruptionMode !== 'mixWithOthers') pausePlaylists();
}

/** Both modules do this when another screen, such as a call's, sends the app to the background. */
function pausePlaylists() {
  audioDevice.playlists.forEach((playlist) => playlist.pause());
}

/** The clock stops and no event follows, as after a media services reset on iOS. */
function freezePlaylists() {
  audioDevice.playlists.forEach((playlist) => playlist.enterState('frozen'));
}

/** Plays all that is queued while JavaScript is blocked. Events wait for `deliverHeldEvents`. */
function drainPlaylists() {
  audioDevice.heldEvents = [];
  for (const playlist of audioDevice.playlists) {
    while (playlist.state === 'playing') playlist.endTrack();
  }
}

function deliverHeldEvents() {
  const events = audioDevice.heldEvents;
  audioDevice.heldEvents = null;
  events.forEach((deliverEvent) => deliverEvent());
}

module.exports = {
  createAudioPlaylist: ({ sources }) => new Playlist(sources),
  setAudioModeAsync: async (mode) => void (audioDevice.mode = mode),
  audioDevice,
  resetAudioDevice,
  ringPhone,
  pausePlaylists,
  freezePlaylists,
  drainPlaylists,
  deliverHeldEvents,
};
