import * as fc from 'fast-check';
import { getTaal } from '../../../src/music/catalog';
import { containsBol, LAYAS } from '../../../src/music/model';
import { SCRIPTS } from '../../../src/music/notation';
import { isTextExport, writeNotation } from '../../../src/music/text';
import { createBol, OCTAVES, setOrnaments } from '../../../src/music/units';
import { anyComposition, anySwara } from '../../support/arbitraries';
import { buildComposition, buildParts, formatLayer } from '../../support/compositions';
import { buildNewPiece, pasteText } from '../../support/pasteText';

const anyName = fc.oneof(
  fc.constantFrom(
    '',
    'Note',
    'Layer 2',
    'Raag Yaman',
    'Taan (from 9)',
    `${'a'.repeat(29)}…`,
    '1. S R',
    'X 2',
  ),
  fc.string({ unit: 'binary', maxLength: 8 }),
);

const anyHeading = fc.record({
  name: anyName,
  aim: fc.constantFrom(null, 'mukhda', 1, 5),
  blankRange: fc.tuple(fc.nat(30), fc.nat(60)),
});

const anyPiece = fc
  .tuple(
    anyComposition,
    fc.array(anyHeading, { minLength: 3, maxLength: 3 }),
    fc.record({
      kan: fc.array(anySwara, { maxLength: 3 }),
      meend: fc.boolean(),
      khatka: fc.boolean(),
    }),
    fc.constantFrom('tirkit', 'taa', 'क्ड़ा', 'धलांग', 'धाधा'),
    fc.record({
      type: fc.constantFrom('tihai', 'surmalika'),
      laya: fc.constantFrom(...LAYAS),
      tempoBpm: fc.integer({ min: 30, max: 400 }),
      baseOctave: fc.constantFrom(...OCTAVES),
      startMatra: fc.integer({ min: 1, max: 6 }),
      landingMatra: fc.integer({ min: 1, max: 6 }),
    }),
  )
  .map(([composition, headings, ornaments, customBol, details]) => {
    const decorateUnit = (unit, index) => {
      if (index !== 1 || !['swara', 'bol'].includes(unit.kind)) return unit;
      return unit.kind === 'swara' ? setOrnaments(unit, ornaments) : createBol(customBol);
    };
    const sections = composition.sections.map((section, sectionIndex) => {
      const { blankRange, ...heading } = headings[sectionIndex];
      const isBlank = (cell, index) =>
        !cell ||
        index < blankRange[0] ||
        index > blankRange[1] ||
        (details.type !== 'tihai' && containsBol(cell));
      const layers = section.layers.map((cells) =>
        cells.map((cell, index) => (isBlank(cell, index) ? null : cell.map(decorateUnit))),
      );
      return { ...section, ...heading, layers };
    });
    return { ...composition, ...details, sections };
  });

test.each(SCRIPTS)('any %s export reads back as the same piece, with no question', (script) => {
  const anyNewPiece = fc.constantFrom(
    buildNewPiece(),
    buildNewPiece({ type: 'surmalika', taalId: 'rupak', startMatra: 4, landingMatra: 2 }),
  );
  fc.assert(
    fc.property(anyPiece, anyNewPiece, (composition, into) => {
      expect(pasteText(writeNotation(composition, script), { into })).toEqual(composition);
    }),
    { numRuns: 100 },
  );
});

const LESSON = buildParts(
  { Sthayi: `${'~ '.repeat(10)}.NS r {R}G M> P (d) S'`, 'Taan 1': 'SR GM' },
  { raagId: 'yaman', landingMatra: 9 },
);

test('the export names each start instead of padding it', () => {
  expect(writeNotation(LESSON, 'latin')).toContain(
    "Sthayi (from 11):\n.NS r | {R}G M> P (d) |\n        3\nS' ||\nX\n",
  );
});

test('the Devanagari export uses the printed marks', () => {
  expect(writeNotation(LESSON, 'devanagari')).toContain('नि़सा रे॒ | {रे}ग म॑> प (ध॒) |');
});

test.each([
  ['collapses spaces and blank lines', (text) => text.replace(/ +/g, ' ').replace(/\n+/g, '\n')],
  ['quotes it', (text) => text.replace(/^/gm, '> ')],
  ['adds a stamp and a greeting', (text) => `Please practise\n[08/01/27, 10:15] Guruji: ${text}`],
])('the export survives a chat that %s', (_, transform) => {
  expect(pasteText(transform(writeNotation(LESSON, 'latin')))).toEqual(LESSON);
});

test('exported parts keep their landing in a written piece with another', () => {
  const { sections } = pasteText(writeNotation(LESSON, 'latin'), { into: buildComposition('S R') });
  expect(sections.map(({ aim }) => aim)).toEqual([null, 9, 9]);
});

const FIRST_RELEASE_EXPORT = `# Title: Monday
# Raag: Todi
# Laya: Drut, 240 BPM
# Notation: bols

# Section (Dadra): ${'a'.repeat(29)}…
~ ~ ~ | ~ Dhage ,Dha |
X       0
RaGa - -- | Dha ~ ~ |
X           0
`;

test('an export of release 1.0 reads back with no question', () => {
  const pasted = pasteText(FIRST_RELEASE_EXPORT);
  expect([pasted.raagId, getTaal(pasted.taalId).name, formatLayer(pasted)]).toEqual([
    'todi',
    'Dadra',
    '~ ~ ~ ~ Dhage ,Dha RaGa - -- Dha',
  ]);
});

test('exports of both releases are told from other text', () => {
  expect([FIRST_RELEASE_EXPORT, writeNotation(LESSON, 'latin'), 'S R G'].map(isTextExport)).toEqual(
    [true, true, false],
  );
});
