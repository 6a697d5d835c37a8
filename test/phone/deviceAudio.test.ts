// The player and the device's audio output together, against the stand-in for each platform.
import { Platform } from 'react-native';
import { VolumeManager } from 'react-native-volume-manager';
import { createSampleBank, planPerformance, renderSamples } from '../../src/music/sound';
import { deviceAudio } from '../../src/services/device/audio';
import { observeMuted } from '../../src/services/device/volume';
import { createPlayer } from '../../src/services/playback/player';
import { buildComposition } from '../support/compositions';
import { NO_ACCOMPANIMENT } from '../support/performances';
import { joinSamples, measureMaxDifference } from '../support/signal';
import {
  audioDevice,
  deliverHeldEvents,
  drainPlaylists,
  freezePlaylists,
  pausePlaylists,
  resetAudioDevice,
  ringPhone,
} from './standIns/expoAudio';
import { contentsByUri, File } from './standIns/expoFileSystem';

const REQUEST = {
  composition: buildComposition('S R G m P D', { taalId: 'dadra', tempoBpm: 60 }),
  accompaniment: NO_ACCOMPANIMENT,
  tonic: 'A',
  isLooping: true,
};

let player, onEnd, request;

async function startPlayback(changes = {}) {
  request = { ...REQUEST, ...changes };
  player.play('editor', () => request, onEnd);
  await jest.advanceTimersByTimeAsync(0);
}

/** Returns the samples of each track, in the order that they begin to sound. */
function recordTracks() {
  const tracks = [];
  audioDevice.onTrackStart = (uri) =>
    tracks.push(new Int16Array(contentsByUri.get(uri).buffer, 44));
  return tracks;
}

function measureDifferenceFromOneRender(tracks) {
  const heard = joinSamples(tracks);
  const expected = renderSamples(planPerformance(request), createSampleBank('A'), 0, heard.length);
  return measureMaxDifference(heard, expected);
}

const countQueuedTracks = () => [...audioDevice.playlists].flatMap(({ uris }) => uris).length;

beforeEach(() => {
  jest.useFakeTimers();
  contentsByUri.clear();
  resetAudioDevice();
  player = createPlayer({ audio: deviceAudio, acquireWakeLock: () => () => {} });
  onEnd = jest.fn();
});

afterEach(() => {
  player.stop();
  jest.restoreAllMocks();
});

test('playback mixes with other apps and ignores the ring switch', async () => {
  await startPlayback();
  expect(audioDevice.mode).toMatchObject({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: true,
  });
});

test('two seconds are queued before the first sound', async () => {
  await startPlayback();
  expect(countQueuedTracks()).toBe(2);
});

test('the tracks join into the whole piece, which then finishes', async () => {
  const tracks = recordTracks();
  await startPlayback({ isLooping: false });
  jest.advanceTimersByTime(7300);
  expect(onEnd.mock.calls).toEqual([['finished']]);
  expect(tracks).toHaveLength(8);
  expect(measureDifferenceFromOneRender(tracks)).toBeLessThanOrEqual(1);
});

test('the native clock is read ten times a second, however often the playhead is', async () => {
  await startPlayback();
  for (let frame = 0; frame < 100; frame++) {
    jest.advanceTimersByTime(10);
    player.estimateProgress();
  }
  expect(audioDevice.statusReadCount).toBe(10);
});

test('the playhead is interpolated between readings', async () => {
  await startPlayback();
  jest.advanceTimersByTime(2590);
  expect(player.estimateProgress().position).toBeCloseTo(2.55);
});

test.each([
  ['before the next track is added', 0],
  ['after more tracks are added', 100],
])('playback resumes in place after an underrun when its event arrives %s', async (_, delayMs) => {
  const tracks = recordTracks();
  await startPlayback();
  jest.advanceTimersByTime(150);
  drainPlaylists();
  jest.advanceTimersByTime(delayMs);
  deliverHeldEvents();
  jest.advanceTimersByTime(4500);
  expect(onEnd).not.toHaveBeenCalled();
  expect(tracks).toHaveLength(3 + 5);
  expect(measureDifferenceFromOneRender(tracks)).toBeLessThanOrEqual(1);
  expect(Math.floor(player.estimateProgress().position)).toBe(1);
});

