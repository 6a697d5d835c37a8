import { createRuntime } from '../../src/services/runtime';
import { readImportFile } from '../../src/services/storage/importFile';
import { unwrapResult } from './compositions';
import { createFakeServices, createMemoryStorage, createTextFile } from './fakeServices';

const ignoreProgress = () => {};

export const failWrites = (access) => access === 'write';
export const failNothing = () => false;
export const failReadsOf = (failingKey) => (access, key) => access === 'read' && key === failingKey;

/** Three clean loops from 60 to 90 BPM, as in acceptance check 5. */
export function buildSession(compositionId, overrides = {}) {
  return {
    id: 'first',
    compositionId,
    startBpm: 60,
    endBpm: 90,
    stepBpm: 10,
    loops: 3,
    startedAt: '2027-01-01T06:00:00.000Z',
    durationSec: 90,
    ...overrides,
  };
}

/** Launches the services without any screen. */
export async function startApp(storage = createMemoryStorage()) {
  const runtime = createRuntime(createFakeServices({ storage }));
  const { library, settings, writeQueue } = runtime;
  await Promise.all([library.load(), settings.load()]);
  const getRows = () => Object.fromEntries(storage.rows);
  const listSummaries = () => library.store.getState().summaries;

  return {
    ...runtime,
    storage,
    getRows,
    listSummaries,
    listTitles: () => listSummaries().map(({ title }) => title),
    findSummary: (title) => listSummaries().find((summary) => summary.title === title),
    readComposition: async (id) => (await library.openRecord(id)).value?.composition,
    restart: () => startApp(createMemoryStorage(getRows())),

    async saveChanges(id, changes) {
      const record = (await library.openRecord(id)).value;
      library.scheduleSave(record, { ...record.composition, ...changes });
      await writeQueue.flush();
    },

    /** Stays on the library screen for 5 s. Requires fake timers. */
    async runBackgroundWork() {
      const stopVerification = library.startVerification();
      await jest.advanceTimersByTimeAsync(5000);
      stopVerification();
    },

    backUp: async (onProgress = ignoreProgress) =>
      unwrapResult(await runtime.createBackup(onProgress)),

    async restoreText(text, onProgress = ignoreProgress) {
      const { backup } = unwrapResult(await readImportFile(createTextFile(text)));
      return runtime.restoreBackup(backup, onProgress);
    },
  };
}

export async function startWith(...compositions) {
  const app = await startApp();
  const ids = compositions.map(app.library.addComposition);
  await app.writeQueue.flush();
  return { ...app, ids };
}

/** Launches on a copy of `rows`, with `shouldFail` in force from the first read. */
export function startFailing(rows, shouldFail) {
  return startApp(Object.assign(createMemoryStorage(rows), { shouldFail }));
}
