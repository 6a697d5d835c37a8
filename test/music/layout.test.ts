import * as fc from 'fast-check';
import { getTaal } from '../../src/music/catalog';
import { writeCells } from '../../src/music/edits';
import {
  describeCell,
  findCellAtPoint,
  findMatraBox,
  layOutCell,
  layOutNotation,
} from '../../src/music/notation';
import { anyComposition } from '../support/arbitraries';
import { buildSections, parseCells, unwrapResult } from '../support/compositions';
import { SURMALIKA } from '../support/pieces';

const OPTIONS = {
  width: 358,
  script: 'latin',
  scale: 1,
  minFontSize: 12,
  minColumnWidth: 44,
  headingHeight: 0,
};

const listRowLengths = (sections, width) =>
  layOutNotation(sections, { ...OPTIONS, width }).rows.map(({ row }) => row.columns.length);
const layOutText = (text, script) =>
  layOutCell(
    { units: parseCells(text)[0], width: 288, previousBol: null, isProportional: false },
    { ...OPTIONS, script },
  );

test.each([
  ['teentaal', 358, [8, 8]],
  ['teentaal', 288, [4, 4, 4, 4]],
  ['teentaal', 992, [16]],
  ['jhaptaal', 358, [5, 5]],
  ['dhamar', 358, [7, 7]],
])('%s at width %i breaks at vibhags into %j', (taalId, width, expected) => {
  expect(listRowLengths(buildSections('', taalId), width)).toEqual(expected);
});

test('a vibhag is split only when it cannot fit', () => {
  expect(listRowLengths(buildSections('DhaTiRaKiTaTaKaDhin '.repeat(4), 'keherwa'), 358)).toEqual([
    2, 2, 4,
  ]);
});

test('a cell wider than a row wraps onto two lines', () => {
  const { glyphs } = layOutText('Tirakita'.repeat(8), 'latin');
  expect(new Set(glyphs.map((glyph) => glyph.baselineY)).size).toBe(2);
});

test.each([
  ['rM-,', 'रे म – ,'],
  ['Dha-TiRaKiṬaTăKa', 'धा ऽ ति र कि ट त क'],
  ['GhenKda', 'घेन् क्दा'],
])('%s is spelt "%s" in Devanagari', (text, expected) => {
  expect(
    layOutText(text, 'devanagari')
      .glyphs.map((glyph) => glyph.text)
      .join(' '),
  ).toBe(expected);
});

test('below a letter come the komal line, the dot and then the arc', () => {
  const { glyphs, arc } = layOutText('.nS', 'devanagari');
  const [komalLine, dot] = glyphs[0].marks;
  expect(komalLine.y + komalLine.height).toBeLessThan(dot.y);
  expect(dot.y + dot.height).toBeLessThan(arc.y + arc.height / 2);
});

test('an edit keeps the rows of other avartans', () => {
  const edited = unwrapResult(
    writeCells(SURMALIKA, { partIndex: 0, layerIndex: 0, matraIndex: 9 }, parseCells('P')),
  );
  const before = layOutNotation(SURMALIKA.sections, OPTIONS).rows;
  const changed = layOutNotation(edited.sections, OPTIONS).rows.filter(
    ({ row }, index) => row !== before[index].row,
  );
  expect(changed.map(({ row }) => row.startIndex)).toEqual([0, 8]);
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

test('no glyph leaves its cell or is set under 12 points', () => {
  fc.assert(
    fc.property(
      anyComposition,
      fc.constantFrom('latin', 'devanagari'),
      fc.integer({ min: 264, max: 1000 }),
      ({ sections }, script, width) => {
        const options = { ...OPTIONS, script, width };
        const slots = layOutNotation(sections, options)
          .rows.flatMap(({ row }) => row.columns)
          .flatMap(({ cells, width }) =>
            cells.filter(Boolean).map((units) => ({
              units,
              width,
              previousBol: null,
              isProportional: cells.length > 1,
            })),
          );
        const illegible = slots.filter((slot) => {
          const { fontSize, glyphs } = layOutCell(slot, options);
          return (
            fontSize < 12 ||
            glyphs.some(
              (glyph) =>
                glyph.centerX < glyph.width / 2 || glyph.centerX + glyph.width / 2 > slot.width,
            )
          );
        });
        expect(illegible).toEqual([]);
      },
    ),
    { numRuns: 60 },
  );
});
