import * as fc from 'fast-check';
import { TAALS } from '../../src/music/catalog';
import { DIVISIONS, TICKS_PER_MATRA } from '../../src/music/model';
import {
  checkMainTihai,
  checkTihai,
  describeDifference,
  describeLanding,
  formatTihaiSum,
  formatVerdictHeadline,
} from '../../src/music/tihai';
import { classifyTihai } from '../../src/music/tihai/analysis/legacy/form';
import { REST } from '../../src/music/units';
import { chunkItems, repeatItem } from '../../src/utils/arrays';
import { anyDistinctPhrase } from '../support/arbitraries';
import {
  buildComposition,
  buildSections,
  formatCells,
  repeatPhrase,
} from '../support/compositions';
import { FARMAISHI_TEXT, PHRASE_END_TEXT, SURMALIKA, TEXTBOOK_TEXT } from '../support/pieces';

const checkText = (text, overrides = {}) => checkTihai(buildComposition(text, overrides));

function readShape({ reading }) {
  return [reading.startTick, reading.phraseTicks, reading.gapTicks].map(
    (ticks) => ticks / TICKS_PER_MATRA,
  );
}

describe('reading', () => {
  test.each([
    ['a gap of rests', TEXTBOOK_TEXT, [0, 5, 1]],
    ['a repeat that starts mid-matra', PHRASE_END_TEXT, [0, 5, 0.5]],
    ['no gap', 'GR SG RS GR S', [0, 1.5, 0]],
    ['a lead-in', `S'N DP mG ${repeatPhrase('Gm P', '-')}`, [3, 2, 1]],
    ['blanks inside the phrase', repeatPhrase('Dha ~ Ge Na', '~'), [0, 4, 1]],
    ['bols in the gap', repeatPhrase('TiRaKiTa Tun Dha', 'GeNa'), [0, 3, 1]],
    ['an added landing stroke', `${repeatPhrase('KaTa GaDi GeNa')} Dha`, [0, 3, 0]],
    ['a nested tihai', repeatPhrase(repeatPhrase('TeTe Dha'), '-'), [0, 6, 1]],
    ['a two-stroke phrase whose last bol varies', 'Ti Ta Ti Ta Ti Tin', [0, 2, 0]],
    ['a one-stroke phrase', 'Dha - Dha - Dha', [0, 1, 1]],
    ['a compound bol spelt out in one repeat', 'Tirakita Dha TiRaKiTa Dha Tirakita Dha', [0, 2, 0]],
  ])('finds the start, P and G with %s', (_, text, expected) => {
    expect(readShape(checkText(text))).toEqual(expected);
  });

  test.each([
    [
      'mid-phrase',
      'S R G m P , S R D m P , S R G m P',
      'Repeat 2 has Dha on matra 9, in place of Ga',
    ],
    [
      'that opens the piece',
      'N R G m P , S R G m P , S R G m P',
      'Repeat 1 has Ni on sam, in place of Sa',
    ],
    [
      'that opens the third repeat',
      'S R G m P , S R G m P , N R G m P',
      'Repeat 3 has Ni on matra 13, in place of Sa',
    ],
    ['that lands', 'S R G m P , S R G m P , S R G m D', 'Repeat 3 has Dha on sam, in place of Pa'],
    [
      'that is missing',
      'S R G m P , S R - m P , S R G m P',
      'Repeat 2 has no stroke on matra 9, in place of Ga',
    ],
  ])('points at a wrong stroke %s', (_, text, expected) => {
    const check = checkText(text);
    expect(
      check.reading.differences.map((difference) => describeDifference(check, difference)),
    ).toEqual([expected]);
  });

  test('does not hide a wrong stroke behind a clean inner tihai', () => {
    expect(
      checkText(FARMAISHI_TEXT.replace('KaTaGaDi', 'KaTaGeDi')).reading.differences,
    ).toHaveLength(1);
  });

  test('says where the last stroke falls when nothing repeats', () => {
    const check = checkText('S R G m P D N');
    expect([check.status, describeLanding(check)]).toEqual([
      'noRepeats',
      'The last stroke lands on matra 7.',
    ]);
  });

  test('reads a selection in the middle of a piece', () => {
    const composition = buildComposition(`${TEXTBOOK_TEXT} D N S' N`);
    expect(checkTihai(composition, { layerIndex: 0, startIndex: 0, endIndex: 17 }).status).toBe(
      'pass',
    );
  });

  test('applies a reading set by the user', () => {
    const shape = {
      source: 'user',

      phraseTicks: 3 * TICKS_PER_MATRA,
      gapTicks: 0,
    };
    expect(checkText('S R G R G m G m P', { firstMatra: 9, shape }).status).toBe('pass');
  });

  test('ignores the builder reading once the notes no longer match it', () => {
    const shape = {
      source: 'builder',

      phraseTicks: 2 * TICKS_PER_MATRA,
      gapTicks: 0,
    };
    expect(readShape(checkText(TEXTBOOK_TEXT, { shape }))).toEqual([0, 5, 1]);
  });

  test('reports when the stroke limit cut the reading short', () => {
    expect(checkText('DhaDhaDhaDhaDhaDhaDhaDha '.repeat(257)).isTruncated).toBe(true);
  });
});

