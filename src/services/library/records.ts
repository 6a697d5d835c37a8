import { z } from 'zod';
import type { Composition } from '../../music/model';
import type { KeyValueStore } from '../appServices';
import { encodeComposition } from '../storage/compositionFormat';
import { decodeVersionedComposition } from '../storage/migrations';
import { readRow, writeRow } from '../storage/storageRows';

const RECORD_KEY_PREFIX = 'comp:';

export interface LibraryRecord {
  readonly id: string;
  readonly createdAt: string;
  readonly updatedAt: string;
  readonly composition: Composition;
}

const envelopeSchema = z.object({
  version: z.int().min(1),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export function getRecordKey(id: string): string {
  return RECORD_KEY_PREFIX + id;
}

export function listRecordIds(keys: readonly string[]): string[] {
  return keys
    .filter((key) => key.startsWith(RECORD_KEY_PREFIX))
    .map((key) => key.slice(RECORD_KEY_PREFIX.length));
}

/** Returns null when the record is missing, unreadable or invalid. */
export async function readRecord(
  storage: KeyValueStore,
  id: string,
): Promise<LibraryRecord | null> {
  const json = await readRow(storage, getRecordKey(id));
  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success) return null;
  const composition = decodeVersionedComposition(json, envelope.data.version);
  if (!composition.ok) return null;
  const { createdAt, updatedAt } = envelope.data;
  return { id, createdAt, updatedAt, composition: composition.value };
}

export function writeRecord(
  storage: KeyValueStore,
  { composition, ...metadata }: LibraryRecord,
): Promise<void> {
  return writeRow(storage, getRecordKey(metadata.id), {
    ...metadata,
    ...encodeComposition(composition),
  });
}
