import { describeRestore } from '../../src/screens/Library/describeRestore';
import { describeOmissions } from '../../src/screens/Settings/describeOmissions';
import {
  buildSession,
  failReadsOf,
  failWrites,
  startApp,
  startFailing,
  startWith,
} from '../support/libraryHarness';
import { GAT_ENDING, PALTA, SURMALIKA } from '../support/pieces';

const PIECES = [GAT_ENDING, SURMALIKA, PALTA];

let source, tihaiId, paltaId, backupText;

function editBackup(edit) {
  const json = JSON.parse(backupText);
  edit(json);
  return JSON.stringify(json);
}

async function restoreOnNewDevice(text = backupText) {
  const app = await startApp();
  const report = await app.restoreText(text);
  return { ...(await app.restart()), report };
}

beforeEach(async () => {
  jest.useFakeTimers();
  source = await startWith(...PIECES);
  [tihaiId, , paltaId] = source.ids;
  source.library.saveSession(buildSession(paltaId));
  source.settings.update({
    script: 'devanagari',
    aiEnabled: false,
    crashReportsEnabled: true,
    customBols: ['ghen'],
  });
  backupText = (await source.backUp()).text;
});

describe('a backup', () => {
  test('includes an edit that could not be saved', async () => {
    source.storage.shouldFail = failWrites;
    await source.saveChanges(tihaiId, { title: 'Unsaved' });
    const app = await restoreOnNewDevice((await source.backUp()).text);
    expect(app.listTitles()).toContain('Unsaved');
  });

  test('names a piece that is unreadable', async () => {
    source.storage.shouldFail = failReadsOf(`comp:${tihaiId}`);
    expect(describeOmissions(await source.backUp())).toContain('are not in it: “Gat ending”.');
  });

  test('names a piece that is damaged', async () => {
    source.storage.rows.set(`comp:${tihaiId}`, '{"vers');
    expect(describeOmissions(await source.backUp())).toContain('are not in it: “Gat ending”.');
  });

  test('reports its progress', async () => {
    const onProgress = jest.fn();
    await source.backUp(onProgress);
    expect(onProgress.mock.calls.flat()).toEqual([25, 50, 75, 100]);
  });
});

describe('a restore on a new device', () => {
  test('brings back every piece', async () => {
    const app = await restoreOnNewDevice();
    expect(await Promise.all(source.ids.map(app.readComposition))).toEqual(PIECES);
  });

  test('lists the same dates, verdicts and Best', async () => {
    const app = await startApp();
    await app.restoreText(backupText);
    expect(app.listSummaries()).toEqual(source.listSummaries());
  });

  test('brings back the history', async () => {
    const { library } = await restoreOnNewDevice();
    expect(await library.listSessions(paltaId)).toMatchObject([buildSession(paltaId)]);
  });

  test('brings back the settings, except consent to crash reports', async () => {
    const { settings } = await restoreOnNewDevice();
    expect(settings.store.getState()).toEqual({
      ...source.settings.store.getState(),
      crashReportsEnabled: false,
    });
  });

  test('does not take the date of the last backup', async () => {
    const text = editBackup((json) => (json.settings.lastBackupAt = json.createdAt));
    const { settings } = await restoreOnNewDevice(text);
    expect(settings.store.getState().lastBackupAt).toBeNull();
  });

  test('holds 1,000 pieces', async () => {
    const text = editBackup((json) => {
      json.records = Array.from({ length: 1000 }, (_, id) => ({ ...json.records[0], id: `${id}` }));
    });
    expect((await restoreOnNewDevice(text)).listTitles()).toHaveLength(1000);
  });

  test.each([
    ['notes', (record) => (record.sections[0].layers[0][0] = '?')],
    ['id', (record) => (record.id = 'a:b')],
  ])('skips only the piece whose %s cannot be read', async (_, damageRecord) => {
    const { report } = await restoreOnNewDevice(
      editBackup((json) => damageRecord(json.records[0])),
    );
    expect(report.recordCounts).toMatchObject({ added: 2, invalid: 1 });
  });

  test('reports the pieces that a full disk refused', async () => {
    const app = await startFailing({}, failWrites);
    const { dialog } = describeRestore(await app.restoreText(backupText));
    expect(dialog.message).toMatch(/^Couldn’t save 3 compositions/);
  });

  test('is refused above 10,000 pieces', async () => {
    const text = editBackup((json) => (json.records = Array(10_001).fill(0)));
    await expect(restoreOnNewDevice(text)).rejects.toThrow('10,000 compositions');
  });
});

