import { TAALS } from '../../src/music/catalog';
import {
  countSamples,
  encodeWav,
  getProgress,
  planPerformance,
  renderSamples,
  SAMPLE_RATE,
} from '../../src/music/sound';
import { listBolSounds } from '../../src/music/sound/tabla';
import { BUNDLED_BOLS } from '../../src/music/units';
import { buildSections } from '../support/compositions';
import { BANK, NO_ACCOMPANIMENT, planText, renderSeconds } from '../support/performances';
import { SURMALIKA } from '../support/pieces';
import { findPeak, findPeakFrequency, measureMaxDifference } from '../support/signal';

const ALL = { theka: true, metronome: true, drone: true, countIn: true };

describe.each([30, 120, 400])('at %i BPM', (tempoBpm) => {
  test.each([',S,', ',Ti,'])('onsets of %s are within 1 ms over 32 avartans', (cell) => {
    const performance = planText(`${cell} `.repeat(512), { tempoBpm });
    for (const matraIndex of [0, 1, 100, 511]) {
      const expectedSeconds = ((matraIndex + 1 / 3) * 60) / tempoBpm;
      const onsetIndex = renderSeconds(performance, expectedSeconds - 0.02, 0.04).findIndex(
        (sample) => Math.abs(sample) > 30,
      );
      expect(Math.abs(onsetIndex / SAMPLE_RATE - 0.02)).toBeLessThan(0.001);
    }
  });
});

test.each([
  ['S', 'madhya', 220],
  ['P', 'madhya', 329.63],
  ['.n', 'madhya', 196],
  ["M'", 'madhya', 622.25],
  ['S', 'mandra', 110],
  ["N'", 'taar', 1661.22],
  ['Tun', 'madhya', 220],
])('%s in base octave %s is within 3 cents of %d Hz', (text, baseOctave, expectedHz) => {
  const frequencyHz = findPeakFrequency(
    renderSeconds(planText(text, { baseOctave }), 0.05, 0.8),
    expectedHz,
  );
  expect(Math.abs(1200 * Math.log2(frequencyHz / expectedHz))).toBeLessThan(3);
});

test('a sustain holds the note for as long as it is written', () => {
  expect(findPeak(renderSeconds(planText(`S ${'- '.repeat(20)}`), 19, 0.1))).toBeGreaterThan(5000);
});

test.each(['S, R', 'Dha, Dha'])('the rest in "%s" is silent', (text) => {
  expect(findPeak(renderSeconds(planText(text), 0.5, 0.5))).toBe(0);
});

test('the last note rings out past its matra', () => {
  expect(findPeak(renderSeconds(planText('S'), 1.3, 0.1))).toBeGreaterThan(2000);
});

test('a muted layer adds nothing', () => {
  expect(renderSeconds(planText(['S', 'Dha'], { request: { mutedLayers: [1] } }), 0, 0.2)).toEqual(
    renderSeconds(planText('S'), 0, 0.2),
  );
});

test('a compound bol sounds as its strokes', () => {
  expect(
    measureMaxDifference(
      renderSeconds(planText('Tirakita'), 0, 1),
      renderSeconds(planText('TiRaKiṬa'), 0, 1),
    ),
  ).toBe(0);
});

test('four layers with all accompaniment stay below full scale', () => {
  const performance = planText(Array(4).fill('DhaDhinDhaDhin Dha Din Kat '.repeat(4)), {
    accompaniment: ALL,
    tempoBpm: 400,
  });
  const samples = renderSamples(performance, BANK, 0, countSamples(performance));
  // An overflow wraps to the opposite sign, which shows as a step of nearly the whole range.
  expect(measureMaxDifference(samples.subarray(1), samples)).toBeLessThan(32_768);
  expect(findPeak(samples)).toBeLessThan(32_000);
});

test('chunks join into the same samples as one render, across loop passes', () => {
  const performance = planText(['SR G - - - mPD', 'DhaGe TiRaKi Ta , Dhin -Ka'], {
    accompaniment: ALL,
    taalId: 'dadra',
    tempoBpm: 133,
    request: { isLooping: true },
  });
  const whole = renderSeconds(performance, 0, 10);
  for (let start = 0; start + 7001 < whole.length; start += 7001) {
    expect(
      measureMaxDifference(renderSamples(performance, BANK, start, 7001), whole.subarray(start)),
    ).toBeLessThanOrEqual(1);
  }
});

test('a loop join sounds the same as the notes written out twice', () => {
  const options = { taalId: 'dadra', accompaniment: { ...ALL, countIn: false } };
  const looped = planText('S R G m P D', { ...options, request: { isLooping: true } });
  expect(
    measureMaxDifference(
      renderSeconds(looped, 5, 2),
      renderSeconds(planText('S R G m P D S R G m P D', options), 5, 2),
    ),
  ).toBe(0);
});

test('a looped selection repeats after a whole avartan', () => {
  const performance = planText('S R G m P D', {
    taalId: 'dadra',
    request: { isLooping: true, range: { startIndex: 2, endIndex: 4 } },
  });
  expect(getProgress(performance, 6.5 * SAMPLE_RATE).position).toBeCloseTo(2.5);
});

