import * as fc from 'fast-check';
import { locateFailure } from '../../../src/music/text';
import {
  decodeComposition,
  encodeComposition,
} from '../../../src/services/storage/compositionFormat';
import '../../support/arbitraries';
import { formatLayer } from '../../support/compositions';
import { buildNewPiece, pasteText, readPaste } from '../../support/pasteText';

const readNotes = (text, raagId = 'bilawal') =>
  formatLayer(pasteText(text, { into: buildNewPiece({ raagId }) }));

test.each([
  ['Sa Re GA ma PaDha ni', 'S R G m PD N'],
  ['सा रे गम प धनि', 'S R Gm P DN'],
  ['Re(k) G_ Ma(t) m# ग_', 'r g M M g'],
  ['Ṡa Ṇi R̲e G̲a नि़॒ धं॒', "S' .N r g .n d'"],
  ["'NS ‘D S P S’", ".NS .D S P S'"],
  ['S – R — ऽ', 'S - R - -'],
  ['(S R)x2 (G)*3 ( (m)×2 P ) x 2', 'S R S R G G G m m P m m P'],
  ['||: S R :|| x3', 'S R S R S R'],
  ['S R G | x2', 'S R G S R G'],
  ['Dha Ge (3 times)', 'Dha Ge Dha Ge Dha Ge'],
  ['\uFEFF\u202AS\u00A0R\u202C G\u200B', 'S R G'],
  ['• _S R_\n2) **G m**', 'S R G m'],
  ['[08/01/27, 10:15] Guruji: Sa Re Ga Ma 🙏', 'S R G m'],
  ['P [S R] x2', 'P S R S R'],
  ['Ti (Dha Ge) 2 times', 'Ti Dha Ge Dha Ge'],
  ['1 - S R\n2 - G m', 'S R G m'],
  ['Bhari: Dha Ge\nKhali: Ta Ke', 'Dha Ge Ta Ke'],
  ['Ga\nMa(t)', 'G M'],
  ['Dha s s Dha', 'Dha - - Dha'],
  ['ता थेई तत', 'Ta Thei Tăt'],
  ['Sa Re Ga Ma.', 'S R G m'],
  ['Dha Dhin Dhin Dha.', 'Dha Dhin Dhin Dha'],
  ['.NS R.N S', '.NS R.N S'],
  ['S R , ,,Gm', 'S R , ,,Gm'],
  ['{N}d {GR}S m> r m>r (P) (P)x2', '{N}d {GR}S m> r m>r (P) P P'],
  ["SRGmP SRGmPDN S'-N-S' -R'S'-R'", "SRGmP SRGmPDN S'-N-S' -R'S'-R'"],
  ['dhage tirkit terekete katta', 'DhaGe Tirakita Tirakita KatTa'],
  ['Dha S DhaS DHIN', 'Dha - Dha- Dhin'],
  ['धागे तिरकिट धाऽ धिं गदिगन', 'DhaGe Tirakita Dha- Dhin GaDiGaNă'],
  ['dhatirakita dha-tirakitataka', 'DhaTirakita Dha-TiRaKiṬaTăKa'],
  ['dhirdhir Kitatak TIGDHA digdig dhāgetiTa', 'DhĭRaDhĭRa KiṬaTăKa TigDha DigDig DhaGeTiṬa'],
  ['Dha [SR] [.n]Ge', 'Dha SR .nGe'],
  ['12 34 5- १२ ३४ ५', '12 34 5- 12 34 5'],
  ['1 2 3 1 2 3 1 2 3', '1 2 3 1 2 3 1 2 3'],
  ['Bol: Dha Dhin\nBol: Tin Ta', 'Dha Dhin Tin Ta'],
])('%j reads as "%s" without a question', (text, expected) => {
  expect(readNotes(text)).toBe(expected);
});

test.each([
  ['bhairavi', 'r g m d n'],
  ['yaman', 'R G M D N'],
  ['khamaj', 'R G m D N'],
])('unmarked syllables take the forms of %s', (raagId, expected) => {
  expect(readNotes('Re Ga Ma Dha Ni', raagId)).toBe(expected);
});

