import { formatLayer } from '../../support/compositions';
import { listOfferedNotes, pasteText, readPaste } from '../../support/pasteText';

test.each([
  ['Practise this G m P', ['G m P']],
  ['Guruji - G m P', ['G m P']],
  ['S R\nGm PD (slowly)', ['S R Gm PD', 'S R']],
  ['S R\nand after that we sing G m P', ['S R G m P', 'S R']],
  ['Sa Re Ga and Ma', ['S R G m']],
])('the notes among the words of %j are offered as %j', (text, expected) => {
  expect(listOfferedNotes(text)).toEqual(expected);
});

test.each(['G m P D\nsa ja na re', 'ग म प ध\nमो रा म न', 'G m P D\nda ra da ra'])(
  'the row under the notes of %j can be skipped',
  (text) => {
    expect(listOfferedNotes(text)).toEqual(['G m P D']);
  },
);

test.each(['G m P slowly', 'G m P D\nsa ja na re'])('no word of %j is left out unasked', (text) => {
  expect(readPaste(text).questions).toHaveLength(1);
});

test.each([
  'Pa Dha Ni Sa (high)',
  'Ni(low) Re Ga Ma',
  'komal Re Ga Ma Pa',
  'G m P D in dugun',
  'G R S\n3 times',
])('%j is refused, since its words change the notes', (text) => {
  expect(readPaste(text).insertion.ok).toBe(false);
});

test('the letters of skipped lyrics do not hide a question about the notes', () => {
  expect(listOfferedNotes('G M P D\nsa ja na re')).toEqual(['G M P D', 'G m P D']);
});

test.each([
  ['G R thrice', 'G R G R G R'],
  ['G R repeat 2 times', 'G R G R'],
  ['Dha Ti teen baar', 'Dha Ti Dha Ti Dha Ti'],
  ['ग रे दो बार', 'G R G R'],
  ['a) S R\nb) G m', 'S R G m'],
  ['i. S R\nii. G m', 'S R G m'],
  ['(S R\nd)x2', 'S R d S R d'],
  ['=> S R \\- G', 'S R - G'],
  ['Class (4:15-5:30)\nS R', 'S R'],
  ['Dha Ge\nTirakita', 'Dha Ge Tirakita'],
  ['Sa → Re; Ga', 'S R G'],
  ['S R G m I P', 'S R G m P'],
  ['Sa Re (komal) Ma (tivra)', 'S r M'],
])('%j reads as "%s" without a question', (text, expected) => {
  expect(formatLayer(pasteText(text))).toBe(expected);
});

test.each([
  ['[Antara]\n', 'Antara'],
  ['--- Antara ---\n', 'Antara'],
  ['2nd Taan\n', '2nd Taan'],
  ['Taan No. 2\n', 'Taan No. 2'],
  ['Avroh = ', 'Avroh'],
])('%j begins the part "%s"', (heading, expected) => {
  expect(pasteText(`S R\n${heading}P D`).sections[1].name).toBe(expected);
});

test('a raag named before the notes on their line gives them its forms', () => {
  expect(formatLayer(pasteText('Yaman - Ga Ma Pa'))).toBe('G M P');
});
