import { getRaag } from '../../src/music/catalog';
import {
  listDirectionHints,
  listNearestSwaras,
  listOutsideRaag,
  stepSwara,
} from '../../src/music/melody';
import { formatToken, parseSwaras, parseToken } from '../../src/music/units';
import { replaceKan } from '../../src/services/editor/commands/checker';
import { buildComposition } from '../support/compositions';
import { createTestEditor } from '../support/editorHarness';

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

test('a kan outside the raag is listed, and can be replaced alone', () => {
  const editor = createTestEditor(buildComposition('S {Pm}G', { raagId: 'bhupali' }));
  const [{ address, kanIndex }] = listOutsideRaag(editor.getComposition());
  editor.dispatch(replaceKan(address, kanIndex, parseSwaras('D')[0]));
  expect(editor.readLayer()).toBe('S {PD}G');
});

test.each([
  ['bhupali', 'G', 1, 'P'],
  ['bhupali', 'S', -1, '.D'],
  ['khamaj', 'D', 1, 'N'],
  ['khamaj', "S'", -1, 'n'],
  ['yaman', '{P}M', 2, '{N}D'],
])('in %s, %s moved by %i steps is %s', (raagId, token, stepCount, expected) => {
  expect(formatToken(stepSwara(getRaag(raagId), parseToken(token), stepCount))).toBe(expected);
});
