import * as fc from 'fast-check';
import { engraveRow, layOutNotation, layOutPrintedRows } from '../../src/music/notation';
import { SUSTAIN } from '../../src/music/units';
import { setOrnaments } from '../../src/music/units/unit';
import { anyCell, anySwara, anyTaal } from '../support/arbitraries';
import { SCREEN_OPTIONS } from '../support/engraving';

const TOLERANCE = 0.01;

const anyOrnaments = fc.record({
  kan: fc.array(anySwara, { maxLength: 3 }),
  meend: fc.boolean(),
  khatka: fc.boolean(),
});
const anyOrnamentedSwara = fc.tuple(anySwara, anyOrnaments).map((pair) => setOrnaments(...pair));
const anyOrnamentedCell = fc.array(fc.oneof(anyOrnamentedSwara, anySwara, fc.constant(SUSTAIN)), {
  minLength: 1,
  maxLength: 8,
});

const anySection = anyTaal.chain(({ id, matras }) => {
  const anyLayer = fc.array(fc.oneof(anyOrnamentedCell, anyCell), {
    minLength: matras,
    maxLength: matras,
  });
  return fc
    .array(anyLayer, { minLength: 1, maxLength: 2 })
    .map((layers) => ({ name: '', taalId: id, avartans: 1, layers }));
});
const anyScript = fc.constantFrom('latin', 'devanagari');

const anyScreenRows = fc
  .tuple(anySection, anyScript, fc.integer({ min: 264, max: 1000 }))
  .map(([section, script, width]) =>
    layOutNotation([section], { ...SCREEN_OPTIONS, script, width }).rows.map(({ row }) => row),
  );

const anyPrintedRows = fc
  .tuple(anyScreenRows, anyScript, fc.constantFrom(0.8, 0.64), fc.boolean())
  .map(([rows, script, scale, isCondensed]) =>
    layOutPrintedRows(
      rows.flatMap((row) => row.columns.map(({ matra }) => matra)),
      {
        script,
        scale,
        isCondensed,
        width: 535,
        minFontSize: 9,
        maxFontSize: 12.5,
        minColumnWidth: 20,
      },
    ),
  );

const listGlyphs = (layer) => layer.cells.flat().flatMap(({ glyphs }) => glyphs);

/** The bounding box of every letter, bracket, dot, line and arc. */
function listInkBoxes(layer) {
  const glyphBoxes = listGlyphs(layer).flatMap(({ box, marks, text }) =>
    [box, ...marks].map((inkBox) => ({ ...inkBox, text })),
  );
  return [...glyphBoxes, ...layer.groupArcs, ...layer.meendArcs];
}

function doBoxesOverlap(first, second) {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return width > TOLERANCE && height > -TOLERANCE;
}

function containsBox(outer, inner) {
  return (
    inner.x >= outer.x - TOLERANCE &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width + TOLERANCE &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

describe.each([
  ['on screen', anyScreenRows, 12],
  ['in print', anyPrintedRows, 9],
])('%s', (_, anyRows, minFontSize) => {
  const layers = fc
    .sample(anyRows, 40)
    .flat()
    .flatMap((row) =>
      engraveRow(row).map((layer, index) => ({
        ...layer,
        box: { ...row.bands[index], x: 0, width: row.style.width },
      })),
    );

  test('no two marks touch', () => {
    const collisions = layers.map(listInkBoxes).flatMap((boxes) =>
      boxes.flatMap((box, index) =>
        boxes
          .slice(index + 1)
          .filter((other) => doBoxesOverlap(box, other))
          .map((other) => [box, other]),
      ),
    );
    expect(collisions.slice(0, 3)).toEqual([]);
  });

  test('no mark leaves its layer of the row', () => {
    const outside = layers.flatMap((layer) =>
      listInkBoxes(layer).filter((box) => !containsBox(layer.box, box)),
    );
    expect(outside.slice(0, 3)).toEqual([]);
  });

  test('no edge of a tint can cut a letter', () => {
    const cutSlots = layers
      .flatMap(({ slots }) => slots)
      .filter((slot) => slot.placed?.glyphs.some(({ box }) => !containsBox(slot, box)));
    expect(cutSlots.slice(0, 3)).toEqual([]);
  });

  test(`the smallest text is ${minFontSize} points`, () => {
    const fontSizes = new Set(layers.flatMap(listGlyphs).map(({ fontSize }) => fontSize));
    expect(Math.min(...fontSizes)).toBe(minFontSize);
  });
});
