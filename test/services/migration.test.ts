// Both fixtures were written by release 1.0, with the verdicts and the bols that it showed.
import { getLayerCells, listReadings, TICKS_PER_MATRA } from '../../src/music/model';
import { analyzeComposition } from '../../src/music/tihai';
import { formatBolInDevanagari, formatBolInLatin } from '../../src/music/units';
import { encodeComposition } from '../../src/services/storage/compositionFormat';
import { readImportFile } from '../../src/services/storage/importFile';
import EXPORTS from '../fixtures/exports-v1.json';
import STORE_ROWS from '../fixtures/store-v1.json';
import { unwrapResult } from '../support/compositions';
import { createMemoryStorage, createTextFile } from '../support/fakeServices';
import { startApp } from '../support/libraryHarness';

async function importPiece(fileText) {
  return unwrapResult(await readImportFile(createTextFile(fileText))).composition;
}

const getFileText = (title) => EXPORTS.find((file) => file.title === title).fileText;

function printBols({ sections }) {
  return sections[0].layers.map((_, layerIndex) =>
    getLayerCells(sections, layerIndex)
      .flat()
      .filter((unit) => unit?.kind === 'bol')
      .map(({ value }) => formatBolInDevanagari(value))
      .join(' '),
  );
}

/** The fields that both versions have, with bols in plain Latin letters. */
function pickSharedFields({ version, savedReading, landingRule, practicePlan, ...fields }) {
  const formatCell = (cell) => cell.split(' ').map(formatBolInLatin).join(' ');
  const sections = fields.sections.map(({ aim, readings, layers, ...section }) => ({
    ...section,
    layers: layers.map((cells) => cells.map(formatCell)),
  }));
  return { ...fields, sections };
}

describe.each(EXPORTS)('the version 1 file "$title"', ({ fileText, printedBols, verdict }) => {
  test('keeps its notes, names and details', async () => {
    expect(pickSharedFields(encodeComposition(await importPiece(fileText)))).toEqual(
      pickSharedFields(JSON.parse(fileText)),
    );
  });

  test('prints the same bols in Devanagari', async () => {
    expect(printBols(await importPiece(fileText))).toEqual(printedBols);
  });

  // Today's checker may add an amber warning to what version 1 passed.
  test('fails exactly if it failed before', async () => {
    const { tone } = analyzeComposition(await importPiece(fileText)).verdict;
    expect(tone === 'fail').toBe(verdict.tone === 'fail');
  });
});

test.each([
  ['ghe', 'घे'],
  ['thun', 'थुन्'],
  ['tra', 'त्रा'],
  ['tirkit', 'तिर्कित्'],
])('the bol %s, which only a file could hold, still prints as %s', async (bol, expected) => {
  const fileText = getFileText('Late tihai').replace('"S"', `"${bol}"`);
  expect(printBols(await importPiece(fileText))).toEqual([expected]);
});

test.each([
  ['Built to end at sam', { source: 'builder', gapTicks: TICKS_PER_MATRA / 2 }, 'phraseEnd'],
  ['Read as', { source: 'user', phraseTicks: 4 * TICKS_PER_MATRA }, null],
  ['Held to phrase end', null, 'phraseEnd'],
  ['Built, then keyed over', null, 'lastStroke'],
])('"%s" has the shape %j and the landing rule %s', async (title, shape, landingRule) => {
  const { sections } = await importPiece(getFileText(title));
  expect(listReadings(sections)).toMatchObject([{ shape, landingRule }]);
});

describe('a version 1 store', () => {
  let app;
  beforeEach(async () => {
    jest.useFakeTimers();
    app = await startApp(createMemoryStorage(STORE_ROWS));
  });

  test('is listed in full before any background work', () => {
    expect(app.listTitles()).toEqual(EXPORTS.map(({ title }) => title).reverse());
  });

  test('shows no verdict of the old checker', () => {
    expect(app.findSummary('Gat ending').verdict).toBeNull();
  });

  test('has every verdict stored after the background work', async () => {
    await app.runBackgroundWork();
    const summaries = (await app.restart()).listSummaries();
    expect(summaries.filter(({ verdict }) => verdict)).toHaveLength(EXPORTS.length);
  });

  test('opens each piece equal to its exported file', async () => {
    for (const { title, fileText } of EXPORTS) {
      const stored = await app.readComposition(app.findSummary(title).id);
      expect(stored).toEqual(await importPiece(fileText));
    }
  });

  test('saves an edit to a piece with an over-long section name', async () => {
    await app.saveChanges(app.findSummary('Long heading').id, { title: 'Renamed' });
    expect((await app.restart()).listTitles()).toContain('Renamed');
  });

  test('keeps the history, and counts only its clean tempos', async () => {
    const { id, bestBpm } = app.findSummary('Morning riyaz');
    expect(await app.library.listSessions(id)).toMatchObject([{ endBpm: 90 }, { endBpm: 120 }]);
    expect(bestBpm).toBe(80);
  });

  test('keeps the settings', () => {
    const { version, ...expected } = JSON.parse(STORE_ROWS.settings);
    expect(app.settings.store.getState()).toMatchObject(expected);
  });
});
