import { createStore } from 'zustand/vanilla';
import { MAX_TITLE_LENGTH, type Composition } from '../../music/model';
import type { KeyValueStore } from '../appServices';
import type { WriteQueue } from '../storage/writeQueue';
import { getRecordKey, readRecord, writeRecord, type LibraryRecord } from './records';
import {
  findBestBpm,
  getSessionKey,
  getSessionOwnerId,
  readSessions,
  writeSession,
  type PracticeSession,
} from './sessions';
import { summarizeRecord, type CompositionSummary } from './summary';
import { loadIndex, writeShard } from './summaryIndex';

interface LibraryState {
  readonly status: 'loading' | 'ready' | 'error';
  /** Most recently edited first. */
  readonly summaries: readonly CompositionSummary[];
  /** Records that cannot be read. They stay in storage untouched. */
  readonly damagedIds: readonly string[];
}

const COPY_SUFFIX = ' copy';

export function createLibrary(
  storage: KeyValueStore,
  writeQueue: WriteQueue,
  createId: () => string,
) {
  const store = createStore<LibraryState>(() => ({
    status: 'loading',
    summaries: [],
    damagedIds: [],
  }));
  const unsavedRecords = new Map<string, LibraryRecord>();

  const findSummary = (id: string) =>
    store.getState().summaries.find((summary) => summary.id === id);
  const listOtherSummaries = (id: string) =>
    store.getState().summaries.filter((summary) => summary.id !== id);
  const writeIndex = (id: string) => writeShard(storage, store.getState().summaries, id);

  function updateSummary(record: LibraryRecord): void {
    const summary = summarizeRecord(record, findSummary(record.id)?.bestBpm ?? null);
    store.setState({ summaries: [summary, ...listOtherSummaries(record.id)] });
  }

  async function load(): Promise<void> {
    store.setState({ status: 'loading' });
    await writeQueue.runExclusively(async () => {
      try {
        store.setState({ ...(await loadIndex(storage)), status: 'ready' });
      } catch {
        store.setState({ status: 'error' });
      }
    });
  }

  /** Autosaves. The record is written before the index, so an interruption loses nothing. */
  function scheduleSave(
    metadata: Pick<LibraryRecord, 'id' | 'createdAt'>,
    composition: Composition,
  ): void {
    const { id, createdAt } = metadata;
    const record = { id, createdAt, updatedAt: new Date().toISOString(), composition };
    unsavedRecords.set(id, record);
    writeQueue.enqueue(getRecordKey(id), async () => {
      updateSummary(record);
      await writeRecord(storage, record);
      await writeIndex(id);
      if (unsavedRecords.get(id) === record) unsavedRecords.delete(id);
    });
  }

  /** Returns the new id at once. The composition can be opened before its write finishes. */
  function addComposition(composition: Composition): string {
    const id = createId();
    scheduleSave({ id, createdAt: new Date().toISOString() }, composition);
    void writeQueue.flush();
    return id;
  }

  /** Resolves to null, and marks the record as damaged, if it cannot be read. */
  async function openRecord(id: string): Promise<LibraryRecord | null> {
    const unsaved = unsavedRecords.get(id);
    if (unsaved) return unsaved;
    const record = await readRecord(storage, id);
    if (record && record.updatedAt === findSummary(id)?.updatedAt) return record;

    if (record) updateSummary(record);
    else {
      store.setState(({ damagedIds }) => ({
        summaries: listOtherSummaries(id),
        damagedIds: [...new Set([...damagedIds, id])],
      }));
    }
    writeQueue.enqueue(`summary:${id}`, () => writeIndex(id));
    return record;
  }

  async function duplicateComposition(id: string): Promise<void> {
    const record = await openRecord(id);
    if (!record) return;
    const title =
      record.composition.title.slice(0, MAX_TITLE_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
    addComposition({ ...record.composition, title });
  }

  /** Also deletes the practice sessions. Rejects, leaving the item listed, if storage fails. */
  async function deleteComposition(id: string): Promise<void> {
    const isOwnedKey = (key: string) => key === getRecordKey(id) || getSessionOwnerId(key) === id;
    await writeQueue.runExclusively(async () => {
      const sessionKeys = (await storage.getAllKeys()).filter(
        (key) => getSessionOwnerId(key) === id,
      );
      await storage.multiRemove([getRecordKey(id), ...sessionKeys]);
      writeQueue.cancelWhere(isOwnedKey);
      unsavedRecords.delete(id);
      store.setState({ summaries: listOtherSummaries(id) });
      writeQueue.enqueue(`summary:${id}`, () => writeIndex(id));
    });
    await writeQueue.flush();
  }

  /** Creates or replaces the session with `session.id`. */
  function saveSession(session: PracticeSession): void {
    const updateBestBpm = (summary: CompositionSummary) =>
      summary.id === session.compositionId
        ? { ...summary, bestBpm: findBestBpm([session], summary.bestBpm) }
        : summary;
    writeQueue.writeNow(getSessionKey(session), async () => {
      await writeSession(storage, session);
      store.setState(({ summaries }) => ({ summaries: summaries.map(updateBestBpm) }));
      await writeIndex(session.compositionId);
    });
  }

  function listSessions(compositionId: string): Promise<PracticeSession[]> {
    return writeQueue.runExclusively(() => readSessions(storage, compositionId));
  }

  return {
    store,
    load,
    scheduleSave,
    addComposition,
    openRecord,
    duplicateComposition,
    deleteComposition,
    saveSession,
    listSessions,
  };
}