test('a syllable that is printed with its mark elsewhere is shuddha without it', () => {
  expect(readNotes('म॑ प म ग', 'yaman')).toBe('M P m G');
});

test.each([
  ['Sargam\nS R G', 'Sargam'],
  ['Teen Taal ke bol\nDha Dhin', 'Teen Taal ke bol'],
  ['S R G m\nJa- go Mo- han', 'Ja- go Mo- han'],
  ['Vadi: Ga\nS R', 'Vadi: Ga'],
  ['Taans:\nTaan 1: S R', 'Taans:'],
])('%j lists "%s" as skipped', (text, expected) => {
  expect(readPaste(text)).toMatchObject({ skipped: [expected], questions: [] });
});

test.each([
  ['S R\nG Q', 'Line 2, “Q”: “Q” is not a swara.'],
  ['S R\nS% R% G%', 'Line 2, “S%”'],
  ['Sa Re\nGaaa Maaa', 'Line 2, “Gaaa”'],
  ['dha ge\ntakdum dhilang', '“takdum” is not a known bol'],
  ['Raag Yaman: N R G Maaa', 'Line 1, “Maaa”'],
  ['SRGmPDNSR', 'It has 9 units'],
  ['Sa(k) Re', 'Sa has no komal form'],
  ['S R G\nx3', 'Line 2, “x3”'],
  ['(S R', 'never closed'],
  ['(S R) G', 'needs its count'],
  ['S(RG)x2', 'whole matras'],
  ['{SRGm}P', 'A kan is 1 to 3 swaras'],
  ['m > r', 'meend goes right after'],
  ['dha xyz', '“xyz” is not a known bol'],
  ['dhakitatak', 'It could be DhaKiTaTaKa or Dha-KiTaTaKa'],
  ['((S R)x999)x999999999', 'up to 2048 matras'],
  ['# Section\n(S)x1500\n'.repeat(3), 'up to 2048 matras'],
  ['# Section (Waltz)\nS', '“Waltz” is not a known taal'],
  [`Antara ${'1'.repeat(24)}\nS R`, 'up to 30 characters'],
  ['Taan 1 (from 17): S R', 'nothing can start on matra 17'],
  ['Taan 1 (lands on 40): S R', 'no matra 40 to land on'],
  ['See you on Monday', 'no notation'],
])('%j is refused with "%s"', (text, expected) => {
  expect(readPaste(text).insertion.reason).toContain(expected);
});

test.each([
  ['S R\r\n\r\nG Q m', 'Q'],
  ['> *Sthayi:*\n> 1. \u200ES R’’ G', 'R’’'],
  ['Sthayi:-S|Rx G', 'Rx'],
])('the failure in %j is located at %j', (text, expected) => {
  const { start, end } = locateFailure(text, readPaste(text).insertion);
  expect(text.slice(start, end)).toBe(expected);
});

test('a surmalika refuses bols and says why', () => {
  const { insertion } = readPaste('Dha Dhin Dhin Dha', {
    into: buildNewPiece({ type: 'surmalika' }),
  });
  expect(insertion.reason).toContain('A surmalika uses swaras only');
});

test('any text is refused or gives a composition that can be stored', () => {
  const anyFragment = fc.constantFrom(
    ..."S r ( ) )x2 (k) [ ] { } > ' . , - — # ~ | ||: Dha dha सा ि X 0 2 99 :".split(' '),
    ...[
      'Layer 2',
      '# Section',
      'Taan',
      '(from 9)',
      'Taal: Rupak',
      'Lands on: ',
      'Starts on: ',
      'Title: ',
      'Tempo: ',
    ],
    ...['Aamad notation: tihai in bols\n', ' ', ' ', ' ', '\t', '\n', '\n'],
  );
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: anyFragment, maxLength: 14 })),
      (text) => {
        const { insertion } = readPaste(text);
        const stored =
          insertion.ok && decodeComposition(encodeComposition(insertion.value.composition));
        expect(insertion.ok ? stored.ok : insertion.reason.length > 0).toBe(true);
      },
    ),
    { numRuns: 1500 },
  );
});
