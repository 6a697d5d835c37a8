import { countSamples, hasGat, planPerformance, SAMPLE_RATE } from '../../src/music/sound';
import { buildComposition, buildParts, buildSections } from '../support/compositions';
import { NO_ACCOMPANIMENT, renderSeconds } from '../support/performances';
import { transcribeSamples } from '../support/signal';

const SETUP = { taalId: 'dadra', tempoBpm: 300 };
const MATRA_SECONDS = 0.2;

/** The mukhda is matra 4. Taan 1 lands on sam, and Taan 2 meets the mukhda. */
const LESSON = buildParts(
  { Gat: '~ ~ ~ S R G m P D', 'Taan 1': '~ ~ ~ ~ n n n', 'Taan 2': 'r r r' },
  SETUP,
);

function transcribeRequest(request, matraCount) {
  const performance = planPerformance({ accompaniment: NO_ACCOMPANIMENT, ...request });
  const seconds = matraCount
    ? matraCount * MATRA_SECONDS
    : countSamples(performance) / SAMPLE_RATE - 1.1;
  return transcribeSamples(renderSeconds(performance, 0, seconds), MATRA_SECONDS);
}

test('one part plays its own notes alone', () => {
  expect(transcribeRequest({ composition: LESSON, partIndex: 1 })).toBe('n n n');
});

test.each([
  [1, 'm P D S n n n P D S R G m'],
  [2, 'r r r S R G m'],
])('part %i leaves the gat, meets it and closes on sam', (partIndex, expected) => {
  expect(transcribeRequest({ composition: LESSON, partIndex, isWithGat: true })).toBe(expected);
});

test('a looped lesson with the gat has no silence', () => {
  expect(transcribeRequest({ composition: LESSON, isWithGat: true, isLooping: true }, 33)).toBe(
    'S R G m P D S R G m P D S n n n P D S R G r r r S R G m P D S R G',
  );
});

test('the gat itself plays once, unchanged', () => {
  expect(transcribeRequest({ composition: LESSON, partIndex: 0, isWithGat: true })).toBe(
    'S R G m P D',
  );
});

test('a rest is not filled', () => {
  const composition = buildParts({ Gat: 'S R G m P D', Taan: '~ n , n' }, SETUP);
  expect(transcribeRequest({ composition, partIndex: 1, isWithGat: true })).toBe('S n , n P D S');
});

test('a taan meets the mukhda of a gat of two avartans', () => {
  const composition = buildParts({ Gat: 'S R G m P D r r r r r r', Taan: '~ ~ ~ n n n' }, SETUP);
  expect(transcribeRequest({ composition, partIndex: 1, isWithGat: true })).toBe('S R G n n n S');
});

test('a gat of one and a half avartans leaves no silence before a taan', () => {
  const composition = buildParts({ Gat: '~ ~ ~ S R G m P D S R G', Taan: '~ ~ ~ n n n' }, SETUP);
  expect(transcribeRequest({ composition, partIndex: 1, isWithGat: true })).toBe('m P D n n n m');
});

test.each([
  ['a lesson', LESSON.sections, true],
  ['one part', buildComposition('S R').sections, false],
  ['a blank first part', buildParts({ Gat: '~', Taan: 'S' }).sections, false],
  ['a part in another taal', [...buildSections('S'), ...buildSections('R', 'rupak', 'B')], false],
])('the gat is offered for %s only if it can sound', (_, sections, expected) => {
  expect(hasGat(sections)).toBe(expected);
});