test('starting mid-piece keeps the theka in its place', () => {
  const options = { taalId: 'keherwa', accompaniment: { ...NO_ACCOMPANIMENT, theka: true } };
  const fromMatraSix = planText(', '.repeat(8), { ...options, request: { entryMatraIndex: 5 } });
  expect(
    measureMaxDifference(
      renderSeconds(fromMatraSix, 0, 2),
      renderSeconds(planText(', '.repeat(8), options), 5, 2),
    ),
  ).toBe(0);
});

test('the theka changes with the taal', () => {
  const accompaniment = { ...NO_ACCOMPANIMENT, theka: true };
  const sections = [...buildSections(',', 'dadra'), ...buildSections(', , ,', 'rupak')];
  const rupakAlone = planText(', , ,', { accompaniment, taalId: 'rupak' });
  expect(
    measureMaxDifference(
      renderSeconds(planText('', { accompaniment, sections }), 6, 3),
      renderSeconds(rupakAlone, 0, 3),
    ),
  ).toBe(0);
});

test.each(TAALS)(
  'the theka of $id is struck on exactly its own matras',
  ({ id, matras, theka }) => {
    const performance = planText(', '.repeat(matras), {
      taalId: id,
      tempoBpm: 30,
      accompaniment: { ...NO_ACCOMPANIMENT, theka: true },
    });
    const isStruck = (_, index) => findPeak(renderSeconds(performance, 2 * index, 0.02)) > 2000;
    expect(theka.map(isStruck)).toEqual(theka.map(([unit]) => unit.kind === 'bol'));
  },
);

test('a looped part keeps its own theka where the next part is in another taal', () => {
  const options = { accompaniment: { ...NO_ACCOMPANIMENT, theka: true }, taalId: 'dadra' };
  const sections = [...buildSections('~ ~ ~ ,', 'dadra'), ...buildSections('S', 'rupak', 'Next')];
  const part = planText('', { ...options, sections, request: { isLooping: true, partIndex: 0 } });
  const alone = planText('~ ~ ~ ,', { ...options, request: { isLooping: true } });
  expect(measureMaxDifference(renderSeconds(part, 3, 3), renderSeconds(alone, 3, 3))).toBe(0);
});

test('five against seven has each onset within 1 ms', () => {
  const samples = renderSeconds(planText(['Ti'.repeat(5), 'Ka'.repeat(7)], { tempoBpm: 30 }), 0, 2);
  const onsetsMs = [];
  samples.forEach((sample, index) => {
    const timeMs = (1000 * index) / SAMPLE_RATE;
    if (Math.abs(sample) > 1500 && !(timeMs - onsetsMs.at(-1) < 50)) onsetsMs.push(timeMs);
  });
  const thirtyFifths = [0, 5, 7, 10, 14, 15, 20, 21, 25, 28, 30];
  expect(onsetsMs).toHaveLength(thirtyFifths.length);
  thirtyFifths.forEach((count, index) => {
    expect(Math.abs(onsetsMs[index] - (2000 * count) / 35)).toBeLessThan(1);
  });
});

test('ta stays an open stroke after ti', () => {
  const renderSecondStroke = (text) => renderSeconds(planText(text), 1, 0.5);
  expect(measureMaxDifference(renderSecondStroke('Ti Ta'), renderSecondStroke(', Ta'))).toBe(0);
});

test('the metronome differs on sam, tali, khali and other matras', () => {
  const performance = planText(', '.repeat(16), {
    accompaniment: { ...NO_ACCOMPANIMENT, metronome: true },
  });
  expect(
    new Set([0, 4, 8, 1].map((seconds) => findPeak(renderSeconds(performance, seconds, 0.1)))).size,
  ).toBe(4);
});

test('the playhead skips the blanks between sthayi and antara', () => {
  const performance = planPerformance({ composition: SURMALIKA, accompaniment: NO_ACCOMPANIMENT });
  expect(getProgress(performance, 16.25 * SAMPLE_RATE).position).toBeCloseTo(56.5);
});

test.each([
  ['dha', ['na', 'ge']],
  ['dhin', ['tin', 'ge']],
  ['ghen', ['ge']],
  ['ta', ['na']],
  ['ṭa', ['ti']],
  ['dhee', ['tin', 'ge']],
  ['घिं', ['ge']],
  ['1', ['clap', 'ge']],
  ['9', ['clap']],
  ['tig', ['ti', 'ka']],
])('%s is struck as %j', (bol, expected) => {
  expect(listBolSounds(bol)).toEqual(expected);
});

test('every bundled bol names only sounds that exist', () => {
  for (const [bol, { sounds }] of BUNDLED_BOLS) {
    expect(listBolSounds(bol)).toHaveLength(sounds.length);
  }
});

test('a WAV file has a 44-byte PCM header before its samples', () => {
  const wav = Buffer.from(encodeWav(Int16Array.of(1, -2)));
  expect([
    wav.toString('ascii', 8, 16),
    wav.readUInt32LE(24),
    wav.readUInt32LE(40),
    wav.readInt16LE(46),
  ]).toEqual(['WAVEfmt ', 22_050, 4, -2]);
});

test.each([
  ['yaman', 'Pa', 165],
  ['malkauns', 'Ma', 146.7],
])('the drone in %s sounds mandra %s', (raagId, _, expectedHz) => {
  const accompaniment = { ...NO_ACCOMPANIMENT, drone: true };
  const samples = renderSeconds(planText(', , ,', { raagId, accompaniment }), 1, 0.5);
  expect(findPeakFrequency(samples, 155)).toBeCloseTo(expectedHz, 0);
});
