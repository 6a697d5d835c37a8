import { MAX_TITLE_LENGTH, type Composition } from '../../music/model';
import { listKeys, type RowResult } from '../storage/storageRows';
import { readLatestRecord, type LibraryContext } from './libraryContext';
import { assignPatternKeys } from './practiceProgress';
import { getRecordKey, listRecordIds, writeRecord, type LibraryRecord } from './records';
import {
  getSessionKey,
  getSessionOwnerId,
  listSessionKeys,
  readSessions,
  writeSession,
  type PracticeSession,
  type SessionIds,
} from './sessions';
import { startVerification, verifyFirstPage, verifyRecord } from './verification';

const COPY_SUFFIX = ' copy';

function createCopyTitle(title: string): string {
  // The cut must not leave half of a surrogate pair.
  const base = title
    .slice(0, MAX_TITLE_LENGTH - COPY_SUFFIX.length)
    .replace(/[\uD800-\uDBFF]$/, '');
  return base + COPY_SUFFIX;
}

/** Sessions whose record is gone, which an interrupted deletion leaves behind. */
function listOrphanKeys(keys: readonly string[]): string[] {
  const recordIds = new Set(listRecordIds(keys));
  return keys.filter((key) => {
    const ownerId = getSessionOwnerId(key);
    return ownerId !== undefined && !recordIds.has(ownerId);
  });
}

