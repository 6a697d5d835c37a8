import * as fc from 'fast-check';
import { getRaag } from '../../src/music/catalog';
import {
  addCustomBol,
  detectNotationKind,
  insertNotation,
  readNotation,
  writeNotation,
} from '../../src/music/text';
import { anyComposition } from '../support/arbitraries';
import { buildComposition, formatCells, formatLayer, unwrapResult } from '../support/compositions';
import { SURMALIKA } from '../support/pieces';

function readText(text, raagId = 'bilawal') {
  const context = { raag: getRaag(raagId), customBols: [] };
  return readNotation(text, detectNotationKind(text, context), context);
}

const readCanonical = (text, raagId) =>
  formatCells(unwrapResult(readText(text, raagId)).sections[0].layers[0]);
const pasteText = (text, composition = buildComposition(''), matraIndex = 0) =>
  unwrapResult(
    insertNotation(
      composition,
      { partIndex: 0, layerIndex: 0, matraIndex },
      unwrapResult(readText(text)),
    ),
  ).composition;

test.each([
  ['Sa Re GA ma PaDha ni', 'S R G m PD N'],
  ['सा रे गम प धनि', 'S R Gm P DN'],
  ['Re(k) G_ Ma(t) m# ग_', 'r g M M g'],
  ["S’ 'NS ‘D Sa'", "S' .NS .D S'"],
  ['S – R— ऽ', 'S - R- -'],
  ['(S R)x2 (G)*3 ( (m)×2 P ) x 2', 'S R S R G G G m m P m m P'],
  ['Raag: Yaman\r\n\r\nS R | G m ||\r\nX   2\r\n× २', 'S R G m'],
  ['\uFEFFS\u00A0R\tG\u200B', 'S R G'],
  ['Raag Yaman\nTaal Rupak\nS R', 'S R'],
  ['dhage tirkit terekete katta', 'DhaGe Tirakita Tirakita KatTa'],
  ['Dha S DhaS DHIN', 'Dha - Dha- Dhin'],
  ['धागे तिरकिट धाऽ धिं', 'DhaGe Tirakita Dha- Dhin'],
  ['dha-tirakitataka', 'Dha-TiRaKiṬaTaKa'],
  ['Dha [SR] [.n]Ge', 'Dha SR .nGe'],
])('%j reads as "%s"', (text, expected) => {
  expect(readCanonical(text)).toBe(expected);
});

test.each([
  ['bhairavi', 'r g m d n'],
  ['yaman', 'R G M D N'],
  ['khamaj', 'R G m D N'],
])('unmarked syllables take the forms of %s', (raagId, expected) => {
  expect(readCanonical('Re Ga Ma Dha Ni', raagId)).toBe(expected);
});

test.each([
  ['S R\nG Q', 'Line 2, “Q”: “Q” is not a swara.'],
  ['SRGmPDNSR', 'It has 9 units'],
  ['S N.', 'The dot for mandra goes before'],
  ['Sa(k) Re', 'Sa has no komal form'],
  ['S R G\nx3', 'Line 2, “x3”'],
  ['(S R', 'never closed'],
  ['(S R) G', 'needs its count'],
  ['S(RG)x2', 'whole matras'],
  ['dha xyz', '“xyz” is not a known bol'],
  ['dha tirakitataka', 'It could be TirakitaTaKa or TiRaKiṬaTaKa'],
  ['Taan 1: S R G', 'start it with #'],
  ['((S R)x999)x999999999', 'up to 2048 matras'],
  ['# Section (Waltz)\nS', '“Waltz” is not a known taal'],
])('%j is refused with "%s"', (text, expected) => {
  expect(readText(text).reason).toContain(expected);
});

test('an unknown capitalised word is reported as a new bol', () => {
  expect(unwrapResult(readText('Dha Kdan Dhin')).newBols).toEqual(['kdan']);
});

test('text without headings is written at the cursor', () => {
  expect(formatLayer(pasteText('P D', buildComposition('S R G m'), 1))).toBe('S P D m');
});

test('labelled parts become named sections', () => {
  expect(pasteText('Sthayi: S R G\nAntara\nP D N').sections.map(({ name }) => name)).toEqual([
    'Sthayi',
    'Antara',
  ]);
});

test('the export has aligned columns, bars and a marker row', () => {
  expect(writeNotation(buildComposition(".NS R G m - S'", { taalId: 'dadra' }))).toContain(
    ".NS R G | m - S' |\nX         0\n",
  );
});

test('the export survives a chat that collapses spaces', () => {
  expect(pasteText(writeNotation(SURMALIKA).replace(/ +/g, ' ')).sections).toEqual(
    SURMALIKA.sections,
  );
});

test('any export reads back as the same sections', () => {
  fc.assert(
    fc.property(anyComposition, (composition) => {
      expect(pasteText(writeNotation(composition)).sections).toEqual(composition.sections);
    }),
  );
});

test('the reader returns a result for any text', () => {
  const anyFragment = fc.constantFrom(
    ..."S r ( ) )x2 (k) [ ] ' . , - # ~ | Dha dha सा ि Layer Section : 2".split(' '),
    ' ',
    '\n',
  );
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: anyFragment, maxLength: 30 })),
      (text) => {
        expect(readText(text)).toHaveProperty('ok');
      },
    ),
    { numRuns: 2000 },
  );
});

test.each([
  [' Ghen ', { value: ['ghen'] }],
  ['tirkit', { reason: 'Tirakita is already on the keypad.' }],
  ['<b>', { ok: false }],
])('adding the custom bol %j gives %j', (input, expected) => {
  expect(addCustomBol([], input)).toMatchObject(expected);
});

test('sections that together pass the length limit are refused while reading', () => {
  expect(readText('# Section\n(S)x1500\n'.repeat(3)).reason).toContain('up to 2048 matras');
});
