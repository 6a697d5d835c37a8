// Runs each scenario once for every storage call that it makes, with a failure at that call.
import STORE_V1_ROWS from '../fixtures/store-v1.json';
import { buildSession, failNothing, startFailing, startWith } from '../support/libraryHarness';
import { GAT_ENDING, PALTA, SURMALIKA } from '../support/pieces';

/** Each decides whether a call fails, given the first call that failed. */
const FAILURE_MODES = {
  'that call fails': () => false,
  'that row keeps failing': (call, first) => call.access === first.access && call.key === first.key,
  'the app is killed there': () => true,
};

function createInjector(failingIndex, failsLater) {
  const calls = [];
  function shouldFail(access, key) {
    const index = calls.push({ access, key }) - 1;
    if (index <= failingIndex) return index === failingIndex;
    return failsLater(calls[index], calls[failingIndex]);
  }
  return { shouldFail, hasInjected: () => calls.length > failingIndex };
}

/** Everything a user would find after a launch without failures on `rows`. */
async function readContents(rows) {
  const app = await startFailing(rows, failNothing);
  await app.runBackgroundWork();
  const pieces = {};
  for (const { id, updatedAt, ...summary } of app.listSummaries()) {
    const sessions = (await app.library.listSessions(id)).map(({ patternKey, ...rest }) => rest);
    pieces[id] = { summary, sessions, composition: await app.readComposition(id) };
  }
  const { damagedRecords } = app.library.store.getState();
  return { pieces, damagedRecords, settings: app.settings.store.getState() };
}

async function runScenario(rows, scenario, shouldFail) {
  const app = await startFailing(rows, shouldFail);
  // The screens report a rejection. What matters here is the state that it leaves.
  await scenario(app).catch(() => {});
  jest.clearAllTimers();
  return app.getRows();
}

/** The distinct sets of rows that `scenario` can leave behind. */
async function listFailedRows(rows, scenario) {
  const startTime = Date.now();
  const distinctRows = new Map();
  for (const failsLater of Object.values(FAILURE_MODES)) {
    for (let failingIndex = 0; ; failingIndex++) {
      jest.setSystemTime(startTime);
      const { shouldFail, hasInjected } = createInjector(failingIndex, failsLater);
      const rowsAfter = await runScenario(rows, scenario, shouldFail);
      distinctRows.set(JSON.stringify(rowsAfter), rowsAfter);
      if (!hasInjected()) break;
    }
  }
  return [...distinctRows.values()];
}

let source, tihaiId, paltaId;

beforeEach(async () => {
  jest.useFakeTimers();
  source = await startWith(GAT_ENDING, SURMALIKA, PALTA);
  [tihaiId, , paltaId] = source.ids;
  source.library.saveSession(buildSession(paltaId));
  source.settings.update({ script: 'devanagari', aiEnabled: false });
  await source.writeQueue.flush();
});

describe('after a failure at any read or write', () => {
  test.each([
    ['an edit', (app) => app.saveChanges(tihaiId, { ...SURMALIKA, title: 'Edited' })],
    ['a change of pattern', (app) => app.saveChanges(paltaId, { raagId: 'yaman' })],
    ['deleting a palta', (app) => app.library.deleteComposition(paltaId)],
    ['deleting a session', (app) => app.library.deleteSession(buildSession(paltaId))],
    [
      'logging a session',
      (app) => {
        app.library.saveSession(buildSession(paltaId, { id: 'fast', startBpm: 90, endBpm: 120 }));
        return app.writeQueue.flush();
      },
    ],
    [
      'a change of settings',
      (app) => {
        app.settings.update({ tonic: 'D' });
        return app.writeQueue.flush();
      },
    ],
  ])('%s is either complete or absent', async (_, scenario) => {
    const rows = source.getRows();
    const before = await readContents(rows);
    const after = await readContents(await runScenario(rows, scenario, failNothing));
    expect(after).not.toEqual(before);
    for (const failedRows of await listFailedRows(rows, scenario)) {
      expect([before, after]).toContainEqual(await readContents(failedRows));
    }
  });

  test('a migration loses nothing', async () => {
    const expected = await readContents(STORE_V1_ROWS);
    for (const rows of await listFailedRows(STORE_V1_ROWS, (app) => app.runBackgroundWork())) {
      expect(await readContents(rows)).toEqual(expected);
    }
  });

  test('a backup accounts for every piece, session and setting', async () => {
    const reports = [];
    await listFailedRows(source.getRows(), async (app) => reports.push(await app.backUp()));
    expect(reports.some(({ omittedTitles }) => omittedTitles.length > 0)).toBe(true);
    for (const { text, omittedTitles, omittedSessionCount, areSettingsOmitted } of reports) {
      const { records, sessions, settings } = JSON.parse(text);
      expect(records.length + omittedTitles.length).toBe(3);
      expect(sessions.length + omittedSessionCount).toBe(1);
      expect(settings.script).toBe(areSettingsOmitted ? undefined : 'devanagari');
    }
  });

  test('a restore keeps newer work, and a second attempt completes it', async () => {
    const target = await source.restart();
    await target.saveChanges(tihaiId, { title: 'Newer here' });
    await target.library.deleteComposition(source.ids[1]);
    await source.saveChanges(paltaId, { raagId: 'yaman' });
    source.library.saveSession(buildSession(paltaId, { id: 'yaman', endBpm: 80, loops: 2 }));
    source.settings.update({ tonic: 'D' });
    const { text } = await source.backUp();
    const restore = (app) => app.restoreText(text);

    const expected = await readContents(await runScenario(target.getRows(), restore, failNothing));
    expect(expected.pieces[tihaiId].composition.title).toBe('Newer here');
    for (const rows of await listFailedRows(target.getRows(), restore)) {
      expect(await readContents(await runScenario(rows, restore, failNothing))).toEqual(expected);
    }
  });
});
