import type { AppServices, KeyValueStore } from '../appServices';
import type { RowResult } from '../storage/storageRows';
import type { WriteQueue } from '../storage/writeQueue';
import { createListing, type Listing } from './listing';
import { readRecord, type LibraryRecord } from './records';

/** The state that the library's operations share. */
export interface LibraryContext {
  readonly storage: KeyValueStore;
  readonly writeQueue: WriteQueue;
  readonly createId: () => string;
  readonly listing: Listing;
  /** Edits whose write is pending or has failed, by id. */
  readonly unsavedRecords: Map<string, LibraryRecord>;
  /** The record that was opened or edited last. */
  cachedRecord: LibraryRecord | null;
}

export function createLibraryContext(
  { storage, createId }: Pick<AppServices, 'storage' | 'createId'>,
  writeQueue: WriteQueue,
): LibraryContext {
  const listing = createListing(storage);
  return { storage, writeQueue, createId, listing, unsavedRecords: new Map(), cachedRecord: null };
}

/** The unsaved edit of record `id` if there is one, or else the stored record. */
export async function readLatestRecord(
  { storage, unsavedRecords }: LibraryContext,
  id: string,
): Promise<RowResult<LibraryRecord>> {
  const unsaved = unsavedRecords.get(id);
  return unsaved ? { status: 'found', value: unsaved } : readRecord(storage, id);
}