export function createLibrary(context: LibraryContext) {
  const { storage, writeQueue, createId, listing, unsavedRecords } = context;

  async function load(): Promise<void> {
    listing.publish({ status: 'loading' });
    await writeQueue.runExclusively(async () => {
      const keys = await listKeys(storage).catch(() => null);
      if (!keys) return listing.publish({ status: 'error' });
      await listing.loadEntries(keys);
      await verifyFirstPage(context, keys);
      listing.publish({ status: 'ready' });
      const orphanKeys = listOrphanKeys(keys);
      // A failed repair is attempted again on the next load.
      await Promise.allSettled([
        listing.unverifiedIds.size === 0 && listing.writeIndex(),
        orphanKeys.length > 0 && storage.multiRemove(orphanKeys),
      ]);
    });
  }

  /** Brings the list and the index up to date with record `id` and its sessions. */
  async function refreshEntry(id: string, sessionKeys?: readonly string[]): Promise<void> {
    await verifyRecord(context, id, sessionKeys);
    listing.publish();
    await listing.writeIndex();
  }

  async function saveRecord(record: LibraryRecord): Promise<void> {
    const { id, composition } = record;
    const sessionKeys = composition.type === 'palta' ? await listSessionKeys(storage, id) : [];
    try {
      await assignPatternKeys(storage, id, sessionKeys);
      await writeRecord(storage, record);
    } finally {
      // An edit that failed to save is still listed, because it can be opened from memory.
      await refreshEntry(id, sessionKeys);
    }
    if (unsavedRecords.get(id) === record) unsavedRecords.delete(id);
  }

  /** Later than the previous edit even if the clock was set back, because a restore compares them. */
  function getNextEditTime(id: string): string {
    const previous = unsavedRecords.get(id) ?? listing.getSummary(id);
    const earliestTime = previous ? Date.parse(previous.updatedAt) + 1 : 0;
    return new Date(Math.max(Date.now(), earliestTime)).toISOString();
  }

  /** Autosaves. The record is written before the index, so an interruption loses nothing. */
  function scheduleSave(
    { id, createdAt }: Pick<LibraryRecord, 'id' | 'createdAt'>,
    composition: Composition,
  ): void {
    const record = { id, createdAt, updatedAt: getNextEditTime(id), composition };
    unsavedRecords.set(id, record);
    context.cachedRecord = record;
    writeQueue.enqueue(getRecordKey(id), () => saveRecord(record));
  }

  /** Returns the new id at once. The composition can be opened before its write finishes. */
  function addComposition(composition: Composition): string {
    const id = createId();
    scheduleSave({ id, createdAt: new Date().toISOString() }, composition);
    void writeQueue.flush();
    return id;
  }

  /** Adds `composition` once it is stored, and sets `addedId`. Rejects, adding nothing, otherwise. */
  function importComposition(composition: Composition): Promise<void> {
    const id = createId();
    const createdAt = new Date().toISOString();
    return writeQueue.runExclusively(async () => {
      await writeRecord(storage, { id, createdAt, updatedAt: createdAt, composition });
      await refreshEntry(id);
      listing.publish({ addedId: id });
    });
  }

  /** A record that proves to be damaged or missing leaves the list. */
  async function openRecord(id: string): Promise<RowResult<LibraryRecord>> {
    const result = await readLatestRecord(context, id);
    context.cachedRecord = result.status === 'found' ? result.value : null;
    if (result.status === 'damaged' || result.status === 'missing') {
      listing.setEntry(id, result);
      listing.publish();
      void writeQueue.runExclusively(listing.writeIndex);
    }
    return result;
  }

  /** Record `id` if it was the last to be opened or edited, so a screen can render without waiting. */
  function getCachedRecord(id: string): LibraryRecord | null {
    return context.cachedRecord?.id === id ? context.cachedRecord : null;
  }

  /** The stored text of record `id`, valid or not. Rejects if there is none or storage fails. */
  async function readRecordText(id: string): Promise<string> {
    const text = await storage.getItem(getRecordKey(id));
    if (text === null) throw new Error(`Record ${id} is missing`);
    return text;
  }

  /** Rejects, adding nothing, if record `id` cannot be read or its copy cannot be stored. */
  async function duplicateComposition(id: string): Promise<void> {
    const record = await openRecord(id);
    if (record.status !== 'found') throw new Error(`Record ${id} is ${record.status}`);
    const { composition } = record.value;
    await importComposition({ ...composition, title: createCopyTitle(composition.title) });
  }

  /** Also deletes the practice sessions. Rejects, deleting nothing, if the record cannot be removed. */
  async function deleteComposition(id: string): Promise<void> {
    await writeQueue.runExclusively(async () => {
      const sessionKeys = await listSessionKeys(storage, id);
      await storage.multiRemove([getRecordKey(id)]);
      writeQueue.cancelWhere((key) => key === getRecordKey(id) || getSessionOwnerId(key) === id);
      unsavedRecords.delete(id);
      context.cachedRecord = null;
      // Sessions that fail to be removed are orphans, which the next load removes.
      await Promise.allSettled([sessionKeys.length > 0 && storage.multiRemove(sessionKeys)]);
      listing.setEntry(id, { status: 'missing' });
      listing.publish();
      await listing.writeIndex();
    });
    await writeQueue.flush();
  }

  /** Creates or replaces the session with `session.id`. */
  function saveSession(session: PracticeSession): void {
    const { compositionId } = session;
    writeQueue.writeNow(getSessionKey(session), async () => {
      await writeSession(storage, session);
      listing.publishSessionChange();
      await refreshEntry(compositionId, await listSessionKeys(storage, compositionId));
    });
  }

  /** Recomputes the palta's Best. Rejects, deleting nothing, if storage fails. */
  function deleteSession(session: SessionIds): Promise<void> {
    const sessionKey = getSessionKey(session);
    return writeQueue.runExclusively(async () => {
      const sessionKeys = await listSessionKeys(storage, session.compositionId);
      await storage.multiRemove([sessionKey]);
      writeQueue.cancelWhere((key) => key === sessionKey);
      listing.publishSessionChange();
      await refreshEntry(session.compositionId, sessionKeys);
    });
  }

  /** Oldest first, of every pattern. Rejects if storage fails to read any of them. */
  function listSessions(compositionId: string): Promise<PracticeSession[]> {
    return writeQueue.runExclusively(async () =>
      readSessions(storage, await listSessionKeys(storage, compositionId)),
    );
  }

  return {
    store: listing.store,
    load,
    startVerification: () => startVerification(context),
    scheduleSave,
    addComposition,
    importComposition,
    openRecord,
    getCachedRecord,
    readRecordText,
    duplicateComposition,
    deleteComposition,
    saveSession,
    deleteSession,
    listSessions,
  };
}
