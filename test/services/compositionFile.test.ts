import * as fc from 'fast-check';
import { TICKS_PER_MATRA } from '../../src/music/model';
import { writeNotation } from '../../src/music/text';
import { writeCompositionFile } from '../../src/services/storage/compositionFile';
import { readImportFile } from '../../src/services/storage/importFile';
import { findLimitViolation } from '../../src/services/storage/storageLimits';
import { repeatItem } from '../../src/utils/arrays';
import { anyComposition } from '../support/arbitraries';
import { buildComposition, buildSections, unwrapResult } from '../support/compositions';
import { createTextFile } from '../support/fakeServices';
import { startWith } from '../support/libraryHarness';
import { GAT_ENDING, PALTA } from '../support/pieces';

const FILE_TEXT = writeCompositionFile(GAT_ENDING);
const FILE_JSON = JSON.parse(FILE_TEXT);

const importText = (text) => readImportFile(createTextFile(text));
const importPiece = async (text) => unwrapResult(await importText(text)).composition;
const changeFields = (changes) => JSON.stringify({ ...FILE_JSON, ...changes });
const changeSection = (changes) =>
  changeFields({ sections: [{ ...FILE_JSON.sections[0], ...changes }] });

const READING = { layerIndex: 0, offset: '0', length: '17', shape: null, landingRule: 'phraseEnd' };
const changeReading = (changes) => changeSection({ readings: [{ ...READING, ...changes }] });

test('any composition imports equal to what was exported', async () => {
  await fc.assert(
    fc.asyncProperty(anyComposition, async (composition) => {
      expect(await importPiece(writeCompositionFile(composition))).toEqual(composition);
    }),
    { numRuns: 50 },
  );
});

test('a palta keeps its spec', async () => {
  expect((await importPiece(writeCompositionFile(PALTA))).paltaSpec).toEqual(PALTA.paltaSpec);
});

test('a reading is stored in matras and fractions', () => {
  const shape = { source: 'user', phraseTicks: TICKS_PER_MATRA, gapTicks: TICKS_PER_MATRA / 7 };
  const { sections } = JSON.parse(writeCompositionFile(buildComposition('S S S S', { shape })));
  expect(sections[0].readings).toMatchObject([
    { offset: '0', length: '4', shape: { phrase: '1', gap: '1/7' } },
  ]);
});

describe('size limits', () => {
  function buildDensePiece(token, sectionCount) {
    const layers = repeatItem(`${token.repeat(8)} `.repeat(8), 4);
    const [section] = buildSections(layers, 'keherwa', '\u0001'.repeat(30));
    return buildComposition('', {
      taalId: 'keherwa',
      sections: repeatItem(section, sectionCount),
      notes: '\u0001'.repeat(2000),
      title: 'ध'.repeat(80),
    });
  }

  const ORNAMENTED_TOKEN = "{.G.R.N}(S')>";
  const MAX_ORNAMENTED_SECTION_COUNT = 224;

  describe.each([
    ['of bols', buildDensePiece('Dheredhere', 256)],
    ['with ornaments', buildDensePiece(ORNAMENTED_TOKEN, MAX_ORNAMENTED_SECTION_COUNT)],
  ])('the largest legal piece %s', (_, largest) => {
    test('is stored in a row of under 900 KB', async () => {
      const { storage, ids } = await startWith(largest);
      expect(Buffer.byteLength(storage.rows.get(`comp:${ids[0]}`))).toBeLessThan(900_000);
    });

    test('imports equal to its export', async () => {
      const text = writeCompositionFile(largest);
      expect(JSON.parse(writeCompositionFile(await importPiece(text)))).toEqual(JSON.parse(text));
    });
  });

  describe('one more ornamented section', () => {
    const oversized = buildDensePiece(ORNAMENTED_TOKEN, MAX_ORNAMENTED_SECTION_COUNT + 1);

    test('is refused as an edit', () => {
      expect(findLimitViolation(oversized).reason).toContain('too large to save');
    });

    test('is refused as a file, although it is under 2 MB', async () => {
      expect((await importText(writeCompositionFile(oversized))).reason).toContain('too large');
    });
  });

  test('a composition file over 2 MB is refused', async () => {
    const text = changeFields({ padding: 'x'.repeat(2 * 1024 * 1024), notes: 'aamad-backup' });
    expect((await importText(text)).reason).toContain('over 2 MB');
  });

  test('a file over 50 MB is refused without being read', async () => {
    const file = { byteLength: 50 * 1024 * 1024 + 1, readText: jest.fn() };
    expect((await readImportFile(file)).reason).toContain('up to 50 MB');
    expect(file.readText).not.toHaveBeenCalled();
  });

  test.each([1, 2])(
    '690,000 empty sections of version %i are refused by count',
    async (version) => {
      const text = changeFields({ version, sections: repeatItem({}, 690_000) });
      expect((await importText(text)).reason).toBe('A composition holds up to 2048 matras.');
    },
  );
});

