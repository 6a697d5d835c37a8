import * as fc from 'fast-check';
import { getContextsAfter, layOutPrintedRows, listMatras } from '../../src/music/notation';
import { findWrittenRange } from '../../src/music/model';
import { buildPdfHtml } from '../../src/services/export/pdfDocument';
import { chunkItems } from '../../src/utils/arrays';
import { anyComposition } from '../support/arbitraries';
import { buildComposition, buildParts, buildSections, repeatPhrase } from '../support/compositions';
import {
  BOL_DRILL_SHEET,
  ORNAMENTED_SARGAM,
  padToMatra,
  SWARA_DRILL_SHEET,
  YAMAN_LESSON,
} from '../support/notationPieces';
import { FARMAISHI, FARMAISHI_TEXT, GAT_ENDING, LATE_TIHAI } from '../support/pieces';

const FONTS = { regular: 'AA==', semiBold: 'AQ==', devanagari: 'Ag==' };
const PRINT_STYLE = {
  script: 'latin',
  scale: 0.8,
  width: 535,
  minFontSize: 9,
  maxFontSize: 12.5,
  minColumnWidth: 20,
};

const listPages = (composition, script = 'latin') =>
  buildPdfHtml(composition, script, FONTS).match(/<svg.*?<\/svg>/gs);

/** The text of each line or glyph, in drawing order. */
const listTexts = (composition, script = 'latin') =>
  listPages(composition, script)
    .join('')
    .match(/<text.*?<\/text>/g)
    .map((element) => element.replace(/<.*?>/g, ''));

const countTexts = (composition, expected) =>
  listTexts(composition).filter((text) => text === expected).length;

function layOutRows(text: string, taalId = 'teentaal') {
  const [section] = buildSections(text, taalId);
  const matras = listMatras(section, findWrittenRange([section]), getContextsAfter(undefined, 1));
  return layOutPrintedRows(matras, PRINT_STYLE);
}

const formatMarkers = (row) => row.columns.map(({ matra }) => matra.marker ?? '.').join('');

describe('rows', () => {
  test('begin at the first matra of the part, with the markers rotated', () => {
    const rows = layOutRows(padToMatra(9, 'G '.repeat(64)));
    expect(rows.map(formatMarkers)).toEqual(new Array(4).fill('0...3...X...2...'));
  });

  test('end with a landing stroke', () => {
    expect(layOutRows('GR '.repeat(32) + 'S').map(formatMarkers)).toEqual([
      'X...2...0...3...',
      'X...2...0...3...X',
    ]);
  });

  test('end with a landing stroke where an avartan takes two', () => {
    const rows = layOutRows('DhaGe '.repeat(16) + 'Dha');
    expect(rows.map(formatMarkers)).toEqual(['X...2...', '0...3...X']);
  });

  test('keep a line that runs just past an avartan whole', () => {
    expect(layOutRows(padToMatra(15, 'GR '.repeat(18) + 'S')).map(formatMarkers)).toEqual([
      '..X...2...0...3...X',
    ]);
  });

  test('hold two avartans of a short taal', () => {
    expect(layOutRows('S '.repeat(12), 'dadra').map(formatMarkers)).toEqual(['X..0..X..0..']);
  });

  test('share their columns, whichever row has the dense matras', () => {
    const [first, second] = layOutRows(`SRGmPD ${'S '.repeat(30)} DPmGRS`);
    expect(second.columns.map(({ x }) => x)).toEqual(first.columns.map(({ x }) => x));
  });
});

