import { renderSamples } from '../../src/music/sound';
import { BANK, planText, renderSeconds } from '../support/performances';
import {
  findPeak,
  measureMaxDifference,
  measurePitch,
  measureSemitone,
  sliceSeconds,
} from '../support/signal';

const renderText = (text, seconds, overrides) =>
  renderSeconds(planText(text, overrides), 0, seconds);

function listTimes(startSeconds, endSeconds, stepSeconds) {
  const length = Math.round((endSeconds - startSeconds) / stepSeconds);
  return Array.from({ length }, (_, index) => startSeconds + index * stepSeconds);
}

const measureLargestStep = (samples) => measureMaxDifference(samples.subarray(1), samples);

test('a kan is a brief touch at the onset of its note', () => {
  const samples = renderText('{G}R', 1);
  expect(measurePitch(samples, 0.02)).toBeCloseTo(4, 1);
  expect(measurePitch(samples, 0.08)).toBeCloseTo(2, 1);
});

test.each([
  ['{PmG}R', 'bilawal', [7, 5, 4, 2]],
  ['(P)', 'bilawal', [9, 7, 5, 7]],
  ['(P)', 'bhupali', [9, 7, 4, 7]],
  ['(S)', 'bhairavi', [1, 0, -2, 0]],
  ['(N)', 'khamaj', [12, 11, 9, 11]],
])('%s in %s passes through the semitones %j', (text, raagId, expected) => {
  const samples = renderText(text, 0.5, { raagId });
  const times = listTimes(0.02, 0.32, 0.075);
  expect(times.map((seconds) => measureSemitone(samples, seconds))).toEqual(expected);
});

test('a kan leaves most of a fast note to the note', () => {
  const samples = renderText('{G}RSSS', 0.2, { tempoBpm: 120 });
  expect([0.01, 0.05].map((seconds) => measureSemitone(samples, seconds))).toEqual([4, 2]);
});

test.each(['{G}R', '(R)', '{PmG}(R)'])('the note after %s is on time', (ornamented) => {
  const renderRest = (text) => renderSeconds(planText(`${text}GmP`, { tempoBpm: 150 }), 0.1, 0.3);
  expect(measureMaxDifference(renderRest(ornamented), renderRest('R'))).toBe(0);
});

test('a meend rises without a jump across holds, and arrives on time', () => {
  const samples = renderText('S> - - P', 4);
  const pitches = listTimes(0.02, 3.02, 0.04).map((seconds) => measurePitch(samples, seconds));
  const steps = pitches.slice(1).map((pitch, index) => pitch - pitches[index]);
  expect(pitches[0]).toBeCloseTo(0, 1);
  expect(Math.min(...steps)).toBeGreaterThan(-0.02);
  expect(Math.max(...steps)).toBeLessThan(0.25);
  expect(measurePitch(samples, 3)).toBeCloseTo(7, 1);
});

test('a chain of meends reaches each of its swaras', () => {
  const samples = renderText("P> G> S'> D", 4);
  const semitones = [0.02, 1, 2, 3].map((seconds) => measureSemitone(samples, seconds));
  expect(semitones).toEqual([7, 4, 12, 9]);
});

test('a chain of meends has no new attack', () => {
  const samples = renderText("P> G>m> S'> D", 4);
  const peaks = listTimes(0.02, 3.9, 0.005).map((seconds) =>
    findPeak(sliceSeconds(samples, seconds, 0.005)),
  );
  expect(Math.min(...peaks) / Math.max(...peaks)).toBeGreaterThan(0.95);
});

test.each([47, 60, 133])('the waveform has no break where meends join at %i BPM', (tempoBpm) => {
  const chain = renderText('.S>.R> .G>.S> .R>.G> .r>.g> .S', 5, { tempoBpm });
  const highestNote = renderText('{.G}.G', 1);
  expect(measureLargestStep(chain)).toBeLessThan(1.1 * measureLargestStep(highestNote));
});

test.each(['S> , P', 'S> Dha', 'S>'])(
  'the meend of "%s" has no target, and stays level',
  (text) => {
    expect(measurePitch(renderText(text, 1), 0.9)).toBeCloseTo(0, 1);
  },
);

test('ornaments render the same in chunks as in one piece', () => {
  const performance = planText("{GR}(S)> - - - P> - - - D>N> S' - - {N}D> -P (m) G>", {
    tempoBpm: 133,
    request: { isLooping: true },
  });
  const whole = renderSeconds(performance, 0, 9);
  for (let start = 0; start + 3001 < whole.length; start += 3001) {
    const chunk = renderSamples(performance, BANK, start, 3001);
    expect(measureMaxDifference(chunk, whole.subarray(start))).toBeLessThanOrEqual(1);
  }
});
