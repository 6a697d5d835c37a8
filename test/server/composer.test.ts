import { getTaal, RAAGS, TAALS } from '../../src/music/catalog';
import { listDirectionHints } from '../../src/music/melody';
import { LAYAS, TICKS_PER_MATRA } from '../../src/music/model';
import { BUNDLED_BOLS, formatToken, getPitch, SWARAS } from '../../src/music/units';
import { composeSuggestions, listStrokes, spellStrokes } from '../support/candidates';

const spellNotation = ({ notation }) => notation.map(formatToken).join(' ');
const getLastToken = ({ notation }) => formatToken(listStrokes(notation).at(-1));

function listSamUnits({ notation, division, startMatra }, taal) {
  return notation.filter((_, index) => (startMatra - 1 + index / division) % taal.matras === 0);
}

// The raags take the taals and layas in rotation, so that each taal is tried about three times.
describe.each(RAAGS.map((raag, index) => [raag.id, TAALS[index % TAALS.length].id, index]))(
  '%s in %s',
  (raagId, taalId, index) => {
    const raag = RAAGS[index];
    const taal = TAALS[index % TAALS.length];
    let tihais;
    let surmalikas;
    beforeAll(() => {
      const request = { raagId, taalId, laya: LAYAS[index % LAYAS.length] };
      tihais = composeSuggestions(request, index);
      surmalikas = composeSuggestions({ ...request, type: 'surmalika' }, index);
    });

    test('gives three different valid ideas of each type', () => {
      expect([tihais, surmalikas].map((ideas) => new Set(ideas.map(spellNotation)).size)).toEqual([
        3, 3,
      ]);
    });

    test('puts a resting swara on the landing, and on each sam of a surmalika', () => {
      const units = [
        ...tihais.map((tihai) => listSamUnits(tihai, taal).at(-1)),
        ...surmalikas.flatMap((surmalika) => listSamUnits(surmalika, taal)),
      ];
      expect(units.filter(({ value }) => !raag.restingSwaras.has(value))).toEqual([]);
    });

    test('keeps to the direction of the aroha and avaroha', () => {
      expect(surmalikas.flatMap(({ composition }) => listDirectionHints(composition))).toEqual([]);
    });

    test('quotes the raag in every idea', () => {
      for (const { explanation } of [...tihais, ...surmalikas]) {
        expect(explanation).toContain(`from ${raag.name}’s`);
      }
    });

    test('offers no bare run as a tihai', () => {
      const scale = SWARAS.filter((swara) => raag.swaras.has(swara));
      for (const { notation, phraseLength, division } of tihais) {
        const degrees = listStrokes(notation.slice(-Math.ceil(phraseLength) * division)).map(
          (swara) => scale.indexOf(swara.value) + scale.length * Math.floor(getPitch(swara) / 12),
        );
        const steps = new Set(
          degrees.slice(1).map((degree, position) => degree - degrees[position]),
        );
        expect(['1', '-1']).not.toContain([...steps].join());
      }
    });

    test('takes the antara to taar Sa', () => {
      for (const { notation } of surmalikas) {
        expect(notation.slice(notation.length / 2).map(formatToken)).toContain("S'");
      }
    });
  },
);

test.each(RAAGS.filter((raag) => raag.weakSwaras.size > 0))(
  'a weak swara of $id is only passed through',
  (raag) => {
    const ideas = [
      {},
      { hint: 'damdar' },
      { hint: 'two cycles' },
      { type: 'surmalika', laya: 'vilambit' },
    ].flatMap((request) => composeSuggestions({ ...request, raagId: raag.id }));
    const exposedUnits = ideas.flatMap(({ notation }) =>
      notation.filter(
        ({ value }, index) =>
          raag.weakSwaras.has(value) &&
          (notation[index - 1]?.kind !== 'swara' || notation[index + 1]?.kind !== 'swara'),
      ),
    );
    expect(exposedUnits).toEqual([]);
  },
);

test('a weak swara never falls on a sam that a tihai passes', () => {
  const samUnits = [1, 2, 3]
    .flatMap((seed) =>
      composeSuggestions({ raagId: 'shankara', taalId: 'dadra', hint: '4 cycles' }, seed),
    )
    .flatMap((tihai) => listSamUnits(tihai, getTaal('dadra')));
  expect(spellStrokes(samUnits)).toMatch(/^[SGPN]{20,}$/);
});

test.each([1, 2, 3, 4, 5])('the first Kedar tihai has tivra Ma with seed %i', (seed) => {
  expect(spellStrokes(composeSuggestions({ raagId: 'kedar' }, seed)[0].notation)).toContain('M');
});