describe.each(['latin', 'devanagari'])('in %s', (script) => {
  test.each([
    ['a gat and six taans', YAMAN_LESSON, 1],
    ['a drill sheet of swaras', SWARA_DRILL_SHEET, 2],
    ['a drill sheet of bols', BOL_DRILL_SHEET, 2],
    ['a farmaishi', FARMAISHI, 1],
  ])('%s has the expected page count', (_, composition, expected) => {
    expect(listPages(composition, script)).toHaveLength(expected);
  });

  test('no text is under 9 points', () => {
    const html = [ORNAMENTED_SARGAM, BOL_DRILL_SHEET, FARMAISHI]
      .flatMap((piece) => listPages(piece, script))
      .join('');
    expect(Math.min(...html.match(/(?<=font-size=")[\d.]+/g).map(Number))).toBe(9);
  });
});

describe('tihais', () => {
  test('are captioned with their start, form, P, G and landing', () => {
    expect(listTexts(GAT_ENDING)).toContain('from sam · damdar, P 5, G 1 · lands on sam');
  });

  test('are each tinted and captioned', () => {
    const html = listPages(SWARA_DRILL_SHEET).join('');
    const parts = html.split('From matra').slice(1);
    expect(
      parts.filter((part) => /lands on sam.*phrase-0.*phrase-1.*phrase-2/.test(part)),
    ).toHaveLength(16);
  });

  test.each([
    ['latin', /class="fail">1 (matra )?late/],
    ['devanagari', /class="fail">सम से १ मात्रा बाद/],
  ])('that miss say so in %s', (script, expected) => {
    expect(listPages(LATE_TIHAI, script)[0]).toMatch(expected);
  });
});

describe('a chakradar', () => {
  test('prints its palla once, with a repeat sign', () => {
    expect([countTexts(FARMAISHI, 'Kre'), countTexts(FARMAISHI, '×3')]).toEqual([1, 1]);
  });

  test('says which strokes fall on sam', () => {
    expect(listTexts(FARMAISHI)).toContain(
      'On sam: Dha at matra 17 of palla 1, Dha at matra 22 of palla 2, Dha at matra 27 of palla 3',
    );
  });

  test('keeps the notes before and after its pallas', () => {
    const texts = listTexts(
      buildComposition(`Thei Thei ${FARMAISHI_TEXT} , Tun`, { firstMatra: 15 }),
    );
    expect(texts.filter((text) => /^(Thei|Kre|×3|Tun)$/.test(text))).toEqual([
      'Thei',
      'Thei',
      'Kre',
      '×3',
      'Tun',
    ]);
  });

  test('gives the length of a palla’s last fraction of a matra', () => {
    const palla = ['Kre', 'Dhet', ...repeatPhrase('Te Te Dha').split(' ')];
    const cells = chunkItems([...palla, ...palla, ...palla, '-'], 2).map((cell) => cell.join(''));
    const texts = listTexts(buildComposition(cells.join(' ')));
    expect(texts.filter((text) => /^(Kre|Dhet|Te|Dha|0.5 matra)$/.test(text))).toEqual([
      ...palla,
      '0.5 matra',
    ]);
  });

  test.each([
    ['one palla is spelt differently', FARMAISHI_TEXT.replace('DhaGe', 'DhaGhe')],
    ['another layer does not repeat with it', [FARMAISHI_TEXT, padToMatra(40, 'S')]],
  ])('prints in full if %s', (_, layerTexts) => {
    expect(countTexts(buildComposition(layerTexts), 'Kre')).toBe(3);
  });
});

test('a long piece prints every note on numbered pages', () => {
  const piece = buildComposition('G '.repeat(512), { type: 'palta' });
  expect(listTexts(piece).filter((text) => text.includes('/'))).toEqual(['1 / 2', '2 / 2']);
  expect(countTexts(piece, 'G')).toBe(512);
});

test('any piece without a chakradar prints each of its units once', () => {
  fc.assert(
    fc.property(anyComposition, (composition) => {
      const units = composition.sections.flatMap(({ layers }) => layers.flat(2)).filter(Boolean);
      const html = listPages({ ...composition, type: 'palta' }).join('');
      expect(html.split('class="note"')).toHaveLength(units.length + 1);
    }),
    { numRuns: 20 },
  );
});

test('later pages carry the title', () => {
  expect(listPages(SWARA_DRILL_SHEET)[1]).toContain('>Drill sheet<');
});

test('a blank part is not printed', () => {
  expect(listPages(buildParts({ Gat: 'S R', Empty: '' }))[0]).not.toContain('Empty');
});

test('a blank avartan inside a part is counted instead of printed', () => {
  expect(listTexts(buildComposition(`S R ${'~ '.repeat(20)} G`))).toContain(
    'after 20 blank matras · from matra 7',
  );
});

test('a change of taal inside a part is named', () => {
  const sections = [...buildSections('S '.repeat(16)), ...buildSections('R G m', 'rupak')];
  expect(listTexts(buildComposition('', { sections }))).toContain('Rupak · from sam');
});

test('a piece without swaras names no raag and no komal', () => {
  expect(listTexts(buildComposition(repeatPhrase('DhaGe TeTe Dha', '-'))).join()).not.toMatch(
    /Raag|Bilawal|komal/,
  );
});

test('the key explains the signs that the piece uses', () => {
  expect(listTexts(buildComposition('{.n}S R> G'))).toContain(
    'r g d n: komal · Dot below: mandra · Raised note: kan · Arc above: meend',
  );
});

test.each([
  ['a lesson', YAMAN_LESSON],
  ['a drill sheet', BOL_DRILL_SHEET],
  ['a sargam', ORNAMENTED_SARGAM],
  ['a farmaishi', FARMAISHI],
  ['a tihai in thirds', buildComposition('SRG mSR GmS RGm', { firstMatra: 13 })],
])('%s in Devanagari has no Latin letter or digit', (_, composition) => {
  expect(listTexts({ ...composition, title: 'पाठ' }, 'devanagari').join()).not.toMatch(
    /[a-z\d⅓-⅞]/i,
  );
});
