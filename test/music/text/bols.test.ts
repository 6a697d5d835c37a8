import { addCustomBol, formatCellText } from '../../../src/music/text';
import {
  BUNDLED_BOLS,
  formatBolInDevanagari,
  formatBolInLatin,
  PRIMARY_BOLS,
  SECONDARY_BOLS,
} from '../../../src/music/units';
import { parseCells } from '../../support/compositions';
import { pasteText, readPaste } from '../../support/pasteText';

function printBols(text, formatBol) {
  const [cells] = pasteText(text, { kind: 'bol' }).sections[0].layers;
  return cells
    .filter(Boolean)
    .map((cell) => cell.map(({ value }) => formatBol(value)).join(''))
    .join(' ');
}

test.each(['ताति ताके धिट धिट धा', 'तेत धी धि तिरकट', 'क्ड़धा घिड़नग धलांग'])(
  '%s prints as it was typed',
  (text) => {
    expect(printBols(text, formatBolInDevanagari)).toBe(text);
  },
);

test('तेत is one bol', () => {
  expect(pasteText('तेत').sections[0].layers[0][0]).toHaveLength(1);
});

test.each([
  ['TiRaKiTa kitataka tete', 'तिरकिट किटतक तेटे'],
  ['Ti Ta Dha', 'ति ता धा'],
  ['KiTaa TiTā', 'किता तिता'],
])('%s prints as %s', (text, expected) => {
  expect(printBols(text, formatBolInDevanagari)).toBe(expected);
});

test('a bol typed in Devanagari has a Latin spelling', () => {
  expect(printBols('क्ड़ घें थुं', formatBolInLatin)).toBe('kda ghen thun');
});

test.each([
  ['TiRaKiṬa', 'TiRaKiTa'],
  ['KiTa', 'KiTā'],
  ['ṬaDha', 'ṬaDha'],
])('the stored bols %s are exported as %s', (stored, expected) => {
  expect(formatCellText(parseCells(stored)[0], 'bol')).toBe(expected);
});

test('an unknown capitalised word is reported as a new bol', () => {
  expect(readPaste('Dha Jhan Dhin').newBols).toEqual(['jhan']);
});

test('every bundled bol has one key', () => {
  expect([...PRIMARY_BOLS, ...SECONDARY_BOLS].sort()).toEqual([...BUNDLED_BOLS.keys()].sort());
});

test.each([
  [' Ghen ', { value: ['ghen'] }],
  ['ghi', { value: ['ghi'] }],
  ['ghe', { value: ['ghe'] }],
  ['thun', { value: ['thun'] }],
  ['tirkit', { value: ['tirkit'] }],
  ['धलांग', { value: ['धलांग'] }],
  ['dha', { reason: 'Dha is already on the keypad.' }],
  ['<b>', { ok: false }],
])('adding the custom bol %j gives %j', (input, expected) => {
  expect(addCustomBol([], input)).toMatchObject(expected);
});
