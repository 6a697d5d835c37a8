import { buildComposition, buildSections } from '../support/compositions';
import {
  buildSession,
  failNothing,
  failReadsOf,
  failWrites,
  startApp,
  startFailing,
  startWith,
} from '../support/libraryHarness';
import { GAT_ENDING, PALTA } from '../support/pieces';

const CREATED_AT = '2027-01-01T06:00:00.000Z';

function scheduleRename({ library, ids }, title) {
  library.scheduleSave({ id: ids[0], createdAt: CREATED_AT }, { ...GAT_ENDING, title });
}

beforeEach(() => jest.useFakeTimers());

describe('autosave', () => {
  test.each([
    [1000, 'Gat ending'],
    [2000, 'Renamed'],
  ])('%i ms after an edit, the stored title is "%s"', async (elapsedMs, expected) => {
    const app = await startWith(GAT_ENDING);
    scheduleRename(app, 'Renamed');
    await jest.advanceTimersByTimeAsync(elapsedMs);
    expect((await app.restart()).listTitles()).toEqual([expected]);
  });

  test('an edit every second is saved without a pause', async () => {
    const app = await startWith(GAT_ENDING);
    for (const title of ['First', 'Second', 'Third', 'Fourth']) {
      scheduleRename(app, title);
      await jest.advanceTimersByTimeAsync(1000);
    }
    expect((await app.restart()).listTitles()).toEqual(['Fourth']);
  });

  test.each([
    ['a section name', { sections: buildSections('S', 'teentaal', 'x'.repeat(201)) }],
    ['a cell', { sections: buildSections('SRGmPDNSR') }],
    ['a tempo', { tempoBpm: 60.5 }],
    ['a bol', buildComposition('Dha', { type: 'surmalika' })],
  ])('%s that could not be read back is never written', async (_, changes) => {
    const app = await startWith(GAT_ENDING);
    await app.saveChanges(app.ids[0], changes);
    expect(await (await app.restart()).readComposition(app.ids[0])).toEqual(GAT_ENDING);
  });

  describe('after a failed write', () => {
    let app;
    beforeEach(async () => {
      app = await startWith(GAT_ENDING);
      app.storage.shouldFail = failWrites;
      await app.saveChanges(app.ids[0], { title: 'Renamed' });
    });

    test('reports the failure', () => {
      expect(app.writeQueue.store.getState().hasFailure).toBe(true);
    });

    test('keeps the edit in memory', async () => {
      expect((await app.readComposition(app.ids[0])).title).toBe('Renamed');
    });

    test('retries by itself', async () => {
      app.storage.shouldFail = failNothing;
      await jest.advanceTimersByTimeAsync(2000);
      expect((await app.restart()).listTitles()).toEqual(['Renamed']);
    });
  });
});

describe('a damaged record', () => {
  const DAMAGED_TEXT = '{"version":2,"id":"';
  let app;
  beforeEach(async () => {
    const { storage, ids, restart } = await startWith(GAT_ENDING, PALTA);
    storage.rows.set(`comp:${ids[0]}`, DAMAGED_TEXT);
    app = { ...(await restart()), ids };
  });

  test('is identified by its title without being opened, on every launch', async () => {
    const { library } = await app.restart();
    expect(library.store.getState().damagedRecords).toEqual([
      { id: app.ids[0], title: 'Gat ending' },
    ]);
  });

  test('is identified from its own text when it is not in the index', async () => {
    app.storage.rows.set('comp:cut', '{"title":"Guru\\"s tihai","sec');
    const { library } = await app.restart();
    expect(library.store.getState().damagedRecords).toContainEqual({
      id: 'cut',
      title: 'Guru"s tihai',
    });
  });

  test('leaves the rest listed', () => {
    expect(app.listTitles()).toEqual(['Morning riyaz']);
  });

  test('can be read as it is, for sharing', async () => {
    expect(await app.library.readRecordText(app.ids[0])).toBe(DAMAGED_TEXT);
  });

  test('can be deleted', async () => {
    await app.library.deleteComposition(app.ids[0]);
    expect((await app.restart()).library.store.getState().damagedRecords).toEqual([]);
  });
});

describe('an unreadable record', () => {
  test('opens if only one read fails', async () => {
    const app = await startWith(GAT_ENDING);
    app.storage.shouldFail = jest.fn().mockReturnValueOnce(true);
    expect(await app.readComposition(app.ids[0])).toEqual(GAT_ENDING);
  });

  test('stays listed, and is not called damaged', async () => {
    const app = await startWith(GAT_ENDING);
    app.storage.shouldFail = failReadsOf(`comp:${app.ids[0]}`);
    expect(await app.library.openRecord(app.ids[0])).toEqual({ status: 'unreadable' });
    expect(app.listTitles()).toEqual(['Gat ending']);
  });

  test('is counted while it has no summary, and listed once storage recovers', async () => {
    const { storage, ids } = await startWith(GAT_ENDING);
    const key = `comp:${ids[0]}`;
    const app = await startFailing({ [key]: storage.rows.get(key) }, failReadsOf(key));
    expect(app.library.store.getState().unreadableCount).toBe(1);
    app.storage.shouldFail = failNothing;
    await app.runBackgroundWork();
    expect(app.listTitles()).toEqual(['Gat ending']);
  });
});

test('a record that does not exist is missing', async () => {
  const { library } = await startApp();
  expect(await library.openRecord('absent')).toEqual({ status: 'missing' });
});

describe('deleting', () => {
  test('a pending autosave does not bring the piece back', async () => {
    const app = await startWith(GAT_ENDING);
    scheduleRename(app, 'Renamed');
    await app.library.deleteComposition(app.ids[0]);
    await jest.advanceTimersByTimeAsync(5000);
    expect((await app.restart()).listTitles()).toEqual([]);
  });

  test('a palta removes its sessions', async () => {
    const { library, ids } = await startWith(PALTA);
    library.saveSession(buildSession(ids[0]));
    await library.deleteComposition(ids[0]);
    expect(await library.listSessions(ids[0])).toEqual([]);
  });
});

describe('importing', () => {
  test('resolves only once the piece is stored', async () => {
    const app = await startApp();
    await app.library.importComposition(GAT_ENDING);
    expect((await app.restart()).listTitles()).toEqual(['Gat ending']);
  });

  test('rejects and lists nothing when the write fails', async () => {
    const app = await startFailing({}, failWrites);
    await expect(app.library.importComposition(GAT_ENDING)).rejects.toThrow('Failed to write');
    expect(app.listTitles()).toEqual([]);
  });
});

test.each([
  ['a'.repeat(80), `${'a'.repeat(75)} copy`],
  ['𝄞'.repeat(40), `${'𝄞'.repeat(37)} copy`],
])('a duplicate shortens the longest title by whole characters (%#)', async (title, expected) => {
  const app = await startWith({ ...GAT_ENDING, title });
  await app.library.duplicateComposition(app.ids[0]);
  expect((await app.readComposition(app.library.store.getState().addedId)).title).toBe(expected);
});
