import * as fc from 'fast-check';
import { composeCandidates } from '../../server/composer/compose';
import { RAAGS, TAALS } from '../../src/music/catalog';
import { listDirectionHints } from '../../src/music/melody';
import { LAYAS } from '../../src/music/model';
import { validateCandidate } from '../../src/music/suggestion';
import { classifyTihai } from '../../src/music/tihai/analysis/form';
import { formatToken } from '../../src/music/units';
import { anyRaag, anyTaal } from '../support/arbitraries';
import { DEFAULT_SETUP, formatCells } from '../support/compositions';

const spellNotation = ({ notation }) => notation.map(formatToken).join(' ');

/** Each candidate merged with the app's validation of it. `composition` is missing if that failed. */
function composeChecked(overrides, seed = 1) {
  const request = {
    raagId: 'yaman',
    taalId: 'teentaal',
    type: 'tihai',
    laya: 'madhya',
    hint: '',
    ...overrides,
  };
  return composeCandidates(request, seed).map((candidate) => ({
    ...candidate,
    ...validateCandidate(candidate, { ...DEFAULT_SETUP, ...request }),
  }));
}

const countValidDistinct = (results) =>
  new Set(results.filter((result) => result.composition).map(spellNotation)).size;

describe.each(RAAGS)('in $id', (raag) => {
  const restingSwaras = ['S', raag.vadi, raag.samvadi];

  test.each(['tihai', 'surmalika'])('every taal gives three different valid %ss', (type) => {
    const counts = TAALS.map((taal, index) =>
      countValidDistinct(
        composeChecked({ raagId: raag.id, taalId: taal.id, type, laya: LAYAS[index % 3] }, index),
      ),
    );
    expect(counts).toEqual(TAALS.map(() => 3));
  });

  test('a tihai puts a resting note on sam', () => {
    for (const { check } of composeChecked({ raagId: raag.id })) {
      expect(check.landing.rule).toBe('lastStroke');
      expect(restingSwaras).toContain(check.reading.lastStroke.unit.value);
    }
  });

  test('a surmalika obeys the raag, opens on a resting note and reaches taar Sa', () => {
    for (const { composition } of composeChecked({ raagId: raag.id, type: 'surmalika' })) {
      const [sthayi, antara] = composition.sections.map(({ layers }) => layers[0].flat());
      expect(listDirectionHints(composition)).toEqual([]);
      expect(restingSwaras).toContain(sthayi[0].value);
      expect(antara.map(formatToken)).toContain("S'");
    }
  });
});

test.each([
  ['from khali', ({ startMatra }) => startMatra === 9],
  ['no gap', ({ gap }) => gap === 0],
  ['damdar', ({ gap }) => gap > 0],
  ['tigun', ({ division }) => division === 3],
  ['bols', ({ check }) => check.reading.lastStroke.unit.value === 'dha'],
  ['ending on Pa', ({ check }) => check.reading.lastStroke.unit.value === 'P'],
  [
    'chakradar',
    ({ check }) =>
      ['chakradar', 'farmaishi'].includes(classifyTihai(check.timeline, check.reading)),
  ],
  ['use P M G R', (result) => spellNotation(result).split('P M G R').length === 4],
  [
    'short, landing on sam after two cycles',
    ({ phraseLength, check }) => phraseLength <= 3 && check.landing.location.matraIndex === 32,
  ],
])('every candidate follows the hint %j', (hint, followsHint) => {
  expect(composeChecked({ hint }).map(followsHint)).toEqual([true, true, true]);
});

test.each([
  ['rising', 'As you asked: rising.'],
  ['ending on komal Re', 'Could not be met here: ending on komal Re.'],
  ['use S r g', 'Could not be met here: your phrase.'],
  ['from matra 40', 'Could not be met here: from matra 40.'],
  ['purple', 'Not understood: “purple”.'],
])('the explanation for %j says "%s"', (hint, expected) => {
  expect(composeChecked({ hint })[0].explanation).toContain(expected);
});

test('any mix of hints still gives three valid candidates', () => {
  const anyClause = fc.constantFrom(
    ...'short|long|9 cycles|one cycle|from 0|from 7|khali|bedam|damdar|chakradar|chaugun|thah|bols|rising|low|high|hard|end on Ni|Sa Re Ga|dha tirkit dha|S - S'.split(
      '|',
    ),
  );
  const property = fc.property(
    anyRaag,
    anyTaal,
    fc.constantFrom('tihai', 'surmalika'),
    fc.array(anyClause, { maxLength: 4 }),
    (raag, taal, type, clauses) => {
      expect(
        countValidDistinct(
          composeChecked({ raagId: raag.id, taalId: taal.id, type, hint: clauses.join(', ') }),
        ),
      ).toBe(3);
    },
  );
  fc.assert(property, { numRuns: 100 });
});

test('a sthayi in Bhupali dwells on Ga where Deshkar, with the same swaras, dwells on Dha', () => {
  function measureGaToDhaRatio(raagId) {
    const text = composeChecked({ raagId, type: 'surmalika' })
      .map(({ composition }) => formatCells(composition.sections[0].layers[0]))
      .join();
    return text.split('G').length / text.split('D').length;
  }
  expect(measureGaToDhaRatio('bhupali')).toBeGreaterThan(1);
  expect(measureGaToDhaRatio('deshkar')).toBeLessThan(1);
});

test('a slow laya is denser than a fast one', () => {
  const sumDivisions = (laya) =>
    composeChecked({ laya }).reduce((total, { division }) => total + division, 0);
  expect(sumDivisions('vilambit')).toBeGreaterThan(sumDivisions('drut'));
});

test('another seed gives other ideas', () => {
  expect(composeChecked({}, 2).map(spellNotation)).not.toEqual(
    composeChecked({}, 1).map(spellNotation),
  );
});
