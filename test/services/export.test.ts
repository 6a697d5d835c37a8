import { buildFileName } from '../../src/services/export/fileName';
import { buildPdfHtml } from '../../src/services/export/pdfDocument';
import { wrapText } from '../../src/services/export/textWrap';
import { buildComposition, buildSections } from '../support/compositions';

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

test('a word wider than the page is broken', () => {
  expect(wrapText('a mmmmmm', 3.5)).toEqual(['a mm', 'mmm', 'm']);
});
