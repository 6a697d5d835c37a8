import { SAMPLE_RATE } from '../../src/music/sound';
import { createPlayer } from '../../src/services/playback/player';
import { buildComposition, buildParts } from '../support/compositions';
import { NO_ACCOMPANIMENT } from '../support/performances';
import {
  findPeak,
  joinSamples,
  measureMaxDifference,
  sliceSeconds,
  transcribeSamples,
} from '../support/signal';

const SETUP = { taalId: 'dadra', tempoBpm: 60 };
const SCALE = buildComposition('S R G m P D', SETUP);
const PART_TEXTS = { Gat: 'S R G m P D', 'Taan 1': '~ ~ ~ ~ n n', 'Taan 2': 'r g M d r g' };

/** Keeps all that is queued. Its clock follows Jest's timers from the moment it is created. */
function createRecordingStream() {
  const startMs = performance.now();
  const stream = {
    samples: new Int16Array(),
    isClosed: false,
    enqueue: (chunk) => (stream.samples = joinSamples([stream.samples, chunk])),
    play() {},
    discardFrom: (startSample) => (stream.samples = stream.samples.slice(0, startSample)),
    countPlayedSamples: () => ((performance.now() - startMs) * SAMPLE_RATE) / 1000,
    close: () => (stream.isClosed = true),
  };
  return stream;
}

let player, stream, request, onEnd, releaseWakeLock;

async function startPlayback(changes = {}) {
  request = { composition: SCALE, accompaniment: NO_ACCOMPANIMENT, tonic: 'A', ...changes };
  player.play('editor', () => request, onEnd);
  await jest.advanceTimersByTimeAsync(0);
}

const advanceTo = (seconds) => jest.advanceTimersByTime(1000 * seconds - performance.now());

function changeRequestAt(seconds, changes) {
  advanceTo(seconds);
  request = { ...request, ...changes };
}

function transcribeUntil(seconds, matraSeconds = 1) {
  advanceTo(seconds);
  return transcribeSamples(sliceSeconds(stream.samples, 0, seconds), matraSeconds);
}

beforeEach(() => {
  jest.useFakeTimers();
  stream = createRecordingStream();
  onEnd = jest.fn();
  releaseWakeLock = jest.fn();
  const audio = { openStream: async () => stream };
  player = createPlayer({ audio, acquireWakeLock: () => releaseWakeLock });
});

test('only a few seconds are rendered ahead of the audio clock', async () => {
  await startPlayback();
  advanceTo(1);
  expect(stream.samples.length / SAMPLE_RATE).toBe(5);
});

test('finishing closes the stream and releases the wake lock', async () => {
  await startPlayback();
  advanceTo(7.2);
  expect(onEnd.mock.calls).toEqual([['finished']]);
  expect([stream.isClosed, releaseWakeLock.mock.calls.length]).toEqual([true, 1]);
});

test('a second playback stops the first', async () => {
  await startPlayback();
  player.play('suggestion', () => request, jest.fn());
  expect([onEnd.mock.calls, stream.isClosed]).toEqual([[['stopped']], true]);
});

test('a refused playback leaves the first one following its changes', async () => {
  await startPlayback();
  expect(player.play('editor', () => ({ ...request, entryMatraIndex: 6 }), jest.fn())).toBe(false);
  changeRequestAt(2.5, { isLooping: true });
  expect(transcribeUntil(8)).toBe('S R G m P D S R');
});

test('a stream that opens after stop is closed without sound', async () => {
  const started = startPlayback();
  player.stop();
  await started;
  expect([stream.isClosed, stream.samples.length]).toEqual([true, 0]);
});

test('an output that cannot open is a failure', async () => {
  const audio = { openStream: () => Promise.reject(new Error('No audio session')) };
  player = createPlayer({ audio, acquireWakeLock: () => releaseWakeLock });
  await startPlayback();
  expect(onEnd.mock.calls).toEqual([['failed']]);
});

