import * as fc from 'fast-check';
import { saveReading } from '../../../src/music/edits';
import { LANDING_RULES, listReadings, TICKS_PER_MATRA } from '../../../src/music/model';
import { SCRIPTS } from '../../../src/music/notation';
import { writeNotation } from '../../../src/music/text';
import { buildParts } from '../../support/compositions';
import { pasteText, readPaste } from '../../support/pasteText';

const LESSON = buildParts({ Sthayi: 'S R', Tihai: '~ ~ ~ ~ ~ G R S , G R S , G R S' });

const HELD_LESSON = saveReading(LESSON, {
  layerIndex: 0,
  startTick: 21 * TICKS_PER_MATRA,
  endTick: 32 * TICKS_PER_MATRA,
  shape: { source: 'user', phraseTicks: 3 * TICKS_PER_MATRA, gapTicks: TICKS_PER_MATRA },
  landingRule: 'lastStroke',
});
const HELD_TEXT = writeNotation(HELD_LESSON, 'latin');

test('the export describes a saved reading in one line', () => {
  expect(HELD_TEXT).toMatch(
    /^Tihai from 6 for 11, read as phrase 3, gap 1, lands with last stroke #\w{4}$/m,
  );
});

test('the export omits the P and G of the builder', () => {
  const [reading] = listReadings(HELD_LESSON.sections);
  const built = saveReading(LESSON, {
    ...reading,
    shape: { ...reading.shape, source: 'builder' },
    landingRule: null,
  });
  expect(writeNotation(built, 'latin')).toBe(writeNotation(LESSON, 'latin'));
});

test.each(SCRIPTS)('any reading that the user set survives the %s export', (script) => {
  const anyTicks = fc.integer({ min: 1, max: 7000 }).map((count) => count * 14);
  const anyShape = fc.record({
    source: fc.constantFrom('user', 'builder'),
    phraseTicks: anyTicks,
    gapTicks: fc.constantFrom(0, 480, 1120, 3780),
  });
  const anyRule = fc.constantFrom(null, ...LANDING_RULES);
  fc.assert(
    fc.property(
      anyTicks,
      anyTicks,
      fc.option(anyShape),
      anyRule,
      (startTick, lengthTicks, shape, landingRule) => {
        fc.pre(landingRule !== null || shape?.source === 'user');
        const piece = saveReading(LESSON, {
          layerIndex: 0,
          startTick,
          endTick: startTick + lengthTicks,
          shape,
          landingRule,
        });
        expect(pasteText(writeNotation(piece, script))).toEqual(piece);
      },
    ),
  );
});

test('a saved reading follows its notes into a prepared part', () => {
  const into = buildParts({ Alap: 'S', Sthayi: '', Tihai: '' });
  expect(pasteText(HELD_TEXT, { into }).sections[2].readings).toEqual(
    HELD_LESSON.sections[1].readings,
  );
});

describe.each([
  ['a note', 'G R S', 'G G S'],
  ['the start', '(from 6)', '(from 7)'],
  ['the description', 'gap 1', 'gap 2'],
])('after %s is edited in the text', (_, original, replacement) => {
  const text = HELD_TEXT.replace(original, replacement);

  test('the reading is dropped', () => {
    expect(listReadings(pasteText(text).sections)).toEqual([]);
  });

  test('a warning says so', () => {
    expect(readPaste(text).warnings).toEqual([expect.stringContaining('read afresh')]);
  });
});