test('a change replaces the queued tracks without restarting the one that sounds', async () => {
  const tracks = recordTracks();
  await startPlayback();
  jest.advanceTimersByTime(1500);
  request = { ...request, mutedLayers: [0] };
  jest.advanceTimersByTime(2000);
  expect(tracks.map((samples) => samples.slice(-100).some(Boolean))).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test('a ringing phone stops playback on iOS, and plays over it on Android', async () => {
  await startPlayback();
  jest.advanceTimersByTime(500);
  ringPhone();
  jest.advanceTimersByTime(500);
  expect(onEnd.mock.calls).toEqual(Platform.select({ ios: [['stopped']], android: [] }));
});

test('an answered call stops playback without an error', async () => {
  await startPlayback();
  jest.advanceTimersByTime(500);
  pausePlaylists();
  jest.advanceTimersByTime(5000);
  expect(onEnd.mock.calls).toEqual([['stopped']]);
});

test('tracks that cannot be decoded are a failure', async () => {
  await startPlayback();
  jest.advanceTimersByTime(500);
  audioDevice.isDecoderFailing = true;
  jest.advanceTimersByTime(4000);
  expect(onEnd.mock.calls).toEqual([['failed']]);
});

test('a stall with no status event is a failure', async () => {
  await startPlayback();
  jest.advanceTimersByTime(500);
  freezePlaylists();
  jest.advanceTimersByTime(3500);
  expect(onEnd.mock.calls).toEqual([['failed']]);
});

test('a full disk is a failure that leaves no file behind', async () => {
  await startPlayback();
  jest.spyOn(File.prototype, 'write').mockImplementation(function (content) {
    contentsByUri.set(this.uri, content.slice(0, 10));
    throw new Error('No space left on device');
  });
  jest.advanceTimersByTime(100);
  expect([onEnd.mock.calls, contentsByUri.size]).toEqual([[['failed']], 0]);
});

test('stopping releases the playlist and deletes every file', async () => {
  await startPlayback();
  jest.advanceTimersByTime(2500);
  player.stop();
  expect([audioDevice.playlists.size, contentsByUri.size]).toEqual([0, 0]);
});

test('an hour of a loop keeps the playlists and the cache bounded', async () => {
  const peak = { trackCount: 0, fileCount: 0 };
  let startedTrackCount = 0;
  audioDevice.onTrackStart = () => {
    startedTrackCount++;
    peak.trackCount = Math.max(peak.trackCount, countQueuedTracks());
    peak.fileCount = Math.max(peak.fileCount, contentsByUri.size);
  };
  await startPlayback({ mutedLayers: [0] });
  jest.advanceTimersByTime(3_600_000);
  expect(startedTrackCount).toBe(3600);
  expect(peak.trackCount).toBeLessThanOrEqual(Platform.select({ ios: 606, android: 6 }));
  expect(peak.fileCount).toBeLessThanOrEqual(6);
});

test.each([
  [{ volume: 0 }, [[false], [true]]],
  [{ volume: 0, type: 'music' }, [[false], [true]]],
  [{ volume: 0, type: 'ring' }, [[false]]],
])('the volume event %j reports muting as %j', async (event, expectedCalls) => {
  const addVolumeListener = jest.spyOn(VolumeManager, 'addVolumeListener');
  VolumeManager.getVolume.mockResolvedValue({ volume: 0.5 });
  const listener = jest.fn();
  observeMuted(listener);
  await jest.advanceTimersByTimeAsync(0);
  addVolumeListener.mock.lastCall[0](event);
  expect(listener.mock.calls).toEqual(expectedCalls);
});
