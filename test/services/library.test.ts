import * as fc from 'fast-check';
import { filterSummaries } from '../../src/services/library/search';
import { createGuidedSession } from '../../src/services/practiceSession';
import { createRuntime } from '../../src/services/runtime';
import { anyComposition } from '../support/arbitraries';
import { formatLayer } from '../support/compositions';
import { createFakeServices, createMemoryStorage } from '../support/fakeServices';
import { GAT_ENDING, PALTA, SURMALIKA } from '../support/pieces';
import storeVersion1 from '../fixtures/store-v1.json';

const PLAN = { startBpm: 60, stepBpm: 10, targetBpm: 90 };

async function startApp(storage = createMemoryStorage()) {
  const runtime = createRuntime(createFakeServices({ storage }));
  await Promise.all([runtime.library.load(), runtime.settings.load()]);
  const listTitles = () => runtime.library.store.getState().summaries.map(({ title }) => title);
  const restart = () => startApp(createMemoryStorage(Object.fromEntries(storage.rows)));
  return { ...runtime, storage, listTitles, restart };
}

async function startWith(...compositions) {
  const app = await startApp();
  const ids = compositions.map(app.library.addComposition);
  await app.writeQueue.flush();
  return { ...app, ids, firstRecord: await app.library.openRecord(ids[0]) };
}

beforeEach(() => jest.useFakeTimers());

describe('autosave', () => {
  test.each([
    [1999, 'Gat ending'],
    [2000, 'Renamed'],
  ])('%i ms after an edit, the stored title is "%s"', async (elapsedMs, expected) => {
    const app = await startWith(GAT_ENDING);
    app.library.scheduleSave(app.firstRecord, { ...GAT_ENDING, title: 'Renamed' });
    await jest.advanceTimersByTimeAsync(elapsedMs);
    expect((await app.restart()).listTitles()).toEqual([expected]);
  });

  describe('after a failed write', () => {
    let app;
    beforeEach(async () => {
      app = await startWith(GAT_ENDING);
      app.storage.remainingWriteCount = 0;
      app.library.scheduleSave(app.firstRecord, { ...GAT_ENDING, title: 'Renamed' });
      await app.writeQueue.flush();
    });

    test('reports the failure', () => {
      expect(app.writeQueue.store.getState().hasFailure).toBe(true);
    });

    test('keeps the edit in memory', async () => {
      expect((await app.library.openRecord(app.ids[0])).composition.title).toBe('Renamed');
    });

    test('retries by itself', async () => {
      app.storage.remainingWriteCount = Infinity;
      await jest.advanceTimersByTimeAsync(5000);
      expect((await app.restart()).listTitles()).toEqual(['Renamed']);
    });
  });
});

test.each([
  ['lost', (rows, key) => rows.delete(key)],
  ['corrupt', (rows, key) => rows.set(key, '{"summ')],
])('a %s index is rebuilt', async (_, damageRow) => {
  const app = await startWith(GAT_ENDING, PALTA);
  for (const key of app.storage.rows.keys()) {
    if (key.startsWith('index')) damageRow(app.storage.rows, key);
  }
  expect((await app.restart()).listTitles().sort()).toEqual(['Gat ending', 'Morning riyaz']);
});

test('a damaged record is reported and left untouched, and the rest stay listed', async () => {
  const { library, storage, ids, listTitles, writeQueue } = await startWith(GAT_ENDING, PALTA);
  storage.rows.set(`comp:${ids[0]}`, '{"title":"Gat');
  await library.openRecord(ids[0]);
  await writeQueue.flush();
  expect(library.store.getState().damagedIds).toEqual([ids[0]]);
  expect(storage.rows.get(`comp:${ids[0]}`)).toBe('{"title":"Gat');
  expect(listTitles()).toEqual(['Morning riyaz']);
});

test('a pending autosave does not bring a deleted piece back', async () => {
  const app = await startWith(GAT_ENDING);
  app.library.scheduleSave(app.firstRecord, GAT_ENDING);
  await app.library.deleteComposition(app.ids[0]);
  await jest.advanceTimersByTimeAsync(5000);
  expect((await app.restart()).listTitles()).toEqual([]);
});

test('a duplicate of a piece with the longest title can be stored', async () => {
  const app = await startWith({ ...GAT_ENDING, title: 'a'.repeat(80) });
  await app.library.duplicateComposition(app.ids[0]);
  await app.writeQueue.flush();
  const copy = await app.library.openRecord(app.library.store.getState().summaries[0].id);
  expect(copy.composition.title).toBe(`${'a'.repeat(75)} copy`);
});

test.each([
  ['class', 'all', ['Sargam for class 3']],
  ['tintal bhimpalas', 'tihai', ['Gat ending']],
  ['', 'palta', ['Morning riyaz']],
])('searching %j among %s finds %j', async (query, type, expected) => {
  const { library } = await startWith(GAT_ENDING, PALTA, SURMALIKA);
  expect(
    filterSummaries(library.store.getState().summaries, query, type).map(({ title }) => title),
  ).toEqual(expected);
});

test('a session is logged even if the app dies before it ends', async () => {
  const app = await startWith(PALTA);
  const session = createGuidedSession(
    { id: 'first', compositionId: app.ids[0] },
    PLAN,
    app.library.saveSession,
  );
  await jest.advanceTimersByTimeAsync(42_000);
  session.confirmCleanLoop();
  await jest.advanceTimersByTimeAsync(0);
  expect(await (await app.restart()).library.listSessions(app.ids[0])).toMatchObject([
    { startBpm: 60, endBpm: 70, loops: 1, durationSec: 42 },
  ]);
});

test('writes cut off at any step lose no saved piece', async () => {
  await fc.assert(
    fc.asyncProperty(anyComposition, fc.nat(7), async (edited, writeCount) => {
      const app = await startWith(GAT_ENDING, SURMALIKA, PALTA);
      app.storage.remainingWriteCount = writeCount;
      app.library.scheduleSave(app.firstRecord, edited);
      app.library.addComposition(edited);
      await app.library.deleteComposition(app.ids[2]).catch(() => {});

      const { library } = await app.restart();
      expect([GAT_ENDING, edited]).toContainEqual(
        (await library.openRecord(app.ids[0])).composition,
      );
      expect((await library.openRecord(app.ids[1])).composition).toEqual(SURMALIKA);
      expect(library.store.getState().summaries.map(({ id }) => id)).toEqual(
        expect.arrayContaining(app.ids.slice(0, 2)),
      );
    }),
    { numRuns: 50 },
  );
});

test('one invalid setting does not reset the others', async () => {
  const { settings } = await startApp(
    createMemoryStorage({ settings: '{"script":"devanagari","defaultTempoBpm":9000}' }),
  );
  expect(settings.store.getState()).toMatchObject({ script: 'devanagari', defaultTempoBpm: 120 });
});

test('a version 1 store opens whole', async () => {
  const { library, settings, listTitles } = await startApp(createMemoryStorage(storeVersion1));
  const [{ id }] = library.store.getState().summaries;
  expect(listTitles()).toEqual(['Morning riyaz']);
  expect(formatLayer((await library.openRecord(id)).composition)).toBe(
    "SRG RGm GmP mPD PDN DNS' S'ND NDP DPm PmG mGR GRS",
  );
  expect(await library.listSessions(id)).toMatchObject([{ startBpm: 60, endBpm: 70 }]);
  expect(settings.store.getState().customBols).toEqual(['ghen']);
});
