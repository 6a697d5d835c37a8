import { parseHint } from '../../server/composer/hint';
import { getRaag, getTaal } from '../../src/music/catalog';
import { parseBolCells, parseSwaras } from '../../src/music/units';

const CONTEXT = { raag: getRaag('yaman'), taal: getTaal('teentaal') };

test.each([
  ['short, landing on sam after two cycles', { length: 'short', cycleCount: 2 }],
  ['Start from Khaali, no gap', { startMatra: 9, gap: 'bedam' }],
  ['dumdaar from the 12th matra', { gap: 'damdar', startMatra: 12 }],
  [
    'a chakkardar in tigun for tabla, 3 avartans',
    { isChakradar: true, division: 3, kind: 'bol', cycleCount: 3 },
  ],
  ['not too long, nothing hard', { length: 'short', difficulty: 'easy' }],
  ['descending in the lower octave', { direction: 'falling', register: 'low' }],
  ['ending on taar Sa', { endingSwara: 'S', register: 'high' }],
  ['finish on the vadi', { endingSwara: 'G' }],
  ['use ".N R G"', { phrase: parseSwaras('.N R G') }],
  ['with Ga Ma Pa.', { phrase: parseSwaras('G M P') }],
  ['using dhage tete dha', { phrase: parseBolCells('DhaGeTeTeDha')[0] }],
  ['बेदम दुगुन', { gap: 'bedam', division: 2 }],
])('%j is fully understood', (hint, preferences) => {
  expect(parseHint(hint, CONTEXT)).toEqual({ preferences, unknownWords: [] });
});

test('words with no meaning here are reported', () => {
  expect(parseHint('a short monsoon mood', CONTEXT).unknownWords).toEqual(['monsoon', 'mood']);
});