describe('a change during playback', () => {
  test.each([
    ['notes', { composition: buildComposition('n n n n n N', SETUP) }, 'S R G n n N n n'],
    ['pitch', { tonic: 'B' }, 'S R G P D N R G'],
    ['a mute', { mutedLayers: [0] }, 'S R G , , , , ,'],
  ])('of %s takes effect in place', async (_, changes, expected) => {
    await startPlayback({ isLooping: true });
    changeRequestAt(2.5, changes);
    expect(transcribeUntil(8)).toBe(expected);
  });

  test('of tempo goes on from the next matra', async () => {
    await startPlayback({ isLooping: true });
    changeRequestAt(1.5, { composition: { ...SCALE, tempoBpm: 120 } });
    expect(transcribeUntil(5, 0.5)).toBe('S S R R G m P D S R');
  });

  test('of tempo keeps the playhead on the sound', async () => {
    await startPlayback();
    changeRequestAt(1.5, { composition: { ...SCALE, tempoBpm: 120 } });
    const positions = [1.9, 2.75].map((seconds) => {
      advanceTo(seconds);
      return player.estimateProgress().position;
    });
    expect(positions).toEqual([expect.closeTo(1.9), expect.closeTo(3.5)]);
  });

  test('of theka is heard from the next matra', async () => {
    await startPlayback({ mutedLayers: [0] });
    changeRequestAt(1.5, { accompaniment: { ...NO_ACCOMPANIMENT, theka: true } });
    advanceTo(3);
    const isAudible = (seconds) => findPeak(sliceSeconds(stream.samples, seconds, 1)) > 0;
    expect([0, 1, 2].map(isAudible)).toEqual([false, false, true]);
  });

  test('is heard by the next sam at a fast tempo', async () => {
    const setup = { taalId: 'rupak', tempoBpm: 300 };
    await startPlayback({ composition: buildComposition('S '.repeat(7), setup), isLooping: true });
    changeRequestAt(0.95, { composition: buildComposition('P '.repeat(7), setup) });
    expect(transcribeUntil(1.8, 0.2)).toBe('S S S S S S S P P');
  });

  test('inside a held note makes no click', async () => {
    await startPlayback({ composition: buildComposition('.S - - - - -', SETUP) });
    changeRequestAt(1.5, { tonic: 'G' });
    advanceTo(3);
    const [before, across] = [1, 1.9].map((seconds) => {
      const samples = sliceSeconds(stream.samples, seconds, 0.5);
      return measureMaxDifference(samples.subarray(1), samples);
    });
    expect(across).toBeLessThan(1.1 * before);
  });

  test.each([8.5, 11.5])('that ends the loop at %d s lets the pass finish', async (seconds) => {
    await startPlayback({ isLooping: true });
    changeRequestAt(seconds, { isLooping: false });
    expect(transcribeUntil(14)).toBe('S R G m P D S R G m P D D ,');
    expect(onEnd.mock.calls).toEqual([['finished']]);
  });

  test('in the ring-out does not start the piece again', async () => {
    await startPlayback();
    changeRequestAt(6.5, { tonic: 'B' });
    advanceTo(7.2);
    expect(onEnd.mock.calls).toEqual([['finished']]);
  });

  test('in the count-in keeps the count-in and the entry', async () => {
    const accompaniment = { ...NO_ACCOMPANIMENT, countIn: true };
    await startPlayback({ accompaniment, entryMatraIndex: 4 });
    changeRequestAt(0.5, { isLooping: true });
    expect(transcribeUntil(7)).toBe(', , , P D S R');
  });

  test('that lengthens an earlier part does not move the sound', async () => {
    const composition = buildParts(PART_TEXTS, SETUP);
    await startPlayback({ composition, entryMatraIndex: 12 });
    const Gat = 'S R G m P D S R G m P D';
    changeRequestAt(1.5, { composition: buildParts({ ...PART_TEXTS, Gat }, SETUP) });
    expect(transcribeUntil(6)).toBe('r g M d r g');
  });

  test.each([
    [0, 1, 'S R , , n n'],
    [2, 1, 'r g , , n n'],
    [0, 2, 'S R , , , , r g'],
  ])('from part %i to part %i keeps the count of the taal', async (from, to, expected) => {
    await startPlayback({ composition: buildParts(PART_TEXTS, SETUP), partIndex: from });
    changeRequestAt(1.5, { partIndex: to });
    expect(transcribeUntil(expected.split(' ').length)).toBe(expected);
  });

  test('that leaves no notes ends the playback', async () => {
    await startPlayback();
    changeRequestAt(1.5, { composition: buildComposition('~', SETUP) });
    advanceTo(2);
    expect(onEnd.mock.calls).toEqual([['empty']]);
  });
});
