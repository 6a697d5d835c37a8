import {
  ALL_MATRAS,
  layOutNotation,
  listShownRanges,
  updateRetainedRanges,
} from '../../src/music/notation';
import { buildParts, buildSections } from '../support/compositions';
import { SCREEN_OPTIONS } from '../support/engraving';
import { padToMatra } from '../support/notationPieces';

const GAT = padToMatra(9, 'G '.repeat(16));

/** The gat fills matras 0 to 31, and the taan begins at 32. */
function buildInput(taanText: string, partIndex: number, matraIndex: number, laterParts = {}) {
  const { sections } = buildParts({ Gat: GAT, Taan: taanText, ...laterParts });
  return { sections, cursor: { partIndex, matraIndex } };
}

/** Lays out the last of `inputs`, after the editor has passed through each. */
function layOutAfter(inputs, initialRanges = new Map()) {
  let retained = initialRanges;
  for (let index = 1; index < inputs.length; index++) {
    retained = updateRetainedRanges(retained, inputs[index - 1], inputs[index]);
  }
  const shownRanges = listShownRanges(inputs.at(-1), retained);
  return layOutNotation(inputs.at(-1).sections, SCREEN_OPTIONS, { shownRanges });
}

const listRowStarts = (layout) => layout.rows.map(({ startIndex }) => startIndex);

test('blank rows before and after each part fold', () => {
  expect(listRowStarts(layOutAfter([buildInput('S R', 0, 8)]))).toEqual([8, 16, 32]);
});

test('a piece with one part folds nothing', () => {
  const input = { sections: buildSections(GAT), cursor: { partIndex: 0, matraIndex: 8 } };
  expect(listRowStarts(layOutAfter([input]))).toEqual([0, 8, 16, 24]);
});

test('a blank row between notes stays', () => {
  const input = buildInput(`S ${'~ '.repeat(15)} R`, 0, 8);
  expect(listRowStarts(layOutAfter([input]))).toEqual([8, 16, 32, 40, 48]);
});

test('a wholly blank part shows every row', () => {
  expect(listRowStarts(layOutAfter([buildInput('', 0, 8)]))).toEqual([8, 16, 32, 40]);
});

test('a blank section of a part keeps a row for its heading', () => {
  const input = buildInput('S', 0, 8);
  const sections = [...input.sections, ...buildSections('', 'jhaptaal')];
  expect(listRowStarts(layOutAfter([{ ...input, sections }]))).toContain(48);
});

test('the row of the cursor stays', () => {
  expect(listRowStarts(layOutAfter([buildInput('S', 0, 24)]))).toEqual([8, 16, 24, 32]);
});

test('an unfolded part shows every row', () => {
  const layout = layOutAfter([buildInput('S', 0, 8)], new Map([[0, ALL_MATRAS]]));
  expect(listRowStarts(layout)).toEqual([0, 8, 16, 24, 32]);
});

test('a tap in another part folds nothing', () => {
  const before = buildInput('S', 0, 24);
  const after = { ...before, cursor: { partIndex: 1, matraIndex: 32 } };
  expect(listRowStarts(layOutAfter([before, after]))).toEqual([8, 16, 24, 32]);
});

test('the first key in a blank part folds nothing', () => {
  const inputs = [buildInput('', 1, 40), buildInput(padToMatra(9, 'S'), 1, 41)];
  expect(listRowStarts(layOutAfter(inputs))).toEqual([8, 16, 32, 40]);
});

test('a line written at once folds the blank rows of its part', () => {
  const inputs = [buildInput('', 1, 32), buildInput(padToMatra(9, 'S R G'), 1, 43)];
  expect(listRowStarts(layOutAfter(inputs))).toEqual([8, 16, 40]);
});

test('adding a part folds the one that was being written', () => {
  const taan = padToMatra(9, 'S');
  const inputs = [
    buildInput('', 1, 40),
    buildInput(taan, 1, 41),
    buildInput(taan, 2, 48, { Next: '' }),
  ];
  expect(listRowStarts(layOutAfter(inputs))).toEqual([8, 16, 40, 48, 56]);
});

test('an added blank avartan is shown', () => {
  const inputs = [buildInput('S', 1, 32), buildInput(`S ${'~ '.repeat(31)}`, 1, 48)];
  expect(listRowStarts(layOutAfter(inputs))).toEqual([8, 16, 32, 40, 48, 56]);
});

test('a cursor past a middle part gets a cell between the parts', () => {
  const [gat, taan] = layOutAfter([buildInput('S', 0, 32)]).parts;
  expect(gat.nextSamTop).toBeGreaterThan(gat.rows.at(-1).top);
  expect(taan.rows[0].top).toBeGreaterThan(gat.nextSamTop + 44);
});
