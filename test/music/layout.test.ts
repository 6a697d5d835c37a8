import { getTaal, TAALS } from '../../src/music/catalog';
import { writeCells } from '../../src/music/edits';
import {
  describeCell,
  findCellAtPoint,
  findMatraBox,
  formatMarker,
  layOutNotation,
} from '../../src/music/notation';
import { buildSections, parseCells, unwrapResult } from '../support/compositions';
import { SCREEN_OPTIONS as OPTIONS } from '../support/engraving';
import { SURMALIKA } from '../support/pieces';

const listRowLengths = (sections, width) =>
  layOutNotation(sections, { ...OPTIONS, width }).rows.map(({ row }) => row.columns.length);

test.each([
  ['teentaal', 358, [8, 8]],
  ['teentaal', 288, [4, 4, 4, 4]],
  ['teentaal', 992, [16]],
  ['jhaptaal', 358, [5, 5]],
  ['dhamar', 358, [7, 7]],
  ['rudra', 358, [6, 5]],
  ['brahma', 358, [8, 8, 8, 4]],
])('%s at width %i breaks at vibhags into %j', (taalId, width, expected) => {
  expect(listRowLengths(buildSections('', taalId), width)).toEqual(expected);
});

test('a vibhag is split only when it cannot fit', () => {
  expect(listRowLengths(buildSections('DhaTiRaKiTaTaKaDhin '.repeat(4), 'keherwa'), 358)).toEqual([
    2, 2, 4,
  ]);
});

test('every bundled taal shows each matra once at the narrowest width', () => {
  for (const taal of TAALS) {
    const { rows } = layOutNotation(buildSections('', taal.id), { ...OPTIONS, width: 288 });
    expect(rows.flatMap(({ row }) => row.columns.map(({ matra }) => matra.marker))).toEqual(
      taal.matraMarkers,
    );
  }
});

test('the marker 10 has two Devanagari digits', () => {
  expect(formatMarker('10', 'devanagari')).toBe('१०');
});

test('a window keeps the rows that it overlaps, and cuts the last', () => {
  const window = { startIndex: 12, endIndex: 19 };
  const { rows } = layOutNotation(SURMALIKA.sections, OPTIONS, { window });
  expect(rows.map(({ startIndex, endIndex }) => [startIndex, endIndex])).toEqual([
    [8, 16],
    [16, 19],
  ]);
});

test('lengthening a part keeps the rows of later parts', () => {
  const lengthened = unwrapResult(
    writeCells(SURMALIKA, { partIndex: 0, layerIndex: 0, matraIndex: 48 }, parseCells('P')),
  );
  const [before, after] = [SURMALIKA, lengthened].map(
    ({ sections }) => layOutNotation(sections, OPTIONS).parts[1].rows[1],
  );
  expect(after.row).toBe(before.row);
  expect(after.startIndex).toBe(before.startIndex + 16);
});

test('an edit keeps every other row', () => {
  const edited = unwrapResult(
    writeCells(SURMALIKA, { partIndex: 0, layerIndex: 0, matraIndex: 9 }, parseCells('P')),
  );
  const before = layOutNotation(SURMALIKA.sections, OPTIONS).rows;
  const changed = layOutNotation(edited.sections, OPTIONS).rows.filter(
    ({ row }, index) => row !== before[index].row,
  );
  expect(changed.map(({ startIndex }) => startIndex)).toEqual([8]);
});

test('hit testing returns the matra whose box holds the point', () => {
  const layout = layOutNotation(SURMALIKA.sections, OPTIONS);
  const { x, y } = findMatraBox(layout, 53);
  expect(findCellAtPoint(layout, x + 1, y + 1)).toEqual({
    layerIndex: 0,
    matraIndex: 53,
  });
});

test('a cell is spoken with its matra, accent and notes', () => {
  expect(describeCell(getTaal('teentaal'), 9, parseCells('Pn')[0])).toBe(
    'Matra 9, khali, Pa, komal Ni',
  );
});

test('ornaments are spoken after their note', () => {
  expect(describeCell(getTaal('teentaal'), 2, parseCells("{S'n}(D)>P")[0])).toBe(
    'Matra 2, Dha with kan taar Sa komal Ni and khatka and meend, Pa',
  );
});
