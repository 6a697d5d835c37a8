import { TICKS_PER_MATRA } from '../../src/music/model';
import { engraveRow, layOutInline, listTextRuns, listTints } from '../../src/music/notation';
import { parseCells } from '../support/compositions';
import { engraveText, layOutText } from '../support/engraving';

const engraveCell = (text, script = 'latin') => engraveText(text, { script })[0].cells[0];
const listTexts = (units) => units.flatMap(({ glyphs }) => glyphs.map(({ text }) => text));
const listOpenEnds = ({ meendArcs }) => meendArcs.map((arc) => [arc.isStartOpen, arc.isEndOpen]);

test.each([
  ['rM-,', 'रे म – ,'],
  ['Dha-TiRaKiṬaTăKa', 'धा ऽ ति र कि ट त क'],
  ['GhenKda', 'घेन् क्दा'],
  ['{ND}(P)', 'नि ध ( प )'],
])('%s is spelt "%s" in Devanagari', (text, expected) => {
  expect(listTexts(engraveCell(text, 'devanagari')).join(' ')).toBe(expected);
});

test('a cell wider than a row wraps onto two lines', () => {
  const units = engraveCell('Tirakita'.repeat(8));
  expect(new Set(units.map(({ note }) => note.baselineY)).size).toBe(2);
});

test('below a letter come the komal line, the dot and then the arc', () => {
  const [{ cells, groupArcs }] = engraveText('.nS', { script: 'devanagari' });
  const [komalLine, dot] = cells[0][0].note.marks;
  expect(komalLine.y + komalLine.height).toBeLessThan(dot.y);
  expect(dot.y + dot.height).toBeLessThan(groupArcs[0].y);
});

test('a kan is small, raised and before its note', () => {
  const [grace, note] = engraveCell('{D}P')[0].glyphs;
  expect(grace.fontSize).toBeLessThan(note.fontSize);
  expect(grace.baselineY).toBeLessThan(note.baselineY - note.fontSize / 2);
  expect(grace.centerX).toBeLessThan(note.box.x);
});

test('a meend runs over holds and a vibhag to the next swara', () => {
  const [{ cells, meendArcs }] = engraveText('S R P> - - G m');
  expect(meendArcs).toHaveLength(1);
  expect(Math.abs(meendArcs[0].x - cells[2][0].note.centerX)).toBeLessThan(2);
  expect(Math.abs(meendArcs[0].x + meendArcs[0].width - cells[5][0].note.centerX)).toBeLessThan(2);
});

test('a meend stays open across row breaks and avartans', () => {
  const rows = engraveText(`S R G m P D N S'> ${'- '.repeat(9)} P`);
  expect(rows.map(listOpenEnds)).toEqual([[[false, true]], [[true, true]], [[true, false]], []]);
});

test.each([',', '~', 'Dha'])('a meend stops before "%s"', (interruption) => {
  const [row] = layOutText(`P> - ${interruption} G`);
  const [{ meendArcs }] = engraveRow(row);
  expect(meendArcs.map((arc) => arc.x + arc.width)).toEqual([row.columns[2].x]);
});

test('only the layers of a row that have a kan or a meend grow', () => {
  const rows = layOutText(['{R}S R G m P D N S (S) R G m P D N S', 'S '.repeat(15) + 'P> G']);
  const grownLayers = rows.map((row) => row.bands.map(({ height }) => height > 44));
  expect(grownLayers).toEqual([
    [true, false],
    [false, true],
    [false, true],
    [false, false],
  ]);
});

test('five against seven are spaced evenly across one column', () => {
  const layers = engraveRow(layOutText(['SRGmP', 'NDPmGRS'])[0]);
  const [fiveSpan, sevenSpan] = layers.map(({ cells: [units] }) =>
    units
      .slice(1)
      .map((unit, index) => (unit.note.centerX - units[index].note.centerX) * units.length),
  );
  for (const span of [...fiveSpan, ...sevenSpan]) expect(span).toBeCloseTo(fiveSpan[0]);
});

test('a tint that ends inside a matra ends between its notes', () => {
  const [layer] = engraveText('TirakitaDha');
  const phraseRanges = [{ startTick: 0, endTick: TICKS_PER_MATRA / 2 }];
  const [tint] = listTints([layer], 0, { layerIndex: 0, phraseRanges });
  const [tirakita, dha] = layer.cells[0];
  expect(tint.x + tint.width).toBeGreaterThan(tirakita.right);
  expect(tint.x + tint.width).toBeLessThan(dha.left);
});

test('an inline meend is drawn by each group that it passes through', () => {
  const groups = layOutInline(parseCells('S P> - G R'), 'latin', 17);
  expect(groups.map(({ arcs }) => arcs.length)).toEqual([0, 1, 1, 1, 0]);
});

const listRuns = (units) => listTextRuns(units.flatMap(({ glyphs }) => glyphs));

test.each([
  ["S.NRG'", 'latin', ['SNRG']],
  ['SRGmPDNS', 'latin', ['SRGm', 'PDNS']],
  ['SR-G', 'latin', ['SR', '–', 'G']],
  ['S{ND}PG', 'latin', ['S', 'ND', 'PG']],
  ['S(P)', 'latin', ['S', '(', 'P', ')']],
  ['DhaGe', 'latin', ['Dha', 'Ge']],
  ['Gm', 'devanagari', ['ग', 'म']],
])('%s in %s is drawn as the runs %j', (text, script, expected) => {
  expect(listRuns(engraveCell(text, script)).map((run) => run.text)).toEqual(expected);
});

test('swaras that are spaced by time to match another layer are not joined', () => {
  const [units] = engraveRow(layOutText(['SR', 'SRGm'])[0])[0].cells;
  expect(listRuns(units).map(({ x }) => x)).toEqual(units.map(({ left }) => left));
});
