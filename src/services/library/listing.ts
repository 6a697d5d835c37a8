import { createStore } from 'zustand/vanilla';
import type { KeyValueStore } from '../appServices';
import { loadRow, type RowResult } from '../storage/storageRows';
import { findRecordTitle, getRecordKey, listRecordIds } from './records';
import { createProvisionalSummary, headerSchema, type CompositionSummary } from './summary';
import { getShardKey, readIndex, writeShard, type DamagedRecord } from './summaryIndex';

interface LibraryState {
  readonly status: 'loading' | 'ready' | 'error';
  /** Most recently edited first. */
  readonly summaries: readonly CompositionSummary[];
  /** Records that were read and are invalid. They stay in storage untouched. */
  readonly damagedRecords: readonly DamagedRecord[];
  /** Records that have no summary to list, because storage failed to read them. */
  readonly unreadableCount: number;
  readonly hasUnverifiedRecords: boolean;
  /** The latest duplicate or import, for the list to bring into view. */
  readonly addedId: string | null;
  /** Increases whenever any practice history changes. */
  readonly sessionRevision: number;
}

function compareNewestFirst(left: CompositionSummary, right: CompositionSummary): number {
  if (left.updatedAt === right.updatedAt) return left.id < right.id ? -1 : 1;
  return left.updatedAt < right.updatedAt ? 1 : -1;
}

/** The library's contents in memory. Changes reach `store` on `publish` and storage on `writeIndex`. */
export function createListing(storage: KeyValueStore) {
  const store = createStore<LibraryState>(() => ({
    status: 'loading',
    summaries: [],
    damagedRecords: [],
    unreadableCount: 0,
    hasUnverifiedRecords: false,
    addedId: null,
    sessionRevision: 0,
  }));
  const summaries = new Map<string, CompositionSummary>();
  const damagedRecords = new Map<string, DamagedRecord>();
  const unreadableIds = new Set<string>();
  /** Records that have not been compared with their summary since launch. */
  const unverifiedIds = new Set<string>();
  const changedShardKeys = new Set<string>();

  const getEntry = (id: string) => summaries.get(id) ?? damagedRecords.get(id);

  function listEntries() {
    return {
      summaries: [...summaries.values()].sort(compareNewestFirst),
      damagedRecords: [...damagedRecords.values()],
    };
  }

  /** A failed read keeps whatever was known about record `id`. */
  function setEntry(id: string, result: RowResult<CompositionSummary>): void {
    const previous = getEntry(id);
    if (result.status === 'unreadable') {
      if (!previous) unreadableIds.add(id);
      return;
    }
    if (result.status === 'found' && result.value === previous) return;
    for (const entries of [summaries, damagedRecords, unreadableIds]) entries.delete(id);
    if (result.status === 'found') summaries.set(id, result.value);
    if (result.status === 'damaged') {
      damagedRecords.set(id, { id, title: findRecordTitle(result.text) ?? previous?.title });
    }
    changedShardKeys.add(getShardKey(id));
  }

  /** Lists the records among `keys` from the index, or else from their own headers. */
  async function loadEntries(keys: readonly string[]): Promise<void> {
    const index = await readIndex(storage, keys);
    const ids = new Set(listRecordIds(keys));
    const isStored = ({ id }: { id: string }) => ids.has(id);
    for (const summary of index.summaries.filter(isStored)) summaries.set(summary.id, summary);
    for (const record of index.damagedRecords.filter(isStored)) {
      damagedRecords.set(record.id, record);
    }
    for (const id of ids) {
      unverifiedIds.add(id);
      if (summaries.has(id) || damagedRecords.has(id)) continue;
      const row = await loadRow(storage, getRecordKey(id), headerSchema);
      setEntry(
        id,
        row.status === 'found' ? { ...row, value: createProvisionalSummary(id, row.value) } : row,
      );
    }
  }

  function publish(changes: Partial<Pick<LibraryState, 'status' | 'addedId'>> = {}): void {
    store.setState({
      ...listEntries(),
      unreadableCount: unreadableIds.size,
      hasUnverifiedRecords: unverifiedIds.size > 0,
      ...changes,
    });
  }

  function publishSessionChange(): void {
    store.setState(({ sessionRevision }) => ({ sessionRevision: sessionRevision + 1 }));
  }

  /** Never rejects: a shard that fails is written by the next call, or rebuilt on the next launch. */
  async function writeIndex(): Promise<void> {
    const entries = listEntries();
    await Promise.allSettled(
      [...changedShardKeys].map(async (key) => {
        await writeShard(storage, key, entries);
        changedShardKeys.delete(key);
      }),
    );
  }

  return {
    store,
    unverifiedIds,
    getSummary: (id: string) => summaries.get(id),
    getEntry,
    listEntries,
    setEntry,
    loadEntries,
    publish,
    publishSessionChange,
    writeIndex,
  };
}

export type Listing = ReturnType<typeof createListing>;