test.each([
  ['a byte-order mark', `\uFEFF${FILE_TEXT}`],
  ['indentation and CRLF', JSON.stringify(FILE_JSON, null, '\t').replaceAll('\n', '\r\n')],
  ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(FILE_JSON).reverse()))],
])('a file saved with %s opens the same', async (_, text) => {
  expect(await importPiece(text)).toEqual(GAT_ENDING);
});

test.each([
  ['Made with a newer version', changeFields({ version: 3, sections: 'changed' })],
  ['Made with a newer version, or not an Aamad file', '{"version":3,"movements":[]}'],
  ['Unknown raag “megaranji”', changeFields({ raagId: 'megaranji' })],
  ['Unknown taal “lakshmi”', changeSection({ taalId: 'lakshmi' })],
  ['needs a title', changeFields({ title: undefined })],
  ['from 30 to 400 BPM', changeFields({ tempoBpm: 900 })],
  ['1 to 32 avartans', changeSection({ avartans: 0 })],
  ['1 to 4 layers', changeSection({ layers: [] })],
  ['has no sections', changeFields({ sections: [] })],
  ['Section 1 has 1 matra, but should have 32', changeSection({ layers: [['S']] })],
  ['Section 1, matra 1 has too many notes', FILE_TEXT.replace('.n S', 'S R G m P D N S R')],
  ['Section 1, matra 2 holds something that is not a swara', FILE_TEXT.replace('"g m"', '7')],
  ['A surmalika uses swaras only', changeFields({ type: 'surmalika' }).replace('.n S', 'dha')],
  ['cut short', FILE_TEXT.slice(0, 100)],
  ['which version of Aamad', changeFields({ version: undefined })],
  ['Type or paste', writeNotation(GAT_ENDING, 'latin')],
  ['empty', ''],
])('a file is refused with "%s"', async (expected, text) => {
  expect((await importText(text)).reason).toContain(expected);
});

test.each([
  '[]',
  'null',
  '%PDF-1.7',
  '{"name":"app","version":"1.0.0"}',
  '{"version":1,"title":"Slides","sections":[]}',
])('%s is not an Aamad file', async (text) => {
  expect((await importText(text)).reason).toMatch(/^This is not an Aamad file/);
});

test.each([
  ['in a layer that does not exist', changeReading({ layerIndex: 1 })],
  ['that starts after its section', changeReading({ offset: '32' })],
  ['that starts between two ticks', changeReading({ offset: '1/11' })],
  ['with a zero denominator', changeReading({ offset: '1/0' })],
  ['longer than any piece', changeReading({ length: '999999' })],
  ['with an empty phrase', changeReading({ shape: { source: 'user', phrase: '0', gap: '0' } })],
  ['that overlaps another', changeSection({ readings: [READING, { ...READING, offset: '16' }] })],
  [
    'beyond the 2,048th',
    changeSection({
      readings: Array.from({ length: 2049 }, (_, index) => ({
        ...READING,
        offset: `${index}/96`,
        length: '1/96',
      })),
    }),
  ],
])('a reading %s is refused', async (_, text) => {
  expect((await importText(text)).reason).toContain('saved phrase and gap');
});

test('a damaged file gives a result and never an exception', async () => {
  const anySplice = fc
    .tuple(fc.nat(FILE_TEXT.length), fc.nat(9), fc.string({ maxLength: 3 }))
    .map(
      ([index, count, text]) => FILE_TEXT.slice(0, index) + text + FILE_TEXT.slice(index + count),
    );
  const anyWrongField = fc
    .tuple(fc.constantFrom(...Object.keys(FILE_JSON)), fc.jsonValue())
    .map(([key, value]) => changeFields({ [key]: value }));
  await fc.assert(
    fc.asyncProperty(fc.oneof(anySplice, anyWrongField), async (text) => {
      await expect(importText(text)).resolves.toHaveProperty('ok');
    }),
    { numRuns: 400 },
  );
});
