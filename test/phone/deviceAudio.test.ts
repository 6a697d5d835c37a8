import { SAMPLE_RATE } from '../../src/music/sound';
import { deviceAudio } from '../../src/services/device/audio';
import { playlists, setAudioModeAsync } from './standIns/expoAudio';
import { contentsByUri } from './standIns/expoFileSystem';

const ONE_SECOND = new Int16Array(SAMPLE_RATE);
let listener, stream, playlist;

beforeEach(async () => {
  jest.useFakeTimers();
  contentsByUri.clear();
  listener = { onInterrupted: jest.fn(), onError: jest.fn() };
  stream = await deviceAudio.openStream(listener);
  for (let index = 0; index < 4; index++) stream.enqueue(ONE_SECOND);
  playlist = playlists.at(-1);
});

test('playback ignores the ring switch', () => {
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

test('chunks are queued as WAV files on one playlist', () => {
  expect(playlist.sources.map(({ uri }) => contentsByUri.get(uri).length)).toEqual(
    Array(4).fill(44 + 2 * SAMPLE_RATE),
  );
  expect(playlist.play).toHaveBeenCalledTimes(1);
});

test('the position counts the items already played', () => {
  Object.assign(playlist, { currentIndex: 2, currentTime: 0.25 });
  expect(stream.getPositionSeconds()).toBe(2.25);
});

test.each([NaN, 0.01])(
  'a currentTime of %d during a track change does not move the position back',
  (currentTime) => {
    playlist.currentTime = 0.99;
    stream.getPositionSeconds();
    playlist.currentTime = currentTime;
    expect(stream.getPositionSeconds()).toBe(0.99);
  },
);

test('played files are deleted as the stream goes on', () => {
  playlist.currentIndex = 3;
  stream.enqueue(ONE_SECOND);
  expect(playlist.sources.map(({ uri }) => contentsByUri.has(uri))).toEqual([
    false,
    false,
    true,
    true,
    true,
  ]);
});

test('closing releases the player and deletes every file', () => {
  stream.close();
  expect([playlist.release.mock.calls.length, contentsByUri.size]).toEqual([1, 0]);
});

test.each([
  ['a pause after playing', [true, false], 1],
  ['a pause before playback starts', [false], 0],
  ['a momentary pause between items', [true, false, true], 0],
])('interruptions are counted for %s', (_, playingStates, expectedCount) => {
  for (const playing of playingStates) playlist.emitStatus({ playing });
  jest.advanceTimersByTime(1000);
  expect(listener.onInterrupted).toHaveBeenCalledTimes(expectedCount);
});

test('a player error is reported', () => {
  playlist.emitStatus({ error: { code: 2005 } });
  expect(listener.onError).toHaveBeenCalled();
});
