import { planPerformance, SAMPLE_RATE } from '../../src/music/sound';
import { createPlayer } from '../../src/services/playback/player';
import { sumNumbers } from '../../src/utils/numbers';
import { createFakeAudio } from '../support/fakeServices';
import { SURMALIKA } from '../support/pieces';

const PERFORMANCE = planPerformance({
  composition: SURMALIKA,
  accompaniment: { theka: false, metronome: false, drone: false, countIn: false },
});

async function startPlayback(audio = createFakeAudio()) {
  const releaseWakeLock = jest.fn();
  const player = createPlayer({ audio, acquireWakeLock: () => releaseWakeLock });
  const outcome = player.play('editor', PERFORMANCE, 'C');
  await jest.advanceTimersByTimeAsync(1000);
  return { player, outcome, releaseWakeLock, stream: audio.streams[0] };
}

beforeEach(() => jest.useFakeTimers());

test('only a few seconds are rendered ahead of the audio clock', async () => {
  const { stream } = await startPlayback();
  expect(sumNumbers(stream.chunks.map((chunk) => chunk.length)) / SAMPLE_RATE).toBe(5);
});

test('the position follows the audio clock', async () => {
  const { player, stream } = await startPlayback();
  stream.positionSeconds = 1.25;
  expect(player.getPosition()).toBeCloseTo(10.5);
});

test('finishing closes the stream and releases the wake lock', async () => {
  const { outcome, stream, releaseWakeLock } = await startPlayback();
  stream.positionSeconds = 34;
  await jest.advanceTimersByTimeAsync(100);
  expect([await outcome, stream.isClosed, releaseWakeLock.mock.calls.length]).toEqual([
    'finished',
    true,
    1,
  ]);
});

test('a second playback stops the first', async () => {
  const { player, outcome, stream } = await startPlayback();
  void player.play('suggestion', PERFORMANCE, 'C');
  expect([await outcome, stream.isClosed]).toEqual(['stopped', true]);
});

test('a stream that opens after stop is closed without sound', async () => {
  const audio = createFakeAudio();
  const player = createPlayer({ audio, acquireWakeLock: () => () => {} });
  void player.play('editor', PERFORMANCE, 'C');
  player.stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(audio.streams).toMatchObject([{ isClosed: true, chunks: [] }]);
});

test('an interruption stops playback', async () => {
  const { outcome, stream } = await startPlayback();
  stream.listener.onInterrupted();
  expect(await outcome).toBe('stopped');
});

test('an output that cannot open is a failure', async () => {
  const { outcome } = await startPlayback({
    streams: [],
    openStream: () => Promise.reject(new Error('No audio session')),
  });
  expect(await outcome).toBe('failed');
});
