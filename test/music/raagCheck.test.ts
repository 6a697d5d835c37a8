import { getRaag } from '../../src/music/catalog';
import { listDirectionHints, listNearestSwaras, listOutsideRaag } from '../../src/music/melody';
import { formatToken, parseSwaras } from '../../src/music/units';
import { buildComposition } from '../support/compositions';

test('a swara in neither aroha nor avaroha is listed with its address', () => {
  const findings = listOutsideRaag(buildComposition('S R Gm P', { raagId: 'bhupali' }));
  expect(findings).toMatchObject([
    { swara: { value: 'm' }, address: { matraIndex: 2, unitIndex: 1 } },
  ]);
});

test('the nearest swaras of the raag cross the octave', () => {
  expect(listNearestSwaras(getRaag('bhupali'), parseSwaras('N')[0]).map(formatToken)).toEqual([
    'D',
    "S'",
  ]);
});

test.each([
  ['a rise through a descent-only swara', 'bhimpalasi', 'S R g m', ['R']],
  ['a fall through an ascent-only swara', 'khamaj', "S' N D P", ['N']],
  ['a turn on a descent-only swara', 'bhimpalasi', 'S R S', []],
  ['a rise broken by a rest', 'bhimpalasi', 'S R , g', []],
  ['a move that the avaroha has', 'bageshree', 'm P D m', []],
])('direction hints for %s', (_, raagId, text, expected) => {
  expect(
    listDirectionHints(buildComposition(text, { raagId })).map(({ swara }) => swara.value),
  ).toEqual(expected);
});
