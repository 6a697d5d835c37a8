import { buildFileName } from '../../src/services/export/fileName';
import { buildPdfHtml } from '../../src/services/export/pdfDocument';
import { wrapText } from '../../src/services/export/pdfText';
import { buildComposition, buildSections } from '../support/compositions';
import { GAT_ENDING, SURMALIKA } from '../support/pieces';

const FONTS = { regular: 'AA==', semiBold: 'AQ==', devanagari: 'Ag==' };

test.each([
  ['Gat ending', 'Gat ending.pdf'],
  ['यमन की तिहाई', 'यमन की तिहाई.pdf'],
  ['../a/b: "c"?#1 50%', 'a b c 1 50.pdf'],
  ['...', 'Composition.pdf'],
])('the title %j is exported as %j', (title, expected) => {
  expect(buildFileName(title, 'pdf')).toBe(expected);
});

test('markup in the title, notes and section names stays text', () => {
  const markup = '</text><script>';
  const html = buildPdfHtml(
    buildComposition('', {
      title: markup,
      notes: markup,
      sections: buildSections('S', 'teentaal', markup),
    }),
    'latin',
    FONTS,
  );
  expect(html).not.toContain('<script>');
  expect(html.split('&lt;script&gt;')).toHaveLength(5);
});

test('a tihai is captioned with P, G and its landing', () => {
  expect(buildPdfHtml(GAT_ENDING, 'latin', FONTS)).toContain(
    'Damdar from sam · P 5 · G 1 · Lands on sam',
  );
});

test('Devanagari names the raag, the taal and the sections', () => {
  expect(buildPdfHtml(SURMALIKA, 'devanagari', FONTS)).toMatch(
    /राग भीमपलासी · तीनताल.*स्थायी.*अंतरा/,
  );
});

test('a long piece is numbered over several pages, with every note', () => {
  const html = buildPdfHtml(buildComposition('G '.repeat(512), { type: 'palta' }), 'latin', FONTS);
  expect(html.match(/>\d \/ \d</g)).toEqual(['>1 / 4<', '>2 / 4<', '>3 / 4<', '>4 / 4<']);
  expect(html.match(/>G</g)).toHaveLength(512);
});

test('a word wider than the page is broken', () => {
  expect(wrapText('a mmmmmm', 3.5)).toEqual(['a mm', 'mmm', 'm']);
});