test('surmalikas start from both sam and khali', () => {
  const startMatras = composeSuggestions({ type: 'surmalika' }).map(({ startMatra }) => startMatra);
  expect(new Set(startMatras)).toEqual(new Set([1, 9]));
});

test.each(['', 'damdar in chaugun', 'khand', 'chakradar', 'stepping', 'bols'])(
  'with the hint %j, P and G are those that the checker reads',
  (hint) => {
    for (const { phraseLength, gap, tihai } of composeSuggestions({ hint })) {
      expect([phraseLength, gap]).toEqual([
        tihai.phraseTicks / TICKS_PER_MATRA,
        tihai.gapTicks / TICKS_PER_MATRA,
      ]);
    }
  },
);

test.each([
  ['from khali', ({ startMatra }) => startMatra === 9],
  ['no gap', ({ gap }) => gap === 0],
  ['damdar', ({ gap }) => gap > 0],
  ['tigun', ({ division }) => division === 3],
  ['khand', ({ division }) => division === 5],
  ['bols', ({ notation }) => listStrokes(notation).every(({ value }) => BUNDLED_BOLS.has(value))],
  ['ending on Pa', ({ notation }) => spellStrokes(notation).endsWith('P')],
  ['ending on taar Sa', (idea) => getLastToken(idea) === "S'"],
  ['without Ma, Ni', ({ notation }) => /^[SRGPD]+$/.test(spellStrokes(notation))],
  ['chakradar', ({ tihai }) => tihai.inner !== null],
  ['stepping down', ({ tihai }) => tihai.variation.kind === 'step' && tihai.variation.count < 0],
  ['use P M G R', (idea) => spellNotation(idea).split('P M G R').length === 4],
  ['two cycles', ({ notation, division }) => notation.length / division === 33],
  [
    'short, landing on sam after two cycles',
    ({ phraseLength, tihai }) => phraseLength <= 3 && tihai.landing.location.matraIndex === 32,
  ],
])('every candidate follows the hint %j', (hint, followsHint) => {
  expect(composeSuggestions({ hint }).map(followsHint)).toEqual([true, true, true]);
});

test.each([
  ['rising', 'As you asked: rising.'],
  ['an easy tihai in this raga', 'As you asked: easy.'],
  ['ending on komal Re', 'Could not be met here: ending on komal Re.'],
  ['use S r g', 'Could not be met here: your phrase.'],
  ['from matra 40', 'Could not be met here: from matra 40.'],
  ['99 cycles', 'Could not be met here: 99 cycles.'],
  ['bols without Pa', 'As you asked: bols, without Pa.'],
  ['purple', 'Not understood: “purple”.'],
])('the explanation for %j says "%s"', (hint, expected) => {
  expect(composeSuggestions({ hint })[0].explanation).toContain(expected);
});

test('a surmalika meets a hint against what only a tihai has', () => {
  const [{ explanation }] = composeSuggestions({
    type: 'surmalika',
    hint: 'no chakradar, no steps',
  });
  expect(explanation).toContain('As you asked: no chakradar, no stepping.');
});

test('a request for 99 cycles in chaugun gets three surmalikas of bounded length', () => {
  const surmalikas = composeSuggestions({
    raagId: 'jaijaivanti',
    type: 'surmalika',
    laya: 'vilambit',
    hint: '99 cycles chaugun hard r M d',
  });
  expect(surmalikas.map(({ notation }) => notation.length)).toEqual([128, 128, 128]);
});

test('a sthayi in Bhupali favours Ga over Dha more than one in Deshkar, with the same swaras', () => {
  function measureGaToDhaRatio(raagId) {
    const text = [1, 2, 3]
      .flatMap((seed) => composeSuggestions({ raagId, type: 'surmalika' }, seed))
      .map(({ notation }) => spellStrokes(notation.slice(0, notation.length / 2)))
      .join();
    return text.split('G').length / text.split('D').length;
  }
  expect(measureGaToDhaRatio('bhupali')).toBeGreaterThan(1.2 * measureGaToDhaRatio('deshkar'));
});

test('a slow laya is denser than a fast one', () => {
  const sumDivisions = (laya) =>
    composeSuggestions({ laya }).reduce((total, { division }) => total + division, 0);
  expect(sumDivisions('vilambit')).toBeGreaterThan(sumDivisions('drut'));
});

test('another seed gives other ideas', () => {
  expect(composeSuggestions({}, 2).map(spellNotation)).not.toEqual(
    composeSuggestions({}, 1).map(spellNotation),
  );
});

test('"from khali" is reported as not met in a taal without one', () => {
  const [{ explanation }] = composeSuggestions({ taalId: 'teevra', hint: 'from khali' });
  expect(explanation).toContain('Could not be met here: from khali.');
});
