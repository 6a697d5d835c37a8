import {
  addLayer,
  changeCellDivision,
  changeSectionTaal,
  changeSpeed,
  isolateAvartan,
  moveStart,
  removeLayer,
  shiftOctave,
  writeCells,
} from '../../src/music/edits';
import {
  buildComposition,
  formatCells,
  formatLayer,
  parseCells,
  unwrapResult,
} from '../support/compositions';
import { SURMALIKA } from '../support/pieces';

const MIDDLE_RANGE = { layerIndex: 0, startIndex: 1, endIndex: 3 };
const writeAt = (composition, matraIndex, text) =>
  writeCells(composition, { partIndex: 0, layerIndex: 0, matraIndex }, parseCells(text));
const listSections = (result) =>
  unwrapResult(result).sections.map(({ taalId, avartans }) => `${avartans} ${taalId}`);

describe('writing', () => {
  test('past 32 avartans starts another section', () => {
    expect(listSections(writeAt(buildComposition(''), 512, 'S'))).toEqual([
      '32 teentaal',
      '1 teentaal',
    ]);
  });

  test('past 2,048 matras is refused', () => {
    expect(writeAt(buildComposition(''), 2048, 'S').reason).toBe(
      'A composition holds up to 2048 matras.',
    );
  });

  test('a bol in a surmalika is refused', () => {
    expect(writeAt(SURMALIKA, 0, 'Dha').reason).toBe('A surmalika uses swaras only.');
  });

  test('shares the sections that it does not change', () => {
    expect(unwrapResult(writeAt(SURMALIKA, 0, 'S')).sections[1]).toBe(SURMALIKA.sections[1]);
  });
});

test.each([
  ['SR', 4, 'S-R-'],
  ['SR', 3, 'SR-'],
  ['S-R-', 2, 'SR'],
  [',,S-', 2, ',S'],
  ['S--R', 2, 'S-'],
  [',S', 1, ','],
])('%s in division %i becomes %s', (text, division, expected) => {
  expect(formatCells([changeCellDivision(parseCells(text)[0], division)])).toBe(expected);
});

describe('a selection', () => {
  test('cannot go above taar', () => {
    expect(shiftOctave(buildComposition("S R G'"), MIDDLE_RANGE, 1).reason).toBe(
      'The selection has taar Ga, which cannot go higher.',
    );
  });

  test.each([
    ['dugun', 'S R G m P', 'SR Gm P'],
    ['tigun', 'S R G m - P', 'SRG m-P'],
    ['chaugun', 'SR G m P', 'SRG-m-P-'],
    ['half', 'SR G', 'S R G -'],
    ['half', 'Tirakita', 'TiRa KiṬa'],
    ['dugun', 'Dha Tirakita', 'DhaTirakita'],
  ])('in %s, "%s" becomes "%s"', (speed, text, expected) => {
    expect(formatCells(unwrapResult(changeSpeed(parseCells(text), speed)))).toBe(expected);
  });

  test('is refused at a speed that no division holds', () => {
    expect(changeSpeed(parseCells('SRGm PDNS SRGm'), 'tigun').reason).toMatch(/^No division holds/);
  });
});

describe('sections', () => {
  const FULL_AVARTAN = buildComposition('S R G m P D N S S N D P m G R S');

  test('a shorter taal can remove the overflow', () => {
    expect(formatLayer(unwrapResult(changeSectionTaal(FULL_AVARTAN, 0, 'rupak', 'remove')))).toBe(
      'S R G m P D N',
    );
  });

  test('a shorter taal can keep everything in more avartans', () => {
    expect(formatLayer(unwrapResult(changeSectionTaal(FULL_AVARTAN, 0, 'rupak', 'keep')))).toBe(
      formatLayer(FULL_AVARTAN),
    );
  });

  test('keeping more than 32 avartans adds sections', () => {
    expect(
      listSections(changeSectionTaal(buildComposition('S '.repeat(512)), 0, 'keherwa', 'keep')),
    ).toEqual(['32 keherwa', '32 keherwa']);
  });

  test('one avartan in another taal becomes a section', () => {
    const { composition, sectionIndex } = isolateAvartan(buildComposition('S '.repeat(64)), 0, 1);
    expect(listSections(changeSectionTaal(composition, sectionIndex, 'rupak', 'remove'))).toEqual([
      '1 teentaal',
      '1 rupak',
      '2 teentaal',
    ]);
  });
});

describe('layers', () => {
  test('a fifth is refused', () => {
    expect(addLayer(buildComposition(['S', 'R', 'G', 'm'])).reason).toBe(
      'A composition holds up to 4 layers.',
    );
  });

  test('removing one keeps the others', () => {
    expect(formatLayer(unwrapResult(removeLayer(buildComposition(['S', 'R']), 0)))).toBe('R');
  });

  test('a new start matra moves them together', () => {
    const moved = unwrapResult(moveStart(buildComposition(['S R', '~ Dha']), 3));
    expect([formatLayer(moved, 0), formatLayer(moved, 1)]).toEqual(['~ ~ S R', '~ ~ ~ Dha']);
  });
});