describe('a restore over a library', () => {
  test('changes nothing the second time', async () => {
    const app = await restoreOnNewDevice();
    const rowsBefore = app.getRows();
    await app.restoreText(backupText);
    expect(app.getRows()).toEqual(rowsBefore);
  });

  test.each([
    ['later', 60_000],
    ['after the clock was set back', -60_000],
  ])('keeps an edit made %s', async (_, clockShiftMs) => {
    jest.setSystemTime(Date.now() + clockShiftMs);
    await source.saveChanges(tihaiId, { title: 'Newer' });
    await source.restoreText(backupText);
    expect((await source.readComposition(tihaiId)).title).toBe('Newer');
  });

  test('updates a piece that is older than its copy in the backup', async () => {
    const app = await restoreOnNewDevice();
    await source.saveChanges(tihaiId, { title: 'Newer' });
    await app.restoreText((await source.backUp()).text);
    expect(app.listTitles()).toEqual(source.listTitles());
  });

  test('clears the cached copy of a piece that it updates', async () => {
    const app = await restoreOnNewDevice();
    await app.library.openRecord(tihaiId);
    await source.saveChanges(tihaiId, { title: 'Newer' });
    await app.restoreText((await source.backUp()).text);
    expect(app.library.getCachedRecord(tihaiId)).toBeNull();
  });

  test('keeps an edit that is not saved yet, even against a later copy', async () => {
    const app = await restoreOnNewDevice();
    app.storage.shouldFail = failWrites;
    await app.saveChanges(tihaiId, { title: 'Unsaved' });
    jest.setSystemTime(Date.now() + 60_000);
    await source.saveChanges(tihaiId, { title: 'Later' });
    const report = await app.restoreText((await source.backUp()).text);
    expect(report.recordCounts).toMatchObject({ newerHere: 1, failed: 0 });
  });

  test('brings back a deleted piece', async () => {
    await source.library.deleteComposition(paltaId);
    await source.restoreText(backupText);
    expect(source.findSummary('Morning riyaz').bestBpm).toBe(80);
  });

  test('does not overwrite a piece that it cannot read', async () => {
    await source.saveChanges(tihaiId, { title: 'Newer' });
    source.storage.shouldFail = failReadsOf(`comp:${tihaiId}`);
    await source.restoreText(backupText);
    expect((await source.restart()).listTitles()).toContain('Newer');
  });

  test('recovers a damaged piece and keeps the damaged text', async () => {
    source.storage.rows.set(`comp:${tihaiId}`, '{"vers');
    await source.restoreText(backupText);
    expect(await source.readComposition(tihaiId)).toEqual(GAT_ENDING);
    expect([...source.storage.rows.values()]).toContain('{"vers');
  });

  test('does not credit a restored session to a later pattern', async () => {
    await source.library.deleteSession(buildSession(paltaId));
    await source.saveChanges(paltaId, { raagId: 'yaman' });
    await source.restoreText(backupText);
    expect(source.findSummary('Morning riyaz').bestBpm).toBeNull();
  });

  test('keeps the settings chosen on this device, and combines the custom bols', async () => {
    const { settings, restoreText } = await startApp();
    settings.update({ script: 'latin', customBols: ['kran'] });
    await restoreText(backupText);
    expect(settings.store.getState()).toMatchObject({
      script: 'latin',
      aiEnabled: false,
      customBols: ['kran', 'ghen'],
    });
  });
});
