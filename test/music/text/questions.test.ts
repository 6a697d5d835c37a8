import { insertText } from '../../../src/services/editor/commands/text';
import { createTestEditor } from '../../support/editorHarness';
import { buildNewPiece, listOfferedNotes, readPaste } from '../../support/pasteText';

test.each([
  [',N R G', [',N R G', '.N R G', 'N R G']],
  ['Dha, Dhin', ['Dha, Dhin', 'Dha Dhin']],
  ['N.R S', ['N.R S', '.NR S', "N'R S"]],
  ['P D N S.', ['P D N S', 'P D N .S', "P D N S'"]],
  ["Ga Ma' Pa Ma", ["G m' P m", 'G M P m']],
  ["D N 'S", ['D N .S', "D N S'"]],
  ['(S)n D', ['(S)n D', '{S}n D']],
  ['S R G M', ['S R G M', 'S R G m']],
  ['G -- R', ['G -- R', 'G - - R']],
  ['S/G R/m', ['S G R m', 'SG Rm']],
  ['S—R', ['S-R', 'S--R']],
  ['Sa-Re-Ga', ['S-R-G', 'S R G', 'SRG']],
  ['- S R\n- G m', ['- S R - G m', 'S R G m']],
  ['S R\tG m', ['S R G m', 'SR Gm']],
  ['Sa S Re S', ['S S R S', 'S - R -']],
  ['Sa Re ga Ma', ['S R G m', 'S R g m']],
  ['Sa Pa SA', ['S P S', "S P S'"]],
  ['Guruji Special\nDha Dhin', ['Guruji Special Dha Dhin', 'Dha Dhin']],
  ['Dha Ge\n1 2 3 1 2 3', ['Dha Ge', 'Dha Ge 1 2 3 1 2 3']],
  ['1 Dha Ge\n2 Dha Ti', ['1 Dha Ge 2 Dha Ti', 'Dha Ge Dha Ti']],
  ['DhaTete', ['DhaTete', 'DhaTeṬe']],
  ['tirakitataka', ['TirakitaTăKa', 'TiRaKiṬaTăKa']],
  ['तिट कत गदि', ['TiṬa Kăt GaDi', 'TiṬa KaTă GaDi']],
  ['dha-ge na', ['Dha-Ge Na', 'Dha Ge Na', 'DhaGe Na']],
  ['D N* S', ["D N' S", 'D .N S', 'D n S']],
  ['N’ S S”', ["N' S S'", ".N S S'", "N' S .S"]],
  ['G R - twice', ['G R - G R -', 'G R G R']],
  ['Matra 1: S | R G | m\nMatra 9: P D', ['S R G m P D', 'S R G m ~ ~ ~ ~ P D']],
  ['G... R', ['G R', 'G - R']],
  ['G _ R', ['G - R', 'G , R', 'G R']],
  ['Dha . Ge .', ['Dha - Ge -', 'Dha , Ge ,', 'Dha Ge']],
  ['Dha Ge .\nDha Ti', ['Dha Ge - Dha Ti', 'Dha Ge , Dha Ti', 'Dha Ge Dha Ti']],
  ['S _R_ G', ['S R G', 'S r G']],
  ['S (_R_) G', ['S (R) G', 'S (r) G']],
  ['TeTe Dha 2', ['TeṬe Dha 2', 'TeṬe Dha TeṬe Dha']],
  ['Ge Dha - 2', ['Ge Dha - 2', 'Ge Dha Ge Dha', 'Ge Dha - Ge Dha -']],
  ['G R - 2', ['G R G R', 'G R - G R -']],
  ['Garima\nS R G', ['GRm S R G', 'S R G']],
  ['तिटकत', ['TiṬaKăt', 'TiṬaKaTă']],
])('%j offers %j', (text, expected) => {
  expect(listOfferedNotes(text)).toEqual(expected);
});

test.each([
  ['S R G .', 'S R G'],
  ['_S R G_', 'S R G'],
  ['S _P_ G', 'S P G'],
  ['_Dha_ Dhin', 'Dha Dhin'],
  ['Ta Thei 1 2 3', 'Ta Thei 1 2 3'],
])('%j has the one reading %j', (text, expected) => {
  expect(listOfferedNotes(text)).toEqual([expected]);
});

test('a reading that does not parse is not offered', () => {
  expect(listOfferedNotes('SRGmPDNS, R')).toEqual(['SRGmPDN.S R', 'SRGmPDNS R']);
});

test('bars that miss the vibhags offer the start that fits them', () => {
  const into = buildNewPiece({ taalId: 'rupak' });
  expect(listOfferedNotes('G R | S - - | G m', { into })).toEqual([
    'G R S - - G m',
    '~ ~ ~ ~ ~ G R S - - G m',
  ]);
});

test('a mark is asked about once for the whole text', () => {
  expect(readPaste('Sthayi: Sa, Re, Ga\nAntara: Pa, Dha, Ni').questions).toHaveLength(1);
});

test('a line that an answer leaves out is listed as skipped', () => {
  const text = 'G G R -\nga ga ri -';
  const answers = { [readPaste(text).questions[0].prompt]: 'skip' };
  expect(readPaste(text, { answers }).skipped).toEqual(['ga ga ri -']);
});

test('the command writes nothing while a question is unanswered', () => {
  const editor = createTestEditor();
  editor.dispatch(insertText({ text: 'Sa, Re' }));
  expect(editor.readLayer()).toBe('');
});
