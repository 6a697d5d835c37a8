import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { TICKS_PER_MATRA } from '../../src/music/model';
import {
  readCompositionFile,
  writeCompositionFile,
} from '../../src/services/storage/compositionFile';
import { repeatItem } from '../../src/utils/arrays';
import { anyComposition } from '../support/arbitraries';
import {
  buildComposition,
  buildSections,
  formatLayer,
  unwrapResult,
} from '../support/compositions';
import { createTextFile } from '../support/fakeServices';
import { GAT_ENDING, PALTA } from '../support/pieces';

const FILE_TEXT = writeCompositionFile(GAT_ENDING);
const FILE_JSON = JSON.parse(FILE_TEXT);

const importText = (text) => readCompositionFile(createTextFile(text));
const changeFields = (changes) => JSON.stringify({ ...FILE_JSON, ...changes });

test('any composition imports equal to what was exported', async () => {
  await fc.assert(
    fc.asyncProperty(anyComposition, async (composition) => {
      expect(unwrapResult(await importText(writeCompositionFile(composition)))).toEqual(
        composition,
      );
    }),
  );
});

test('a palta keeps its spec', async () => {
  expect(unwrapResult(await importText(writeCompositionFile(PALTA))).paltaSpec).toEqual(
    PALTA.paltaSpec,
  );
});

test('the largest legal piece fits one storage row and imports again', async () => {
  const [section] = buildSections(
    repeatItem(`${'Dheredhere'.repeat(8)} `.repeat(8), 4),
    'keherwa',
    '\u0001'.repeat(30),
  );
  const largest = buildComposition('', {
    taalId: 'keherwa',
    sections: repeatItem(section, 256),
    notes: '\u0001'.repeat(2000),
    title: 'ध'.repeat(80),
  });
  const text = writeCompositionFile(largest);
  expect(Buffer.byteLength(text)).toBeLessThan(900_000);
  expect(JSON.parse(writeCompositionFile(unwrapResult(await importText(text))))).toEqual(
    JSON.parse(text),
  );
});

test.each([
  ['a byte-order mark', `\uFEFF${FILE_TEXT}`],
  ['indentation and CRLF', JSON.stringify(FILE_JSON, null, '\t').replaceAll('\n', '\r\n')],
  ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(FILE_JSON).reverse()))],
])('a file saved with %s opens the same', async (_, text) => {
  expect(unwrapResult(await importText(text))).toEqual(GAT_ENDING);
});

test.each([
  ['Made with a newer version', '{"version":3,"movements":[]}'],
  ['Unknown raag “megaranji”', changeFields({ raagId: 'megaranji' })],
  [
    'Unknown taal “lakshmi”',
    changeFields({ sections: [{ ...FILE_JSON.sections[0], taalId: 'lakshmi' }] }),
  ],
  ['“title” is missing', changeFields({ title: undefined })],
  ['“tempoBpm” is not valid', changeFields({ tempoBpm: 900 })],
  ['Section 1, matra 1 has 9 units', FILE_TEXT.replace('.n S', 'S R G m P D N S R')],
  ['A surmalika uses swaras only', changeFields({ type: 'surmalika' }).replace('.n S', 'dha')],
  ['cut short', FILE_TEXT.slice(0, 100)],
  ['no format version', '[]'],
  ['empty', ''],
])('a file is refused with "%s"', async (expected, text) => {
  expect((await importText(text)).reason).toContain(expected);
});

test('a file over 2 MB is refused without being read', async () => {
  const file = { byteLength: 2 * 1024 * 1024 + 1, readText: jest.fn() };
  expect((await readCompositionFile(file)).reason).toContain('over 2 MB');
  expect(file.readText).not.toHaveBeenCalled();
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
    { numRuns: 1000 },
  );
});

test('a version 1 file opens whole', async () => {
  const composition = unwrapResult(
    await importText(readFileSync('test/fixtures/composition-v1.json', 'utf8')),
  );
  expect(composition).toMatchObject({
    title: 'Gat ending',
    notes: 'Sing it slowly first.',
    sections: [
      { readings: [{ landingRule: 'lastStroke', shape: { phraseTicks: 2 * TICKS_PER_MATRA } }] },
      {},
    ],
  });
  expect([formatLayer(composition, 0), formatLayer(composition, 1)]).toEqual([
    '.nS g - .nS g , .nS g',
    'Dha Tirakita ~ ~ ~ ~ ~ Ghen',
  ]);
});