describe('verdict', () => {
  test.each([
    [TEXTBOOK_TEXT, {}, 'Lands on sam'],
    [PHRASE_END_TEXT, {}, 'Ends at sam. No stroke falls on sam'],
    [TEXTBOOK_TEXT, { firstMatra: 2 }, '1 matra past sam'],
    [TEXTBOOK_TEXT, { firstMatra: 15 }, '2 matras before sam'],
    [TEXTBOOK_TEXT, { landingRule: 'phraseEnd' }, '1 matra past sam'],
    [TEXTBOOK_TEXT, { firstMatra: 9, landingMatra: 9 }, 'Lands on matra 9'],
    ['G R - G R - G R', { taalId: 'rupak' }, 'Lands on sam'],
    ['SRSR SR,,', {}, 'Phrase too short'],
    ['G R G R G R S', { firstMatra: 11, landingRule: 'phraseEnd' }, 'Ends at sam'],
  ])('of "%s" with %j is "%s"', (text, overrides, expected) => {
    expect(formatVerdictHeadline(checkText(text, overrides))).toBe(expected);
  });

  test('offers the other rule when only it would pass', () => {
    expect(checkText(TEXTBOOK_TEXT, { landingRule: 'phraseEnd' }).passingAlternative).toBe(
      'lastStroke',
    );
  });

  test('judges the landing in the taal where it falls', () => {
    const sections = [
      ...buildSections('G R - G R - G', 'rupak'),
      ...buildSections('R', 'jhaptaal'),
    ];
    expect(checkText('', { sections }).status).toBe('pass');
  });

  test('never lands on a matra that the taal does not have', () => {
    expect(checkText('G R - G R - G R', { taalId: 'rupak', landingMatra: 8 }).status).toBe('miss');
  });

  test.each([
    [TEXTBOOK_TEXT, '3 × 4 + 2 × 2 = 16'],
    [PHRASE_END_TEXT, '3 × 5 + 2 × 0.5 = 16'],
  ])('shows the sum for "%s" as %s', (text, expected) => {
    const check = checkText(text);
    expect(formatTihaiSum(check, check.reading)).toBe(expected);
  });

  test.each([
    ['bedam', repeatPhrase('G R S')],
    ['damdar', TEXTBOOK_TEXT],
    ['chakradar', `~ ${FARMAISHI_TEXT}`],
    ['farmaishi', FARMAISHI_TEXT],
  ])('names a %s', (expected, text) => {
    const { timeline, reading } = checkText(text);
    expect(classifyTihai(timeline, reading)).toBe(expected);
  });

  test('is given to a surmalika that closes with a tihai', () => {
    expect(checkMainTihai(buildComposition(TEXTBOOK_TEXT, { type: 'surmalika' })).status).toBe(
      'pass',
    );
  });

  test('is not given to a surmalika without one', () => {
    expect(checkMainTihai(SURMALIKA)).toBeNull();
  });
});

test.each(TAALS)('the checker agrees with a count of units in $id, in every division', (taal) => {
  for (const division of DIVISIONS) {
    const property = fc.property(
      anyDistinctPhrase,
      fc.nat(9),
      fc.integer({ min: -2, max: 2 }),
      (phrase, gapCount, lateCount) => {
        fc.pre(phrase.length >= division);
        const gap = repeatItem(REST, gapCount);
        const tihai = [...phrase, ...gap, ...phrase, ...gap, ...phrase];
        const samIndex = 10 * taal.matras * division;
        const startIndex = samIndex + lateCount - (tihai.length - 1);
        const units = [...repeatItem(REST, startIndex), ...tihai, ...repeatItem(REST, division)];
        const check = checkText(formatCells(chunkItems(units, division).slice(0, -1)), {
          taalId: taal.id,
          landingRule: 'lastStroke',
        });

        const { startTick, phraseTicks, gapTicks } = check.reading;
        const actualCounts = [startTick, phraseTicks, gapTicks, check.landing.missTicks].map(
          (ticks) => (ticks * division) / TICKS_PER_MATRA,
        );
        expect(actualCounts).toEqual([startIndex, phrase.length, gapCount, lateCount]);
      },
    );
    fc.assert(property, { numRuns: 20 });
  }
});
