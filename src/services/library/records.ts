import { z } from 'zod';
import type { Composition } from '../../music/model';
import type { KeyValueStore } from '../appServices';
import { encodeComposition, FORMAT_VERSION } from '../storage/compositionFormat';
import { parseJson } from '../storage/json';
import { decodeVersionedComposition, versionSchema } from '../storage/migrations';
import { findStorageViolation } from '../storage/storageLimits';
import { decodeRow, writeRow, type RowResult } from '../storage/storageRows';

const RECORD_KEY_PREFIX = 'comp:';

export interface LibraryRecord {
  readonly id: string;
  readonly createdAt: string;
  readonly updatedAt: string;
  readonly composition: Composition;
}

/** Ids become parts of storage keys, which ":" separates. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

const envelopeSchema = z.object({
  version: versionSchema,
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

export function encodeRecord({ composition, ...metadata }: LibraryRecord): object {
  return { version: FORMAT_VERSION, ...metadata, ...encodeComposition(composition) };
}

/** Migrates an older version in memory. Returns undefined if `json` is invalid. */
export function decodeRecord(json: unknown, id: string): LibraryRecord | undefined {
  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) return undefined;
  const { version, createdAt, updatedAt } = envelope;
  const composition = decodeVersionedComposition(json, version);
  return composition.ok ? { id, createdAt, updatedAt, composition: composition.value } : undefined;
}

/** Finds the title in a record's text, which need not be valid JSON. */
export function findRecordTitle(text: string): string | undefined {
  const title = parseJson(/"title":\s*("(?:[^"\\]|\\.){1,200}")/.exec(text)?.[1] ?? null);
  return typeof title === 'string' ? title : undefined;
}

export function readRecord(storage: KeyValueStore, id: string): Promise<RowResult<LibraryRecord>> {
  return decodeRow(storage, getRecordKey(id), (json) => decodeRecord(json, id));
}

/** Rejects without writing if the record could not be read back. */
export async function writeRecord(storage: KeyValueStore, record: LibraryRecord): Promise<void> {
  const violation = findStorageViolation(record.composition);
  if (violation) throw new Error(`Record ${record.id} is invalid: ${violation.reason}`);
  await writeRow(storage, getRecordKey(record.id), encodeRecord(record));
}
